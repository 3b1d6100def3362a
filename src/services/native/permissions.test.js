import { createPermissionMethods } from './permissions';

function createMethods({ checked, requested }) {
  return createPermissionMethods({
    checkStatus: async () => checked,
    requestStatus: async () => requested,
  });
}

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the library status %s to %s', async (checked, expected) => {
  expect(await createMethods({ checked }).getPermission()).toBe(expected);
});

test('reports a refusal that Android would still call requestable', async () => {
  const methods = createMethods({ checked: 'denied', requested: 'denied' });
  await methods.requestPermission();

  expect(await methods.getPermission()).toBe('denied');
});

test('reports a grant made in the settings after a refusal', async () => {
  const methods = createMethods({ checked: 'granted', requested: 'blocked' });
  await methods.requestPermission();

  expect(await methods.getPermission()).toBe('granted');
});
