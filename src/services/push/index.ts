export type PushServices = { push: { requestPermission(): Promise<boolean> } };

export const createPhonePushServices: () => PushServices = () => ({
  push: { requestPermission: async () => true },
});
