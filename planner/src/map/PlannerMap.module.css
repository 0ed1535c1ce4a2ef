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

.stopMarker {
  composes: stopNumber from '../ui/surfaces.module.css';
  position: relative;
  margin-bottom: 9px;
  cursor: pointer;

  /* The pin's outline and tip. */
  &::before {
    content: '';
    position: absolute;
    inset: -2px;
    z-index: -1;
    border: 2px solid var(--color-onAccent);
    border-radius: 50% 50% 0;
    background: var(--color-accent);
    box-shadow: 1px 1px 6px rgb(0 0 0 / 35%);
    rotate: 45deg;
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
