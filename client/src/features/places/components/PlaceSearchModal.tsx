import type { Coordinate } from '@ghatline/domain/common/geo';
import { MAX_PLACE_QUERY_LENGTH, type Place } from '@ghatline/domain/maps/placeSchemas';
import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Modal, Platform, type TextInput, View } from 'react-native';
import { useApiQuery } from '../../../api/useApiQuery';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { SearchField } from '../../../components/forms/SearchField';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/Text';
import { PlaceList } from './PlaceList';

const SCOPE_TEXTS = {
  cities: {
    fieldLabel: 'Search for your city',
    emptyTitle: 'No city found',
    emptyMessage: 'Check the spelling, or try the nearest town.',
  },
  places: {
    fieldLabel: 'Search for a place',
    emptyTitle: 'No place found',
    emptyMessage: 'Try the nearest town, or paste coordinates from a maps app.',
  },
};

interface PlaceSearchModalProps {
  title: string;
  scope: keyof typeof SCOPE_TEXTS;
  origin: Coordinate | undefined;
  onSelect: (place: Place) => void;
  onClose: () => void;
  /** Shown until the rider types. */
  children: ReactNode;
  /** The next action when nothing matches. */
  emptyAction?: ReactNode;
  /** Shown in place of the search, whose text is kept. iOS cannot dismiss two modals at once. */
  replacementScreen?: ReactNode;
}

function PlaceSearch({
  isShown,
  title,
  scope,
  origin,
  onSelect,
  onClose,
  children,
  emptyAction,
  replacementScreen,
}: PlaceSearchModalProps & { isShown: boolean }): ReactNode {
  const { fieldLabel, emptyTitle, emptyMessage } = SCOPE_TEXTS[scope];
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const q = text.trim();
  const search = useApiQuery(
    'searchPlaces',
    { q, lat: origin?.lat, lng: origin?.lng, citiesOnly: scope === 'cities', limit: 12 },
    {
      enabled: q !== '',
      staleTime: 'static',
      // A single letter starts a new search, which must not show the last one's results.
      placeholderData: q.length > 1 ? keepPreviousData : undefined,
    },
  );

  // With `autoFocus`, Android focuses the field before the modal's window can show a keyboard.
  useEffect(() => {
    if (isShown) inputRef.current?.focus();
  }, [isShown]);

  function selectFirstResult(): void {
    const place = search.data?.items[0];
    if (place && !search.isPlaceholderData) onSelect(place);
  }

  const results = (
    <QueryView query={search} skeleton={<ListSkeleton leading="tile" />}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState icon={SearchX} title={emptyTitle} message={emptyMessage}>
            {emptyAction}
          </EmptyState>
        ) : (
          <View role="group" aria-label="Results" className="gap-3">
            <PlaceList
              places={items}
              origin={scope === 'places' ? origin : undefined}
              onSelect={onSelect}
            />
            <Text variant="caption" color="muted" className="text-center">
              Places ©&nbsp;GeoNames and OpenStreetMap contributors
            </Text>
          </View>
        )
      }
    </QueryView>
  );

  return (
    replacementScreen || (
      <Screen
        isInDialog
        title={title}
        navigation="close"
        onNavigate={onClose}
        subheader={
          <SearchField
            ref={inputRef}
            label={fieldLabel}
            value={text}
            maxLength={MAX_PLACE_QUERY_LENGTH}
            onChangeText={setText}
            onSubmitEditing={selectFirstResult}
            className="px-4 pt-2"
          />
        }
      >
        {q === '' ? children : results}
      </Screen>
    )
  );
}

/** A full-screen search that is open while it is mounted. A new `title` starts a new search. */
export function PlaceSearchModal(searchProps: PlaceSearchModalProps): ReactNode {
  const { title, onClose } = searchProps;
  const isFocused = useIsFocused();
  const [isShown, setIsShown] = useState(false);
  return (
    <Modal
      visible={isFocused}
      aria-label={title}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <View className="flex-1 items-center bg-background">
        <View className="w-full max-w-column flex-1 border-border sm:border-x">
          <PlaceSearch key={title} isShown={isShown} {...searchProps} />
        </View>
      </View>
    </Modal>
  );
}
