import { Aedes } from 'aedes';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type Socket } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { findFreePort } from '../find-free-port';
import { waitForOutput } from '../wait-for-output';

/** The Mosquitto executable to test against, with the production ACL. Without it, the broker is aedes. */
export const MOSQUITTO_PATH = process.env.MOSQUITTO_PATH;

const ACL_PATH = fileURLToPath(new URL('../../../../../deploy/mosquitto.acl', import.meta.url));

type StopBroker = () => Promise<void>;

async function startAedes(port: number): Promise<StopBroker> {
  const aedes = await Aedes.createBroker();
  const sockets: Socket[] = [];
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.push(socket);
    aedes.handle(socket);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return async () => {
    aedes.close();
    for (const socket of sockets) socket.destroy();
    await once(server.close(), 'close');
  };
}

async function startMosquitto(executablePath: string, port: number): Promise<StopBroker> {
  const directory = await mkdtemp(join(tmpdir(), 'garbi-mosquitto-'));
  const configPath = join(directory, 'mosquitto.conf');
  // Without a password file, Mosquitto trusts the user name that a client states.
  const options = [
    `listener ${port} 127.0.0.1`,
    'allow_anonymous true',
    'set_tcp_nodelay true',
    `acl_file ${ACL_PATH}`,
    `user ${userInfo().username}`,
  ];
  await writeFile(configPath, options.join('\n'));

  const child = spawn(executablePath, ['-c', configPath]);
  await waitForOutput('Mosquitto', child, (output) => output.includes('running'));

  return async () => {
    child.kill();
    await once(child, 'exit');
    await rm(directory, { recursive: true });
  };
}

/** A broker on a loopback port that can be stopped and started again. */
export class MqttBroker {
  private stopBroker?: StopBroker;

  private constructor(private readonly port: number) {}

  static async create(): Promise<MqttBroker> {
    const broker = new MqttBroker(await findFreePort());
    await broker.start();
    return broker;
  }

  getUrl(userName = 'garbi-api'): string {
    return `mqtt://${userName}:password@127.0.0.1:${this.port}`;
  }

  async start(): Promise<void> {
    this.stopBroker = await (MOSQUITTO_PATH
      ? startMosquitto(MOSQUITTO_PATH, this.port)
      : startAedes(this.port));
  }

  async stop(): Promise<void> {
    await this.stopBroker?.();
    this.stopBroker = undefined;
  }
}
