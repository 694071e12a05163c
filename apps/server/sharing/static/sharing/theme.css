/* The app's tokens, from libs/mobile/ui/src/theme. The fonts are Latin subsets. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('Inter-Regular.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('Inter-SemiBold.woff2');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 800;
  font-display: swap;
  src: url('PlusJakartaSans-ExtraBold.woff2');
}

:root {
  --body-font: Inter, system-ui, sans-serif;
  --heading-font: 'Plus Jakarta Sans', system-ui, sans-serif;
  --background: #f7f6f2;
  --surface: #ffffff;
  --surface-muted: #ecebe5;
  --divider: #e3e2db;
  --text: #16211d;
  --text-secondary: #5c6863;
  --primary: #0f6b57;
  --on-primary: #ffffff;
  --primary-container: #dbeee7;
  --warning: #9a5b00;
  --warning-container: #fcf0d9;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1412;
    --surface: #18201d;
    --surface-muted: #232d29;
    --divider: #2a3531;
    --text: #edf2ef;
    --text-secondary: #9ba8a2;
    --primary: #62d2b2;
    --on-primary: #0e1412;
    --primary-container: #173a31;
    --warning: #f2bc5b;
    --warning-container: #382b10;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font: 1rem/1.4 var(--body-font);
  overflow-wrap: anywhere;
}

h1 {
  font: 800 1.75rem/1.22 var(--heading-font);
  letter-spacing: -0.02em;
}

h2,
header {
  font: 800 1.25rem/1.3 var(--heading-font);
  letter-spacing: -0.01em;
}

strong {
  display: block;
  font-weight: 600;
}

.secondary {
  color: var(--text-secondary);
}

.caption {
  font-size: 0.875rem;
}

.overline {
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.03em;
  text-transform: uppercase;
}
