import { readHtmlText, readText } from './readText';
import type { SourceItem } from './SourceItem';

/** Throws unless `text` is a JSON array. */
export function parseManifest(text: string): SourceItem[] {
  const entries: unknown = JSON.parse(text);
  if (!Array.isArray(entries)) throw new Error('a manifest must be a JSON array of meditations');
  return entries.map((entry: Record<string, unknown> | null) => ({
    format: 'manifest',
    id: readText(entry?.id),
    title: readHtmlText(entry?.title),
    description: readHtmlText(entry?.description),
    teacher: readText(entry?.teacher),
    theme: readText(entry?.theme),
    duration: readText(entry?.durationSec),
    audioUrl: readText(entry?.audioUrl),
    sourceUrl: readText(entry?.sourceUrl),
    publisher: readText(entry?.publisher),
    license: readText(entry?.license ?? entry?.licence),
  }));
}
