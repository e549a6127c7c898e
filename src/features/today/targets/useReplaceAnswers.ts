import type { CardAnswer, EntryTarget, TargetItem } from '@midpath/core';
import { useSaveAnswer } from '@/hooks';
import { useAppStore } from '@/store';
import { selectTargetAnswer } from '../selectors';

type ReplaceAnswers = <Field extends 'rating' | 'acted'>(
  targets: readonly TargetItem[],
  replacement: { field: Field; from: EntryTarget[Field]; to: EntryTarget[Field] },
) => Promise<TargetItem[]>;

/**
 * Returns a function that sets `field` to `to` for those `targets` where it is `from`, and resolves with
 * them. The edits are conditional, so they also leave an answer that another phone has given.
 */
export function useReplaceAnswers(date: string): ReplaceAnswers {
  const store = useAppStore();
  const saveAnswer = useSaveAnswer(date);
  return async (targets, { field, from, to }) => {
    const matchingTargets = targets.filter(
      ({ id }) => (selectTargetAnswer(store.getState(), date, id)?.[field] ?? null) === from,
    );
    const answers = matchingTargets.map((target): CardAnswer => ({
      type: 'target',
      target,
      changes: { [field]: to },
      isConditional: true,
    }));
    return answers.length > 0 && (await saveAnswer(...answers)) ? matchingTargets : [];
  };
}
