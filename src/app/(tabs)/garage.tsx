import { useLocalSearchParams } from 'expo-router';

import { GarageScreen } from '@/components/maintenance/GarageScreen';

export default function GarageRoute() {
  const { rvId } = useLocalSearchParams<{ rvId?: string }>();
  return <GarageScreen selectedRvId={rvId} />;
}
