import { once } from 'node:events';
import {
  type ClientMessage,
  type ServerMessage,
  SOCKET_PATH,
} from '@ghatline/domain/contract/socketMessages';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil';

type MessageOfType<Type> = Extract<ServerMessage, { type: Type }>;

/** Opens a WebSocket that records its messages. With `token`, it also waits for `ready`. */
export async function openTestSocket(serverUrl: string, token?: string) {
  const webSocket = new WebSocket(serverUrl + SOCKET_PATH);
  const messages: ServerMessage[] = [];
  let closeCode: number | undefined;
  webSocket.on('message', (data: Buffer) => messages.push(JSON.parse(data.toString())));
  webSocket.on('close', (code) => (closeCode = code));
  await once(webSocket, 'open');
  webSocket.on('error', () => undefined);

  const socket = {
    webSocket,
    /** Received messages that `waitForMessage` has not returned yet. */
    messages,
    sendMessage: (message: ClientMessage) => webSocket.send(JSON.stringify(message)),
    waitForClose: () => waitUntil(() => closeCode),
    async waitForMessage<Type extends ServerMessage['type']>(
      type: Type,
      isMatch: (message: MessageOfType<Type>) => boolean = () => true,
    ) {
      const message = await waitUntil(() =>
        messages.find((item) => item.type === type && isMatch(item as MessageOfType<Type>)),
      );
      messages.splice(messages.indexOf(message), 1);
      return message as MessageOfType<Type>;
    },
  };
  if (token) {
    socket.sendMessage({ type: 'auth', token });
    await socket.waitForMessage('ready');
  }
  return socket;
}
