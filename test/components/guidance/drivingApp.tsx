import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';

import type { Route } from '@/lib/guidance/types';

import type { Point } from '../../fakes/api/drawnRoutes';
import { createGuidedApp, flushPromises } from '../../lib/guidance/support/guidedApp';
import { addCleanup } from '../../support/cleanup';
import { renderApp } from '../../support/renderApp';

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  // The handler's promise is not awaited: it may be waiting for a dialog.
  await act(async () => void fireEvent.press(button));
}

/** The driving screen at the start of `route`. */
export async function renderDrive(route: Route) {
  const context = await createGuidedApp();
  await context.startDrive(route);
  const view = renderApp(context, '/navigation');
  // Closing the app ends the drive, which a mounted screen would render outside `act`.
  addCleanup(cleanupAsync);
  await act(flushPromises);
  await screen.findByTestId('map');
  return {
    ...context,
    view,
    driveTo: (point: Point, speedMps?: number) => act(() => context.driveTo(point, speedMps)),
  };
}
