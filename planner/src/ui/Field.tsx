import type { ReactNode } from 'react';

import styles from './Field.module.css';

/** Labels and styles the input or select that it contains. */
export function Field({ label, children }: { label: string; children: ReactNode }) {
  return (
    <label className={styles.field}>
      <span>{label}</span>
      {children}
    </label>
  );
}
