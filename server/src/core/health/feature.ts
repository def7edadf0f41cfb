import type { healthEndpoints } from '@ghatline/domain/health/endpoints';
import type { Feature } from '../common/Feature';

export const healthFeature: Feature<typeof healthEndpoints> = {
  useCases: {
    async checkHealth({ database }) {
      await database.checkConnection();
      return { status: 'ok' };
    },
  },
};
