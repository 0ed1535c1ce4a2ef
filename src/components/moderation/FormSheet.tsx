import type { ReactNode } from 'react';

import { ModalSheet, useConfirmDiscard } from '@/components/ui';

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  onClose(): void;
  footer: ReactNode;
  children: ReactNode;
}

/** A modal sheet that asks before it discards typed input. */
export function FormSheet({ isDirty, onClose, ...sheetProps }: FormSheetProps) {
  const confirmDiscard = useConfirmDiscard();
  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  return <ModalSheet isVisible onClose={requestClose} {...sheetProps} />;
}
