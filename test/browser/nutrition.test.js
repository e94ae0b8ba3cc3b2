import { readRecord } from '../support/database.js';
import { actAs, addPerson, addStaff } from '../support/people.js';
import { expect, test } from './support/test.js';

test('staff keep a nutrition card, and its member turns the pages by tab or swipe', async ({ openPhone }) => {
  const [desk, phone] = await Promise.all([openPhone(await addStaff()), openPhone(await addPerson())]);
  await desk.tap(/İpek Işık/);
  await desk.tap('Nutrition card');
  await desk.tapTab('Lunch');
  await desk.tap('New recommendation');
  await desk.fill({ Recommendation: 'Mercimek çorbası' });
  await desk.tap('Save');
  await expect(desk.button(/^Mercimek çorbası/)).toBeInViewport();

  await phone.tapTab('Profile');
  await phone.tap('Nutrition card');
  await phone.text('No breakfast recommendations').hover();
  await expect(phone.text('Mercimek çorbası')).not.toBeInViewport();
  await phone.page.mouse.wheel(phone.page.viewportSize().width, 0);
  await expect(phone.text('Mercimek çorbası')).toBeInViewport();
  await expect(phone.role('tab', 'Lunch')).toHaveAttribute('aria-selected', 'true');

  await desk.tap(/^Mercimek çorbası/);
  await desk.choose('Category', 'Dinner');
  await desk.tap('Save');
  await expect(phone.text('No lunch recommendations')).toBeInViewport();
  await phone.tapTab('Dinner');
  await expect(phone.text('Mercimek çorbası')).toBeInViewport();

  await desk.tapTab('Dinner');
  await desk.tap(/^Mercimek çorbası/);
  await desk.tap('Remove');
  await desk.answer('Remove');
  for (const each of [desk, phone]) await expect(each.text('No dinner recommendations')).toBeInViewport();
});

test("a save that crosses a colleague's keeps the typing and shows their text", async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const lunch = { memberId: member.id, category: 'lunch' };
  const saved = await actAs(staff, 'saveRecommendation', { ...lunch, text: 'Soup' });
  const desk = await openPhone(staff);
  await desk.visit(`/members/${member.id}/edit-recommendation/${saved.id}`);
  await desk.fill({ Recommendation: 'Soup and bread' });
  await actAs(staff, 'saveRecommendation', { ...lunch, ...saved, text: 'Soup. No walnuts.' });
  await desk.tap('Save');
  await desk.sees('Soup. No walnuts.');
  await expect(desk.field('Recommendation')).toHaveValue('Soup and bread');

  await desk.fill({ Recommendation: 'Soup and bread. No walnuts.' });
  await desk.tap('Save');
  await desk.sees('Saved');
  expect((await readRecord(`nutrition/${saved.id}`)).text).toBe('Soup and bread. No walnuts.');
});
