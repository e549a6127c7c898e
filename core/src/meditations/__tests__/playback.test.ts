import {
  findCaption,
  formatPlaybackTime,
  isNearEnd,
  measureListenedSec,
  updateResumePoints,
} from '../playback';

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [3599, '59:59'],
  [-1, '0:00'],
])('formats %d seconds as %s', (timeSec, expectedText) => {
  expect(formatPlaybackTime(timeSec)).toBe(expectedText);
});

it.each([
  [3, undefined],
  [4, 'First'],
  [19.9, 'First'],
  [500, 'Second'],
])('finds at %d seconds the caption %s', (positionSec, expectedText) => {
  const practice = {
    captions: [
      { startSec: 4, text: 'First' },
      { startSec: 20, text: 'Second' },
    ],
  };

  expect(findCaption(practice, positionSec)?.text).toBe(expectedText);
});

it.each([5, 295])('drops a resume point at %d of 300 seconds', (positionSec) => {
  const points = [{ meditationId: 'a', positionSec: 100 }];

  expect(updateResumePoints(points, { meditationId: 'a', positionSec }, 300)).toEqual([]);
});

it('keeps the 20 newest resume points', () => {
  const points = Array.from({ length: 20 }, (_, index) => ({
    meditationId: String(index),
    positionSec: 100,
  }));
  const newPoint = { meditationId: 'new', positionSec: 60 };

  expect(updateResumePoints(points, newPoint, 300)).toEqual([newPoint, ...points.slice(0, 19)]);
});

it.each([
  [1192, 1200, true],
  [1100, 1200, false],
  [110, 120, true],
  [100, 120, false],
])('isNearEnd at %d of %d seconds is %j', (positionSec, durationSec, expectedResult) => {
  expect(isNearEnd(positionSec, durationSec)).toBe(expectedResult);
});

it.each([
  ['a regular status', 100.5, 500, 0.5],
  ['playback while the app was suspended', 400, 300_000, 300],
  ['a seek forward', 115, 500, 0],
  ['a seek back', 85, 500, 0],
  ['a stall', 100, 20_000, 0],
])('measures the listened time across %s', (_description, positionSec, sampledAt, expectedSec) => {
  const previous = { positionSec: 100, sampledAt: 0 };

  expect(measureListenedSec(previous, { positionSec, sampledAt })).toBe(expectedSec);
});
