import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsPro } from '@/components/app/runtimeContext';
import {
  Banner,
  Button,
  type ButtonProps,
  Card,
  createStyles,
  ProgressBar,
  Text,
  useIsTextCrowded,
} from '@/components/ui';
import { describeFailure, type PackStatus } from '@/lib/packs/packStatus';
import { spacing } from '@/lib/theme';

import type { Pack } from './usePack';

const STATUS_COLORS: Partial<Record<PackStatus, 'successText' | 'warningText'>> = {
  ready: 'successText',
  outdated: 'warningText',
};

function usePackButtons({ status, canDownload, start, pause, cancel }: Pack): ButtonProps[] {
  const { t } = useTranslation('packs');
  const isPro = useIsPro();
  const createStartButton = (action: 'download' | 'update' | 'resume' | 'retry'): ButtonProps =>
    isPro
      ? {
          label: t(`action.${action}`),
          icon: 'download-outline',
          disabled: !canDownload,
          onPress: start,
        }
      : { label: t('action.upgrade'), onPress: () => router.push('/upgrade') };
  const cancelButton: ButtonProps = { label: t('action.cancel'), onPress: cancel };

  switch (status) {
    case 'none':
      return [createStartButton('download')];
    case 'outdated':
      return [createStartButton('update')];
    case 'preparing':
    case 'downloading':
      return [{ label: t('action.pause'), icon: 'pause', onPress: pause }, cancelButton];
    case 'paused':
      return [createStartButton('resume'), cancelButton];
    case 'failed':
      return [createStartButton('retry'), cancelButton];
    case 'ready':
      return [];
  }
}

/** The system suspends a download when the screen locks. */
function KeepOpenNote() {
  const { t } = useTranslation('packs');
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Text variant="meta" color="textMuted">
      {t('keepOpen')}
    </Text>
  );
}

interface PackCardProps {
  pack: Pack;
  title: string;
  leading: ReactNode;
  trailing?: ReactNode;
}

export function PackCard({ pack, title, leading, trailing }: PackCardProps) {
  const { t } = useTranslation('packs');
  const styles = useStyles();
  const isTextCrowded = useIsTextCrowded();
  const buttons = usePackButtons(pack);
  const { status, description, failure, packs } = pack;
  const partial = packs?.partial;
  const isWaiting = failure?.reason === 'connection' || failure?.reason === 'cellular';
  return (
    <Card testID="pack-card">
      <View style={styles.row}>
        {!isTextCrowded && leading}
        <View style={styles.body}>
          <Text variant="card">{title}</Text>
          <Text variant="support" color={STATUS_COLORS[status] ?? 'textSecondary'}>
            {description}
          </Text>
        </View>
        {trailing}
      </View>
      {partial && (
        <ProgressBar
          label={t('progress')}
          value={partial.verifiedBytes / partial.sizeBytes}
          tone={status === 'downloading' ? 'accent' : 'neutral'}
        />
      )}
      {(status === 'preparing' || status === 'downloading') && <KeepOpenNote />}
      {failure && (
        <Banner tone={isWaiting ? 'warning' : 'error'} message={describeFailure(failure)} />
      )}
      {buttons.length > 0 && (
        <View style={styles.buttons}>
          {buttons.map((button) => (
            <Button key={button.label} variant="secondary" style={styles.button} {...button} />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1, gap: spacing.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
