import { buildOpenApiDocument } from '@ghatline/domain/contract/openApi';
import type { systemEndpoints } from '@ghatline/domain/system/endpoints';
import type { Feature } from '../common/Feature';

let openApiJson: string | undefined;

export const systemFeature: Feature<typeof systemEndpoints> = {
  useCases: {
    async checkHealth({ database }) {
      await database.checkConnection();
      return { status: 'ok' };
    },
    getOpenApiDocument() {
      openApiJson ??= JSON.stringify(buildOpenApiDocument());
      return Promise.resolve({ contentType: 'application/json', content: openApiJson });
    },
  },
};
