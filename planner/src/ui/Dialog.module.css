.dialog {
  width: 440px;
  padding: var(--space-xl);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-xl);
  background: var(--color-surfaceRaised);
  color: inherit;
  text-align: start;
  font: var(--font-support);

  &[open] {
    display: flex;
    flex-direction: column;
    gap: var(--space-lg);
  }
  &[data-wide] {
    width: 700px;
  }
  &::backdrop {
    background: var(--color-scrim);
  }
  & > h2 {
    padding-right: var(--space-xxl);
    font: var(--font-sheet);
  }
}

.message {
  margin-top: calc(-1 * var(--space-sm));
  color: var(--color-textSecondary);
  font: var(--font-body);
}

.close {
  position: absolute;
  top: var(--space-sheetGutter);
  right: var(--space-lg);
}

.actions {
  display: flex;
  justify-content: flex-end;
  gap: var(--space-sm);
}
