import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/app/runtimeContext';
import { Button, MapButton, useToast } from '@/components/ui';
import { getVoice } from '@/lib/guidance/voice';
import { floatingShadow, radii, spacing } from '@/lib/theme';

import { ReportButtons } from './ReportButtons';
import { LimitAhead, SpeedPanel } from './SpeedPanel';
import type { Reporting } from './useReporting';

function MuteButton() {
  const { t } = useTranslation('guidance', { keyPrefix: 'controls' });
  const toast = useToast();
  const voice = getVoice(useApp());
  const isMuted = useStore(voice.store, (state) => state.isMuted);

  function toggleVoice(): void {
    voice.setMuted(!isMuted);
    if (!isMuted) toast.show({ message: t('muted') });
  }

  return (
    <MapButton
      size="driving"
      icon={isMuted ? 'volume-mute' : 'volume-high'}
      label={t(isMuted ? 'unmute' : 'mute')}
      isActive={isMuted}
      onPress={toggleVoice}
    />
  );
}

interface MapControlsProps {
  isDriving: boolean;
  isFollowing: boolean;
  reporting: Reporting;
  onRecenter: () => void;
}

/** The gauges and buttons that float over the bottom of the map, clear of the road ahead. */
export function MapControls({ isDriving, isFollowing, reporting, onRecenter }: MapControlsProps) {
  const { t } = useTranslation('guidance', { keyPrefix: 'controls' });
  return (
    <View style={styles.controls}>
      <View style={styles.column}>
        {!isFollowing && (
          <Button
            label={t('recenter')}
            icon="navigate"
            variant="secondary"
            size="large"
            style={styles.recenter}
            onPress={onRecenter}
          />
        )}
        {isDriving && isFollowing && <LimitAhead />}
        {isDriving && <SpeedPanel />}
      </View>
      {isDriving && (
        <View style={[styles.column, styles.rightColumn]}>
          <MuteButton />
          <ReportButtons {...reporting} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, pointerEvents: 'box-none' },
  column: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  rightColumn: { right: 0, alignItems: 'flex-end' },
  recenter: { borderRadius: radii.pill, boxShadow: floatingShadow },
});
