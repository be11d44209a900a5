import { bindView } from './dom.js';
import { ENGLISH_MESSAGES } from './locales/en.js';
import { TURKISH_MESSAGES } from './locales/tr.js';
import { readStoredValue, writeStoredValue } from './storage.js';
import { getState, setState } from './store.js';

const MESSAGES = { en: ENGLISH_MESSAGES, tr: TURKISH_MESSAGES };

export function detectLanguage() {
  const browserLanguages = navigator.languages.map((tag) => tag.split('-')[0]);
  return [readStoredValue('language'), ...browserLanguages, 'en'].find((code) => code in MESSAGES);
}

export function getOtherLanguage() {
  return getState().language === 'en' ? 'tr' : 'en';
}

export function switchLanguage() {
  const language = getOtherLanguage();
  writeStoredValue('language', language);
  setState({ language });
}

/** Returns the message `key` with each {name} replaced by `values[name]`. */
export function getText(key, values) {
  return MESSAGES[getState().language][key].replace(/{(\w+)}/g, (_, name) => values[name]);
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
