import { useTranslation } from 'react-i18next';

import { Text, useUnitSystem, type IconName } from '@/components/ui';
import { joinDetails } from '@/lib/campgrounds/describeCampground';
import type { OverrideKind, RestrictionOverride, RestrictionReport } from '@/lib/moderation/types';
import { formatLimit } from '@/lib/routes/describeRoute';

import { CardHeader } from './CardParts';

const KIND_ICONS: Record<OverrideKind, IconName> = {
  height: 'mci:arrow-collapse-vertical',
  weight: 'mci:weight',
  length: 'mci:arrow-expand-horizontal',
  width: 'mci:arrow-collapse-horizontal',
  hazardousPass: 'mci:terrain',
  notHazardousPass: 'mci:terrain',
};

interface LimitHeaderProps {
  limit: RestrictionReport | RestrictionOverride;
  detail: string | false;
}

export function LimitHeader({ limit, detail }: LimitHeaderProps) {
  const { t } = useTranslation('moderation');
  const figure = formatLimit(limit, useUnitSystem());
  return (
    <CardHeader
      icon={KIND_ICONS[limit.kind]}
      tone={limit.kind === 'notHazardousPass' ? 'success' : 'warning'}
      title={limit.roadName || t('unnamedRoad')}
      subtitle={joinDetails([t(`kinds.${limit.kind}`), detail])}
      trailing={figure !== null && <Text variant="sheet">{figure}</Text>}
    />
  );
}
