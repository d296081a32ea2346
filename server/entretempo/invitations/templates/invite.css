@font-face {
  font-family: Fraunces;
  font-weight: 100 900;
  font-display: swap;
  src: url("/invite/fonts/Fraunces.ttf");
}

@font-face {
  font-family: Nunito;
  font-weight: 200 1000;
  font-display: swap;
  src: url("/invite/fonts/Nunito.ttf");
}

/* The app's theme colours. */
:root {
  --background: #f6f1ea;
  --surface: #ffffff;
  --surface-muted: #efe8de;
  --text: #2b2723;
  --text-secondary: #675c50;
  --primary: #44664a;
  --on-primary: #ffffff;
  --primary-container: #e1ebdd;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1b1917;
    --surface: #292522;
    --surface-muted: #35302c;
    --text: #f6f1ea;
    --text-secondary: #bfb3a5;
    --primary: #a3c4a0;
    --on-primary: #17231a;
    --primary-container: #2c3a2e;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

::selection {
  background: var(--primary);
  color: var(--on-primary);
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 20px;
  background: var(--background);
  color: var(--text);
  font: 500 1rem/1.44 Nunito, system-ui, sans-serif;
}

header,
h1,
h2 {
  font: 600 1.3125rem/1.29 Fraunces, Georgia, serif;
  font-variation-settings: "opsz" 14;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 18px;
}

header svg {
  width: 30px;
  fill: var(--primary);
}

h1 {
  margin-top: 8px;
  font-size: 1.875rem;
  line-height: 1.2;
}

p,
footer {
  color: var(--text-secondary);
}

main,
section {
  display: grid;
  gap: 12px;
}

section {
  gap: 8px;
  padding: 18px;
  border-radius: 20px;
  background: var(--surface);
}

.illustration {
  width: 100%;
  border-radius: 20px;
  background: var(--primary-container);
}

.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 6px;
}

.button {
  display: grid;
  flex: 1 1 auto;
  place-items: center;
  min-height: 54px;
  padding: 8px 12px;
  border: 0;
  border-radius: 16px;
  background: var(--primary-container);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.filled {
  margin: 6px 0 10px;
  background: var(--primary);
  color: var(--on-primary);
}

.button:active {
  opacity: 0.8;
}

.button:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

code {
  margin-top: 6px;
  padding: 14px 10px;
  border-radius: 14px;
  background: var(--surface-muted);
  font: 0.875rem/1.4 ui-monospace, Menlo, monospace;
  text-align: center;
  overflow-wrap: anywhere;
  -webkit-user-select: all;
  user-select: all;
}

footer {
  padding: 18px 0 8px;
  font-size: 0.875rem;
  text-align: center;
}
