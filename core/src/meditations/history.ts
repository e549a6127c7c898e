import { isDateInRange, type DateRange } from '../dates';
import { isLiveRow } from '../rows/row';
import type { MeditationSession } from './schemas';

/** A shorter listen is a preview, and is not logged. */
export const MIN_PARTIAL_SESSION_SEC = 30;

export interface MeditationSummary {
  sessionCount: number;
  minuteCount: number;
  dayCount: number;
}

/** Returns the sessions that are not deleted, partial ones included, newest first. */
export function listMeditationSessions(
  sessions: readonly MeditationSession[],
): MeditationSession[] {
  return sessions.filter(isLiveRow).sort((left, right) => right.startedAt - left.startedAt);
}

/** A session without `listenedSec` was logged on reaching the end, and counts in full. */
export function getListenedSec({ listenedSec, durationSec }: MeditationSession): number {
  return listenedSec ?? durationSec;
}

export function summarizeMeditationSessions(
  allSessions: readonly MeditationSession[],
  range: DateRange,
): MeditationSummary {
  const sessions = allSessions.filter(({ date }) => isDateInRange(date, range));
  const listenedSec = sessions.reduce((sum, session) => sum + getListenedSec(session), 0);
  return {
    sessionCount: sessions.length,
    minuteCount: Math.round(listenedSec / 60),
    dayCount: new Set(sessions.map(({ date }) => date)).size,
  };
}
