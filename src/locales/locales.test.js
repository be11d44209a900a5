import fs from 'node:fs';
import path from 'node:path';
import en from './en.json';
import tr from './tr.json';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;
const KEY_PREFIX = `(?:${Object.keys(en).join('|')})\\.`;

function readSources(directoryName) {
  const directory = path.join(__dirname, '../..', directoryName);
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((file) => /(?<!\.test)\.js$/.test(file) && !file.startsWith('node_modules'))
    .map((file) => fs.readFileSync(path.join(directory, file), 'utf8'))
    .join('\n');
}

function listEntries(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

function listMatches(text, pattern) {
  return [...text.matchAll(new RegExp(pattern, 'g'))].map((match) => match[1]);
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    listEntries(messages).map(([key, text]) => [key, listMatches(text, /{{(\w+)/).sort()]),
  );
}

const sourceText = readSources('src') + readSources('functions');
const definedKeys = listEntries(en).map(([key]) => key.replace(PLURAL_SUFFIX_PATTERN, ''));
const literalKeys = listMatches(sourceText, `'(${KEY_PREFIX}[\\w.]+)'`);
const templatePatterns = listMatches(
  sourceText,
  `\`((?!errors)${KEY_PREFIX}[\\w.]*\\$\\{[^\` ]+)\``,
).map((template) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '\\w+')}$`));

function isKeyUsed(key) {
  const [group, reason] = key.split('.');
  return (
    literalKeys.includes(key) ||
    templatePatterns.some((pattern) => pattern.test(key)) ||
    (group === 'errors' && sourceText.includes(`'${reason}'`))
  );
}

test('Turkish has the keys and placeholders of English', () => {
  expect(getPlaceholdersByKey(tr)).toEqual(getPlaceholdersByKey(en));
});

test('every literal key in the source is defined', () => {
  expect(literalKeys.filter((key) => !definedKeys.includes(key))).toEqual([]);
});

test('every key template in the source matches a defined key', () => {
  expect(
    templatePatterns.filter((pattern) => !definedKeys.some((key) => pattern.test(key))),
  ).toEqual([]);
});

test('every error reason has a message', () => {
  const reasons = listMatches(
    sourceText,
    /(?:createReasonError\(|ConversionError\(|createCallableError\(\s*'[a-z-]+',)\s*'(\w+)'/,
  );
  expect(reasons.filter((reason) => !en.errors[reason])).toEqual([]);
});

test('every defined key is used', () => {
  expect(definedKeys.filter((key) => !isKeyUsed(key))).toEqual([]);
});
