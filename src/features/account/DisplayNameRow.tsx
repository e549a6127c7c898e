import { yupResolver } from '@hookform/resolvers/yup';
import { buildUpdateEdit, defineText, MAX_DISPLAY_NAME_LENGTH } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormSheet } from '@/components/forms';
import { Button, FormTextField, ListRow } from '@/components/ui';
import { useSaveEdits } from '@/hooks';
import { useUser } from '@/store';

const formSchema = object({ name: defineText(MAX_DISPLAY_NAME_LENGTH).trim() });

export function DisplayNameRow(): ReactElement {
  const { t } = useTranslation('account');
  const { displayName } = useUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="person-outline"
        title={t('displayName.title')}
        value={displayName ?? t('displayName.notSet')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const user = useUser();
  const saveEdits = useSaveEdits();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { name: user.displayName ?? '' },
  });

  const saveName = handleSubmit(async ({ name }) => {
    if (await saveEdits([buildUpdateEdit('users', user, { displayName: name || null })])) onClose();
  });

  return (
    <FormSheet
      title={t('displayName.title')}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common:save')} onPress={saveName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('displayName.label')}
        hint={t('displayName.hint')}
        lengthLimit={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
    </FormSheet>
  );
}
