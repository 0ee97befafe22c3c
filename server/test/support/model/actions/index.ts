// Everything that a run can do. To add an action, put it in one of these files.
import { bookingActions } from './bookings';
import { cancellingActions } from './cancelling';
import { capacityActions } from './capacity';
import { centreActions } from './centre';
import { customerActions } from './customers';
import { markActions } from './marks';
import { matchActions } from './matches';
import { paymentActions } from './payments';
import { seriesActions } from './series';
import { timeActions } from './time';

/**
 * An action has a `weight`, the arbitraries of its `input`, and `run(scene, input)`. That sends its write, changes
 * the model as the rules say, and returns something truthy if the write was carried out.
 */
export const ACTIONS = {
  ...bookingActions,
  ...seriesActions,
  ...customerActions,
  ...cancellingActions,
  ...paymentActions,
  ...markActions,
  ...matchActions,
  ...capacityActions,
  ...centreActions,
  ...timeActions,
};
