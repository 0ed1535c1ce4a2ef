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
  z-index: 1;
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
  outline: 3px solid var(--color-surface);
  box-shadow: 0 2px 8px 3px rgb(0 0 0 / 35%);
  cursor: pointer;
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
