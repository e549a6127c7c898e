import { addDays, renderWorksheetBody } from '@midpath/core';
import { findWorksheet } from '@content/worksheets';
import { buildSeedRow } from '@dev/sampleData/seedRow';

const buildText = (text) => ({ type: 'text', text });
const buildList = (...items) => ({ type: 'list', items });

const ANSWERS_BY_WORKSHEET_ID = {
  'dear-man': {
    situation: buildText('Asking my manager to move the Friday deadline'),
    describe: buildText('The report was added on Tuesday, and it is due on Friday.'),
    express: buildText('I feel stretched, and I worry that it won’t be good.'),
    assert: buildText('I’d like to hand it in on Monday.'),
  },
  'pros-and-cons': {
    urge: buildText('Drinking after work'),
    actingPros: buildList('Quiet for an hour'),
    actingCons: buildList('I sleep badly', 'Shame the next morning'),
    resistingPros: buildList('A clear head', 'I keep my word to myself'),
    resistingCons: buildList('I have to feel it'),
  },
  'chain-analysis': {
    behavior: buildText('Had three drinks after work'),
    promptingEvent: buildText('My sister cancelled dinner'),
    vulnerability: buildText('Four hours of sleep, and no lunch'),
    links: {
      type: 'links',
      links: [
        {
          id: 'first',
          kind: 'thought',
          text: 'Nobody wants to see me',
          skill: { id: 'check-the-facts', name: 'Check the Facts' },
        },
        { id: 'second', kind: 'feeling', text: 'Lonely, then ashamed', skill: null },
        { id: 'third', kind: 'action', text: 'Walked home past the shop', skill: null },
      ],
    },
    consequences: buildText('Relief for an hour, then a worse night'),
  },
};

/** Three finished worksheets, one a day from yesterday backward. The last is a chain about drinking. */
export function buildSampleWorksheetRows(context) {
  return Object.entries(ANSWERS_BY_WORKSHEET_ID).map(([worksheetId, answers], index) => {
    const worksheet = findWorksheet(worksheetId);
    const isChain = 'links' in answers;
    return buildSeedRow(context, 'journalEntries', worksheetId, {
      date: addDays(context.today, -1 - index),
      kind: isChain ? 'chainAnalysis' : 'freeText',
      title: worksheet.title,
      body: renderWorksheetBody(worksheet, answers),
      mood: null,
      worksheetId,
      worksheetAnswers: JSON.stringify(answers),
      targetId: isChain ? 'alcohol-or-drugs' : null,
    });
  });
}
