export const dataExport = {
  privacy: 'Anyone who has the file can read it, so send it only somewhere you trust.',
  restoring:
    'Your history is still being restored to this phone. Stay online, and you can export once it’s all here.',
  failed: 'We couldn’t make the file. Check that your phone has free space, then try again.',
  stale: {
    title: 'We couldn’t check for newer entries',
    age: 'This phone last checked on {{date}} at {{time}}.',
    unknownAge: 'We can’t tell when this phone last checked.',
    consequence:
      'The file will have everything from this phone, but nothing added since then by voice or on another phone.',
    confirm: 'Export anyway',
  },
  data: {
    title: 'Export my data',
    subtitle: 'Your entries are yours. Take a copy of your whole history whenever you like.',
    format: 'What to export',
    json: {
      label: 'Everything',
      description:
        'Your cards, journal, assessments, safety plan, drafts and the rest, in one JSON file.',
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
    count: 'Count: {{label}}',
    skill: 'Skill: {{label}} (0-7)',
    toggle: 'Activity: {{label}} (1 = yes)',
    minutes: 'Activity: {{label}} (minutes)',
    hours: 'Activity: {{label}} (hours)',
    note: 'Note',
  },
  pdf: {
    title: 'Export a PDF',
    subtitle:
      'Each week’s agenda and grid, ready to print or send. An agenda also gives figures from the week before.',
    dates: 'Dates',
    thisWeek: 'This week',
    lastDays: '{{dayCount}} days',
    from: 'First day',
    to: 'Last day',
    parts: {
      topics: { title: 'Include topics', hint: 'What you want to bring up' },
      notes: { title: 'Include notes', hint: 'What you wrote on each card' },
      worksheets: { title: 'Include worksheets', hint: 'And chain analyses, from these dates' },
    },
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
    blankName: 'Name: ________________________',
    pageNumber: 'Page {{number}} of {{total}}',
    gridTitle: 'Day by day',
    legend:
      'Mood: {{moodScale}}\nTargets: 0\u00A0none to 5\u00A0strongest · a ring means acted on · ×2\u00A0how many · ?\u00A0didn’t say whether acted on · –\u00A0not answered\nSkills: {{skillScale}}',
  },
};
