import { MAX_CARD_SECTION_ITEM_COUNT } from '../../card/schemas';
import {
  buildCardSkillAddEdit,
  buildSkillCreateEdits,
  countSkillDays,
  createSkillSearch,
  parsePracticeIdeas,
} from '..';

describe('createSkillSearch', () => {
  const skills = [
    { name: 'Café break', explanation: 'A short walk for a coffee' },
    { name: 'Walk break', explanation: 'Round the block' },
    { name: '深呼吸', explanation: '' },
  ].map((skill) => ({ ...skill, module: 'mindfulness', isCustom: true, practiceIdeas: [] }));

  function searchNames(query) {
    return createSkillSearch(skills)(query).map(({ name }) => name);
  }

  it('ranks a match in the name above one in the text', () => {
    expect(searchNames('walk')).toEqual(['Walk break', 'Café break']);
  });

  it('ignores case, accents, spacing and word order', () => {
    expect(searchNames('  BREAK,  cafe ')).toEqual(['Café break']);
  });

  it('matches text at the start of a word only', () => {
    expect(searchNames('lock')).toEqual([]);
  });

  it('matches inside a name that has no spaces', () => {
    expect(searchNames('呼吸')).toEqual(['深呼吸']);
  });

  it('treats pattern characters as text', () => {
    expect(searchNames('[a-z]*')).toEqual([]);
  });
});

describe('parsePracticeIdeas', () => {
  it('drops blank lines, bullets and numbering from a pasted list', () => {
    expect(parsePracticeIdeas('- After lunch \r\n\r\n2. At night\n•\n • Outside')).toEqual([
      'After lunch',
      'At night',
      'Outside',
    ]);
  });

  it('keeps a number that belongs to the idea', () => {
    expect(parsePracticeIdeas('5-4-3-2-1\n1.5 miles')).toEqual(['5-4-3-2-1', '1.5 miles']);
  });
});

it('counts a rating of 4 or more as used, and 5 or 7 as helped', () => {
  const cards = [0, 1, 2, 3, 4, 5, 6, 7].map((rating) => ({
    skills: [
      { skillId: 'tipp', rating: 7 },
      { skillId: 'stop', rating },
    ],
  }));

  expect(countSkillDays(cards, 'stop')).toEqual({ usedDayCount: 4, helpedDayCount: 2 });
});

it('adds a skill after the others on the card', () => {
  expect(buildCardSkillAddEdit('stop', [{ order: 4 }, { order: 1 }]).changes.order).toBe(5);
});

it('creates a custom skill off the card when the card is full', () => {
  const cardSkills = Array(MAX_CARD_SECTION_ITEM_COUNT).fill({ active: true, order: 0 });

  const edits = buildSkillCreateEdits({ id: 'walk-break' }, cardSkills);

  expect(edits.map(({ collection }) => collection)).toEqual(['skills']);
});
