import { SECOND_MS } from '@ghatline/domain/common/time';
import type { Output } from '@ghatline/domain/contract/endpoints';
import { createPersistedStore } from '../../session/createPersistedStore';

interface CodeRequestState {
  /** Where the latest code was sent. It is kept here so that it stays out of the URL. */
  phone: string | null;
  resendAtMs: number;
}

/** Persisted, because a phone's browser can reload the page while the rider reads the SMS. */
export const useCodeRequestStore = createPersistedStore<CodeRequestState>('codeRequest', {
  phone: null,
  resendAtMs: 0,
});

export function recordCodeRequest({
  phone,
  resendAfterSeconds,
}: Output<'requestSignInCode'>): void {
  useCodeRequestStore.setState({ phone, resendAtMs: Date.now() + resendAfterSeconds * SECOND_MS });
}
