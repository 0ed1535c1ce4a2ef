import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/components/app/runtimeContext';
import { Card, Chip, ChipGroup, createStyles, MapButton, Text } from '@/components/ui';
import type { App } from '@/lib/app';
import { getGuidance } from '@/lib/guidance/controller';
import type { GuidanceSession } from '@/lib/guidance/session';
import { spacing } from '@/lib/theme';

import type { LocationSimulator } from './locationSimulator';

const TIME_SCALES = [1, 4, 16];

function SimulatorControls({ simulator }: { simulator: LocationSimulator }) {
  const { store } = simulator;
  const { isDriving, timeScale, hasSignal, isOffRoute } = useStore(
    store,
    useShallow(({ isDriving, timeScale, hasSignal, wrongTurnHeadingDeg }) => ({
      isDriving,
      timeScale,
      hasSignal,
      isOffRoute: wrongTurnHeadingDeg !== null,
    })),
  );
  return (
    <Card style={useStyles().card}>
      <Text variant="eyebrow" color="textMuted">
        GPS simulator
      </Text>
      <ChipGroup label="Speed">
        <Chip
          label="Stop"
          role="radio"
          isSelected={!isDriving}
          onPress={() => store.setState({ isDriving: false })}
        />
        {TIME_SCALES.map((scale) => (
          <Chip
            key={scale}
            label={`${scale}×`}
            role="radio"
            isSelected={isDriving && timeScale === scale}
            onPress={() => store.setState({ isDriving: true, timeScale: scale })}
          />
        ))}
      </ChipGroup>
      <ChipGroup label="Events">
        <Chip
          label="Wrong turn"
          role="checkbox"
          isSelected={isOffRoute}
          onPress={() => (isOffRoute ? simulator.returnToRoute() : simulator.takeWrongTurn())}
        />
        <Chip
          label="No GPS"
          role="checkbox"
          isSelected={!hasSignal}
          onPress={() => store.setState({ hasSignal: !hasSignal })}
        />
      </ChipGroup>
    </Card>
  );
}

function SimulatorPanel({ app, simulator }: { app: App; simulator: LocationSimulator }) {
  const styles = useStyles();
  const isDriveActive = useStore(getGuidance(app).store, ({ session }) => session !== null);
  const [isExpanded, setIsExpanded] = useState(false);
  useEffect(() => simulator.store.setState({ isDriving: true }), [simulator]);

  if (!isDriveActive) return null;
  return (
    <View style={styles.panel}>
      <MapButton
        icon="mci:steering"
        label="GPS simulator"
        isActive={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <SimulatorControls simulator={simulator} />}
    </View>
  );
}

function followSession(simulator: LocationSimulator, session: GuidanceSession | null): void {
  simulator.followRoute(
    session && {
      plan: session.context.plan,
      progressM: session.state.progressM,
      legEndM: session.context.plan.legs[session.state.legIndex].endM,
      isRerouting: session.state.isRerouting,
    },
  );
}

/** Hands each route to the simulated driver and, if `isVisible`, shows the simulator's controls. */
export function SimulatorOverlay({ isVisible }: { isVisible: boolean }) {
  const app = useStore(useRuntime().store, (state) => state.app);
  // A phone has its own GPS, and no simulator.
  const simulator = window.rigwaySimulator;

  useEffect(() => {
    if (!app || !simulator) return;
    return getGuidance(app).store.subscribe(({ session }) => followSession(simulator, session));
  }, [app, simulator]);

  return isVisible && app && simulator ? <SimulatorPanel app={app} simulator={simulator} /> : null;
}

const useStyles = createStyles(() => ({
  panel: {
    position: 'absolute',
    top: '38%',
    left: spacing.md,
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  card: { maxWidth: 300, gap: spacing.sm },
}));
