import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button, ModalSheet, useToast } from '@/components/ui';
import { UiProvider } from '@/components/ui/UiProvider';

import { createTestApp } from '../../support/testApp';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function SheetWithToast() {
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) return <Button label="Open" onPress={() => setIsOpen(true)} />;
  return (
    <ModalSheet isVisible title="Report" onClose={jest.fn()}>
      <Button label="Send" onPress={() => toast.show({ message: 'Not sent' })} />
    </ModalSheet>
  );
}

test('a toast appears once, inside the open sheet', async () => {
  const { runtime } = await createTestApp();
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <UiProvider settings={runtime.settings}>
        <SheetWithToast />
      </UiProvider>
    </SafeAreaProvider>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Send' }));

  const sheet = within(screen.UNSAFE_getByType(Modal));
  expect(sheet.getByText('Not sent', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.getAllByText('Not sent', { includeHiddenElements: true })).toHaveLength(1);
});
