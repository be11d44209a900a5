import { buildSong } from '../../../tests/support/builders';
import { applyMutation, getMutationStatus, rebaseMutation } from './mutations';

const { id: documentId, ...content } = buildSong({ title: 'Mine' });

function buildMutation(overrides) {
  const target = { collectionName: 'songs', documentId, baseVersion: 1 };
  return {
    id: 'edit',
    deviceId: 'own',
    ...target,
    content,
    isDeleted: false,
    savedAt: 5,
    ...overrides,
  };
}

function buildDocument(version, recentMutationIds, overrides) {
  return { ...content, title: 'Theirs', version, recentMutationIds, deletedAt: null, ...overrides };
}

describe('getMutationStatus', () => {
  test.each([
    ['pending', 'the document does not exist', null],
    ['pending', 'the document is at the base version', buildDocument(1, ['1:other:a'])],
    ['pending', 'this device wrote every later version', buildDocument(3, ['2:own:a', '3:own:b'])],
    ['applied', 'the document lists the mutation', buildDocument(3, ['2:own:edit', '3:other:a'])],
    ['applied', 'another device wrote the same content', buildDocument(2, [], { title: 'Mine' })],
    ['conflict', 'another device wrote a later version', buildDocument(2, ['2:other:a'])],
    ['conflict', 'another device wrote in between', buildDocument(3, ['2:other:a', '3:own:b'])],
    ['conflict', 'a later version has no entry', buildDocument(2, ['1:own:a'])],
    [
      'conflict',
      'the same content was deleted',
      buildDocument(2, [], { title: 'Mine', deletedAt: 9 }),
    ],
    ['refused', 'a later version is invalid', buildDocument(2, [], { isInvalid: true })],
  ])('is %s if %s', (expectedStatus, _, serverDocument) => {
    expect(getMutationStatus(buildMutation(), serverDocument)).toBe(expectedStatus);
  });
});

describe('rebaseMutation', () => {
  test("moves the base past this device's writes", () => {
    expect(rebaseMutation(buildMutation(), buildDocument(2, ['2:own:a'])).baseVersion).toBe(2);
  });

  test("keeps the base before another device's write", () => {
    expect(rebaseMutation(buildMutation(), buildDocument(2, ['2:other:a'])).baseVersion).toBe(1);
  });
});

describe('applyMutation', () => {
  test('creates version 1', () => {
    expect(applyMutation(buildMutation({ baseVersion: 0 }), null, 'user')).toMatchObject({
      title: 'Mine',
      version: 1,
      updatedBy: 'user',
      deletedAt: null,
      recentMutationIds: ['1:own:edit'],
    });
  });

  test('keeps the latest 20 mutation ids', () => {
    const entries = Array.from({ length: 20 }, (_, index) => `${index + 1}:own:a`);

    const { recentMutationIds } = applyMutation(
      buildMutation(),
      buildDocument(20, entries),
      'user',
    );

    expect([recentMutationIds[0], recentMutationIds.at(-1)]).toEqual(['2:own:a', '21:own:edit']);
  });
});
