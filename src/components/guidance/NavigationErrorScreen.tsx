import { type ErrorBoundaryProps, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, StatusView } from '@/components/ui';

import { useGuidance } from './useGuidance';

/** Shown if the driving screen throws. Guidance runs outside React, and goes on speaking. */
export function NavigationErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation('guidance');
  const guidance = useGuidance();

  function endDrive(): void {
    guidance.endDrive();
    router.dismissTo('/');
  }

  return (
    <View style={useStyles().screen}>
      <StatusView
        kind="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: () => void retry() }}
        secondaryAction={{ label: t('controls.end'), onPress: endDrive }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
