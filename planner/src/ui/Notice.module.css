.toned {
  background: var(--color-surfaceMuted);
  color: var(--color-textSecondary);

  &[data-tone='accent'] {
    background: var(--color-accentTint);
    color: var(--color-accentText);
  }
  &[data-tone='success'] {
    background: var(--color-successTint);
    color: var(--color-successText);
  }
  &[data-tone='warning'] {
    background: var(--color-warningTint);
    color: var(--color-warningText);
  }
  &[data-tone='error'] {
    background: var(--color-errorTint);
    color: var(--color-errorText);
  }
}

.notice {
  composes: toned;
  display: flex;
  gap: 10px;
  width: 100%;
  padding: 10px var(--space-md);
  border-radius: var(--radius-sm);
  text-align: left;

  & > svg {
    margin-top: 1px;
  }
  &:is(button):hover strong {
    text-decoration: underline;
  }
}

.body {
  display: grid;
  flex: 1;
  color: var(--color-textSecondary);

  & strong {
    color: var(--color-text);
    font-weight: 600;
  }
}

.actions {
  display: flex;
  gap: var(--space-sm);
  margin-top: var(--space-sm);
  color: var(--color-text);
}

.badge {
  composes: toned;
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  padding: 3px var(--space-sm);
  border-radius: var(--radius-pill);
  font: var(--font-meta);
  font-weight: 600;
}

.emptyState {
  display: grid;
  justify-items: center;
  gap: var(--space-xs);
  max-width: 440px;
  margin: auto;
  padding: var(--space-xxl) var(--space-lg);
  text-align: center;

  & h2 {
    margin-top: var(--space-md);
    font: var(--font-section);
  }
  & p {
    color: var(--color-textSecondary);
    font: var(--font-body);
  }
}

.emptyIcon {
  composes: toned;
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
}

.emptyActions {
  display: flex;
  gap: var(--space-sm);
  margin-top: var(--space-lg);
}
