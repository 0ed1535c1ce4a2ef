.wordmark {
  display: inline-flex;
  align-items: center;
  gap: var(--space-md);

  & img {
    width: 36px;
    height: 36px;
    border-radius: var(--radius-sm);
  }
  & strong {
    font: var(--font-sheet);
    letter-spacing: 0.05em;
    text-transform: uppercase;
  }
  & span {
    padding-left: var(--space-md);
    border-left: 1px solid var(--color-borderStrong);
    color: var(--color-textSecondary);
    font-weight: 600;
  }
}
