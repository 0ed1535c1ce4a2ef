import { useState, type FormEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { describeSignInError } from '@/lib/auth/signInErrors';

import { connection } from '../app/browser';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Landscape, WELCOME_SCENE } from '../ui/Landscape';
import { Notice } from '../ui/Notice';
import { showToast } from '../ui/Toast';
import { Wordmark } from '../ui/Wordmark';
import styles from './SignInPage.module.css';

const CODE_LENGTH = 6;

export function SignInPage() {
  const { t } = useTranslation(['auth', 'planner']);
  const { session } = connection;
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  const errorText = error && describeSignInError(error);

  async function runRequest(sendRequest: () => Promise<void>) {
    setIsPending(true);
    setError(null);
    await sendRequest().catch(setError);
    setIsPending(false);
  }

  const sendCode = () =>
    runRequest(async () => {
      await session.sendCode(email);
      if (isCodeSent) showToast(t('resent'));
      setCode('');
      setIsCodeSent(true);
    });
  const verifyCode = (digits: string) => runRequest(() => session.verifyCode(email, digits));

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) void verifyCode(digits);
  }

  function changeEmail() {
    setIsCodeSent(false);
    setError(null);
  }

  function submitForm(event: FormEvent) {
    event.preventDefault();
    void (isCodeSent ? verifyCode(code) : sendCode());
  }

  return (
    <main className={styles.page}>
      <div className={styles.panel}>
        <Wordmark />
        <form className={styles.form} onSubmit={submitForm}>
          <h1>{isCodeSent ? t('codeTitle') : t('planner:signIn.headline')}</h1>
          <p>
            {isCodeSent ? t('planner:signIn.codeSent', { email }) : t('planner:signIn.tagline')}
          </p>
          {isCodeSent ? (
            <Field key="code" label={t('code')}>
              <input
                autoFocus
                className={styles.code}
                inputMode="numeric"
                autoComplete="one-time-code"
                value={code}
                onChange={(event) => changeCode(event.target.value)}
              />
            </Field>
          ) : (
            <Field key="email" label={t('email')}>
              <input
                autoFocus
                required
                type="email"
                pattern=".+@.+\..+"
                title={t('errors.invalidEmail')}
                autoComplete="email"
                placeholder={t('emailPlaceholder')}
                value={email}
                onChange={(event) => setEmail(event.target.value)}
              />
            </Field>
          )}
          {errorText && <Notice tone="error" title={errorText.title} detail={errorText.message} />}
          <Button
            type="submit"
            variant="primary"
            size="large"
            label={isCodeSent ? t('signIn') : t('sendCode')}
            disabled={isCodeSent && code.length < CODE_LENGTH}
            isLoading={isPending}
          />
          {isCodeSent && (
            <div className={styles.links}>
              <Button variant="plain" label={t('changeEmail')} onClick={changeEmail} />
              <Button variant="plain" label={t('resend')} disabled={isPending} onClick={sendCode} />
            </div>
          )}
        </form>
        <small>{t('planner:signIn.hint')}</small>
      </div>
      <Landscape subject={WELCOME_SCENE} className={styles.scene} />
    </main>
  );
}
