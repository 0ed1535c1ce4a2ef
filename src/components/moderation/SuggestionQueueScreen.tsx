import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApp } from '@/components/app/runtimeContext';
import { Banner, Card, createStyles, Text, useIsTextCrowded, useUnitSystem } from '@/components/ui';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/campgrounds/describeCampground';
import { listSuggestedFacts } from '@/lib/moderation/describeItems';
import type { PendingSuggestion } from '@/lib/moderation/types';
import { spacing } from '@/lib/theme';

import { LocationButton, ParkButton } from './CardLinks';
import { CardHeader, CardInset } from './CardParts';
import { DecisionButtons } from './DecisionButtons';
import { QueueScreen } from './QueueScreen';
import { useModerationAction } from './useModerationAction';
import { useModerationQueue } from './useModerationQueue';

function SubjectButton({ campground, name, lat, lng }: PendingSuggestion) {
  if (campground) return <ParkButton campgroundId={campground.id} />;
  return lat !== null && lng !== null && <LocationButton label={name} position={{ lat, lng }} />;
}

function SuggestionCard({ suggestion }: { suggestion: PendingSuggestion }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'suggestions' });
  const styles = useStyles();
  const isTextCrowded = useIsTextCrowded();
  const { api } = useApp();
  const { id, campground, sender, note, nearbyParkName } = suggestion;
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
        trailing={<SubjectButton {...suggestion} />}
      />
      {note !== '' && <Text>{note}</Text>}
      {suggestion.isClosed && <Banner tone="warning" message={t('closed')} />}
      {nearbyParkName !== null && (
        <Banner tone="warning" message={t('possibleDuplicate', { name: nearbyParkName })} />
      )}
      {facts.length > 0 && (
        <CardInset>
          {facts.map(({ label, value }) => (
            <View key={label} style={styles.fact}>
              <Text
                variant="support"
                color="textSecondary"
                style={isTextCrowded ? styles.stackedLabel : styles.label}
              >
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
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  label: { flex: 1 },
  stackedLabel: { flexBasis: '100%' },
  value: { flex: 2, minWidth: 0, fontWeight: '600' },
}));
