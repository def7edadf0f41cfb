import { createPersistedStore } from '../../../session/createPersistedStore';
import type { RideDraft } from '../core/rideDraft';

/** Three drafts with the longest GPX line stay under Android's 2 MB limit for a stored value. */
const MAX_DRAFT_COUNT = 3;

interface DraftState {
  /** Latest first. `key` names the form: a new ride, a club's new ride, a copy or an edit. */
  drafts: { key: string; changes: Partial<RideDraft> }[];
}

function mergeStates(first: DraftState, second: DraftState): DraftState {
  const otherDrafts = second.drafts.filter(({ key }) =>
    first.drafts.every((draft) => draft.key !== key),
  );
  return { drafts: [...first.drafts, ...otherDrafts] };
}

export const useDraftStore = createPersistedStore<DraftState>(
  'rideDrafts',
  { drafts: [] },
  { mergeStates },
);

export function findDraftChanges(
  key: string,
  { drafts } = useDraftStore.getState(),
): Partial<RideDraft> | undefined {
  return drafts.find((draft) => draft.key === key)?.changes;
}

/** Empty `changes` delete the draft. */
export function storeDraftChanges(key: string, changes: Partial<RideDraft>): void {
  const drafts = useDraftStore.getState().drafts.filter((draft) => draft.key !== key);
  if (Object.keys(changes).length > 0) drafts.unshift({ key, changes });
  useDraftStore.setState({ drafts: drafts.slice(0, MAX_DRAFT_COUNT) });
}
