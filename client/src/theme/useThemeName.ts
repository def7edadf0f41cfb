import { useColorScheme } from 'react-native';

export function useThemeName(): 'dark' | 'light' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}
