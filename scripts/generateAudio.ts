import { spawnSync } from 'node:child_process';
import { TRACK_FILE_NAMES } from '@content/meditations/tracks';
import { SAMPLE_RATE, synthesizeTrack } from './audio/synthesizeTrack';
import { CommandError, runCommand } from './support/runCommand';

const OUTPUT_DIRECTORY = 'assets/audio';
/** A constant bit rate makes seeking exact, which keeps the captions in step. */
const BIT_RATE = '32k';

function encodeMp3(samples: Float32Array, outputPath: string): void {
  const inputArguments = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1', '-i', 'pipe:0'];
  const outputArguments = ['-c:a', 'libmp3lame', '-b:a', BIT_RATE, '-bitexact', '-y', outputPath];
  const { error, status } = spawnSync(
    'ffmpeg',
    ['-v', 'error', ...inputArguments, ...outputArguments],
    {
      input: Buffer.from(samples.buffer),
      stdio: ['pipe', 'inherit', 'inherit'],
    },
  );
  if (error || status !== 0)
    throw new CommandError(
      `ffmpeg, with libmp3lame, must be on PATH: ${error?.message ?? `exit code ${status}`}`,
    );
}

runCommand(async () => {
  for (const [durationSec, fileName] of Object.entries(TRACK_FILE_NAMES)) {
    const outputPath = `${OUTPUT_DIRECTORY}/${fileName}`;
    encodeMp3(synthesizeTrack(Number(durationSec)), outputPath);
    console.log(`Wrote ${outputPath}`);
  }
});
