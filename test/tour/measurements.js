import { t } from '../../functions/shared/language.js';

function forBoth(member, name, path, sees) {
  return [
    { name, role: 'member', path, sees },
    { name: `staff-${name}`, role: 'staff', path: `${path}?memberId=${member.id}`, sees },
  ];
}

export default ({ member }) => [
  ...forBoth(member, 'all-sizes', 'measurements', t('measurements.label.inseamCm')),
  ...forBoth(member, 'edit-measurements', 'measurements/edit', t('measurements.group.key')),
  ...forBoth(member, 'measure-me', 'measurements/measure', t('measurements.steps.position', { step: 1, total: 6 })),
  ...forBoth(
    member,
    'measurement-history',
    'measurements/history',
    t('measurements.history.from', { value: '177 cm' }),
  ),
  ...forBoth(member, 'size-card', 'measurements/card', t('print.sharePdf')),
];
