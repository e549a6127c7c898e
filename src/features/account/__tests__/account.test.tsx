import { act, screen, waitFor } from '@testing-library/react-native';
import { darkColors } from '@/theme';
import {
  launchApp,
  navigateTo,
  openTab,
  pressControl,
  restartApp,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

it('saves a trimmed display name', async () => {
  const app = await launchApp();
  await navigateTo('Settings');

  await pressControl(/^Your name/);
  await typeText('Name', '  J ');
  await pressControl('Save');

  await waitForServerRows(app, 'users', [{ displayName: 'J' }]);
});

it('keeps the dark appearance across a restart', async () => {
  const { services } = await launchApp();
  await navigateTo('Settings');
  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');
  await waitFor(() =>
    expect(services.plainStorage.values.get('persist:preferences')).toContain('dark'),
  );

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Mood' })).toHaveStyle({ color: darkColors.text });
});

describe('signing out', () => {
  it('says when changes have not synced', async () => {
    const { services } = await launchApp();
    act(() => services.network.setOnline(false));
    await pressControl('Mood 3, Okay', 'radio');
    await openTab('You');

    await pressControl('Sign out');

    expect(screen.getByText(/^Some changes haven’t synced yet/)).toBeOnTheScreen();
  });

  it('waits for an answer about the crisis items, with neither preselected', async () => {
    await launchApp({ account: { hasWriting: true } });
    await openTab('You');

    await pressControl('Sign out');

    expect(screen.getByRole('radio', { name: /^Keep them here/ })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: /^Remove them/ })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Yes, sign out' })).toBeDisabled();
  });

  it('asks about the crisis items before the first sync too', async () => {
    await launchApp({ configure: ({ network }) => network.setOnline(false) });

    await pressControl('Sign out');

    expect(screen.getByRole('radio', { name: /^Remove them/ })).not.toBeChecked();
  });

  async function signOutAndOpenCrisis({ keepsCrisisCopy }) {
    const { services } = await launchApp({ account: { hasWriting: true } });
    await openTab('You');
    await pressControl('Sign out');
    await pressControl(keepsCrisisCopy ? /^Keep them here/ : /^Remove them/, 'radio');
    await pressControl('Yes, sign out');
    await screen.findByRole('button', { name: 'Continue with email' });
    await restartApp(services);
    await pressControl('I need help now');
    await screen.findByText('Call 988');
    await act(() => new Promise(setImmediate));
  }

  it('keeps personal crisis items on the phone by choice', async () => {
    await signOutAndOpenCrisis({ keepsCrisisCopy: true });

    expect(screen.getByText('Talk to my sister')).toBeOnTheScreen();
  });

  it('removes personal crisis items by choice', async () => {
    await signOutAndOpenCrisis({ keepsCrisisCopy: false });

    expect(screen.queryByText('Talk to my sister')).toBeNull();
  });
});
