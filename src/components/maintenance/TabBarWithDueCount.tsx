import type { BottomTabBarProps } from 'expo-router/js-tabs';

import { TabBar } from '@/components/ui/TabBar';

import { countDueTasks, useGarage } from './useGarage';

/** The tab bar, with the count of due tasks on the Garage tab. */
export function TabBarWithDueCount(props: BottomTabBarProps) {
  const { maintenance = [] } = useGarage();
  return <TabBar {...props} dueTaskCount={countDueTasks(maintenance)} />;
}
