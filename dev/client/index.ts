import { createPorts } from '@ghatline/client/src/adapters/createPorts';
import { registerApp } from '@ghatline/client/src/registerApp';
import { getDevServerUrl } from './serverUrl';

registerApp(createPorts(getDevServerUrl()));
