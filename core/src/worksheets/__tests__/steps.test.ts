import {
  buildChoiceAnswer,
  buildListAnswer,
  buildRatingAnswer,
  buildTextAnswer,
} from '@tests/support/worksheetAnswers';
import { buildResultBlocks } from '../result';
import { listAbandonedSteps, listActiveSteps, pickFinalAnswers } from '../steps';
import { WORKSHEET } from './sampleWorksheet';

const ABANDONED_ANSWERS = { fits: buildChoiceAnswer('no'), ideas: buildListAnswer('Walk') };

it('asks an unless step, and no when step, after a skipped choice', () => {
  expect(listActiveSteps(WORKSHEET, {}).map(({ id }) => id)).toEqual([
    'event',
    'before',
    'fits',
    'links',
    'after',
  ]);
});

it('saves no answer from an abandoned branch', () => {
  expect(pickFinalAnswers(WORKSHEET, ABANDONED_ANSWERS)).toEqual({ fits: buildChoiceAnswer('no') });
});

it('lists the steps whose text an abandoned branch would lose', () => {
  expect(listAbandonedSteps(WORKSHEET, ABANDONED_ANSWERS)).toMatchObject([{ id: 'ideas' }]);
});

it('splits pasted lines into items, and drops blank ones', () => {
  const answers = { fits: buildChoiceAnswer('yes'), ideas: buildListAnswer(' Walk\r\nCall ', ' ') };

  expect(pickFinalAnswers(WORKSHEET, answers).ideas.items).toEqual(['Walk', 'Call']);
});

it('counts blank text as skipped, and a rating of 0 as an answer', () => {
  const answers = { event: buildTextAnswer(' \n'), before: buildRatingAnswer(0) };

  expect(pickFinalAnswers(WORKSHEET, answers)).toEqual({ before: buildRatingAnswer(0) });
});

it('keeps a skipped box in position in the result', () => {
  const [boxes] = buildResultBlocks(WORKSHEET, { ideas: buildListAnswer('Walk') });

  expect(boxes.items.map(({ texts }) => texts)).toEqual([[], ['Walk']]);
});

it('lists a rating without its pair as an ordinary answer', () => {
  expect(buildResultBlocks(WORKSHEET, { before: buildRatingAnswer(4) })).toMatchObject([
    { layout: 'answers', items: [{ label: 'Before', texts: ['4/5'] }] },
  ]);
});
