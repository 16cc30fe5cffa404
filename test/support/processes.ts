import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export async function findFreePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Polls until `getValue` returns something truthy, and returns that. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>, timeoutMs = 30_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await sleep(25);
  }
  throw new Error(`waitUntil timed out after ${timeoutMs} ms: ${getValue}`);
}

/** Starts a process with PATH and the given environment only, and collects its output. */
export function startProcess(
  [command = '', ...commandArguments]: string[],
  environment: Record<string, string>,
  cwd?: string,
) {
  const child = spawn(command, commandArguments, {
    cwd,
    env: { PATH: process.env.PATH, ...environment } as any,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));

  return {
    child,
    exitCode,
    getOutput: () => output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export async function waitForHealth(url: string, server: ReturnType<typeof startProcess>) {
  await waitUntil(async () => {
    if (server.child.exitCode !== null)
      throw new Error(`The server exited with ${server.child.exitCode}: ${server.getOutput()}`);
    return (await fetch(`${url}/health`).catch(() => null))?.ok;
  });
}
