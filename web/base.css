/* The colours are based on the palettes in src/constants/theme.js. */
:root {
  --background: #14171e;
  --surface: #1e232d;
  --surface-elevated: #282f3b;
  --border: #323a49;
  --text-primary: #f4f6fa;
  --text-secondary: #b0bacb;
  --text-tertiary: #929db1;
  --primary: #1b76c4;
  --accent: #69bdf7;
  --amber: #ffc25c;
  --error: #ff8085;
  --success: #62dca8;
  --amber-tint: #353027;
  --bar-neutral: #414b5e;
  --bar-highlighted: #1b76c4;
  color-scheme: dark;
  -webkit-text-size-adjust: 100%;
}

@media (prefers-color-scheme: light) {
  :root {
    --background: #f3f5f9;
    --surface: #fff;
    --surface-elevated: #e7ebf2;
    --border: #d8dee8;
    --text-primary: #141a24;
    --text-secondary: #434f63;
    --text-tertiary: #59657a;
    --accent: #1263a8;
    --amber: #9a4a00;
    --error: #be2337;
    --success: #0a7048;
    --amber-tint: #f7eada;
    --bar-neutral: #c5cddb;
    --bar-highlighted: #69bdf7;
    color-scheme: light;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text-primary);
  font:
    1rem/1.35 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

h1,
h2,
h3 {
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

h1 {
  font-size: 1.875rem;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
