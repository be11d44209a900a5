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

.round {
  min-height: 44px;
  padding: 0;
  border-radius: 50%;
}

.empty-state .icon-heart {
  color: var(--amber);
}

.empty-state .icon-alert {
  color: var(--error);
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

[aria-pressed='true'] {
  background: var(--amber-tint);
  box-shadow: inset 0 0 0 2px;
  color: var(--amber);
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
  padding: 0;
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

@media (min-width: 768px) {
  dialog {
    margin: auto;
    border-radius: 24px;
  }
}
