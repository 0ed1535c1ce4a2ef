.map {
  position: relative;
  background: var(--color-earth);

  & :global(.maplibregl-ctrl.maplibregl-ctrl-attrib) {
    border-top-left-radius: var(--radius-xs);
    background: var(--color-surface);
    color: var(--color-textSecondary);
    font: var(--font-meta);
  }
  & :global(.maplibregl-ctrl-attrib) a {
    color: inherit;
  }
}

.toolbar,
.zoomControls {
  position: absolute;
  top: var(--space-lg);
  z-index: 2;
  display: flex;
  gap: var(--space-sm);
}

.toolbar {
  left: var(--space-lg);
  flex-wrap: wrap;
  align-items: center;
  max-width: calc(100% - 88px);
}

.zoomControls {
  right: var(--space-lg);
  flex-direction: column;
}

/* Square, so that a stop stands out among the parks' round pins. */
.stopMarker {
  display: grid;
  place-items: center;
  width: 34px;
  height: 34px;
  margin-bottom: 9px;
  border: 3px solid var(--color-onAccent);
  border-radius: var(--radius-sm);
  background: var(--color-accent);
  color: var(--color-onAccent);
  font: var(--font-card);
  filter: drop-shadow(0 2px 4px rgb(0 0 0 / 45%));
  cursor: pointer;

  &::after {
    content: '';
    position: absolute;
    top: calc(100% + 2px);
    border: 7px solid transparent;
    border-top: 10px solid var(--color-onAccent);
    border-bottom: 0;
  }
}

.limitMarker {
  display: block;
  width: 16px;
  height: 16px;
  border: 4px solid var(--color-warningText);
  border-radius: 50%;
  background: var(--color-warningTint);

  & > span {
    position: absolute;
    bottom: 22px;
    left: 50%;
    display: flex;
    align-items: center;
    gap: var(--space-xs);
    padding: var(--space-xs) 10px;
    border: 1px solid;
    border-radius: var(--radius-pill);
    background: var(--color-warningTint);
    box-shadow: var(--shadow-floating);
    color: var(--color-warningText);
    font: var(--font-label);
    white-space: nowrap;
    translate: -50%;
  }
}
