import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { App, core, press, type } from '@/testing/wholeApp';

const titles = () => screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
const canScroll = () => screen.UNSAFE_getByType(FlatList).props.scrollEnabled;

test('a dropped row keeps its new place, and the list lets go of it', async () => {
  render(<App />);
  for (const title of ['c', 'b', 'a']) await type(title);
  await press('button', 'Sort: Due date');
  await press('radio', 'Manual');

  const handle = await screen.findByRole('button', { name: 'Move a' });
  fireEvent(handle, 'pressIn', { nativeEvent: {} });
  expect(canScroll()).toBe(false);
  await act(async () => fireEvent(handle, 'dragEnd', { from: 0, to: 2 }));

  await waitFor(() => expect(canScroll()).toBe(true));
  // Without its patch the library throws as the order changes.
  expect(globalThis.reportError).not.toHaveBeenCalled();
  expect(titles()).toEqual(['b', 'c', 'a']);
  const stored = await core.db.all('SELECT title FROM series ORDER BY manualOrder');
  expect(stored.map(({ title }) => title)).toEqual(['b', 'c', 'a']);
});
