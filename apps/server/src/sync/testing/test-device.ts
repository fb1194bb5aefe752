import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { Client } from '@crm/client';
import { openSqliteDisk } from '@crm/client/sqlite';
import { createLead, moveLead } from '@crm/core/leads';
import type { Rows, Table } from '@crm/core/store';
import { addNote, compareEntries } from '@crm/core/timeline';
import { newId } from '@crm/core/values';
import { expect, onTestFinished } from 'vitest';
import type { TestServer, TestUser } from '../../testing/test-server.ts';

type Network = 'up' | 'down' | 'losingAnswers';

/** The real client on a real file, with a network that a test can take away. */
export class TestDevice {
  client!: Client;
  #network: Network = 'up';
  readonly #server: TestServer;
  readonly #user: TestUser;
  readonly #file: string;
  readonly #errors: unknown[] = [];

  /** Resolves once it has caught up. */
  static async open(server: TestServer, user: TestUser): Promise<TestDevice> {
    const folder = mkdtempSync(join(tmpdir(), 'crm-device-'));
    const device = new TestDevice(server, user, join(folder, 'device.db'));
    await device.#start();
    onTestFinished(async () => {
      await device.client.close();
      rmSync(folder, { recursive: true });
      expect(device.#errors).toEqual([]);
    });
    return device;
  }

  private constructor(server: TestServer, user: TestUser, file: string) {
    this.#server = server;
    this.#user = user;
    this.#file = file;
  }

  get outbox() {
    return this.client.outbox.get();
  }

  all<T extends Table>(table: T): readonly Rows[T][] {
    return this.client.replica.table(table).all();
  }

  get<T extends Table>(table: T, id: string): Rows[T] | undefined {
    return this.client.replica.table(table).get(id);
  }

  stageOf(leadId: string): string | undefined {
    return this.get('stages', this.get('leads', leadId)?.stageId ?? '')?.name;
  }

  /** Opens it as a screen would, and waits for the load that this starts. */
  async timeline(leadId: string) {
    const { timelines, replica } = this.client;
    timelines.open(leadId);
    await expect.poll(() => timelines.stateOf(leadId).status).not.toBe('loading');
    return [...replica.table('timeline').find('leadId', leadId)].sort(compareEntries);
  }

  async addLead(form = {}): Promise<string> {
    const input = { id: newId(), contactId: newId(), name: 'Ana Ruiz', ...form };
    return (await this.client.mutate(createLead, input)).id;
  }

  move(leadId: string, stage: string) {
    const stageId = this.all('stages').find(({ name }) => name === stage)!.id;
    return this.client.mutate(moveLead, { leadId, stageId });
  }

  note(leadId: string, text: string) {
    return this.client.mutate(addNote, { id: newId(), leadId, text });
  }

  sync(): Promise<void> {
    return this.client.connection.sync();
  }

  setNetwork(network: Network): Promise<void> {
    this.#network = network;
    return this.client.connection.reconnect();
  }

  async restart(): Promise<void> {
    await this.client.close();
    await this.#start();
  }

  async #start(): Promise<void> {
    const database = new DatabaseSync(this.#file);
    const disk = await openSqliteDisk(
      {
        execAsync: async (sql) => database.exec(sql),
        runAsync: async (sql, parameters) => database.prepare(sql).run(...parameters),
        getAllAsync: async (sql, parameters) => database.prepare(sql).all(...parameters) as never,
        closeAsync: async () => database.close(),
      },
      async () => rmSync(this.#file),
    );
    const { token, accountId, memberId } = this.#user;
    this.client = await Client.open({
      disk,
      files: {} as never,
      token,
      accountId,
      memberId,
      serverUrl: this.#server.url,
      fetch: (url, init) => this.#fetch(url, init),
      openSocket: (url, headers) => new WebSocket(url, { headers } as never),
      onError: (error) => this.#errors.push(error),
    });
    await this.sync();
  }

  async #fetch(...request: Parameters<typeof fetch>): Promise<Response> {
    if (this.#network === 'down') throw new TypeError('No network');
    const response = await fetch(...request);
    if (this.#network === 'losingAnswers') throw new TypeError('The answer was lost');
    return response;
  }
}
