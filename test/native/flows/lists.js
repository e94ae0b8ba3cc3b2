import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { ListCell } from '../../../components/LiveList';
import { Text } from '../../../components/Text';

const listOf = (names) => (
  <FlashList data={names} CellRendererComponent={ListCell} renderItem={({ item }) => <Text>{item}</Text>} />
);

test('a row that reports its size after its list has shrunk is ignored', async () => {
  render(listOf(['Ada', 'Can']));
  await screen.findByText('Can');
  const lastRow = screen.UNSAFE_getAllByType(ListCell).find(({ props }) => props.index === 1);
  const [unguarded, guarded] = [lastRow, lastRow.children[0]].map(({ props }) => props.onLayout);
  screen.rerender(listOf(['Ada']));

  const late = { nativeEvent: { layout: { width: 300, height: 50 } } };
  // When this stops throwing, FlashList has mended it and ListCell can go.
  expect(() => unguarded(late)).toThrow('not enough layouts');
  expect(() => guarded(late)).not.toThrow();
});
