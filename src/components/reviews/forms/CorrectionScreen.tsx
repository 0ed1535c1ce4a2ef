import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { FormSwitchRow, Section } from '@/components/ui';
import { submitCorrection } from '@/lib/reviews/contributions';
import { createCorrectionSchema, getCorrectionValues } from '@/lib/reviews/forms';

import { CampgroundFormGuard } from './CampgroundFormGuard';
import { ContributionForm } from './ContributionForm';
import { ParkFactsFields } from './ParkFactsFields';

export function CorrectionScreen({ campgroundId }: { campgroundId: string }) {
  const { t } = useTranslation('reviews', { keyPrefix: 'correction' });
  const app = useApp();
  return (
    <CampgroundFormGuard title={t('title')} campgroundId={campgroundId}>
      {(campground) => (
        <ContributionForm
          kind="correction"
          campgroundId={campgroundId}
          title={t('title')}
          subtitle={campground.name}
          submitLabel={t('submit')}
          successMessage={t('success')}
          schema={createCorrectionSchema(campground)}
          getValues={(write) => getCorrectionValues(campground, write?.body)}
          onSubmit={(id, changes) => submitCorrection(app, campground, id, changes)}
        >
          {(form) => (
            <FormProvider {...form}>
              <ParkFactsFields>
                <Section>
                  <FormSwitchRow
                    control={form.control}
                    name="isClosed"
                    title={t('closed')}
                    subtitle={t('closedHint')}
                  />
                </Section>
              </ParkFactsFields>
            </FormProvider>
          )}
        </ContributionForm>
      )}
    </CampgroundFormGuard>
  );
}
