import { useLocalSearchParams } from 'expo-router';

import { RvEditScreen } from '@/components/vehicles/RvEditScreen';

export default function RvEditRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RvEditScreen rvId={id} />;
}
