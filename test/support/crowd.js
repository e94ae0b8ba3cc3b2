import { createHash } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../functions/shared/days.js';
import { buildFileKey } from '../../functions/shared/files.js';

const GIVEN =
  `Hazal Çağla Irmak Kerem Defne Şükrü Elif Mert Zeynep Ömer Nil Ada Arda Aslı Barış Berk Buse Cem Ceren Deniz
  Doruk Ece Efe Emre Eylül Gizem Gökçe İdil İlayda Kaan Melis Naz Onur Öykü Ozan Selin Sinan Tuna Umut Yağmur`.split(
    /\s+/,
  );
const STEMS = 'Ak Kara Öz Er Gül Demir Yıl Şen Tunç Yalçın Gün Kılıç Ay Boz Çelik Koç Taş Ulu Yüce Sarı'.split(' ');
const ENDS = 'han soy oğlu kaya türk er doğan taş maz ok can baş dağ gil tekin el su ay göz tan'.split(' ');
const CITIES = ['İstanbul', 'İstanbul', 'İstanbul', 'İzmir', 'Ankara', 'Antalya', 'Bursa', 'Eskişehir'];

/** A well-kept profile. Its id and keys are as random as real ones, so they pack no better. */
function fieldsAt(place) {
  const noise = createHash('shake256', { outputLength: 200 }).update(String(place)).digest();
  let used = 0;
  const take = (count) => noise.subarray(used, (used += count));
  const below = (limit) => take(4).readUInt32BE() % limit;
  const oneOf = (values) => values[below(values.length)];
  const someOf = (values) => values.filter(() => take(1)[0] < 100);
  const id = take(21).toString('base64').replace(/\W/g, 'x');
  const randomName = () =>
    take(16)
      .toString('hex')
      .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  const measuredAt = new Date(Date.now() - below(120) * DAY_MS - below(DAY_MS));
  return {
    id,
    fullName: `${oneOf(GIVEN)} ${oneOf(STEMS)}${oneOf(ENDS)}`,
    gender: oneOf(['female', 'male']),
    birthDate: new Date(Date.now() - (16 * 365 + below(19 * 365)) * DAY_MS).toISOString().slice(0, 10),
    address: { line: '', district: '', city: oneOf(CITIES), postcode: '' },
    photoKey: buildFileKey({ memberId: id, folder: 'photo' }, randomName()),
    talents: ['model', ...someOf(['actor', 'dancer'])],
    spokenLanguages: ['turkish', ...someOf(['english', 'german', 'russian'])],
    skills: someOf(['dance', 'swimming', 'riding', 'driving', 'yoga']),
    heightCm: 168 + below(23),
    chestCm: 80 + below(34) / 2,
    waistCm: 58 + below(26) / 2,
    hipsCm: 86 + below(22) / 2,
    inseamCm: 76 + below(14),
    size: oneOf(['34', '36', '36/38', '38', 'M']),
    shoeSize: 37 + below(7),
    hairColor: oneOf(['black', 'brown', 'auburn', 'blonde']),
    eyeColor: oneOf(['brown', 'hazel', 'green', 'blue']),
    updatedAt: new Date(Date.now() - (place + 1) * HOUR_MS),
    measuredAt,
  };
}

/** The fields of made-up members number `from` up to `to`. */
export const crowd = (from, to) => Array.from({ length: to - from }, (_, place) => fieldsAt(from + place));
