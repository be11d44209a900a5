import { createElement } from '../dom.js';
import { formatAmount, getText } from '../i18n.js';
import { renderButton, renderIcon } from './parts.js';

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
export function renderPaymentInstructions(tip) {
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
