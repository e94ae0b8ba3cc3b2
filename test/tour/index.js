import { inLanguage } from '../../functions/shared/language.js';
import accounts from './accounts.js';
import contracts from './contracts.js';
import deletion from './deletion.js';
import events from './events.js';
import measurements from './measurements.js';
import notifications from './notifications.js';
import nutrition from './nutrition.js';
import payments from './payments.js';
import perks from './perks.js';
import profile from './profile.js';
import roster from './roster.js';
import shoots from './shoots.js';
import staffShoots from './staffShoots.js';
import support from './support.js';

const AREAS = [
  accounts,
  contracts,
  deletion,
  events,
  measurements,
  notifications,
  nutrition,
  payments,
  perks,
  profile,
  roster,
  shoots,
  staffShoots,
  support,
];

/**
 * Every screen of the sample agency, as `{ name, role, path, sees }`: `sees` is text that shows once its data has loaded.
 * The accessibility audit, the phone-preset check, the benchmark and the screenshots all walk it.
 */
export const tourOf = (sample, language = 'en') =>
  inLanguage(language, () => AREAS.flatMap((stopsOf) => stopsOf(sample)));
