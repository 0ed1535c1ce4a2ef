import { useTranslation } from 'react-i18next';

import { describeSaveError } from '@/lib/trips/describeTrip';

import { useAccount } from '../app/account';
import { Button } from '../ui/Button';
import { ExpiredNotice } from '../ui/ExpiredNotice';
import { Notice } from '../ui/Notice';
import { ConflictNotice } from './ConflictNotice';
import { useWorkspace } from './workspaceContext';

/** Problems that concern the whole trip. Those of one leg are in the itinerary. */
export function TripNotices() {
  const { t } = useTranslation(['trips', 'planner', 'ui']);
  const { user } = useAccount();
  const { editor, editorState, isEditable, routeQuery, legs } = useWorkspace();
  const { saveError, isSaving, conflict } = editorState;
  const failedLegCount = legs.filter((leg) => leg.status === 'failed').length;
  return (
    <>
      {!isEditable && <ExpiredNotice />}
      {conflict && <ConflictNotice remoteTrip={conflict.remoteTrip} />}
      {saveError !== null && (
        <Notice tone="error" title={t('saveError.title')} detail={describeSaveError(saveError)}>
          <Button size="small" label={t('ui:retry')} isLoading={isSaving} onClick={editor.save} />
        </Notice>
      )}
      {user.activeRvId === null && (
        <Notice tone="warning" title={t('planner:noRv.title')} detail={t('planner:noRv.message')} />
      )}
      {routeQuery.isError && legs.some((leg) => leg.status === 'pending') && (
        <Notice tone="error" title={t('routeFailed.title')} detail={t('routeFailed.message')}>
          <Button size="small" label={t('ui:retry')} onClick={() => routeQuery.refetch()} />
        </Notice>
      )}
      {failedLegCount > 0 && (
        <Notice
          tone="error"
          title={t('failedLegs.title', { count: failedLegCount })}
          detail={t('failedLegs.message')}
        />
      )}
    </>
  );
}
