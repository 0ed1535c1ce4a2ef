import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApp, useUser } from '@/components/app/runtimeContext';
import { Button, createStyles, IconButton, ListRow, Text, useToast } from '@/components/ui';
import { getVoice } from '@/lib/guidance/voice';
import { getVoiceRate, saveVoiceRate, VOICE_RATE_RANGE } from '@/lib/guidance/voiceRate';
import { spacing } from '@/lib/theme';
import { roundToDigits } from '@/lib/units';

/** The speech rate, with a spoken sample. It belongs in a `Section`. */
export function VoiceRateRow() {
  const { t } = useTranslation('guidance', { keyPrefix: 'voiceRate' });
  const styles = useStyles();
  const app = useApp();
  const toast = useToast();
  const user = useUser();
  const rate = useStore(app.queue.store, ({ writes }) => getVoiceRate(user, writes));
  const { min, max, step } = VOICE_RATE_RANGE;

  function playSample(): void {
    const voice = getVoice(app);
    voice.clear();
    voice.speakMessage({ text: t('sampleText'), priority: 'normal' });
  }

  function changeRate(change: number): void {
    const newRate = Math.min(max, Math.max(min, roundToDigits(rate + change, 1)));
    saveVoiceRate(app, newRate).catch(() =>
      toast.show({ message: t('saveFailed'), tone: 'error' }),
    );
  }

  return (
    <View>
      <ListRow icon="volume-high-outline" title={t('title')} />
      <View style={styles.controls}>
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            variant="filled"
            label={t('slower')}
            disabled={rate <= min}
            onPress={() => changeRate(-step)}
          />
          <Text variant="figure" align="center" aria-live="polite" style={styles.rate}>
            {t('value', { rate: rate.toFixed(1) })}
          </Text>
          <IconButton
            icon="add"
            variant="filled"
            label={t('faster')}
            disabled={rate >= max}
            onPress={() => changeRate(step)}
          />
        </View>
        <Button
          label={t('sample')}
          icon="play"
          variant="secondary"
          size="small"
          onPress={playSample}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  rate: { minWidth: 60 },
}));
