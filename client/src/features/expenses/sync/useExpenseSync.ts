import { SECOND_MS } from '@ghatline/domain/common/time';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useServerMessage } from '../../../api/realtime';
import { usePorts } from '../../../ports/Ports';
import { synchronizeExpenses } from './synchronizeExpenses';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Sends queued expenses on each sign of a connection, and at intervals in case there is no sign. */
export function useExpenseSync(): void {
  const { apiClient } = usePorts();
  const startSync = useCallback(() => void synchronizeExpenses(apiClient), [apiClient]);
  useServerMessage('ready', startSync);
  useEffect(() => onlineManager.subscribe(startSync), [startSync]);
  useEffect(() => focusManager.subscribe(startSync), [startSync]);
  useEffect(() => {
    startSync();
    const timer = setInterval(startSync, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startSync]);
}
