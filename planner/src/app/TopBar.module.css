.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
  min-height: 64px;
  padding: var(--space-sm) var(--space-lg);
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
}

.title {
  display: flex;
  flex: 1 1 280px;
  align-items: center;
  gap: var(--space-sm);
  min-width: 0;
}
