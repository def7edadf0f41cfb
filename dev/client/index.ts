import { createPorts } from '@ghatline/client/src/adapters/createPorts';
import { registerApp } from '@ghatline/client/src/registerApp';
import { deviceAuthenticator } from './deviceAuthenticator';
import { createLocationFakes } from './locationFakes';
import { getDevServerUrl } from './serverUrl';

const ports = createPorts(getDevServerUrl());
registerApp({ ...ports, ...createLocationFakes(ports), deviceAuthenticator });
