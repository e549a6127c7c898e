import {
  buildCreateEdit,
  buildItemAddEdits,
  buildUpdateEdit,
  ITEM_SECTIONS,
  listMissingStandardItems,
  type CardItem,
  type ItemSectionState,
  type RowEdit,
  type User,
} from '@midpath/core';
import { listSelectedItems } from '@/features/cardItems';
import { WEEKDAYS } from '@/i18n';
import type { SectionStates, SetupDraft } from './setupDraft';

const REMINDER_ID = 'daily-card';

function listChosenItems(draft: SetupDraft, state: ItemSectionState): CardItem[] {
  switch (draft.cardChoice) {
    case 'standard':
      return listMissingStandardItems(state, draft.omittedStandardIds);
    case 'own':
      return listSelectedItems(state, draft[state.section]);
    case 'none':
      return [];
  }
}

/** No row gets a random id, so finishing on two phones duplicates nothing. */
export function buildSetupEdits(user: User, draft: SetupDraft, states: SectionStates): RowEdit[] {
  const { therapyDay, groupDay } = draft;
  const reminder = {
    type: 'diary' as const,
    time: draft.reminderTime,
    days: WEEKDAYS,
    message: null,
    enabled: true,
  };
  return [
    ...ITEM_SECTIONS.flatMap((section) =>
      buildItemAddEdits(states[section], listChosenItems(draft, states[section])),
    ),
    ...draft.skillIds.map((skillId, order) =>
      buildCreateEdit('cardSkills', skillId, { skillId, order, active: true }),
    ),
    ...(draft.hasReminder ? [buildCreateEdit('reminders', REMINDER_ID, reminder)] : []),
    buildUpdateEdit('users', user, { onboardingDone: true, therapyDay, groupDay }),
  ];
}
