import { router } from 'expo-router';

export function goHome(): void {
  router.dismissTo('/');
  // `dismissTo` closes the screens above the tabs, but keeps the selected tab if there are none.
  router.navigate('/');
}

/** Goes back, or to Home if the current screen was opened by a link and has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goHome();
}

export function openInspection(id: string, navigation: 'push' | 'replace' = 'push'): void {
  router[navigation]({ pathname: '/inspect/[id]', params: { id } });
}
