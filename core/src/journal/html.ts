import { FilterXSS } from 'xss';

const BLOCK_TAGS = ['div', 'p', 'h3', 'ul', 'ol', 'li'];
const INLINE_TAGS = ['b', 'strong', 'i', 'em', 'u'];
/** A browser adds these while editing, to carry styles. Their text is kept. */
const WRAPPER_TAGS = ['span', 'font', 'a'];

function formatBareTag(tag: string, source: string, isClosing = false): string {
  if (isClosing) return `</${tag}>`;
  return source.endsWith('/>') ? `<${tag} />` : `<${tag}>`;
}

const htmlFilter = new FilterXSS({
  allowList: Object.fromEntries([...BLOCK_TAGS, ...INLINE_TAGS, 'br'].map((tag) => [tag, []])),
  // No attribute is kept, so this skips the library's attribute parser, which takes quadratic time.
  onTag: (tag, source, { isWhite, isClosing }) =>
    isWhite ? formatBareTag(tag, source, isClosing) : undefined,
  onIgnoreTag: (tag) => (WRAPPER_TAGS.includes(tag) ? '' : undefined),
});

function buildTagPattern(tags: readonly string[]): string {
  return `</?(?:${tags.join('|')})(?:\\s[^<>]*)?>`;
}

const INLINE_TAG_PATTERN = new RegExp(buildTagPattern([...INLINE_TAGS, ...WRAPPER_TAGS]), 'gi');
const BLOCK_BOUNDARY_PATTERN = new RegExp(`(?:${buildTagPattern(BLOCK_TAGS)})+`, 'gi');

const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&nbsp;': ' ',
};

/** Keeps the editor's formatting tags, without attributes. Any other tag is escaped, and so shows as text. */
export function sanitizeJournalHtml(html: string): string {
  return htmlFilter.process(html);
}

/** Returns the text of a journal body, a line per block. Escape the result before putting it in HTML. */
export function convertHtmlToText(html: string): string {
  let itemNumber: number | null = null;

  function convertBlockBoundary(tags: string): string {
    if (tags.includes('<ol')) itemNumber = 0;
    if (tags.includes('<ul')) itemNumber = null;
    if (!tags.includes('<li')) return '\n';
    if (itemNumber === null) return '\n• ';
    itemNumber += 1;
    return `\n${itemNumber}. `;
  }

  return html
    .replace(INLINE_TAG_PATTERN, '')
    .replace(BLOCK_BOUNDARY_PATTERN, convertBlockBoundary)
    .replace(/<br\s*\/?>\n?/g, '\n')
    .replace(/&#?\w+;/g, (entity) => CHARACTERS_BY_ENTITY[entity] ?? entity)
    .trim();
}

/** Escapes `text` for an element's content, not for an attribute. */
export function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

/** Returns a journal body that shows `text` literally, a block per line. */
export function convertTextToHtml(text: string, tag: 'div' | 'h3' = 'div'): string {
  return escapeHtml(text)
    .split(/\r?\n/)
    .map((line) => `<${tag}>${line || '<br>'}</${tag}>`)
    .join('');
}
