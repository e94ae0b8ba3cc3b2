import { setGlobalOptions } from 'firebase-functions/options';
import { defineString } from 'firebase-functions/params';

// Away from Google's cloud, its auth library would wait on a metadata server that is not there.
if (process.env.FUNCTIONS_EMULATOR) process.env.METADATA_SERVER_DETECTION = 'none';

setGlobalOptions({ region: defineString('KULIS_REGION'), maxInstances: 20 });
