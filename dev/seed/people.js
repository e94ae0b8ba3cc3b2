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
  ['Ege Tunç', 'male', '2017-06-09', 'İstanbul', 'Ataşehir', 134, 66, 59, 70, '9/10Y', 33, 'brown', 'brown', 15],
  ['Emily Carter', 'female', '2003-12-18', 'İstanbul', 'Beyoğlu', 179, 82, 61, 89, '36', 40, 'blonde', 'grey', 3],
  ['Kerem Aslan', 'male', '1989-03-25', 'İstanbul', 'Beyoğlu', 181, 100, 84, 98, '50', 43, 'black', 'hazel', 50],
];

const work = (talents, foreign = [], skills = []) => ({ talents, spokenLanguages: ['turkish', ...foreign], skills });

/** Where someone is more than an adult model who speaks Turkish. */
const PARTICULARS = {
  'İpek Işık': work(['model', 'actor'], ['english'], ['dance']),
  'Çağla Öztürk': work(['model', 'dancer'], ['english', 'french'], ['dance', 'yoga']),
  'Can Demir': work(['model'], ['english', 'german'], ['swimming', 'driving']),
  'Defne Yıldırım': { guardian: { name: 'Ayşe Yıldırım', phone: '+905012345601', email: 'ayse.yildirim@example.com' } },
  'Nil Ünal': work(['model', 'host'], ['english'], ['voiceOver']),
  'Ege Tunç': {
    ...work(['model', 'actor'], [], ['football']),
    phone: null,
    socials: [],
    guardian: { name: 'Burcu Tunç', phone: '+905012345602', email: 'burcu.tunc@example.com' },
  },
  'Emily Carter': { language: 'en', spokenLanguages: ['english'], skills: ['riding'], phone: '+447400123456' },
  'Kerem Aslan': {
    ...work(['actor'], ['english', 'kurdish'], ['voiceOver', 'riding', 'martialArts']),
    showreelUrl: 'https://example.com/showreel',
  },
};

const handleOf = (fullName) => foldName(fullName).replaceAll(' ', '.');

function addTalent([fullName, gender, birthDate, city, district, ...body], place) {
  const [heightCm, chestCm, waistCm, hipsCm, size, shoeSize, hairColor, eyeColor, daysOld] = body;
  const measuredBy = place % 3 === 1 ? 'staff' : 'member';
  return addPerson({
    ...{ fullName, gender, birthDate, heightCm, chestCm, waistCm, hipsCm, size, shoeSize, hairColor, eyeColor },
    email: `${handleOf(fullName)}@example.com`,
    phone: `+9050123456${String(78 - place)}`,
    address: { line: `Lale Sokak ${place + 3}/2`, district, city, postcode: '' },
    socials: [{ platform: 'instagram', handle: `sample.${handleOf(fullName).split('.')[0]}` }],
    measuredAt: new Date(Date.now() - daysOld * DAY_MS),
    measuredBy,
    confirmedBy: measuredBy,
    language: 'tr',
    ...work(['model']),
    ...PARTICULARS[fullName],
  });
}

export async function seedPeople() {
  const [staff, ...members] = await Promise.all([
    addStaff({ email: 'selin.aksoy@example.com' }),
    ...TALENT.map(addTalent),
  ]);
  const [child, visitor, actor] = members.slice(-3);
  return { staff, members, member: members[0], child, visitor, actor };
}
