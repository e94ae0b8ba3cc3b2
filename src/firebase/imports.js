import { limit, orderBy } from 'firebase/firestore';
import { callAsStaff } from './actions';
import { listSource } from './sources';

export const lastImportSource = () => listSource('imports', 'last', [orderBy('startedAt', 'desc'), limit(1)]);

export const openImportFile = (base64) => callAsStaff('openImportFile', { base64 });
export const makeImportTemplate = () => callAsStaff('makeImportTemplate');
export const startImport = (request) => callAsStaff('startImport', request);
