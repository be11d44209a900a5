import { bindView } from './dom.js';
import { readStoredValue, writeStoredValue } from './storage.js';
import { getState, setState } from './store.js';

const LANGUAGES = ['en', 'tr'];

export function detectLanguage() {
  const browserLanguages = navigator.languages.map((tag) => tag.split('-')[0]);
  const candidates = [readStoredValue('language'), ...browserLanguages, ...LANGUAGES];
  return candidates.find((language) => LANGUAGES.includes(language));
}

export function getOtherLanguage() {
  return getState().language === 'en' ? 'tr' : 'en';
}

export async function loadLanguage(language) {
  const response = await fetch(`/guest/locales/${language}.json`);
  setState({ language, messages: await response.json() });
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
