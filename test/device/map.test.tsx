import { OfflineManager } from '@maplibre/maplibre-react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { createMapService } from '@/device/map';
import { resolveCameraMove } from '@/lib/map/camera';
import { createPointFeature } from '@/lib/map/features';
import { DESTINATION_LAYERS } from '@/lib/map/markerLayers';
import type { MapViewHandle } from '@/lib/services/map';

const mockNativeMethods = {
  easeTo: jest.fn(),
  getClusterExpansionZoom: jest.fn(async () => 9),
};

jest.mock('@/device/mapAssets', () => ({ unpackMapAssets: async () => 'file:///assets' }));
jest.mock('@maplibre/maplibre-react-native', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const createComponent = (testID: string) =>
    function NativeComponent({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockNativeMethods);
      return createElement('View', { testID, ...props });
    };
  const names = ['Map', 'Camera', 'GeoJSONSource', 'Layer'];
  return {
    ...Object.fromEntries(names.map((name) => [name, createComponent(name)])),
    OfflineManager: { setMaximumAmbientCacheSize: jest.fn(async () => undefined) },
  };
});

const POSITION = { lat: 35, lng: -111 };
const MOVE = resolveCameraMove({ center: POSITION, zoom: 12 }, { width: 390, height: 844 });

function renderMap(layers = DESTINATION_LAYERS) {
  const { MapView, MapSource } = createMapService();
  const ref = createRef<MapViewHandle>();
  const [onUserGesture, onRegionChange, onPress, onClusterPress] = [1, 2, 3, 4].map(() =>
    jest.fn(),
  );
  render(
    <MapView
      ref={ref}
      mapStyle={{ version: 8, sources: {}, layers: [] }}
      initialCamera={MOVE}
      onReady={jest.fn()}
      {...{ onUserGesture, onRegionChange }}
    >
      <MapSource
        id="pins"
        data={createPointFeature(POSITION)}
        layers={layers}
        slot="markers"
        {...{ onPress, onClusterPress }}
      />
    </MapView>,
  );
  return { ref, onUserGesture, onRegionChange, onPress, onClusterPress };
}

function pressFeature(properties: object) {
  const feature = createPointFeature(POSITION, properties);
  const event = { nativeEvent: { features: [feature] }, stopPropagation: jest.fn() };
  screen.getByTestId('GeoJSONSource').props.onPress(event);
  return { feature, event };
}

test('the tile cache is enlarged before a map can load its style', async () => {
  await createMapService().loadAssets();

  expect(OfflineManager.setMaximumAmbientCacheSize).toHaveBeenCalledWith(250 * 1024 * 1024);
});

test('a camera move is sent longitude first', () => {
  renderMap().ref.current?.moveCamera(MOVE);

  expect(mockNativeMethods.easeTo).toHaveBeenCalledWith(
    expect.objectContaining({ center: [-111, 35], zoom: 12, duration: 500, easing: 'ease' }),
  );
});

test('only a move by the user is a gesture', () => {
  const { onUserGesture } = renderMap();

  for (const userInteraction of [false, true]) {
    fireEvent(screen.getByTestId('Map'), 'regionWillChange', { nativeEvent: { userInteraction } });
  }

  expect(onUserGesture).toHaveBeenCalledTimes(1);
});

test('a region is reported with its bounds', () => {
  const { onRegionChange } = renderMap();
  const bounds = [-112, 34, -110, 36];

  const nativeEvent = { center: [-111, 35], zoom: 8, bearing: 0, pitch: 0, bounds };
  fireEvent(screen.getByTestId('Map'), 'regionDidChange', { nativeEvent });

  expect(onRegionChange).toHaveBeenCalledWith({
    center: POSITION,
    zoom: 8,
    bearing: 0,
    bbox: bounds,
  });
});

test('a press on a feature does not reach the map', () => {
  const { onPress } = renderMap();

  const { feature, event } = pressFeature({ id: 'park-1' });

  expect(onPress).toHaveBeenCalledWith(feature);
  expect(event.stopPropagation).toHaveBeenCalled();
});

test('a press on a cluster reports its expansion zoom', async () => {
  const { onPress, onClusterPress } = renderMap();

  pressFeature({ cluster_id: 4 });
  await Promise.resolve();

  expect(onClusterPress).toHaveBeenCalledWith(POSITION, 9);
  expect(onPress).not.toHaveBeenCalled();
});

test("a layer is inserted below its slot's anchor", () => {
  renderMap();

  expect(screen.getByTestId('Layer').props).toMatchObject({
    source: 'pins',
    beforeId: 'slot-markers',
  });
});

test('a numeric icon padding is sent as an array on Android only', () => {
  renderMap([{ id: 'pin', type: 'symbol', layout: { 'icon-padding': 0 } }]);

  expect(screen.getByTestId('Layer').props.layout).toEqual({
    'icon-padding': Platform.OS === 'android' ? [0] : 0,
  });
});
