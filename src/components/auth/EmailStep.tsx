import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRuntime } from '@/components/app/runtimeContext';
import { Button, FormTextField, Text } from '@/components/ui';
import { hasErrorStatus } from '@/lib/api/errors';
import { isRetryable } from '@/lib/auth/signInErrors';

import { SignInErrorBanner } from './SignInErrorBanner';
import { useSignInMutation } from './useSignInMutation';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation(['auth', 'ui']);
  const { session } = useRuntime();
  const schema = z.object({
    email: z
      .string()
      .trim()
      .pipe(z.email({ pattern: z.regexes.html5Email, error: t('errors.invalidEmail') })),
  });
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: initialEmail },
  });

  const request = useSignInMutation({
    mutationFn: session.sendCode,
    onSuccess: (_, email) => onCodeSent(email),
    onError: (error) => {
      if (hasErrorStatus(error, 400)) setError('email', { message: t('errors.invalidEmail') });
    },
  });
  const submit = handleSubmit(({ email }) => request.mutate(email));
  const requestError = hasErrorStatus(request.error, 400) ? null : request.error;

  return (
    <>
      <Text variant="hero" role="heading">
        {t('headline')}
      </Text>
      <Text color="textSecondary">{t('tagline')}</Text>
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        placeholder={t('emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => !request.isPending && submit()}
      />
      {requestError && <SignInErrorBanner error={requestError} />}
      <Button
        label={isRetryable(requestError) ? t('ui:retry') : t('sendCode')}
        size="large"
        isLoading={request.isPending}
        onPress={submit}
      />
    </>
  );
}
