import { hasBuiltInLabel, matchesBuiltInItem, type BuiltInTarget } from '../card/builtInItems';
import type { TargetItem } from '../card/edits';
import type { Target } from '../card/schemas';
import { hasCrisisWords } from '../voice/hasCrisisWords';

/** What the user is facing. */
export interface RightNowSubject {
  id: string;
  label: string;
  group: 'emotion' | 'urge' | 'conflict';
  isLifeThreatening: boolean;
  /** The card item that records its strength, if there is one. */
  target: TargetItem | null;
  builtInId: string | null;
}

function buildSubject(target: TargetItem, builtIn: BuiltInTarget | undefined): RightNowSubject {
  return {
    id: target.id,
    label: target.label,
    group: (builtIn ?? target).kind === 'feeling' ? 'emotion' : 'urge',
    // An own target such as "Cutting" counts even if the user never marked it.
    isLifeThreatening:
      target.isSafetyRelated || builtIn?.isSafetyRelated === true || hasCrisisWords(target.label),
    target,
    builtInId: builtIn?.id ?? null,
  };
}

/** A target that is renamed and no longer safety-related can mean something else than its built-in. */
function isRepurposed(target: Target, builtIn: BuiltInTarget): boolean {
  return (
    target.id === builtIn.id &&
    builtIn.isSafetyRelated &&
    !target.isSafetyRelated &&
    !hasBuiltInLabel(target, builtIn)
  );
}

/**
 * Returns a subject for each of `offeredIds`, using the user's own target where one counts as that
 * built-in, and then for the card's other targets. Life-threatening ones come first.
 */
export function listTargetSubjects(
  ownTargets: readonly Target[],
  builtInTargets: readonly BuiltInTarget[],
  offeredIds: readonly string[],
): RightNowSubject[] {
  const sortedTargets = [...ownTargets].sort(
    (left, right) => Number(right.active) - Number(left.active) || left.order - right.order,
  );
  const offeredBuiltIns = offeredIds.flatMap((offeredId) =>
    builtInTargets.filter(({ id }) => id === offeredId),
  );
  // Their crisis help stays on offer. They record no rating, because their id is in use.
  const unrecordedSubjects = offeredBuiltIns
    .filter((builtIn) => ownTargets.some((own) => isRepurposed(own, builtIn)))
    .map((builtIn) => ({
      ...buildSubject(builtIn, builtIn),
      id: `builtIn/${builtIn.id}`,
      target: null,
    }));
  const offeredTargets = offeredBuiltIns.map(
    (builtIn) => sortedTargets.find((own) => matchesBuiltInItem(own, builtIn)) ?? builtIn,
  );
  const targets = new Set([...offeredTargets, ...sortedTargets.filter(({ active }) => active)]);
  const subjects = [...targets].map((target) =>
    buildSubject(
      target,
      builtInTargets.find((builtIn) => matchesBuiltInItem(target, builtIn)),
    ),
  );
  return [
    ...subjects.filter(({ isLifeThreatening }) => isLifeThreatening),
    ...unrecordedSubjects,
    ...subjects.filter(
      ({ isLifeThreatening, target }) => !isLifeThreatening && target?.kind !== 'thought',
    ),
  ];
}
