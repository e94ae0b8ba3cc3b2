import { HOUR_MS } from '../../functions/shared/days.js';
import { actAs } from '../../test/support/people.js';
import { addFile } from '../../test/support/sampleFiles.js';
import { addThread } from '../../test/support/threads.js';

const hoursAgo = (hours) => new Date(Date.now() - hours * HOUR_MS);

export default async function seed({ staff, member, members }) {
  const outdated = await addThread(member, {
    subject: 'New hair colour on my setcard',
    category: 'profile',
    text: 'I am back to brown. Could the setcard say so?',
    sentAt: hoursAgo(26),
  });
  await actAs(staff, 'closeThread', { threadId: outdated.id });

  const supportImageKey = await addFile(member.id, 'support');
  const { id: threadId } = await addThread(member, {
    subject: 'Transfer without my reference code',
    category: 'payment',
    text: 'I forgot my reference code on the transfer. Can you find it from this receipt?',
    imageKey: supportImageKey,
    sentAt: hoursAgo(3),
  });
  await actAs(staff, 'replyToThread', { threadId, text: 'Found it, thank you. It is in your payment history now.' });

  await addThread(members[1], {
    subject: 'Working abroad this summer',
    category: 'contract',
    text: 'An agency in Milan has asked about June. Does my contract allow it?',
    sentAt: hoursAgo(1),
  });
  return { threadId, supportImageKey };
}
