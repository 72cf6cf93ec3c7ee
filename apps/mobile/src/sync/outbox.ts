import { trackedTitleSchema } from '@tracker/core/catalogue';
import { patchSchema } from '@tracker/core/sync';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { MemberStorage } from './storage.ts';

/** A `deferred` edit is only in storage, until the next start loads it. */
const EDIT_KINDS = ['outbox', 'deferred'] as const;
export type EditKind = (typeof EDIT_KINDS)[number];

const queuedEditSchema = z.object({
  key: z.string(),
  /** The stamp of every cell in `patch`. */
  stamp: z.int(),
  patch: patchSchema,
  /** Present when the saved replica may lack the patch's title. */
  title: trackedTitleSchema.optional(),
  /** Saved before the first request. The server may have the edit, so it can no longer change. */
  is_sent: z.literal(true).optional(),
});
export type QueuedEdit = z.infer<typeof queuedEditSchema>;

export function createEditKey(kind: EditKind): string {
  return `${kind}.${createUuid()}`;
}

export function isEditKey(key: string): boolean {
  return EDIT_KINDS.some((kind) => key.startsWith(`${kind}.`));
}

/**
 * The edits that the server has not answered. Each has a storage key of its own, so neither a
 * second tab nor the reply to an earlier request can overwrite one.
 */
export class Outbox {
  private readonly edits = new Map<string, QueuedEdit>();
  private readonly unsavedEdits = new Set<QueuedEdit>();
  /** Keys of answered edits that are still in storage. */
  private readonly settledKeys = new Set<string>();

  constructor(private readonly storage: MemberStorage) {}

  get size(): number {
    return this.edits.size;
  }

  /** In stamp order, which for any one record is the order of the taps. */
  listEdits(): QueuedEdit[] {
    return [...this.edits.values()].sort((left, right) => left.stamp - right.stamp);
  }

  /** Adds `edit`, or replaces the one with its key, in memory. */
  setEdit(edit: QueuedEdit): void {
    this.forgetEdit(edit.key);
    this.edits.set(edit.key, edit);
    this.unsavedEdits.add(edit);
  }

  /** Removes an edit from memory, and leaves it in storage. */
  private forgetEdit(key: string): void {
    const edit = this.edits.get(key);
    if (edit) this.unsavedEdits.delete(edit);
    this.edits.delete(key);
  }

  /** Removes an answered edit from memory. `deleteSettledEdits` removes it from storage. */
  settleEdit(key: string): void {
    this.forgetEdit(key);
    this.settledKeys.add(key);
  }

  /**
   * Removes an edit from memory at once, and saves unsaved edits in the space that this frees. If
   * the deletion fails, `deleteSettledEdits` tries again.
   */
  async deleteEdit(key: string): Promise<void> {
    this.settleEdit(key);
    await this.storage.deleteValues([key]);
    await this.saveEdits();
  }

  /** Adds and returns the stored edits that are not in memory: a past run's, or another tab's. */
  async loadEdits(kind: EditKind): Promise<QueuedEdit[]> {
    const keys = (await this.storage.listKeys()).filter(
      (key) => key.startsWith(`${kind}.`) && !this.edits.has(key) && !this.settledKeys.has(key),
    );
    // An unreadable edit stays in storage and blocks no other.
    const results = await Promise.all(keys.map((key) => this.readEdit(key).catch(() => undefined)));
    const edits = results.filter((edit) => edit !== undefined);
    for (const edit of edits) this.edits.set(edit.key, edit);
    return edits;
  }

  async saveEdits(): Promise<void> {
    const edits = [...this.unsavedEdits];
    await this.storage.writeValues(edits.map((edit) => [edit.key, edit]));
    for (const edit of edits) this.unsavedEdits.delete(edit);
  }

  saveDeferredEdit(edit: QueuedEdit): Promise<void> {
    return this.storage.writeValues([[edit.key, edit]]);
  }

  async deleteSettledEdits(): Promise<void> {
    const keys = [...this.settledKeys];
    await this.storage.deleteValues(keys);
    for (const key of keys) this.settledKeys.delete(key);
  }

  /**
   * Reads `edits` from storage again, since another tab may have restamped, sent or undone them.
   * Returns those that have been deleted.
   */
  async reloadEdits(edits: QueuedEdit[]): Promise<QueuedEdit[]> {
    for (const edit of edits) {
      if (this.unsavedEdits.has(edit)) continue;
      const storedEdit = await this.readEdit(edit.key);
      if (storedEdit && this.edits.has(edit.key)) this.edits.set(edit.key, storedEdit);
      else this.forgetEdit(edit.key);
    }
    return edits.filter(({ key }) => !this.edits.has(key));
  }

  private async readEdit(key: string): Promise<QueuedEdit | undefined> {
    return queuedEditSchema.safeParse(await this.storage.readValue(key)).data;
  }
}
