import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  type GeoJSONSourceProps,
  type GeoJSONSourceRef,
  Layer,
  Map as NativeMap,
  type MapRef,
  OfflineManager,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { convertToLngLat, convertToPosition, parseCluster } from '@/lib/map/features';
import { getSlotLayerId } from '@/lib/map/style';
import type {
  CameraMove,
  MapService,
  MapSourceProps,
  MapViewProps,
  OverlayLayer,
} from '@/lib/services/map';

import { unpackMapAssets } from './mapAssets';

/** MapLibre's default of 50 MB keeps only a few days of driving. */
const TILE_CACHE_SIZE_BYTES = 250 * 1024 * 1024;

function convertToViewState({ center, zoom, bearing, pitch, padding }: CameraMove) {
  return { center: convertToLngLat(center), zoom, bearing, pitch, padding };
}

/** On Android, `Layer` reads `icon-padding` as an array, and throws when it is a number. */
function convertToNativeLayer(layer: OverlayLayer): OverlayLayer {
  if (Platform.OS !== 'android' || layer.type !== 'symbol') return layer;
  const padding = layer.layout?.['icon-padding'];
  if (typeof padding !== 'number') return layer;
  return { ...layer, layout: { ...layer.layout, 'icon-padding': [padding] } };
}

function MapView({ ref, mapStyle, initialCamera, children, ...handlers }: MapViewProps) {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);

  useImperativeHandle(ref, () => ({
    moveCamera: (move) =>
      cameraRef.current?.easeTo({
        ...convertToViewState(move),
        duration: move.durationMs,
        easing: move.easing,
      }),
  }));

  const reportRegion = ({ center, zoom, bearing, bounds }: ViewState) =>
    handlers.onRegionChange?.({ center: convertToPosition(center), zoom, bearing, bbox: bounds });

  // The style is local, so it loads without a connection; the map's own load waits for tiles.
  const handleStyleLoad = () => {
    handlers.onReady();
    void mapRef.current?.getViewState().then(reportRegion);
  };

  return (
    <NativeMap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      compass={false}
      // Android keeps a parent ScrollView from intercepting a pan only if this default is explicit.
      dragPan
      onDidFinishLoadingStyle={handleStyleLoad}
      onPress={({ nativeEvent }) => handlers.onPress?.(convertToPosition(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) =>
        handlers.onLongPress?.(convertToPosition(nativeEvent.lngLat))
      }
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) {
          handlers.onUserGesture?.();
        }
      }}
      onRegionDidChange={({ nativeEvent }) => reportRegion(nativeEvent)}
    >
      <Camera ref={cameraRef} initialViewState={convertToViewState(initialCamera)} maxZoom={19} />
      {children}
    </NativeMap>
  );
}

function MapSource({ id, data, layers, slot, cluster, onPress, onClusterPress }: MapSourceProps) {
  const sourceRef = useRef<GeoJSONSourceRef>(null);
  // `GeoJSONSource` would serialize an object on every render, such as each selection of a pin.
  const dataJson = useMemo(() => JSON.stringify(data), [data]);

  const handlePress: GeoJSONSourceProps['onPress'] = (event) => {
    // A source's press bubbles to the map's onPress otherwise.
    event.stopPropagation();
    const [feature] = event.nativeEvent.features;
    const pressedCluster = feature && parseCluster(feature);
    if (pressedCluster) {
      void sourceRef.current
        ?.getClusterExpansionZoom(pressedCluster.clusterId)
        .then((zoom) => onClusterPress(pressedCluster.center, zoom));
    } else if (feature) {
      onPress?.(feature);
    }
  };

  return (
    <GeoJSONSource
      ref={sourceRef}
      id={id}
      data={dataJson}
      cluster={cluster !== undefined}
      clusterRadius={cluster?.radius}
      clusterMaxZoom={cluster?.maxZoom}
      onPress={onPress || cluster ? handlePress : undefined}
    >
      {layers.map(convertToNativeLayer).map((layer) => (
        <Layer key={layer.id} {...layer} source={id} beforeId={getSlotLayerId(slot)} />
      ))}
    </GeoJSONSource>
  );
}

/** The cache limit is not stored, and the first map would evict tiles down to the default. */
async function prepareMap(): Promise<string> {
  // A cache that cannot be opened must not keep the map from drawing.
  await OfflineManager.setMaximumAmbientCacheSize(TILE_CACHE_SIZE_BYTES).catch(console.warn);
  return unpackMapAssets();
}

export function createMapService(): MapService {
  let assetsUrl: Promise<string> | undefined;
  return {
    MapView,
    MapSource,
    loadAssets: () =>
      (assetsUrl ??= prepareMap().catch((error: unknown) => {
        assetsUrl = undefined;
        throw error;
      })),
  };
}
