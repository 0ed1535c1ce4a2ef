import { format } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApp } from '@/components/app/runtimeContext';
import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import { Badge, Card, createStyles, IconButton, Text } from '@/components/ui';
import type { Schemas } from '@/lib/api/types';
import { selectWrites } from '@/lib/reviews/contributions';
import type { OverlaidItem } from '@/lib/reviews/overlays';
import type { Review, Tip } from '@/lib/reviews/types';
import { spacing } from '@/lib/theme';

import { FlagSheet } from './forms/FlagSheet';
import { WriteFailureActions, WriteStatusBadge } from './WriteStatus';

function FlagButton({
  targetType,
  targetId,
}: Pick<Schemas['FlagRequest'], 'targetType' | 'targetId'>) {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isQueued = selectWrites(useQueuedWrites(), 'flag').some(
    ({ body, failure }) => body.targetId === targetId && failure === null,
  );
  return (
    <>
      {isQueued ? (
        <Badge tone="warning" icon="time-outline" label={t('item.reportPending')} />
      ) : (
        <IconButton
          icon="flag-outline"
          color="textMuted"
          label={t(`item.report.${targetType}`)}
          onPress={() => setIsOpen(true)}
          style={styles.flagButton}
        />
      )}
      {isOpen && (
        <FlagSheet targetType={targetType} targetId={targetId} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

interface ContributionCardProps extends OverlaidItem<Review | Tip> {
  type: Schemas['FlagTargetType'];
  /** The avatar or icon. */
  leading: ReactNode;
  /** Replaces the author's name as the title, and moves that to the second line. */
  title?: string;
  children: ReactNode;
}

/** The frame of a review or tip: its author, date, queue status and report button. */
export function ContributionCard({
  type,
  item,
  write,
  leading,
  title,
  children,
}: ContributionCardProps) {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  const isOwn = item.userId === useApp().userId;
  const otherAuthor =
    item.authorName === null ? t('item.formerMember') : item.authorName || t('item.anonymous');
  const author = isOwn ? t('item.you') : otherAuthor;
  const date = format(item.createdAt, 'PP');
  return (
    <Card testID={`${type}-card`}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <Text variant="card" numberOfLines={2}>
            {title ?? author}
          </Text>
          <Text variant="meta" color="textMuted">
            {title === undefined ? date : `${author} · ${date}`}
          </Text>
        </View>
        {write && <WriteStatusBadge write={write} />}
        {!isOwn && <FlagButton targetType={type} targetId={item.id} />}
      </View>
      {children}
      {write && <WriteFailureActions write={write} />}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  titles: { flexGrow: 1, flexBasis: 110 },
  flagButton: { marginVertical: -spacing.xs, marginRight: -spacing.md },
}));
