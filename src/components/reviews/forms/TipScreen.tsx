import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { submitTip } from '@/lib/reviews/contributions';
import { getTipValues, tipSchema, type TipValues } from '@/lib/reviews/forms';
import { TIP_CATEGORIES } from '@/lib/reviews/types';

import { TIP_APPEARANCES } from '../TipCard';
import { CampgroundFormGuard } from './CampgroundFormGuard';
import { ContributionForm } from './ContributionForm';
import { CountedTextField } from './CountedTextField';
import { SingleChoiceField } from './SingleChoiceField';

function TipFields({ control }: { control: Control<TipValues> }) {
  const { t } = useTranslation('reviews');
  const category = useWatch({ control, name: 'category' });
  const options = TIP_CATEGORIES.map((value) => ({
    value,
    label: t(`tipCategories.${value}`),
    icon: TIP_APPEARANCES[value].icon,
  }));
  return (
    <>
      <SingleChoiceField
        control={control}
        name="category"
        label={t('tip.category')}
        options={options}
      />
      <CountedTextField
        control={control}
        name="text"
        limits="tip"
        label={t('tip.text')}
        placeholder={t(`tip.placeholders.${category}`)}
      />
    </>
  );
}

export function TipScreen({ campgroundId }: { campgroundId: string }) {
  const { t } = useTranslation('reviews', { keyPrefix: 'tip' });
  const app = useApp();
  return (
    <CampgroundFormGuard title={t('title')} campgroundId={campgroundId}>
      {(campground) => (
        <ContributionForm
          kind="tip"
          campgroundId={campgroundId}
          title={t('title')}
          subtitle={campground.name}
          submitLabel={t('submit')}
          successMessage={t('success')}
          schema={tipSchema}
          getValues={(write) => getTipValues(write?.body)}
          onSubmit={(id, tip) => submitTip(app, campground, id, tip)}
        >
          {({ control }) => <TipFields control={control} />}
        </ContributionForm>
      )}
    </CampgroundFormGuard>
  );
}
