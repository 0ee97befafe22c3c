import fc from 'fast-check';
import { addDays, clockAt, HOUR_MS, instantAt, lateClosingOf, MINUTE_MS } from '../clock';

function passTo(scene, instant) {
  scene.setNow(instant);
  return true;
}

export const timeActions = {
  passHours: {
    weight: 2,
    input: { hours: fc.integer({ min: 1, max: 6 }) },
    run: (scene, { hours }) => passTo(scene, scene.now + hours * HOUR_MS),
  },

  // Where the hours decide which day it is.
  passIntoTheNight: {
    weight: 1,
    input: { time: fc.constantFrom('00:00', '01:00', '01:59', '02:00', '03:30') },
    run: (scene, { time }) => passTo(scene, instantAt(addDays(clockAt(scene.now).date, 1), time)),
  },

  // Where money and bookings are on different days.
  passToClosingUp: {
    weight: 2,
    input: { minutes: fc.constantFrom(0, 5, 5, 29, 30) },
    run(scene, { minutes }) {
      const today = scene.today();
      const turn = lateClosingOf(scene.week, today) ?? instantAt(addDays(today, 1), '00:00');
      return passTo(scene, turn + minutes * MINUTE_MS);
    },
  },

  passDays: {
    weight: 1,
    input: { days: fc.integer({ min: 1, max: 3 }) },
    run: (scene, { days }) => passTo(scene, scene.now + days * 24 * HOUR_MS),
  },
};
