import { yupResolver } from '@hookform/resolvers/yup';
import { INVITE_CODE_LENGTH, inviteCodeRequestSchema } from '@midpath/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import {
  Button,
  Card,
  FormTextField,
  ListRow,
  Notice,
  RowGroup,
  SectionHeader,
} from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useServices } from '@/services';
import { getSharingErrorMessage } from '../getSharingErrorMessage';
import { useFormRequest } from '../useFormRequest';

export function AddProviderScreen(): ReactElement {
  const { t } = useTranslation(['sharing', 'common']);
  const navigation = useAppNavigation();
  const { backend } = useServices();
  const form = useForm({
    resolver: yupResolver(inviteCodeRequestSchema),
    defaultValues: { code: '' },
  });
  const lookup = useFormRequest(form, async ({ code }) => {
    const provider = await backend.callFunction('lookUpProviderCode', { code });
    navigation.navigate('ConfirmProvider', { provider, code });
  });

  return (
    <StackScreen
      title={t('add.title')}
      subtitle={t('add.subtitle')}
      footer={
        <Button
          label={t('common:continue')}
          isLoading={lookup.isPending}
          onPress={lookup.submitForm}
        />
      }
    >
      <Card>
        <FormTextField
          control={form.control}
          name="code"
          label={t('add.codeLabel')}
          hint={t('add.codeHint')}
          errorMessages={{ length: t('add.codeLength', { length: INVITE_CODE_LENGTH }) }}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={lookup.submitForm}
        />
        {lookup.error && <Notice tone="danger" message={getSharingErrorMessage(lookup.error)} />}
      </Card>
      <SectionHeader title={t('add.noCode')} />
      <RowGroup>
        <ListRow
          icon="search-outline"
          title={t('add.searchTitle')}
          subtitle={t('add.searchSubtitle')}
          onPress={() => navigation.navigate('FindProvider')}
        />
      </RowGroup>
    </StackScreen>
  );
}
