import { findCaption, formatPlaybackTime, updateResumePoints } from '../playback';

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
