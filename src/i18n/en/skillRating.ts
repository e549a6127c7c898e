export const skillRating = {
  about: 'About this skill',
  forDate: 'For {{date}}',
  groups: { unused: 'Didn’t use it', effort: 'Made the effort', natural: 'Without trying' },
  restoresCard: 'You deleted this day’s card. A rating brings it back, with its other answers.',
  used: 'I used this',
  usedAndRated: 'I used this · rated {{rating}}',
  rated: 'Rated {{rating}} on my card',
  savedToday: '{{name}} is on today’s card.',
  savedOnWeekday: '{{name}} is on {{day}}’s card.',
  picker: {
    title: 'Choose a skill',
    search: 'Search skills',
    noResults: 'No skill matches that. Try another word, such as “angry” or “sleep”.',
  },
};
