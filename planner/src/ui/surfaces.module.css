/* Classes that other modules compose. */

.floating {
  border: 1px solid var(--color-border);
  border-radius: var(--radius-md);
  background: var(--color-surfaceRaised);
  box-shadow: var(--shadow-floating);
}

.eyebrow {
  color: var(--color-accentText);
  font: var(--font-eyebrow);
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
