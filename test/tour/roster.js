import { shiftDay, showDay } from '../../functions/shared/days.js';
import { inLanguage, t } from '../../functions/shared/language.js';

export default function stopsOf({ members, member, today }) {
  const freeOn = shiftDay(today, 16);
  const day = inLanguage('tr', () => showDay(freeOn));
  const brief = `Selam, ${day} için katalog çekimimiz var. 175-180 boy, 36 beden kadın model arıyoruz. Bütçe 15.000 TL.`;
  const search = new URLSearchParams({ gender: 'female', heightCm: '175-180', size: '36', freeOn, brief });
  const ids = members.slice(0, 6).map(({ id }) => id);
  return [
    { name: 'roster', role: 'staff', path: '', sees: 'Can Demir' },
    { name: 'roster-filtered', role: 'staff', path: `?${search}`, sees: t('roster.busy.otherOption') },
    { name: 'roster-filters', role: 'staff', path: `member-filters?${search}`, sees: t('roster.filter.gender') },
    { name: 'shortlist', role: 'staff', path: `shortlist?ids=${ids}`, sees: `1. ${member.fullName}` },
  ];
}
