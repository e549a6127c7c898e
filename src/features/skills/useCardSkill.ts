import {
  buildCardSkillAddEdit,
  buildCardSkillRemoveEdits,
  isCardSectionFull,
  MAX_CARD_SECTION_ITEM_COUNT,
} from '@midpath/core';
import { useTranslation } from 'react-i18next';
import { useSaveEdits, useToast } from '@/hooks';
import { useServices } from '@/services';
import { useAppStore, useRow } from '@/store';
import { listUndatedRows } from '@/sync';

/** Subscribes to the row of `skillId` only, so that a tap renders one library row again. */
export function useCardSkill(skillId: string): { isOnCard: boolean; toggleSkill: () => void } {
  const { t } = useTranslation('skills');
  const { haptics } = useServices();
  const store = useAppStore();
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  const isOnCard = useRow('cardSkills', skillId)?.active ?? false;

  function toggleSkill(): void {
    const cardSkills = listUndatedRows(store.getState().account, 'cardSkills');
    haptics.playFeedback('selection');
    if (isOnCard) {
      void saveEdits(buildCardSkillRemoveEdits(skillId, cardSkills));
    } else if (isCardSectionFull(cardSkills)) {
      showToast({ message: t('card.full', { limit: MAX_CARD_SECTION_ITEM_COUNT }) });
    } else {
      void saveEdits([buildCardSkillAddEdit(skillId, cardSkills)]);
    }
  }

  return { isOnCard, toggleSkill };
}
