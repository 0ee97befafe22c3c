export const noticesOf = async (user, type) =>
  (await user.get('/notifications')).items.filter((notice) => notice.type === type);

export const countsOf = (users, type) =>
  Promise.all(users.map(async (user) => (await noticesOf(user, type)).length));

/** The events of an iCalendar text, each as its unfolded properties. */
export const eventsOf = (text) =>
  [...text.replaceAll('\r\n ', '').matchAll(/BEGIN:VEVENT\r\n([^]*?)\r\nEND:VEVENT/g)].map(([, lines]) =>
    Object.fromEntries(lines.split('\r\n').map((line) => /^([A-Z-]+)[^:]*:(.*)$/.exec(line).slice(1))),
  );
