const SHOWN = 'Pinch or double-tap to zoom';

export default ({ member, members }) => [
  { name: 'setcard', role: 'member', path: 'setcard', sees: SHOWN },
  { name: 'member-setcard', role: 'staff', path: `members/${member.id}/setcard`, sees: SHOWN },
  { name: 'member-setcard-empty', role: 'staff', path: `members/${members.at(-1).id}/setcard`, sees: 'No setcard yet' },
];
