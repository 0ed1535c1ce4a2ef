import { useLocalSearchParams } from 'expo-router';

import { TicketFormScreen } from '@/components/support/TicketFormScreen';

export default function TicketFormRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <TicketFormScreen editedTicketId={id} />;
}
