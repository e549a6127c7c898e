export const search = {
  field: 'Search',
  searching: 'Searching…',
  resultCount_zero: 'No matches',
  resultCount_one: '1 match',
  resultCount_other: '{{total}} matches',
  prompt: {
    title: 'Find anything',
    message: 'Search your journal, worksheets, drafts and the notes on your cards.',
  },
  noMatches: { title: 'Nothing matches', message: 'Try fewer words, or only the start of a word.' },
  kinds: {
    entry: 'Journal',
    worksheet: 'Worksheet',
    chain: 'Chain analysis',
    note: 'Card note',
    draft: 'Draft',
  },
};
