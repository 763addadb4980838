:root {
  color-scheme: light dark;
  --page: #fff;
  --fill: #fafafa;
  --text: #1a202c;
  --muted: #616e83;
  --outline: #848da0;
  --accent: #26717b;
  --button: #2b808b;
  --on-button: #fff;
  --glow: 0 8px 16px #46b7c640;
  --error: #d01212;
  --error-fill: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0d0d0d;
    --fill: #191919;
    --text: #fafafa;
    --muted: #a6a6a6;
    --outline: #666;
    --accent: #46b7c6;
    --button: linear-gradient(90deg, #46b7c6, #3d97c5);
    --on-button: #0d0d0d;
    --glow: 0 0 18px #46b7c680;
    --error: #f26b6b;
    --error-fill: #2a1414;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 28rem;
  min-height: 100dvh;
  margin: auto;
  padding: 32px 32px 24px;
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.47 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  text-align: center;
}
header svg {
  width: 64px;
  height: 64px;
  filter: drop-shadow(0 0 12px #46b7c655);
}
header p {
  margin-top: 8px;
  font-size: 1.125rem;
  font-weight: 300;
  line-height: 1.35;
  letter-spacing: 4px;
  text-transform: uppercase;
}

main {
  flex: 1;
}
main > * + * {
  margin-top: 16px;
}
main > h1 + p {
  margin-top: 4px;
}
h1 {
  font-size: 1.375rem;
  font-weight: 600;
  letter-spacing: -0.4px;
}
h2 {
  margin: 12px 0 4px;
  font-size: 1.0625rem;
  font-weight: 600;
}
main p,
footer {
  color: var(--muted);
}
a {
  color: var(--accent);
}
code {
  color: var(--text);
  font:
    1rem/1.7 ui-monospace,
    monospace;
}
footer,
.aside,
.note {
  font-size: 0.8125rem;
}
footer,
.aside {
  text-align: center;
}

label {
  display: block;
  margin: 12px 0 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--fill);
  color: inherit;
  /* Any smaller, and iOS zooms in on the field. */
  font:
    1rem system-ui,
    sans-serif;
}
input[aria-invalid='true'] {
  border-color: var(--error);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}
.note {
  margin-top: 6px;
}
main .problem {
  color: var(--error);
}

main [role='alert'] {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--error-fill);
  color: var(--text);
}

button,
.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 55px;
  margin-top: 24px;
  border: 0;
  border-radius: 16px;
  background: var(--button);
  box-shadow: var(--glow);
  color: var(--on-button);
  font:
    600 1.0625rem system-ui,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}
button:active,
.button:active {
  opacity: 0.8;
}

.qr svg {
  display: block;
  width: 200px;
  margin: 16px auto;
  border-radius: 12px;
}

ul {
  padding: 16px;
  border-radius: 12px;
  background: var(--fill);
  list-style: none;
  text-align: center;
  user-select: all;
}
