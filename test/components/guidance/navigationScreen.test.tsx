import { act, fireEvent, screen } from '@testing-library/react-native';

import * as speedPanel from '@/components/guidance/SpeedPanel';

import {
  drawHighwayRoute,
  drawRoute,
  drawTownRoute,
  drawTripRoute,
} from '../../fakes/api/drawnRoutes';
import { buildAlert } from '../../fakes/api/traffic';
import { pressButton, renderDrive } from './drivingApp';

test('shows an exit with its number, shield, lanes and the speed limit', async () => {
  const speedLimits = [{ startIndex: 0, endIndex: 200, speedKph: 105 }];
  const { driveTo } = await renderDrive(drawHighwayRoute({ speedLimits }));

  await driveTo([0, 9200], 29);

  expect(screen.getByTestId('maneuver-distance')).toHaveTextContent('0.5 mi');
  expect(screen.getByText('Exit 298')).toBeOnTheScreen();
  for (const label of ['AZ 89A', 'Use the right lane.', 'Speed limit 65 mph']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('shows the second of two close maneuvers in the "then" row', async () => {
  await renderDrive(
    drawRoute(
      [0, 0],
      [
        [
          { points: [[0, 300]] },
          { type: 'right', roadName: 'Oak Road', points: [[80, 300]] },
          { type: 'left', roadName: 'Elm Street', points: [[80, 3000]] },
        ],
      ],
    ),
  );

  expect(screen.getByTestId('maneuver-card')).toHaveTextContent(/Oak Road.*Then.*Elm Street/);
});

test('the camera stops following after a gesture, until it is re-centred', async () => {
  const { driveTo, services } = await renderDrive(drawTownRoute());
  const { cameraMoves } = services.map;
  fireEvent(screen.getByTestId('map'), 'userGesture');
  cameraMoves.length = 0;

  await driveTo([0, 100]);
  expect(cameraMoves).toEqual([]);

  await pressButton('Re-center');
  expect(cameraMoves).toMatchObject([{ pitch: 55, bearing: 0 }]);
});

test('says that the screen must stay on, until background location is granted', async () => {
  const { services } = await renderDrive(drawTownRoute());
  expect(screen.getByText('Keep the screen on')).toBeOnTheScreen();
  services.location.promptResult = 'background';

  await pressButton('Change');
  await pressButton('Continue');

  expect(services.location.guidanceUpdates?.notification).toBeTruthy();
  expect(screen.queryByText('Keep the screen on')).toBeNull();
});

test('sends a vote on an alert in sight', async () => {
  const { driveTo, services, fakeApi } = await renderDrive(drawTownRoute());
  const alert = buildAlert([0, 500]);
  fakeApi.handle('put', '/traffic/{id}/vote', () => undefined);
  act(() => services.network.emitLiveEvent({ type: 'traffic.changed', alert }));
  await driveTo([0, 300]);

  await pressButton('Not there');

  expect(fakeApi.requests).toContainEqual(
    expect.objectContaining({ url: `/traffic/${alert.id}/vote`, body: { isPresent: false } }),
  );
});

test('continues from a stop to the next', async () => {
  const { driveTo } = await renderDrive(drawTripRoute(2));
  await driveTo([0, 2000]);

  await pressButton('Continue');

  expect(screen.getByTestId('maneuver-card')).toHaveTextContent(/1\.2 mi.*Your destination/);
});

test('ending the drive asks first, then returns to the map', async () => {
  const { view, services } = await renderDrive(drawTownRoute());

  await pressButton('End navigation');
  expect(services.location.guidanceUpdates).not.toBeNull();

  await pressButton('End');
  expect(services.location.guidanceUpdates).toBeNull();
  expect(view.getPathname()).toBe('/');
});

test('the voice goes on after the screen is unmounted', async () => {
  const { view, gps, getSpokenTexts } = await renderDrive(drawTownRoute());

  view.unmount();
  gps.driveTo([0, 1990]);

  expect(getSpokenTexts().at(-1)).toBe('Turn right onto Oak Road.');
});

test('the voice goes on after the screen crashes', async () => {
  const { driveTo, getSpokenTexts } = await renderDrive(drawTownRoute());
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  const brokenPanel = jest.spyOn(speedPanel, 'SpeedPanel').mockImplementation(() => {
    throw new Error('Rendering failed');
  });

  await pressButton(/^Stops and options/);
  await driveTo([0, 1990]);
  brokenPanel.mockRestore();
  errorLog.mockRestore();

  expect(screen.getByText('Spoken directions are still running.')).toBeOnTheScreen();
  expect(screen.getByText('Turn right onto Oak Road.')).toBeOnTheScreen();
  expect(getSpokenTexts().at(-1)).toBe('Turn right onto Oak Road.');
});

test('a drive whose location updates failed goes on after "Try again"', async () => {
  const { guidance, services } = await renderDrive(drawTownRoute());
  const warningLog = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(services.location, 'startGuidanceUpdates').mockRejectedValueOnce(new Error('Off'));
  await act(guidance.startLocationUpdates);
  warningLog.mockRestore();
  expect(screen.getByText('Location is off')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByTestId('maneuver-card')).toBeOnTheScreen();
});

test('the voice speed is saved, and the sample is spoken at it', async () => {
  const { account, services } = await renderDrive(drawTownRoute());
  await pressButton(/^Stops and options/);

  await pressButton('Faster voice');
  await pressButton('Play a sample');

  expect(account.user.voiceRate).toBe(1.1);
  expect(services.speech.utterances.at(-1)?.rate).toBe(1.1);
});
