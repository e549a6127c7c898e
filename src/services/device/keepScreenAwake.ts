import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let requestCount = 0;

/** Each request has its own tag, so that one screen's release cannot end the next screen's request. */
export function keepScreenAwake(): () => void {
  requestCount += 1;
  const tag = `screen-${requestCount}`;
  // Android rejects both calls once its activity is gone, when there is no screen to keep awake.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
}
