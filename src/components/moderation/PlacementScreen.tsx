import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceSearch } from '@/components/search/PlaceSearch';
import { Button, IconButton, Screen } from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';

import { PositionPicker } from './PositionPicker';

const TOWN_ZOOM = 13;

interface PlacementScreenProps {
  title: string;
  hint: string;
  renderForm(position: LatLng, onClose: () => void): ReactNode;
}

/** Asks for a position on a road, then shows the form for what is there. */
export function PlacementScreen({ title, hint, renderForm }: PlacementScreenProps) {
  const { t } = useTranslation('moderation', { keyPrefix: 'placement' });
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
  const mapCenter = position ?? center;
  return (
    <Screen
      title={title}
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
        hint={position ? t('moveHint') : hint}
        initialCamera={mapCenter ? { center: mapCenter, zoom: TOWN_ZOOM } : undefined}
      />
      {step === 'form' && position && renderForm(position, showMap)}
    </Screen>
  );
}
