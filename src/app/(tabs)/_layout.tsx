import { Tabs } from 'expo-router/js-tabs';

import { TabBarWithDueCount } from '@/components/maintenance/TabBarWithDueCount';

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBarWithDueCount {...props} />}
    />
  );
}
