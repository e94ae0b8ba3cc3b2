import { t } from '../../functions/shared/language.js';

const as = (role, stops) => stops.map((stop) => ({ ...stop, role }));

export default ({ member, shootId, optionShootId, openOptionId, pastShootId, projectId, daysOffId }) => [
  ...as('member', [
    { name: 'home', path: '', sees: t('callSheet.home.seeChange') },
    { name: 'calendar', path: 'work', sees: `${t('calendar.daysOff.own')} · Sınav` },
    { name: 'new-days-off', path: 'days-off', sees: t('calendar.daysOff.chooseFirst') },
    { name: 'days-off', path: `days-off/${daysOffId}`, sees: t('calendar.daysOff.length', { count: 2 }) },
    { name: 'shoot', path: `shoots/${shootId}`, sees: t('callSheet.answer.coming') },
    { name: 'decline-shoot', path: `decline-shoot/${shootId}`, sees: t('callSheet.decline.whichDays') },
    { name: 'shoot-option', path: `shoots/${optionShootId}`, sees: t('callSheet.known.holding') },
    { name: 'shoot-open-option', path: `shoots/${openOptionId}`, sees: t('callSheet.noPlace') },
    { name: 'shoot-photos', path: `shoots/${pastShootId}`, sees: 'Rötuşlu kareler' },
    { name: 'shoots', path: 'work?part=shoots', sees: 'Boğaz gece filmi' },
    { name: 'past-shoots', path: 'work?part=shoots&shoots=past', sees: 'Balat denim editoryali' },
    { name: 'projects', path: 'work?part=projects', sees: 'Boğaz gece filmi' },
    { name: 'project', path: `projects/${projectId}`, sees: t('callSheet.changeOf.callTime') },
  ]),
  ...as('staff', [
    { name: 'today', path: 'work', sees: t('today.list.absences') },
    { name: 'today-absences', path: 'today/absences', sees: 'Çağla Öztürk' },
    { name: 'today-unanswered', path: 'today/unanswered', sees: member.fullName },
    { name: 'today-options', path: 'today/options', sees: t('today.clear') },
    { name: 'today-photos', path: 'today/photos', sees: 'Balat denim editoryali' },
    { name: 'call-sheet', path: `shoots/${shootId}/sheets/call`, sees: t('sheets.preview') },
    { name: 'size-sheet', path: `shoots/${shootId}/sheets/sizes`, sees: t('sheets.preview') },
    { name: 'staff-days-off', path: `days-off?memberId=${member.id}`, sees: member.fullName },
  ]),
];
