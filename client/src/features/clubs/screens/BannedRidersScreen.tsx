import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { useApiMutation } from '../../../api/useApiMutation';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { ListRow } from '../../../components/ListRow';
import { useRouteClub } from '../hooks/useRouteClub';

export function BannedRidersScreen(): ReactNode {
  const { clubId, clubQuery } = useRouteClub();
  const query = useApiInfiniteQuery('listClubMembers', { clubId, status: 'banned' });
  const unbanning = useApiMutation('unbanMember', {
    successText: 'Unbanned. They can ask to join again.',
  });
  return (
    <Screen
      title="Banned riders"
      subtitle={clubQuery.data?.name}
      fallbackHref={`/club/${clubId}`}
      body="fixed"
    >
      <PagedList
        query={query}
        getKey={({ userId }) => userId}
        header={
          Boolean(query.data?.items.length) && (
            <View className="pb-2">
              <Banner
                tone="neutral"
                icon={Ban}
                message="Banned riders can’t ask to join, or join any club ride."
              />
            </View>
          )
        }
        renderItem={({ userId, name, city, photoUrl }) => (
          <ListRow
            title={name}
            subtitle={city}
            numberOfLines={2}
            leading={<Avatar id={userId} name={name} photoUrl={photoUrl} />}
            action={
              <Button
                label="Unban"
                accessibilityLabel={`Unban ${name}`}
                variant="outline"
                size="medium"
                isLoading={unbanning.isPending && unbanning.variables.userId === userId}
                onPress={() => unbanning.mutate({ clubId, userId })}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title="Nobody is banned"
            message="You can ban a rider when you remove them from the member list."
          >
            <Button
              label="See members"
              variant="outline"
              size="medium"
              onPress={() => router.dismissTo(`/club/${clubId}?tab=members`)}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
