import { ApiError } from '@ghatline/domain/contract/errors';
import { parseInput } from '@ghatline/domain/contract/parseInput';
import { documentEndpoints } from '@ghatline/domain/documents/endpoints';
import type { Dependencies } from '@ghatline/server/core/common/Dependencies';
import { renderMessagePage } from '@ghatline/server/core/common/messagePage';
import { Router } from 'express';
import { createUseCaseClient } from './demo/demoContext';
import { FAKE_AUTHORIZATION_PATH } from './fakes/lockerClient';

const AUTHORIZATION_CODE = 'sample-code';
const CONNECTED_VIEW = {
  title: 'Sample locker connected',
  message: 'Close this page to go back to Ghatline.',
  isSuccess: true,
};

/**
 * The fake locker's authorization endpoint, which always consents. A browser returns to the app as
 * in production. A script or Expo Go cannot, so the connection is completed here on its behalf.
 */
export function createLockerRouter(getDependencies: () => Dependencies): Router {
  const callback = documentEndpoints.handleLockerCallback;
  return Router().get(FAKE_AUTHORIZATION_PATH, async (request, response) => {
    const dependencies = getDependencies();
    const { state = '' } = parseInput(callback.input, request.query);
    const now = dependencies.timeSource.getCurrentTime();
    const authorization = await dependencies.database.documents.findUnexpiredAuthorization(
      state,
      now,
    );
    if (!authorization) throw new ApiError('NOT_FOUND', 'state is unknown or has expired');

    if (authorization.returnTo === 'browser' && request.headers.accept?.includes('text/html')) {
      return response.redirect(`${callback.path}?state=${state}&code=${AUTHORIZATION_CODE}`);
    }
    const api = createUseCaseClient(dependencies, authorization.userId);
    await api.completeLockerConnection({ state, code: AUTHORIZATION_CODE });
    response.send(renderMessagePage(CONNECTED_VIEW).content);
  });
}
