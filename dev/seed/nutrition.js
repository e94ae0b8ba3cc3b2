import { actAs } from '../../test/support/people.js';

const CARD = [
  ['breakfast', 'Eggs, white cheese, olives and tomatoes, with wholemeal bread.'],
  ['breakfast', 'Before an early call, make oats with yoghurt and walnuts the night before, and eat them on the way.'],
  ['lunch', 'Lentil soup, then bulgur with chicken or chickpeas. Take your lunch break on set, too.'],
  ['dinner', 'Fish twice a week, with rice and vegetables in olive oil.'],
  ['snack', 'Keep hazelnuts and dried apricots in your bag for long castings.'],
  ['hydration', 'Bring a bottle to the studio and refill it at each change: the lights are hot.'],
];

export default async function seed({ staff, member }) {
  const saved = [];
  for (const [category, text] of CARD) {
    saved.push(await actAs(staff, 'saveRecommendation', { memberId: member.id, category, text }));
  }
  return { recommendationId: saved[0].id };
}
