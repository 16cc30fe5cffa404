import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export type SmtpFault = (socket: Socket) => void;

/** A TCP proxy before an SMTP inbox. It keeps its port during an outage, so that no other process can take it. */
export async function startSmtpProxy(inboxUrl: string) {
  const sockets: Socket[] = [];
  let activeFault: SmtpFault | null = null;

  function trackSocket(socket: Socket) {
    // Resets are expected on both sides.
    sockets.push(socket.on('error', () => null));
    return socket;
  }

  function forwardConnection(socket: Socket) {
    const { hostname, port } = new URL(inboxUrl);
    socket.pipe(trackSocket(connect(Number(port), hostname))).pipe(socket);
  }

  const server = createServer((socket) => {
    const handleConnection = activeFault ?? forwardConnection;
    handleConnection(trackSocket(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    forwardConnection,
    /** `fault` handles each new connection in place of the inbox. */
    setFault(fault: SmtpFault | null) {
      activeFault = fault;
    },
    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}
