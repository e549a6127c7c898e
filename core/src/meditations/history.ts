import { isDateInRange, type DateRange } from '../dates';
import { isLiveRow } from '../rows/row';
import { roundToMinutes } from './playback';
import type { MeditationSession } from './schemas';

export interface MeditationSummary {
  sessionCount: number;
  minuteCount: number;
  dayCount: number;
}

/** Returns the completed sessions that are not deleted, newest first. */
export function listCompletedSessions(sessions: readonly MeditationSession[]): MeditationSession[] {
  return sessions
    .filter((session) => isLiveRow(session) && session.completed)
    .sort((left, right) => right.startedAt - left.startedAt);
}

export function summarizeMeditationSessions(
  completedSessions: readonly MeditationSession[],
  range: DateRange,
): MeditationSummary {
  const sessions = completedSessions.filter(({ date }) => isDateInRange(date, range));
  return {
    sessionCount: sessions.length,
    minuteCount: sessions.reduce((sum, { durationSec }) => sum + roundToMinutes(durationSec), 0),
    dayCount: new Set(sessions.map(({ date }) => date)).size,
  };
}
