import { useContext } from 'react';
import { Platform } from 'react-native';
import { SheetStatusContext } from './SheetStatusContext';

/**
 * What holds a sheet that is rendered here. On iOS, a `Modal` that closes while it presents another
 * stays on screen and blocks every touch, so a nested sheet is a window overlay instead.
 */
export function useSheetPresentation(): 'dialog' | 'viewController' | 'overlay' {
  const isNested = useContext(SheetStatusContext) !== null;
  if (Platform.OS !== 'ios') return 'dialog';
  return isNested ? 'overlay' : 'viewController';
}
