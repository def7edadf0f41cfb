import { Button } from '@ghatline/client/src/components/Button';
import { Card } from '@ghatline/client/src/components/Card';
import { EmptyState } from '@ghatline/client/src/components/feedback/EmptyState';
import { IconTile } from '@ghatline/client/src/components/IconTile';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

interface AuthenticationPromptProps {
  promptText: string;
  onAnswer: (isAuthenticated: boolean) => void;
}

export function AuthenticationPrompt({
  promptText,
  onAnswer,
}: AuthenticationPromptProps): ReactNode {
  return (
    <Modal transparent aria-label="Device authentication" onRequestClose={() => onAnswer(false)}>
      <View className="flex-1 items-center justify-end bg-scrim p-4">
        <Card className="w-full max-w-column shrink gap-3">
          <ScrollView tabIndex={0} contentContainerClassName="pb-3">
            <EmptyState
              illustration={<IconTile icon={FingerprintPattern} tone="green" size={56} isRound />}
              title={promptText}
              message="This development build simulates a phone’s unlock prompt."
            />
          </ScrollView>
          <Button label="Authenticate" onPress={() => onAnswer(true)} />
          <Button label="Cancel" variant="outline" onPress={() => onAnswer(false)} />
        </Card>
      </View>
    </Modal>
  );
}
