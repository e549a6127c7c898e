import type { LibrarySkill } from '@midpath/core';
import { useMemo } from 'react';
import { useRows } from '@/store';
import { BUILT_IN_SKILLS } from '@content/skills';

/** Returns the built-in and custom skills, archived ones included. */
export function useSkillsById(): ReadonlyMap<string, LibrarySkill> {
  const customSkills = useRows('skills');
  return useMemo(
    () => new Map([...BUILT_IN_SKILLS, ...customSkills].map((skill) => [skill.id, skill])),
    [customSkills],
  );
}
