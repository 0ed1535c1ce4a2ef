import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { VoiceRateRow } from '@/components/guidance/VoiceRateRow';
import { Field, Section, SegmentedControl, UnitSystemControl, useSettings } from '@/components/ui';
import { spacing } from '@/lib/theme';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export function SettingsSection() {
  const { t } = useTranslation(['account', 'units']);
  const themePreference = useSettings((state) => state.themePreference);
  const setThemePreference = useSettings((state) => state.setThemePreference);
  return (
    <Section title={t('settings.title')}>
      <Field label={t('units:label')} containerStyle={styles.setting}>
        <UnitSystemControl />
      </Field>
      <Field label={t('settings.theme')} containerStyle={styles.setting}>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={themePreference}
          onChange={setThemePreference}
        />
      </Field>
      <VoiceRateRow />
    </Section>
  );
}

const styles = StyleSheet.create({
  setting: { padding: spacing.lg, paddingTop: spacing.md },
});
