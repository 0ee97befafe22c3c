// Each hands an address to the system, so the app needs no access to the calendar.
import { Linking } from 'react-native';
import { showToast } from '../../contexts/display/toast';
import type { CalendarFeed } from '../../types/api/calendar';
import { eventWordingOf } from '../../types/wording/calendar-event';
import { isMatch, type Fixture } from '../bookings/useUpcoming';
import { copyLink } from '../device/shareLink';

const open = (url: string) => Linking.openURL(url).catch(() => showToast('Could not open the calendar.'));

export const openEventFile = ({ url }: CalendarFeed, fixture: Fixture) =>
  open(`${url}?bookingId=${isMatch(fixture) ? fixture.bookingId : fixture.id}`);

const compact = (instant: string) => instant.replace(/[-:]|\.\d+/g, '');

export function openGoogleEvent(fixture: Fixture) {
  const { title, location } = eventWordingOf(fixture);
  const dates = `${compact(fixture.startAt)}/${compact(fixture.endAt)}`;
  const query = new URLSearchParams({ action: 'TEMPLATE', text: title, dates, location });
  return open(`https://calendar.google.com/calendar/render?${query.toString()}`);
}

/** Copies the address on a phone where no app subscribes to calendars. */
export const subscribeTo = ({ url }: CalendarFeed) =>
  Linking.openURL(url.replace(/^https?/, 'webcal')).catch(() => copyLink(url));
