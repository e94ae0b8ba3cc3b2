const SECTIONS = ['personal', 'contact', 'address', 'socials'];

export default ({ member }) => [
  { name: 'profile', role: 'member', path: 'profile', sees: member.email },
  ...SECTIONS.map((section) => ({
    name: `edit-${section}`,
    role: 'member',
    path: `profile/edit/${section}`,
    sees: 'Save',
  })),
  { name: 'member-file', role: 'staff', path: `members/${member.id}`, sees: member.email },
];
