import { attachmentPath, sendMessage } from '@crm/core/messaging';
import { ApiError, type Api } from './api.ts';
import type { OutboxEntry } from './disk/records.ts';
import { Observable } from './observable.ts';
import type { Outbox } from './outbox.ts';

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Where attachments wait, as durably as the outbox, until their message has gone. */
export interface DeviceFiles {
  keep(id: string, uri: string): Promise<void>;
  /** An address to show it from, or undefined if it is not kept. */
  uriOf(id: string): Promise<string | undefined>;
  /** Resolves to the answer's status, which is 0 if none came, or to undefined if it is not kept. */
  upload(id: string, request: UploadRequest): Promise<number | undefined>;
  discard(id: string): Promise<void>;
  destroy(): Promise<void>;
}

export class Uploads {
  readonly files: DeviceFiles;
  /** The file on its way, and how much of it has gone. */
  readonly progress = new Observable<{ id: string; fraction: number } | null>(null);
  readonly #api: Api;
  /** The outbox entry that each uploaded file belongs to. */
  readonly #uploaded = new Map<string, number>();

  constructor(api: Api, files: DeviceFiles) {
    this.#api = api;
    this.files = files;
  }

  async sendFilesOf(entries: OutboxEntry[], signal: AbortSignal): Promise<void> {
    for (const { name, input, counter } of entries) {
      const message =
        name === sendMessage.name ? sendMessage.input.safeParse(input).data : undefined;
      for (const { id } of message?.attachments ?? []) {
        if (this.#uploaded.has(id)) continue;
        await this.#upload(id, attachmentPath(message?.id ?? '', { id }), signal);
        this.#uploaded.set(id, counter);
      }
    }
  }

  async discardSent({ waiting }: Outbox): Promise<void> {
    for (const [id, counter] of this.#uploaded) {
      if (waiting.some((entry) => entry.counter === counter)) continue;
      this.#uploaded.delete(id);
      await this.files.discard(id);
    }
  }

  /** A file that the server refuses for good is passed over: its message then fails, with the reason. */
  async #upload(id: string, path: string, signal: AbortSignal): Promise<void> {
    const { baseUrl, headers } = this.#api;
    const onProgress = (fraction: number): void => this.progress.set({ id, fraction });
    const status = await this.files
      .upload(id, { url: baseUrl + path, headers, signal, onProgress })
      .finally(() => this.progress.set(null));
    if (status === undefined) return;
    const error = new ApiError(status, {});
    if (error.mayPass || [401, 402, 429].includes(status)) throw error;
  }
}
