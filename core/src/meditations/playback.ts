import { isBuiltInPractice, type Meditation, type MeditationCaption } from './catalogue';

/** A position this close to either end is not worth resuming from. */
const RESUME_MARGIN_SEC = 15;
/** Long recordings end with silence or announcements, which people leave before. */
const END_MARGIN_RATIO = 0.05;
/** How late a status event can be. */
const SAMPLE_DELAY_SEC = 2;
const MAX_RESUME_POINT_COUNT = 20;

export interface ResumePoint {
  meditationId: string;
  positionSec: number;
}

export interface PositionSample {
  positionSec: number;
  /** Milliseconds since the Unix epoch. */
  sampledAt: number;
}

/** Returns the time played between two samples, or 0 if the position changed by a seek. */
export function measureListenedSec(previous: PositionSample, current: PositionSample): number {
  const playedSec = current.positionSec - previous.positionSec;
  const elapsedSec = (current.sampledAt - previous.sampledAt) / 1000;
  return playedSec > 0 && playedSec <= elapsedSec + SAMPLE_DELAY_SEC ? playedSec : 0;
}

/** True where a session counts as completed. */
export function isNearEnd(positionSec: number, durationSec: number): boolean {
  return durationSec - positionSec <= Math.max(RESUME_MARGIN_SEC, durationSec * END_MARGIN_RATIO);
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
    point.positionSec >= RESUME_MARGIN_SEC && !isNearEnd(point.positionSec, durationSec);
  return isResumable ? [point, ...otherPoints].slice(0, MAX_RESUME_POINT_COUNT) : otherPoints;
}
