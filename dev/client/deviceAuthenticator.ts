// A phone has a real prompt.
export { deviceAuthenticator } from '@ghatline/client/src/adapters/deviceAuthenticator';
