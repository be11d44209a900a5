main :focus {
  scroll-margin: 64px 0 120px;
}

body,
main {
  display: flex;
  flex-direction: column;
}

body {
  min-height: 100dvh;
}

main {
  flex: 1;
  width: 100%;
  max-width: 960px;
  margin: 0 auto;
  padding: 8px max(16px, env(safe-area-inset-left)) 0;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

[hidden],
:is(section, h1):empty {
  display: none !important;
}

/* An empty live region must stay rendered. */
:is(div, p):empty {
  position: absolute;
}

[tabindex='-1'] {
  outline: 0;
}

.sr-only {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.stack,
.columns {
  display: grid;
  align-items: start;
  gap: 10px;
}

.columns {
  gap: 20px;
}

.grow {
  flex: 1;
}

header {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
}

header h1 {
  grid-column: span 2;
  margin: -4px 0 14px;
}

.venue {
  padding: 10px 0;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 700;
}

.venue .label {
  margin-right: 4px;
}

.venue .label::before {
  content: '● ';
}

.offline-banner {
  position: sticky;
  top: 8px;
  z-index: 1;
}

.closed {
  margin: auto;
}

footer {
  color: var(--text-tertiary);
  font-size: 0.8125rem;
  text-align: center;
}

footer a {
  display: inline-block;
  padding: 20px 0 20px 16px;
}

.tip-bar {
  position: sticky;
  bottom: 0;
  padding: 12px max(16px, 50% - 210px) max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
  text-align: center;
}

dialog {
  width: 100%;
  max-width: 460px;
  margin: auto auto 0;
  padding: 16px 16px max(16px, env(safe-area-inset-bottom));
  border: 1px solid var(--border);
  border-radius: 24px 24px 0 0;
  background: var(--surface);
  color: inherit;
}

::backdrop {
  background: #000a;
}

.dialog-header {
  display: flex;
  align-items: center;
  margin-bottom: 12px;
}

@media (min-width: 768px) {
  main {
    padding: 24px 24px 0;
  }

  .columns {
    grid-template-columns: 1fr 1fr;
  }

  dialog {
    margin: auto;
    border-radius: 24px;
  }
}
