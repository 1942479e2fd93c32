import { NavigationContext } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, Text } from 'react-native';
import { List } from '../../../src/components/common/List';

jest.useFakeTimers();
afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

/** As FlashList's own set-up for Jest measures them. */
const [ROW, WINDOW] = [100, { width: 400, height: 900 }];
const ROWS = Array.from({ length: 500 }, (_, index) => `Row ${index + 1}`);

const listOf = (props: { data?: string[]; query?: string; onEndReached?: () => void }, focused = true) => (
  <NavigationContext value={{ isFocused: () => focused, addListener: () => jest.fn() } as never}>
    <List
      data={ROWS}
      renderItem={({ item }) => <Text>{item}</Text>}
      ListFooterComponent={<Text>The end</Text>}
      {...props}
    />
  </NavigationContext>
);

function scrollTo(row: number) {
  const height = ROW * row;
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: {
      contentOffset: { x: 0, y: height - WINDOW.height },
      contentSize: { ...WINDOW, height },
      layoutMeasurement: WINDOW,
    },
  });
}

test('a long list leads to its last row, and only there to its footer and its next page', () => {
  const onEndReached = jest.fn();
  render(listOf({ onEndReached }));
  scrollTo(200);
  expect(screen.queryByText('The end')).toBeNull();
  expect(onEndReached).not.toHaveBeenCalled();

  scrollTo(400);
  scrollTo(500);
  expect(screen.getByText('Row 500')).toBeTruthy();
  expect(screen.getByText('The end')).toBeTruthy();
  expect(onEndReached).toHaveBeenCalled();
});

test('a list keeps its place until its query changes', () => {
  render(listOf({ query: 'dry' }));
  scrollTo(200);
  screen.rerender(listOf({ query: 'dry' }));
  expect(screen.queryByText('Row 1')).toBeNull();
  screen.rerender(listOf({ query: 'sweet' }));
  expect(screen.getByText('Row 1')).toBeTruthy();
});

test('in a browser a covered list holds still, and catches up when its screen returns', () => {
  jest.replaceProperty(Platform, 'OS', 'web');
  render(listOf({ data: ['Before'] }));
  screen.rerender(listOf({ data: ['After'] }, false));
  expect(screen.queryByText('After')).toBeNull();
  screen.rerender(listOf({ data: ['After'] }));
  expect(screen.getByText('After')).toBeTruthy();
  expect(screen.queryByText('Before')).toBeNull();
});
