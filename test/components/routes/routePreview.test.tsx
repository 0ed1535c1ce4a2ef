import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Route } from '@/lib/routes/types';

import { createApiError } from '../../fakes/api/fakeApi';
import { buildCarRoute, buildRestriction, buildRoute, buildWarning } from '../../fakes/api/routes';
import { renderApp } from '../../support/renderApp';
import { createTestApp } from '../../support/testApp';

const PREVIEW_URL = '/route-preview?lat=38.65&lng=-116.1&label=Pine%20Flat';

async function createPreviewApp(respond: () => Route | Promise<Route>) {
  const context = await createTestApp();
  context.services.location.emitFix({ lat: 38.6, lng: -116.2 });
  context.fakeApi.handle('post', '/routes', respond);
  const listRouteRequests = () => context.fakeApi.requests.filter(({ url }) => url === '/routes');
  return { ...context, listRouteRequests };
}

test('an avoided restriction is information, not a warning', async () => {
  const route = buildRoute({
    avoidedRestrictions: [buildRestriction()],
    carRoutes: [buildCarRoute(420)],
  });
  renderApp(await createPreviewApp(() => route), PREVIEW_URL);

  expect(await screen.findByText('Avoids 11′0″ bridge on East West Road, +7 min')).toBeTruthy();
  expect(screen.queryByTestId('route-warning')).toBeNull();
});

test('warnings are counted beside the destination', async () => {
  const route = buildRoute({ warningDetails: [buildWarning(), buildWarning()] });
  renderApp(await createPreviewApp(() => route), PREVIEW_URL);

  expect(await screen.findByText('2 warnings')).toBeTruthy();
});

test('pressing a warning shows its position', async () => {
  const warning = buildWarning({ lat: 38.63 });
  const context = await createPreviewApp(() => buildRoute({ warningDetails: [warning] }));
  renderApp(context, PREVIEW_URL);
  await screen.findByTestId('map');

  fireEvent.press(await screen.findByTestId('route-warning'));

  expect(context.services.map.cameraMoves.at(-1)?.center).toEqual({ lat: 38.63, lng: warning.lng });
});

test('an avoid option asks for a new route', async () => {
  const context = await createPreviewApp(() => buildRoute());
  renderApp(context, PREVIEW_URL);
  await screen.findByTestId('route-summary');

  fireEvent.press(screen.getByText('No tolls'));

  await waitFor(() =>
    expect(context.listRouteRequests().at(-1)?.body).toMatchObject({ avoidRoadTypes: ['tolls'] }),
  );
});

test('without a safe route, the restriction is marked and no line is drawn', async () => {
  const refusal = { limitingRestrictions: [buildRestriction()], stopIndex: 1 };
  const respond = () => Promise.reject(createApiError(422, 'no_safe_route', refusal));
  renderApp(await createPreviewApp(respond), PREVIEW_URL);

  expect(await screen.findByText('No RV-safe route found')).toBeTruthy();
  const signs = await screen.findByTestId('map-overlay-signs-blocking');
  expect(signs.props.data.features).toMatchObject([{ properties: { label: '11′0″' } }]);
  expect(screen.getByTestId('map-overlay-route').props.data.features).toEqual([]);
  expect(screen.queryByText('Start')).toBeNull();
});

test('a 503 can be retried', async () => {
  const respond = jest.fn(buildRoute as () => Route | Promise<Route>);
  respond.mockImplementationOnce(() => Promise.reject(createApiError(503, 'routing_unavailable')));
  renderApp(await createPreviewApp(() => respond()), PREVIEW_URL);

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByTestId('route-summary')).toBeTruthy();
});

test('denied location disables Start', async () => {
  const context = await createPreviewApp(() => buildRoute());
  context.services.location.permission = 'denied';
  renderApp(context, PREVIEW_URL);

  await screen.findByTestId('location-permission-card');

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  expect(context.listRouteRequests()).toEqual([]);
});
