import fc from 'fast-check';
import { pick, rarely, which } from '../inputs';
import { keepingPastReports } from '../invariants';

const dayHours = fc.record({
  openTime: fc.constantFrom('08:00', '09:00', '16:00'),
  closeTime: fc.constantFrom('23:00', '23:00', '00:00', '02:00', '02:00', '04:00'),
});
// Whole yen too, so that the currency can change.
const pricePerSlotCents = fc.integer({ min: 30, max: 120 }).map((whole) => whole * 100);

const changeSetting = (scene, method, path, body) =>
  keepingPastReports(scene, () => scene.send(scene.staff, method, path, body));

function changePitches(scene, ...request) {
  scene.endLastNight();
  return changeSetting(scene, ...request);
}

async function changeWeek(scene, week, ...request) {
  if (JSON.stringify(week) !== JSON.stringify(scene.week)) scene.endLastNight();
  await changeSetting(scene, ...request);
  scene.week = week;
  scene.setNow(scene.now);
  return true;
}

export const centreActions = {
  changeHours: {
    weight: 2,
    input: { hours: dayHours },
    async run(scene, { hours }) {
      const days = Array(7).fill(hours);
      if (
        scene.week.every(
          (day) => day?.openTime === scene.week[6].openTime && day.closeTime === scene.week[6].closeTime,
        )
      )
        return changeWeek(scene, days, 'PATCH', scene.at, hours);
      await scene.send(scene.staff, 'PATCH', scene.at, hours, ['invalid_input']);
      return changeWeek(scene, days, 'PUT', `${scene.at}/hours`, { days });
    },
  },

  changeHoursByWeekday: {
    weight: 2,
    input: {
      days: fc.array(fc.option(dayHours, { freq: 8 }), { minLength: 6, maxLength: 6 }),
      sunday: dayHours,
    },
    run: (scene, { days, sunday }) =>
      changeWeek(scene, [...days, sunday], 'PUT', `${scene.at}/hours`, { days: [...days, sunday] }),
  },

  changePriceBands: {
    weight: 1,
    input: { from: fc.constantFrom('12:00', '18:00'), pricePerSlotCents },
    run: (scene, band) =>
      changeSetting(scene, 'PUT', `${scene.at}/prices`, {
        bands: [{ weekdays: [1, 3, 5, 6, 7], to: '02:00', ...band }],
      }),
  },

  changePitch: {
    weight: 2,
    input: { pitch: which, format: fc.constantFrom('5v5', '6v6'), isClosed: rarely, pricePerSlotCents },
    async run(scene, { format, isClosed, pricePerSlotCents, ...input }) {
      const pitch = pick(scene.pitches, input.pitch);
      // Players no longer see a centre without an open pitch.
      const active = !isClosed || pitch === scene.pitches[0];
      await changePitches(scene, 'PATCH', `/pitches/${pitch.id}`, { format, active, pricePerSlotCents });
      return Object.assign(pitch, { places: format === '5v5' ? 10 : 12 });
    },
  },

  addPitch: {
    weight: 1,
    input: { pricePerSlotCents },
    async run(scene, input) {
      const body = { name: `Pitch ${scene.pitches.length + 1}`, format: '6v6', ...input };
      const { id } = await changePitches(scene, 'POST', `${scene.at}/pitches`, body);
      return scene.pitches.push({ id, places: 12 });
    },
  },

  changeVat: {
    weight: 2,
    input: { vatPercent: fc.constantFrom(null, 0, 5.5, 7.75, 20, 100) },
    async run(scene, input) {
      await changeSetting(scene, 'PATCH', scene.at, input);
      return Object.assign(scene, input);
    },
  },

  changeCurrency: {
    weight: 1,
    input: { other: which },
    async run(scene, input) {
      const currency = pick(
        ['EUR', 'GBP', 'JPY'].filter((one) => one !== scene.currency),
        input.other,
      );
      await scene.send(scene.staff, 'PATCH', scene.at, { currency });
      return Object.assign(scene, { currency });
    },
  },
};
