export const MEDITATIONS_COLLECTION = 'meditations';

export const MEDITATION_THEMES = [
  'skills',
  'calm',
  'breath',
  'sleep',
  'body',
  'acceptance',
  'compassion',
  'kindness',
  'emotions',
  'thoughts',
  'senses',
  'gratitude',
  'focus',
  'movement',
  'awareness',
] as const;

export type MeditationTheme = (typeof MEDITATION_THEMES)[number];

export const DEFAULT_MEDITATION_THEME: MeditationTheme = 'awareness';

export const TIMER_MEDITATION_ID = 'midpath-timer';
export const MAX_TIMER_MINUTES = 60;

export interface MeditationCaption {
  startSec: number;
  text: string;
}

export interface Meditation {
  id: string;
  title: string;
  theme: MeditationTheme;
  teacher: string;
  durationSec: number;
  /** The URL of a recording, or the file name of a bundled track. */
  audioPath: string;
}

/** An item of the imported catalogue. */
export interface Recording extends Meditation {
  publisher: string;
  /** A Creative Commons abbreviation, such as `CC BY-NC-ND 4.0`, or the publisher's own notice. */
  license: string;
  sourceUrl: string;
}

/** A meditation that ships in the app. */
export interface BuiltInPractice extends Meditation {
  /** The library skill that it practices. */
  skillId: string;
  /** In ascending order of `startSec`. */
  captions: MeditationCaption[];
}

/** A document of the catalogue, less its `syncedAt`. A removed one stays, so that phones learn of the removal. */
export interface RecordingDocument extends Recording {
  isRemoved: boolean;
}

export function isBuiltInPractice(meditation: Meditation): meditation is BuiltInPractice {
  return 'captions' in meditation;
}

export function isTimer({ id }: Meditation): boolean {
  return id === TIMER_MEDITATION_ID;
}

export function isRecording(meditation: Meditation): meditation is Recording {
  return 'publisher' in meditation;
}

/** Returns `recordings` with `changes` applied in order. */
export function applyCatalogueChanges(
  recordings: readonly Recording[],
  changes: readonly RecordingDocument[],
): Recording[] {
  const recordingsById = new Map(recordings.map((recording) => [recording.id, recording]));
  for (const { isRemoved, ...recording } of changes) {
    if (isRemoved) recordingsById.delete(recording.id);
    else recordingsById.set(recording.id, recording);
  }
  return Array.from(recordingsById.values());
}
