export const topics = {
  bring: 'Bring to my session',
  onAgenda: 'On your agenda',
  removeHint: 'Takes it off your agenda',
  added: 'Added to your agenda',
  removed: 'Taken off your agenda',
  add: 'Add a topic',
  editTitle: 'Your topic',
  textLabel: 'What do you want to bring up?',
  explanation:
    'It stays on your agenda until you mark it as discussed. No provider can see it, unless you put it in a PDF.',
  markDiscussed: 'Mark as discussed: {{text}}',
  source: {
    typed: 'You wanted to bring this up',
    note: 'From your note on {{date}}',
    journal: 'From your journal on {{date}}',
  },
  result: '{{code}} on {{date}}: scored {{total}}',
  riskResult: '{{code}} on {{date}}: thoughts of death or of hurting myself',
  openCard: 'Open that day’s card',
  openEntry: 'Open the entry',
};
