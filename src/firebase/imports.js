import { limit, orderBy } from 'firebase/firestore';
import { MINUTE_MS } from '../../functions/shared/days.js';
import { callAsStaff } from './actions';
import { listSource } from './sources';

export const lastImportSource = () => listSource('imports', 'last', [orderBy('startedAt', 'desc'), limit(1)]);

/** The largest file takes this long at 400 kbit/s. */
export const UPLOAD_PATIENCE_MS = 5 * MINUTE_MS;
const upload = (action, input) => callAsStaff(action, input, { timeout: UPLOAD_PATIENCE_MS });

export const openImportFile = (base64) => upload('openImportFile', { base64 });
export const makeImportTemplate = () => callAsStaff('makeImportTemplate');
export const startImport = (request) => upload('startImport', request);
