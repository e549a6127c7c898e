import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@midpath/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Button, Card, TextField } from '@/components/ui';
import { useRequest, type ScreenProps } from '@/hooks';
import { useServices } from '@/services';
import { createStyleHook, getTextStyle, spacing } from '@/theme';
import { getSignInErrorMessage, isConnectionError } from './getSignInErrorMessage';
import { ResendCodeButton } from './ResendCodeButton';
import { verifyCode } from './verifyCode';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const services = useServices();
  const [code, setCode] = useState('');
  const [challengeId, setChallengeId] = useState(route.params.challengeId);
  // A code works once, so a retry after a failed token exchange reuses the token.
  const customToken = useRef<string>(null);

  const signIn = useRequest(async (enteredCode: string) => {
    const request = { email, code: enteredCode, challengeId };
    const hasEarlierCode = challengeId !== route.params.challengeId;
    customToken.current ??= await verifyCode(services, request, hasEarlierCode);
    await services.backend.auth.signInWithToken(customToken.current);
  });

  function handleChangeText(text: string): void {
    const enteredCode = extractSignInCode(text);
    if (enteredCode === code) return;
    setCode(enteredCode);
    signIn.clearError();
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) void signIn.run(enteredCode);
  }

  function handleCodeRequested(newChallengeId: string | null): void {
    setChallengeId(newChallengeId);
    handleChangeText('');
  }

  return (
    <StackScreen
      title={t('code.title')}
      subtitle={t('code.subtitle', { email })}
      footer={
        <Button
          label={isConnectionError(signIn.error) ? t('common:retry') : t('code.signIn')}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => signIn.run(code)}
        />
      }
    >
      <Card>
        <TextField
          label={t('code.label')}
          value={code}
          onChangeText={handleChangeText}
          error={signIn.error ? getSignInErrorMessage(signIn.error) : undefined}
          autoFocus
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          inputMode="numeric"
          maxFontSizeMultiplier={1.2}
          style={styles.code}
        />
      </Card>
      <ResendCodeButton email={email} onRequested={handleCodeRequested} />
    </StackScreen>
  );
}

const useStyles = createStyleHook((theme) => ({
  code: {
    ...getTextStyle(theme, 'subtitle', 1.2),
    lineHeight: undefined,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
}));
