import { useLocalSearchParams } from 'expo-router';

import { CampgroundDetailScreen } from '@/components/campgrounds/detail/CampgroundDetailScreen';

export default function CampgroundDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CampgroundDetailScreen campgroundId={id} />;
}
