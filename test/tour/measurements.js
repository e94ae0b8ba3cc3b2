function forBoth(member, name, path, sees) {
  return [
    { name, role: 'member', path, sees },
    { name: `staff-${name}`, role: 'staff', path: `${path}?memberId=${member.id}`, sees },
  ];
}

export default ({ member }) => [
  ...forBoth(member, 'all-sizes', 'measurements', 'Inseam'),
  ...forBoth(member, 'edit-measurements', 'measurements/edit', 'Key sizes'),
  ...forBoth(member, 'measure-me', 'measurements/measure', 'Step 1 of 6'),
  ...forBoth(member, 'measurement-history', 'measurements/history', 'from 177 cm'),
  ...forBoth(member, 'size-card', 'measurements/card', 'Share PDF'),
];
