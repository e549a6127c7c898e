import {
  buildCardSkillAddEdit,
  buildUpdateEdit,
  isCardSectionFull,
  isLiveRow,
  MAX_CARD_SECTION_ITEM_COUNT,
  type CardSkill,
} from '@midpath/core';
import { useTranslation } from 'react-i18next';
import { useSaveEdits, useToast } from '@/hooks';
import { useServices } from '@/services';
import { useAppStore, useRow } from '@/store';
import { listUndatedRows } from '@/sync';

/** Subscribes to the row of `skillId` only, so that a tap renders one library row again. */
export function useCardSkill(skillId: string): { isOnCard: boolean; toggleSkill: () => void } {
  const { t } = useTranslation(['skills', 'common']);
  const { haptics } = useServices();
  const store = useAppStore();
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  const cardSkill = useRow('cardSkills', skillId);
  const isOnCard = cardSkill !== undefined && cardSkill.active && isLiveRow(cardSkill);

  async function removeSkill(row: CardSkill): Promise<void> {
    const saveActive = (active: boolean): Promise<boolean> =>
      saveEdits([buildUpdateEdit('cardSkills', row, { active })]);
    if (!(await saveActive(false))) return;
    showToast({
      message: t('card.removed'),
      action: { label: t('common:undo'), onPress: () => void saveActive(true) },
    });
  }

  function toggleSkill(): void {
    const cardSkills = listUndatedRows(store.getState().account, 'cardSkills').filter(isLiveRow);
    haptics.playFeedback('selection');
    if (isOnCard) {
      void removeSkill(cardSkill);
    } else if (isCardSectionFull(cardSkills)) {
      showToast({ message: t('card.full', { limit: MAX_CARD_SECTION_ITEM_COUNT }) });
    } else {
      void saveEdits([buildCardSkillAddEdit(skillId, cardSkills)]);
    }
  }

  return { isOnCard, toggleSkill };
}
