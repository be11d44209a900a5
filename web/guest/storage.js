// localStorage throws where the guest blocks site data; values then last until the page reloads.

export function readStoredValue(key) {
  try {
    return localStorage.getItem(`tutti.${key}`);
  } catch {
    return null;
  }
}

export function writeStoredValue(key, value) {
  try {
    localStorage.setItem(`tutti.${key}`, value);
  } catch (error) {
    console.warn(`key ${key} was not stored`, error);
  }
}
