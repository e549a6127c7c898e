import { createHash } from 'node:crypto';
import { MAX_MEDITATION_TITLE_LENGTH, normalizeText, type Recording } from '@midpath/core';
import { object, string } from 'yup';
import { assignTheme } from './assignTheme';
import { normalizeLicense } from './licenses';
import type { SourceItem } from './SourceItem';
import { normalizeTitle } from './normalizeTitle';

const MIN_DURATION_SEC = 60;
const MAX_DURATION_SEC = 3600;
const MAX_NAME_LENGTH = 120;
const MAX_LICENSE_LENGTH = 300;
const MAX_URL_LENGTH = 800;

/** Returns NaN unless `duration` is seconds, `mm:ss` or `h:mm:ss`. */
function parseDuration(duration: string): number {
  if (!/^\d+(:[0-5]?\d){0,2}(\.\d+)?$/.test(duration)) return NaN;
  return Math.round(duration.split(':').reduce((total, part) => total * 60 + Number(part), 0));
}

function normalizeUrl(text: string): string {
  const url = new URL(text);
  // Release builds on both platforms refuse cleartext HTTP.
  if (!['127.0.0.1', 'localhost'].includes(url.hostname)) url.protocol = 'https:';
  url.pathname = url.pathname.replace(/^\/+/, '/');
  if (url.searchParams.has('rss')) url.searchParams.delete('rss');
  return url.href;
}

const urlField = string()
  .required()
  .max(MAX_URL_LENGTH)
  .test(
    'url',
    '${path} must be an HTTP or HTTPS URL',
    (url) => url === '' || (/^https?:\/\//i.test(url) && URL.canParse(url)),
  )
  .test('public', '${path} is private: it has an access_key', (url) => !/access_key/i.test(url));

const sourceItemSchema = object({
  title: string().required().max(MAX_MEDITATION_TITLE_LENGTH),
  teacher: string().required().max(MAX_NAME_LENGTH),
  publisher: string().required().max(MAX_NAME_LENGTH),
  license: string().required().max(MAX_LICENSE_LENGTH),
  audioUrl: urlField,
  sourceUrl: urlField,
  duration: string()
    .defined()
    .test(
      'duration',
      ({ value }) =>
        `duration must be ${MIN_DURATION_SEC} to ${MAX_DURATION_SEC} seconds, received "${value}"`,
      (duration) =>
        parseDuration(duration) >= MIN_DURATION_SEC && parseDuration(duration) <= MAX_DURATION_SEC,
    ),
});

/** The id survives a change of title, so favourites and downloads do too. */
export function getRecordingId({ publisher, id, audioUrl }: SourceItem): string {
  return createHash('sha256')
    .update(`${normalizeText(publisher)}\n${id || audioUrl}`)
    .digest('hex')
    .slice(0, 20);
}

/** Throws yup's `ValidationError` if a field of `item` is missing or out of range. */
export function buildRecording(item: SourceItem): Recording {
  sourceItemSchema.validateSync(item, { abortEarly: false });
  const title = normalizeTitle(item.title, item.teacher).slice(0, MAX_MEDITATION_TITLE_LENGTH);
  return {
    id: getRecordingId(item),
    title,
    theme: assignTheme([item.theme, title, item.description.replaceAll(item.teacher, '')]),
    teacher: item.teacher,
    durationSec: parseDuration(item.duration),
    audioPath: normalizeUrl(item.audioUrl),
    publisher: item.publisher,
    license: normalizeLicense(item.license),
    sourceUrl: normalizeUrl(item.sourceUrl),
  };
}
