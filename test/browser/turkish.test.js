import { readAll } from '../support/database.js';
import { latestTemporaryPassword, mailTo } from '../support/mailbox.js';
import { addStaff } from '../support/people.js';
import { addShoot, bookingOf } from '../support/shoots.js';
import { nextSecond } from '../support/stack.js';
import { expect, test } from './support/test.js';

const TURKISH = { locale: 'tr-TR' };

test('a new member goes from her Turkish invitation to a saved measurement and an answered call', async ({
  openPhone,
}) => {
  const [staff, signInEmail] = [await addStaff(), 'ipek@example.com'];
  const stored = async () => (await readAll('members')).find(({ role }) => role === 'member');
  const lastMail = async () => (await mailTo(signInEmail)).at(-1);

  const desk = await openPhone(staff, TURKISH);
  await desk.visit('/new-account');
  await desk.fill({ 'Ad soyad': 'İpek Işık', 'E-posta': 'İPEK@example.com' });
  await desk.tap('Hesabı oluştur');
  await expect.poll(lastMail).toMatchObject({ subject: 'Kulis giriş bilgileriniz' });

  const phone = await openPhone(null, TURKISH);
  await nextSecond();
  await phone.enterCredentials({ signInEmail, password: await latestTemporaryPassword(signInEmail) });
  await phone.fill({ 'Yeni şifre': 'kendi şifrem', 'Yeni şifre (tekrar)': 'kendi şifrem' });
  await phone.tap('Şifreyi kaydet');
  await phone.sees('Merhaba İpek');

  await phone.tapTab('Profil');
  await phone.tap('Ölçüleri düzenle');
  await phone.fill({ Boy: '1,78', Bel: '60,5' });
  await phone.tap('Kaydet');
  await phone.sees('60,5 cm');
  const member = await stored();
  expect(member).toMatchObject({ language: 'tr', heightCm: 178, waistCm: 60.5 });

  const shoot = await addShoot(staff, { callTime: '06:30', memberIds: [member.id] });
  await expect.poll(async () => (await lastMail()).subject).toMatch(/çekim.*06:30/i);
  await phone.visit(/http\S+/.exec((await lastMail()).text)[0]);
  await phone.tap('Geliyorum');
  await phone.sees('Ajans geleceğinizi biliyor');
  expect(await bookingOf(member, shoot)).toMatchObject({ answer: 'yes', isWaiting: false });
});
