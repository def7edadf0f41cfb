import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/**
 * Android cannot release a tag after its activity is destroyed, and sets no lock on the next
 * activity while that tag remains. During a ride, the process outlives its activity.
 */
const unreleasedTags: string[] = [];

function releaseTag(tag: string): void {
  deactivateKeepAwake(tag).catch(() => unreleasedTags.push(tag));
}

/** Keeps the screen on while the caller is mounted. */
export function useWakeLock(): void {
  const tag = useId();
  useEffect(() => {
    unreleasedTags.splice(0).forEach(releaseTag);
    // A browser may refuse the lock.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => releaseTag(tag);
  }, [tag]);
}
