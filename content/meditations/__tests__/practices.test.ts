import { readdirSync, statSync } from 'node:fs';
import { idField, MEDITATION_THEMES } from '@midpath/core';
import { BUILT_IN_PRACTICES } from '..';
import { BUILT_IN_SKILLS } from '../../skills';
import { TRACK_FILE_NAMES } from '../tracks';

const SLOW_SPEECH_WORDS_PER_SEC = 2;

it('has 24 practices with distinct ids', () => {
  expect(new Set(BUILT_IN_PRACTICES.map(({ id }) => id)).size).toBe(24);
});

it('bundles less than 5 MB of audio', () => {
  const byteCounts = readdirSync('assets/audio').map(
    (fileName) => statSync(`assets/audio/${fileName}`).size,
  );

  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(5e6);
});

it.each(BUILT_IN_PRACTICES)('$id practices a library skill', ({ skillId }) => {
  expect(BUILT_IN_SKILLS.map(({ id }) => id)).toContain(skillId);
});

describe.each(BUILT_IN_PRACTICES)('$title', ({ id, theme, audioPath, durationSec, captions }) => {
  it('has a valid id, theme and track', () => {
    expect(idField.isValidSync(id)).toBe(true);
    expect(MEDITATION_THEMES).toContain(theme);
    expect(Object.values(TRACK_FILE_NAMES)).toContain(audioPath);
  });

  it('leaves time to speak each caption before the next one or the end', () => {
    const overlappingCaptions = captions.filter(({ startSec, text }, index) => {
      const endSec = startSec + text.split(' ').length / SLOW_SPEECH_WORDS_PER_SEC;
      return endSec > (captions[index + 1]?.startSec ?? durationSec);
    });

    expect(overlappingCaptions).toEqual([]);
  });
});
