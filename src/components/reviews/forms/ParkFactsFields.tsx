import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmenityChips, DiscountChips } from '@/components/campgrounds/ChoiceChips';
import { SiteLengthStepper } from '@/components/campgrounds/SiteLengthStepper';
import { TitledGroup } from '@/components/campgrounds/TitledGroup';
import { Section, Text } from '@/components/ui';
import type { ParkFactsValues } from '@/lib/reviews/forms';

import { CountedTextField } from './CountedTextField';

/** The fields that a suggestion and a correction share. `children` go above the note. */
export function ParkFactsFields({ children }: { children: ReactNode }) {
  const { t } = useTranslation('reviews', { keyPrefix: 'facts' });
  const { control } = useFormContext<ParkFactsValues>();
  const { field: siteLength } = useController({ control, name: 'maxSiteLengthM' });
  const { field: amenities } = useController({ control, name: 'amenities' });
  const { field: discounts } = useController({ control, name: 'discounts' });
  return (
    <>
      <Section>
        <SiteLengthStepper
          label={t('siteLength')}
          value={siteLength.value}
          onChange={siteLength.onChange}
        />
      </Section>
      <TitledGroup title={t('amenities')}>
        <AmenityChips
          label={t('amenities')}
          value={amenities.value}
          onChange={amenities.onChange}
        />
      </TitledGroup>
      <TitledGroup title={t('discounts')}>
        <DiscountChips
          label={t('discounts')}
          value={discounts.value}
          onChange={discounts.onChange}
        />
      </TitledGroup>
      {children}
      <CountedTextField control={control} name="note" limits="note" label={t('note')} />
      <Text variant="support" color="textMuted">
        {t('moderated')}
      </Text>
    </>
  );
}
