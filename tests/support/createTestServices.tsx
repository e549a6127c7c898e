import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import { FakeDocuments } from '@dev/documents/FakeDocuments';
import { FakeRichTextEditor } from '@dev/editor/FakeRichTextEditor';
import { createHeadlessServices } from '@dev/fakes/createHeadlessServices';
import { FakeDeviceLock } from '@dev/fakes/fakeDevice';
import { FakeFilePicker } from '@dev/imports/FakeFilePicker';
import { createFakeMeditationServices } from '@dev/meditations/fakeServices';
import { FakePush } from '@dev/reminders/FakePush';
import { FakeBilling } from '@dev/subscription/FakeBilling';
import { createNodeCipher } from './createNodeCipher';
import { createFakeLocale } from './locales';

/** Pick a time with `typeText('Time picker', '07:30')`. */
function FakeTimePicker({ time, onConfirm }) {
  return <TextInput aria-label="Time picker" defaultValue={time} onChangeText={onConfirm} />;
}

/** One phone's `Services`, connected to a `FakeServer` or an `EmulatorServer`. */
export function createTestServices(server) {
  const headlessServices = createHeadlessServices(server.createBackend(), createNodeCipher());
  const { backend } = headlessServices;
  const push = new FakePush();
  return {
    ...headlessServices,
    appVersion: '1.0.0',
    createId: randomUUID,
    deviceLock: new FakeDeviceLock(),
    haptics: { playFeedback: jest.fn() },
    keepScreenAwake: jest.fn(() => jest.fn()),
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      observeIncomingUrls: () => () => undefined,
    },
    locale: createFakeLocale(),
    screenReader: { focusElement: jest.fn() },
    TimePicker: FakeTimePicker,
    RichTextEditor: FakeRichTextEditor,
    documents: new FakeDocuments(),
    filePicker: new FakeFilePicker(),
    billing: new FakeBilling(backend),
    push,
    notificationCenter: push,
    ...createFakeMeditationServices(backend),
  };
}
