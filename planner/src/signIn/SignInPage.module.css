.page {
  display: flex;
  min-height: 100dvh;
}

.panel {
  display: flex;
  flex: 0 1 500px;
  flex-direction: column;
  justify-content: space-between;
  gap: var(--space-xxl);
  padding: var(--space-xxl) min(var(--space-xxxl), 6vw);
  background: var(--color-surface);

  & small {
    color: var(--color-textMuted);
    font: var(--font-support);
  }
}

.form {
  --field-height: 52px;
  display: grid;
  gap: var(--space-lg);
  font: var(--font-body);

  & h1 {
    font: var(--font-hero);
    font-size: 3rem;
  }
  & > p {
    margin-bottom: var(--space-sm);
    color: var(--color-textSecondary);
  }
}

.code {
  font: var(--font-figure);
  letter-spacing: 0.6em;
  text-align: center;
}

.links {
  display: flex;
  justify-content: space-between;
}

.scene {
  flex: 1 1 0;
  width: 0;
  min-height: 100dvh;
}
