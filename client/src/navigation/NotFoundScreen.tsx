import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { Screen } from '../components/layout/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon={Signpost}
        tone="amber"
        title="This link leads nowhere"
        message="It may be mistyped or out of date."
      >
        <Button label="Go to Home" size="medium" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
