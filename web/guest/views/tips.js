import { bindView, createElement } from '../dom.js';
import { bindText, formatAmount, getText } from '../i18n.js';
import { notifyListeners, subscribeToState } from '../store.js';
import { createWriteAction } from '../writeAction.js';
import { renderButton, renderEmptyState, renderIcon } from './parts.js';
import { createAmountForm } from './tipAmount.js';
import { renderPaymentInstructions } from './tipPayment.js';

const STATUS_KEYS = { pending: 'tipPending', paid: 'tipPaid', failed: 'tipFailed' };

/** The tip that the guest left for a new amount. */
let dismissedTipId = null;

function formatTipStatus(tip) {
  return getText(STATUS_KEYS[tip.status], { amount: formatAmount(tip) });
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

function createTipDialog() {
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
  return dialog;
}

export function createTipBar() {
  const dialog = createTipDialog();
  const buttonLabel = [renderIcon('heart'), bindText(createElement('span', {}), 'tipBand')];
  const bar = createElement(
    'div',
    { class: 'tip-bar stack' },
    bindView(
      createElement('p', { class: 'caption', role: 'status' }),
      ({ device }) => device.latestTip,
      formatTipStatus,
    ),
    renderButton('tip', buttonLabel, () => dialog.showModal()),
  );
  subscribeToState(({ shared }) => {
    bar.hidden = !shared.tipOptions;
    if (!shared.isOpen) {
      dialog.close();
    }
  });
  return createElement('aside', {}, bar, dialog);
}
