import type { JoinAnswer } from '@ghatline/domain/clubs/membership';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';

export function JoinAnswers({ answers }: { answers: JoinAnswer[] }): ReactNode {
  return answers.map(({ question, answer }, index) => (
    <View key={index} className="gap-0.5">
      <Text variant="caption" color="muted">
        {question}
      </Text>
      <Text variant="small">{answer}</Text>
    </View>
  ));
}
