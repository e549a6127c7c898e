import { isBuiltInPractice, type Meditation, type MeditationCaption } from './catalogue';

/** A position this close to either end is not worth resuming from. */
const RESUME_MARGIN_SEC = 15;
const MAX_RESUME_POINT_COUNT = 20;

export interface ResumePoint {
  meditationId: string;
  positionSec: number;
}

/** Returns at least 1. */
export function roundToMinutes(durationSec: number): number {
  return Math.max(1, Math.round(durationSec / 60));
}

/** Returns `m:ss`. */
export function formatPlaybackTime(timeSec: number): string {
  const wholeSeconds = Math.max(0, Math.floor(timeSec));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Returns the last caption that starts at or before `positionSec`. */
export function findCaption(
  meditation: Meditation,
  positionSec: number,
): MeditationCaption | undefined {
  if (!isBuiltInPractice(meditation)) return undefined;
  return meditation.captions.filter((caption) => caption.startSec <= positionSec).pop();
}

/** Returns `points`, newest first, with the point of one meditation replaced or dropped. */
export function updateResumePoints(
  points: readonly ResumePoint[],
  point: ResumePoint,
  durationSec: number,
): ResumePoint[] {
  const otherPoints = points.filter(({ meditationId }) => meditationId !== point.meditationId);
  const isResumable =
    point.positionSec >= RESUME_MARGIN_SEC && point.positionSec <= durationSec - RESUME_MARGIN_SEC;
  return isResumable ? [point, ...otherPoints].slice(0, MAX_RESUME_POINT_COUNT) : otherPoints;
}
