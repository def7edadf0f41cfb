import { useEffect, useRef, useState } from 'react';
import { pickChanges } from '../../../api/pickChanges';
import { showToast } from '../../../components/feedback/toastStore';
import type { RideDraft, RideFieldErrors } from '../core/rideDraft';
import { findDraftChanges, storeDraftChanges, useDraftStore } from './draftStore';

/** The props of each section of the ride form. */
export interface DraftSectionProps {
  draft: RideDraft;
  errors: RideFieldErrors;
  onChange: (changes: Partial<RideDraft>) => void;
}

interface RideDraftState {
  draft: RideDraft;
  /** Whether the draft holds changes from an earlier visit. */
  isRestored: boolean;
  updateDraft: DraftSectionProps['onChange'];
  clearDraft: () => void;
  /** Deletes the draft when the form unmounts, so that it does not empty while still visible. */
  markSaved: () => void;
}

/**
 * Stores only the rider's changes and lays them over `baseDraft`, so a field that the rider has not
 * touched keeps following the saved ride.
 */
export function useRideDraft(draftKey: string, baseDraft: RideDraft): RideDraftState {
  const changes = useDraftStore((state) => findDraftChanges(draftKey, state));
  const [isStartedHere, setIsStartedHere] = useState(false);
  const isSavedRef = useRef(false);

  useEffect(
    () => () => {
      if (isSavedRef.current) storeDraftChanges(draftKey, {});
      else if (findDraftChanges(draftKey)) showToast('Not saved yet. Your draft is kept.');
    },
    [draftKey],
  );

  return {
    draft: { ...baseDraft, ...changes },
    isRestored: changes !== undefined && !isStartedHere,
    updateDraft(newChanges) {
      const storedChanges = findDraftChanges(draftKey);
      if (!storedChanges) setIsStartedHere(true);
      storeDraftChanges(draftKey, pickChanges(baseDraft, { ...storedChanges, ...newChanges }));
    },
    clearDraft: () => storeDraftChanges(draftKey, {}),
    markSaved() {
      isSavedRef.current = true;
    },
  };
}
