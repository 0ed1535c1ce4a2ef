import { Banner } from '@/components/ui';
import { describeSignInError } from '@/lib/auth/signInErrors';

export function SignInErrorBanner({ error }: { error: Error }) {
  const { kind, title, message } = describeSignInError(error);
  return (
    <Banner
      tone="error"
      icon={kind === 'unreachable' ? 'cloud-offline-outline' : undefined}
      title={title}
      message={message}
    />
  );
}
