import { router, useLocalSearchParams, type Href } from 'expo-router';

/** Opens a tab, closing any screens that are stacked over the tabs. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openStation(stationId: string): void {
  router.push({ pathname: '/station/[id]', params: { id: stationId } });
}

/** A URL parameter of this screen. A deep link can repeat one, and then the first counts. */
export function useRouteParam(name: string): string | undefined {
  const [value] = [useLocalSearchParams()[name]].flat();
  return value || undefined;
}
