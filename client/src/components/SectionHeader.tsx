import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type LabelledAction } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: LabelledAction;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <View className="-mb-1 flex-row items-center gap-3 pt-1">
      <Text role="heading" aria-level={2} variant="label" className="flex-1">
        {title}
      </Text>
      {detail !== undefined && (
        <Text
          variant="small"
          color="muted"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="max-w-[50%] text-right"
        >
          {detail}
        </Text>
      )}
      {action && <Button variant="text" className="-my-3 !justify-end" {...action} />}
    </View>
  );
}
