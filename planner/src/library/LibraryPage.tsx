import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoLockClosedOutline, IoTrailSignOutline } from 'react-icons/io5';

import { createTripContent } from '@/lib/trips/tripContent';

import { useIsPro, useTrips } from '../app/account';
import { TopBar } from '../app/TopBar';
import { Button } from '../ui/Button';
import { ExpiredNotice } from '../ui/ExpiredNotice';
import { Landscape, WELCOME_SCENE } from '../ui/Landscape';
import { LoadFailure } from '../ui/LoadFailure';
import { EmptyState } from '../ui/Notice';
import { Wordmark } from '../ui/Wordmark';
import { ImportButton } from './ImportButton';
import styles from './LibraryPage.module.css';
import { TripCard } from './TripCard';
import { useTripCreation } from './useTripCreation';

const SKELETON_KEYS = [0, 1, 2];

function CreationActions() {
  const { t } = useTranslation('trips');
  const creation = useTripCreation();
  return (
    <>
      <ImportButton />
      <Button
        icon={IoAdd}
        label={t('newTrip')}
        variant="primary"
        isLoading={creation.isPending}
        onClick={() => creation.mutate(createTripContent(t('untitled')))}
      />
    </>
  );
}

function WelcomeCard({ children }: { children: ReactNode }) {
  return (
    <div className={styles.welcome}>
      <Landscape subject={WELCOME_SCENE} className={styles.welcomeScene} />
      {children}
    </div>
  );
}

function LibraryContent() {
  const { t } = useTranslation('planner', { keyPrefix: 'library' });
  const isPro = useIsPro();
  const { trips, error, refetch } = useTrips();

  if (!trips && error) return <LoadFailure onRetry={refetch} />;
  if (trips?.length === 0 && !isPro) {
    return (
      <WelcomeCard>
        <EmptyState icon={IoLockClosedOutline} title={t('proTitle')} message={t('proMessage')} />
      </WelcomeCard>
    );
  }
  if (trips?.length === 0) {
    return (
      <WelcomeCard>
        <EmptyState icon={IoTrailSignOutline} title={t('emptyTitle')} message={t('emptyMessage')}>
          <CreationActions />
        </EmptyState>
      </WelcomeCard>
    );
  }
  return (
    <>
      <div className={styles.heading}>
        <h1>{t('title')}</h1>
        {isPro && trips && <CreationActions />}
      </div>
      {!isPro && trips && <ExpiredNotice />}
      <ul className={styles.grid} aria-busy={!trips}>
        {trips?.map((trip) => <TripCard key={trip.id} trip={trip} />) ??
          SKELETON_KEYS.map((key) => <li key={key} className={styles.skeleton} />)}
      </ul>
    </>
  );
}

export function LibraryPage() {
  return (
    <div className={styles.page}>
      <TopBar>
        <Wordmark />
      </TopBar>
      <main className={styles.content}>
        <LibraryContent />
      </main>
    </div>
  );
}
