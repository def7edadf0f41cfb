import { create } from 'zustand';

const darkQuery = matchMedia('(prefers-color-scheme: dark)');
const useIsDark = create(() => darkQuery.matches);
darkQuery.addEventListener('change', ({ matches }) => useIsDark.setState(matches));

/** One subscription for the page. With react-native-web's hook, a busy screen can miss a change. */
export function useThemeName(): 'dark' | 'light' {
  return useIsDark() ? 'dark' : 'light';
}
