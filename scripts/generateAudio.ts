import { spawnSync } from 'node:child_process';
import { MAX_TIMER_MINUTES } from '@midpath/core';
import { BELL_FILE_NAME, TIMER_FILE_NAME, TRACK_FILE_NAMES } from '@content/meditations/tracks';
import { SAMPLE_RATE, synthesizeBell, synthesizeTrack } from './audio/synthesizeTrack';
import { CommandError, runCommand } from './support/runCommand';

const OUTPUT_DIRECTORY = 'assets/audio';

interface Encoding {
  sampleRate: number;
  codecArguments: string[];
}

/** A constant bit rate makes seeking exact, which keeps the captions in step. */
const MP3: Encoding = {
  sampleRate: SAMPLE_RATE,
  codecArguments: ['-c:a', 'libmp3lame', '-b:a', '32k'],
};
/** AAC spends a few bytes on a silent frame, and its index makes seeking exact. */
const AAC: Encoding = {
  sampleRate: 16_000,
  codecArguments: ['-c:a', 'aac', '-b:a', '32k', '-movflags', '+faststart'],
};

function writeAudioFile(fileName: string, samples: Float32Array, encoding: Encoding): void {
  const outputPath = `${OUTPUT_DIRECTORY}/${fileName}`;
  const inputArguments = ['-f', 'f32le', '-ar', String(encoding.sampleRate), '-ac', '1'];
  const outputArguments = [...encoding.codecArguments, '-bitexact', '-y', outputPath];
  const { error, status } = spawnSync(
    'ffmpeg',
    ['-v', 'error', ...inputArguments, '-i', 'pipe:0', ...outputArguments],
    {
      input: Buffer.from(samples.buffer),
      stdio: ['pipe', 'inherit', 'inherit'],
    },
  );
  if (error || status !== 0)
    throw new CommandError(
      `ffmpeg, with libmp3lame, must be on PATH: ${error?.message ?? `exit code ${status}`}`,
    );
  console.log(`Wrote ${outputPath}`);
}

runCommand(async () => {
  for (const [durationSec, fileName] of Object.entries(TRACK_FILE_NAMES))
    writeAudioFile(fileName, synthesizeTrack(Number(durationSec)), MP3);
  writeAudioFile(BELL_FILE_NAME, synthesizeBell(0, MP3.sampleRate), MP3);
  writeAudioFile(TIMER_FILE_NAME, synthesizeBell(MAX_TIMER_MINUTES * 60, AAC.sampleRate), AAC);
});
