import { toLocalDate } from '../src/domain/dates';
import { getWidgetMonth } from '../src/services/widget/widgetSnapshot';

/** Returns the last snapshot, with the amounts that a widget selects now. */
export function readWidget({ widget, clock }) {
  const snapshot = JSON.parse(widget.getSnapshotJson());
  return {
    ...snapshot,
    ...getWidgetMonth(snapshot, toLocalDate(clock.getNow())),
  };
}
