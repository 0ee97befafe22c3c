import axe from 'axe-core';
import { DESK_SIZE } from './desk';
import { expect } from './fixtures';

export const LOOKS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  narrow: { colorScheme: 'light', viewport: { width: 320, height: 568 } },
};

export const DESK_LOOKS = {
  desk: { ...DESK_SIZE, ...LOOKS.light },
  'desk-dark': { ...DESK_SIZE, ...LOOKS.dark },
};

// A hidden spinner never ends, and is not waited for.
const isAtRest = () =>
  document
    .getAnimations()
    .every(
      ({ playState, effect }) => playState !== 'running' || effect.getTiming().iterations === Infinity,
    ) &&
  !document.querySelector('.leaflet-pan-anim, .leaflet-zoom-anim') &&
  [...document.images].every(({ complete }) => complete);

/** Gives a function that waits for a screen, takes its picture, scans it with axe and checks that it fits. */
export const inspector = (app, look) => async (screen, landmark) => {
  await expect(landmark.first()).toBeVisible();
  await expect(app.page.getByRole('progressbar')).toHaveCount(0);
  await app.page.waitForFunction(isAtRest);
  await app.page.screenshot({ path: `test-results/screens/${look}-${screen}.png` });
  if (await app.page.evaluate('!window.axe')) await app.page.evaluate(axe.source);
  const violations = await app.page.evaluate(
    `axe.run({ resultTypes: ['violations'] }).then(({ violations }) => violations)`,
  );
  const faults = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      faults.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
      screen,
    )
    .toEqual([]);
  expect.soft(await app.page.evaluate('document.documentElement.scrollWidth - innerWidth'), screen).toBe(0);
};
