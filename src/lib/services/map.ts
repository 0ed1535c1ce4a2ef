import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, GeoJSON } from 'geojson';
import type { ComponentType, ReactNode, Ref } from 'react';

import type { BoundingBox, LatLng } from '@/lib/geo/geometry';

export interface MapPadding {
  top?: number;
  right?: number;
  bottom?: number;
  left?: number;
}

interface CameraTransition {
  /** The part of the map that is covered by other views. Omitted sides are zero. */
  padding?: MapPadding;
  durationMs?: number;
  easing?: 'ease' | 'linear';
}

export interface CenterCameraTarget extends CameraTransition {
  center: LatLng;
  zoom?: number;
  bearing?: number;
  pitch?: number;
}

export interface BoundsCameraTarget extends CameraTransition {
  bounds: BoundingBox;
  maxZoom?: number;
}

export type CameraTarget = CenterCameraTarget | BoundsCameraTarget;

export interface MapController {
  moveCamera(target: CameraTarget): void;
}

export interface MapRegion {
  center: LatLng;
  zoom: number;
  bearing: number;
  bbox: BoundingBox;
}

/** A camera target with its defaults applied and its bounds converted to a centre and a zoom. */
export interface CameraMove extends CenterCameraTarget {
  padding: Required<MapPadding>;
  durationMs: number;
  easing: 'ease' | 'linear';
}

export interface MapViewHandle {
  /** Valid only after `onReady`. */
  moveCamera(move: CameraMove): void;
}

export interface MapEventHandlers {
  /** Called only when no pressable overlay is under the finger. */
  onPress?: (position: LatLng) => void;
  onLongPress?: (position: LatLng) => void;
  /** Called once when the map is ready, and after every camera move. */
  onRegionChange?: (region: MapRegion) => void;
  /** Called at the start of a pan, pinch or rotation. */
  onUserGesture?: () => void;
}

export interface MapViewProps extends MapEventHandlers {
  ref: Ref<MapViewHandle>;
  mapStyle: StyleSpecification;
  initialCamera: CameraMove;
  onReady: () => void;
  children?: ReactNode;
}

export type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** `route` is above roads and below labels, `markers` above labels, `top` above markers. */
export type OverlaySlot = 'route' | 'markers' | 'top';

export interface MapSourceProps {
  id: string;
  data: GeoJSON;
  layers: readonly OverlayLayer[];
  slot: OverlaySlot;
  cluster?: { radius: number; maxZoom: number };
  onPress?: (feature: Feature) => void;
  onClusterPress: (center: LatLng, expansionZoom: number) => void;
}

export interface MapService {
  MapView: ComponentType<MapViewProps>;
  /** A GeoJSON source with its layers; a descendant of `MapView`. */
  MapSource: ComponentType<MapSourceProps>;
  /** Resolves to the base URL of the bundled glyphs, sprite and outlines. */
  loadAssets(): Promise<string>;
}
