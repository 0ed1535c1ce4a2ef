.stops {
  /* The distance from the list's left edge to the centre of the stop numbers. */
  --rail-offset: 38px;

  &:has([data-dragging]) :is(.leg, .day) {
    opacity: 0.15;
  }
}

.day {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 var(--space-sm);
  margin: var(--space-sm) 0;
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-sm);
  background: var(--color-surfaceMuted);
  color: var(--color-textSecondary);
  font: var(--font-meta);

  &:first-child {
    margin-top: 0;
  }
}

.dayTitle {
  composes: eyebrow from '../ui/surfaces.module.css';
}

.stop {
  position: relative;
  display: grid;
  grid-template: minmax(40px, auto) / auto auto minmax(0, 1fr) auto;
  align-items: center;
  border-radius: var(--radius-sm);
  background: var(--color-surface);

  &[data-dragging] {
    z-index: 1;
    background: var(--color-surfaceRaised);
    box-shadow: var(--shadow-floating);
    outline: 1px solid var(--color-accent);
  }
}

/* The rail continues beside the nights. */
.stop:has(.nights):not([data-dragging])::before {
  content: '';
  position: absolute;
  inset: 40px auto 0 calc(var(--rail-offset) - 1px);
  border-left: 2px solid var(--color-borderStrong);
}

.handle {
  display: grid;
  align-self: stretch;
  place-items: center;
  width: 24px;
  border-radius: var(--radius-xs);
  color: var(--color-textMuted);
  cursor: grab;
  touch-action: none;

  &:disabled {
    visibility: hidden;
  }
}

.number {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--color-accent);
  color: var(--color-onAccent);
  font: var(--font-label);
}

.label {
  margin: 0 var(--space-xs);
  font: var(--font-card);
  font-size: 0.9375rem;
  font-weight: 600;
}

.nights {
  display: flex;
  grid-column: 3;
  align-items: center;
  justify-self: start;
  margin: 0 0 var(--space-xs) 10px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-sm);
  color: var(--color-textSecondary);

  &[data-overnight] {
    border-color: transparent;
    background: var(--color-accentTint);
    color: var(--color-accentText);
  }
  & output {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: var(--space-xs);
    min-width: 8em;
    font: var(--font-meta);
    font-weight: 600;
  }
}

.leg {
  display: grid;
  gap: 6px;
  margin-left: calc(var(--rail-offset) - 1px);
  padding: var(--space-xs) 0 var(--space-sm) 23px;
  border-left: 2px solid var(--color-borderStrong);

  &:not([data-status='routed']) {
    border-left-style: dashed;
  }
  &[data-status='failed'] {
    border-left-color: var(--color-errorText);
  }
  & > p {
    display: flex;
    align-items: center;
    gap: var(--space-sm);
    color: var(--color-textSecondary);
  }
}

.hint {
  padding-left: 62px;
  color: var(--color-textSecondary);
}

.note {
  display: flex;
  gap: var(--space-sm);
  margin-top: auto;
  padding-top: var(--space-md);
  color: var(--color-textMuted);
  font: var(--font-meta);

  & strong {
    display: block;
    color: var(--color-textSecondary);
    font-weight: 600;
  }
}
