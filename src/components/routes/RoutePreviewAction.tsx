import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useStartGuidance } from '@/components/guidance/useStartGuidance';
import { Button, useGoBack } from '@/components/ui';
import type { Destination } from '@/lib/routes/destination';

import type { RoutePreview } from './useRoutePreview';

interface RoutePreviewActionProps {
  preview: RoutePreview;
  destination: Destination;
}

/** Start, or the next step that a failure leaves open. */
export function RoutePreviewAction({ preview, destination }: RoutePreviewActionProps) {
  const { t } = useTranslation(['routes', 'ui']);
  const startGuidance = useStartGuidance();
  const goBack = useGoBack();
  const { route, error, avoidRoadTypes, isLocationDenied, retry } = preview;

  switch (error?.reason) {
    case undefined:
      return (
        <Button
          label={t('preview.start')}
          icon="navigate"
          size="large"
          disabled={route === null || isLocationDenied}
          onPress={() => route && startGuidance({ route, stops: [destination], avoidRoadTypes })}
        />
      );
    case 'no_safe_route':
    case 'outside_coverage':
    case 'invalid_request':
      return <Button label={t('preview.chooseDestination')} size="large" onPress={goBack} />;
    case 'offline_needs_pro':
      return (
        <>
          <Button label={t('ui:retry')} size="large" onPress={retry} />
          <Button
            label={t('preview.seePro')}
            variant="plain"
            onPress={() => router.push('/upgrade')}
          />
        </>
      );
    default:
      return <Button label={t('ui:retry')} size="large" onPress={retry} />;
  }
}
