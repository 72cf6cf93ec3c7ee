import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import type { LocalDate } from '@tracker/core/common';
import {
  createStamp,
  isTitleTracked,
  restampPatch,
  type Patch,
  type UnpackedSyncReply,
} from '@tracker/core/sync';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Clock } from './clock.ts';
import { createEditKey, Outbox, type QueuedEdit } from './outbox.ts';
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
    await this.loadStoredEdits();
  }

  loadStoredEdits(): Promise<void> {
    return this.runStorageOperation('readEdits', async () => {
      const edits = await this.outbox.loadEdits();
      for (const { title } of edits) if (title) this.replica.offerTitle(title);
      if (edits.length > 0) this.publishTitles(listTitleKeys(edits));
    });
  }

  /** Shows the patch at once, and starts saving it. */
  queuePatch(patch: Patch, stamp: number, title?: TrackedTitle): void {
    const { store, replica, outbox } = this;
    const edit: QueuedEdit = { key: createEditKey(), stamp, patch };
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
  }

  listSendableEdits(): QueuedEdit[] {
    return this.outbox.listEdits().filter(({ stamp }) => !this.clock.isAhead(stamp));
  }

  /** `reply.refusals` holds indexes into `sentEdits`. */
  applyReply(sentEdits: QueuedEdit[], reply: UnpackedSyncReply): void {
    const refusedIndexes = new Set(reply.refusals.map(({ index }) => index));
    for (const [index, { key, patch }] of sentEdits.entries()) {
      if (!refusedIndexes.has(index)) this.replica.mergeAcceptedPatch(patch);
      this.outbox.settleEdit(key);
    }
    this.replica.applyPage(reply);
    const pulledKeys = reply.records.map((record) => record.title_key);
    this.publishTitles([...listTitleKeys(sentEdits), ...pulledKeys]);
    this.store.setState({ inboxVersion: reply.inbox_version });
  }

  /**
   * Call it after a reply. An edit that is ahead of that reply's time was ahead of every earlier
   * one too, so it has never been sent, and its stamp may still change.
   */
  async restampEditsAhead(): Promise<void> {
    const { clock, replica, outbox } = this;
    const editsAhead = outbox.listEdits().filter(({ stamp }) => clock.isAhead(stamp));
    if (editsAhead.length === 0) return;
    await this.runStorageOperation('readEdits', () => outbox.forgetSupersededEdits(editsAhead));

    let previousStamp = 0;
    for (const edit of outbox.listEdits()) {
      let { stamp } = edit;
      if (clock.isAhead(stamp)) {
        stamp = createStamp(Math.max(clock.getNow(), previousStamp + 1), {
          title: edit.patch.title && replica.getRecord(edit.patch.title.title_key),
          member: replica.memberRecord,
        });
        outbox.setEdit({ ...edit, stamp, patch: restampPatch(edit.patch, stamp) });
      }
      previousStamp = stamp;
    }
    this.publishTitles(listTitleKeys([...editsAhead, ...outbox.listEdits()]));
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
