import { createElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { CameraMove, MapService, MapSourceProps, MapViewProps } from '@/lib/services/map';

export interface FakeMapService extends MapService {
  cameraMoves: CameraMove[];
}

function MapSource(props: MapSourceProps) {
  return createElement('View', { testID: `map-overlay-${props.id}`, ...props });
}

/** Renders plain views that carry the map's props, so tests can read them and fire their events. */
export function createFakeMapService(): FakeMapService {
  const cameraMoves: CameraMove[] = [];

  function MapView({ ref, onReady, ...props }: MapViewProps) {
    useImperativeHandle(ref, () => ({ moveCamera: (move) => void cameraMoves.push(move) }));
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady(), []);
    return createElement('View', { testID: 'map', ...props });
  }

  return { MapView, MapSource, loadAssets: () => Promise.resolve('file:///assets'), cameraMoves };
}
