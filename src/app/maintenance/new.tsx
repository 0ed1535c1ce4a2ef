import { useLocalSearchParams } from 'expo-router';

import { NewTaskScreen } from '@/components/maintenance/TaskFormScreen';

export default function NewTaskRoute() {
  const { rvId } = useLocalSearchParams<{ rvId: string }>();
  return <NewTaskScreen rvId={rvId} />;
}
