import type { documentEndpoints } from '@ghatline/domain/documents/endpoints';
import type { Feature } from '../common/Feature';

export const documentFeature: Feature<typeof documentEndpoints> = {
  useCases: {},
};
