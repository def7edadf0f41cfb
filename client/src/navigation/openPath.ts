import { router } from 'expo-router';

const TAB_PATHS = ['/', '/rides', '/clubs', '/profile'];

/** Opens a path that the server supplied. Pushing a tab's path would stack a second set of tabs. */
export function openPath(path: string): void {
  if (TAB_PATHS.includes(path)) router.dismissTo(path);
  else router.navigate(path);
}
