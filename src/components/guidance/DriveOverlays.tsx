import { useMemo } from 'react';

import { LocationArrow } from '@/components/map/LocationArrow';
import { MapOverlay } from '@/components/map/MapOverlay';
import { RestrictionSigns } from '@/components/routes/RestrictionSigns';
import { RouteLayers } from '@/components/routes/RouteLayers';
import { getCurrentStep } from '@/lib/guidance/driveFigures';
import {
  createManeuverFeatures,
  createTrafficFeatures,
  listExceededRestrictions,
  MANEUVER_LAYERS,
  TRAFFIC_LAYERS,
} from '@/lib/guidance/mapFeatures';
import { getVehicleHeadingDeg, getVehiclePosition } from '@/lib/guidance/session';

import { useSession } from './useGuidance';

/** The vehicle as a map layer, for when the camera is not following it. */
export function VehicleLayer() {
  const vehicle = useSession((session) => {
    const position = getVehiclePosition(session);
    return position && { ...position, headingDeg: getVehicleHeadingDeg(session) };
  });
  return (
    vehicle && <LocationArrow position={vehicle} headingDeg={vehicle.headingDeg} size="large" />
  );
}

function ManeuverLayer() {
  const { track, step } = useSession((session) => ({
    track: session.context.plan.track,
    step: getCurrentStep(session),
  }));
  const data = useMemo(() => createManeuverFeatures(track, step), [track, step]);
  return <MapOverlay id="maneuver" data={data} layers={MANEUVER_LAYERS} />;
}

/** The route, its next maneuver, the limits that the RV exceeds, and the traffic. */
export function DriveOverlays() {
  const { drive, context } = useSession(({ drive, context }) => ({ drive, context }));
  const trafficFeatures = useMemo(() => createTrafficFeatures(context), [context]);
  const exceededRestrictions = useMemo(() => listExceededRestrictions(context), [context]);
  return (
    <>
      <RouteLayers
        route={drive.route}
        stops={drive.stops}
        areStopsNumbered={drive.stops.length > 1}
        showAvoided={false}
      />
      <MapOverlay id="traffic" data={trafficFeatures} layers={TRAFFIC_LAYERS} />
      <ManeuverLayer />
      <RestrictionSigns restrictions={exceededRestrictions} variant="blocking" />
    </>
  );
}
