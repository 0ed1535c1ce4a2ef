import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '@/components/app/runtimeContext';
import { Banner, Button, Text } from '@/components/ui';
import { hasErrorStatus } from '@/lib/api/errors';
import { isRetryable } from '@/lib/auth/signInErrors';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { SignInErrorBanner } from './SignInErrorBanner';
import { useSignInMutation } from './useSignInMutation';

const RESEND_DELAY_MS = 30_000;

/** Counts down by the clock, because timers pause while the user reads their e-mail. */
function useCountdown(durationMs: number) {
  const [endTimeMs, setEndTimeMs] = useState(() => Date.now() + durationMs);
  const [remainingS, setRemainingS] = useState(durationMs / 1000);

  useEffect(() => {
    const interval = setInterval(
      () => setRemainingS(Math.max(0, Math.round((endTimeMs - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(interval);
  }, [endTimeMs]);

  function restart() {
    setEndTimeMs(Date.now() + durationMs);
    setRemainingS(durationMs / 1000);
  }
  return { remainingS, restart };
}

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation(['auth', 'ui']);
  const { session } = useRuntime();
  const countdown = useCountdown(RESEND_DELAY_MS);
  const [code, setCode] = useState('');
  const verification = useSignInMutation({
    mutationFn: (enteredCode: string) => session.verifyCode(email, enteredCode),
  });
  const resending = useSignInMutation({
    mutationFn: () => session.sendCode(email),
    onMutate: () => verification.reset(),
    onSuccess: () => {
      setCode('');
      countdown.restart();
    },
  });
  const error = verification.error ?? resending.error;

  function changeCode(enteredCode: string) {
    if (enteredCode === code || verification.isPending) return;
    setCode(enteredCode);
    verification.reset();
    resending.reset();
    if (enteredCode.length === CODE_LENGTH) verification.mutate(enteredCode);
  }

  return (
    <>
      <Text variant="hero" role="heading">
        {t('codeTitle')}
      </Text>
      <View>
        <Text color="textSecondary">{t('codeMessage')}</Text>
        <Text variant="card">{email}</Text>
      </View>
      <CodeInput
        label={t('code')}
        value={code}
        isInvalid={hasErrorStatus(error, 401)}
        onChange={changeCode}
      />
      {error && <SignInErrorBanner error={error} />}
      {!error && resending.isSuccess && <Banner tone="success" message={t('resent')} />}
      <Button
        label={isRetryable(verification.error) ? t('ui:retry') : t('signIn')}
        size="large"
        disabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <View style={styles.links}>
        <Button label={t('changeEmail')} variant="plain" size="small" onPress={onChangeEmail} />
        <Button
          label={
            countdown.remainingS > 0
              ? t('resendIn', { seconds: countdown.remainingS })
              : t('resend')
          }
          variant="plain"
          size="small"
          disabled={countdown.remainingS > 0}
          isLoading={resending.isPending}
          onPress={() => resending.mutate()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
