import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconText } from '../IconText';
import { Text } from '../Text';

export interface FieldMessageProps {
  error?: string | null;
  /** Shown while there is no `error`. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactNode {
  if (error) {
    return (
      <View role="alert" aria-live="polite">
        <IconText icon={CircleAlert} color="danger-text">
          {error}
        </IconText>
      </View>
    );
  }
  return hint ? (
    <Text variant="caption" color="muted">
      {hint}
    </Text>
  ) : null;
}
