import { useLocalSearchParams } from 'expo-router';

import { EditTaskScreen } from '@/components/maintenance/TaskFormScreen';

export default function EditTaskRoute() {
  const { id, writeId } = useLocalSearchParams<{ id: string; writeId?: string }>();
  return <EditTaskScreen taskId={id} failedWriteId={writeId} />;
}
