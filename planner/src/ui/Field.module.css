.field {
  display: grid;
  gap: var(--space-xs);
  min-width: 0;

  & > span {
    color: var(--color-textSecondary);
    font: var(--font-meta);
    font-weight: 600;
  }
  & :is(input, select) {
    width: 100%;
    min-width: 0;
    min-height: var(--field-height, 40px);
    padding: 0 10px;
    border: 1px solid var(--color-borderStrong);
    border-radius: var(--radius-sm);
    background: var(--color-surface);
    text-overflow: ellipsis;
  }
  & :disabled {
    background: var(--color-surfaceMuted);
  }
}
