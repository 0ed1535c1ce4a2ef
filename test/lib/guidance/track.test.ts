import { movePoint } from '@/lib/geo/geometry';
import {
  buildTrack,
  findBestProjection,
  projectOntoSegment,
  type TrackProjection,
} from '@/lib/guidance/track';

import { convertPoint } from '../../fakes/api/drawnRoutes';
import { createRandom } from '../../support/random';

const getOffsetM = ({ offsetM }: TrackProjection) => offsetM;

/** A vertex every 20 m, with a turn of up to `maxTurnDeg` at each. */
function buildRandomTrack(vertexCount: number, maxTurnDeg: number) {
  const random = createRandom(1);
  const vertices = [convertPoint([0, 0])];
  let bearingDeg = 0;
  while (vertices.length < vertexCount) {
    bearingDeg += (2 * random() - 1) * maxTurnDeg;
    vertices.push(movePoint(vertices.at(-1)!, bearingDeg, 20));
  }
  const track = buildTrack(vertices);
  return { track, wholeTrack: { fromM: 0, toM: track.lengthM } };
}

test('finds the same projection as a scan of every segment, on a track that crosses itself', () => {
  const { track, wholeTrack } = buildRandomTrack(2000, 40);
  const random = createRandom(2);

  for (let index = 0; index < 2000; index += 20) {
    const position = movePoint(track.vertices[index], 360 * random(), 1000 * random() ** 3);
    const offsetsM = track.vertices
      .slice(1)
      .map((_vertex, segmentIndex) => projectOntoSegment(track, segmentIndex, position).offsetM);

    const { offsetM } = findBestProjection(track, position, wholeTrack, getOffsetM);

    expect(offsetM).toBeCloseTo(Math.min(...offsetsM), 3);
  }
});

test('projects onto under 1% of the segments of a long track', () => {
  const { track, wholeTrack } = buildRandomTrack(40_000, 3);
  const getCost = jest.fn(getOffsetM);

  findBestProjection(track, movePoint(track.vertices[30_000], 90, 200), wholeTrack, getCost);

  expect(getCost.mock.calls.length).toBeLessThan(400);
});
