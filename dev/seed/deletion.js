import { askForDeletion } from '../../test/support/deletion.js';
import { actAs } from '../../test/support/people.js';

export default async function seed({ staff, members }) {
  const leaver = members[5];
  await actAs(staff, 'recordCharge', { memberId: leaver.id, amount: '750', description: 'Set kartı baskısı' });
  return { leaver, deletionRequestId: await askForDeletion(leaver) };
}
