// Every route of the API is in this folder, in the file of its resource.
import { availabilityRoutes } from './availability';
import { blackoutRoutes } from './blackouts';
import { blockedPlayerRoutes } from './blocked-players';
import { bookingRoutes } from './bookings';
import { calendarRoutes } from './calendars';
import { centreRoutes } from './centres';
import { chatRoutes } from './chat';
import { closureRoutes } from './closures';
import { complaintRoutes } from './complaints';
import { customerRoutes } from './customers';
import { diaryRoutes } from './diary';
import { friendRoutes } from './friends';
import { inviteRoutes } from './invites';
import { previewRoutes } from './link-previews';
import { lostReplyRoutes } from './lost-replies';
import { matchPlayerRoutes } from './match-players';
import { matchRoutes } from './matches';
import { meRoutes } from './me';
import { notificationRoutes } from './notifications';
import { paymentRoutes } from './payments';
import { photoRoutes } from './photos';
import { pitchRoutes } from './pitches';
import { reportRoutes } from './reports';
import { scheduleRoutes } from './schedule';
import { seriesRoutes } from './series';
import { signInRoutes } from './sign-in';
import { staffRoutes } from './staff';
import { suspensionRoutes } from './suspensions';
import { systemRoutes } from './system';
import { takingsRoutes } from './takings';
import { tencentRoutes } from './tencent';

export const ROUTES = [
  availabilityRoutes,
  blackoutRoutes,
  blockedPlayerRoutes,
  bookingRoutes,
  calendarRoutes,
  centreRoutes,
  chatRoutes,
  closureRoutes,
  complaintRoutes,
  customerRoutes,
  diaryRoutes,
  friendRoutes,
  inviteRoutes,
  previewRoutes,
  lostReplyRoutes,
  matchPlayerRoutes,
  matchRoutes,
  meRoutes,
  notificationRoutes,
  paymentRoutes,
  photoRoutes,
  pitchRoutes,
  reportRoutes,
  scheduleRoutes,
  seriesRoutes,
  signInRoutes,
  staffRoutes,
  suspensionRoutes,
  systemRoutes,
  takingsRoutes,
  tencentRoutes,
];
