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
  & select {
    padding-right: 26px;
    appearance: none;
    /* A chevron in the text colour. */
    background-image:
      linear-gradient(45deg, transparent 50%, currentcolor 50%),
      linear-gradient(135deg, currentcolor 50%, transparent 50%);
    background-position:
      right 16px center,
      right 11px center;
    background-repeat: no-repeat;
    background-size: 5px 5px;
  }
  & :is(input, select):disabled {
    background-color: var(--color-surfaceMuted);
  }
}
