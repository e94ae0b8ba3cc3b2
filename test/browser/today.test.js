import { actAs, addMembers, addStaff } from '../support/people.js';
import { addProject, addShoot, answer, callIn, dayFromToday, setStatus } from '../support/shoots.js';
import { expect, test } from './support/test.js';

test('Today counts what needs a booker, opens each list, and clears as they are dealt with', async ({ openPhone }) => {
  const staff = await addStaff();
  const cast = await addMembers(
    ['İpek Işık', 'Can Demir', 'Nil Şen'].map((fullName) => ({ fullName, phone: '+905012345675' })),
  );
  const [ipek, can, nil] = cast;
  const book = async (title, fields) =>
    addShoot(staff, { projectId: (await addProject(staff, { title })).id, memberIds: [ipek.id], ...fields });
  const soon = await book('Knitwear', { ...callIn(90), memberIds: cast.map(({ id }) => id) });
  const option = await book('Coffee advert', { status: 'option', date: dayFromToday(3) });
  await book('Far option', { status: 'option', date: dayFromToday(9) });
  await book('Denim', { date: dayFromToday(-4) });
  const desk = await openPhone(staff);
  await desk.visit('/work?part=events');
  await desk.role('tab', 'Work, 4 to follow up').click();

  await answer(can, soon, 'no', 'Fever');
  await actAs(nil, 'reportLate', { id: soon.id, minutes: 20 });
  await desk.tap('2 Said no or running late');
  await expect(desk.button(/^Can Demir/)).toContainText('Fever');
  await expect(desk.button(/^Nil Şen/)).toContainText('20 min');
  await desk.tap('Back');

  await desk.tap('1 Unanswered calls');
  await expect(desk.button('Ring İpek Işık')).toBeVisible();
  await answer(ipek, soon);
  await desk.sees('Nothing to follow up');
  await desk.tap('Back');

  await desk.tap('1 Options falling due');
  await expect(desk.button(/Option · 1 person/)).toHaveText([/^Coffee advert/]);
  await desk.tap('Back');

  await desk.tap('1 Shoots without photos');
  await desk.tap(/photo link: Denim$/);
  await desk.page.getByRole('textbox').first().fill('photos.example.com/denim');
  await desk.tap('Save');
  await desk.sees('Nothing to follow up');
  await desk.tap('Back');

  await answer(ipek, await setStatus(staff, option, [ipek], 'confirmed'));
  await answer(can, soon);
  await answer(nil, soon);
  await actAs(nil, 'reportLate', { id: soon.id, minutes: null });
  await desk.sees('Nothing to follow up');
  await expect(desk.role('tab', 'Work')).toBeVisible();
});
