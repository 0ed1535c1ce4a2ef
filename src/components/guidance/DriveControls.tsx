import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/app/runtimeContext';
import { TRAFFIC_ICONS } from '@/components/traffic/trafficIcons';
import { MapButton, useToast } from '@/components/ui';
import type { ReportLocation } from '@/lib/guidance/reports';
import { getVoice } from '@/lib/guidance/voice';
import { spacing } from '@/lib/theme';

import { ReportSheet } from './ReportSheet';
import { useReporting } from './useReporting';

/** The buttons that float over the map: voice, and the two ways to report. */
export function DriveControls() {
  const { t } = useTranslation(['guidance', 'traffic']);
  const toast = useToast();
  const voice = getVoice(useApp());
  const isMuted = useStore(voice.store, (state) => state.isMuted);
  const { captureLocation, submitReport } = useReporting();
  // Captured when the sheet opens: by the time of the choice the RV is far past the spot.
  const [reportLocation, setReportLocation] = useState<ReportLocation | null>(null);

  function toggleVoice(): void {
    voice.setMuted(!isMuted);
    if (!isMuted) toast.show({ message: t('controls.muted') });
  }

  function reportLowClearance(): void {
    const location = captureLocation();
    if (location) void submitReport('height', location);
  }

  return (
    <View style={styles.column}>
      <MapButton
        size="driving"
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        label={t(isMuted ? 'controls.unmute' : 'controls.mute')}
        isActive={isMuted}
        onPress={toggleVoice}
      />
      <MapButton
        size="driving"
        icon={TRAFFIC_ICONS.height}
        label={t('traffic:report.lowClearance')}
        onPress={reportLowClearance}
      />
      <MapButton
        size="driving"
        icon="mci:alert-plus-outline"
        label={t('traffic:report.open')}
        onPress={() => setReportLocation(captureLocation())}
      />
      {reportLocation && (
        <ReportSheet
          onClose={() => setReportLocation(null)}
          onSelect={(kind) => {
            setReportLocation(null);
            void submitReport(kind, reportLocation);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Under a tall card on a small phone the buttons wrap into a second column.
  column: {
    alignSelf: 'stretch',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
