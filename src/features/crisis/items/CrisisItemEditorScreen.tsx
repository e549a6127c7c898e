import {
  buildCreateEdit,
  crisisItemFormSchema,
  getNextOrder,
  MAX_CRISIS_STEPS_LENGTH,
  MAX_CRISIS_TITLE_LENGTH,
  type CrisisItemFormValues,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '@/components/forms';
import { StackScreen } from '@/components/layout';
import { Button, Card, FormTextField, VStack } from '@/components/ui';
import { useAppNavigation, usePaidFeature, useRowEditor, type ScreenProps } from '@/hooks';
import { useRows } from '@/store';
import { ContactField } from '../contacts/ContactField';

export function CrisisItemEditorScreen({ route }: ScreenProps<'CrisisItemEditor'>): ReactElement {
  const { t } = useTranslation(['crisis', 'common']);
  const navigation = useAppNavigation();
  const { requireUnlocked } = usePaidFeature('customCrisisItems');
  const items = useRows('crisisItems');
  const { control, ...editor } = useRowEditor({
    collection: 'crisisItems',
    rowId: route.params?.itemId,
    schema: crisisItemFormSchema,
    getInitialValues: (item): CrisisItemFormValues => ({
      title: item?.title ?? '',
      steps: item?.steps ?? '',
      contact: item?.contact ?? '',
    }),
    convertToFields: (values) => ({ ...values, contact: values.contact || null }),
    buildCreateEdits: (id, fields) => [
      buildCreateEdit('crisisItems', id, { ...fields, builtIn: false, order: getNextOrder(items) }),
    ],
    // The subscription can expire while the form is open.
    canSave: (_fields, item) => item !== undefined || requireUnlocked(),
    onClose: (outcome) => (outcome === 'saved' ? navigation.goBack() : navigation.popTo('Crisis')),
  });

  return (
    <StackScreen
      title={route.params?.itemId ? t('items.editTitle') : t('items.newTitle')}
      subtitle={t('items.editorSubtitle')}
      footer={
        <Button label={t('common:save')} isLoading={editor.isSaving} onPress={editor.saveRow} />
      }
    >
      <Card>
        <VStack gap="lg">
          <FormTextField
            control={control}
            name="title"
            label={t('items.title')}
            placeholder={t('items.titlePlaceholder')}
            lengthLimit={MAX_CRISIS_TITLE_LENGTH}
          />
          <FormTextField
            multiline
            control={control}
            name="steps"
            label={t('items.steps')}
            hint={t('items.stepsHint')}
            lengthLimit={MAX_CRISIS_STEPS_LENGTH}
          />
          <ContactField control={control} name="contact" />
        </VStack>
      </Card>
      {route.params?.itemId !== undefined && (
        <Button
          variant="plain"
          tone="danger"
          icon="trash-outline"
          label={t('items.delete')}
          onPress={() => editor.deleteRow(t('items.deleted'))}
        />
      )}
      <DiscardChangesGuard hasChanges={editor.hasChanges} />
    </StackScreen>
  );
}
