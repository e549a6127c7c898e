import type { Recording } from '@midpath/core';
import { ValidationError } from 'yup';
import { buildRecording, getRecordingId } from './buildRecording';
import { convertToWords } from './keywords';
import { findSensitiveTopic, isGuidedMeditation } from './screenItem';
import type { SourceItem } from './SourceItem';

export interface Selection {
  recordings: Recording[];
  skippedItems: { item: SourceItem; reason: string }[];
  /** The recordings that failed screening. A stored copy of one must be removed. */
  sensitiveIds: Set<string>;
}

/** Two recordings that share any key are the same recording. */
function listIdentityKeys({ id, audioPath, teacher, title, durationSec }: Recording): string[] {
  return [
    id,
    audioPath.replace('//www.', '//'),
    convertToWords(`${teacher} ${title} ${durationSec}`),
  ];
}

function tryBuildRecording(item: SourceItem): Recording | ValidationError {
  try {
    return buildRecording(item);
  } catch (error) {
    if (error instanceof ValidationError) return error;
    throw error;
  }
}

/** Decides which of `items` belong in the catalogue. One that is already stored keeps its stored id. */
export function selectRecordings(
  items: readonly SourceItem[],
  storedRecordings: readonly Recording[],
): Selection {
  const idsByKey = new Map(
    storedRecordings.flatMap((recording) =>
      listIdentityKeys(recording).map((key) => [key, recording.id]),
    ),
  );

  function resolveId(recording: Recording): string {
    const keys = listIdentityKeys(recording);
    const id = keys.map((key) => idsByKey.get(key)).find(Boolean) ?? recording.id;
    keys.forEach((key) => idsByKey.set(key, id));
    return id;
  }

  const candidates = items.map((item) => {
    const result = tryBuildRecording(item);
    return {
      item,
      result,
      id: result instanceof ValidationError ? getRecordingId(item) : resolveId(result),
    };
  });
  // By id, so that a duplicate without a description is screened along with its described copy.
  const sensitiveTopics = new Map<string, string>();
  for (const { item, id } of candidates) {
    const topic = findSensitiveTopic(item);
    if (topic) sensitiveTopics.set(id, topic);
  }

  const recordings = new Map<string, Recording>();
  const skippedItems: Selection['skippedItems'] = [];
  for (const { item, result, id } of candidates) {
    if (!isGuidedMeditation(item)) skippedItems.push({ item, reason: 'not a guided meditation' });
    else if (sensitiveTopics.has(id))
      skippedItems.push({ item, reason: `screened for ${sensitiveTopics.get(id)}` });
    else if (result instanceof ValidationError)
      skippedItems.push({ item, reason: result.errors.join('; ') });
    else if (recordings.has(id)) skippedItems.push({ item, reason: 'duplicate' });
    else recordings.set(id, { ...result, id });
  }
  return {
    recordings: [...recordings.values()],
    skippedItems,
    sensitiveIds: new Set(sensitiveTopics.keys()),
  };
}
