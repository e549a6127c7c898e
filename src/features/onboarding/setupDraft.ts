import {
  applyFieldDefaults,
  hasVisibleCharacter,
  type ItemDetails,
  type ItemSection,
  type ItemSectionState,
} from '@midpath/core';
import { addOwnItem, EMPTY_SELECTION, type ItemSelection } from '@/features/cardItems';

export type SetupStep = 'card' | ItemSection | 'skills' | 'days' | 'reminder';

export type SectionStates = Record<ItemSection, ItemSectionState>;

export interface SetupDraft extends Record<ItemSection, ItemSelection> {
  step: SetupStep;
  /** `standard` uses `omittedStandardIds`, and `own` uses `targets` and `activities`. */
  cardChoice: 'standard' | 'own' | 'none';
  omittedStandardIds: string[];
  skillIds: string[];
  therapyDay: number | null;
  groupDay: number | null;
  reminderTime: string;
  hasReminder: boolean;
}

/** A draft that version 1.0 stored. Its items have no ids, and its first step is `skills`. */
export interface Version1SetupDraft
  extends
    Record<ItemSection, ItemDetails[]>,
    Pick<SetupDraft, 'step' | 'skillIds' | 'reminderTime' | 'hasReminder'> {}

const EMPTY_DRAFT: SetupDraft = {
  step: 'card',
  cardChoice: 'standard',
  omittedStandardIds: [],
  targets: EMPTY_SELECTION,
  activities: EMPTY_SELECTION,
  skillIds: [],
  therapyDay: null,
  groupDay: null,
  reminderTime: '20:00',
  hasReminder: true,
};

/** What skipping each step leaves in the draft. */
export const SKIPPED_STEP_VALUES: Record<SetupStep, Partial<SetupDraft>> = {
  card: { cardChoice: 'none' },
  targets: { targets: EMPTY_SELECTION },
  activities: { activities: EMPTY_SELECTION },
  skills: { skillIds: [] },
  days: { therapyDay: null, groupDay: null },
  reminder: { hasReminder: false },
};

export function listSetupSteps({ cardChoice }: SetupDraft): SetupStep[] {
  const itemSteps: SetupStep[] = cardChoice === 'own' ? ['targets', 'activities'] : [];
  return ['card', ...itemSteps, 'skills', 'days', 'reminder'];
}

/** Returns the stored draft in the current shape, or an empty one. */
export function migrateSetupDraft(
  storedDraft: SetupDraft | Version1SetupDraft | undefined,
  states: SectionStates,
): SetupDraft {
  if (!storedDraft) return EMPTY_DRAFT;
  if ('cardChoice' in storedDraft) return storedDraft;

  const convertItems = (section: ItemSection): ItemSelection =>
    storedDraft[section]
      .filter(({ label }) => hasVisibleCharacter(label))
      .reduce(
        (selection, details) =>
          addOwnItem(states[section], selection, applyFieldDefaults(section, details)),
        EMPTY_SELECTION,
      );
  return {
    ...EMPTY_DRAFT,
    ...storedDraft,
    step: storedDraft.step === 'skills' ? 'card' : storedDraft.step,
    cardChoice: 'own',
    targets: convertItems('targets'),
    activities: convertItems('activities'),
  };
}
