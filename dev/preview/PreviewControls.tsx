import { useSyncExternalStore, type ReactElement } from 'react';
import type { FakePlatform } from '../fakes/platform';

const BACKGROUND_DURATIONS_MS = {
  '30 s': 30_000,
  '2 min': 120_000,
  '1 day': 86_400_000,
};
const BIOMETRIC_RESULTS = [
  'succeeded',
  'failed',
  'cancelled',
  'notEnrolled',
] as const;

async function resetPreview(): Promise<void> {
  for (const { name } of await indexedDB.databases()) {
    if (name?.startsWith('hashpenny-')) {
      indexedDB.deleteDatabase(name);
    }
  }
  window.location.reload();
}

/** Triggers what a phone and its operating system would. */
export function PreviewControls({
  platform,
}: {
  platform: FakePlatform;
}): ReactElement {
  const { authenticator, backupRemote, widget } = platform;
  const snapshotJson = useSyncExternalStore(
    widget.addListener,
    widget.getSnapshotJson,
  );
  return (
    <>
      <fieldset>
        <legend>Time in the background</legend>
        {Object.entries(BACKGROUND_DURATIONS_MS).map(([label, durationMs]) => (
          <button
            key={label}
            onClick={() => platform.simulateBackground(durationMs)}>
            {label}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Biometric result</legend>
        {BIOMETRIC_RESULTS.map(result => (
          <label key={result}>
            <input
              type="radio"
              name="biometricResult"
              defaultChecked={result === authenticator.biometricResult}
              onChange={() => {
                authenticator.biometricResult = result;
              }}
            />
            {result}
          </label>
        ))}
      </fieldset>
      <fieldset>
        <legend>Phone (Escape is Android Back)</legend>
        <label>
          <input
            type="checkbox"
            onChange={event => {
              backupRemote.isOffline = event.target.checked;
            }}
          />
          Offline
        </label>
        <button onClick={resetPreview}>Reset</button>
      </fieldset>
      <details>
        <summary>Widget snapshot</summary>
        <pre>{JSON.stringify(JSON.parse(snapshotJson ?? 'null'), null, 2)}</pre>
      </details>
    </>
  );
}
