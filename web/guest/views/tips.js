import { bindView, createElement } from '../dom.js';
import { bindText, formatAmount, getText } from '../i18n.js';
import { setState, subscribeToState } from '../store.js';
import { renderButton, renderIcon } from './parts.js';

const STATUS_KEYS = { pending: 'tipPending', paid: 'tipPaid', failed: 'tipFailed' };

let dialog = null;
let failedImportCount = 0;

export function formatTipStatus(tip) {
  return getText(STATUS_KEYS[tip.status], { amount: formatAmount(tip) });
}

async function openTipDialog({ currentTarget: button }) {
  button.setAttribute('aria-busy', 'true');
  try {
    // A browser can cache a failed import by its URL.
    const { createTipDialog } = await import(`./tipDialog.js?retry=${failedImportCount}`);
    dialog ??= document.body.appendChild(createTipDialog());
    dialog.showModal();
  } catch {
    failedImportCount += 1;
    setState({ isOffline: true });
  }
  button.removeAttribute('aria-busy');
}

export function createTipBar() {
  const buttonLabel = [renderIcon('heart'), bindText(createElement('span', {}), 'tipBand')];
  const bar = createElement(
    'aside',
    { class: 'tip-bar stack' },
    bindView(
      createElement('p', { class: 'caption', role: 'status' }),
      ({ device }) => device.latestTip,
      formatTipStatus,
    ),
    renderButton('tip', buttonLabel, openTipDialog),
  );
  subscribeToState(({ shared }) => {
    bar.hidden = !shared.tipOptions;
  });
  return bar;
}
