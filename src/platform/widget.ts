export interface WidgetHost {
  /** Stores a serialized `WidgetSnapshot` and redraws every widget. */
  setSnapshot(snapshotJson: string): Promise<void>;
}
