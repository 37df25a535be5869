import { router } from 'expo-router';

/** Goes back, or to the Questions tab when a link opened this screen directly. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
