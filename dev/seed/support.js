import { HOUR_MS } from '../../functions/shared/days.js';
import { addFile } from '../../test/support/sampleFiles.js';
import { addThread, handleThread } from '../../test/support/threads.js';

const hoursAgo = (hours) => new Date(Date.now() - hours * HOUR_MS);

export default async function seed({ staff, member, members }) {
  const outdated = await addThread(member, {
    subject: 'Set kartımdaki saç rengi',
    category: 'profile',
    text: 'Saçımı yeniden kahverengiye boyattım. Set kartını güncelleyebilir misiniz?',
    sentAt: hoursAgo(26),
  });
  await handleThread(staff, 'closeThread', outdated);

  const supportImageKey = await addFile(member.id, 'support');
  const { id: threadId } = await addThread(member, {
    subject: 'Referans kodsuz havale',
    category: 'payment',
    text: 'Havaleye referans kodumu yazmayı unuttum. Bu dekonttan bulabilir misiniz?',
    imageKey: supportImageKey,
    sentAt: hoursAgo(3),
  });
  await handleThread(
    staff,
    'replyToThread',
    { id: threadId },
    { text: 'Bulduk, hesabınıza işledik. Makbuzunuz: https://example.com/makbuz' },
  );

  await addThread(members[1], {
    subject: 'Yazın yurt dışında çalışmak',
    category: 'contract',
    text: 'Milano’daki bir ajans haziran için teklif getirdi. Sözleşmem buna izin veriyor mu?',
    sentAt: hoursAgo(1),
  });
  return { threadId, supportImageKey };
}
