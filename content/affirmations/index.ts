import type { Affirmation } from '@midpath/core';
import affirmations from './affirmations.json';

// A test validates the file, so the app does not at launch.
export const AFFIRMATIONS = affirmations as Affirmation[];
