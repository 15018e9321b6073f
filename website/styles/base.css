/* The server declares the colour variables from src/theme/colors.ts. */

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

h1,
h2 {
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

h1 {
  font-size: 1.875rem;
}

h2 {
  font-size: 1.1875rem;
  line-height: 1.4;
}

a {
  color: var(--primary);
}

button,
input,
select {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

[tabindex="-1"]:focus {
  outline: none;
}

.secondary {
  font-size: 0.875rem;
}

.caption,
.statistics dt {
  color: var(--textMuted);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0;
}

.muted {
  color: var(--textMuted);
}

.success-text {
  color: var(--success);
}

.warning-text {
  color: var(--warning);
}

.danger-text {
  color: var(--danger);
}

.centred {
  text-align: center;
}

.no-wrap {
  white-space: nowrap;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
