import { useTranslation } from 'react-i18next';

import { Badge, type IconName } from '@/components/ui';
import type { TicketState } from '@/lib/support/tickets';
import type { Tone } from '@/lib/theme';

export const TICKET_APPEARANCES: Record<TicketState, { tone: Tone; icon: IconName }> = {
  queued: { tone: 'warning', icon: 'cloud-upload-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  open: { tone: 'accent', icon: 'time-outline' },
  answered: { tone: 'success', icon: 'chatbubble-ellipses-outline' },
  closed: { tone: 'neutral', icon: 'checkmark-done-outline' },
};

export function TicketStateBadge({ state }: { state: TicketState }) {
  const { t } = useTranslation('support');
  return <Badge label={t(`states.${state}`)} {...TICKET_APPEARANCES[state]} />;
}
