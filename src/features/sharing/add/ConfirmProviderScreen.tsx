import { yupResolver } from '@hookform/resolvers/yup';
import {
  applyShareSetting,
  DEFAULT_SHARE_SETTINGS,
  grantDetailsSchema,
  MAX_DISPLAY_NAME_LENGTH,
  type GrantDetails,
} from '@midpath/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '@/components/forms';
import { StackScreen } from '@/components/layout';
import { Button, Card, FormTextField, Notice, Separator } from '@/components/ui';
import { useAppNavigation, useRequest, type ScreenProps } from '@/hooks';
import { useServices } from '@/services';
import { useAccount, useUser } from '@/store';
import { Footnote } from '../Footnote';
import { getSharingErrorMessage } from '../getSharingErrorMessage';
import { ProviderHeading } from '../ProviderHeading';
import { SettingSwitches } from '../SettingSwitches';
import { useGrant } from '../useGrants';

export function ConfirmProviderScreen({ route }: ScreenProps<'ConfirmProvider'>): ReactElement {
  const { provider, code } = route.params;
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const account = useAccount();
  const { backend } = useServices();
  const grant = useGrant(provider.id);
  const [isFinished, setIsFinished] = useState(false);
  const { control, handleSubmit, formState } = useForm<GrantDetails>({
    resolver: yupResolver(grantDetailsSchema),
    defaultValues: { clientName: useUser().displayName ?? '', settings: DEFAULT_SHARE_SETTINGS },
  });
  const settings = useController({ control, name: 'settings' }).field;

  const request = useRequest(async (details: GrantDetails) => {
    const response = code
      ? backend.callFunction('redeemProviderCode', { ...details, code })
      : backend.callFunction('createClientInvite', { ...details, npi: provider.id });
    // The server can have made the grant even if its response is lost.
    await response.finally(() => account.syncNow(['shareGrants']));
    setIsFinished(true);
  });

  // The navigation waits for the render in which the guard is off.
  useEffect(() => {
    if (!isFinished) return;
    navigation.popTo('Sharing');
    navigation.navigate('Provider', { providerId: provider.id });
  }, [isFinished, navigation, provider.id]);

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
  if (isAdded && !request.isPending && !isFinished) {
    return (
      <StackScreen
        title={t('confirm.title')}
        footer={<Button label={t('confirm.openSettings')} onPress={() => setIsFinished(true)} />}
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
          {request.error && (
            <Notice tone="danger" message={getSharingErrorMessage(request.error)} />
          )}
          <Button
            label={code ? t('confirm.start') : t('confirm.invite')}
            isLoading={request.isPending}
            onPress={handleSubmit((values) => request.run(values))}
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
      <DiscardChangesGuard hasChanges={formState.isDirty && !isFinished} />
    </StackScreen>
  );
}
