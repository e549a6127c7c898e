import type { QuizQuestion } from '@midpath/core';
import distressTolerance from './distressTolerance.json';
import emotionRegulation from './emotionRegulation.json';
import interpersonalEffectiveness from './interpersonalEffectiveness.json';
import mindfulness from './mindfulness.json';

// Stored attempts refer to options by index: give a question a new id if its options are reordered.
export const QUIZ_QUESTIONS = [
  ...mindfulness,
  ...distressTolerance,
  ...emotionRegulation,
  ...interpersonalEffectiveness,
] as QuizQuestion[];
