import { DAY_MS } from '../../functions/shared/days.js';
import { foldName } from '../../functions/shared/names.js';
import { addPerson, addStaff } from '../../test/support/people.js';

// name, gender, birth date, city, district, height, chest, waist, hips, size, shoe, hair, eyes, days since measured
const TALENT = [
  ['İpek Işık', 'female', '2002-03-02', 'İstanbul', 'Kadıköy', 178, 84, 60, 89, '36', 39, 'brown', 'green', 12],
  ['Çağla Öztürk', 'female', '2004-07-19', 'İstanbul', 'Beşiktaş', 176, 82, 61, 90, '36', 39, 'black', 'brown', 40],
  ['Irmak Şahin', 'female', '2000-11-08', 'İzmir', 'Karşıyaka', 180, 86, 63, 92, '36/38', 40, 'blonde', 'blue', 130],
  ['Can Demir', 'male', '1999-01-27', 'İstanbul', 'Şişli', 188, 98, 79, 96, '50', 44, 'brown', 'hazel', 21],
  ['Defne Yıldırım', 'female', '2010-05-14', 'Ankara', 'Çankaya', 172, 80, 59, 87, '34', 38, 'auburn', 'green', 45],
  ['Şükrü Gündoğdu', 'male', '1968-09-30', 'Bursa', 'Nilüfer', 183, 104, 92, 102, '52', 43, 'grey', 'blue', 200],
  [
    'Elif Su Karaosmanoğlu',
    'female',
    '1997-12-05',
    'İstanbul',
    'Sarıyer',
    175,
    104,
    86,
    114,
    '44',
    40,
    'brown',
    'brown',
    5,
  ],
  ['Mert Aydın', 'male', '2003-04-22', 'Antalya', 'Muratpaşa', 186, 95, 76, 94, '48', 43.5, 'black', 'brown', 64],
  ['Zeynep Koç', 'female', '2005-08-11', 'İstanbul', 'Üsküdar', 177, 83, 60, 88, '34/36', 38.5, 'red', 'hazel', 95],
  ['Ömer Faruk Çelik', 'male', '2001-02-16', 'İzmir', 'Bornova', 190, 101, 81, 98, '50', 45, 'blonde', 'green', 30],
  ['Nil Ünal', 'female', '2003-10-01', 'Eskişehir', 'Tepebaşı', 174, 85, 62, 91, '36', 38, 'brown', 'amber', 8],
];

const handleOf = (fullName) => foldName(fullName).replaceAll(' ', '.');

function addTalent([fullName, gender, birthDate, city, district, ...body], place) {
  const [heightCm, chestCm, waistCm, hipsCm, size, shoeSize, hairColor, eyeColor, daysOld] = body;
  return addPerson({
    ...{ fullName, gender, birthDate, heightCm, chestCm, waistCm, hipsCm, size, shoeSize, hairColor, eyeColor },
    email: `${handleOf(fullName)}@example.com`,
    phone: `+9050123456${String(78 - place)}`,
    address: { line: `Lale Sokak ${place + 3}/2`, district, city, postcode: '' },
    socials: [{ platform: 'instagram', handle: `sample.${handleOf(fullName).split('.')[0]}` }],
    measuredAt: new Date(Date.now() - daysOld * DAY_MS),
    measuredBy: place % 3 === 1 ? 'staff' : 'member',
  });
}

export async function seedPeople() {
  const [staff, ...members] = await Promise.all([
    addStaff({ email: 'selin.aksoy@example.com' }),
    ...TALENT.map(addTalent),
  ]);
  return { staff, members, member: members[0] };
}
