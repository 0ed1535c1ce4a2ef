import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeTripVersion } from '@/lib/trips/describeTrip';
import type { ConflictChoice } from '@/lib/trips/tripEditor';
import type { Trip, TripContent } from '@/lib/trips/types';

import { useAccount } from '../app/account';
import { useUnitSystem } from '../app/browser';
import { LIBRARY_HREF, navigateTo } from '../app/navigation';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { useWorkspace } from './workspaceContext';
import styles from './WorkspacePage.module.css';

function ConflictDialog({ remoteTrip, onClose }: { remoteTrip: Trip | null; onClose: () => void }) {
  const { t } = useTranslation('trips', { keyPrefix: 'conflict' });
  const unitSystem = useUnitSystem();
  const { discardTrip } = useAccount();
  const { trip, editor, draft } = useWorkspace();
  const resolution = useMutation({ mutationFn: editor.resolveConflict });

  function leaveDeleted() {
    navigateTo(LIBRARY_HREF);
    void discardTrip(trip.id);
  }

  function renderVersion(choice: ConflictChoice, content: TripContent, buttonLabel: string) {
    const { summary, stopList } = describeTripVersion(content, unitSystem);
    return (
      <section className={styles.version}>
        <h3 className={styles.versionLabel}>{t(choice)}</h3>
        <strong>{summary}</strong>
        {/* The dialog focuses this first, so that a keystroke meant for the page chooses nothing. */}
        <p tabIndex={0}>{stopList}</p>
        <Button
          label={buttonLabel}
          variant={choice === 'local' ? 'primary' : 'secondary'}
          disabled={resolution.isPending}
          onClick={() => resolution.mutate(choice)}
        />
      </section>
    );
  }

  return (
    <Dialog
      isWide={remoteTrip ? true : undefined}
      title={t(remoteTrip ? 'title' : 'deletedTitle')}
      message={t(remoteTrip ? 'message' : 'deletedMessage')}
      onClose={onClose}
    >
      {resolution.isError && <Notice tone="error" title={t('failed')} />}
      <div className={styles.versions}>
        {renderVersion('local', draft, t(remoteTrip ? 'keepLocal' : 'restore'))}
        {remoteTrip && renderVersion('remote', remoteTrip, t('keepRemote'))}
      </div>
      {!remoteTrip && <Button label={t('leaveDeleted')} variant="plain" onClick={leaveDeleted} />}
    </Dialog>
  );
}

/** Opens the choice at once, and keeps a way back to it after the dialog is closed. */
export function ConflictNotice({ remoteTrip }: { remoteTrip: Trip | null }) {
  const { t } = useTranslation(['trips', 'planner']);
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <Notice
        tone="error"
        title={t('saveError.title')}
        detail={t(remoteTrip ? 'conflict.title' : 'conflict.deletedTitle')}
      >
        <Button size="small" label={t('planner:resolveConflict')} onClick={() => setIsOpen(true)} />
      </Notice>
      {isOpen && <ConflictDialog remoteTrip={remoteTrip} onClose={() => setIsOpen(false)} />}
    </>
  );
}
