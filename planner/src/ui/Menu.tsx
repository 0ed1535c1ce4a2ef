import * as DropdownMenu from '@radix-ui/react-dropdown-menu';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoCheckmark } from 'react-icons/io5';

import styles from './Menu.module.css';

export function Menu({ trigger, children }: { trigger: ReactNode; children: ReactNode }) {
  return (
    // A modal menu would keep the focus from a dialog that one of its items opens.
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>{trigger}</DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content className={styles.menu} align="end" sideOffset={6}>
          {children}
        </DropdownMenu.Content>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}

interface MenuItemProps {
  icon: IconType;
  label: string;
  isDestructive?: boolean;
  disabled?: boolean;
  onSelect: () => void;
}

export function MenuItem({ icon: Icon, label, isDestructive, disabled, onSelect }: MenuItemProps) {
  return (
    <DropdownMenu.Item
      className={styles.item}
      data-destructive={isDestructive}
      disabled={disabled}
      onSelect={() => onSelect()}
    >
      <Icon size={18} aria-hidden />
      {label}
    </DropdownMenu.Item>
  );
}

export function MenuLabel({ children }: { children: ReactNode }) {
  return <DropdownMenu.Label className={styles.label}>{children}</DropdownMenu.Label>;
}

export function MenuSeparator() {
  return <DropdownMenu.Separator className={styles.separator} />;
}

interface MenuChoicesProps<Value extends string> {
  label: string;
  value: Value;
  values: Value[];
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function MenuChoices<Value extends string>(props: MenuChoicesProps<Value>) {
  const { label, value, values, getLabel, onChange } = props;
  return (
    <DropdownMenu.RadioGroup value={value} aria-label={label}>
      <MenuLabel>{label}</MenuLabel>
      {values.map((choice) => (
        <DropdownMenu.RadioItem
          key={choice}
          className={styles.item}
          value={choice}
          onSelect={() => onChange(choice)}
        >
          {getLabel(choice)}
          <DropdownMenu.ItemIndicator asChild>
            <IoCheckmark className={styles.indicator} size={18} aria-hidden />
          </DropdownMenu.ItemIndicator>
        </DropdownMenu.RadioItem>
      ))}
    </DropdownMenu.RadioGroup>
  );
}
