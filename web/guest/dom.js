import { subscribeToState } from './store.js';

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
