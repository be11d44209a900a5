/* Controls */

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-heart {
  fill: currentColor;
}

.label {
  color: var(--text-tertiary);
  font-size: 0.6875rem;
  font-weight: 800;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.caption,
label {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 48px;
  padding: 8px 14px;
  border: 0;
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}

.button:active,
.button:disabled,
[aria-busy] {
  opacity: 0.55;
}

.primary {
  background: var(--primary);
  color: #fff;
}

.secondary {
  background: var(--surface-elevated);
}

.plain {
  color: var(--accent);
}

.tip {
  min-height: 52px;
  background: #ffc25c;
  color: #14171e;
}

.language {
  grid-column: 2;
  padding: 0 0 0 12px;
  color: var(--accent);
  font-size: 0.8125rem;
}

input {
  width: 100%;
  min-height: 48px;
  margin-top: 4px;
  padding: 8px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: var(--text-primary);
  font: inherit;
  font-size: 1rem;
}

input:focus-visible {
  outline-offset: -1px;
}

.error,
.notice,
.chip {
  font-size: 0.8125rem;
  font-weight: 700;
}

.error,
.live {
  color: var(--error);
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border-radius: 12px;
  background: var(--amber-tint);
  color: var(--amber);
}

.notice b {
  font-size: 1.375rem;
}

.chip {
  padding: 4px 10px;
  border-radius: 99px;
  background: var(--surface-elevated);
  color: var(--text-secondary);
}

.new {
  color: var(--accent);
}

.accepted {
  color: var(--success);
}

/* Layout */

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

.closed,
.load-error {
  margin: auto;
}

/* Hidden while the scripts can still be loading. */
.load-error {
  animation: reveal 5s step-end;
}

@keyframes reveal {
  from {
    opacity: 0;
  }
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

@media (min-width: 768px) {
  main {
    padding: 24px 24px 0;
  }

  .columns {
    grid-template-columns: 1fr 1fr;
  }
}

/* Cards */

.card {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.now-playing {
  padding: 18px;
  border-radius: 16px;
  background: linear-gradient(135deg, var(--primary), #173a66);
}

.now-playing * {
  color: #fff;
}

.now-playing h2 {
  margin-top: 2px;
  font-size: 1.875rem;
}

.session-state {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 2px 14px;
}

.session-state h2 {
  align-self: end;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding: 16px;
  text-align: center;
}

.empty-state p {
  max-width: 320px;
  color: var(--text-secondary);
}

:is(.session-state, .empty-state) .icon {
  grid-row: span 2;
  align-self: center;
  width: 72px;
  height: 72px;
  padding: 18px;
  border: 2px solid color-mix(in srgb, currentColor 45%, transparent);
  border-radius: 50%;
  background: color-mix(in srgb, currentColor 10%, transparent);
  color: var(--accent);
  overflow: visible;
}

.question {
  margin-top: 2px;
  font-size: 1.125rem;
}

.row,
.result {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 10px 14px;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.result {
  --bar: var(--bar-neutral);
  border-radius: 14px;
  background: linear-gradient(90deg, var(--bar) var(--share), var(--surface-elevated) 0);
  font-weight: 700;
}

.highlighted {
  --bar: var(--bar-highlighted);
}

.own-requests {
  margin: 8px 0 -8px;
}

.own-requests .row {
  padding-inline: 0;
}

.setlist {
  padding: 0;
  overflow: hidden;
}

.set {
  min-height: 0;
  background: var(--surface-elevated);
}

.set,
.number {
  min-width: 20px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 700;
}

.number {
  text-align: center;
}

.muted,
.muted .caption {
  color: var(--text-tertiary);
}

[aria-current='true'] {
  background: #69bdf714;
  color: var(--accent);
}
