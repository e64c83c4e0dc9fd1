import { createPermissionMethods } from './permissionStatus';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const NEVER_REQUESTED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

function createMethods({ currentResponse, dialogResponse }) {
  return createPermissionMethods({
    getResponse: async () => currentResponse,
    requestResponse: async () => dialogResponse,
  });
}

test.each([
  ['a grant', 'granted', GRANTED],
  ['a permission never requested', 'undetermined', NEVER_REQUESTED],
  ['an earlier denial that allows another dialog', 'undetermined', DENIED_ONCE],
  ['a permanent denial', 'denied', BLOCKED],
])('getPermission maps %s to %s', async (_, expectedStatus, currentResponse) => {
  expect(await createMethods({ currentResponse }).getPermission()).toBe(expectedStatus);
});

test.each([
  ['a grant', 'granted', GRANTED],
  ['a first refusal', 'denied', DENIED_ONCE],
  ['a permanent denial', 'denied', BLOCKED],
])('requestPermission maps %s to %s', async (_, expectedStatus, dialogResponse) => {
  expect(await createMethods({ dialogResponse }).requestPermission()).toBe(expectedStatus);
});

test('stays denied after a refusal although the system allows another dialog', async () => {
  const methods = createMethods({ currentResponse: DENIED_ONCE, dialogResponse: DENIED_ONCE });
  await methods.requestPermission();
  expect(await methods.getPermission()).toBe('denied');
});

test('reports a grant made in the system settings after a refusal', async () => {
  const methods = createMethods({ currentResponse: GRANTED, dialogResponse: BLOCKED });
  await methods.requestPermission();
  expect(await methods.getPermission()).toBe('granted');
});
