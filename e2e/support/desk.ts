export const DESK_SIZE = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };

/** The diary's height for an hour. */
const HOUR = 60;

/** Taps the diary where it is free at a time, which must lie in the free run that starts at `runFrom`. */
export async function tapFreeTime(app, pitch, time, runFrom = '09:00') {
  const hours = (clock) => Number(clock.slice(0, 2)) + Number(clock.slice(3)) / 60;
  await app
    .button(new RegExp(`^${pitch}, ${runFrom}–.*, free$`))
    .click({ position: { x: 30, y: (hours(time) - hours(runFrom)) * HOUR + 8 } });
}

export const entry = (app, pitch, time, rest = '') =>
  app.button(new RegExp(`^${pitch}, ${time}–..:.., ${rest}`));

/** Books at the desk through the API, some days ahead. */
export async function reserve(
  staff,
  centre,
  name,
  { daysAhead = 3, pitch = 0, customer = {}, ...rest } = {},
) {
  const { dates } = await centre.schedule();
  const { items } = await staff.post(`/centres/${centre.id}/reservations`, {
    pitchIds: [centre.pitches[pitch].id],
    localDate: dates[daysAhead],
    localStart: '18:00',
    minutes: 60,
    customer: { name, ...customer },
    ...rest,
  });
  return items[0];
}

/** A new centre, with its diary open three days ahead on the phone of its staff. */
export async function openDesk({ product, openPhone }, look = {}, centreFields = {}) {
  const centre = await product.addCentre(centreFields);
  const staff = await product.staffOf(centre);
  const date = (await centre.schedule()).dates[3];
  const app = await openPhone(staff, look);
  await app.openDiary();
  return {
    app,
    centre,
    staff,
    date,
    book: (name, fields?) => reserve(staff, centre, name, fields),
    bookingsOn: async (day = date) =>
      (await staff.get(`/centres/${centre.id}/reservations?date=${day}`)).items,
  };
}

/** For a lost-reply scene. */
export async function openDiary({ app, openAsStaff }) {
  await openAsStaff('/desk');
  await app.day(7 + 3).click();
}
