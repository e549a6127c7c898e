export const skillGuides = {
  orientation: {
    title: 'New to DBT',
    summary: 'Modules, cards and coaching calls',
    introduction:
      'Dialectical behaviour therapy holds two things at once: you make sense as you are, and you can build a life that hurts less.',
    modules: 'Four modules of skills',
    card: {
      title: 'How to fill in a card',
      steps: [
        {
          marker: '1',
          title: 'Take a minute each evening',
          text: 'If you miss a day, fill in what you remember. Part of a card is still useful.',
        },
        {
          marker: '2',
          title: 'Rate the strongest moment',
          text: 'Give each urge and emotion its highest point of the day, from 0 to 5.',
        },
        {
          marker: '3',
          title: 'Say whether you acted',
          text: 'Having an urge and acting on it are separate answers. Nobody is grading you.',
        },
        {
          marker: '4',
          title: 'Mark the skills that you tried',
          text: 'Leave the rest blank. You and your therapist use the week to choose what to work on.',
        },
      ],
    },
    scale: {
      title: 'The 0–7 scale for skills',
      message:
        'Each number describes what happened, so a higher one isn’t a better score. From 4 up, you used the skill.',
    },
    coaching: {
      title: 'When to call for coaching',
      message:
        'Many DBT therapists take short calls between sessions. Ask yours about their hours and their rules. Good times to call:',
      reasons: [
        'Before you act on an urge, while a skill can still help.',
        'When you’ve tried skills, and don’t know what to try next.',
        'When something between you and your therapist needs repair.',
      ],
      preparation: 'First note what happened, which skills you tried, and what you need.',
      emergency:
        'If you’re in danger or hurt, don’t wait for a call back. Use a crisis line or emergency services. Nobody monitors your card in real time.',
    },
  },
  emotions: {
    title: 'Ten emotions',
    summary: 'When each fits, and its opposite',
    subtitle: 'Each one has a job. Check whether it fits, and whether acting on it would help.',
    picker: 'Emotion',
    fitsWhen: 'It fits the facts when',
    urge: 'Its urge',
    effectiveAction: 'If it fits, and acting would help',
    opposite: 'Its opposite',
    noOpposite: 'Happiness needs no opposite.',
    picture: {
      description: '{{name}}. The urge: {{urgeLabel}}. The opposite: {{actionLabel}}.',
      condition: 'when it doesn’t fit, or won’t help',
      urge: 'the urge',
      opposite: 'the opposite',
    },
  },
};
