import { navigationRef } from './navigationRef';

/** True when the focused screen lists the entries of the selected date. */
export function isDayListFocused(): boolean {
  const routeName =
    navigationRef.isReady() && navigationRef.getCurrentRoute()?.name;
  return routeName === 'Home' || routeName === 'Calendar';
}
