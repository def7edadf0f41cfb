import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MountainIllustration } from '../../../components/art/MountainIllustration';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/feedback/EmptyState';

export function NoRidesCard({ title }: { title: string }): ReactNode {
  return (
    <Card>
      <EmptyState
        illustration={<MountainIllustration />}
        title={title}
        message="Plan your own, or find a club to ride with."
      >
        <View className="flex-row flex-wrap gap-3">
          <Button
            label="Create ride"
            icon={Plus}
            size="medium"
            className="grow"
            onPress={() => router.push('/ride/new')}
          />
          <Button
            label="Find clubs"
            icon={Search}
            size="medium"
            variant="outline"
            className="grow"
            onPress={() => router.navigate('/clubs')}
          />
        </View>
      </EmptyState>
    </Card>
  );
}
