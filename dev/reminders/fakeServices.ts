import { FakePush } from './FakePush';

export function createFakePushServices(): { push: FakePush; notificationCenter: FakePush } {
  const push = new FakePush();
  return { push, notificationCenter: push };
}
