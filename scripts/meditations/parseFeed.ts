import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { readHtmlText, readText } from './readText';
import type { SourceItem } from './SourceItem';

/** Publishers whose channel titles name a teacher, by the host of the channel's link. */
const PUBLISHER_PATTERNS = [
  { name: 'Dharma Seed', linkPattern: /^https?:\/\/([\w-]+\.)?dharmaseed\.org(\/|$)/ },
  { name: 'AudioDharma', linkPattern: /^https?:\/\/([\w-]+\.)?audiodharma\.org(\/|$)/ },
];
const DEFAULT_LICENSE = 'All rights reserved';

/** Child elements by tag name, attributes by `@_name`, and the content as `#text`. */
type XmlElement = Record<string, unknown>;

const parser = new XMLParser({
  ignoreAttributes: false,
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function listChildren(parent: XmlElement | undefined, tagName: string): XmlElement[] {
  return (parent?.[tagName] ?? []) as XmlElement[];
}

function readChildText(parent: XmlElement, tagName: string): string {
  return readText(listChildren(parent, tagName)[0]?.['#text']);
}

/** Throws unless `text` is a well-formed RSS document. */
export function parseFeed(text: string): SourceItem[] {
  const validation = XMLValidator.validate(text);
  if (validation !== true)
    throw new Error(`invalid XML on line ${validation.err.line}: ${readText(validation.err.msg)}`);
  const [channel] = listChildren(listChildren(parser.parse(text), 'rss')[0], 'channel');
  if (!channel) throw new Error('a feed must be RSS, with <rss> and <channel> elements');

  const channelLink = readChildText(channel, 'link');
  const publisher =
    PUBLISHER_PATTERNS.find(({ linkPattern }) => linkPattern.test(channelLink))?.name ??
    readChildText(channel, 'title');

  return listChildren(channel, 'item').map((item) => {
    const audioUrl = readText(listChildren(item, 'enclosure')[0]?.['@_url']);
    const link = readChildText(item, 'link');
    return {
      format: 'feed',
      id: readChildText(item, 'guid'),
      title: readHtmlText(readChildText(item, 'title')),
      description: readHtmlText(
        ['description', 'itunes:summary', 'itunes:subtitle', 'content:encoded']
          .map((tagName) => readChildText(item, tagName))
          .join(' '),
      ),
      teacher: readChildText(item, 'itunes:author') || readChildText(channel, 'itunes:author'),
      theme: '',
      duration: readChildText(item, 'itunes:duration'),
      audioUrl,
      sourceUrl: link === '' || link === audioUrl ? channelLink : link,
      publisher,
      license: readChildText(channel, 'copyright') || DEFAULT_LICENSE,
    };
  });
}
