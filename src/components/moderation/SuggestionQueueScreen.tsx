import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApp } from '@/components/app/runtimeContext';
import { Banner, Card, createStyles, IconButton, Text, useUnitSystem } from '@/components/ui';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/campgrounds/describeCampground';
import { listSuggestedFacts } from '@/lib/moderation/describeItems';
import type { PendingSuggestion } from '@/lib/moderation/types';
import { spacing } from '@/lib/theme';

import { CardHeader, CardInset, DecisionButtons } from './CardParts';
import { QueueScreen } from './QueueScreen';
import { useModerationAction } from './useModerationAction';
import { useModerationQueue } from './useModerationQueue';

function openSubject({ campground, name, lat, lng }: PendingSuggestion) {
  router.push(
    campground
      ? `/campgrounds/${campground.id}`
      : { pathname: '/moderation/location', params: { label: name, lat, lng } },
  );
}

function SuggestionCard({ suggestion }: { suggestion: PendingSuggestion }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'suggestions' });
  const styles = useStyles();
  const { api } = useApp();
  const { id, campground, sender, note } = suggestion;
  const name = campground?.name ?? suggestion.name;
  const facts = listSuggestedFacts(suggestion, useUnitSystem());
  const mutation = useModerationAction({
    send: (decision: Schemas['SubmissionDecision']) =>
      api.post('/moderation/suggestions/{id}/decision', { path: { id }, body: { decision } }),
    describeSuccess: (decision) => t(`done.${decision}`),
  });

  return (
    <Card accessibilityLabel={name}>
      <CardHeader
        icon={campground ? 'create-outline' : 'add-circle-outline'}
        title={name}
        subtitle={joinDetails([t(campground ? 'correction' : 'newPark'), sender.displayName])}
        trailing={
          <IconButton
            icon={campground ? 'open-outline' : 'map-outline'}
            variant="filled"
            label={t(campground ? 'openPark' : 'showOnMap')}
            onPress={() => openSubject(suggestion)}
          />
        }
      />
      {note !== '' && <Text>{note}</Text>}
      {suggestion.isClosed && <Banner tone="warning" message={t('closed')} />}
      {facts.length > 0 && (
        <CardInset>
          {facts.map(({ label, value }) => (
            <View key={label} style={styles.fact}>
              <Text variant="support" color="textSecondary" style={styles.label}>
                {label}
              </Text>
              <Text variant="support" selectable style={styles.value}>
                {value}
              </Text>
            </View>
          ))}
        </CardInset>
      )}
      <DecisionButtons mutation={mutation} />
    </Card>
  );
}

export function SuggestionQueueScreen() {
  const { t } = useTranslation('moderation', { keyPrefix: 'suggestions' });
  const { api } = useApp();
  const queue = useModerationQueue(['suggestions'], (cursor) =>
    api.get('/moderation/suggestions', { query: { cursor } }),
  );
  return (
    <QueueScreen
      title={t('title')}
      queue={queue}
      renderItem={(suggestion) => <SuggestionCard suggestion={suggestion} />}
      emptyTitle={t('empty')}
      emptyMessage={t('emptyMessage')}
    />
  );
}

const useStyles = createStyles(() => ({
  fact: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xxs },
  label: { flex: 1 },
  value: { flex: 2, minWidth: 0, fontWeight: '600' },
}));
