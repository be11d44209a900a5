import { bindView } from './dom.js';
import { getState, readStoredValue, setState, writeStoredValue } from './store.js';

const LANGUAGES = ['en', 'tr'];

const namespaces = new Set(['page']);

export function detectLanguage() {
  const browserLanguages = navigator.languages.map((tag) => tag.split('-')[0]);
  const candidates = [readStoredValue('language'), ...browserLanguages, ...LANGUAGES];
  return candidates.find((language) => LANGUAGES.includes(language));
}

export function getOtherLanguage() {
  return getState().language === 'en' ? 'tr' : 'en';
}

export async function loadLanguage(language) {
  const messageFiles = await Promise.all(
    [...namespaces].map(async (namespace) => {
      const response = await fetch(`/guest/locales/${language}/${namespace}.json`);
      return response.json();
    }),
  );
  // The current messages can include a namespace that was added during the download.
  setState({ language, messages: Object.assign({}, getState().messages, ...messageFiles) });
}

export function loadNamespace(namespace) {
  namespaces.add(namespace);
  return loadLanguage(getState().language);
}

export async function switchLanguage() {
  const language = getOtherLanguage();
  writeStoredValue('language', language);
  try {
    await loadLanguage(language);
  } catch {
    setState({ isOffline: true });
  }
}

/** Returns the message `key` with each {name} replaced by `values[name]`. */
export function getText(key, values) {
  return getState().messages[key].replace(/{(\w+)}/g, (_, name) => values[name]);
}

/** Keeps the message `key` in `element` when the language changes. */
export function bindText(element, key) {
  return bindView(element, () => key, getText);
}

export function formatNumber(value, options) {
  return value.toLocaleString(getState().language, { maximumFractionDigits: 0, ...options });
}

export function formatAmount({ amount, currency }) {
  return formatNumber(amount, { style: 'currency', currency, currencyDisplay: 'narrowSymbol' });
}
