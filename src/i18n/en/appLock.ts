export const appLock = {
  title: 'Midpath is locked',
  unlock: 'Unlock',
  prompt: 'Unlock Midpath',
  setting: 'App lock',
  settingHint: 'Ask for your face, fingerprint or passcode',
  confirmPrompt: 'Confirm that it’s you',
  unavailable: 'Set a passcode in your phone’s settings first.',
};
