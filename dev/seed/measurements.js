import { logMeasurementChange } from '../../functions/measurements/measurementLog.js';
import { DAY_MS } from '../../functions/shared/days.js';
import { actAs } from '../../test/support/people.js';

const FIRST_FITTING = { heightCm: 177, chestCm: 83, waistCm: 61, hipsCm: 88, size: '34/36', shoeSize: 39 };

// days ago, by, what was saved
const PAST_YEAR = [
  [360, 'staff', { ...FIRST_FITTING, hairColor: 'auburn', eyeColor: 'green' }],
  [275, 'member', { waistCm: 60.5, hipsCm: 89.5 }],
  [190, 'staff', { heightCm: 178, chestCm: 85, waistCm: 62, hipsCm: 90, size: '36' }],
  [140, 'member', { hairColor: 'brown' }],
  [96, 'member', { waistCm: 61 }],
  [12, 'member', { chestCm: 84, waistCm: 60, hipsCm: 89 }],
];

const WARDROBE = {
  inseamCm: 84,
  outseamCm: 110,
  neckCm: 31.5,
  shoulderCm: 39,
  sleeveCm: 80,
  headCm: 55,
  jeansWaist: 25,
  jeansLength: 34,
  braSize: '70B',
};

export default async function seed({ staff, member }) {
  const after = (count) => Object.assign({}, ...PAST_YEAR.slice(0, count).map(([, , saved]) => saved));
  for (const [place, [daysAgo, measuredBy]] of PAST_YEAR.entries()) {
    await logMeasurementChange({
      id: `sample-${place}`,
      at: new Date(Date.now() - daysAgo * DAY_MS),
      memberId: member.id,
      before: after(place),
      after: { ...after(place + 1), measuredBy },
    });
  }
  await actAs(staff, 'editMember', {
    memberId: member.id,
    changes: { ...WARDROBE, weightKg: 57.5, marks: 'Kulakları delik' },
  });
  await actAs(staff, 'askForFresh', { topic: 'sizes', memberIds: [member.id] });
}
