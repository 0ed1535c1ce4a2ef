import { Tabs } from 'expo-router/js-tabs';

import { ScreenErrorBoundary } from '@/components/app/ScreenErrorBoundary';
import { TabBarWithDueCount } from '@/components/maintenance/TabBarWithDueCount';

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      tabBar={(props) => <TabBarWithDueCount {...props} />}
    />
  );
}
