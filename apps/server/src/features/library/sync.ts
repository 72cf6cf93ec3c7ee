import {
  createEndCursor,
  createStartCursor,
  type Cursor,
  type Patch,
  type SyncReply,
} from '@tracker/core/sync';
import { isEqual } from 'es-toolkit';
import type { Prefetch, Session } from '../../platform/http/router.ts';
import type { Platform } from '../../platform/platform.ts';
import { getPatchScope, writeParsedPatches } from './patches.ts';
import { createEmptyPage, schedulePull } from './pull.ts';
import {
  createSnapshotPrefetch,
  INITIAL_HEAD,
  unpackSnapshot,
  type PackedSnapshot,
} from './queries.ts';
import { omitUndoneImports } from './undone-imports.ts';

const INITIAL_CURSOR = createStartCursor(INITIAL_HEAD);

interface ParsedSyncRequest {
  cursor: Cursor | null;
  patches: (Patch | null)[];
}

/** Reads the records that `patches` change. */
export function createSyncPrefetch({ patches }: ParsedSyncRequest): Prefetch | undefined {
  return patches.length > 0 ? createSnapshotPrefetch(getPatchScope(patches)) : undefined;
}

export async function syncLibrary(
  platform: Platform,
  { userId, library, prefetchResult }: Session,
  request: ParsedSyncRequest,
): Promise<SyncReply> {
  const { db, getNow } = platform;
  const cursor = request.cursor ?? INITIAL_CURSOR;
  const patches = await omitUndoneImports(db, userId, request.patches);
  const snapshot = prefetchResult ? unpackSnapshot(prefetchResult as PackedSnapshot) : undefined;
  const write =
    patches.length > 0 ? await writeParsedPatches(platform, userId, patches, snapshot) : undefined;
  const head = write?.head ?? library;

  // A device that had everything before its own patches gets the same records by merging them.
  const isDeviceCurrent =
    isEqual(cursor, createEndCursor(write?.previousHead ?? head)) &&
    !write?.outdatedTitleKeys.length;
  const page = isDeviceCurrent
    ? createEmptyPage(head)
    : await schedulePull(db, userId, cursor, head);
  return { refusals: write?.update.refusals ?? [], server_time: getNow(), ...page };
}
