import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { pressControl } from '@tests/support/launchApp';
import { readAppConfig } from '../readAppConfig';

it('names a setting that the build lacks', () => {
  expect(readAppConfig).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY must be set');
});

it('boots the production entry, and opens Crisis without any request', async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-production',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  });
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  globalThis.__DEV__ = false;

  jest.requireActual('../../../index');
  const RootComponent = registerComponent.mock.lastCall[1]();
  render(<RootComponent />);
  await screen.findByRole('button', { name: 'Continue with email' });
  await pressControl('I need help now');

  expect(await screen.findByText('Paced breathing')).toBeOnTheScreen();
  expect(AsyncStorage.multiGet).toHaveBeenCalledWith(['midpath/session']);
  expect(fetchMock).not.toHaveBeenCalled();
});
