import { useMemo } from 'react';

import { MapOverlay } from '@/components/map/MapOverlay';
import { useToast, useUnitSystem } from '@/components/ui';
import { createSignLayers, type SignVariant } from '@/lib/map/markerLayers';
import { describeRestriction } from '@/lib/routes/describeRoute';
import { createSignFeatures } from '@/lib/routes/routeFeatures';
import type { Restriction } from '@/lib/routes/types';

interface RestrictionSignsProps {
  restrictions: readonly Restriction[];
  variant: SignVariant;
}

/** Restrictions as signs on a `BaseMap`. Pressing one names it. */
export function RestrictionSigns({ restrictions, variant }: RestrictionSignsProps) {
  const unitSystem = useUnitSystem();
  const toast = useToast();
  const layers = useMemo(() => createSignLayers(variant), [variant]);
  const data = useMemo(
    () => createSignFeatures(restrictions, unitSystem),
    [restrictions, unitSystem],
  );
  return (
    <MapOverlay
      id={`signs-${variant}`}
      data={data}
      layers={layers}
      onPress={({ properties }) =>
        toast.show({ message: describeRestriction(restrictions[properties?.index], unitSystem) })
      }
    />
  );
}
