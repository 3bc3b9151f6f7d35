/// <reference lib="dom" />
/// <reference lib="dom.iterable" />
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { listBooks } from '../src/database/books';
import { openDatabase } from '../src/database/openDatabase';
import { toLocalDate } from '../src/domain/dates';
import {
  BENCHMARK_DATA_SET_NAMES,
  DATA_SETS,
  type DataSetName,
} from './data/dataSets';
import type { FakePlatform } from './fakes/platform';
import { createPreviewPlatform } from './preview/createPreviewPlatform';
import { PreviewControls } from './preview/PreviewControls';

declare global {
  interface Window {
    /** Lets end-to-end tests act as the phone. */
    previewPlatform: FakePlatform;
  }
}

async function seedEmptyDatabase(
  platform: FakePlatform,
  dataSetName: DataSetName,
): Promise<void> {
  const { clock } = platform;
  const database = await openDatabase(
    await platform.openSqlConnection(),
    clock,
  );
  if ((await listBooks(database)).length === 0) {
    await DATA_SETS[dataSetName](database, toLocalDate(clock.getNow()));
  }
}

/** The query string takes a data set name and `now`, a local ISO time. */
async function startPreview(): Promise<void> {
  const query = new URLSearchParams(window.location.search);
  const dataSetName = (Object.keys(DATA_SETS) as DataSetName[]).find(name =>
    query.has(name),
  );
  const platform = await createPreviewPlatform({
    storageName: dataSetName ?? 'default',
    // Copying the file on each commit would distort the screen benchmarks.
    isDatabasePersistent: !BENCHMARK_DATA_SET_NAMES.some(
      name => name === dataSetName,
    ),
    now: new Date(query.get('now') ?? Date.now()),
  });
  if (dataSetName) {
    await seedEmptyDatabase(platform, dataSetName);
  }
  await Promise.all([...document.fonts].map(font => font.load()));

  window.previewPlatform = platform;
  window.addEventListener('keyup', event => {
    if (event.key === 'Escape') {
      platform.device.pressBack();
    }
  });
  performance.mark('appStart');
  createRoot(document.getElementById('root')!).render(
    <App platform={platform} />,
  );
  createRoot(document.getElementById('controls')!).render(
    <PreviewControls platform={platform} />,
  );
}

startPreview();
