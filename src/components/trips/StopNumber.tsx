import { View } from 'react-native';

import { createStyles, Text } from '@/components/ui';
import { radii } from '@/lib/theme';

export const STOP_NUMBER_SIZE = 28;

export function StopNumber({ index }: { index: number }) {
  return (
    <View style={useStyles().circle}>
      <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.3}>
        {index + 1}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: STOP_NUMBER_SIZE,
    height: STOP_NUMBER_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
