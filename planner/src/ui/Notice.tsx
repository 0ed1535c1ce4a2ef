import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoAlertCircleOutline } from 'react-icons/io5';

import type { Tone } from '@/lib/theme';

import styles from './Notice.module.css';

interface NoticeProps {
  tone: Tone;
  icon?: IconType;
  title: string;
  detail?: string;
  /** Makes the whole notice a button. */
  onClick?: () => void;
  children?: ReactNode;
}

export function Notice(props: NoticeProps) {
  const { tone, icon: Icon = IoAlertCircleOutline, title, detail, onClick, children } = props;
  const Container = onClick ? 'button' : 'div';
  return (
    <Container
      className={styles.notice}
      data-tone={tone}
      role={!onClick && tone === 'error' ? 'alert' : undefined}
      onClick={onClick}
    >
      <Icon size={18} aria-hidden />
      <span className={styles.body}>
        <strong>{title}</strong>
        {detail && <span>{detail}</span>}
        {children && <span className={styles.actions}>{children}</span>}
      </span>
    </Container>
  );
}

interface BadgeProps {
  tone: Tone;
  icon?: IconType;
  label: string;
}

export function Badge({ tone, icon: Icon, label }: BadgeProps) {
  return (
    <span className={styles.badge} data-tone={tone}>
      {Icon && <Icon size={13} aria-hidden />}
      {label}
    </span>
  );
}

interface EmptyStateProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Takes the place of content that is empty or failed to load. */
export function EmptyState({
  icon: Icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <div className={styles.emptyState}>
      <span className={styles.emptyIcon} data-tone={tone}>
        <Icon size={26} aria-hidden />
      </span>
      <h2>{title}</h2>
      <p>{message}</p>
      {children && <div className={styles.emptyActions}>{children}</div>}
    </div>
  );
}
