import { yupResolver } from '@hookform/resolvers/yup';
import {
  applyShareSetting,
  buildUpdateEdit,
  DEFAULT_SHARE_SETTINGS,
  grantDetailsSchema,
  listEnabledScopes,
  MAX_DISPLAY_NAME_LENGTH,
  type GrantDetails,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '@/components/forms';
import { StackScreen } from '@/components/layout';
import { Button, Card, FormTextField, Notice, Separator } from '@/components/ui';
import { useAppNavigation, useCloseScreen, useSaveEdits, type ScreenProps } from '@/hooks';
import { useServices } from '@/services';
import { useUser } from '@/store';
import { describeChangeFailure } from '../changes/ChangeFailureDialog';
import { useGrantChange } from '../changes/useGrantChange';
import { Footnote } from '../Footnote';
import { ProviderHeading } from '../ProviderHeading';
import { SettingSwitches } from '../SettingSwitches';
import { useFormRequest } from '../useFormRequest';
import { useGrant } from '../useGrants';
import { TodayEntriesNotice } from './TodayEntriesNotice';

export function ConfirmProviderScreen({ route }: ScreenProps<'ConfirmProvider'>): ReactElement {
  const { provider, code } = route.params;
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const sendChange = useGrantChange();
  const { backend } = useServices();
  const user = useUser();
  const saveEdits = useSaveEdits();
  const grant = useGrant(provider.id);
  const { isClosing, closeScreen } = useCloseScreen();
  const form = useForm<GrantDetails>({
    resolver: yupResolver(grantDetailsSchema),
    defaultValues: { clientName: user.displayName ?? '', settings: DEFAULT_SHARE_SETTINGS },
  });
  const { control, formState } = form;
  const settings = useController({ control, name: 'settings' }).field;

  function openProvider(): void {
    closeScreen(() => {
      navigation.popTo('Sharing');
      navigation.navigate('Provider', { providerId: provider.id });
    });
  }

  const request = useFormRequest(form, async (details) => {
    const settingNames = listEnabledScopes(details.settings);
    await sendChange({ providerId: provider.id, providerName: provider.name, settingNames }, () =>
      code
        ? backend.callFunction('redeemProviderCode', { ...details, code })
        : backend.callFunction('createClientInvite', { ...details, npi: provider.id }),
    );
    if (user.displayName === null)
      void saveEdits([buildUpdateEdit('users', user, { displayName: details.clientName })]);
    openProvider();
  });

  const details = [provider.role, provider.npi && t('npi', { npi: provider.npi })];
  const heading = (
    <ProviderHeading
      providerId={provider.id}
      name={provider.name}
      details={details.filter(Boolean).join('\n')}
    />
  );

  // A provider's code can still activate a pending grant.
  const isAdded = grant?.status === 'active' || (grant?.status === 'pending' && !code);
  if (isAdded && !request.isPending && !isClosing) {
    return (
      <StackScreen
        title={t('confirm.title')}
        footer={<Button label={t('confirm.openSettings')} onPress={openProvider} />}
      >
        <Card>{heading}</Card>
        <Notice message={t('errors.alreadyAdded')} />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('confirm.title')}
      footer={
        <>
          {request.error ? (
            <Notice tone="danger" {...describeChangeFailure(request.error)} />
          ) : (
            <TodayEntriesNotice settings={settings.value} />
          )}
          <Button
            label={code ? t('confirm.start') : t('confirm.invite')}
            isLoading={request.isPending}
            onPress={request.submitForm}
          />
        </>
      }
    >
      <Card>
        {heading}
        <Separator />
        <FormTextField
          control={control}
          name="clientName"
          label={t('confirm.nameLabel')}
          hint={t('confirm.nameHint')}
          lengthLimit={MAX_DISPLAY_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="done"
        />
      </Card>
      <SettingSwitches
        settings={settings.value}
        scopesHeading={t('confirm.scopesHeading')}
        onChange={(name, isOn) => settings.onChange(applyShareSetting(settings.value, name, isOn))}
      />
      <Footnote>{t('notMonitored')}</Footnote>
      <DiscardChangesGuard hasChanges={formState.isDirty && !isClosing} />
    </StackScreen>
  );
}
