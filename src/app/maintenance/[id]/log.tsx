import { useLocalSearchParams } from 'expo-router';

import { LogServiceScreen } from '@/components/maintenance/LogServiceScreen';

export default function LogServiceRoute() {
  const { id, writeId } = useLocalSearchParams<{ id: string; writeId?: string }>();
  return <LogServiceScreen taskId={id} failedWriteId={writeId} />;
}
