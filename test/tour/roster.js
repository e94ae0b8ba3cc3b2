const BRIEF = 'gender=female&heightCm=175-180&size=36&shoeSize=38-40&age=18-35&city=%C4%B0stanbul';

export default () => [
  { name: 'roster', role: 'staff', path: '', sees: 'Can Demir' },
  { name: 'roster-filtered', role: 'staff', path: `?${BRIEF}`, sees: 'Height 175–180 cm' },
  { name: 'roster-filters', role: 'staff', path: `member-filters?${BRIEF}`, sees: 'Gender' },
];
