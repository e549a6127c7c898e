import { DRAWING_WIDTH } from '@midpath/core';
import { BUILT_IN_SKILLS } from '@content/skills';
import { DRAWINGS, EMOTIONS, getDrawing, LESSON_PICTURES } from '..';

it('has a picture for every skill and for the orientation', () => {
  expect(new Set(Object.keys(LESSON_PICTURES))).toEqual(
    new Set([...BUILT_IN_SKILLS.map(({ id }) => id), 'orientation']),
  );
});

it('uses every drawing', () => {
  const drawingIds = Object.values(LESSON_PICTURES).map(({ drawingId }) => drawingId);

  expect(new Set(drawingIds)).toEqual(new Set(Object.keys(DRAWINGS)));
});

it.each(Object.entries(LESSON_PICTURES))('fills every slot of %s', (_id, picture) => {
  const { iconSlots, labelSlots } = getDrawing(picture.drawingId);

  expect(picture.icons).toHaveLength(iconSlots.length);
  expect(picture.labels).toHaveLength(labelSlots.length);
});

it('keeps every label slot within the width of its drawing', () => {
  const slots = Object.values(DRAWINGS).flatMap(({ labelSlots }) => labelSlots);

  expect(slots.filter(({ x, width }) => width / 2 > Math.min(x, DRAWING_WIDTH - x))).toEqual([]);
});

it('spells the name of the skill with the letters of its picture', () => {
  const misspelledSkills = BUILT_IN_SKILLS.filter(({ id, name }) => {
    const letters = LESSON_PICTURES[id].labels.map(({ letter }) => letter).join('');
    return letters !== '' && letters !== name.replace(' ', '');
  });

  expect(misspelledSkills).toEqual([]);
});

it('covers the ten emotions', () => {
  expect(EMOTIONS.map(({ id }) => id).join(' ')).toBe(
    'fear anger sadness shame guilt envy jealousy disgust love happiness',
  );
});

it('gives every emotion but happiness an opposite', () => {
  expect(EMOTIONS.filter(({ opposite }) => opposite === null)).toMatchObject([{ id: 'happiness' }]);
});
