import { isOnRoute } from '@/lib/guidance/guidanceState';
import { getVoice } from '@/lib/guidance/voice';
import { saveVoiceRate } from '@/lib/guidance/voiceRate';

import { drawHighwayRoute, drawTownRoute, drawTripRoute } from '../../fakes/api/drawnRoutes';
import { createGuidedApp, flushPromises } from './support/guidedApp';

describe('voice', () => {
  test('speaks route numbers in full, at the saved rate', async () => {
    const { startDrive, services } = await createGuidedApp({ user: { voiceRate: 0.8 } });

    await startDrive(drawHighwayRoute());

    expect(services.speech.utterances[0]).toEqual({
      text: 'Drive north on Interstate 17.',
      rate: 0.8,
    });
  });

  test('uses a rate that was chosen offline', async () => {
    const { app, startDrive, services, setOnline } = await createGuidedApp();
    setOnline(false);
    await saveVoiceRate(app, 1.3);

    await startDrive(drawTownRoute());

    expect(services.speech.utterances[0].rate).toBe(1.3);
  });

  test('speaks no turns when muted, except on request', async () => {
    const { app, guidance, startDrive, driveTo, getSpokenTexts } = await createGuidedApp();
    getVoice(app).setMuted(true);
    await startDrive(drawTownRoute());
    await driveTo([0, 1600]);

    guidance.repeatPrompt();

    expect(getSpokenTexts()).toEqual(['In a quarter mile, turn right onto Oak Road.']);
  });

  test('speaks metric distances to a user who chose them', async () => {
    const { app, startDrive, driveTo, getSpokenTexts } = await createGuidedApp();
    app.settings.getState().setUnitSystem('metric');
    await startDrive(drawTownRoute());

    await driveTo([0, 1500]);

    expect(getSpokenTexts().at(-1)).toBe('In 600 meters, turn right onto Oak Road.');
  });
});

describe('location updates', () => {
  test.each([
    ['foreground', false],
    ['background', true],
  ] as const)(
    'with %s permission continue on a locked screen: %s',
    async (permission, expected) => {
      const { startDrive, services } = await createGuidedApp();
      services.location.permission = permission;

      await startDrive(drawTownRoute());

      expect(services.location.guidanceUpdates!.notification !== null).toBe(expected);
    },
  );

  test('stop on arrival, with a haptic cue', async () => {
    const { startDrive, driveTo, services } = await createGuidedApp();
    await startDrive(drawTripRoute(1));

    await driveTo([0, 2000]);

    expect(services.location.guidanceUpdates).toBeNull();
    expect(services.haptics.cues).toEqual(['success']);
  });

  test('stop at sign-out', async () => {
    const { runtime, startDrive, services } = await createGuidedApp();
    await startDrive(drawTownRoute());

    await runtime.session.signOut();
    await runtime.applySession();

    expect(services.location.guidanceUpdates).toBeNull();
  });
});

describe('after the app is killed', () => {
  async function restartApp({ services }: Awaited<ReturnType<typeof createGuidedApp>>) {
    await flushPromises();
    const restarted = await createGuidedApp({ services });
    restarted.setOnline(false);
    return { ...restarted, isResumed: await restarted.guidance.resumeDrive() };
  }

  async function driveIntoSecondLeg() {
    const context = await createGuidedApp();
    await context.startDrive(drawTripRoute(2));
    await context.driveTo([0, 2700]);
    return context;
  }

  test('guidance resumes offline, wherever on the leg the vehicle is by then', async () => {
    const { gps, getSession } = await restartApp(await driveIntoSecondLeg());

    gps.sendFix([0, 3500]);

    expect(isOnRoute(getSession().state)).toBe(true);
    expect(getSession().state.legIndex).toBe(1);
    expect(getSession().state.progressM).toBeCloseTo(3500, -1);
  });

  test('a drive that was ended does not resume', async () => {
    const context = await driveIntoSecondLeg();
    context.guidance.endDrive();

    expect((await restartApp(context)).isResumed).toBe(false);
  });

  test('a drive that arrived does not resume', async () => {
    const context = await driveIntoSecondLeg();
    await context.driveTo([0, 4000]);

    expect((await restartApp(context)).isResumed).toBe(false);
  });

  test('a drive from two days ago does not resume', async () => {
    const context = await driveIntoSecondLeg();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 48 * 3_600_000);

    const { isResumed } = await restartApp(context);
    clock.mockRestore();

    expect(isResumed).toBe(false);
  });
});
