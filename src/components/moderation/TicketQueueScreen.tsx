import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { Card, Text, useDialog } from '@/components/ui';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/campgrounds/describeCampground';
import type { ReceivedTicket } from '@/lib/moderation/types';
import { formatDate } from '@/lib/units';

import { CardActions, CardButton, CardHeader, CardInset } from './CardParts';
import { QueueScreen } from './QueueScreen';
import { ReplySheet } from './ReplySheet';
import { useModerationAction } from './useModerationAction';
import { useModerationQueue } from './useModerationQueue';

const LISTED_STATES = ['open', 'answered', 'closed'] as const;

function ReceivedTicketCard({ ticket, onAnswer }: { ticket: ReceivedTicket; onAnswer(): void }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'tickets' });
  const { api } = useApp();
  const dialog = useDialog();
  const { id, state, subject, message, sender, reply, repliedAt, createdAt } = ticket;
  const closing = useModerationAction({
    send: () => api.post('/moderation/tickets/{id}/close', { path: { id } }),
    describeSuccess: () => t('closed'),
  });

  async function closeTicket() {
    const question = {
      title: t('confirmClose.title'),
      message: t('confirmClose.message', { name: sender.displayName }),
      confirmLabel: t('close'),
      isDestructive: true,
    };
    if (state === 'answered' || (await dialog.confirm(question))) closing.mutate();
  }

  return (
    <Card accessibilityLabel={subject}>
      <CardHeader
        icon="mail-outline"
        title={subject}
        subtitle={joinDetails([sender.displayName, formatDate(createdAt)])}
      />
      <Text selectable>{message}</Text>
      {repliedAt !== null && (
        <CardInset title={t('repliedOn', { date: formatDate(repliedAt) })}>
          <Text variant="support">{reply}</Text>
        </CardInset>
      )}
      {state !== 'closed' && (
        <CardActions>
          <CardButton label={t('close')} isLoading={closing.isPending} onPress={closeTicket} />
          {state === 'open' && (
            <CardButton label={t('answer')} icon="arrow-undo-outline" onPress={onAnswer} />
          )}
        </CardActions>
      )}
    </Card>
  );
}

export function TicketQueueScreen() {
  const { t } = useTranslation(['moderation', 'support']);
  const { api } = useApp();
  const [state, setState] = useState<Schemas['TicketState']>('open');
  const [selectedTicket, setSelectedTicket] = useState<ReceivedTicket | null>(null);
  const queue = useModerationQueue(['tickets', state], (cursor) =>
    api.get('/moderation/tickets', { query: { state, cursor } }),
  );
  const options = LISTED_STATES.map((value) => ({ value, label: t(`support:states.${value}`) }));
  return (
    <>
      <QueueScreen
        title={t('tickets.title')}
        queue={queue}
        stateFilter={{ options, value: state, onChange: setState }}
        renderItem={(ticket) => (
          <ReceivedTicketCard ticket={ticket} onAnswer={() => setSelectedTicket(ticket)} />
        )}
        emptyTitle={t(`tickets.empty.${state}`)}
        emptyMessage={t('tickets.emptyMessage')}
      />
      {selectedTicket && (
        <ReplySheet ticket={selectedTicket} onClose={() => setSelectedTicket(null)} />
      )}
    </>
  );
}
