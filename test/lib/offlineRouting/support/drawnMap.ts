/** Maps drawn in a test, run through the server's importer and graph builder. */
import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import { getDistanceM, type LatLng } from '@/lib/geo/geometry';
import { decodePolyline } from '@/lib/geo/polyline';
import {
  computeOfflineRoute,
  type OfflineRouteOptions,
} from '@/lib/offlineRouting/computeOfflineRoute';
import { type ByteSource, openRoadGraph, type RoadGraph } from '@/lib/offlineRouting/roadGraph';
import type { Route, RouteRequest } from '@/lib/offlineRouting/types';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../../../scripts/server-paths';

/** Null removes a default tag. */
export type Tags = Record<string, string | null>;

export interface MapOptions {
  nodes?: Record<string, Tags>;
  turns?: [fromWay: string, viaNodeOrWay: string, toWay: string, tags: Tags][];
  /** Fields of the server's `RestrictionOverride`, at the position of the letter `at`. */
  overrides?: ({ at: string } & Record<string, string | number>)[];
  cellSizeM?: number;
  /** The pack covers the tiles between these letters. By default it covers the whole map. */
  corridor?: string;
  regionVersion?: string;
}

export const MOTORHOME = {
  heightM: 3.8,
  lengthM: 11,
  weightKg: 9000,
  widthM: 2.5,
  type: 'classA',
  towing: false,
  carriesPropane: true,
} satisfies Partial<RouteRequest>;

type BuilderReply =
  { graph: string; positions: Record<string, [number, number]> } | { error: string };

const SAME_NODE_DISTANCE_M = 2;

let builder: ChildProcessWithoutNullStreams | undefined;
let replies: AsyncIterator<string>;

afterAll(() => builder?.stdin.end());

async function sendToBuilder(message: object) {
  if (!builder) {
    builder = spawn(PYTHON_PATH, ['-m', 'tests.offline_packs.road_graph.drawn_graphs'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DJANGO_SETTINGS_MODULE: 'tests.settings' },
    });
    builder.stderr.pipe(process.stderr);
    replies = createInterface({ input: builder.stdout })[Symbol.asyncIterator]();
  }
  builder.stdin.write(`${JSON.stringify(message)}\n`);
  const line = await replies.next();
  if (line.done) throw new Error('The graph builder exited. Its error is printed above.');
  const reply = JSON.parse(line.value) as BuilderReply;
  if ('error' in reply) throw new Error(reply.error);
  return reply;
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return { readBytes: async (offset, length) => bytes.subarray(offset, offset + length) };
}

/** Each key of `ways` lists a way's nodes. By default it is a secondary road of that name. */
export async function drawMap(
  drawing: string,
  ways: Record<string, Tags>,
  options: MapOptions = {},
) {
  const reply = await sendToBuilder({ drawing, ways, ...options });
  const bytes = new Uint8Array(Buffer.from(reply.graph, 'base64'));
  const positions = Object.fromEntries(
    Object.entries(reply.positions).map(([letter, [lat, lng]]) => [letter, { lat, lng }]),
  );
  return new DrawnMap(bytes, await openRoadGraph(createByteSource(bytes)), positions);
}

export class DrawnMap {
  constructor(
    readonly bytes: Uint8Array,
    readonly graph: RoadGraph,
    readonly positions: Record<string, LatLng>,
  ) {}

  /** A request for `MOTORHOME` through the letters of `stops`. */
  createRequest(stops: string, fields: Partial<RouteRequest> = {}): RouteRequest {
    return { ...MOTORHOME, stops: [...stops].map((letter) => this.positions[letter]), ...fields };
  }

  computeRoute(
    stops: string,
    fields: Partial<RouteRequest> = {},
    options: Partial<OfflineRouteOptions> = {},
  ): Promise<Route> {
    const request = this.createRequest(stops, fields);
    return computeOfflineRoute([this.graph], request, { routeId: 'route-id', ...options });
  }

  /** The capital letters that the route passes, in order. */
  listNodes(route: Route): string {
    const letters = decodePolyline(route.polyline).map((point) => this.findNode(point));
    return letters.filter((letter, index) => letter !== letters[index - 1]).join('');
  }

  async computeNodes(stops: string, fields: Partial<RouteRequest> = {}): Promise<string> {
    return this.listNodes(await this.computeRoute(stops, fields));
  }

  /** The capital letter at a vertex of the route, or an empty string. */
  getNodeAt(route: Route, shapeIndex: number): string {
    return this.findNode(decodePolyline(route.polyline)[shapeIndex]);
  }

  private findNode(point: LatLng): string {
    const isAtPoint = (letter: string) =>
      /[A-Z]/.test(letter) && getDistanceM(this.positions[letter], point) < SAME_NODE_DISTANCE_M;
    return Object.keys(this.positions).find(isAtPoint) ?? '';
  }
}

export function listWarningKinds(route: Route): string[] {
  return route.warningDetails.map((warning) => warning.kind);
}

/** A direct road from A to D over BC, and a detour around BC. Small letters are stops. */
export function drawDetourMap(directTags: Tags, options: MapOptions = {}): Promise<DrawnMap> {
  const drawing = `
    A--a--B-b-M-c-C--d--D
          |       |
          |       |
          E-------F`;
  return drawMap(drawing, { AB: {}, BMC: directTags, CD: {}, BEFC: {} }, options);
}

export const DIRECT = 'ABMCD';
export const DETOUR = 'ABEFCD';
