export const onboarding = {
  stepCount: 'Step {{step}} of {{total}}',
  skip: 'Skip',
  finish: 'Open my card',
  card: {
    title: 'The standard card',
    subtitle: 'What most DBT programmes ask each day. Tap any that don’t apply to you.',
    allowance:
      'This card is always free, and so are {{limit}} more targets and {{limit}} more activities, now or later. Past that, adding takes a subscription.',
    useStandard: 'Use the standard card',
    chooseOwn: 'Choose my own',
  },
  skills: {
    title: 'Add a few skills',
    subtitle: 'Pick the ones you’re working on. You can change them any time.',
    suggested: 'Good first skills',
    showAll: 'Show all {{count}} skills',
  },
  targets: {
    title: 'Choose your targets',
    subtitle: 'The urges, thoughts, feelings or behaviours you want to keep an eye on.',
  },
  activities: {
    title: 'What keeps you steady?',
    subtitle: 'Small daily things that make hard days a little less likely.',
  },
  days: {
    title: 'When do you meet?',
    subtitle: 'Choose either, both or neither. You can change them in Settings.',
    noSetDay: 'No set day',
    therapyDay: {
      title: 'Therapy day',
      hint: 'Your week ends here, with an agenda ready for the session.',
    },
    groupDay: { title: 'Skills group day', hint: 'Homework is due on this day.' },
  },
  reminder: {
    title: 'A gentle nudge',
    subtitle: 'Choose a time for your card. The reminder never mentions therapy.',
    time: 'Every day at',
  },
};
