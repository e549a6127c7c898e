import type { BuiltInSkill } from '@midpath/core';
import distressTolerance from './distressTolerance.json';
import emotionRegulation from './emotionRegulation.json';
import interpersonalEffectiveness from './interpersonalEffectiveness.json';
import mindfulness from './mindfulness.json';

// A test validates the files against the schema, so the app does not at launch.
export const BUILT_IN_SKILLS = [
  ...mindfulness,
  ...distressTolerance,
  ...emotionRegulation,
  ...interpersonalEffectiveness,
] as BuiltInSkill[];
