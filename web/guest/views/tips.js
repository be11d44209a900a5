import { bindView, createElement, renderButton, renderIcon } from '../dom.js';
import { bindText, formatAmount, getText, loadNamespace } from '../i18n.js';
import { setState, subscribeToState } from '../store.js';

const STATUS_KEYS = { pending: 'tipPending', paid: 'tipPaid', failed: 'tipFailed' };

let dialog = null;
let failedLoadCount = 0;

export function formatTipStatus(tip) {
  return getText(STATUS_KEYS[tip.status], { amount: formatAmount(tip) });
}

function loadStylesheet(href) {
  return new Promise((resolve, reject) => {
    const link = createElement('link', { rel: 'stylesheet', href });
    link.onload = resolve;
    link.onerror = reject;
    document.head.append(link);
  });
}

/** Most guests never tip, so the dialog's script, styles and messages load on the first tap. */
async function loadTipDialog() {
  const [{ createTipDialog }] = await Promise.all([
    // A browser can cache a failed import by its URL.
    import(`./tipDialog.js?retry=${failedLoadCount}`),
    loadStylesheet('/guest/styles/tipDialog.css'),
    loadNamespace('tipDialog'),
  ]);
  dialog ??= document.body.appendChild(createTipDialog());
}

async function openTipDialog({ currentTarget: button }) {
  button.setAttribute('aria-busy', 'true');
  try {
    if (!dialog) {
      await loadTipDialog();
    }
    dialog.showModal();
  } catch {
    failedLoadCount += 1;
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
