import { subscribeToState } from './store.js';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const CIRCLE_PATH = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18';
const ICON_PATHS = {
  alert: `${CIRCLE_PATH}m0 5v5m0 3v.1`,
  check: 'm5 12.5 4.5 5 9.5-11',
  clock: `${CIRCLE_PATH}m0 4v5.5h4`,
  close: 'm6 6 12 12M18 6 6 18',
  cup: 'M5 5h12v9a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3zm12 1h1a3 3 0 0 1 0 6h-1M3 20h16',
  globe: `${CIRCLE_PATH}c-5 5-5 13 0 18 5-5 5-13 0-18M3 12h18`,
  heart: 'M12 20.5C-3 11 6-.5 12 7c6-7.5 15 4 0 13.5z',
  link: 'M14 4h6v6m0-6-9 9m7 1v6H4V6h6',
  lock: 'M5 11h14v10H5zm3 0V7a4 4 0 0 1 8 0v4',
  note: 'M9 18V6l11-3v13M9 18a3 3 0 1 1 0-.1M20 16a3 3 0 1 1 0-.1',
  offline: 'm3 3 18 18M7 9a4.5 4.5 0 0 0 0 9h7m-3-12a6 6 0 0 1 7 4 4 4 0 0 1 3 6',
  speaker: 'M3 9v6h4l5 4V5L7 9zm13 0a5 5 0 0 1 0 6m3-9a9 9 0 0 1 0 12',
  trophy: 'M7 4h10v6a5 5 0 0 1-10 0zm0 2H3q0 5 4 5m10-5h4q0 5-4 5m-5 4v5m-4 0h8',
};

function setChildren(element, children) {
  element.replaceChildren(...[children].flat(2).filter(Boolean));
}

/** A string child becomes a text node. Falsy children are skipped. */
export function createElement(tagName, { onClick, ...attributes }, ...children) {
  const element = document.createElement(tagName);
  for (const [name, value] of Object.entries(attributes)) {
    element.setAttribute(name, value);
  }
  element.onclick = onClick;
  setChildren(element, children);
  return element;
}

/**
 * Fills `element` with `renderChildren(selectData(state))`, and again only when that data or the
 * language changes, so polling leaves focus and selections alone. Falsy data empties it.
 */
export function bindView(element, selectData, renderChildren) {
  let renderedKey;
  subscribeToState((state) => {
    const data = selectData(state);
    const key = JSON.stringify([state.language, data]);
    if (key !== renderedKey) {
      renderedKey = key;
      setChildren(element, data && renderChildren(data));
    }
  });
  return element;
}

export function renderIcon(name) {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.setAttribute('class', `icon icon-${name}`);
  icon.setAttribute('aria-hidden', 'true');
  path.setAttribute('d', ICON_PATHS[name]);
  icon.append(path);
  return icon;
}

export function renderButton(variant, label, onClick) {
  return createElement('button', { type: 'button', class: `button ${variant}`, onClick }, label);
}

export function renderNotice(iconName, text, accessory) {
  const message = createElement('span', { class: 'grow' }, text);
  return createElement('p', { class: 'notice' }, renderIcon(iconName), message, accessory);
}

export function renderEmptyState(iconName, title, hint, headingTagName = 'h3') {
  return createElement(
    'div',
    { class: 'empty-state' },
    renderIcon(iconName),
    createElement(headingTagName, {}, title),
    createElement('p', {}, hint),
  );
}
