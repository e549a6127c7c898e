import { act, screen } from '@testing-library/react-native';
import { BackendError } from '@/services';
import { launchApp, navigateTo, pressControl, restartApp } from '@tests/support/launchApp';
import { openLibrary, STREAM } from './openLibrary';

describe('launch', () => {
  it('requests no catalogue', async () => {
    const { services } = await openLibrary();
    const fetchChanges = jest.spyOn(services.remoteCatalogue, 'fetchChanges');

    await restartApp(services);

    expect(fetchChanges).not.toHaveBeenCalled();
  });

  it('does not read the cached catalogue', async () => {
    const { services } = await openLibrary();
    services.plainStorage.beforeRead = jest.fn();

    await restartApp(services);

    expect(services.plainStorage.beforeRead).not.toHaveBeenCalledWith(
      expect.stringContaining('meditationCatalogue'),
    );
  });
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
