import { isRideCreator } from '@ghatline/domain/rides/policy';
import type { Ride } from '@ghatline/domain/rides/schemas';
import Calendar from 'lucide-react-native/icons/calendar';
import FileUp from 'lucide-react-native/icons/file-up';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { getServerTimeMs } from '../../../api/serverClock';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import { Screen } from '../../../components/layout/Screen';
import type { ScreenHeaderProps } from '../../../components/layout/ScreenHeader';
import { ActionSheet } from '../../../components/sheets/ActionSheet';
import { useIsNarrowScreen } from '../../../hooks/useIsCompactScreen';
import {
  getDraftTitle,
  revertLockedFields,
  type RideDraft,
  type RideFieldErrors,
  validateRideDraft,
} from '../core/rideDraft';
import { MoreOptionsSection } from './MoreOptionsSection';
import { RouteSection } from './RouteSection';
import { StartTimeSection } from './StartTimeSection';
import { useGpxImport } from './useGpxImport';
import { useRideDraft } from './useRideDraft';
import { useSaveRide } from './useSaveRide';
import { VisibilitySection } from './VisibilitySection';

const TOP_FIELD_PATTERN = /^(title|waypoints|routePolyline)/;

interface RideFormProps {
  headerProps: ScreenHeaderProps;
  draftKey: string;
  baseDraft: RideDraft;
  /** The ride that is being edited. Without it, saving creates a ride. */
  savedRide?: Ride;
}

export function RideForm({
  headerProps,
  draftKey,
  baseDraft,
  savedRide,
}: RideFormProps): ReactNode {
  const {
    draft: storedDraft,
    isRestored,
    updateDraft,
    clearDraft,
    markSaved,
  } = useRideDraft(draftKey, baseDraft);
  const isPlanned = savedRide?.state !== 'active';
  const draft = isPlanned ? storedDraft : revertLockedFields(storedDraft, baseDraft);
  /** What the last save was refused for. Null before the first attempt, and empty after a change. */
  const [saveErrors, setSaveErrors] = useState<RideFieldErrors | null>(null);
  const [isAskingScope, setIsAskingScope] = useState(false);
  const isNarrowScreen = useIsNarrowScreen();
  const scrollRef = useRef<ScrollView>(null);
  const topFieldsHeightRef = useRef(0);
  const saveRide = useSaveRide({
    draft,
    savedRide,
    onSaved: markSaved,
    onFieldErrors: setSaveErrors,
  });
  const gpxImport = useGpxImport({ draft, onChange: changeDraft });

  // Until the first save, a field that is merely not filled in yet shows no error.
  const draftErrors = validateRideDraft(draft, getServerTimeMs(), savedRide);
  const { title, waypoints, ...immediateErrors } = draftErrors;
  const errors = saveErrors ? { ...saveErrors, ...draftErrors } : immediateErrors;
  const sectionProps = { draft, errors, onChange: changeDraft };

  useEffect(() => {
    const fieldNames = Object.keys(saveErrors ?? {});
    if (fieldNames.length === 0) return;
    const isAtTop = fieldNames.some((name) => TOP_FIELD_PATTERN.test(name));
    scrollRef.current?.scrollTo({ y: isAtTop ? 0 : topFieldsHeightRef.current });
  }, [saveErrors]);

  function changeDraft(changes: Partial<RideDraft>): void {
    updateDraft(changes);
    gpxImport.clearError();
    setSaveErrors((previousErrors) => previousErrors && {});
  }

  function submitDraft(): void {
    const currentErrors = validateRideDraft(draft, getServerTimeMs(), savedRide);
    setSaveErrors(currentErrors);
    if (Object.keys(currentErrors).length > 0) return;
    if (savedRide?.seriesId && isPlanned) setIsAskingScope(true);
    else saveRide.mutate('this');
  }

  return (
    <Screen
      {...headerProps}
      scrollRef={scrollRef}
      actions={
        <Button
          label="Import GPX"
          icon={isNarrowScreen ? undefined : FileUp}
          variant="text"
          isLoading={gpxImport.isImporting}
          onPress={gpxImport.pickFile}
        />
      }
      subheader={
        gpxImport.errorText !== null && (
          <View className="px-4">
            <Banner tone="red" message={gpxImport.errorText} />
          </View>
        )
      }
      footer={
        <Button
          label={draft.repeatCount > 1 ? `Save ${draft.repeatCount} rides` : 'Save ride'}
          isLoading={saveRide.isPending}
          onPress={submitDraft}
        />
      }
    >
      <View
        className="gap-3"
        onLayout={(event) => {
          topFieldsHeightRef.current = event.nativeEvent.layout.height;
        }}
      >
        {isRestored && (
          <Banner
            tone="blue"
            message="This is your unsaved draft"
            action={{
              label: 'Start over',
              onPress: () => {
                clearDraft();
                setSaveErrors(null);
              },
            }}
          />
        )}
        <TextField
          label="Title"
          placeholder={draft.title === null ? 'Suggested from the destination' : undefined}
          selectTextOnFocus={draft.title === null}
          value={getDraftTitle(draft)}
          error={errors.title}
          onChangeText={(text) => changeDraft({ title: text })}
        />
        <RouteSection {...sectionProps} savedRide={savedRide} />
      </View>
      {isPlanned && <StartTimeSection {...sectionProps} />}
      <VisibilitySection
        {...sectionProps}
        canChangeClub={isPlanned && (!savedRide || isRideCreator(savedRide))}
      />
      <MoreOptionsSection
        {...sectionProps}
        canChangeTimes={isPlanned}
        canRepeat={!savedRide}
        onExpand={() => scrollRef.current?.scrollTo({ y: topFieldsHeightRef.current })}
      />
      <ActionSheet
        isOpen={isAskingScope}
        title="Save changes to"
        subtitle="This ride repeats every week"
        onClose={() => setIsAskingScope(false)}
        actions={[
          { label: 'This ride', icon: Calendar, onPress: () => saveRide.mutate('this') },
          {
            label: 'This and later ones',
            icon: Repeat,
            onPress: () => saveRide.mutate('following'),
          },
        ]}
      />
    </Screen>
  );
}
