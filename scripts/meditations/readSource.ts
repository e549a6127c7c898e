import { createReadStream } from 'node:fs';
import { parseFeed } from './parseFeed';
import { parseManifest } from './parseManifest';
import type { SourceItem } from './SourceItem';

const FETCH_TIMEOUT_MS = 120_000;
const MAX_SOURCE_MEGABYTES = 50;

async function openSource(location: string): Promise<AsyncIterable<Uint8Array>> {
  if (!/^https?:\/\//i.test(location)) return createReadStream(location);
  const response = await fetch(location, { signal: AbortSignal.timeout(FETCH_TIMEOUT_MS) });
  if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
  return response.body;
}

/** Reads the feed or manifest at `location`, a URL or a file path. Rejects unless all of it parses. */
export async function readSource(location: string): Promise<SourceItem[]> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of await openSource(location)) {
    byteCount += chunk.length;
    if (byteCount > MAX_SOURCE_MEGABYTES * 1e6)
      throw new Error(`the source is larger than ${MAX_SOURCE_MEGABYTES} MB`);
    chunks.push(chunk);
  }
  const text = new TextDecoder('utf-8', { fatal: true }).decode(Buffer.concat(chunks)).trim();
  if (text === '') throw new Error(`location=${location} has no content`);
  return text.startsWith('<') ? parseFeed(text) : parseManifest(text);
}
