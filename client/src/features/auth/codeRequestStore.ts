import { SECOND_MS } from '@ghatline/domain/common/time';
import type { Output } from '@ghatline/domain/contract/endpoints';
import { create } from 'zustand';
import { resetOnSignOut } from '../../session/sessionStore';

interface CodeRequestState {
  /** Where the latest code was sent. It is kept here so that it stays out of the URL. */
  phone: string | null;
  resendAtMs: number;
}

export const useCodeRequestStore = create<CodeRequestState>(() => ({ phone: null, resendAtMs: 0 }));

resetOnSignOut(useCodeRequestStore);

export function recordCodeRequest({
  phone,
  resendAfterSeconds,
}: Output<'requestSignInCode'>): void {
  useCodeRequestStore.setState({ phone, resendAtMs: Date.now() + resendAfterSeconds * SECOND_MS });
}
