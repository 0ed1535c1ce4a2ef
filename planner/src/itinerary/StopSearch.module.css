.search {
  position: relative;

  & input {
    width: 100%;
    min-height: 48px;
    padding: 0 var(--space-md) 0 44px;
    border: 1px solid var(--color-border);
    border-radius: var(--radius-md);
    background: var(--color-surfaceMuted);
    font: var(--font-body);
    text-overflow: ellipsis;
  }
}

.icon {
  position: absolute;
  inset: 0 auto 0 0;
  display: grid;
  place-items: center;
  width: 46px;
  color: var(--color-textSecondary);
  pointer-events: none;
}

.results {
  composes: floating from '../ui/surfaces.module.css';
  position: absolute;
  inset: calc(100% + 6px) 0 auto;
  z-index: 5;
  max-height: 60dvh;
  overflow: auto;
  padding: 6px;

  & p {
    padding: var(--space-md);
    color: var(--color-textSecondary);
  }
  & li {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    padding: var(--space-sm) 10px;
    border-radius: var(--radius-sm);
    cursor: pointer;
  }
  & li[data-highlighted] {
    background: var(--color-surfacePressed);
  }
  & svg {
    color: var(--color-accentText);
    font-size: 20px;
  }
  & strong {
    display: block;
    font-weight: 600;
  }
  & span {
    color: var(--color-textSecondary);
    font: var(--font-meta);
  }
}
