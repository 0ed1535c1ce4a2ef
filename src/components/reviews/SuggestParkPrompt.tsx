import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import { createStyles, ListRow, Section } from '@/components/ui';
import { selectWrites } from '@/lib/reviews/contributions';
import { spacing } from '@/lib/theme';

import { openQueuedWrite } from './openQueuedWrite';
import { WriteStatusBadge } from './WriteStatus';

/** The way to suggest a park, with the suggestions that are still queued. */
export function SuggestParkPrompt() {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const suggestions = selectWrites(useQueuedWrites(), 'suggestion');
  return (
    <View style={styles.container}>
      <Section>
        {suggestions.map((write) => (
          <ListRow
            key={write.id}
            title={write.title}
            badge={<WriteStatusBadge write={write} />}
            onPress={write.failure ? () => openQueuedWrite(write) : undefined}
          />
        ))}
        <ListRow
          icon="add"
          tone="accent"
          title={t('actions.suggestPark')}
          subtitle={t('list.missingPark')}
          onPress={() => router.push('/campgrounds/suggest')}
        />
      </Section>
    </View>
  );
}

const useStyles = createStyles(() => ({ container: { marginTop: spacing.md } }));
