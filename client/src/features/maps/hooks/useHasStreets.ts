/** Whether the base map draws streets. Google's and Apple's maps always do. */
export function useHasStreets(): boolean {
  return true;
}
