import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { listPorts, type BackendAddress } from './ports';

export const IS_BROWSER = Platform.OS === 'web';

/** The emulators run beside the server that delivered this bundle. */
export function getBackendAddress(): BackendAddress {
  const [host = '', port] = (
    IS_BROWSER ? window.location.host : (Constants.expoConfig?.hostUri ?? '')
  ).split(':');
  return { host, ports: listPorts(Number(port)) };
}
