import { yupResolver } from '@hookform/resolvers/yup';
import {
  buildCreateEdit,
  buildUpdateEdit,
  crisisItemFormSchema,
  getNextOrder,
  MAX_CRISIS_STEPS_LENGTH,
  MAX_CRISIS_TITLE_LENGTH,
  type CrisisItemFormValues,
} from '@midpath/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '@/components/forms';
import { StackScreen } from '@/components/layout';
import { Button, Card, FormTextField, VStack } from '@/components/ui';
import { usePaidFeature } from '@/features/subscription';
import { useAppNavigation, useDeleteRow, useSaveEdits, type ScreenProps } from '@/hooks';
import { useServices } from '@/services';
import { useRow, useRows } from '@/store';
import { ContactField } from '../contacts/ContactField';

export function CrisisItemEditorScreen({ route }: ScreenProps<'CrisisItemEditor'>): ReactElement {
  const { t } = useTranslation(['crisis', 'common']);
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const saveEdits = useSaveEdits();
  const deleteRow = useDeleteRow();
  const { isUnlocked, openPaywall } = usePaidFeature('customCrisisItems');
  // Fixed, so that saving again after a storage failure does not create a second item.
  const [itemId] = useState(() => route.params?.itemId ?? createId());
  const item = useRow('crisisItems', itemId);
  const items = useRows('crisisItems');
  const [outcome, setOutcome] = useState<'saved' | 'deleted' | null>(null);
  const { control, handleSubmit, formState } = useForm<CrisisItemFormValues>({
    resolver: yupResolver(crisisItemFormSchema),
    defaultValues: {
      title: item?.title ?? '',
      steps: item?.steps ?? '',
      contact: item?.contact ?? '',
    },
  });

  // Navigation waits for a render, so that the guard is off by then.
  useEffect(() => {
    if (outcome === 'saved') navigation.goBack();
    if (outcome === 'deleted') navigation.popTo('Crisis');
  }, [navigation, outcome]);

  async function saveItem(values: CrisisItemFormValues): Promise<void> {
    // The subscription can expire while the form is open.
    if (!item && !isUnlocked) return openPaywall();
    const fields = { ...values, contact: values.contact || null };
    const edit = item
      ? buildUpdateEdit('crisisItems', item, fields)
      : buildCreateEdit('crisisItems', itemId, {
          ...fields,
          builtIn: false,
          order: getNextOrder(items),
        });
    if (await saveEdits([edit])) setOutcome('saved');
  }

  async function deleteItem(): Promise<void> {
    if (item && (await deleteRow('crisisItems', item, t('items.deleted')))) setOutcome('deleted');
  }

  return (
    <StackScreen
      title={route.params?.itemId ? t('items.editTitle') : t('items.newTitle')}
      subtitle={t('items.editorSubtitle')}
      footer={
        <Button
          label={t('common:save')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(saveItem)}
        />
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
          onPress={deleteItem}
        />
      )}
      <DiscardChangesGuard hasChanges={formState.isDirty && outcome === null} />
    </StackScreen>
  );
}
