import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RootNavigator } from '@/components/app/RootNavigator';

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <RootNavigator />
    </GestureHandlerRootView>
  );
}
