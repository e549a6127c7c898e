import { HOUR_MS } from '@midpath/core';
import { act, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { phoneDocuments } from '@/services/documents/phoneDocuments';
import { createEmulatorToken } from '@dev/backend/createEmulatorToken';
import { launchApp, navigateTo, pressControl } from '@tests/support/launchApp';

/** Launches the app with the phone's own `Documents`, and a file as an export leaves it on Android. */
async function launchWithExportedFile() {
  const app = await launchApp({ configure: (services) => (services.documents = phoneDocuments) });
  const directory = new Directory(Paths.cache, 'exports', '1');
  directory.create({ intermediates: true });
  const file = new File(directory, 'midpath.json');
  file.write('{}');
  return { ...app, file };
}

afterEach(async () => {
  jest.restoreAllMocks();
  await phoneDocuments.removeAllFiles();
});

it('keeps the file on return from the receiving app', async () => {
  const { services, file } = await launchWithExportedFile();
  jest.spyOn(Date, 'now').mockReturnValue(file.parentDirectory.info().modificationTime);

  await act(async () => services.lifecycle.setState('active'));

  expect(file.exists).toBe(true);
});

it('removes the file on a return after it has expired', async () => {
  const { services, file } = await launchWithExportedFile();
  jest.spyOn(Date, 'now').mockReturnValue(file.parentDirectory.info().modificationTime + HOUR_MS);

  await act(async () => services.lifecycle.setState('active'));

  expect(file.exists).toBe(false);
});

it('removes the file when the account is deleted', async () => {
  const { server, uid, file } = await launchWithExportedFile();
  server.callables.deleteAccount = async () => ({ customToken: createEmulatorToken(uid) });
  await navigateTo('DeleteAccount');

  await pressControl('Delete account');
  await pressControl('Delete my account');

  await waitFor(() => expect(file.exists).toBe(false));
});
