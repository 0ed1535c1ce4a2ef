import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTrailSignOutline } from 'react-icons/io5';

import type { TripEditor } from '@/lib/trips/tripEditor';
import type { Trip } from '@/lib/trips/types';

import { useTrips } from '../app/account';
import { LIBRARY_HREF, navigateTo } from '../app/navigation';
import { TopBar } from '../app/TopBar';
import { Itinerary } from '../itinerary/Itinerary';
import { StopSearch } from '../itinerary/StopSearch';
import { PlannerMap } from '../map/PlannerMap';
import { Button } from '../ui/Button';
import { LoadFailure } from '../ui/LoadFailure';
import { EmptyState } from '../ui/Notice';
import { Wordmark } from '../ui/Wordmark';
import { TripNotices } from './TripNotices';
import { TripSettings } from './TripSettings';
import { TripTotals } from './TripTotals';
import { useWorkspaceState, WorkspaceContext } from './workspaceContext';
import { WorkspaceHeader } from './WorkspaceHeader';
import styles from './WorkspacePage.module.css';

/** Ctrl+Z and Ctrl+Shift+Z or Ctrl+Y, except while they apply to text that is being typed. */
function useUndoShortcuts(editor: TripEditor, isEnabled: boolean) {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent) {
      const key = event.key.toLowerCase();
      if (!isEnabled || !(event.ctrlKey || event.metaKey) || !['z', 'y'].includes(key)) return;
      if (event.target instanceof Element && event.target.closest('[data-typing], dialog')) return;
      event.preventDefault();
      if (key === 'y' || event.shiftKey) editor.redo();
      else editor.undo();
    }
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  }, [editor, isEnabled]);
}

function Workspace({ trip }: { trip: Trip }) {
  const { t } = useTranslation('planner');
  const workspace = useWorkspaceState(trip);
  useUndoShortcuts(workspace.editor, workspace.isEditable);
  return (
    <WorkspaceContext value={workspace}>
      <title>{t('pageTitle', { name: workspace.draft.name })}</title>
      <div className={styles.page}>
        <WorkspaceHeader />
        <main className={styles.columns}>
          <div className={styles.panel}>
            <div className={styles.controls}>
              <TripSettings />
              {workspace.isEditable && <StopSearch />}
            </div>
            <div className={styles.scrollArea}>
              <TripNotices />
              <Itinerary />
            </div>
            <TripTotals />
          </div>
          <PlannerMap />
        </main>
      </div>
    </WorkspaceContext>
  );
}

export default function WorkspacePage({ tripId }: { tripId: string }) {
  const { t } = useTranslation('trips', { keyPrefix: 'notFound' });
  const { trips, error, isFetching, refetch } = useTrips();
  const trip = trips?.find(({ id }) => id === tripId);
  if (trip) return <Workspace trip={trip} />;
  return (
    <div className={styles.page}>
      <TopBar>
        <a href={LIBRARY_HREF}>
          <Wordmark />
        </a>
      </TopBar>
      {!isFetching && error && <LoadFailure onRetry={refetch} />}
      {!isFetching && !error && (
        <EmptyState icon={IoTrailSignOutline} title={t('title')} message={t('message')}>
          <Button label={t('action')} variant="primary" onClick={() => navigateTo(LIBRARY_HREF)} />
        </EmptyState>
      )}
    </div>
  );
}
