import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, createStyles, Text } from '@/components/ui';
import { spacing } from '@/lib/theme';

const COLLAPSED_LINE_COUNT = 6;
/** Longer text exceeds `COLLAPSED_LINE_COUNT` on a phone. */
const COLLAPSED_LENGTH = 320;

export function ExpandableText({ text }: { text: string }) {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > COLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <View>
      <Text selectable numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isLong && (
        <Button
          label={t(isExpanded ? 'item.readLess' : 'item.readMore')}
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.sm },
}));
