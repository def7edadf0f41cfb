import { createHmac, hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';

const CLIENT_ID = 'TESTCLIENT';
const CLIENT_SECRET = 'test-client-secret';

/**
 * A local server that speaks DigiLocker's partner API. `files` are items of the issued list, each
 * with its `content` and `contentType`. `intercept` is a middleware that injects failures.
 */
export async function startDigiLockerServer() {
  const authorizationsByCode = new Map();
  const locker = {
    files: [],
    accessTokens: new Set(),
    refreshTokens: new Set(),
    issuesRefreshTokens: true,
    intercept: undefined,
  };

  function authenticateClient(request, response, next) {
    if (request.headers.authorization === `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`) next();
    else response.status(401).json({ error: 'invalid_client' });
  }

  function authenticateUser(request, response, next) {
    if (locker.accessTokens.has(request.headers.authorization?.split('Bearer ')[1])) next();
    else response.status(401).json({ error: 'invalid_token' });
  }

  function consumeGrant(form) {
    if (form.grant_type === 'refresh_token') return locker.refreshTokens.delete(form.refresh_token);
    const authorization = authorizationsByCode.get(form.code);
    return (
      form.grant_type === 'authorization_code' &&
      authorizationsByCode.delete(form.code) &&
      authorization.redirect_uri === form.redirect_uri &&
      authorization.code_challenge === hash('sha256', form.code_verifier, 'base64url')
    );
  }

  const httpServer = express()
    .use(express.urlencoded())
    .use((request, response, next) =>
      locker.intercept ? locker.intercept(request, response, next) : next(),
    )
    .get('/public/oauth2/1/authorize', ({ query }, response) => {
      const isValid =
        query.response_type === 'code' &&
        query.client_id === CLIENT_ID &&
        query.code_challenge_method === 'S256';
      if (!isValid) return response.sendStatus(400);
      const code = randomUUID();
      authorizationsByCode.set(code, query);
      return response.redirect(`${query.redirect_uri}?code=${code}&state=${query.state}`);
    })
    .post('/public/oauth2/1/token', authenticateClient, ({ body }, response) => {
      if (!consumeGrant(body)) return response.status(400).json({ error: 'invalid_grant' });
      const accessToken = randomUUID();
      const refreshToken = locker.issuesRefreshTokens ? randomUUID() : undefined;
      locker.accessTokens.add(accessToken);
      if (refreshToken) locker.refreshTokens.add(refreshToken);
      return response.json({
        access_token: accessToken,
        refresh_token: refreshToken,
        expires_in: 3600,
      });
    })
    .post('/public/oauth2/1/revoke', authenticateClient, ({ body: { token } }, response) => {
      const isKnown = locker.accessTokens.delete(token) || locker.refreshTokens.delete(token);
      response.sendStatus(isKnown ? 200 : 400);
    })
    .get('/public/oauth2/2/files/issued', authenticateUser, (_request, response) => {
      response.json({ items: locker.files.map((file) => ({ ...file, content: undefined })) });
    })
    .get('/public/oauth2/1/file/:uri', authenticateUser, ({ params }, response) => {
      const file = locker.files.find(({ uri }) => uri === params.uri);
      if (!file) return response.status(404).json({ error: 'invalid_uri' });
      const hmac = createHmac('sha256', CLIENT_SECRET).update(file.content).digest('base64');
      return response.type(file.contentType).set({ hmac }).send(file.content);
    })
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  const baseUrl = `http://127.0.0.1:${httpServer.address().port}/public`;
  return Object.assign(locker, {
    settings: { baseUrl, clientId: CLIENT_ID, clientSecret: CLIENT_SECRET },
    stop: () => httpServer.close().closeAllConnections(),
  });
}
