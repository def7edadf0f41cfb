import { once } from 'node:events';
import { createServer } from 'node:http';

interface GatewaySms {
  phone: string;
  text: string;
}

export type SmsGateway = Awaited<ReturnType<typeof startSmsGateway>>;

const ACCEPTED_STATUS = 202;

/** A stand-in for Kannel's sendsms port, for servers that run as processes of their own. */
export async function startSmsGateway() {
  const server = createServer(async (request, response) => {
    const query = new URLSearchParams(request.url.split('?')[1]);
    const sms = { phone: query.get('to'), text: query.get('text') };
    const status = (await gateway.onRequest?.(sms)) ?? ACCEPTED_STATUS;
    if (status !== ACCEPTED_STATUS) return response.writeHead(status).end();
    gateway.messages.push(sms);
    response.writeHead(status).end('0: Accepted for delivery');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const gateway = {
    environment: {
      KANNEL_URL: `http://127.0.0.1:${server.address().port}`,
      KANNEL_USERNAME: 'test-user',
      KANNEL_PASSWORD: 'test-gateway-password',
      SMS_SENDER_ID: 'GHATLN',
    },
    /** The accepted messages, oldest first. */
    messages: [] as GatewaySms[],
    /** Delays the response until it resolves. A returned status replaces the acceptance. */
    onRequest: undefined as
      undefined | ((sms: GatewaySms) => number | void | Promise<number | void>),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return gateway;
}
