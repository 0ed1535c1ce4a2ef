import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceSearch } from '@/components/search/PlaceSearch';
import { Button, IconButton, Screen } from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';

import { OverrideSheet } from './OverrideSheet';
import { PositionPicker } from './PositionPicker';

const TOWN_ZOOM = 13;

export function NewOverrideScreen() {
  const { t } = useTranslation('moderation', { keyPrefix: 'overrides' });
  const [center, setCenter] = useState<LatLng | null>(null);
  const [position, setPosition] = useState<LatLng | null>(null);
  const [step, setStep] = useState<'map' | 'search' | 'form'>('map');
  const showMap = () => setStep('map');

  function showPlace({ lat, lng }: LatLng) {
    setCenter({ lat, lng });
    setPosition(null);
    showMap();
  }

  if (step === 'search') return <PlaceSearch near={center} onSelect={showPlace} onBack={showMap} />;
  return (
    <Screen
      title={t('add')}
      isScrollable={false}
      headerRight={
        <IconButton icon="search-outline" label={t('search')} onPress={() => setStep('search')} />
      }
      footer={
        <Button
          label={t('continue')}
          size="large"
          disabled={position === null}
          onPress={() => setStep('form')}
        />
      }
    >
      <PositionPicker
        position={position}
        onChange={setPosition}
        hint={t('placeHint')}
        initialCamera={center ? { center, zoom: TOWN_ZOOM } : undefined}
      />
      {step === 'form' && position && <OverrideSheet position={position} onClose={showMap} />}
    </Screen>
  );
}
