import { documentTypeSchema } from '@ghatline/domain/documents/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DocumentFace } from './DocumentFace';

/** From the back of the stack to its front. */
const LAYER_CLASSES = ['w-56', '-mt-20 w-64', '-mt-20 w-72'];

export function DocumentsIllustration(): ReactNode {
  return (
    <View aria-hidden className="items-center pb-4 pt-8">
      {[...documentTypeSchema.options].reverse().map((type, index) => (
        <View key={type} className={LAYER_CLASSES[index]}>
          <DocumentFace type={type} maxFontScale={1}>
            <View className="h-20 justify-end gap-2 opacity-40">
              <View className="h-2 w-3/5 rounded-full bg-white" />
              <View className="h-2 w-2/5 rounded-full bg-white" />
            </View>
          </DocumentFace>
        </View>
      ))}
    </View>
  );
}
