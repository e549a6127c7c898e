export const voice = {
  title: 'Voice assistant',
  subtitle: 'Add skills to today’s card by saying them.',
  linked: 'Linked',
  notLinked: 'Not linked',
  exampleLabel: 'You could say',
  example: '“Wise Mind five, and Opposite Action six.”',
  facts: {
    title: 'Good to know',
    merge: 'If a skill already has a rating, the higher one stays.',
    privacy: 'An assistant repeats what it saved, out loud. It can’t read your card.',
    provider: 'Amazon or Apple hears what you say, and may keep a recording.',
  },
  badge: 'Voice check-in',
  badgeHint: 'Shows what your check-ins changed',
  summary: {
    title: 'What you said',
    skillCount_one: 'Voice check-in · 1 skill',
    skillCount_other: 'Voice check-in · {{count}} skills',
    added: '{{time}} · Rated {{rating}}',
    raised: '{{time}} · Raised from {{previousRating}} to {{rating}}',
    kept: '{{time}} · You said {{rating}}, and {{previousRating}} stayed',
    current: 'Now {{rating}}',
    cleared: 'Cleared',
    footnote: 'A check-in keeps the higher rating. To change one, tap the skill on your card.',
  },
  unlink: {
    action: 'Unlink',
    title: 'Unlink your assistants?',
    message: 'They’ll stop adding to your card right away. Your earlier check-ins stay.',
    confirm: 'Unlink now',
    failed: 'Still linked',
  },
  alexa: {
    name: 'Alexa',
    title: 'Link Alexa',
    linked: 'Alexa is linked. Say “Alexa, open Midpath” to check in.',
    getCode: 'Get a code',
    codeLabel: 'Your code is {{characters}}',
    codeLifetime: 'It works once, for {{minuteCount}} minutes.',
    codeExpired: 'That code has expired.',
    steps: {
      code: {
        title: 'Get your link code',
        instruction: 'It tells Alexa which card is yours, so keep it to yourself.',
      },
      enable: {
        title: 'Enable the skill',
        instruction:
          'In the Alexa app, find the Midpath skill and enable it. Type your code on the page that opens.',
      },
      speak: {
        title: 'Check in',
        instruction:
          'Say “Alexa, open Midpath”, then up to three skills, each with a number from 0 to 7.',
      },
    },
  },
  shortcut: {
    name: 'Siri Shortcut',
    subtitle: 'Set it up once, in the Shortcuts app on an iPhone or iPad.',
    address: 'Address',
    key: 'Key',
    copy: 'Copy…',
    copyValue: 'Copy {{label}}',
    createKey: 'Create my key',
    createNewKey: 'Create a new key',
    replaceTitle: 'Replace your key?',
    replaceMessage: 'Your shortcut will stop working until you paste in the new one.',
    replace: 'Replace key',
    steps: {
      dictate: {
        title: 'Start a shortcut',
        instruction: 'Name a new shortcut “Midpath check-in”, and add the Dictate Text action.',
      },
      send: {
        title: 'Send your words',
        instruction:
          'Add Get Contents of URL with this address, and set Method to POST. Under Request Body, add a text field named “text” and set it to Dictated Text.',
      },
      key: {
        title: 'Add your key',
        instruction:
          'Under Headers, add one named “Authorization” and paste in your key. Keep it to yourself. It’s shown only once.',
      },
      reply: {
        title: 'Hear the reply',
        instruction: 'Add Get Dictionary Value for “speech”, then Speak Text.',
      },
      speak: {
        title: 'Check in',
        instruction:
          'Say “Siri, Midpath check-in”, then your skills, each with a number from 0 to 7.',
      },
    },
  },
};
