import { bindView, createElement } from '../dom.js';
import { bindText, formatAmount, getText } from '../i18n.js';
import { getState, subscribeToState } from '../store.js';

/** Returns the form that passes a valid amount and its submit button to `sendTip`. */
export function createAmountForm({ sendTip, showError, errorId }) {
  const amountInput = createElement('input', {
    inputmode: 'numeric',
    autocomplete: 'off',
    'aria-describedby': errorId,
  });

  function renderPreset(amount, currency) {
    function selectPreset() {
      amountInput.value = amount;
      showError(null);
    }
    return createElement(
      'button',
      { type: 'button', class: 'button secondary', value: amount, onClick: selectPreset },
      formatAmount({ amount, currency }),
    );
  }

  const presets = bindView(
    createElement('div', { class: 'presets' }),
    ({ shared }) => shared.tipOptions,
    ({ presetAmounts, currency }) => presetAmounts.map((amount) => renderPreset(amount, currency)),
  );
  subscribeToState(() => {
    for (const preset of presets.children) {
      preset.setAttribute('aria-pressed', preset.value === amountInput.value);
    }
  });

  const amountLabel = bindView(
    createElement('span', {}),
    ({ shared }) => shared.tipOptions,
    (tipOptions) => getText('amountLabel', tipOptions),
  );
  const submitButton = bindText(createElement('button', { class: 'button tip' }), 'continue');
  const amountField = createElement('label', {}, amountLabel, amountInput);
  const form = createElement('form', { class: 'amount-form' }, presets, amountField, submitButton);

  form.addEventListener('input', () => showError(null));
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    const { tipOptions } = getState().shared;
    // Digits only: Number() would read "1.000", one thousand in Turkish, as 1.
    const amount = /^\s*\d+\s*$/.test(amountInput.value) ? Number(amountInput.value) : NaN;
    if (amount >= tipOptions.minAmount && amount <= tipOptions.maxAmount) {
      sendTip(amount, submitButton);
    } else {
      showError('invalidAmount', tipOptions);
      amountInput.focus();
    }
  });
  return form;
}
