.input {
  width: 100%;
  min-width: 0;
  padding: var(--space-xs) 6px;
  border: 0;
  border-radius: var(--radius-xs);
  background: none;
  text-overflow: ellipsis;

  &:not(:read-only):hover {
    background: var(--color-surfaceMuted);
  }
}
