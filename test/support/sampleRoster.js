import { foldName } from '../../functions/shared/names.js';

const FIRST_NAMES = 'Şule İpek Çağla Gökçe Irmak Özge Ülkü Defne Nil Ece'.split(' ');
const LAST_NAMES = 'Işıklı Öğüt Ünsal Sağır Çelik Yıldız Koç Aydın Şahin Güneş Tunç'.split(' ');
const HEADINGS = 'SIRA;ADI;SOYADI;MAİL;CEP TEL;DOĞUM TARİHİ;CİNSİYET;İL;BOY;ÖLÇÜLER;BEDEN;AYAK NO;SAÇ;TC KİMLİK NO';

export const IDENTITY_NUMBER = '11111111110';

function describePerson(place) {
  const [first, last] = [FIRST_NAMES, LAST_NAMES].map((names) => names[place % names.length]);
  const born = new Date(Date.UTC(2001, 1, 13 - place)).toLocaleDateString('tr', { timeZone: 'UTC' });
  return [
    ...[place + 1, first, last, `${foldName(first)}.${place}@example.com`, 5010000000 + place + 1, born, 'K', 'İzmir'],
    ...[`1,7${8 - (place % 5)}`, '84-60-89', 36, 39, 'KUMRAL', IDENTITY_NUMBER],
  ].join(';');
}

/** A CSV of `count` people as a Turkish agency keeps it, and then `moreLines`. The first is Şule Işıklı. */
export function sampleRoster(count, moreLines = []) {
  const people = Array.from({ length: count }, (_, place) => describePerson(place));
  return Buffer.from(['ÖRNEK AJANS', '', HEADINGS, ...people, ...moreLines].join('\r\n'));
}
