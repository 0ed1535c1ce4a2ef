.control {
  --size: 40px;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size);
  border: 1px solid transparent;
  border-radius: var(--radius-sm);
  transition: background-color 120ms;

  &[data-size='small'] {
    --size: 32px;
  }
  &[data-size='large'] {
    --size: 52px;
    border-radius: var(--radius-md);
    font: var(--font-card);
  }
  @media (pointer: coarse) {
    &:not([data-size='large']) {
      --size: 44px;
    }
  }

  &:enabled:hover {
    background: var(--color-surfacePressed);
  }
  &:disabled {
    opacity: 0.45;
  }
  &[data-variant='filled'] {
    border-radius: var(--radius-pill);
    background: var(--color-surfaceMuted);
  }
  &[data-variant='secondary'] {
    border-color: var(--color-borderStrong);
    background: var(--color-surface);
  }
  &[data-variant='floating'] {
    border-color: var(--color-border);
    background: var(--color-surfaceRaised);
    box-shadow: var(--shadow-floating);
  }
  &[data-variant='floating'][aria-pressed='true'] {
    border-color: var(--color-accent);
    background: var(--color-accentTint);
    color: var(--color-accentText);
  }
  &[data-variant='primary'] {
    background: var(--color-accent);
    color: var(--color-onAccent);
  }
  &[data-variant='primary']:enabled:hover {
    background: var(--color-accentPressed);
  }
  &[data-variant='destructive'],
  &[data-variant='destructive']:enabled:hover {
    background: var(--color-errorFill);
    color: var(--color-onAccent);
  }
}

.button {
  composes: control;
  padding: 0 var(--space-lg);
  font-weight: 600;

  &[data-size='small'] {
    gap: var(--space-xs);
    padding: 0 var(--space-md);
  }
  &[data-variant='plain'] {
    color: var(--color-accentText);
  }
}

.iconButton {
  composes: control;
  width: var(--size);
  color: var(--color-textSecondary);
}

.spinner {
  flex: none;
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 700ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
