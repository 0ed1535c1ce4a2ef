import { useLocalSearchParams } from 'expo-router';

import { StarterScreen } from '@/components/maintenance/StarterScreen';

export default function StarterRoute() {
  const { rvId } = useLocalSearchParams<{ rvId: string }>();
  return <StarterScreen rvId={rvId} />;
}
