import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, StatusView } from '@/components/ui';

/** Shown if the driving screen throws. Guidance runs outside React, and goes on speaking. */
export function NavigationErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation('guidance', { keyPrefix: 'crash' });
  return (
    <View style={useStyles().screen}>
      <StatusView
        kind="error"
        title={t('title')}
        message={t('message')}
        action={{ label: t('action'), onPress: () => void retry() }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
