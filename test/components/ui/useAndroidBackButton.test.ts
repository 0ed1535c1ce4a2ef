import { renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBackButton } from '@/components/ui/useAndroidBackButton';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const addListener = jest.spyOn(BackHandler, 'addEventListener');

function renderBackButton(isFocused: boolean) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  addListener.mockClear();
  const onBack = jest.fn();
  renderHook(() => useAndroidBackButton(onBack));
  return onBack;
}

test('a focused screen consumes the back button', () => {
  const onBack = renderBackButton(true);
  const [[, handleBackPress]] = addListener.mock.calls;

  expect(handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('a covered screen leaves the back button to the navigator', () => {
  renderBackButton(false);

  expect(addListener).not.toHaveBeenCalled();
});
