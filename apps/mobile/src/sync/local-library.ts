import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import type { LocalDate } from '@tracker/core/common';
import {
  createStamp,
  isTitleTracked,
  restampPatch,
  type Patch,
  type UnpackedSyncReply,
} from '@tracker/core/sync';
import { compact } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { takeBatch } from './batch.ts';
import { Clock } from './clock.ts';
import { createEditKey, Outbox, type EditKind, type QueuedEdit } from './outbox.ts';
import { Replica } from './replica.ts';
import { addPatchToView, createInitialState, rebuildView, type SyncState } from './state.ts';
import type { MemberStorage } from './storage.ts';

type StorageOperation = 'readEdits' | 'saveEdits' | 'saveClock' | 'saveReplica';

function listTitleKeys(edits: QueuedEdit[]): TitleKey[] {
  return edits.flatMap(({ patch }) => patch.title?.title_key ?? []);
}

/** One member's library on this device. It keeps the store and the storage up to date. */
export class LocalLibrary {
  readonly store: StoreApi<SyncState>;
  readonly clock: Clock;
  readonly replica: Replica;
  private readonly outbox: Outbox;
  private readonly failedOperations = new Set<StorageOperation>();

  constructor(storage: MemberStorage, getDeviceTime: () => number, today: LocalDate) {
    this.store = createStore(() => createInitialState(today));
    this.clock = new Clock(storage, getDeviceTime);
    this.replica = new Replica(storage);
    this.outbox = new Outbox(storage);
  }

  async load(): Promise<void> {
    await Promise.all([this.clock.load(), this.replica.load()]);
    this.publishTitles(this.replica.listRecords().map((record) => record.title_key));
    await Promise.all([this.loadStoredEdits('outbox'), this.loadStoredEdits('deferred')]);
  }

  loadStoredEdits(kind: EditKind): Promise<void> {
    return this.runStorageOperation('readEdits', async () => {
      const edits = await this.outbox.loadEdits(kind);
      for (const { title } of edits) if (title) this.replica.offerTitle(title);
      if (edits.length > 0) this.publishTitles(listTitleKeys(edits));
    });
  }

  /** Shows the patch at once, and starts saving it. Returns the key of its edit. */
  queuePatch(patch: Patch, stamp: number, title?: TrackedTitle): string {
    const { store, replica, outbox } = this;
    const edit: QueuedEdit = { key: createEditKey('outbox'), stamp, patch };
    if (title) {
      const isTitleNew = replica.offerTitle(title);
      const wasTracked = isTitleTracked(store.getState().records.get(title.id));
      if (isTitleNew || !wasTracked) edit.title = replica.getTitle(title.id);
    }
    outbox.setEdit(edit);
    void this.saveEdits();
    store.setState((state) => ({
      ...addPatchToView(state, replica, patch),
      unsentEditCount: outbox.size,
    }));
    return edit.key;
  }

  /** Saves `patch` for the next start, without showing it. Returns a function that cancels it. */
  deferPatch(patch: Patch, stamp: number): () => void {
    const { outbox } = this;
    const key = createEditKey('deferred');
    void this.runStorageOperation('saveEdits', () =>
      outbox.saveDeferredEdit({ key, stamp, patch }),
    );
    return () => void this.runStorageOperation('saveEdits', () => outbox.deleteEdit(key));
  }

  /** Deletes an edit that has never been sent, and returns whether it could. */
  withdrawEdit(key: string): boolean {
    const edits = this.outbox.listEdits();
    const edit = edits.find((candidate) => candidate.key === key);
    if (!edit || edit.is_sent) return false;
    // A later edit of the record builds on this one's cells, and on its stored title.
    const titleKey = edit.patch.title?.title_key;
    if (edits.findLast(({ patch }) => patch.title?.title_key === titleKey) !== edit) return false;
    void this.runStorageOperation('saveEdits', () => this.outbox.deleteEdit(key));
    this.publishTitles(listTitleKeys([edit]));
    return true;
  }

  listSendableEdits(): QueuedEdit[] {
    return this.outbox.listEdits().filter(({ stamp }) => !this.clock.isAhead(stamp));
  }

  /** Resolves to the edits of the next request, once they are saved as sent. */
  async prepareBatch(): Promise<QueuedEdit[]> {
    const edits = this.listSendableEdits();
    const batch = edits.slice(0, takeBatch(edits.map(({ patch }) => patch)).length);
    for (const edit of batch) if (!edit.is_sent) this.outbox.setEdit({ ...edit, is_sent: true });
    await this.saveEdits();
    return batch;
  }

