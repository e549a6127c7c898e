import { yupResolver } from '@hookform/resolvers/yup';
import { inviteMailSchema } from '@midpath/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms';
import { Button, FieldLabel, FormTextField, Notice, Text, VStack } from '@/components/ui';
import { useToast } from '@/hooks';
import { useServices } from '@/services';
import { getSharingErrorMessage } from '../getSharingErrorMessage';
import { useFormRequest } from '../useFormRequest';

interface MailInviteSheetProps {
  providerId: string;
  message: string;
  onClose: () => void;
}

export function MailInviteSheet({
  providerId,
  message,
  onClose,
}: MailInviteSheetProps): ReactElement {
  const { t } = useTranslation(['sharing', 'auth']);
  const { backend } = useServices();
  const showToast = useToast();
  const form = useForm({
    resolver: yupResolver(inviteMailSchema),
    defaultValues: { providerId, email: '' },
  });
  const request = useFormRequest(form, async (values) => {
    await backend.callFunction('mailClientInvite', values);
    showToast({ message: t('invite.sent') });
    onClose();
  });

  return (
    <FormSheet
      title={t('invite.mail')}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('invite.send')}
          isLoading={request.isPending}
          onPress={request.submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('invite.emailLabel')}
        hint={t('invite.emailHint')}
        errorMessages={{ email: t('auth:email.invalid'), max: t('auth:email.invalid') }}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={request.submitForm}
      />
      {request.error && <Notice tone="danger" message={getSharingErrorMessage(request.error)} />}
      <VStack gap="sm">
        <FieldLabel>{t('invite.messageLabel')}</FieldLabel>
        <Text variant="label" font="regular" tone="secondary">
          {message}
        </Text>
      </VStack>
    </FormSheet>
  );
}
