import 'maplibre-gl/dist/maplibre-gl.css';
import './coveredScreens.css';

import { Asset } from 'expo-asset';
import type { Feature } from 'geojson';
import maplibregl, {
  type GeoJSONSource,
  type Map as GlMap,
  type Point,
  type StyleSpecification,
} from 'maplibre-gl';
import { createContext, use, useEffect, useImperativeHandle, useRef, useState } from 'react';
import {
  Layer,
  type LayerProps,
  Map as ReactMap,
  type MapRef,
  Source,
  useMap,
} from 'react-map-gl/maplibre';
import { StyleSheet, View } from 'react-native';

import { ASSET_PROTOCOL, ASSET_PROTOCOL_URL, createAssetProtocol } from '@/lib/map/assetProtocol';
import { convertToLngLat, parseCluster } from '@/lib/map/features';
import { getSlotLayerId } from '@/lib/map/style';
import type { MapRegion, MapService, MapSourceProps, MapViewProps } from '@/lib/services/map';

import archiveModule from '../../assets/map/generated/map-assets.zip';
import { loadCachedTile, routeTileRequest, TILE_CACHE_PROTOCOL } from './tileCache';
import { useLongPress } from './useLongPress';

/** Half of the phone's 44 dp hit box. */
const HIT_RADIUS_PX = 22;

type PressHandlers = Map<string, (feature: Feature) => void>;

const PressHandlersContext = createContext<PressHandlers>(new Map());

function readRegion(map: GlMap): MapRegion {
  const { lat, lng } = map.getCenter();
  const bounds = map.getBounds();
  return {
    center: { lat, lng },
    zoom: map.getZoom(),
    bearing: map.getBearing(),
    bbox: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
  };
}

function findPressedFeature(map: GlMap, point: Point, pressHandlers: PressHandlers) {
  const candidates = [0, HIT_RADIUS_PX].flatMap((radius) =>
    map.queryRenderedFeatures([
      [point.x - radius, point.y - radius],
      [point.x + radius, point.y + radius],
    ]),
  );
  return candidates.find((feature) => pressHandlers.has(feature.source));
}

function MapView({ ref, mapStyle, initialCamera, children, ...handlers }: MapViewProps) {
  const mapRef = useRef<MapRef>(null);
  const [pressHandlers] = useState<PressHandlers>(() => new Map());
  const longPress = useLongPress(handlers.onLongPress);

  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, durationMs, easing, ...options }) =>
      mapRef.current?.easeTo({
        // MapLibre GL JS reads an option that is present but undefined as NaN.
        ...Object.fromEntries(Object.entries(options).filter(([, value]) => value !== undefined)),
        center: convertToLngLat(center),
        duration: durationMs,
        ...(easing === 'linear' && { easing: (progress: number) => progress }),
      }),
  }));

  const { center, zoom = 0, bearing = 0, pitch = 0, padding } = initialCamera;
  return (
    <View
      style={StyleSheet.absoluteFill}
      // A covered screen has no size, and resizing to that would misplace the next camera move.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && mapRef.current?.resize()}
    >
      <ReactMap
        ref={mapRef}
        mapLib={maplibregl}
        // MapLibre GL JS is typed against an older release of the style specification.
        mapStyle={mapStyle as StyleSpecification}
        initialViewState={{
          latitude: center.lat,
          longitude: center.lng,
          zoom,
          bearing,
          pitch,
          padding,
        }}
        transformRequest={routeTileRequest}
        trackResize={false}
        maxZoom={19}
        attributionControl={false}
        // Tile requests fail by design while the server is unreachable.
        onError={({ error }) => console.debug(error)}
        onStyleData={({ target: map }) => {
          // End-to-end tests reach the map through its container.
          if (!('glMap' in map.getContainer())) {
            Object.assign(map.getContainer(), { glMap: map });
            map.resize();
            handlers.onReady();
            handlers.onRegionChange?.(readRegion(map));
          }
        }}
        onMouseDown={longPress.start}
        onTouchStart={longPress.start}
        onMouseUp={longPress.cancel}
        onTouchEnd={longPress.cancel}
        onMoveStart={({ originalEvent }) => {
          if (originalEvent) {
            longPress.cancel();
            handlers.onUserGesture?.();
          }
        }}
        onMoveEnd={({ target: map }) => handlers.onRegionChange?.(readRegion(map))}
        onClick={({ target: map, point, lngLat: { lat, lng } }) => {
          if (longPress.hasFired()) {
            return;
          }
          const feature = findPressedFeature(map, point, pressHandlers);
          if (feature) {
            pressHandlers.get(feature.source)?.(feature);
          } else {
            handlers.onPress?.({ lat, lng });
          }
        }}
      >
        <PressHandlersContext value={pressHandlers}>{children}</PressHandlersContext>
      </ReactMap>
    </View>
  );
}

function MapSource({ id, data, layers, slot, cluster, onPress, onClusterPress }: MapSourceProps) {
  const pressHandlers = use(PressHandlersContext);
  const { current: map } = useMap();
  const isPressable = onPress !== undefined || cluster !== undefined;

  useEffect(() => {
    if (!isPressable) {
      return;
    }
    pressHandlers.set(id, (feature) => {
      const pressedCluster = parseCluster(feature);
      if (!pressedCluster) {
        onPress?.(feature);
        return;
      }
      void map
        ?.getSource<GeoJSONSource>(id)
        ?.getClusterExpansionZoom(pressedCluster.clusterId)
        .then((zoom) => onClusterPress(pressedCluster.center, zoom));
    });
    return () => void pressHandlers.delete(id);
  }, [id, isPressable, map, onClusterPress, onPress, pressHandlers]);

  const clusterOptions = cluster && {
    cluster: true,
    clusterRadius: cluster.radius,
    clusterMaxZoom: cluster.maxZoom,
  };
  return (
    <Source id={id} type="geojson" data={data} {...clusterOptions}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} beforeId={getSlotLayerId(slot)} />
      ))}
    </Source>
  );
}

export function createBrowserMapService(): MapService {
  maplibregl.addProtocol(ASSET_PROTOCOL, createAssetProtocol(Asset.fromModule(archiveModule).uri));
  maplibregl.addProtocol(TILE_CACHE_PROTOCOL, loadCachedTile);
  return { MapView, MapSource, loadAssets: () => Promise.resolve(ASSET_PROTOCOL_URL) };
}
