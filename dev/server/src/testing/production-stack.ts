import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { resolveResourcePath } from '@garbi/api/resource-path';
import { SAMPLE_CREDITOR } from '../dev-config';
import { SmtpInbox } from '../inbox/smtp-inbox';
import { MqttBroker } from './mqtt/mqtt-broker';
import { TemporaryDatabase } from './temporary-database';
import { waitForOutput } from './wait-for-output';

export interface ApiProcess {
  url: string;
  child: ChildProcess;
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}

/** Returns the API's URL once `log` shows that it listens and receives vehicles' messages. */
function findReadyUrl(log: string): string | undefined {
  if (!log.includes('MQTT subscription is active')) return undefined;
  return /Server listening at ([^"]+)"/.exec(log)?.[1];
}

/** The built API with no fake, against a temporary database, an SMTP server and an MQTT broker on loopback. */
export class ProductionStack {
  private readonly children: ChildProcess[] = [];
  private isClosed = false;

  private constructor(
    readonly temporaryDatabase: TemporaryDatabase,
    readonly inbox: SmtpInbox,
    readonly broker: MqttBroker,
    readonly encryptionKey: Buffer,
    readonly environment: NodeJS.ProcessEnv,
  ) {}

  static async create(): Promise<ProductionStack> {
    const temporaryDatabase = await TemporaryDatabase.create();
    const inbox = new SmtpInbox();
    const broker = await MqttBroker.create();
    const encryptionKey = randomBytes(32);
    return new ProductionStack(temporaryDatabase, inbox, broker, encryptionKey, {
      DATABASE_URL: temporaryDatabase.url,
      SMTP_URL: await inbox.listen(),
      MQTT_URL: broker.getUrl(),
      MAIL_FROM: 'hola@garbi.example',
      PORT: '0',
      PUBLIC_URL: 'http://api.garbi.example',
      BACK_OFFICE_URL: 'http://localhost:3001',
      ENCRYPTION_KEY: encryptionKey.toString('base64'),
      SEPA_CREDITOR_NAME: SAMPLE_CREDITOR.name,
      SEPA_CREDITOR_ID: SAMPLE_CREDITOR.identifier,
      SEPA_CREDITOR_IBAN: SAMPLE_CREDITOR.iban,
    });
  }

  /** Starts `dist/main.js`, and resolves once it listens and receives vehicles' messages. */
  async startApiProcess(nodeOptions: readonly string[] = []): Promise<ApiProcess> {
    if (this.isClosed) throw new Error('The stack is closed; a new API process would outlive it');
    const child = spawn(process.execPath, [...nodeOptions, resolveResourcePath('dist/main.js')], {
      env: this.environment,
    });
    this.children.push(child);

    const url = await waitForOutput('the API process', child, findReadyUrl);
    child.stderr.pipe(process.stderr);
    return { url, child };
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all(this.children.map((child) => stopProcess(child, 'SIGKILL')));
    await Promise.all([this.broker.stop(), this.inbox.close(), this.temporaryDatabase.drop()]);
  }
}