  /** `reply.refusals` holds indexes into `sentEdits`. */
  applyReply(sentEdits: QueuedEdit[], reply: UnpackedSyncReply): void {
    const reasonsByIndex = new Map(reply.refusals.map(({ index, reason }) => [index, reason]));
    for (const [index, { key, patch }] of sentEdits.entries()) {
      const reason = reasonsByIndex.get(index);
      if (!reason) this.replica.mergeAcceptedPatch(patch);
      // After the server's clock has stepped back, the edit waits until the clock reaches its stamp.
      if (reason !== 'future_stamp') this.outbox.settleEdit(key);
    }
    this.replica.applyPage(reply);
    const pulledKeys = reply.records.map((record) => record.title_key);
    this.publishTitles([...listTitleKeys(sentEdits), ...pulledKeys]);
    this.store.setState({ inboxVersion: reply.inbox_version });
  }

  /** Call it after a reply. It corrects the unsent edits that a fast device clock has stamped. */
  async restampEditsAhead(): Promise<void> {
    const { clock, replica, outbox } = this;
    if (outbox.size === 0) return;
    await this.reloadUnsentEdits(outbox.listEdits());

    let lastSendableStamp = 0;
    // An edit that stays ahead delays only the later edits of its own records.
    const stampsByRecord = new Map<string, number>();
    for (const edit of outbox.listEdits()) {
      const { title, member } = edit.patch;
      const recordKeys = compact([title?.title_key, member && 'member']);
      let { stamp } = edit;
      if (!edit.is_sent && clock.isAhead(stamp)) {
        const recordStamps = recordKeys.map((key) => stampsByRecord.get(key) ?? 0);
        const previousStamp = Math.max(lastSendableStamp, ...recordStamps);
        stamp = createStamp(Math.max(clock.getNow(), previousStamp + 1), {
          title: title && replica.getRecord(title.title_key),
          member: member && replica.memberRecord,
        });
        outbox.setEdit({ ...edit, stamp, patch: restampPatch(edit.patch, stamp) });
      }
      for (const key of recordKeys) stampsByRecord.set(key, stamp);
      if (!clock.isAhead(stamp)) lastSendableStamp = stamp;
    }
    this.publishTitles(listTitleKeys(outbox.listEdits()));
  }

  async reloadUnsentEdits(edits: QueuedEdit[]): Promise<void> {
    const unsentEdits = edits.filter((edit) => !edit.is_sent);
    if (unsentEdits.length === 0) return;
    await this.runStorageOperation('readEdits', async () => {
      const deletedEdits = await this.outbox.reloadEdits(unsentEdits);
      if (deletedEdits.length > 0) this.publishTitles(listTitleKeys(deletedEdits));
    });
  }

  saveEdits(): Promise<void> {
    return this.runStorageOperation('saveEdits', async () => {
      try {
        await this.outbox.saveEdits();
      } catch {
        // A shard can be pulled again, and an unsent edit cannot.
        await this.replica.evictShard();
        await this.outbox.saveEdits();
      }
    });
  }

  saveClock(): Promise<void> {
    return this.runStorageOperation('saveClock', () => this.clock.save());
  }

  /**
   * Answered edits leave storage after the replica is written, so a crash in between loses nothing.
   * They also leave if that write fails, or they would fill the space that unsent edits need.
   */
  saveReplica(): Promise<void> {
    return this.runStorageOperation('saveReplica', () =>
      this.replica.save().finally(() => this.outbox.deleteSettledEdits()),
    );
  }

  private publishTitles(titleKeys: TitleKey[]): void {
    const unsentPatches = this.outbox.listEdits().map(({ patch }) => patch);
    this.store.setState((state) => ({
      ...rebuildView(state, this.replica, unsentPatches, titleKeys),
      unsentEditCount: unsentPatches.length,
      isFirstSyncComplete: this.replica.isComplete,
    }));
  }

  /** Never rejects: with failing storage, sending edits from memory is the way to keep them. */
  private async runStorageOperation(
    operation: StorageOperation,
    accessStorage: () => Promise<void>,
  ): Promise<void> {
    try {
      await accessStorage();
      this.failedOperations.delete(operation);
    } catch {
      this.failedOperations.add(operation);
    }
    this.store.setState({ hasStorageFailed: this.failedOperations.size > 0 });
  }
}
