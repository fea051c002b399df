import { act, screen } from '@testing-library/react-native';
import { List } from '@/components/shared/ui/List';
import { Text } from '@/components/shared/ui/Text';
import { show } from './support/renderKit';

test('a list takes in a row’s new size, and ignores one that comes after the row has gone', async () => {
  const onCommit = jest.fn();
  const listOf = (data) => (
    <List data={data} renderItem={({ item }) => <Text>{item}</Text>} onCommitLayoutEffect={onCommit} />
  );
  await show(listOf(['Ice cream', 'Film night']));
  let cell = screen.getByText('Film night');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  const resize = () => act(() => onLayout({ nativeEvent: { layout: { width: 390, height: 120 } } }));

  onCommit.mockClear();
  resize();
  expect(onCommit).toHaveBeenCalled();

  screen.rerender(listOf(['Ice cream']));
  expect(resize).not.toThrow();
  expect(screen.queryByText('Film night')).toBeNull();
});
