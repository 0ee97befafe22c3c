import { formatDate } from '../src/types/phrases';
import { admin, launchAs, newRegular, newUser } from './support/app';

test('a press books the slot under the finger, and the booking is then settled', async () => {
  const [{ centre }, staff] = await Promise.all([newRegular(), newUser()]);
  await admin.post(`/centres/${centre.id}/staff`, { email: staff.email });
  const app = await launchAs(staff);
  await app.tab('Centre');
  await app.chooseDay(7 + 3);
  const date = (await centre.schedule()).dates[3];
  await app.see(new RegExp(`^${formatDate(date)} .*0 reservations`));

  const { fireEvent } = jest.requireActual('@testing-library/react-native/pure');
  const free = await app.find('button', 'Pitch A, 09:00–23:00, free');
  const { height } = Object.assign({}, ...[free.props.style].flat(Infinity));
  fireEvent.press(free, { nativeEvent: { locationY: (height * 10.5) / 14 } });
  await app.type('Name', 'Caller 1');
  await app.tap('Book · €80');
  await app.tap('Pitch A, 19:00–20:00, Caller 1, Unpaid');
  await app.tap('Paid card');
  await app.find('button', 'Pitch A, 19:00–20:00, Caller 1, Paid card');
});
