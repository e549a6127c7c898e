import type { Meditation, RecordingDocument } from '@midpath/core';
import type { ChangeCursor } from '../backend/Backend';

export interface CataloguePage {
  documents: RecordingDocument[];
  /** The position after `documents`. Null while the catalogue is empty. */
  cursor: ChangeCursor | null;
  hasMore: boolean;
}

export interface RemoteCatalogue {
  /** Returns the documents written after `cursor`. Rejects with `BackendError`. */
  fetchChanges(cursor: ChangeCursor | null): Promise<CataloguePage>;
}

export type TrackStatus = 'loading' | 'playing' | 'paused' | 'finished';

export interface TrackState {
  status: TrackStatus;
  positionSec: number;
  /** 0 if the audio does not state its duration. */
  durationSec: number;
}

export interface TrackOptions {
  /** A URL, a file URI, or the file name of a bundled track. */
  audioPath: string;
  startSec: number;
  /** Without it, the track has no lock-screen controls. */
  lockScreenMetadata?: { title: string; artist: string };
  /** Leaves only play and pause on the lock screen. */
  hidesLockScreenPosition?: boolean;
  /** Also reports changes made on the lock screen, and interruptions such as a call. */
  onStateChange?: (state: TrackState) => void;
  onFailure?: () => void;
}

export interface Track {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  /** Stops the sound and frees the player. No state change is reported afterwards. */
  release(): void;
}

export interface AudioOutput {
  /** Loads the audio, then plays it. */
  startTrack(options: TrackOptions): Track;
}

export interface DownloadedFile {
  meditationId: string;
  uri: string;
  byteCount: number;
}

export interface DownloadOptions {
  signal: AbortSignal;
  /** Called as data arrives, with a fraction from 0 to 1. It stays 0 if the server states no length. */
  onProgress: (progress: number) => void;
}

/** Each account has its own files. Only a complete file is ever returned. */
export interface AudioFiles {
  /** Also deletes what interrupted downloads left, so call it before starting any. */
  loadFiles(uid: string): Promise<DownloadedFile[]>;
  downloadFile(
    uid: string,
    meditation: Meditation,
    options: DownloadOptions,
  ): Promise<DownloadedFile>;
  removeFile(uid: string, meditationId: string): Promise<void>;
  removeAllFiles(): Promise<void>;
}

export interface Speech {
  speakText(text: string): void;
  stopSpeaking(): void;
}

export interface MeditationServices {
  remoteCatalogue: RemoteCatalogue;
  audioOutput: AudioOutput;
  audioFiles: AudioFiles;
  speech: Speech;
}
