.card {
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-md);

  & h3 {
    display: flex;
    align-items: center;
    gap: 10px;
    padding: 10px var(--space-md);
    background: var(--color-warningTint);
    color: var(--color-warningText);
    font: inherit;
    font-weight: 600;
  }
}

.option {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  padding: 10px var(--space-md);

  & + & {
    border-top: 1px solid var(--color-border);
  }
  & strong {
    font-weight: 600;
  }
  & p {
    color: var(--color-textSecondary);
    font: var(--font-meta);
  }
}

.name {
  font-weight: 600;
  text-align: left;

  &:hover {
    text-decoration: underline;
  }
}
