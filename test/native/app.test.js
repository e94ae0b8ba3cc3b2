// One file for all flows, since jest loads React Native, Firebase and the app anew for each. Pick one with -t NAME.
import { readdirSync } from 'node:fs';
import './support/complaints';
import './support/app';

const FLOWS = readdirSync('test/native/flows').map((file) => file.replace('.js', ''));

describe.each(FLOWS)('%s', (flow) => {
  require(`./flows/${flow}`);
});
