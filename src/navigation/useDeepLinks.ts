import { useEffect, useEffectEvent, useState } from 'react';
import { useBooks } from '../hooks/useBooks';
import { usePlatform } from '../hooks/useServiceContext';
import { useSettings, useUpdateSettings } from '../hooks/useSettings';
import { useToday } from '../hooks/useToday';
import { logError } from '../platform/logError';
import { getWidgetBook } from '../services/widget/widgetBook';
import { isWidgetUrl, WIDGET_URLS } from '../services/widget/widgetUrls';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { setSelectedDate } from '../store/slices/calendarSlice';
import { openEntryEditor } from '../store/slices/entryEditorSlice';
import { navigationRef } from './navigationRef';

/** Shows this month of the widget's book. `homeUrl` resumes an open editor. */
function useOpenWidgetUrl(): (url: string) => void {
  const dispatch = useAppDispatch();
  const today = useToday();
  const settings = useSettings();
  const bookId = getWidgetBook(useBooks(), settings).id;
  const updateSettings = useUpdateSettings();
  const isEditorOpen = useAppSelector(
    state => state.entryEditor.target !== null,
  );

  return url => {
    if (url === WIDGET_URLS.homeUrl && isEditorOpen) {
      return;
    }
    if (bookId !== settings.currentBookId) {
      updateSettings.mutate({ currentBookId: bookId });
    }
    dispatch(setSelectedDate(today));
    // A navigator that is still mounting starts at Home.
    if (navigationRef.isReady()) {
      navigationRef.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }
    if (url === WIDGET_URLS.addEntryUrl) {
      dispatch(openEntryEditor({ kind: 'newEntry', bookId }));
    }
  };
}

/** Opens the latest widget link once, as soon as the app is unlocked. */
export function useDeepLinks(): void {
  const { links } = usePlatform();
  const [pendingUrl, setPendingUrl] = useState<string | null>(null);
  const openWidgetUrl = useEffectEvent(useOpenWidgetUrl());
  // A link arrives before the `active` event that can lock the app.
  const isUnlocked = useAppSelector(
    state => !state.lock.isLocked && !state.lock.isCovered,
  );

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      if (isWidgetUrl(url)) {
        setPendingUrl(url);
      }
    }
    links
      .getInitialUrl()
      .then(receiveUrl, error => logError('getInitialUrl', error));
    return links.addListener(receiveUrl);
  }, [links]);

  useEffect(() => {
    if (pendingUrl !== null && isUnlocked) {
      setPendingUrl(null);
      openWidgetUrl(pendingUrl);
    }
  }, [isUnlocked, pendingUrl]);
}
