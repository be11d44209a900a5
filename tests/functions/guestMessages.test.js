import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import TIP_DIALOG_MESSAGES from '../../web/guest/locales/en/tipDialog.json';
import { GUEST_MESSAGES } from '../support/guestPage';

const PAGE_DIRECTORY = path.join(__dirname, '../../web/guest');
const SCRIPT_NAMES = readdirSync(PAGE_DIRECTORY, { recursive: true }).filter((fileName) =>
  fileName.endsWith('.js'),
);

function listUsedKeys(messages, scriptNames) {
  const source = scriptNames
    .map((scriptName) => readFileSync(path.join(PAGE_DIRECTORY, scriptName), 'utf8'))
    .join('\n');
  return Object.keys(messages).filter((key) => source.includes(`'${key}'`));
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    Object.entries(messages).map(([key, text]) => [key, (text.match(/{\w+}/g) ?? []).sort()]),
  );
}

test('Turkish has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey(GUEST_MESSAGES.tr)).toEqual(getPlaceholdersByKey(GUEST_MESSAGES.en));
});

test('the page uses every message key', () => {
  expect(listUsedKeys(GUEST_MESSAGES.en, SCRIPT_NAMES)).toEqual(Object.keys(GUEST_MESSAGES.en));
});

test('the first load uses no message that loads with the tip dialog', () => {
  const scriptNames = SCRIPT_NAMES.filter((scriptName) => !scriptName.endsWith('tipDialog.js'));

  expect(listUsedKeys(TIP_DIALOG_MESSAGES, scriptNames)).toEqual([]);
});
