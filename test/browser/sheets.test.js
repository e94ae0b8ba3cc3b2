import { actAs, addMembers, addStaff } from '../support/people.js';
import { addPictures } from '../support/sampleFiles.js';
import { addShoot, answer, setStatus } from '../support/shoots.js';
import { bornYearsAgo, confirmedSizes, daysAgo } from '../support/sizes.js';
import { withoutTriggers } from '../support/triggers.js';
import { catchPrint, countSheets } from './support/print.js';
import { expect, test } from './support/test.js';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };
const SHOOT = {
  date: '2098-03-15',
  endTime: '17:00',
  schedule: [
    { time: '08:15', label: 'Servis, Taksim' },
    { time: '13:00', label: 'Öğle yemeği' },
  ],
  directions: 'Yan kapı, ikinci kat',
  contactName: 'Burcu Erdem',
  contactPhone: '0501 234 56 01',
  prepNotes: '- Temiz, kuru saç\n- <b>Ojesiz</b> tırnak',
  costumeNotes: '- Düz siyah topuklu',
  embargoDate: '2098-04-01',
};
const MODEL = {
  ...confirmedSizes(daysAgo(3)),
  ...{ gender: 'female', inseamCm: 84.5, braSize: '75B', hairColor: 'brown', weightKg: 57.7, phone: '+905017770000' },
};

async function shareText(desk) {
  await desk.page.evaluate(() => navigator.clipboard.writeText(''));
  await desk.tap('Share as text');
  const read = () => desk.page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(read).not.toBe('');
  return read();
}

/** The sheet that is open, as `[message, printed words]`, with its PDF saved at `path`. */
async function shareBoth(desk, path) {
  const paper = await catchPrint(desk);
  const sheets = await countSheets(paper, path);
  return { paper, sheets, versions: [await shareText(desk), await paper.innerText('body')] };
}

test('a cast of one fits a page in the chosen language, and her phone is on it only if chosen', async ({
  openPhone,
}, testInfo) => {
  const staff = await addStaff();
  const [ipek] = await addMembers([MODEL]);
  await addPictures(ipek.id, ['face']);
  await actAs(staff, 'saveAgencyContact', { changes: { phone: '0501 234 56 00' } });
  const shoot = await addShoot(staff, { ...SHOOT, memberIds: [ipek.id] });
  const desk = await openPhone(staff, CLIPBOARD);
  await desk.visit(`/shoots/${shoot.id}`);

  await desk.tap('Call sheet');
  const call = await shareBoth(desk, testInfo.outputPath('call-1.pdf'));
  for (const words of call.versions) {
    const facts = [
      'Saturday 15 March 2098',
      '09:00',
      'Istanbul time',
      'Servis',
      '<b>Ojesiz</b>',
      'İpek Işık',
      '234 56 00',
    ];
    for (const fact of facts) expect(words).toContain(fact);
    expect(words).not.toContain('777');
  }
  await desk.role('checkbox', /^Include members' phones/).click();
  expect(await shareText(desk)).toMatch(/09:00 · İpek Işık · .*501 777 00 00/);

  await desk.tap('Back');
  await desk.tap('Size sheet');
  await desk.tapTab('Türkçe');
  const sizes = await shareBoth(desk, testInfo.outputPath('sizes-1.pdf'));
  for (const words of sizes.versions) {
    for (const fact of ['Ölçü listesi', '15 Mart 2098', '176', '84,5 cm']) expect(words).toContain(fact);
    expect(words).not.toMatch(/777|57[.,]7|Eski ölçü/);
  }
  await expect(sizes.paper.locator('html')).toHaveAttribute('lang', 'tr');
  expect(await sizes.paper.locator('img').evaluate((photo) => photo.naturalWidth)).toBeGreaterThan(0);
  expect([call.sheets, sizes.sheets]).toEqual([1, 1]);
});

test('a cast of forty is all there, less who said no, with options, children and old sizes marked', async ({
  openPhone,
}, testInfo) => {
  const staff = await addStaff();
  const guardian = { name: 'Aylin Tunç', phone: '+905018880000', email: null };
  const unusual = [
    { ...MODEL, fullName: 'Gelemeyen Üye' },
    { ...MODEL, fullName: 'Zeynep Koç', ...confirmedSizes(new Date('2024-03-02T10:00Z')) },
    { ...MODEL, fullName: 'Ada Tunç', birthDate: bornYearsAgo(15), guardian },
    { fullName: 'Ayşegül Nur Karaosmanoğlu Çetinkaya' },
  ];
  const others = Array.from({ length: 37 }, (_, place) => ({ ...MODEL, fullName: `Manken ${place + 11}` }));
  const shoot = await withoutTriggers(async () => {
    const cast = await addMembers([...unusual, ...others]);
    const ownCalls = [{ memberId: cast[2].id, time: '11:00' }];
    const booked = await addShoot(staff, { ...SHOOT, ownCalls, memberIds: cast.map(({ id }) => id) });
    await answer(cast[0], booked, 'no', 'Fever');
    return setStatus(staff, booked, [cast[1]], 'option');
  });
  const desk = await openPhone(staff, CLIPBOARD);

  await desk.visit(`/shoots/${shoot.id}/sheets/call`);
  await desk.sees("Left out, since they can't make it: Gelemeyen Üye.");
  await desk.role('checkbox', /^Include members' phones/).click();
  const call = await shareBoth(desk, testInfo.outputPath('call-40.pdf'));
  expect(call.versions[0]).toMatch(
    /09:00 · Zeynep Koç · Option.*\n11:00 · Ada Tunç · Under 18 · .*888 00 00 \(guardian\)/,
  );

  await desk.visit(`/shoots/${shoot.id}/sheets/sizes`);
  await desk.sees(/^Marked as having old or unconfirmed sizes: Ayşegül .* and Zeynep Koç/);
  const sizes = await shareBoth(desk, testInfo.outputPath('sizes-40.pdf'));
  for (const words of sizes.versions) {
    expect(words.match(/Old sizes, from 2 March 2024|Sizes not confirmed/g)).toHaveLength(2);
    expect(words.match(/75B/g)).toHaveLength(38);
  }
  for (const words of [...call.versions, ...sizes.versions]) {
    for (const { fullName } of [...unusual.slice(1), ...others]) expect(words).toContain(fullName);
    expect(words).not.toMatch(/Gelemeyen|Fever/);
  }
});
