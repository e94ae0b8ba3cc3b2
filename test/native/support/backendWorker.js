import { seedAgency } from '../../../dev/seed/index.js';
import * as database from '../../support/database.js';
import * as events from '../../support/events.js';
import * as people from '../../support/people.js';
import { addPictures } from '../../support/sampleFiles.js';
import * as shootHistories from '../../support/shootHistories.js';
import * as shoots from '../../support/shoots.js';
import * as stack from '../../support/stack.js';

const helpers = { ...database, ...events, ...people, ...shoots, ...shootHistories, ...stack, addPictures, seedAgency };

process.on('disconnect', () => process.exit());
process.on('message', async ({ name, args }) => {
  try {
    process.send({ result: await helpers[name](...args) });
  } catch (error) {
    process.send({ error: error.message });
  }
});
