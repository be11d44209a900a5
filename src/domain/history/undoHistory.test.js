import { createHistory, recordEdit, redoEdit, undoEdit } from './undoHistory';

const editedHistory = recordEdit(createHistory('a'), 'ab', 'title');

test('undoEdit restores the previous value', () => {
  expect(undoEdit(editedHistory).present).toBe('a');
});

test('redoEdit restores the undone value', () => {
  expect(redoEdit(undoEdit(editedHistory)).present).toBe('ab');
});

test('edits with the same mergeKey are undone together', () => {
  expect(undoEdit(recordEdit(editedHistory, 'abc', 'title')).present).toBe('a');
});

test('edits with different mergeKeys are undone separately', () => {
  expect(undoEdit(recordEdit(editedHistory, 'abc', 'artist')).present).toBe('ab');
});

test('an edit after an undo discards the redo steps', () => {
  expect(recordEdit(undoEdit(editedHistory), 'ax').future).toEqual([]);
});

test('undoEdit without earlier edits keeps the value', () => {
  expect(undoEdit(createHistory('a')).present).toBe('a');
});
