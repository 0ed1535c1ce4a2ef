import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TitledGroup } from '@/components/campgrounds/TitledGroup';
import { Card, createStyles, FieldError, FormNumberField, Section, Text } from '@/components/ui';
import type { ReviewInput, ReviewValues } from '@/lib/reviews/forms';
import { CARRIERS, DETAIL_SCORES, SCORE_VALUES } from '@/lib/reviews/types';
import { spacing } from '@/lib/theme';

import { StarInput } from '../Stars';
import { CountedTextField } from './CountedTextField';
import { PhotosField } from './PhotosField';
import { SingleChoiceField } from './SingleChoiceField';

interface FieldsProps {
  control: Control<ReviewValues, unknown, ReviewInput>;
}

function OverallField({ control }: FieldsProps) {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'overall' });
  const score = SCORE_VALUES.find((value) => value === field.value);
  return (
    <View style={styles.overallGroup}>
      <Card style={styles.overall}>
        <Text variant="section">{t('review.overallPrompt')}</Text>
        <StarInput
          label={t('scores.overall')}
          size={38}
          value={field.value}
          onChange={field.onChange}
        />
        <Text variant="label" color={score ? 'accentText' : 'textMuted'}>
          {score ? t(`scoreNames.${score}`) : t('review.tapToRate')}
        </Text>
      </Card>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

function ScoreRow({ control, name }: FieldsProps & { name: (typeof DETAIL_SCORES)[number] }) {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  const { field } = useController({ control, name });
  return (
    <View style={styles.scoreRow}>
      <Text variant="support" style={styles.scoreLabel}>
        {t(`scores.${name}`)}
      </Text>
      <StarInput label={t(`scores.${name}`)} value={field.value} onChange={field.onChange} />
    </View>
  );
}

export function ReviewFields({ control }: FieldsProps) {
  const { t } = useTranslation('reviews');
  return (
    <>
      <OverallField control={control} />
      <CountedTextField
        control={control}
        name="text"
        limits="review"
        label={t('review.text')}
        placeholder={t('review.placeholder')}
      />
      <TitledGroup title={t('review.site')} hint={t('review.siteHint')}>
        <Section>
          {DETAIL_SCORES.map((name) => (
            <ScoreRow key={name} control={control} name={name} />
          ))}
        </Section>
      </TitledGroup>
      <SingleChoiceField
        control={control}
        name="towParking"
        isOptional
        label={t('review.towParking')}
        options={[
          { value: true, label: t('review.yes') },
          { value: false, label: t('review.no') },
        ]}
      />
      <TitledGroup title={t('review.internet')}>
        <FormNumberField
          control={control}
          name="downMbps"
          label={t('review.speed')}
          suffix={t('review.speedUnit')}
          hint={t('review.speedHint')}
        />
        <SingleChoiceField
          control={control}
          name="carrier"
          isOptional
          label={t('review.carrier')}
          options={CARRIERS.map((value) => ({ value, label: t(`carriers.${value}`) }))}
        />
      </TitledGroup>
      <Controller
        control={control}
        name="photos"
        render={({ field }) => <PhotosField value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}

const useStyles = createStyles(() => ({
  overallGroup: { gap: 6 },
  overall: { alignItems: 'center', gap: spacing.xs },
  scoreRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 6,
  },
  scoreLabel: { flexGrow: 1, flexBasis: 80, fontWeight: '600' },
}));
