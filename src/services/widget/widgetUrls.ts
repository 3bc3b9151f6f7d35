/** Both native projects register the `hashpenny` scheme. */
export const WIDGET_URLS = {
  homeUrl: 'hashpenny://widget/home',
  addEntryUrl: 'hashpenny://widget/add-entry',
};

export function isWidgetUrl(url: string | null): boolean {
  return url === WIDGET_URLS.homeUrl || url === WIDGET_URLS.addEntryUrl;
}
