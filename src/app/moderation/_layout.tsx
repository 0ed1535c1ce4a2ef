import { Stack } from 'expo-router';

import { ModeratorGuard } from '@/components/moderation/ModeratorGuard';

export default function ModerationLayout() {
  return (
    <ModeratorGuard>
      <Stack screenOptions={{ headerShown: false }} />
    </ModeratorGuard>
  );
}
