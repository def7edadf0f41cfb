import { createPorts } from '@ghatline/client/src/adapters/createPorts';
import { registerApp } from '@ghatline/client/src/registerApp';
import { deviceAuthenticator } from './deviceAuthenticator';
import { getDevServerUrl } from './serverUrl';
import { createLocationFakes } from './simulatedLocation';

const ports = createPorts(getDevServerUrl());
registerApp({ ...ports, ...createLocationFakes(ports), deviceAuthenticator });
