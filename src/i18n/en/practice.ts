export const practice = {
  overline: 'Learn and rehearse',
  title: 'Your practice',
  moduleTaglines: {
    mindfulness: 'Be where you are',
    distressTolerance: 'Get through it',
    emotionRegulation: 'Turn it down',
    interpersonalEffectiveness: 'Ask, or say no',
  },
  allSkills: 'All skills',
  allSkillsHint: 'Search the library, or add your own',
};
