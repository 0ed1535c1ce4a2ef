import type { RvType } from '@/lib/vehicles/rvProfile';

/** Every shape faces right, starts at x = 0 and stands on this y coordinate. */
export const GROUND_Y = 96;

export interface VehicleShape {
  width: number;
  /** The y coordinate of the highest point, roof equipment included. */
  top: number;
  bodyPath: string;
  windowsPath: string;
  stripePath: string;
  /** Stroked lines: doors, storage bays and the hitch. */
  linesPath: string;
  /** Filled roof equipment. */
  equipmentPath: string;
  wheelCenters: number[];
  wheelRadius: number;
}

function drawRectangle(x: number, y: number, width: number, height: number): string {
  const radius = 2.5;
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}z`;
}

export const rvShapes: Record<RvType, VehicleShape> = {
  classA: {
    width: 216,
    top: 8,
    bodyPath: 'M1 23q0-9 9-9h184q13 0 16 13l5 27v25q0 6-6 6H6q-5 0-5-5z',
    windowsPath: `M180 24h22q3 0 4 4l4 25h-22q-8-2-8-9z${drawRectangle(14, 26, 28, 17)}${drawRectangle(58, 26, 40, 17)}${drawRectangle(104, 26, 26, 17)}${drawRectangle(149, 27, 12, 16)}`,
    stripePath:
      'M2 55c40-12 80 6 138 0v7C84 68 44 52 2 62zM170 54c14 0 30 4 44 7v5c-14-3-30-6-44-5z',
    linesPath: 'M145 84V23h20v61M74 84V71h62v13M105 71v13',
    equipmentPath: drawRectangle(44, 8, 26, 7) + drawRectangle(126, 8, 26, 7),
    wheelCenters: [48, 186],
    wheelRadius: 12,
  },
  classB: {
    width: 150,
    top: 23,
    bodyPath: 'M1 37q0-9 9-9h84q12 0 19 10l13 19 17 6q6 2 6 9v9q0 5-5 5H6q-5 0-5-5z',
    windowsPath: `M97 41h10q3 0 4 2l9 15H97z${drawRectangle(10, 41, 34, 17)}${drawRectangle(52, 41, 36, 17)}`,
    stripePath: 'M2 64h139q5 2 6 5H2z',
    linesPath: 'M92 37v48M48 37v48',
    equipmentPath: drawRectangle(22, 23, 24, 6),
    wheelCenters: [30, 122],
    wheelRadius: 11,
  },
  classC: {
    width: 190,
    top: 14,
    bodyPath: 'M1 26q0-6 6-6h148q18 2 18 15 0 7-8 7h-13l12 17 19 4q6 2 6 8v10q0 5-5 5H6q-5 0-5-5z',
    windowsPath: `M134 46h14l10 14h-24z${drawRectangle(138, 27, 22, 8)}${drawRectangle(12, 32, 28, 17)}${drawRectangle(84, 32, 34, 17)}${drawRectangle(58, 33, 12, 15)}`,
    stripePath: 'M2 58c18-5 34-4 48-2v7c-14-2-30-3-48 2zM78 59c18 2 34 1 50-3v7c-16 4-32 5-50 3z',
    linesPath: 'M128 85V42h24M54 70V29h20v56',
    equipmentPath: drawRectangle(72, 14, 26, 7),
    wheelCenters: [42, 164],
    wheelRadius: 11,
  },
  fifthWheel: {
    width: 204,
    top: 4,
    bodyPath: 'M1 26q0-7 8-8l128-8h38q28 2 28 30 0 14-12 14h-39v25q0 5-5 5H6q-5 0-5-5z',
    windowsPath: `${drawRectangle(12, 30, 30, 20)}${drawRectangle(50, 30, 40, 20)}${drawRectangle(111, 30, 12, 16)}${drawRectangle(152, 21, 26, 13)}`,
    stripePath:
      'M2 59c34-5 66 3 101-1v7c-35 4-67-4-101 1zM131 53c22-6 44-12 71-15v6c-27 3-49 9-71 16z',
    linesPath: 'M107 83V26h20v57M186 55l5 6h6M143 85v9m-4 0h8',
    equipmentPath: drawRectangle(140, 4, 26, 7) + drawRectangle(56, 9, 24, 7),
    wheelCenters: [54, 78],
    wheelRadius: 11,
  },
  travelTrailer: {
    width: 186,
    top: 18,
    bodyPath: 'M1 33q0-9 9-9h112q34 2 37 42v12q0 6-6 6H8q-7 0-7-7z',
    windowsPath: `${drawRectangle(12, 35, 26, 17)}${drawRectangle(46, 35, 36, 17)}${drawRectangle(101, 36, 12, 15)}M126 36q14 2 20 16h-20z`,
    stripePath:
      'M2 60c30-5 60 3 91 0v7c-31 3-61-5-91 0zM121 59c12-2 24-2 37-1l1 6c-14-1-26 0-38 2z',
    linesPath: 'M97 83V32h20v51M159 80h26M174 72v22m-4 0h8',
    equipmentPath: drawRectangle(60, 18, 26, 7),
    wheelCenters: [50, 73],
    wheelRadius: 10.5,
  },
};

const pickupShape: VehicleShape = {
  width: 128,
  top: 45,
  bodyPath: 'M1 63h43l2-14q1-4 5-4h31q4 0 6 3l11 14 23 2q5 1 5 6v11q0 4-4 4H4q-3 0-3-3z',
  windowsPath: 'M51 50h14v12H49zM69 50h12q2 0 3 2l8 10H69z',
  stripePath: '',
  linesPath: 'M44 63v21M67 64v20',
  equipmentPath: '',
  wheelCenters: [24, 106],
  wheelRadius: 11,
};

const carShape: VehicleShape = {
  width: 98,
  top: 55,
  bodyPath: 'M1 70l4-11q1-4 6-4h36q4 0 7 3l10 10 16 3q5 1 5 6v7q0 3-3 3H4q-3 0-3-3z',
  windowsPath: 'M10 60h18v9H7zM32 60h15q2 0 3 1l8 8H32z',
  stripePath: '',
  linesPath: 'M86 82h12',
  equipmentPath: '',
  wheelCenters: [18, 68],
  wheelRadius: 9,
};

interface PlacedVehicle {
  shape: VehicleShape;
  x: number;
}

/** The x coordinate of the pickup's tail. A fifth wheel overlaps its bed. */
const PICKUP_OFFSETS: Partial<Record<RvType, number>> = { fifthWheel: 170, travelTrailer: 185 };

/** Places the RV and the vehicle that it tows or that tows it, from rear to front. */
export function layOutCombination(type: RvType, towing: boolean) {
  const pickupX = PICKUP_OFFSETS[type];
  const hasCar = towing && pickupX === undefined;
  const rv: PlacedVehicle = { shape: rvShapes[type], x: hasCar ? carShape.width : 0 };
  const vehicles = [rv];
  if (hasCar) vehicles.unshift({ shape: carShape, x: 0 });
  if (pickupX !== undefined) vehicles.push({ shape: pickupShape, x: pickupX });
  return { rv, vehicles, width: Math.max(...vehicles.map(({ shape, x }) => x + shape.width)) };
}
