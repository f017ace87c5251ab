import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, Sheet, Text, TextField } from '../../../libs/components';
import { createEmailSchema } from '../../../libs/core/api';
import { useFormatter, useServices } from '../../hooks';
import { SignInCodeSheet } from './SignInCodeSheet';
import type { SignInProps } from './signInProps';
import { SyncErrorBanner } from './SyncErrorBanner';

export function AccountSignInSheet({
  initialLogin,
  isLoginFixed,
  ...props
}: SignInProps): ReactElement {
  const { t } = useFormatter();
  const { sync } = useServices();
  const codeRequest = useMutation({ mutationFn: sync.requestSignInCode });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { email: initialLogin?.username ?? '' },
    resolver: zodResolver(
      z.object({ email: createEmailSchema(t('sync.account.emailError')) }),
    ),
  });
  const submitForm = (): void =>
    void handleSubmit(({ email }) => codeRequest.mutate(email))();

  if (codeRequest.isSuccess)
    return (
      <SignInCodeSheet
        {...props}
        email={codeRequest.variables}
        onBack={codeRequest.reset}
      />
    );
  return (
    <Sheet
      title={t('sync.account.signIn')}
      hasUnsavedInput={formState.isDirty}
      onClose={props.onClose}
      footer={
        <Button
          label={t('sync.account.sendCode')}
          isBusy={codeRequest.isPending}
          onPress={submitForm}
        />
      }
    >
      <SyncErrorBanner error={codeRequest.error} />
      <Text color="secondaryText">{t('sync.account.emailPrompt')}</Text>
      <TextField
        control={control}
        name="email"
        label={t('sync.account.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!initialLogin}
        readOnly={isLoginFixed}
        enterKeyHint="send"
        onSubmitEditing={codeRequest.isPending ? undefined : submitForm}
      />
    </Sheet>
  );
}
