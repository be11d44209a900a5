import escapeHtml from 'escape-html';

/** Returns a `tagName` element that holds `text` as text, or "" if there is no text. */
export function renderText(tagName, className, text) {
  return text ? `<${tagName} class="${className}">${escapeHtml(text)}</${tagName}>` : '';
}

/** Returns `text`, followed by an arrow if the song `entry` has a segue. */
export function appendSegueMark(text, entry) {
  return entry.item.hasSegue ? `${text} →` : text;
}
