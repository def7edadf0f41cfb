import { type Deal, type DealCategory, dealCategorySchema } from '@ghatline/domain/deals/schemas';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { Screen } from '../../../components/layout/Screen';
import { useServerTime } from '../../../hooks/useServerTime';
import { useCurrentUser } from '../../../session/sessionStore';
import { CityPicker } from '../../places/components/CityPicker';
import { CityButton } from '../components/CityButton';
import { DealCard } from '../components/DealCard';
import { DEAL_CATEGORIES } from '../components/dealCategories';
import { DealsSkeleton } from '../components/DealsSkeleton';

const CATEGORY_OPTIONS = [
  { value: undefined, label: 'All' },
  ...dealCategorySchema.options.map((value) => {
    const { filterLabel, icon } = DEAL_CATEGORIES[value];
    return { value, label: filterLabel, icon };
  }),
];

export function DealsScreen(): ReactNode {
  const user = useCurrentUser();
  const [city = user.city, setCity] = useState<string>();
  const [category, setCategory] = useState<DealCategory>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useApiInfiniteQuery('listDeals', { city, category });
  const nowMs = useServerTime();

  return (
    <Screen
      isTab
      title="Deals"
      body="fixed"
      actions={<CityButton city={city} onPress={() => setIsPickerOpen(true)} />}
      subheader={
        <View className="px-4 pb-3 pt-1">
          <ChoiceChips<DealCategory | undefined>
            label="Category"
            layout="scroll"
            options={CATEGORY_OPTIONS}
            value={category}
            onChange={setCategory}
          />
        </View>
      }
    >
      <PagedList
        key={`${city}:${category}`}
        query={query}
        // The offline cache can outlast a deal.
        toRows={(deals: Deal[]) => deals.filter((deal) => Date.parse(deal.expiresAt) > nowMs)}
        renderItem={(deal) => <DealCard deal={deal} nowMs={nowMs} />}
        getKey={(deal) => deal.id}
        separator="gap"
        skeleton={<DealsSkeleton />}
        empty={
          <EmptyState
            icon={TicketPercent}
            title={category ? `No ${category} deals yet` : 'No deals yet'}
            message={`Offers in ${city} will show here. Riding somewhere else?`}
          >
            <Button
              label="Choose another city"
              variant="outline"
              size="medium"
              onPress={() => setIsPickerOpen(true)}
            />
          </EmptyState>
        }
      />
      <CityPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(place) => setCity(place.label)}
      />
    </Screen>
  );
}
