import { actAs } from '../../test/support/people.js';

export default async function seedFreshness({ staff, member }) {
  await actAs(staff, 'askForFresh', { topic: 'sizes', memberIds: [member.id] });
}
