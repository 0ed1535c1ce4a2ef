.page {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  height: 100dvh;
}

.columns {
  display: grid;
  grid-template: minmax(0, 1fr) / clamp(380px, 33vw, 470px) minmax(0, 1fr);
}

.panel {
  display: flex;
  flex-direction: column;
  border-right: 1px solid var(--color-border);
  background: var(--color-surface);
}

.controls {
  display: grid;
  gap: var(--space-md);
  padding: var(--space-lg);
  border-bottom: 1px solid var(--color-border);
}

.scrollArea {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-md);
  overflow: hidden auto;
  padding: var(--space-lg);
}

.settings {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto minmax(0, 0.9fr);
  gap: var(--space-sm);

  & input {
    width: 134px;
  }
}

.totals {
  display: flex;
  padding: var(--space-md) 0;
  border-top: 1px solid var(--color-border);

  & div {
    display: flex;
    flex: auto;
    flex-direction: column-reverse;
    align-items: center;
  }
  & div + div {
    border-left: 1px solid var(--color-border);
  }
  & dt {
    color: var(--color-textSecondary);
    font: var(--font-meta);
  }
  & dd {
    font: var(--font-figure);
  }
}

.name {
  flex: 0 1 auto;
  min-width: 0;
  font: var(--font-sheet);

  & input {
    width: auto;
    max-width: 100%;
    field-sizing: content;
  }
}

.saveStatus {
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  color: var(--color-textMuted);

  &[data-status='failed'] {
    color: var(--color-errorText);
    font-weight: 600;
  }
}

.versions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md);
}

.version {
  display: flex;
  flex: 1 1 240px;
  flex-direction: column;
  gap: var(--space-sm);
  padding: var(--space-lg);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-lg);

  & > p {
    flex: auto;
    max-height: 240px;
    overflow: auto;
    color: var(--color-textSecondary);
    line-height: 1.7;
    white-space: pre-line;
  }
}

.versionLabel {
  composes: eyebrow from '../ui/surfaces.module.css';
}

.qrCode {
  align-self: center;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-lg);
}

.link {
  padding: var(--space-sm);
  border-radius: var(--radius-sm);
  background: var(--color-surfaceMuted);
  color: var(--color-accentText);
  font: var(--font-meta);
  overflow-wrap: anywhere;
  text-align: center;
}

@media (width < 720px) {
  .page {
    height: auto;
    min-height: 100dvh;
  }
  .columns {
    grid-template: 45dvh auto / minmax(0, 1fr);
  }
  .panel {
    order: 1;
    border-right: 0;
  }
}
