import type { SosEndState } from '@ghatline/domain/sos/schemas';
import type { Fix } from '@ghatline/domain/tracking/pings';
import { onlineManager } from '@tanstack/react-query';
import { getServerTimeMs } from '../../../api/serverClock';
import { showErrorToast, showToast } from '../../../components/feedback/toastStore';
import { generateUuid } from '../../../platform/generateUuid';
import { resolveWithin } from '../../../platform/resolveWithin';
import type { Ports } from '../../../ports/Ports';
import { useSessionStore } from '../../../session/sessionStore';
import { waitForLocationTransition } from '../../tracking/location/locationService';
import { buildComposerText } from '../core/composerText';
import { toSosFix, useSosStore } from './sosStore';
import { synchronizeSos } from './synchronizeSos';

/** How long a phone that reports a connection waits for the server before it offers an SMS. */
const SERVER_TIMEOUT_MS = 5000;
const LOCATION_START_TIMEOUT_MS = 500;

function listContactPhones(): string[] {
  return useSosStore.getState().audience?.contacts.map(({ phone }) => phone) ?? [];
}

function openComposer({ smsComposer }: Ports, phones: string[], text: string): void {
  smsComposer
    .composeMessage(phones, text)
    .catch(() => showErrorToast('Couldn’t open an SMS app. Call for help instead.'));
}

export function composeSosMessage(ports: Ports, phones = listContactPhones()): void {
  const riderName = useSessionStore.getState().user?.name ?? 'A rider';
  const fix = useSosStore.getState().ownAlert?.fix ?? null;
  openComposer(ports, phones, buildComposerText(riderName, fix, getServerTimeMs()));
}

/** Always tries the server, since a phone can be wrong about being offline. */
export async function raiseAlert(ports: Ports, fix: Fix | null): Promise<void> {
  if (useSosStore.getState().ownAlert) return;
  const id = generateUuid();
  const raisedAt = new Date(getServerTimeMs()).toISOString();
  useSosStore.setState({
    ownAlert: { id, raisedAt, isDelivered: false, fix: fix && toSosFix(fix) },
  });

  const attempt = synchronizeSos(ports.apiClient);
  if (onlineManager.isOnline()) await resolveWithin(attempt, SERVER_TIMEOUT_MS);
  const { ownAlert } = useSosStore.getState();
  if (ownAlert?.id !== id || ownAlert.isDelivered) return;
  // Behind Android's composer, only location updates drive the retries, and they cannot start there.
  await resolveWithin(waitForLocationTransition(), LOCATION_START_TIMEOUT_MS);
  composeSosMessage(ports);
}

/** Stops sharing the position at once, and tells the server as soon as it can. */
export async function endAlert(ports: Ports, state: SosEndState): Promise<void> {
  const { ownAlert, pendingEnds } = useSosStore.getState();
  if (!ownAlert) return;
  useSosStore.setState({
    ownAlert: null,
    pendingEnds: [...pendingEnds, { alertId: ownAlert.id, state }],
  });

  const attempt = synchronizeSos(ports.apiClient);
  const action = {
    label: 'Text contacts',
    onPress: () => openComposer(ports, listContactPhones(), "I'm safe. No help is needed."),
  };
  if (!ownAlert.isDelivered) return showToast('SOS stopped', { action });
  await resolveWithin(attempt, SERVER_TIMEOUT_MS);
  if (useSosStore.getState().pendingEnds.length === 0)
    showToast('SOS ended. We’re telling everyone you’re safe.');
  else showToast('SOS ended, but nobody knows yet. Keep Ghatline open.', { action });
}
