import { useLocalSearchParams } from 'expo-router';

import { ReviewScreen } from '@/components/reviews/forms/ReviewScreen';

export default function ReviewRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReviewScreen campgroundId={id} />;
}
