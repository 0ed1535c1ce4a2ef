import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/components/app/runtimeContext';

import { DemoLogins } from './DemoLogins';
import { SimulatorOverlay } from './simulator/SimulatorOverlay';

/** The end-to-end tests set this key, so that they see only what users see. */
const HIDDEN_KEY = 'dev.isOverlayHidden';

export function DevelopmentOverlay() {
  const { store, services } = useRuntime();
  const isSignedIn = useStore(store, (state) => state.app !== null);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    void services.keyValueStore.getItem(HIDDEN_KEY).then((value) => setIsVisible(value === null));
  }, [services]);

  return (
    <>
      {isVisible && !isSignedIn && <DemoLogins />}
      <SimulatorOverlay isVisible={isVisible} />
    </>
  );
}
