import { useLocalSearchParams } from 'expo-router';

import { ReportDetailsScreen } from '@/components/traffic/ReportDetailsScreen';

export default function ReportDetailsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportDetailsScreen reportId={id} />;
}
