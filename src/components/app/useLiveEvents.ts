import { useEffect, useEffectEvent } from 'react';

import type { LiveEvent, LiveSubscription } from '@/lib/live/liveClient';

import { useApp } from './runtimeContext';

export function useLiveEvents({ topics = [], onEvent, onSubscribed }: LiveSubscription): void {
  const { live } = useApp();
  const handleEvent = useEffectEvent(onEvent);
  const handleSubscribed = useEffectEvent(() => onSubscribed?.());
  const topicsJson = JSON.stringify(topics);

  useEffect(
    () =>
      live.subscribe({
        topics: JSON.parse(topicsJson),
        onEvent: (event: LiveEvent) => handleEvent(event),
        onSubscribed: () => handleSubscribed(),
      }),
    [live, topicsJson],
  );
}
