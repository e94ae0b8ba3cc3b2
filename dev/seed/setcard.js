import { readFileSync } from 'node:fs';
import { db } from '../../functions/core/admin.js';
import { actAs } from '../../test/support/people.js';
import { addFile } from '../../test/support/sampleFiles.js';

const readPicture = (name) => readFileSync(new URL(name, import.meta.url));

export default async function seed({ staff, member }) {
  const setcardKey = await addFile(member.id, 'setcard', readPicture('setcard.jpg'));
  await actAs(staff, 'attachSetcard', { memberId: member.id, setcardKey });
  const photoKey = await addFile(member.id, 'photo', readPicture('portrait.jpg'));
  await db.doc(`members/${member.id}`).update({ photoKey });
}
