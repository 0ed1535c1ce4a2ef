import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRuntime, useUser } from '@/components/app/runtimeContext';
import {
  Banner,
  ListRow,
  Screen,
  Section,
  SubmitButton,
  Text,
  useDialog,
  useToast,
} from '@/components/ui';

export function DeleteAccountScreen() {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const runtime = useRuntime();
  const { email } = useUser();
  const dialog = useDialog();
  const toast = useToast();
  const deletion = useMutation({
    mutationFn: () => runtime.deleteAccount(),
    onSuccess: () => toast.show({ message: t('done') }),
  });

  async function confirmDeletion() {
    const isConfirmed = await dialog.confirm({
      title: t('confirmTitle'),
      message: t('confirmMessage'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <SubmitButton
          label={t('action')}
          variant="destructive"
          mutation={deletion}
          onPress={confirmDeletion}
        />
      }
    >
      <Text color="textSecondary">{t('introduction', { email })}</Text>
      <Banner tone="warning" title={t('subscriptionTitle')} message={t('subscriptionMessage')} />
      <Section title={t('deletedTitle')}>
        <ListRow icon="trail-sign-outline" title={t('trips')} />
        <ListRow icon="mci:rv-truck" title={t('rvs')} />
        <ListRow icon="images-outline" title={t('photos')} />
      </Section>
      <Section title={t('keptTitle')}>
        <ListRow icon="chatbubble-ellipses-outline" title={t('reviews')} />
      </Section>
    </Screen>
  );
}
