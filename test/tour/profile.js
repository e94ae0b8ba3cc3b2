import { t } from '../../functions/shared/language.js';

const SECTIONS = ['personal', 'contact', 'address', 'socials', 'work', 'guardian'];

export default function stops({ member, members, child }) {
  const shown = t('files.zoomHint');
  return [
    { name: 'profile', role: 'member', path: 'profile', sees: member.email },
    ...SECTIONS.map((section) => ({
      name: `edit-${section}`,
      role: 'member',
      path: `profile/edit/${section}`,
      sees: t('common.save'),
    })),
    { name: 'polaroids', role: 'member', path: 'polaroids?slot=half', sees: t('polaroids.advice.half') },
    { name: 'polaroid', role: 'member', path: 'polaroids/full', sees: shown },
    { name: 'member-polaroid', role: 'staff', path: `polaroids/full?memberId=${member.id}`, sees: shown },
    { name: 'setcard', role: 'member', path: 'setcard', sees: shown },
    { name: 'member-file', role: 'staff', path: `members/${member.id}`, sees: member.email },
    { name: 'member-file-child', role: 'staff', path: `members/${child.id}`, sees: child.guardian.name },
    {
      name: 'member-polaroids',
      role: 'staff',
      path: `polaroids?memberId=${members[1].id}`,
      sees: t('polaroids.notTaken'),
    },
    { name: 'member-setcard', role: 'staff', path: `members/${member.id}/setcard`, sees: shown },
    { name: 'member-setcard-empty', role: 'staff', path: `members/${child.id}/setcard`, sees: t('files.setcard.none') },
    { name: 'staff-note', role: 'staff', path: `members/${member.id}/note`, sees: member.fullName },
    { name: 'agency-contact', role: 'staff', path: 'agency/contact', sees: t('profile.agencyContact.intro') },
  ];
}
