import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApp } from '@/components/app/runtimeContext';
import { Badge, Card, createStyles, Text } from '@/components/ui';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/campgrounds/describeCampground';
import { groupReasons } from '@/lib/moderation/describeItems';
import type { ModerationCase } from '@/lib/moderation/types';
import { radii, spacing } from '@/lib/theme';

import { ParkButton } from './CardLinks';
import { CardActions, CardButton, CardHeader, CardInset, CardStatusRow } from './CardParts';
import { bindDecision } from './DecisionButtons';
import { QueueScreen } from './QueueScreen';
import { useModerationAction } from './useModerationAction';
import { useModerationQueue } from './useModerationQueue';

const LISTED_STATES = ['open', 'hidden'] as const;

function CaseCard({ item }: { item: ModerationCase }) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const { api } = useApp();
  const { id, overall, reasons, thumbnailUris } = item;
  const isOpen = item.state === 'open';
  const mutation = useModerationAction({
    send: (decision: Schemas['CaseDecision']) =>
      api.post('/moderation/cases/{id}/decision', { path: { id }, body: { decision } }),
    describeSuccess: (decision) => t(isOpen ? `cases.done.${decision}` : 'cases.restored'),
  });

  return (
    <Card accessibilityLabel={item.campgroundName}>
      <CardHeader
        icon={overall === null ? 'bulb-outline' : 'star-outline'}
        title={item.campgroundName}
        subtitle={joinDetails([
          overall === null ? t('cases.tip') : t('cases.review', { stars: overall }),
          item.authorName ?? t('deletedAuthor'),
        ])}
        trailing={<ParkButton campgroundId={item.campgroundId} />}
      />
      <Text>{item.text}</Text>
      {thumbnailUris.length > 0 && (
        <View style={styles.photos}>
          {thumbnailUris.map((uri, index) => (
            <Image
              key={index}
              source={{ uri }}
              accessible
              accessibilityLabel={t('cases.photo', { number: index + 1 })}
              cachePolicy="none"
              contentFit="contain"
              style={styles.photo}
            />
          ))}
        </View>
      )}
      <CardInset>
        <CardStatusRow>
          <Text variant="label" color="textSecondary">
            {t('cases.flagCount', { count: reasons.length })}
          </Text>
          {item.status === 'hidden' ? (
            <Badge label={t('cases.hiddenBadge')} tone="error" icon="eye-off-outline" />
          ) : (
            <Badge label={t('cases.visibleBadge')} tone="warning" icon="eye-outline" />
          )}
        </CardStatusRow>
        {groupReasons(reasons).map((reason) => (
          <Text key={reason} variant="support">
            {reason}
          </Text>
        ))}
      </CardInset>
      <CardActions>
        {isOpen && (
          <CardButton
            label={t(item.status === 'hidden' ? 'cases.keepHidden' : 'cases.hide')}
            variant="destructive"
            {...bindDecision(mutation, 'hide')}
          />
        )}
        <CardButton
          label={t(isOpen ? 'approve' : 'cases.restore')}
          icon="checkmark"
          {...bindDecision(mutation, 'approve')}
        />
      </CardActions>
    </Card>
  );
}

export function CaseQueueScreen() {
  const { t } = useTranslation('moderation');
  const { api } = useApp();
  const [state, setState] = useState<(typeof LISTED_STATES)[number]>('open');
  const queue = useModerationQueue(['cases', state], (cursor) =>
    api.get('/moderation/cases', { query: { state, cursor } }),
  );
  const options = LISTED_STATES.map((value) => ({ value, label: t(`cases.states.${value}`) }));
  return (
    <QueueScreen
      title={t('cases.title')}
      queue={queue}
      stateFilter={{ options, value: state, onChange: setState }}
      renderItem={(item) => <CaseCard item={item} />}
      emptyTitle={t(`cases.empty.${state}`)}
      emptyMessage={t(`cases.emptyMessage.${state}`)}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: {
    width: '48%',
    aspectRatio: 4 / 3,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
