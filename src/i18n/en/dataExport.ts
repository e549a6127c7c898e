export const dataExport = {
  privacy: 'Anyone who has the file can read it, so send it only somewhere you trust.',
  restoring:
    'Your history is still being restored to this phone. Stay online, and you can export once it’s all here.',
  failed: 'We couldn’t make the file. Check that your phone has free space, then try again.',
  data: {
    title: 'Export my data',
    subtitle: 'Your entries are yours. Take a copy of your whole history whenever you like.',
    format: 'What to export',
    json: {
      label: 'Everything',
      description:
        'Cards, journal, assessments, safety plan, practice history and reminders, in one JSON file.',
      action: 'Export JSON',
    },
    csv: {
      label: 'Diary cards',
      description: 'One row for each day, notes included, in a CSV file for any spreadsheet.',
      action: 'Export CSV',
    },
  },
  csv: {
    date: 'Date',
    mood: 'Mood (0-5)',
    target: 'Target: {{label}} (0-5)',
    acted: 'Acted: {{label}} (1 = yes)',
    skill: 'Skill: {{label}} (0-7)',
    toggle: 'Activity: {{label}} (1 = yes)',
    minutes: 'Activity: {{label}} (minutes)',
    note: 'Note',
  },
  pdf: {
    title: 'Export a PDF',
    subtitle: 'Your diary card, a week to a page, ready to print or send.',
    dates: 'Dates',
    thisWeek: 'This week',
    lastWeek: 'Last week',
    lastDays: '{{dayCount}} days',
    from: 'First day',
    to: 'Last day',
    includeNotes: 'Include notes',
    includeNotesHint: 'What you wrote on each card',
    cardCount_zero: 'No cards in these dates',
    cardCount_one: '1 card',
    cardCount_other: '{{count}} cards',
    weekCount_one: '1 week',
    weekCount_other: '{{count}} weeks',
    action: 'Share PDF',
    rangeErrors: {
      reversed: 'The first day is after the last day. Change one of them to continue.',
      tooLong: 'One PDF holds up to {{limit}} days. Choose a shorter range.',
    },
  },
  document: {
    title: 'Diary card',
    empty: 'No cards were filled in on these days.',
    targetLegend: ['0 None', '5 Strongest', '• Acted on the urge', '– Not answered'],
  },
};
