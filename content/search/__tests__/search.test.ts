import {
  buildMeditationIndex,
  createSkillSearch,
  EMPTY_MEDITATION_FILTER,
  searchMeditations,
} from '@midpath/core';
import { meditations as meditationStrings } from '@/i18n/en/meditations';
import { BUILT_IN_PRACTICES } from '@content/meditations';
import { BUILT_IN_SKILLS } from '@content/skills';
import synonymGroups from '../synonyms.json';

const PHRASES = synonymGroups.flatMap((group) => group.phrases);
const searchSkills = createSkillSearch(BUILT_IN_SKILLS);
const meditationIndex = buildMeditationIndex(BUILT_IN_PRACTICES, meditationStrings.themes);

function searchPractices(query) {
  return searchMeditations(meditationIndex, { ...EMPTY_MEDITATION_FILTER, query });
}

it('lists each phrase in one group', () => {
  expect(PHRASES.filter((phrase, index) => PHRASES.indexOf(phrase) !== index)).toEqual([]);
});

it('writes every phrase and synonym as up to four lower-case words', () => {
  const texts = synonymGroups.flatMap((group) => Object.values(group).flat());

  expect(texts.filter((text) => !/^[a-z]+( [a-z]+){0,3}$/.test(text))).toEqual([]);
});

it('finds a skill for every phrase', () => {
  expect(PHRASES.filter((phrase) => searchSkills(phrase).length === 0)).toEqual([]);
});

it('finds a built-in meditation for every phrase', () => {
  expect(PHRASES.filter((phrase) => searchPractices(phrase).length === 0)).toEqual([]);
});

it('ranks every skill first for its own name', () => {
  expect(BUILT_IN_SKILLS.filter((skill) => searchSkills(skill.name)[0] !== skill)).toEqual([]);
});

it.each([
  ['furious', 'stop'],
  ['I am so angry', 'stop'],
  ['my boss changed my shift and I’m furious', 'stop'],
  ['drinking', 'dialectical-abstinence'],
  ['flashback', 'observe'],
  ['checking the facts', 'check-the-facts'],
  ['urges', 'urge-surfing'],
  ['I can’t sleep', 'sleep-habits'],
  ['I need help sleeping', 'sleep-habits'],
  ['I want to punch someone', 'stop'],
  ['he didn’t text back', 'check-the-facts'],
  ['fight with my mom', 'clarifying-goals'],
  ['my boyfriend punched me', 'ending-relationships'],
  ['I slipped up', 'dialectical-abstinence'],
  ['I want to use', 'urge-surfing'],
  ['nightmares', 'rehearsing-a-new-dream'],
  ['panic', 'tipp'],
  ['saying no', 'dear-man'],
  ['dearman', 'dear-man'],
  ['self soothe', 'self-soothe'],
  ['nonjudgmental', 'non-judgementally'],
  ['non-judgmentally', 'non-judgementally'],
  ['pros & cons', 'pros-and-cons'],
  ['black and white', 'walking-the-middle-path'],
  ['radicle acceptance', 'radical-acceptance'],
  ['opposit action', 'opposite-action'],
  ['valdiation', 'validation'],
  ['anxeity', 'tipp'],
])('ranks the skill search %j with %s first', (query, skillId) => {
  expect(searchSkills(query)[0].id).toBe(skillId);
});

it('finds the skills of a module by its name', () => {
  expect(searchSkills('distress tolerance')).toEqual(
    BUILT_IN_SKILLS.filter(({ module }) => module === 'distressTolerance'),
  );
});

it.each(['mindfulness', 'mindfullness', 'mindfull', 'mindfulness skills', 'midnfulness'])(
  'ranks the mindfulness skills above those named after "mind" for %j',
  (query) => {
    const names = searchSkills(query).map(({ name }) => name);

    expect(names.slice(0, 4)).toEqual(Array(4).fill(expect.stringMatching(/mindful/i)));
  },
);

describe.each([
  'suicidal',
  'sucidal',
  'suicde',
  'die',
  'I want to kill myself',
  'self-harm',
  'urge to cut',
  'cutting',
  'burn myself',
  'no reason to live',
  'I want to disappear',
  'I don’t want to be here anymore',
  'drunk and I want to die',
])('the query %j', (query) => {
  it('finds only crisis survival skills, without Pros and Cons', () => {
    expect(searchSkills(query).map(({ id }) => id)).toEqual(['stop', 'tipp', 'accepts', 'improve']);
  });

  it('ranks a grounding meditation first', () => {
    expect(searchPractices(query)[0].title).toBe('Feet on the floor');
  });
});

it.each(['panic', 'stress', 'anxious'])('ranks a breathing meditation first for %j', (query) => {
  expect(searchPractices(query)[0].id).toBe('midpath-longer-out-breath');
});
