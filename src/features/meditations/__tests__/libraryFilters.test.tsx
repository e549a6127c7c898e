import { screen } from '@testing-library/react-native';
import { pressControl, typeText } from '@tests/support/launchApp';
import { listVisibleTitles, openLibrary, STREAM } from './openLibrary';

it('searches without regard to case or accents', async () => {
  await openLibrary();

  await typeText('Search meditations', 'METTA');

  expect(listVisibleTitles()).toEqual([STREAM.title]);
});

it('ignores a late layout event of a row that a search removed', async () => {
  await openLibrary();
  const { onLayout } = screen.root.find(
    ({ type, props }) => type === 'View' && props.index === 3,
  ).props;

  await typeText('Search meditations', 'xylophone');

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});

it('filters by theme', async () => {
  await openLibrary();

  await pressControl('Kindness', 'checkbox');

  expect(listVisibleTitles().sort()).toEqual([STREAM.title, 'Wishing well']);
});

it('filters by teacher', async () => {
  await openLibrary();

  await pressControl('Any teacher');
  await pressControl('Sample Teacher, 1 meditation', 'radio');

  expect(listVisibleTitles()).toEqual([STREAM.title]);
});

it('filters by length', async () => {
  await openLibrary();

  await pressControl('Any length');
  await pressControl('16 to 30 min', 'radio');

  expect(listVisibleTitles()).toEqual([STREAM.title]);
});

it('leads from a search without results back to the whole library', async () => {
  await openLibrary();
  await typeText('Search meditations', 'xylophone');

  await pressControl('Browse meditations');

  expect(screen.getByText('25 meditations')).toBeOnTheScreen();
});
