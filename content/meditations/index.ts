import type { BuiltInPractice } from '@midpath/core';
import acceptance from './acceptance.json';
import attention from './attention.json';
import calming from './calming.json';
import skills from './skills.json';
import { TRACK_FILE_NAMES } from './tracks';

type PracticeScript = Pick<BuiltInPractice, 'id' | 'title' | 'theme' | 'skillId' | 'captions'> & {
  durationSec: keyof typeof TRACK_FILE_NAMES;
};

// A test validates the files, so the app does not at launch.
const SCRIPTS = [...skills, ...calming, ...acceptance, ...attention] as PracticeScript[];

/** Shortest first. */
export const BUILT_IN_PRACTICES: BuiltInPractice[] = SCRIPTS.map((script) => ({
  ...script,
  teacher: 'Midpath',
  audioPath: TRACK_FILE_NAMES[script.durationSec],
})).sort((left, right) => left.durationSec - right.durationSec);

export function listSkillMeditations(skillId: string): BuiltInPractice[] {
  return BUILT_IN_PRACTICES.filter((practice) => practice.skillId === skillId);
}
