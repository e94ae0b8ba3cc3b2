import { setGlobalOptions } from 'firebase-functions/options';
import { defineString } from 'firebase-functions/params';

// Away from Google's cloud, its auth library would wait on a metadata server that is not there.
if (process.env.FUNCTIONS_EMULATOR) process.env.METADATA_SERVER_DETECTION = 'none';

setGlobalOptions({ region: defineString('KULIS_REGION'), maxInstances: 10 });

/** For the functions that send mail, and no others. The emulator would ask Google for a secret. */
export const secrets = process.env.FUNCTIONS_EMULATOR ? [] : ['KULIS_SMTP_PASSWORD'];
