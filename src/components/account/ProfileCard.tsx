import { format, parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsPro, useUser } from '@/components/app/runtimeContext';
import { useGarage } from '@/components/maintenance/useGarage';
import {
  Badge,
  Card,
  createStyles,
  Divider,
  IconButton,
  StatRow,
  Text,
  useIsTextCrowded,
} from '@/components/ui';
import { radii, spacing } from '@/lib/theme';
import { formatNumber } from '@/lib/units';

import { DisplayNameSheet } from './DisplayNameSheet';

const AVATAR_SIZE = 56;

function getInitials(name: string): string {
  const words = name.match(/\p{L}\S*/gu) ?? [name];
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function ProfileCard() {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const isTextCrowded = useIsTextCrowded();
  const user = useUser();
  const isPro = useIsPro();
  const isModerator = user.role === 'moderator';
  const { rvs, maintenance } = useGarage();
  const [isEditing, setIsEditing] = useState(false);

  const describeCount = (key: 'rvs' | 'services', count: number | undefined) => ({
    label: t(`statistics.${key}`, { count: count ?? 0 }),
    value: count === undefined ? '–' : formatNumber(count),
  });

  return (
    <Card>
      <View style={styles.identity}>
        {!isTextCrowded && (
          <View aria-hidden style={styles.avatar}>
            <Text variant="sheet" color="onAccent" allowFontScaling={false}>
              {getInitials(user.displayName)}
            </Text>
          </View>
        )}
        <View style={styles.names}>
          <Text variant="section">{user.displayName}</Text>
          <Text variant="support" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
        </View>
        <IconButton
          icon="create-outline"
          variant="filled"
          label={t('displayName.edit')}
          onPress={() => setIsEditing(true)}
        />
      </View>
      {(isPro || user.verified || isModerator) && (
        <View style={styles.badges}>
          {isPro && <Badge label={t('badges.pro')} tone="accent" icon="star" />}
          {user.verified && (
            <Badge label={t('badges.verified')} tone="success" icon="shield-checkmark" />
          )}
          {isModerator && <Badge label={t('badges.moderator')} icon="flag" />}
        </View>
      )}
      <Divider />
      <StatRow
        items={[
          describeCount('rvs', rvs?.length),
          describeCount('services', maintenance?.flatMap(({ logs }) => logs).length),
          {
            label: t('statistics.memberSince'),
            value: format(parseISO(user.createdAt), 'MMM yyyy'),
          },
        ]}
      />
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  names: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
