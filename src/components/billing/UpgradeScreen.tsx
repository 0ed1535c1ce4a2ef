import { format } from 'date-fns';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPro, useUser } from '@/components/app/runtimeContext';
import { Banner, Button, Screen, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import type { BillingOutcome, Plan } from '@/lib/services/billing';
import { radii, type Tone } from '@/lib/theme';

import { BenefitList } from './BenefitList';
import { PlanPicker } from './PlanPicker';
import { ProHero } from './ProHero';
import { useBilling } from './useBilling';

interface UpgradeScreenProps {
  /** The Trips tab shows this screen in its own frame. */
  variant?: 'stack' | 'tab';
  title?: string;
}

const OUTCOME_TONES: Record<BillingOutcome, Tone> = {
  succeeded: 'success',
  cancelled: 'neutral',
  pending: 'warning',
  failed: 'error',
  unavailable: 'warning',
  nothingToRestore: 'neutral',
  usedByOtherAccount: 'error',
};

function OutcomeBanner({ outcome }: { outcome: BillingOutcome }) {
  const { t } = useTranslation('billing');
  return (
    <Banner
      tone={OUTCOME_TONES[outcome]}
      title={t(`outcomes.${outcome}.title`)}
      message={t(`outcomes.${outcome}.message`)}
    />
  );
}

function useExpiryDate(): string | null {
  const { proExpiresAt } = useUser();
  return proExpiresAt && format(proExpiresAt, 'PP');
}

function MemberScreen(frame: Required<UpgradeScreenProps>) {
  const { t } = useTranslation('billing');
  const date = useExpiryDate();
  const footer = <Button label={t('member.action')} onPress={() => router.navigate('/trips')} />;
  return (
    <Screen {...frame} footer={footer}>
      <ProHero title={t('member.headline')} />
      <Banner tone="success" title={t('member.title', { date })} message={t('member.message')} />
      <BenefitList />
    </Screen>
  );
}

function OfferScreen(frame: Required<UpgradeScreenProps>) {
  const { t } = useTranslation(['billing', 'ui']);
  const { status, outcome, isPurchasing, isRestoring, purchase, restore } = useBilling();
  const [chosenPlan, setChosenPlan] = useState<Plan>();
  const date = useExpiryDate();
  const plans = status.data?.plans ?? [];
  const plan = chosenPlan ?? plans.at(0);

  const footer = plan && (
    <>
      {outcome && <OutcomeBanner outcome={outcome} />}
      <Button
        label={t(`plans.${plan.period}.action`, { price: plan.price })}
        onPress={() => purchase(plan.productId)}
        isLoading={isPurchasing}
        disabled={isRestoring}
      />
    </>
  );

  return (
    <Screen {...frame} footer={footer}>
      <ProHero title={t('headline')} />
      {date && (
        <Banner
          tone="warning"
          title={t('expired.title', { date })}
          message={t('expired.message')}
        />
      )}
      <BenefitList />
      {status.isPending && (
        <SkeletonGroup>
          <Skeleton height={80} radius={radii.md} />
        </SkeletonGroup>
      )}
      {status.isError && !plan && (
        <Banner
          tone="warning"
          title={t('loadFailed.title')}
          message={t('loadFailed.message')}
          action={{ label: t('ui:retry'), onPress: () => status.refetch() }}
        />
      )}
      {status.isSuccess && !plan && <OutcomeBanner outcome="unavailable" />}
      {plan && (
        <>
          <PlanPicker plans={plans} selectedPlan={plan} onSelect={setChosenPlan} />
          <Text variant="meta" color="textMuted" align="center">
            {t('renewalTerms')}
          </Text>
          <Button
            label={t('restore')}
            variant="plain"
            onPress={restore}
            isLoading={isRestoring}
            disabled={isPurchasing}
          />
        </>
      )}
    </Screen>
  );
}

export function UpgradeScreen({ variant = 'stack', title }: UpgradeScreenProps) {
  const { t } = useTranslation('billing');
  const frame = { variant, title: title ?? t('title') };
  return useIsPro() ? <MemberScreen {...frame} /> : <OfferScreen {...frame} />;
}
