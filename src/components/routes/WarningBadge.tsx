import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Route } from '@/lib/routes/types';

/** Counts the warnings at the head of a sheet, because their notices may be scrolled out of view. */
export function WarningBadge({ routes }: { routes: readonly Route[] }) {
  const { t } = useTranslation('trips');
  const count = routes.flatMap((route) => route.warningDetails).length;
  if (count === 0) return null;
  return (
    <Badge tone="warning" icon="warning-outline" label={t('overview.warningCount', { count })} />
  );
}
