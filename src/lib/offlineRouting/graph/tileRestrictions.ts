import type { NearbyRestriction, Restriction } from '../types';
import { type ColumnReader, parseJsonColumn } from './format';

type RestrictionRow = [
  kind: Restriction['kind'],
  limit: number | null,
  direction: 'both' | 'forward' | 'backward',
  appliesTo: Restriction['appliesTo'],
  isDestinationOnly: 0 | 1,
  isPoint: 0 | 1,
  structure: Restriction['structure'],
  roadName: string | null,
  lat: number,
  lng: number,
  approachPolylines: string[] | null,
];

/** The part of a directed edge that a restriction covers, in metres from the edge's start. */
export interface RestrictionSpan {
  restriction: Restriction;
  isPoint: boolean;
  startM: number;
  endM: number;
}

export interface TileRestrictions {
  spansByEdge: Map<number, RestrictionSpan[]>;
  /** The restrictions that a road sign shows. */
  posted: NearbyRestriction[];
}

export function readTileRestrictions(
  reader: ColumnReader,
  getLengthM: (edge: number) => number,
): TileRestrictions {
  const rows = parseJsonColumn<RestrictionRow[]>(reader.readColumn()).map(parseRow);
  const rowIndexes = reader.readColumn();
  const edges = reader.readColumn();
  const startsM = reader.readColumn();
  const endsM = reader.readColumn();

  const spansByEdge = new Map<number, RestrictionSpan[]>();
  rowIndexes.forEach((rowIndex, index) => {
    const { restriction, direction, isPoint } = rows[rowIndex];
    const addSpan = (edge: number, startM: number, endM: number) =>
      appendToGroup(spansByEdge, edge, { restriction, isPoint, startM, endM });
    const forwardEdge = 2 * edges[index];
    const lengthM = getLengthM(forwardEdge);
    if (direction !== 'backward') addSpan(forwardEdge, startsM[index], endsM[index]);
    if (direction !== 'forward') {
      addSpan(forwardEdge + 1, lengthM - endsM[index], lengthM - startsM[index]);
    }
  });

  const posted = rows.flatMap(({ restriction, approachPolylines }) =>
    approachPolylines ? [{ ...restriction, approachPolylines }] : [],
  );
  return { spansByEdge, posted };
}

function parseRow([
  kind,
  limit,
  direction,
  appliesTo,
  isDestinationOnly,
  isPoint,
  structure,
  roadName,
  lat,
  lng,
  approachPolylines,
]: RestrictionRow) {
  const isWeight = kind === 'weight' || kind === 'truckWeight';
  const restriction: Restriction = {
    kind,
    limitM: limit === null || isWeight ? null : limit / 1000,
    limitKg: isWeight ? limit : null,
    lat,
    lng,
    roadName,
    structure,
    appliesTo,
    destinationOnly: isDestinationOnly === 1,
  };
  return { restriction, direction, isPoint: isPoint === 1, approachPolylines };
}

/** Equal for the parts of one restriction, which a driver sees as one. */
export function getRuleKey(restriction: Restriction): string {
  const { kind, limitM, limitKg, appliesTo, destinationOnly, roadName } = restriction;
  return [kind, limitM, limitKg, appliesTo, destinationOnly, roadName].join();
}

export function appendToGroup<T>(groups: Map<number, T[]>, key: number, item: T): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
