import { stripVTControlCharacters } from 'node:util';
import { XMLParser } from 'fast-xml-parser';

const entityParser = new XMLParser({ parseTagValue: false, htmlEntities: true });

/** Returns a string or number as one trimmed line, and any other value as an empty string. */
export function readText(value: unknown): string {
  if (typeof value !== 'string' && typeof value !== 'number') return '';
  return stripVTControlCharacters(String(value))
    .normalize('NFC')
    .replace(/[\u00ad\u200b]/g, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();
}

/** Like `readText`, without HTML tags and entities. Listings hold HTML, as in `Q&amp;A`. */
export function readHtmlText(value: unknown): string {
  const content = readText(value)
    .replace(/<\/?[a-z][^<>]*>/gi, ' ')
    .replaceAll('<', '&lt;');
  return readText(entityParser.parse(`<text>${content}</text>`).text);
}
