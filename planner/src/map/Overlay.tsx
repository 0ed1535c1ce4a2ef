import type { GeoJSON } from 'geojson';
import { Layer, Source, type LayerProps } from 'react-map-gl/maplibre';

import { getSlotLayerId } from '@/lib/map/style';
import type { OverlayLayer, OverlaySlot } from '@/lib/services/map';

interface OverlayProps {
  id: string;
  data: GeoJSON;
  layers: readonly OverlayLayer[];
  slot?: OverlaySlot;
  cluster?: { radius: number; maxZoom: number };
}

export function Overlay({ id, data, layers, slot = 'markers', cluster }: OverlayProps) {
  const clusterProps = cluster && {
    cluster: true,
    clusterRadius: cluster.radius,
    clusterMaxZoom: cluster.maxZoom,
  };
  return (
    <Source id={id} type="geojson" data={data} {...clusterProps}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} beforeId={getSlotLayerId(slot)} />
      ))}
    </Source>
  );
}
