import {
  hasDraftChanges,
  listAnswerItems,
  normalizeWorksheetAnswer,
  summarizeText,
  type WorksheetStep,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesDialog } from '@/components/forms';
import { Button, ListRow, RowGroup, Sheet } from '@/components/ui';
import type { WorksheetFormState } from './useWorksheetForm';

interface QuestionsSheetProps {
  title: string;
  form: WorksheetFormState;
  onClose: () => void;
}

/** Lists the current branch's questions with their answers, and jumps to any of them. */
export function QuestionsSheet({ title, form, onClose }: QuestionsSheetProps): ReactElement {
  const { t } = useTranslation('worksheets');
  const [isDiscarding, setIsDiscarding] = useState(false);

  function summarizeAnswer(step: WorksheetStep): string {
    const items = listAnswerItems(step, normalizeWorksheetAnswer(form.draft.answers[step.id]));
    return summarizeText(items.flatMap(({ texts }) => texts).join(' · ')) || t('form.unanswered');
  }

  function openStep({ id }: WorksheetStep): void {
    onClose();
    form.showStep(id);
  }

  return (
    <Sheet overline={title} title={t('form.allQuestions')} onClose={onClose}>
      <RowGroup>
        {form.steps.map((step) => (
          <ListRow
            key={step.id}
            title={step.question}
            subtitle={summarizeAnswer(step)}
            onPress={() => openStep(step)}
          />
        ))}
      </RowGroup>
      {hasDraftChanges(form.draft) && (
        <Button
          isCompact
          variant="plain"
          tone="danger"
          label={t('form.discard')}
          onPress={() => setIsDiscarding(true)}
        />
      )}
      {isDiscarding && (
        <DiscardChangesDialog
          onDiscard={form.discardDraft}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Sheet>
  );
}
