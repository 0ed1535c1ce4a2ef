.popover {
  composes: floating from '../ui/surfaces.module.css';
  z-index: 10;
  display: grid;
  gap: var(--space-lg);
  width: min(420px, var(--radix-popover-content-available-width));
  max-height: var(--radix-popover-content-available-height);
  overflow: auto;
  padding: var(--space-lg);

  & header {
    display: flex;
    justify-content: space-between;
  }
  & h2 {
    font: var(--font-sheet);
  }
}

.group {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;

  & legend {
    margin-bottom: 6px;
    padding: 0;
    color: var(--color-textSecondary);
    font: var(--font-label);
  }
}

.chip {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: 32px;
  padding: 0 var(--space-md);
  border: 1px solid var(--color-borderStrong);
  border-radius: var(--radius-pill);

  @media (pointer: coarse) {
    min-height: 44px;
  }
  &:hover {
    background: var(--color-surfacePressed);
  }
  &[aria-pressed='true'] {
    border-color: var(--color-accent);
    background: var(--color-accentTint);
    color: var(--color-accentText);
  }
}
