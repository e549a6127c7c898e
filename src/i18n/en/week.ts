export const week = {
  title: 'Your week',
  filledDays_one: '{{filledCount}} of 1 day',
  filledDays_other: '{{filledCount}} of {{count}} days',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  exportPdf: 'Export PDF',
  restoring: 'This week is still being restored to this phone. It appears once it’s all here.',
  sections: { targets: 'Targets', skills: 'Skills', activities: 'Activities' },
  minutesLabel: '{{label}}, min',
  cell: { acted: 'acted on it', notActed: 'didn’t act on it', unanswered: 'not answered' },
  legend: ['• acted on the urge', '– not answered', 'Skills 4 to 7: used', '5 or 7: it helped'],
  notes: 'Notes',
  session: {
    title: 'For your session',
    actedDay: '{{weekday}} was hard',
    openChainAnalysis: 'Look at what led up to it',
  },
  empty: {
    title: 'No cards this week',
    message: 'The days you fill in appear here side by side, ready for your session.',
    action: 'Fill in {{weekday}}',
  },
  therapyDay: {
    title: 'Therapy day',
    explanation: 'Your week ends on this day, so it holds everything since your last session.',
    none: 'No set day',
  },
};
