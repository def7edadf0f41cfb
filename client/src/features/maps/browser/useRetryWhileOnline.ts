import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

const RETRY_INTERVAL_MS = 4000;

export function useRetryWhileOnline(hasFailed: boolean, retryLoad: () => void): void {
  const handleInterval = useEffectEvent(() => {
    if (onlineManager.isOnline()) retryLoad();
  });

  useEffect(() => {
    if (!hasFailed) return;
    const timer = setInterval(() => handleInterval(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasFailed]);
}
