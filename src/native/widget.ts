import type { WidgetHost } from '../platform/widget';
import { NativeHashpenny } from './specs/NativeHashpenny';

export const widget: WidgetHost = {
  setSnapshot: snapshotJson => NativeHashpenny.setWidgetSnapshot(snapshotJson),
};
