import { HttpsError } from 'firebase-functions/https';

/** The details repeat the message, because the client SDK adds its own words to the error's. */
export const httpsRefusal = (code, details) => new HttpsError(code, details.message, details);
