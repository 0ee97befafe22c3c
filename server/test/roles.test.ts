import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROLES } from './support/roles';
import { arranged, requestFor, ROUTES, setScene } from './support/routes';
import { startWorld } from './support/world';

const world = await startWorld();
const otherStaff = await world.staffOf(await world.addCentre());

async function newScene() {
  const scene = await setScene(world);
  const [player, staff] = await Promise.all([world.signIn(), world.staffOf(scene.centre)]);
  const { organiser, member, invitee } = scene;
  return {
    ...scene,
    callers: {
      nobody: world.nobody,
      player,
      invitee,
      otherStaff,
      member,
      organiser,
      staff,
      admin: world.admin,
    },
  };
}

let scene = await newScene();

test('the table holds every route of the API, and each has its schemas', async () => {
  const { paths } = await world.nobody.get('/openapi.json');
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      `${method.toUpperCase()} ${path.replace('/api', '')}`,
      operation,
    ]),
  );
  assert.deepEqual(operations.map(([route]) => route).sort(), Object.keys(ROUTES).sort());
  for (const [route, { responses, security, requestBody }] of operations) {
    assert.ok(responses[200] ?? responses[204], route);
    assert.equal(security.length === 0, ROUTES[route].allowed.includes('nobody'), route);
    assert.equal(Boolean(requestBody), Boolean(ROUTES[route].body), route);
  }
});

// It deletes the callers that every scene shares.
const LAST = 'DELETE /me';
const { [LAST]: last, ...others } = ROUTES;

for (const [
  route,
  { allowed, gives = 'ok', refusal = '403 forbidden', except = {}, usesUpScene },
] of Object.entries({ ...others, [LAST]: last })) {
  test(`${route} is for ${allowed.join(', ')}`, async () => {
    let own = await arranged(route, scene, world);
    const outcomeAs = (role) => own.callers[role].outcome(...requestFor(route, own));

    await world.jobsDone();
    const before = await world.digest();
    for (const role of ROLES.filter((each) => !allowed.includes(each))) {
      assert.equal(
        await outcomeAs(role),
        except[role] ?? (role === 'nobody' ? '401 unauthenticated' : refusal),
        role,
      );
    }
    assert.equal(await world.digest(), before, 'a refusal changes nothing');

    for (const role of allowed) {
      assert.equal(await outcomeAs(role), gives, role);
      if (usesUpScene && route !== LAST) own = await arranged(route, (scene = await newScene()), world);
    }
  });
}
