import { shiftDay } from '../../functions/shared/days.js';
import { actAs } from '../../test/support/people.js';

// group, title, description, code, days left
const PERKS = [
  [
    'partner',
    'Lale Kuaför’de %20 indirim',
    'Nişantaşı’nda kesim ve bakım. Renk değiştirmeden önce ajansa danışın.',
    'KULIS20',
    75,
  ],
  [
    'partner',
    'Moda Pilates’te ilk ay ücretsiz',
    'Mat ve aletli pilates dersleri. Kodu danışmada gösterin.',
    'MODA-AY',
    30,
  ],
  ['partner', 'Numune satışı', 'Üyelere erken giriş.', 'NUMUNE', -10],
  ['service', 'Polaroid çekimi', 'Her çarşamba öğleden sonra ajansta. Sade, vücuda oturan kıyafetlerle gelin.'],
  ['service', 'Deneme çekimi odası', 'Işık, fon ve replik verecek biri hazır. Destek üzerinden bir saat ayırtın.'],
];

export default async function seed({ staff, today }) {
  const [{ id }] = await Promise.all(
    PERKS.map(([group, title, description, code, daysLeft]) =>
      actAs(staff, 'savePerk', { group, title, description, code, validUntil: daysLeft && shiftDay(today, daysLeft) }),
    ),
  );
  return { perkId: id };
}
