import type { PushServices } from '@/services/push';

export const createFakePushServices: () => PushServices = () => ({
  push: { requestPermission: async () => true },
});
