import { useLocalSearchParams } from 'expo-router';

import { HistoryScreen } from '@/components/maintenance/HistoryScreen';

export default function HistoryRoute() {
  const { rvId } = useLocalSearchParams<{ rvId: string }>();
  return <HistoryScreen rvId={rvId} />;
}
