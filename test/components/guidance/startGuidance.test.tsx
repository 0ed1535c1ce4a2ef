import { cleanupAsync, screen } from '@testing-library/react-native';

import type { Route } from '@/lib/guidance/types';

import { drawTownRoute } from '../../fakes/api/drawnRoutes';
import { buildRestriction } from '../../fakes/api/routes';
import { createGuidedApp } from '../../lib/guidance/support/guidedApp';
import { addCleanup } from '../../support/cleanup';
import { renderApp } from '../../support/renderApp';
import { pressButton } from './drivingApp';

async function pressStartOnPreview(route: Route) {
  const context = await createGuidedApp();
  context.fakeApi.handle('post', '/routes', () => route);
  context.gps.sendFix([0, 0]);
  const view = renderApp(context, '/route-preview?lat=35.02&lng=-110.98&label=Camp');
  addCleanup(cleanupAsync);
  await screen.findByText('Turn right onto Oak Road.');
  await pressButton('Start');
  return { ...context, view };
}

test('the first drive starts only after the notice about posted signs', async () => {
  const { getSession, view } = await pressStartOnPreview(drawTownRoute());
  expect(await screen.findByText('Posted signs come first')).toBeOnTheScreen();
  expect(getSession()).toBeNull();

  await pressButton('I understand');

  expect(view.getPathname()).toBe('/navigation');
});

test('a limit that the active RV exceeds is shown before the drive', async () => {
  const route = drawTownRoute({ routeRestrictions: [{ ...buildRestriction(), shapeIndex: 10 }] });

  const { getSession } = await pressStartOnPreview({
    ...route,
    vehicle: { ...route.vehicle, heightM: 3 },
  });

  expect(await screen.findByText(/planned for a different RV.*11′0″ bridge/s)).toBeOnTheScreen();
  expect(getSession()).toBeNull();
});
