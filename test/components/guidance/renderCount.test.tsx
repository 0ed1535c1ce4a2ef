import { act, cleanupAsync, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler, type ReactNode } from 'react';

import { RuntimeContext } from '@/components/app/runtimeContext';

import { drawHighwayRoute } from '../../fakes/api/drawnRoutes';
import { createGuidedApp, flushPromises } from '../../lib/guidance/support/guidedApp';
import { addCleanup } from '../../support/cleanup';
// For its reanimated mock.
import '../../support/renderApp';

const FIX_COUNT = 60;
const SPEED_MPS = 29;

const getMapProps = () => screen.getAllByTestId(/^map/).map(({ props }) => props);
const getScreenText = () => collectText(screen.root);

function collectText(node: typeof screen.root | string): string {
  return typeof node === 'string' ? node : node.children.map(collectText).join();
}

/** For each fix on a highway: its React commits, camera moves, and whether the text or the map changed. */
async function measureFixes() {
  const { runtime, services, gps, startDrive, driveTo } = await createGuidedApp();
  await startDrive(drawHighwayRoute());
  await driveTo([0, 1000], SPEED_MPS);
  let commitCount = 0;
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Profiler id="app" onRender={() => (commitCount += 1)}>
      <RuntimeContext value={runtime}>{children}</RuntimeContext>
    </Profiler>
  );
  renderRouter('src/app', { initialUrl: '/navigation', wrapper });
  jest.useRealTimers();
  addCleanup(cleanupAsync);
  await screen.findByTestId('map');
  await act(flushPromises);

  return Array.from({ length: FIX_COUNT }, () => {
    const [text, mapProps] = [getScreenText(), getMapProps()];
    commitCount = 0;
    services.map.cameraMoves.length = 0;
    act(() => gps.driveTo([0, gps.point[1] + SPEED_MPS], SPEED_MPS));
    return {
      commitCount,
      cameraMoveCount: services.map.cameraMoves.length,
      hasTextChanged: getScreenText() !== text,
      hasMapRendered: getMapProps().some((props, index) => props !== mapProps[index]),
    };
  });
}

test('a fix moves the camera once, and commits only if a figure changed', async () => {
  const fixes = await measureFixes();

  expect(fixes).toEqual(
    fixes.map(({ hasTextChanged }) => ({
      commitCount: hasTextChanged ? 1 : 0,
      cameraMoveCount: 1,
      hasTextChanged,
      hasMapRendered: false,
    })),
  );
  expect(fixes.some(({ hasTextChanged }) => hasTextChanged)).toBe(true);
});
