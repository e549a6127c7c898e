import { createSeededRandom } from '@midpath/core';

export const SAMPLE_RATE = 22_050;

/** Returns the amplitude at `timeSec`. */
type Signal = (timeSec: number) => number;

/** The inharmonic partials of a struck bowl. Higher ones decay sooner. */
const BELL_PARTIALS = [
  { frequencyRatio: 1, gain: 1, decaySec: 3.6, beatHz: 0.9 },
  { frequencyRatio: 2.76, gain: 0.4, decaySec: 2.2, beatHz: 1.7 },
  { frequencyRatio: 5.18, gain: 0.14, decaySec: 1.1, beatHz: 2.6 },
  { frequencyRatio: 8.23, gain: 0.04, decaySec: 0.5, beatHz: 3.4 },
];
const BELL_FREQUENCY_HZ = 293.66;
const BELL_ATTACK_SEC = 0.012;
const BELL_DURATION_SEC = 9;

/** An open chord on D. The periods are coprime, so the blend never repeats within a track. */
const DRONE_VOICES = [
  { frequencyHz: 146.83, gain: 0.022, periodSec: 37 },
  { frequencyHz: 220, gain: 0.017, periodSec: 29 },
  { frequencyHz: 329.63, gain: 0.009, periodSec: 43 },
  { frequencyHz: 440, gain: 0.006, periodSec: 53 },
  { frequencyHz: 587.33, gain: 0.003, periodSec: 61 },
];

/** Six swells a minute, the pace of slow breathing. */
const NOISE_PERIOD_SEC = 10;
const NOISE_GAIN = 0.11;
const FADE_SEC = 5;

function computeSine(frequencyHz: number, timeSec: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

/** Rises from 0 to 1 and falls back once in each `periodSec`. */
function computeSwell(periodSec: number, timeSec: number): number {
  return computeSine(0.5 / periodSec, timeSec) ** 2;
}

function createBell(startSec: number, bellGain: number): Signal {
  return (timeSec) => {
    const elapsedSec = timeSec - startSec;
    if (elapsedSec < 0) return 0;
    let amplitude = 0;
    for (const { frequencyRatio, gain, decaySec, beatHz } of BELL_PARTIALS) {
      const envelope =
        Math.exp(-elapsedSec / decaySec) * (0.8 + 0.2 * computeSine(beatHz, elapsedSec));
      amplitude += gain * envelope * computeSine(BELL_FREQUENCY_HZ * frequencyRatio, elapsedSec);
    }
    return amplitude * bellGain * Math.min(1, elapsedSec / BELL_ATTACK_SEC);
  };
}

function computeDrone(timeSec: number): number {
  let amplitude = 0;
  for (const { frequencyHz, gain, periodSec } of DRONE_VOICES)
    amplitude +=
      gain * (0.35 + 0.65 * computeSwell(periodSec, timeSec)) * computeSine(frequencyHz, timeSec);
  return amplitude;
}

/** White noise through two low-pass filters that open with each swell. Call it once per sample, in order. */
function createFilteredNoise(): Signal {
  const getRandom = createSeededRandom('midpath');
  let firstStage = 0;
  let secondStage = 0;
  return (timeSec) => {
    const swell = computeSwell(NOISE_PERIOD_SEC, timeSec);
    const smoothing = 0.07 + 0.09 * swell;
    firstStage += smoothing * (2 * getRandom() - 1 - firstStage);
    secondStage += smoothing * (firstStage - secondStage);
    return secondStage * NOISE_GAIN * (0.4 + 0.6 * swell);
  };
}

/** Returns mono samples at `sampleRate`: `silenceSec` of silence, then one bell. */
export function synthesizeBell(silenceSec: number, sampleRate: number): Float32Array {
  const computeBell = createBell(0.05, 0.4);
  const bell = new Float32Array(BELL_DURATION_SEC * sampleRate).map((_, index) => {
    const timeSec = index / sampleRate;
    return computeBell(timeSec) * Math.min(1, (BELL_DURATION_SEC - timeSec) / FADE_SEC);
  });
  const samples = new Float32Array(silenceSec * sampleRate + bell.length);
  samples.set(bell, silenceSec * sampleRate);
  return samples;
}

/** Returns mono samples: a bell at the start, a faint one halfway and a soft one at the end, over a quiet background. */
export function synthesizeTrack(durationSec: number): Float32Array {
  const computeNoise = createFilteredNoise();
  const bells = [
    createBell(0.3, 0.24),
    createBell(durationSec / 2, 0.05),
    createBell(durationSec - BELL_DURATION_SEC, 0.13),
  ];
  return new Float32Array(durationSec * SAMPLE_RATE).map((_, index) => {
    const timeSec = index / SAMPLE_RATE;
    const background =
      (computeDrone(timeSec) + computeNoise(timeSec)) * Math.min(1, timeSec / FADE_SEC);
    const mix = bells.reduce((sum, computeBell) => sum + computeBell(timeSec), background);
    return mix * Math.min(1, (durationSec - timeSec) / FADE_SEC);
  });
}
