// Loaded on demand. It imports only modules of the first load, so a retry fetches one file.
import { bindView, createElement, renderButton, renderEmptyState, renderIcon } from '../dom.js';
import { bindText, formatAmount, getText } from '../i18n.js';
import { getState, notifyListeners, subscribeToState } from '../store.js';
import { createWriteAction } from '../writeAction.js';
import { formatTipStatus } from './tips.js';

/** The tip that the guest left for a new amount. */
let dismissedTipId = null;

/** Returns the form that passes a valid amount and its submit button to `sendTip`. */
function createAmountForm({ sendTip, showError, errorId }) {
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

function renderCopyRow(labelKey, value) {
  const label = getText(labelKey);
  const status = createElement('span', { role: 'status' });

  async function copyValue() {
    try {
      await navigator.clipboard.writeText(value);
      status.textContent = getText('copied');
    } catch {
      status.textContent = getText('copyFailed');
    }
  }

  const buttonLabel = [getText('copy'), createElement('span', { class: 'sr-only' }, label)];
  return createElement(
    'li',
    { class: 'row' },
    createElement(
      'div',
      { class: 'grow' },
      createElement('p', { class: 'caption' }, label, status),
      createElement('b', {}, value),
    ),
    renderButton('secondary', buttonLabel, copyValue),
  );
}

/** Returns the instructions for paying the pending `tip`. */
function renderPaymentInstructions(tip) {
  const { reference, paymentLink, iban, accountName } = tip.paymentAction;
  return [
    createElement('h3', { class: 'amount' }, formatAmount(tip)),
    createElement('p', { class: 'payment-hint' }, getText('paymentHint')),
    createElement(
      'ul',
      { class: 'card payment-details' },
      renderCopyRow('reference', reference),
      iban && renderCopyRow('iban', iban),
      iban && accountName && renderCopyRow('accountName', accountName),
    ),
    paymentLink &&
      createElement(
        'a',
        { class: 'button tip', href: paymentLink, target: '_blank', rel: 'noreferrer' },
        getText('payAt', { host: new URL(paymentLink).hostname }),
        renderIcon('link'),
      ),
  ];
}

function selectTipStep({ shared, device: { latestTip: tip } }) {
  if (!shared.tipOptions) {
    return { step: 'disabled' };
  }
  const isShown =
    tip && tip.id !== dismissedTipId && (tip.status !== 'pending' || tip.paymentAction);
  return isShown ? { step: tip.status, tip } : { step: 'amount' };
}

function createTipSteps(closeDialog) {
  const container = createElement('div', { class: 'stack', tabindex: -1 });
  const tipAction = createWriteAction('tips', {
    rateLimited: 'tipRateLimited',
    tipsDisabled: 'tipsOffHint',
  });
  const failureAction = createWriteAction('tip-failures', { tipAlreadyPaid: 'tipAlreadyPaid' });
  const { showError, errorView } = tipAction;

  /** A new step removes the focused button, so focus moves to the step. */
  async function sendAndFocus(action, input, button) {
    if ((await action.sendInput(input, button)).data) {
      container.focus();
    }
  }

  function sendTip(amount, button) {
    failureAction.showError(null);
    return sendAndFocus(tipAction, { amount }, button);
  }

  function renderNewTipButton(labelKey, tip) {
    return renderButton('plain', getText(labelKey), () => {
      dismissedTipId = tip.id;
      notifyListeners();
      container.focus();
    });
  }

  const amountForm = createAmountForm({ sendTip, showError, errorId: errorView.id });
  const renderers = {
    disabled: () => renderEmptyState('lock', getText('tipsOffTitle'), getText('tipsOffHint')),
    amount: () => [amountForm, errorView],
    pending: (tip) => [
      renderPaymentInstructions(tip),
      renderButton('secondary', getText('done'), closeDialog),
      failureAction.errorView,
      renderButton('plain', getText('reportFailure'), ({ target }) =>
        sendAndFocus(failureAction, { tipId: tip.id }, target),
      ),
      renderNewTipButton('tipAgain', tip),
    ],
    paid: (tip) => [
      renderEmptyState('heart', getText('tipPaidTitle'), formatTipStatus(tip)),
      renderNewTipButton('tipAgain', tip),
    ],
    failed: (tip) => [
      renderEmptyState('alert', getText('tipFailedTitle'), formatTipStatus(tip)),
      errorView,
      renderButton('tip', getText('retry'), ({ target }) => sendTip(tip.amount, target)),
      renderNewTipButton('changeAmount', tip),
    ],
  };
  return bindView(container, selectTipStep, ({ step, tip }) => renderers[step](tip));
}

export function createTipDialog() {
  const closeDialog = () => dialog.close();
  const closeLabel = bindText(createElement('span', { class: 'sr-only' }), 'close');
  const dialog = createElement(
    'dialog',
    { 'aria-labelledby': 'tip-title', closedby: 'any' },
    createElement(
      'div',
      { class: 'dialog-header' },
      bindText(createElement('h2', { id: 'tip-title', class: 'grow' }), 'tipBand'),
      renderButton('secondary round', [renderIcon('close'), closeLabel], closeDialog),
    ),
    createTipSteps(closeDialog),
  );
  subscribeToState(({ shared }) => {
    if (!shared.isOpen) {
      closeDialog();
    }
  });
  return dialog;
}
