import { useEffect } from 'react';
import { create } from 'zustand';

import styles from './Toast.module.css';

const TOAST_DURATION_MS = 6_000;

const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function ToastHost() {
  const { toast } = useToastStore();
  useEffect(() => {
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return <div role="status">{toast && <p className={styles.toast}>{toast.message}</p>}</div>;
}
