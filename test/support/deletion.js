import { randomUUID } from 'node:crypto';
import { deletionWord } from '../../functions/shared/deletion.js';
import { actAs } from './people.js';

/** Gives the id of the request. */
export async function askForDeletion(person) {
  const requestId = randomUUID();
  await actAs(person, 'requestDeletion', { confirmation: deletionWord(), requestId });
  return requestId;
}
