import type { TFunction } from 'i18next';
import { createTaskQueue } from '../../database/taskQueue';
import type { Formatter } from '../../locales/localization';
import type { Unsubscribe } from '../../platform/device';
import { logError } from '../../platform/logError';
import type { ServiceContext } from '../types';
import { buildWidgetSnapshot } from './widgetSnapshot';

/**
 * Refreshes the widgets now and after every commit. It waits for no timer,
 * because Android suspends timers as soon as the user leaves the app.
 */
export function startWidgetSync(
  context: ServiceContext,
  t: TFunction,
  formatter: Formatter,
): Unsubscribe {
  // The queue keeps an older snapshot from overwriting a newer one.
  const enqueueTask = createTaskQueue();

  function refreshWidgets(): void {
    enqueueTask(async () => {
      const snapshot = await buildWidgetSnapshot(context, t, formatter);
      await context.platform.widget.setSnapshot(JSON.stringify(snapshot));
    }).catch(error => logError('Widget refresh', error));
  }

  refreshWidgets();
  return context.database.addCommitListener(refreshWidgets);
}
