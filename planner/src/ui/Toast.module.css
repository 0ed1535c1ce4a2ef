.toast {
  position: fixed;
  bottom: var(--space-xxl);
  left: 50%;
  z-index: 20;
  max-width: 560px;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-md);
  background: var(--color-inverseSurface);
  box-shadow: var(--shadow-floating);
  color: var(--color-onInverse);
  translate: -50%;
  pointer-events: none;
}
