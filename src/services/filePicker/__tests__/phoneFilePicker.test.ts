import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { phoneFilePicker } from '../phoneFilePicker';

function mockPickedFile(size) {
  const file = new File(Paths.cache, 'picked.csv');
  file.write('a,b');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'cards.csv', uri: file.uri, size }] });
  return file;
}

it('returns the name and bytes of the picked file', async () => {
  mockPickedFile(3);

  const { name, bytes } = await phoneFilePicker.pickFile(10);

  expect([name, Buffer.from(bytes).toString()]).toEqual(['cards.csv', 'a,b']);
});

it('does not read a file over maxByteCount', async () => {
  mockPickedFile(11);

  expect(await phoneFilePicker.pickFile(10)).toEqual({ name: 'cards.csv', bytes: null });
});

it.each([3, 11])('deletes iOS’s copy of %i bytes, and never Android’s original', async (size) => {
  const file = mockPickedFile(size);

  await phoneFilePicker.pickFile(10);

  expect(file.exists).toBe(Platform.OS === 'android');
});

it('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await phoneFilePicker.pickFile(10)).toBeNull();
});
