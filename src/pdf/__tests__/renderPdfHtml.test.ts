import { getPageLayout } from '../paper';
import { renderPdfHtml } from '../renderPdfHtml';
import { buildTextBlocks } from '../textBlocks';
import { wrapText } from '../wrapText';

function renderPages(blocks, displayName = 'Sample Client') {
  const content = { title: 'Diary card', sections: [{ subtitle: 'Mar 8 – 14', blocks }] };
  return renderPdfHtml(content, { page: getPageLayout('US'), displayName })
    .split('<section class="page">')
    .slice(1);
}

it('repeats the name, the subtitle and a page number on each page of a long paragraph', () => {
  const pages = renderPages(buildTextBlocks('body', 'word '.repeat(1200)));

  expect(pages).toEqual(
    [1, 2].map((number) =>
      expect.stringMatching(new RegExp(`Sample Client.*Mar 8 – 14.*Page ${number} of 2`, 's')),
    ),
  );
});

it('leaves a line for the name if there is none', () => {
  expect(renderPages([], null)[0]).toContain('Name: ____');
});

it('ends no page with a heading', () => {
  const blocks = Array(100)
    .fill([...buildTextBlocks('heading', 'Question'), ...buildTextBlocks('body', 'Answer')])
    .flat();

  const lastTexts = renderPages(blocks).map((page) => page.match(/Question|Answer/g).pop());

  expect(new Set(lastTexts)).toEqual(new Set(['Answer']));
});

it.each(['  two  spaces  between  words  ', 'W'.repeat(50), '雨'.repeat(50), '🌧'.repeat(50)])(
  'loses no character when wrapping text %#',
  (text) => {
    expect(wrapText(text, 10).join('')).toBe(text);
  },
);

it.each([
  ['US', 612],
  ['CA', 612],
  ['GB', 595],
  [null, 595],
])('gives the region %s paper %d points wide', (regionCode, expectedWidth) => {
  expect(getPageLayout(regionCode).width).toBe(expectedWidth);
});
