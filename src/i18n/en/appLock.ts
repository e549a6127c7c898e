export const appLock = {
  title: 'Midpath is locked',
  unlock: 'Unlock',
  prompt: 'Unlock Midpath',
  setting: 'App lock',
  settingHint: 'Ask for your face, fingerprint or passcode',
  confirmPrompt: 'Confirm that it’s you',
  unavailable: 'Set a passcode in your phone’s settings first.',
  delay: {
    title: 'Lock after',
    hint: 'How long you can be away from Midpath before it locks.',
    none: 'Immediately',
    minutes_one: '1 minute',
    minutes_other: '{{count}} minutes',
  },
};
