import { yupResolver } from '@hookform/resolvers/yup';
import { signInCodeRequestSchema } from '@midpath/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Button, Card, FormTextField, Notice } from '@/components/ui';
import { useAppNavigation, useRequest } from '@/hooks';
import { getErrorReason, useServices } from '@/services';
import { getSignInErrorMessage, isConnectionError } from './getSignInErrorMessage';

export function SignInEmailScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useAppNavigation();
  const { backend } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(signInCodeRequestSchema),
    defaultValues: { email: '' },
  });

  const request = useRequest(async (email: string) => {
    const { challengeId } = await backend.callFunction('requestSignInCode', { email });
    navigation.navigate('SignInCode', { email, challengeId });
  });
  const sendCode = handleSubmit(({ email }) => request.run(email));
  const openCodeScreen = handleSubmit(({ email }) =>
    navigation.navigate('SignInCode', { email, challengeId: null }),
  );
  // After a connection error, the mail may have been sent and only the response lost.
  const canHaveCode =
    getErrorReason(request.error) === 'rateLimited' || isConnectionError(request.error);

  return (
    <StackScreen
      title={t('email.title')}
      subtitle={t('email.subtitle')}
      footer={
        <Button
          label={isConnectionError(request.error) ? t('common:retry') : t('email.send')}
          isLoading={request.isPending}
          onPress={sendCode}
        />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="email"
          label={t('email.label')}
          hint={t('email.hint')}
          errorMessages={{ email: t('email.invalid'), max: t('email.invalid') }}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="send"
          onSubmitEditing={sendCode}
        />
      </Card>
      {request.error && (
        <Notice
          tone="danger"
          message={getSignInErrorMessage(request.error)}
          actions={canHaveCode ? [{ label: t('code.alreadyHave'), onPress: openCodeScreen }] : []}
        />
      )}
    </StackScreen>
  );
}
