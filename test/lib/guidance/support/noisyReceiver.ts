import { movePoint } from '@/lib/geo/geometry';
import type { LocationEvent, LocationFix } from '@/lib/services/location';

import type { SimulatedVehicle } from '../../../../dev/simulator/simulatedVehicle';

/** The position error drifts: each second it keeps this share of its previous value. */
const ERROR_CORRELATION = 0.9;
const DROPOUT_PROBABILITY = 0.01;
const MAX_DROPOUT_S = 8;
const OUTLIER_PROBABILITY = 0.01;
const REPEAT_PROBABILITY = 0.01;

/**
 * A seeded GPS receiver: a drifting error of 3 to 10 m per axis, dropouts of 2 to 8 s, outliers of
 * 60 to 500 m that claim good accuracy, and repeated fixes.
 */
export function createNoisyReceiver(random: () => number) {
  const sampleNormal = () =>
    Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const deviationM = 3 + 7 * random();
  const stepDeviationM = deviationM * Math.sqrt(1 - ERROR_CORRELATION ** 2);
  let eastErrorM = 0;
  let northErrorM = 0;
  let remainingDropoutS = 0;
  let lastFix: LocationFix | null = null;

  return (vehicle: SimulatedVehicle, timeMs: number, isInTunnel: boolean): LocationEvent => {
    eastErrorM = eastErrorM * ERROR_CORRELATION + stepDeviationM * sampleNormal();
    northErrorM = northErrorM * ERROR_CORRELATION + stepDeviationM * sampleNormal();
    if (remainingDropoutS > 0 || isInTunnel) {
      remainingDropoutS = Math.max(0, remainingDropoutS - 1);
      return { type: 'tick', timeMs };
    }
    if (random() < DROPOUT_PROBABILITY) {
      remainingDropoutS = 2 + Math.floor(random() * (MAX_DROPOUT_S - 1));
    }
    if (lastFix && random() < REPEAT_PROBABILITY) return { type: 'fix', timeMs, fix: lastFix };

    let position = movePoint(movePoint(vehicle.position, 90, eastErrorM), 0, northErrorM);
    if (lastFix && random() < OUTLIER_PROBABILITY) {
      position = movePoint(position, 360 * random(), 60 + 440 * random());
    }
    const isMoving = vehicle.speedMps > 0;
    lastFix = {
      ...position,
      accuracyM: deviationM * 1.5,
      headingDeg:
        (vehicle.headingDeg + 360 + (isMoving ? 6 * sampleNormal() : 360 * random())) % 360,
      speedMps: Math.max(0, vehicle.speedMps + 0.3 * sampleNormal()),
      timeMs,
    };
    return { type: 'fix', timeMs, fix: lastFix };
  };
}
