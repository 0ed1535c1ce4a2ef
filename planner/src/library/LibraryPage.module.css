.page {
  display: grid;
  grid-template-rows: auto 1fr;
  min-height: 100dvh;
}

.content {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
  width: min(100%, 1160px);
  margin: 0 auto;
  padding: var(--space-xxxl) var(--space-xl);
}

.welcome {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr));
  margin: auto 0;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-xl);
  background: var(--color-surface);
}

.welcomeScene {
  width: 100%;
  height: min(440px, 45dvh);
  min-height: 100%;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);

  & h1 {
    margin-right: auto;
    font: var(--font-hero);
  }
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 300px), 1fr));
  gap: var(--space-sheetGutter);
}

.skeleton {
  height: 310px;
  border-radius: var(--radius-lg);
  background: var(--color-skeleton);
}

.card {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-lg);
  background: var(--color-surface);
  transition: border-color 120ms;

  &:hover {
    border-color: var(--color-accent);
  }
  & h2 {
    font: var(--font-section);
  }
  /* The title's link covers the card, below its menu button. */
  & h2 a::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}

.thumbnail {
  display: grid;
  place-items: center;
  height: 180px;
  background: radial-gradient(var(--color-borderStrong) 1px, transparent 1.3px) center / 18px 18px
    var(--color-earth);
  color: var(--color-textMuted);
}

.outline {
  width: 100%;
  height: 180px;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;

  & circle {
    fill: var(--color-accent);
    stroke: var(--color-onAccent);
    stroke-width: 2;
  }
}

.cardBody {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-xxs);
  padding: var(--space-lg) var(--space-sm) var(--space-sm) var(--space-lg);
}

.dates {
  composes: eyebrow from '../ui/surfaces.module.css';
}

.ends {
  composes: truncated from '../ui/surfaces.module.css';
  color: var(--color-textSecondary);
}

.cardFooter {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: auto;
  color: var(--color-textMuted);

  & > button {
    position: relative;
  }
}

.form {
  display: grid;
  gap: var(--space-lg);
}
