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
  background: var(--amber);
  color: var(--background);
}

.round {
  min-height: 44px;
  padding: 0;
  border-radius: 50%;
}

.language {
  grid-column: 2;
  padding: 0 0 0 12px;
  color: var(--accent);
  font-size: 0.8125rem;
}

[aria-pressed='true'] {
  background: #ffc25c22;
  box-shadow: inset 0 0 0 2px;
  color: var(--amber);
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
  background: #352f27;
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
