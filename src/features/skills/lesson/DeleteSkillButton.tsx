import { buildSkillArchiveEdits, type CustomSkill } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '@/components/ui';
import { useAppNavigation, useSaveEdits, useToast } from '@/hooks';
import { useRows } from '@/store';

export function DeleteSkillButton({ skill }: { skill: CustomSkill }): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const navigation = useAppNavigation();
  const cardSkills = useRows('cardSkills');
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function archiveSkill(): Promise<void> {
    if (!(await saveEdits(buildSkillArchiveEdits(skill, cardSkills)))) return;
    showToast({ message: t('deletion.done') });
    navigation.goBack();
  }

  return (
    <>
      <Button
        isCompact
        variant="plain"
        tone="danger"
        icon="trash-outline"
        label={t('deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('deletion.title', { name: skill.name })}
          message={t('deletion.message')}
          confirmLabel={t('common:delete')}
          onConfirm={archiveSkill}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
