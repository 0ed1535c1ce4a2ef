import { useLocalSearchParams } from 'expo-router';

import { SearchScreen } from '@/components/search/SearchScreen';
import { parsePositionParameters } from '@/lib/map/coordinates';

export default function SearchRoute() {
  const parameters = useLocalSearchParams<{ lat?: string; lng?: string }>();
  return <SearchScreen near={parsePositionParameters(parameters)} />;
}
