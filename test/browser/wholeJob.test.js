import { shiftDay } from '../../functions/shared/days.js';
import { readAll } from '../support/database.js';
import { addMembers, addPerson, addStaff } from '../support/people.js';
import { answer, bookingOf, callIn, changeShoot, dayFromToday, daysOfJob, noticesOf } from '../support/shoots.js';
import { catchPrint } from './support/print.js';
import { expect, test } from './support/test.js';

const SIZES = { gender: 'female', heightCm: 178, chestCm: 84, waistCm: 60, hipsCm: 89, size: '36', shoeSize: 39 };
const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

/** How many taps `work` takes, counted by the page. */
async function countTaps({ page }, work) {
  await page.evaluate(() => {
    window.taps = 0;
    window.countTap ??= () => (window.taps += 1);
    document.addEventListener('click', window.countTap, true);
  });
  await work();
  return page.evaluate(() => window.taps);
}

test('one job, from five options to its photos', async ({ openPhone }) => {
  test.slow();
  const [staff, ipek, nil] = await Promise.all([addStaff(), addPerson(SIZES), addPerson({ fullName: 'Nil Şen' })]);
  const names = ['Çağla Öztürk', 'Zeynep Koç', 'Ada Tunç'];
  const [cagla, zeynep, ada] = await addMembers(names.map((fullName) => ({ ...SIZES, fullName })));
  const [desk, hers, nils] = await Promise.all([openPhone(staff, CLIPBOARD), openPhone(ipek), openPhone(nil)]);
  const tick = ({ fullName }) => desk.role('checkbox', fullName).click();
  const firstDay = dayFromToday(10);

  await test.step('five are optioned with only a day', async () => {
    await desk.tapTab('Work');
    await desk.tap('New shoot');
    await desk.fill({ 'Name of the job': 'Spring knitwear', Day: firstDay });
    await desk.choose('Status', 'Option');
    await desk.tap(/^Cast: /);
    await desk.tap('Choose all 5 people');
    await desk.tap(/^Done/);
    await desk.tap('Save');
    await desk.sees('5 to answer');
  });
  const [shoot] = await readAll('shoots');

  await test.step('one declines', async () => {
    await hers.tap('See the booking');
    await hers.tap("I'll hold the day");
    await nils.tap('See the booking');
    await nils.tap("I can't make it");
    await nils.fill({ Reason: 'Exam that day' });
    await nils.tap('Tell the agency');
    await nils.sees(/^This does not cancel the booking/);
    for (const member of [cagla, zeynep, ada]) await answer(member, shoot);
    await desk.sees("Can't make it: “Exam that day”");
    await desk.sees("1 can't make it · 4 holding the day");
  });

  await test.step('two are confirmed, one is held and two are released', async () => {
    const taps = await countTaps(desk, async () => {
      await tick(ipek);
      await tick(cagla);
      await desk.tap('Confirm');
      await desk.sees('2 people confirmed');
    });
    expect(taps).toBe(3);
    await desk.sees('Has not answered the confirmation');
    await tick(nil);
    await tick(ada);
    await desk.tap('Release');
    for (const { fullName } of [nil, ada]) await expect(desk.page.getByRole('dialog')).toContainText(fullName);
    await desk.answer('Release');
    await nils.sees('Option released');
    await nils.tap('Got it');
    await desk.sees('2 to answer · 1 holding the day · 1 let go and yet to see it');
  });

  await test.step('a fitting and three more days are added, and answered at once', async () => {
    await desk.tap('Edit shoot');
    await desk.tap('Add schedule line');
    await desk.fill({ 'Call time': '9', Place: 'Studio 4', 'Time 1': '815', 'What happens 1': 'Shuttle' });
    await desk.tap('Save');
    await desk.tap('Add a fitting');
    await desk.fill({ 'Call time': '15', 'End time': '16', Place: 'Nişantaşı' });
    await desk.tap('Save');
    await desk.role('heading', 'Fitting').waitFor();
    await desk.tap('Back');
    await desk.tap('Add the next day');
    await desk.tap('Add another day');
    await desk.tap('Add another day');
    await desk.tap('Save');
    await desk.role('heading', 'Shoot · Day 2 of 4').waitFor();
    await desk.tap('Back');

    const days = await daysOfJob(shoot);
    expect(days.map(({ date }) => date)).toEqual([-1, 0, 1, 2, 3].map((count) => shiftDay(firstDay, count)));
    expect((await noticesOf(ipek)).filter(({ values }) => values.count === 3)).toHaveLength(1);
    expect((await bookingOf(zeynep, days[4])).shoot.status).toBe('option');
    await hers.button(/Day 4 of 4/).waitFor();
    await hers.tap("I'll be there");
    await hers.sees('The agency knows you are coming');
    for (const day of days) expect(await bookingOf(ipek, day)).toMatchObject({ answer: 'yes', isWaiting: false });
  });

  await test.step('the call moves, and takes the shuttle with it', async () => {
    await desk.tap('Edit shoot');
    await desk.fill({ 'Call time': '630' });
    await desk.tap('Shift the schedule');
    await desk.tap('Save');
    await desk.sees('Has not answered the new call time');
    await hers.sees('Shuttle 05:45');
    await hers.tap("I'll be there");
    await desk.sees('Coming');
  });

  await test.step('on the day, one runs late', async () => {
    const moved = await changeShoot(staff, shoot, { ...callIn(-5), schedule: [] });
    await hers.tap('Running late');
    // Her answer lands while the sheet is open.
    await answer(ipek, moved);
    await hers.page.getByText('The agency knows you are coming').first().waitFor({ state: 'attached' });
    await hers.tapTab('20 min');
    await hers.tap('Tell the agency');
    await desk.sees('Running 20 minutes late');
  });

  await test.step('both sheets are shared', async () => {
    for (const [sheet, fact] of Object.entries({ 'Call sheet': 'Studio 4', 'Size sheet': '178' })) {
      await desk.tap(sheet);
      const paper = await catchPrint(desk);
      await desk.tap('Share as text');
      await desk.sees(/^Copied/);
      const message = await desk.page.evaluate(() => navigator.clipboard.readText());
      for (const words of [message, await paper.innerText('body')]) {
        for (const expected of [fact, ipek.fullName, cagla.fullName]) expect(words).toContain(expected);
        expect(words).not.toMatch(/Nil Şen|Ada Tunç|Exam/);
      }
      await desk.tap('Back');
    }
  });

  await test.step('the photos are added', async () => {
    await desk.page.evaluate(() => navigator.clipboard.writeText('Finals are up: https://photos.example.com/knit.'));
    const taps = await countTaps(desk, async () => {
      await desk.tap('Add photo link');
      await desk.tap('Paste the copied link');
      await expect(desk.field('Link')).toHaveValue('https://photos.example.com/knit');
      await desk.tap('Save');
      await desk.sees('Link added');
    });
    expect(taps).toBe(3);
    await hers.sees('photos.example.com');
    expect((await noticesOf(cagla)).at(-1).type).toBe('photosAdded');
    expect((await noticesOf(zeynep)).at(-1).type).not.toBe('photosAdded');
  });
});
