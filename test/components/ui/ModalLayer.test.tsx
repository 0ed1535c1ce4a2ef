import { render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, Text } from 'react-native';

import { ModalLayer } from '@/components/ui/ModalLayer';

function renderDialog(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <ModalLayer label="Discard changes?" placement="center" onClose={jest.fn()}>
      <Text>Discard changes?</Text>
    </ModalLayer>,
  );
}

test('an iOS dialog presents no view controller', () => {
  renderDialog('ios');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('an iOS dialog dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderDialog('ios');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('an Android dialog is a modal, which receives the back button', () => {
  renderDialog('android');

  expect(screen.UNSAFE_getByType(Modal).props.onRequestClose).toBeDefined();
});
