import { Redirect, useLocalSearchParams } from 'expo-router';

import { LocationScreen } from '@/components/moderation/LocationScreen';

export default function LocationRoute() {
  const { label, lat, lng } = useLocalSearchParams<{ label: string; lat: string; lng: string }>();
  const position = { lat: Number(lat), lng: Number(lng) };
  const isValid = Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180;
  if (!isValid) return <Redirect href="/moderation" />;
  return <LocationScreen label={label} position={position} />;
}
