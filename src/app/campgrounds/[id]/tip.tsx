import { useLocalSearchParams } from 'expo-router';

import { TipScreen } from '@/components/reviews/forms/TipScreen';

export default function TipRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TipScreen campgroundId={id} />;
}
