import {createDatabase} from '../../src/api/database';

function createTestDatabase(items = new Map()) {
  return createDatabase({
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, json) => items.set(key, json),
    removeItem: async key => items.delete(key),
    getAllKeys: async () => [...items.keys()],
  });
}

test('returns a stored value', async () => {
  const database = createTestDatabase();
  await database.set('a', {text: 'b'});
  expect(await database.get('a')).toEqual({text: 'b'});
});

test('escapes NUL and unpaired surrogates', async () => {
  const items = new Map();
  await createTestDatabase(items).set('a', '\0\uD83D');
  expect(items.get('a')).toBe('"\\u0000\\ud83d"');
});

test('returns null for a removed key', async () => {
  const database = createTestDatabase(new Map([['a', '1']]));
  await database.remove('a');
  expect(await database.get('a')).toBeNull();
});

test('rejects a value that does not parse', async () => {
  const database = createTestDatabase(new Map([['a', '{']]));
  await expect(database.get('a')).rejects.toThrow(SyntaxError);
});

test('lists the keys with a prefix', async () => {
  const items = new Map(Object.entries({'tab:1': '1', settings: '2'}));
  expect(await createTestDatabase(items).list('tab:')).toEqual(['tab:1']);
});
