import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { useCachedQuery } from '@/components/app/useCachedQuery';
import { TitledGroup } from '@/components/campgrounds/TitledGroup';
import { Banner, ListRow, Screen, Section } from '@/components/ui';
import { submitVerification } from '@/lib/reviews/contributions';
import { verificationSchema } from '@/lib/reviews/forms';

import { useVerificationStatus, VerificationStatusView } from '../VerificationGate';
import { ContributionForm } from './ContributionForm';
import { CountedTextField } from './CountedTextField';

function DeclinedRequestBanner() {
  const { t } = useTranslation('reviews', { keyPrefix: 'verification' });
  const { api } = useApp();
  const { data } = useCachedQuery({
    queryKey: ['verificationRequests'],
    queryFn: (signal) => api.get('/verification-requests', { signal }),
  });
  if (data?.results[0]?.state !== 'declined') return null;
  return <Banner tone="warning" title={t('declinedTitle')} message={t('declinedMessage')} />;
}

export function VerificationScreen() {
  const { t } = useTranslation('reviews', { keyPrefix: 'verification' });
  const app = useApp();
  const status = useVerificationStatus();
  if (status !== 'unverified') {
    return (
      <Screen title={t('title')}>
        <VerificationStatusView status={status} />
      </Screen>
    );
  }
  return (
    <ContributionForm
      kind="verification"
      title={t('title')}
      submitLabel={t('submit')}
      successMessage={t('success')}
      schema={verificationSchema}
      getValues={(write) => ({ message: write?.body.message ?? '' })}
      onSubmit={(id, { message }) => submitVerification(app, id, message)}
    >
      {({ control }) => (
        <>
          <DeclinedRequestBanner />
          <TitledGroup title={t('introTitle')} hint={t('introMessage')}>
            <Section>
              <ListRow icon="star-outline" tone="accent" title={t('benefits.reviews')} />
              <ListRow icon="bulb-outline" tone="accent" title={t('benefits.tips')} />
              <ListRow icon="create-outline" tone="accent" title={t('benefits.corrections')} />
            </Section>
          </TitledGroup>
          <CountedTextField
            control={control}
            name="message"
            limits="verification"
            label={t('message')}
            placeholder={t('placeholder')}
          />
        </>
      )}
    </ContributionForm>
  );
}
