import type { WidgetHost } from '../../src/platform/widget';
import { createEmitter, type Emitter } from './emitter';

export interface FakeWidgetHost extends WidgetHost {
  getSnapshotJson(): string | null;
  addListener: Emitter<string>['addListener'];
}

export function createFakeWidgetHost(): FakeWidgetHost {
  const emitter = createEmitter<string>();
  let storedJson: string | null = null;
  return {
    getSnapshotJson: () => storedJson,
    addListener: emitter.addListener,
    async setSnapshot(snapshotJson) {
      storedJson = snapshotJson;
      emitter.emit(snapshotJson);
    },
  };
}
