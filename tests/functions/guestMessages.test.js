import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ENGLISH_MESSAGES from '../../web/guest/locales/en.json';
import TURKISH_MESSAGES from '../../web/guest/locales/tr.json';

const PAGE_DIRECTORY = path.join(__dirname, '../../web/guest');

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    Object.entries(messages).map(([key, text]) => [key, (text.match(/{\w+}/g) ?? []).sort()]),
  );
}

test('Turkish has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey(TURKISH_MESSAGES)).toEqual(getPlaceholdersByKey(ENGLISH_MESSAGES));
});

test('the page uses every message key', () => {
  const source = readdirSync(PAGE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(PAGE_DIRECTORY, fileName), 'utf8'))
    .join('\n');

  expect(Object.keys(ENGLISH_MESSAGES).filter((key) => !source.includes(`'${key}'`))).toEqual([]);
});
