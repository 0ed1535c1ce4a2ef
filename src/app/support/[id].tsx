import { useLocalSearchParams } from 'expo-router';

import { TicketScreen } from '@/components/support/TicketScreen';

export default function TicketRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TicketScreen ticketId={id} />;
}
