import type { ComponentProps } from 'react';
import type { IconType } from 'react-icons';

import styles from './Button.module.css';

interface ButtonProps extends Omit<ComponentProps<'button'>, 'children' | 'className'> {
  label: string;
  icon?: IconType;
  variant?: 'primary' | 'secondary' | 'plain' | 'destructive' | 'floating';
  size?: 'small' | 'regular' | 'large';
  isLoading?: boolean;
}

export function Spinner() {
  return <span className={styles.spinner} aria-hidden />;
}

export function Button({
  label,
  icon: Icon,
  variant = 'secondary',
  size = 'regular',
  isLoading = false,
  disabled,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      className={styles.button}
      data-variant={variant}
      data-size={size}
      disabled={disabled || isLoading}
      {...props}
    >
      {isLoading ? <Spinner /> : Icon && <Icon size={18} aria-hidden />}
      {label}
    </button>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'variant' | 'isLoading'> {
  icon: IconType;
  variant?: 'plain' | 'filled' | 'floating';
}

export function IconButton({
  label,
  icon: Icon,
  variant = 'plain',
  size = 'regular',
  ...props
}: IconButtonProps) {
  return (
    <button
      type="button"
      className={styles.iconButton}
      data-variant={variant}
      data-size={size}
      aria-label={label}
      title={label}
      {...props}
    >
      <Icon size={size === 'small' ? 16 : 20} aria-hidden />
    </button>
  );
}
