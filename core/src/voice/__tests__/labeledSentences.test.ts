import { BUILT_IN_SKILLS } from '@content/skills';
import { parseVoiceCheckIn } from '../parseVoiceCheckIn';
import development from './sentences/development.json';
import heldOut from './sentences/heldOut.json';

// Each file maps a sentence to the ratings that it clearly states. Both are model-labelled.
function parseSentences(sentences) {
  return Object.entries(sentences).map(([text, expectedRatings]) => ({
    text,
    expectedRatings,
    expectedCount: Object.keys(expectedRatings).length,
    ...parseVoiceCheckIn(text, BUILT_IN_SKILLS),
  }));
}

describe.each([
  { name: 'development', sentences: development, minSavedPercent: 100 },
  { name: 'held-out', sentences: heldOut, minSavedPercent: 90 },
])('the $name sentences', ({ sentences, minSavedPercent }) => {
  it('yield no wrong rating', () => {
    const wrongResults = parseSentences(sentences).filter(({ skillRatings, expectedRatings }) =>
      skillRatings.some(({ skillId, rating }) => expectedRatings[skillId] !== rating),
    );

    expect(wrongResults).toEqual([]);
  });

  it(`yield every rating of at least ${minSavedPercent}% of the clear ones`, () => {
    const clearResults = parseSentences(sentences).filter(({ expectedCount }) => expectedCount > 0);
    const savedResults = clearResults.filter(
      ({ skillRatings, expectedCount }) => skillRatings.length === expectedCount,
    );

    expect((100 * savedResults.length) / clearResults.length).toBeGreaterThanOrEqual(
      minSavedPercent,
    );
  });
});
