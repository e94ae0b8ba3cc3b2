import { fireEvent, screen, within } from '@testing-library/react-native';
import PagerView from 'react-native-pager-view';
import { openApp, sees, tap, visit } from '../support/app';
import { backend } from '../support/backend';

test('the category tabs and the native pager follow each other', async () => {
  const [staff, member] = [await backend.addStaff(), await backend.addPerson()];
  await backend.actAs(staff, 'saveRecommendation', { memberId: member.id, category: 'dinner', text: 'Fish and rice' });
  await openApp(member);
  await visit('nutrition');
  await sees('Fish and rice');
  expect(within(screen.getByLabelText('Dinner')).getByText('Fish and rice')).toBeOnTheScreen();

  const setPage = jest.spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPage');
  await tap('Dinner', 'tab');
  expect(setPage).toHaveBeenCalledWith(2);

  fireEvent(screen.UNSAFE_getByType('RNCViewPager'), 'pageSelected', { nativeEvent: { position: 3 } });
  await screen.findByRole('tab', { name: 'Snack', selected: true });
  expect(setPage).toHaveBeenCalledTimes(1);
});
