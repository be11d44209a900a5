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

.empty-state .icon-heart {
  color: var(--amber);
}

.empty-state .icon-alert {
  color: var(--error);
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
  --bar: #414b5e;
  border-radius: 14px;
  background: linear-gradient(90deg, var(--bar) var(--share), var(--surface-elevated) 0);
  color: #fff;
  font-weight: 700;
}

.chosen {
  --bar: var(--primary);
}

.own-requests {
  margin: 8px 0 -8px;
}

.own-requests .row {
  padding-inline: 0;
}

.setlist,
.payment-details {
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

/* The dialog's error follows the form in the document and stands above the form's button. */
.amount-form {
  display: contents;
}

.amount-form .tip {
  order: 1;
}

.presets {
  display: flex;
  gap: 8px;
}

.presets .button {
  flex: 1;
  padding: 16px 0;
}

.amount {
  color: var(--amber);
  font-size: 2.5rem;
  text-align: center;
}

.payment-hint {
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;
}

.payment-details {
  background: var(--background);
}

.payment-details b {
  -webkit-user-select: all;
  user-select: all;
}

.payment-details .button {
  font-size: 0.8125rem;
}

.payment-details [role='status'] {
  margin-left: 8px;
  color: var(--accent);
}
