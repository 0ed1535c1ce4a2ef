import { useLocalSearchParams } from 'expo-router';

import { TaskScreen } from '@/components/maintenance/TaskScreen';

export default function TaskRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TaskScreen taskId={id} />;
}
