// Plays random runs against the real server, and holds it against a model of money, series, places and customers after each step.
// To hunt for faults: MODEL_SEED=2 MODEL_RUNS=10 MODEL_ROUNDS=4 npx tsx --test server/test/model.test.ts
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ACTIONS } from './support/model/actions';
import { checkCapacity } from './support/model/capacity';
import { checkAfterStep, checkEverything } from './support/model/invariants';
import { startScene } from './support/model/scene';
import { startWorld } from './support/world';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUNS = Number(process.env.MODEL_RUNS ?? 2);
/** In each round of a run, an action is tried as often as its weight says. */
const ROUNDS = Number(process.env.MODEL_ROUNDS ?? 2);
const FEWEST_SUCCESSES = 4;
/** Played only while an action has been carried out too seldom, since most need a state that comes by chance. */
const SPARE_RUNS = 3;

const world = await startWorld({ LOG_LEVEL: 'warn' });

// A shuffled deck, since drawing each step apart would leave some actions out by chance.
const deck = Object.entries(ACTIONS).flatMap(([name, { weight }]) => Array(weight * ROUNDS).fill(name));
const stepOf = (name) => fc.record({ name: fc.constant(name), input: fc.record(ACTIONS[name].input) });
const runs = fc
  .shuffledSubarray(deck, { minLength: deck.length })
  .chain((names) => fc.tuple(...names.map(stepOf)));

test('the money adds up after every step of long random runs', async (t) => {
  const successes = Object.fromEntries(Object.keys(ACTIONS).map((name) => [name, 0]));
  let scene;
  let runCount = 0;
  const tooSeldom = () => Object.entries(successes).filter(([, count]) => count < FEWEST_SUCCESSES);

  async function play(steps) {
    if (++runCount > RUNS && tooSeldom().length === 0) return;
    scene = await startScene(world);
    for (const [index, { name, input }] of steps.entries()) {
      const writesBefore = scene.diary.length;
      const hasSucceeded = await ACTIONS[name].run(scene, input);
      if (hasSucceeded) successes[name]++;
      if (hasSucceeded || scene.diary.length > writesBefore) {
        await checkCapacity(scene);
        await checkAfterStep(scene, index);
      }
      // So that “the latest” and “the longest-standing” are never a tie.
      scene.setNow(scene.now + 1000);
    }
    await checkEverything(scene);
  }

  // Shrinking would replay a run hundreds of times, so the writes that led to a failure are printed instead.
  const options = { seed: SEED, numRuns: RUNS + SPARE_RUNS, unbiased: true, endOnFailure: true };
  const { failed, errorInstance } = await fc.check(fc.asyncProperty(runs, play), options);
  if (failed) {
    t.diagnostic(`Seed ${SEED} failed after these writes:\n${scene?.diary.join('\n')}`);
    throw errorInstance;
  }
  t.diagnostic(`Carried out: ${JSON.stringify(successes)}`);
  const seldom = tooSeldom();
  assert.deepEqual(
    seldom,
    [],
    `Too seldom carried out to be tested, so give it more weight: ${seldom.join(' ')}`,
  );
});
