import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/Text';
import { AUDIENCE_TOPICS } from '../components/audienceTopics';

export function AudienceGuideScreen(): ReactNode {
  return (
    <Screen title="Who sees what" fallbackHref="/privacy">
      {AUDIENCE_TOPICS.map(({ icon, title, paragraphs }) => (
        <Card key={title} className="gap-2">
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} tone="green" size={36} />
            <Text role="heading" aria-level={2} variant="label" className="flex-1">
              {title}
            </Text>
          </View>
          {paragraphs.map((paragraph, index) => (
            <Text key={paragraph} variant="small" color={index === 0 ? 'foreground' : 'muted'}>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
