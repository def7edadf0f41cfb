import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import getPort from 'get-port';

const HOST = '127.0.0.1';
const DEFAULT_POSTGRES_PORT = 5432;

interface ProxiedConnection {
  sockets: Socket[];
  isStalled: boolean;
}

/** A loopback proxy in front of the test's own database or server, whose link can be made to fail. */
export async function startTcpProxy(initialTargetUrl: string) {
  const connections: ProxiedConnection[] = [];
  const port = await getPort({ host: HOST });
  let targetUrl = new URL(initialTargetUrl);
  let isStalling = false;

  function forwardData(source: Socket, destination: Socket, connection: ProxiedConnection) {
    source.setNoDelay();
    source.on('data', (data) => connection.isStalled || destination.write(data));
    source.on('close', () => connection.isStalled || destination.end());
    source.on('error', () => undefined);
  }

  const server = createServer((clientSocket) => {
    const targetPort = Number(targetUrl.port) || DEFAULT_POSTGRES_PORT;
    const targetSocket = connect(targetPort, targetUrl.hostname);
    const connection = { sockets: [clientSocket, targetSocket], isStalled: isStalling };
    connections.push(connection);
    forwardData(clientSocket, targetSocket, connection);
    forwardData(targetSocket, clientSocket, connection);
  });

  async function acceptConnections() {
    isStalling = false;
    if (!server.listening) await once(server.listen(port, HOST), 'listening');
  }

  await acceptConnections();
  return {
    url: Object.assign(new URL(initialTargetUrl), { host: `${HOST}:${port}` }).href.replace(
      /\/$/,
      '',
    ),
    /** New connections work again. A stalled one stays stalled, as after a failover. */
    acceptConnections,
    setTargetUrl: (url: string) => void (targetUrl = new URL(url)),

    /** Closes every connection, and refuses new ones. */
    refuseConnections() {
      server.close();
      for (const { sockets } of connections.splice(0))
        sockets.forEach((socket) => socket.destroy());
    },

    /** Discards all data, and tells neither end that the other has closed. */
    stallConnections() {
      isStalling = true;
      for (const connection of connections) connection.isStalled = true;
    },
  };
}
