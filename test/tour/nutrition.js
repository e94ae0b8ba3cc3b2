import { t } from '../../functions/shared/language.js';

const BREAKFAST = 'Yumurta, beyaz peynir, zeytin, domates ve tam buğday ekmeği.';

export default ({ member, recommendationId }) => [
  { name: 'nutrition', role: 'member', path: 'nutrition', sees: BREAKFAST },
  { name: 'staff-nutrition', role: 'staff', path: `members/${member.id}/nutrition`, sees: BREAKFAST },
  {
    name: 'edit-recommendation',
    role: 'staff',
    path: `members/${member.id}/edit-recommendation/${recommendationId}`,
    sees: t('common.remove'),
  },
];
