import { screen, waitFor } from '@testing-library/react-native';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import { launchApp, navigateTo, pressControl, typeText } from '@tests/support/launchApp';

it('erases the phone once the server confirms an account deletion', async () => {
  const { services, uid } = await launchApp({
    server: new EmulatorServer(),
    account: { historyDayCount: 3, hasWriting: true },
  });
  const deleteUser = jest.spyOn(services.backend.auth, 'deleteUser');
  await waitFor(() => expect(services.push.scheduledReminders.size).toBeGreaterThan(0));
  await typeText('Note', 'A draft');
  await navigateTo('DeleteAccount');

  await pressControl('Delete account');
  await pressControl('Delete my account');

  await screen.findByText(/^Your account is deleted/, {}, { timeout: 90_000 });
  await expect(deleteUser.mock.results[0].value).resolves.toBeUndefined();
  const storedValues = await services.encryptedStorage.readValues(
    await services.encryptedStorage.listKeys(),
  );
  expect(JSON.stringify([...storedValues])).not.toMatch(new RegExp(`${uid}|sister|draft`));
  expect(services.push.scheduledReminders.size).toBe(0);
});
