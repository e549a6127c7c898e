import type { Drawing, Picture } from '@midpath/core';
import drawings from './drawings.json';
import emotions from './emotions.json';
import pictures from './pictures.json';

export type Emotion = (typeof emotions)[number];

export const EMOTIONS: Emotion[] = emotions;

// A test checks the files, so the app does not.
export const DRAWINGS = drawings as Record<string, Drawing>;

/** By skill id. `orientation` belongs to "New to DBT". */
export const LESSON_PICTURES: Record<string, Picture> & { orientation: Picture } = pictures;

export function getDrawing(drawingId: string): Drawing {
  const drawing = DRAWINGS[drawingId];
  if (!drawing) throw new RangeError(`no drawing has drawingId=${drawingId}`);
  return drawing;
}
