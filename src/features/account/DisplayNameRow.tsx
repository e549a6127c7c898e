import { defineText, MAX_DISPLAY_NAME_LENGTH } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormSheet } from '@/components/forms';
import { Button, FormTextField, ListRow } from '@/components/ui';
import { useRowEditor } from '@/hooks';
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
  const { control, ...editor } = useRowEditor({
    collection: 'users',
    rowId: useUser().id,
    schema: formSchema,
    getInitialValues: (user) => ({ name: user?.displayName ?? '' }),
    convertToFields: ({ name }) => ({ displayName: name || null }),
    onClose,
  });

  return (
    <FormSheet
      title={t('displayName.title')}
      hasChanges={editor.hasChanges}
      onClose={onClose}
      footer={<Button label={t('common:save')} onPress={editor.saveRow} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('displayName.label')}
        hint={t('displayName.hint')}
        lengthLimit={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={editor.saveRow}
      />
    </FormSheet>
  );
}
