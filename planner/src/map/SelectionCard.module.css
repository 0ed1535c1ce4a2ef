.popup {
  z-index: 2;
  filter: drop-shadow(var(--shadow-floating));

  & :global(.maplibregl-popup-content) {
    overflow: hidden;
    padding: 0;
    border-radius: var(--radius-lg);
    background: var(--color-surfaceRaised);
    box-shadow: none;
  }
  &[class*='anchor-top'] :global(.maplibregl-popup-tip) {
    border-bottom-color: var(--color-surfaceRaised);
  }
  &[class*='anchor-bottom'] :global(.maplibregl-popup-tip) {
    border-top-color: var(--color-surfaceRaised);
  }
  &[class*='anchor-left'] :global(.maplibregl-popup-tip) {
    border-right-color: var(--color-surfaceRaised);
  }
  &[class*='anchor-right'] :global(.maplibregl-popup-tip) {
    border-left-color: var(--color-surfaceRaised);
  }
}

.card {
  width: 304px;
  font: var(--font-support);
}

.picture {
  display: block;
  width: 100%;
  height: 110px;
}

.body {
  display: grid;
  gap: 10px;
  padding: 14px;

  & h2 {
    padding-right: var(--space-xxl);
    font: var(--font-card);
  }
  & p {
    color: var(--color-textSecondary);
  }
}

.facts {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.amenities {
  font: var(--font-meta);

  &:empty {
    display: none;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);

  & button {
    flex: auto;
    padding: 0 10px;
  }
}

.close {
  position: absolute;
  top: var(--space-sm);
  right: var(--space-sm);
}

.point {
  display: block;
  width: 34px;
  height: 34px;
  border: 3px solid var(--color-accentText);
  border-radius: 50%;
}
