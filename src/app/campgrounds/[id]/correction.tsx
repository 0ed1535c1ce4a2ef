import { useLocalSearchParams } from 'expo-router';

import { CorrectionScreen } from '@/components/reviews/forms/CorrectionScreen';

export default function CorrectionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CorrectionScreen campgroundId={id} />;
}
