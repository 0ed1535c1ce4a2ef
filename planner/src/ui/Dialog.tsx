import { useEffect, useId, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoClose } from 'react-icons/io5';

import { Button, IconButton } from './Button';
import styles from './Dialog.module.css';

interface DialogProps {
  title: string;
  message?: string;
  isWide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({ title, message, isWide, onClose, children }: DialogProps) {
  const { t } = useTranslation('ui');
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => dialog.current?.showModal(), []);
  return (
    <dialog
      ref={dialog}
      className={styles.dialog}
      data-wide={isWide}
      aria-labelledby={titleId}
      onClose={onClose}
    >
      <h2 id={titleId}>{title}</h2>
      {message && <p className={styles.message}>{message}</p>}
      {children}
      <div className={styles.close}>
        <IconButton icon={IoClose} label={t('close')} onClick={() => dialog.current?.close()} />
      </div>
    </dialog>
  );
}

export function DialogActions({ children }: { children: ReactNode }) {
  return <div className={styles.actions}>{children}</div>;
}

interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  confirmLabel: string;
  isLoading?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  isLoading,
  onConfirm,
  ...props
}: ConfirmDialogProps) {
  const { t } = useTranslation('ui');
  return (
    <Dialog {...props}>
      <DialogActions>
        <Button label={t('cancel')} onClick={props.onClose} />
        <Button
          label={confirmLabel}
          variant="destructive"
          isLoading={isLoading}
          onClick={() => onConfirm()}
        />
      </DialogActions>
    </Dialog>
  );
}
