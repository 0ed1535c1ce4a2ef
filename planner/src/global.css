/* The --color, --space, --radius and --font variables come from src/lib/theme (app/theme.ts). */

@font-face {
  font-family: BarlowCondensed_600SemiBold;
  src: url('@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: BarlowCondensed_700Bold;
  src: url('@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf');
  font-display: swap;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-support);
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
p,
dl,
dd {
  margin: 0;
  overflow-wrap: anywhere;
}

ol,
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

button,
input,
select {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

button:disabled {
  cursor: default;
}

a {
  color: inherit;
  text-decoration: none;
}

svg {
  flex: none;
}

::placeholder {
  color: var(--color-textMuted);
}

:focus-visible {
  outline: 2px solid var(--color-accentText);
  outline-offset: 1px;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
