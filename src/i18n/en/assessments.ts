export const assessments = {
  row: {
    title: 'Assessments',
    summary: 'Mood, anxiety and trauma check-ins',
    assignedCount: '{{count}} from your therapist',
  },
  title: 'Your assessments',
  subtitle: 'Short questionnaires that show how things change over time.',
  assigned: 'From your therapist',
  available: 'Available',
  results: 'Your results',
  showEarlierResults: 'Show earlier results',
  questionCount: '{{code}} · {{count}} questions',
  inProgress: '{{code}} · {{answered}} of {{total}} answered',
  assignedBy: 'Asked for by {{name}}',
  resultSummary: '{{date}} · {{band}}',
  resultValue: '{{total}} of {{maxTotal}}',
  notDiagnosis: 'This is a screening questionnaire, not a diagnosis.',
  intro: {
    start: 'Start',
    resume: 'Resume',
    restart: 'Start again',
    restartTitle: 'Start again?',
    restartMessage: 'This clears the answers that you’ve given so far.',
    confirmRestart: 'Clear my answers',
    expired:
      'You started this on {{date}}. It asks how things have been lately, so after three days it starts again from the first question.',
    startedOn: 'You started this on {{date}}.',
  },
  question: {
    progress: '{{code}} · question {{question}} of {{total}}',
    unscored: '{{code}} · one more, not scored',
    next: 'Next',
    finish: 'See my result',
  },
  crisisOffer: {
    title: 'Help is here right now',
    subtitle: 'Talk to someone, or try a skill',
  },
  risk: {
    title: 'Please tell your therapist or a doctor today',
    message:
      'You said that you’ve had thoughts of being better off dead, or of hurting yourself. That matters, whatever your total. Your answer alerts nobody, so they need to hear it from you.',
    earlierMessage:
      'On this date you said that you’d had thoughts of being better off dead, or of hurting yourself. If you still do, or haven’t told anyone, they need to hear it from you.',
    totalNote: 'This total isn’t a measure of safety.',
    previousTotal: 'It was {{previousTotal}} on {{date}}.',
    listLabel: 'One to talk about',
  },
  helpSheet: {
    title: 'You’re not alone',
    message:
      'Thank you for saying so. Your answer alerts nobody, so please reach out if you need to.',
    openCrisis: 'Skills and my safety plan',
    close: 'Back to the questions',
  },
  result: {
    overline: '{{code}} · {{date}}',
    title: 'Your result',
    maxTotal: 'out of {{maxTotal}}',
    history: 'Over time',
    chartLabel: '{{code}} scores over time',
    firstScore: 'This is your first {{code}} score. Take it again in a few weeks to see a trend.',
    lower: 'Down {{difference}} from {{previousTotal}} on {{date}}. Lower means fewer symptoms.',
    higher:
      'Up {{difference}} from {{previousTotal}} on {{date}}. Scores rise and fall along the way.',
    unchanged: 'The same as on {{date}}.',
    answers: 'Your answers',
    delete: 'Delete this result',
    deleted: 'Result deleted',
    missingTitle: 'This result was deleted',
    missingMessage: 'Go back to see your other results.',
  },
};
