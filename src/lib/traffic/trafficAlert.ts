import type { Schemas } from '@/lib/api/types';

export type TrafficAlert = Schemas['TrafficAlert'];
export type TrafficKind = TrafficAlert['kind'];

export const TRAFFIC_KINDS: readonly TrafficKind[] = ['jam', 'incident', 'closure'];

export function isTrafficKind(kind: string): kind is TrafficKind {
  return TRAFFIC_KINDS.includes(kind as TrafficKind);
}

/** What the driver is told: work zones have their own wording. */
export type TrafficLabel = TrafficKind | 'workZone' | 'workZoneClosure' | 'unconfirmedClosure';

export function getTrafficLabel({ kind, source, isConfirmed }: TrafficAlert): TrafficLabel {
  if (source === 'workZone') return kind === 'closure' ? 'workZoneClosure' : 'workZone';
  return kind === 'closure' && !isConfirmed ? 'unconfirmedClosure' : kind;
}

export function isConfirmedClosure(alert: TrafficAlert): boolean {
  return alert.kind === 'closure' && alert.isConfirmed;
}
