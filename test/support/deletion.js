import { randomUUID } from 'node:crypto';
import { DELETION_WORD } from '../../functions/shared/deletion.js';
import { actAs } from './people.js';

/** Gives the id of the request. */
export async function askForDeletion(person) {
  const requestId = randomUUID();
  await actAs(person, 'requestDeletion', { confirmation: DELETION_WORD, requestId });
  return requestId;
}
