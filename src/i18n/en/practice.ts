export const practice = {
  overline: 'Learn and rehearse',
  title: 'Your practice',
  library: 'Learn a skill',
  exercises: 'Practise and check in',
  moduleTaglines: {
    mindfulness: 'Be where you are',
    distressTolerance: 'Get through it',
    emotionRegulation: 'Turn it down',
    interpersonalEffectiveness: 'Ask, or say no',
  },
  allSkills: 'All skills',
  allSkillsHint: 'Search in your own words, or add one',
};
