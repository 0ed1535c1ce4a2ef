import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, ModalSheet, Text, useUnitSystem } from '@/components/ui';
import { describeTripVersion } from '@/lib/trips/describeTrip';
import type { ConflictChoice } from '@/lib/trips/tripEditor';
import type { Trip, TripContent } from '@/lib/trips/types';

interface ConflictSheetProps {
  draft: TripContent;
  remoteTrip: Trip | null;
  onChoose: (choice: ConflictChoice) => Promise<void>;
  onLeaveDeleted: () => void;
  onClose: () => void;
}

export function ConflictSheet(props: ConflictSheetProps) {
  const { draft, remoteTrip, onChoose, onLeaveDeleted, onClose } = props;
  const { t } = useTranslation('trips', { keyPrefix: 'conflict' });
  const unitSystem = useUnitSystem();
  const resolution = useMutation({ mutationFn: onChoose });

  function renderVersion(choice: ConflictChoice, content: TripContent, buttonLabel: string) {
    const { summary, stopList } = describeTripVersion(content, unitSystem);
    return (
      <Card accessibilityLabel={t(choice)}>
        <Text variant="eyebrow" color="accentText">
          {t(choice)}
        </Text>
        <Text variant="card">{summary}</Text>
        <Text variant="support" color="textSecondary">
          {stopList}
        </Text>
        <Button
          label={buttonLabel}
          variant={choice === 'local' ? 'primary' : 'secondary'}
          disabled={resolution.isPending}
          isLoading={resolution.isPending && resolution.variables === choice}
          onPress={() => resolution.mutate(choice)}
        />
      </Card>
    );
  }

  return (
    <ModalSheet isVisible title={t(remoteTrip ? 'title' : 'deletedTitle')} onClose={onClose}>
      <Text color="textSecondary">{t(remoteTrip ? 'message' : 'deletedMessage')}</Text>
      {resolution.isError && <Banner tone="error" message={t('failed')} />}
      {renderVersion('local', draft, t(remoteTrip ? 'keepLocal' : 'restore'))}
      {remoteTrip ? (
        renderVersion('remote', remoteTrip, t('keepRemote'))
      ) : (
        <Button label={t('leaveDeleted')} variant="plain" onPress={onLeaveDeleted} />
      )}
    </ModalSheet>
  );
}
