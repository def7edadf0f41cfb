// Expo compiles only this file, so the TypeScript that it imports needs a loader.
import 'tsx/cjs';
import { createAppConfig } from '@ghatline/client/app.config';

export default createAppConfig('../../client/assets');
