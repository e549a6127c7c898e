import {
  buildChoiceAnswer,
  buildListAnswer,
  buildRatingAnswer,
  buildTextAnswer,
} from '@tests/support/worksheetAnswers';
import { convertHtmlToText, sanitizeJournalHtml } from '../../journal/html';
import { renderWorksheetBody } from '../body';
import { areAnswerFieldsTooLong, buildAnswerFields } from '../drafts';
import { readEntryAnswers } from '../readEntryAnswers';
import { WORKSHEET } from './sampleWorksheet';

const ANSWERS = {
  event: buildTextAnswer('She left.\n\nI  stayed.'),
  before: buildRatingAnswer(4),
  fits: buildChoiceAnswer('yes'),
  ideas: buildListAnswer('Walk', 'Call'),
  links: {
    type: 'links',
    links: [
      { id: 'a', kind: 'thought', text: 'Nobody cares', skill: { id: 'stop', name: 'STOP' } },
    ],
  },
};
const FIELDS = buildAnswerFields(WORKSHEET, ANSWERS);

function readWithBody(body) {
  return readEntryAnswers(WORKSHEET, { ...FIELDS, body });
}

it('renders a block for each line of each answer', () => {
  expect(FIELDS.body).toBe(
    '<h3>Event</h3><div>She left.</div><div><br></div><div>I  stayed.</div>' +
      '<h3>Before</h3><div>4/5</div><h3>Fits</h3><div>Yes</div>' +
      '<h3>Ideas</h3><div>• Walk</div><div>• Call</div>' +
      '<h3>Links</h3><div>Thought: Nobody cares</div><div>Next time: STOP</div>',
  );
});

it('keeps markup, emoji and right-to-left text as text in a sanitized body', () => {
  const text = '<b>bold</b> &amp; <img src=x> 👩🏽‍🦱 مرحبا';

  const body = sanitizeJournalHtml(
    renderWorksheetBody(WORKSHEET, { event: buildTextAnswer(text) }),
  );

  expect(body).not.toMatch(/<(b|img)/);
  expect(convertHtmlToText(body)).toBe(`Event\n${text}`);
});

it('finds answers too long when escaping takes the body past its limit', () => {
  expect(
    areAnswerFieldsTooLong(
      buildAnswerFields(WORKSHEET, { event: buildTextAnswer('&'.repeat(20_000)) }),
    ),
  ).toBe(true);
});

describe('a body that a text editor changed', () => {
  it('gives its new and changed lines as one more answer', () => {
    const body = `${FIELDS.body.replace('She left.', 'She left early.')}<div>Ask <b>Sam</b></div>`;

    expect(readWithBody(body)).toEqual({
      ...ANSWERS,
      addedText: buildTextAnswer('She left early.\nAsk Sam'),
    });
  });

  it('keeps those lines once through another save', () => {
    const answers = readWithBody(`${FIELDS.body}<div>Ask Sam</div>`);

    expect(readEntryAnswers(WORKSHEET, buildAnswerFields(WORKSHEET, answers))).toEqual(answers);
  });

  it('adds nothing for formatting or rewritten spaces', () => {
    const body = FIELDS.body.replace('I  stayed.', 'I&nbsp; <i>stayed.</i>');

    expect(readWithBody(body)).toEqual(ANSWERS);
  });
});

it('adds nothing for a rating or choice that a merged body still has', () => {
  expect(readWithBody(`${FIELDS.body}<div>2/5</div><div>No</div>`)).toEqual(ANSWERS);
});

it.each([
  ['malformed JSON', '{"event":'],
  ['null', 'null'],
  ['an array', '[]'],
  ['an unknown step', '{"later":{"type":"text","text":"a"}}'],
  ['a null answer', '{"event":null}'],
  ['another type', '{"event":{"type":"list","items":[]}}'],
  ['an unknown option', '{"fits":{"type":"choice","optionIds":["maybe"]}}'],
  ['a rating out of range', '{"before":{"type":"rating","rating":9}}'],
  [
    'an unknown link kind',
    '{"links":{"type":"links","links":[{"id":"a","kind":"dream","text":"a","skill":null}]}}',
  ],
])('reads no answers from %s', (_name, worksheetAnswers) => {
  expect(readEntryAnswers(WORKSHEET, { body: '', worksheetAnswers })).toBeUndefined();
});
