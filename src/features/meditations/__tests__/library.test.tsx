import { act, screen } from '@testing-library/react-native';
import { BackendError } from '@/services';
import {
  launchApp,
  navigateTo,
  pressControl,
  restartApp,
  typeText,
} from '@tests/support/launchApp';
import { openLibrary, playMeditation, STREAM } from './openLibrary';

function listVisibleTitles() {
  return screen
    .queryAllByLabelText(/ · \d+\smin/)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

it('reads no catalogue and creates no player at launch', async () => {
  const { services } = await openLibrary();
  const fetchChanges = jest.spyOn(services.remoteCatalogue, 'fetchChanges');
  services.plainStorage.beforeRead = jest.fn();

  await restartApp(services);

  expect(fetchChanges).not.toHaveBeenCalled();
  expect(services.plainStorage.beforeRead).not.toHaveBeenCalledWith(
    expect.stringContaining('meditationCatalogue'),
  );
  expect(services.audioOutput.lastTrack).toBeUndefined();
});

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

it('lists a favourite that was removed and added again', async () => {
  await openLibrary();
  await playMeditation('Urge surfing');
  await pressControl('Add to favourites');
  await pressControl('Remove from favourites');
  await pressControl('Add to favourites');
  await pressControl('Close');
  await pressControl('Clear filters');

  await pressControl('Favourites', 'radio');

  expect(listVisibleTitles()).toEqual(['Urge surfing']);
});

it('shows the built-in practices when first opened offline', async () => {
  const { services } = await launchApp();
  services.remoteCatalogue.writeDocuments([STREAM]);
  act(() => services.network.setOnline(false));

  await navigateTo('Meditations');

  expect(await screen.findByText('24 meditations')).toBeOnTheScreen();
});

it('reports a failed first load and recovers on Retry', async () => {
  const { services } = await launchApp();
  services.remoteCatalogue.writeDocuments([STREAM]);
  jest
    .spyOn(services.remoteCatalogue, 'fetchChanges')
    .mockRejectedValueOnce(new BackendError('timeout'));
  await navigateTo('Meditations');
  await screen.findByText(/^We couldn’t load the whole library/);

  await pressControl('Retry');

  expect(await screen.findByText('25 meditations')).toBeOnTheScreen();
});
