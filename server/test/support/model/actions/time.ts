import fc from 'fast-check';
import { addDays, clockAt, HOUR_MS, instantAt } from '../clock';

function passTo(scene, instant) {
  scene.setNow(instant);
  return true;
}

export const timeActions = {
  passHours: {
    weight: 3,
    input: { hours: fc.integer({ min: 1, max: 6 }) },
    run: (scene, { hours }) => passTo(scene, scene.now + hours * HOUR_MS),
  },

  // Where the hours decide which day it is.
  passIntoTheNight: {
    weight: 2,
    input: { time: fc.constantFrom('00:00', '01:00', '01:59', '02:00', '03:30') },
    run: (scene, { time }) => passTo(scene, instantAt(addDays(clockAt(scene.now).date, 1), time)),
  },

  passDays: {
    weight: 1,
    input: { days: fc.integer({ min: 1, max: 3 }) },
    run: (scene, { days }) => passTo(scene, scene.now + days * 24 * HOUR_MS),
  },
};
