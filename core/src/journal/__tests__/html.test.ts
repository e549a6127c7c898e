import fc from 'fast-check';
import { convertHtmlToText, convertTextToHtml, sanitizeJournalHtml } from '../html';

const MARKUP_FRAGMENTS = [
  ' ',
  ...`< > </ /> " ' = <b <div> <span <img script onerror <!-- -->`.split(' '),
];

function assertForAnyMarkup(assertProperty) {
  const markup = fc.string({
    unit: fc.constantFrom(...MARKUP_FRAGMENTS),
    maxLength: 60,
    size: 'max',
  });
  fc.assert(fc.property(markup, assertProperty), { numRuns: 2000, seed: 1 });
}

describe('sanitizeJournalHtml', () => {
  it('keeps the editor’s formatting', () => {
    const html = '<h3>A</h3><div><b>b</b><i>c</i><br></div><ul><li>d</li></ul><ol><li>e</li></ol>';

    expect(sanitizeJournalHtml(html)).toBe(html);
  });

  it('turns an unknown tag into text', () => {
    expect(sanitizeJournalHtml('<img src=x onerror=run()>')).toBe(
      '&lt;img src=x onerror=run()&gt;',
    );
  });

  it('removes the attributes of an allowed tag', () => {
    expect(sanitizeJournalHtml('<b onclick="run()" style="color:red">a</b>')).toBe('<b>a</b>');
  });

  it('unwraps the style spans that a browser adds', () => {
    expect(sanitizeJournalHtml('<span style="font-size: 1em">a</span>')).toBe('a');
  });

  it('removes half a million attributes from one tag', () => {
    expect(sanitizeJournalHtml(`<div${' a'.repeat(500_000)}>b</div>`)).toBe('<div>b</div>');
  });

  it('leaves only bare formatting tags, whatever the input', () => {
    assertForAnyMarkup((html) => {
      const remainder = sanitizeJournalHtml(html).replace(/<\/?(b|div)( \/)?>/g, '');
      expect(remainder).not.toMatch(/[<>]/);
    });
  });

  it('does not change its own output, whatever the input', () => {
    assertForAnyMarkup((html) => {
      const sanitizedHtml = sanitizeJournalHtml(html);
      expect(sanitizeJournalHtml(sanitizedHtml)).toBe(sanitizedHtml);
    });
  });
});

describe('convertHtmlToText', () => {
  it.each([
    ['a<div>b</div>', 'a\nb'],
    ['<div>a</div><div><br></div><div>b</div>', 'a\n\nb'],
    ['<div>a<br>b<br></div><div>c</div>', 'a\nb\nc'],
    ['<div>un<b>broken</b>&nbsp;word</div>', 'unbroken word'],
    ['<div>a</div><ul><li>b</li><li>c</li></ul>', 'a\n• b\n• c'],
    ['<ol><li>a</li><li>b</li></ol><ul><li>c</li></ul>', '1. a\n2. b\n• c'],
  ])('converts %p to %p', (html, expectedText) => {
    expect(convertHtmlToText(html)).toBe(expectedText);
  });
});

it.each(['a < b & c', '&lt; is not <', '👩🏽‍🦱 مرحبا שלום', '<b>not bold</b> <!-- kept', 'a\n\nb'])(
  'returns %p unchanged after a round trip through sanitised HTML',
  (text) => {
    expect(convertHtmlToText(sanitizeJournalHtml(convertTextToHtml(text)))).toBe(text);
  },
);
