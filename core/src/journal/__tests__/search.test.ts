import { buildSearchExcerpt, continueSearch } from '../search';

function buildDocument(title, body, isHtml = true) {
  return { source: {}, title, body, isHtml };
}

function markMatches(segments) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

describe('continueSearch', () => {
  const documents = [
    buildDocument('Café', '<div>I didn’t <b>can</b>cel.</div>'),
    buildDocument('Work', '<div>Q&amp;A went well 🌱</div><div>שלום</div>'),
    buildDocument('Note', 'Typed <b> by hand', false),
  ];

  it.each([
    ['  ', []],
    ['CAFE', ['Café']],
    ['cafe\u0301', ['Café']],
    ["didn't", ['Café']],
    ['cancel', ['Café']],
    [' well   work ', ['Work']],
    ['q&a', ['Work']],
    ['🌱', ['Work']],
    ['שלום', ['Work']],
    ['<b>', ['Note']],
    ['cafe work', []],
    ['div', []],
    ['.*', []],
  ])('for %p finds %j', (query, expectedTitles) => {
    expect(continueSearch(documents, query).matches.map(({ title }) => title)).toEqual(
      expectedTitles,
    );
  });

  function buildLongJournal() {
    return Array.from({ length: 200 }, () => buildDocument('', 'word '.repeat(300)));
  }

  function searchToEnd(journal, query) {
    let progress = continueSearch(journal, query);
    while (progress.nextIndex < journal.length) progress = continueSearch(journal, query, progress);
    return progress;
  }

  it('indexes only a small part of a long journal in one call', () => {
    expect(continueSearch(buildLongJournal(), 'word').nextIndex).toBeLessThan(20);
  });

  it('finds every match over successive calls', () => {
    expect(searchToEnd(buildLongJournal(), 'word').matches).toHaveLength(200);
  });

  it('searches an indexed journal in one call', () => {
    const journal = buildLongJournal();
    searchToEnd(journal, '');

    expect(continueSearch(journal, 'word').matches).toHaveLength(200);
  });
});

describe('buildSearchExcerpt', () => {
  it('marks each word of the query as the user wrote it', () => {
    const document = buildDocument(
      'İzmir café',
      '<div>Didn’t go.</div><div>The CAFÉ was shut.</div>',
    );

    const { title, body } = buildSearchExcerpt(document, "cafe didn't");

    expect([markMatches(title), markMatches(body)]).toEqual([
      'İzmir [café]',
      '[Didn’t] go. The [CAFÉ] was shut.',
    ]);
  });

  it('separates lines that end without punctuation', () => {
    const document = buildDocument('', '<h3>What helps</h3><div>• Tea</div><div>• A walk</div>');

    expect(markMatches(buildSearchExcerpt(document, 'tea').body)).toBe(
      'What helps · [Tea] · A walk',
    );
  });

  it('starts at a word shortly before a late match', () => {
    const document = buildDocument('', `${'word '.repeat(200)}Heron.`);

    expect(markMatches(buildSearchExcerpt(document, 'heron').body)).toBe(
      `…${'word '.repeat(7)}[Heron].`,
    );
  });

  it('shows a late match in text without spaces', () => {
    const document = buildDocument('', `${'雨'.repeat(500)}散歩`);

    expect(markMatches(buildSearchExcerpt(document, '散歩').body)).toMatch(/^…雨+\[散歩\]$/);
  });

  it('never cuts an emoji in half', () => {
    const document = buildDocument('', `${'🌱'.repeat(100)}ab${'🌱'.repeat(200)}`);

    expect(markMatches(buildSearchExcerpt(document, 'b').body)).toMatch(/^…🌱+a\[b\]🌱+…$/u);
  });
});
