import { useTranslation } from 'react-i18next';

import { useLocationPermission } from '@/components/location/useLocation';
import { Button, type ButtonProps } from '@/components/ui';
import type { Campground } from '@/lib/campgrounds/types';

import { openRoutePreview } from './navigation';

/** Previews a route to `campground`. It is disabled without the location permission. */
export function NavigateButton({
  campground,
  style,
}: { campground: Campground } & Pick<ButtonProps, 'style'>) {
  const { t } = useTranslation('campgrounds');
  const { hasPermission } = useLocationPermission();
  return (
    <Button
      label={t('actions.navigate')}
      icon="navigate"
      disabled={!hasPermission}
      onPress={() => openRoutePreview(campground)}
      style={style}
    />
  );
}
