const BREAKFAST = 'Eggs, white cheese, olives and tomatoes, with wholemeal bread.';

export default ({ member, recommendationId }) => [
  { name: 'nutrition', role: 'member', path: 'nutrition', sees: BREAKFAST },
  { name: 'staff-nutrition', role: 'staff', path: `members/${member.id}/nutrition`, sees: BREAKFAST },
  {
    name: 'edit-recommendation',
    role: 'staff',
    path: `members/${member.id}/edit-recommendation/${recommendationId}`,
    sees: 'Remove',
  },
];
