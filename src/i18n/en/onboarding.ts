export const onboarding = {
  stepCount: 'Step {{step}} of {{total}}',
  skip: 'Skip',
  finish: 'Open my card',
  skills: {
    title: 'Start with a few skills',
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
  reminder: {
    title: 'A gentle nudge',
    subtitle: 'Choose a time for your card. The reminder never mentions therapy.',
    time: 'Every day at',
  },
};
