.menu {
  composes: floating from './surfaces.module.css';
  z-index: 10;
  min-width: 210px;
  padding: 6px;
}

.item {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: 38px;
  padding: 0 10px;
  border-radius: var(--radius-xs);
  outline: 0;
  cursor: pointer;

  &[data-highlighted] {
    background: var(--color-surfacePressed);
  }
  &[data-destructive] {
    color: var(--color-errorText);
  }
  &[data-disabled] {
    opacity: 0.45;
    cursor: default;
  }
}

.indicator {
  margin-left: auto;
  color: var(--color-accentText);
}

.label {
  padding: 6px 10px;
  color: var(--color-textMuted);
  font: var(--font-meta);
}

.separator {
  margin: 6px -6px;
  border-top: 1px solid var(--color-border);
}
