import {
  unpackSyncReply,
  type Patch,
  type SyncReply,
  type SyncRequest,
  type UnpackedSyncReply,
} from '@tracker/core/sync';
import { noop } from 'es-toolkit';
import { takeBatch } from './batch.ts';
import type { LocalLibrary } from './local-library.ts';
import type { QueuedEdit } from './outbox.ts';

export interface SynchronizerOptions {
  /** Calls POST /sync once. */
  sendRequest: (request: SyncRequest) => Promise<SyncReply>;
  /** Called when a patch is dropped because it is not allowed. */
  onRefusal: () => void;
}

/** Exchanges edits and records with the server, one request at a time. */
export class Synchronizer {
  /** False while the system reports no network. */
  hasNetwork = true;

  private latestRun: Promise<void> = Promise.resolve();
  private isRunQueued = false;
  private isStopped = false;

  constructor(
    private readonly library: LocalLibrary,
    private readonly options: SynchronizerOptions,
  ) {}

  /** Settles with a run that starts after this call. A failed run drops nothing. */
  syncLibrary(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.latestRun = this.latestRun.catch(noop).then(() => this.runSync());
    }
    return this.latestRun;
  }

  /** No reply is applied or saved afterwards, so the member's storage can be deleted. */
  stop(): void {
    this.isStopped = true;
  }

  private async runSync(): Promise<void> {
    const { library } = this;
    this.isRunQueued = false;
    try {
      await library.reloadUnsentEdits(library.listSendableEdits());
      await library.loadStoredEdits('outbox');
      if (!this.hasNetwork) {
        await library.saveEdits();
        // A request that will probably fail carries no edit, so that Undo can still withdraw them.
        await this.exchangeEdits([]);
      }
      let reply: UnpackedSyncReply;
      do {
        this.throwIfStopped();
        reply = await this.exchangeEdits(await library.prepareBatch());
      } while (reply.has_more || library.listSendableEdits().length > 0);
      library.store.setState({ hasSyncFailed: false });
    } catch (error) {
      library.store.setState({ hasSyncFailed: true });
      throw error;
    }
  }

  private async exchangeEdits(edits: QueuedEdit[]): Promise<UnpackedSyncReply> {
    const { library } = this;
    let reply = await this.sendPatches(edits.map(({ patch }) => patch));
    if (reply.is_restored) reply = { ...(await this.offerReplica()), refusals: reply.refusals };
    library.applyReply(edits, reply);
    await library.restampEditsAhead();
    this.throwIfStopped();
    await Promise.all([library.saveEdits(), library.saveClock(), library.saveReplica()]);
    return reply;
  }

  /**
   * Sends every confirmed record to a server that has lost writes. The old cursor stays until the
   * last batch is answered, so an interrupted offer starts again.
   */
  private async offerReplica(): Promise<UnpackedSyncReply> {
    const { replica } = this.library;
    const patches: Patch[] = replica.listRecords().map((record) => ({ title: record }));
    while (patches.length > 0) {
      await this.offerPatches(patches.splice(0, takeBatch(patches).length));
    }
    return this.offerPatches([{ member: replica.memberRecord }]);
  }

  /** Rejects while the server's clock is behind a stamp, since an offer is not in the outbox. */
  private async offerPatches(patches: Patch[]): Promise<UnpackedSyncReply> {
    const reply = await this.sendPatches(patches);
    if (reply.refusals.some(({ reason }) => reason === 'future_stamp')) {
      throw new Error(`server_time ${reply.server_time} is behind a confirmed record's stamp`);
    }
    return reply;
  }

  private async sendPatches(patches: Patch[]): Promise<UnpackedSyncReply> {
    const { replica, clock } = this.library;
    this.throwIfStopped();
    const reply = await clock.observeRequest(() =>
      this.options.sendRequest({ cursor: replica.cursor, patches }),
    );
    this.throwIfStopped();
    if (reply.refusals.some(({ reason }) => reason !== 'future_stamp')) this.options.onRefusal();
    return unpackSyncReply(reply);
  }

  private throwIfStopped(): void {
    if (this.isStopped) throw new Error('The synchronizer has stopped');
  }
}
