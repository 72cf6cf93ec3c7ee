import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import type { TitleKey, TrackedTitle } from '@tracker/core/catalogue';
import type { MemberRecord, TitleRecord } from '@tracker/core/library';
import type { LibraryView } from '../../apps/mobile/src/sync/state.ts';

const FIXTURES_URL = new URL('fixtures/', import.meta.url);

type ReleaseFileName = 'database.sql' | 'device-storage.json' | 'export.json' | 'manifest.json';

export interface LibrarySnapshot {
  records: Record<TitleKey, TitleRecord>;
  titles: Record<TitleKey, TrackedTitle>;
  member_record: MemberRecord;
}

/** How to open a release's files, and what that release read from them. */
export interface ReleaseManifest {
  last_migration: string;
  created_at: number;
  member: { id: string; token: string; avatar_path: string; calendar_path: string };
  server_library: LibrarySnapshot;
  /** `server_library` merged with the outbox. */
  device_library: LibrarySnapshot;
  unsent_edit_count: number;
}

export function createLibrarySnapshot(
  library: Pick<LibraryView, 'records' | 'titles' | 'memberRecord'>,
): LibrarySnapshot {
  return {
    records: Object.fromEntries(library.records),
    titles: Object.fromEntries(library.titles),
    member_record: library.memberRecord,
  };
}

export function listReleaseVersions() {
  return readdirSync(FIXTURES_URL, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

export function readReleaseFile(version: string, fileName: ReleaseFileName) {
  return readFileSync(new URL(`${version}/${fileName}`, FIXTURES_URL), 'utf8');
}

export function writeReleaseFiles(version: string, textsByName: Record<ReleaseFileName, string>) {
  const directoryUrl = new URL(`${version}/`, FIXTURES_URL);
  mkdirSync(directoryUrl, { recursive: true });
  for (const [fileName, text] of Object.entries(textsByName)) {
    writeFileSync(new URL(fileName, directoryUrl), `${text}\n`);
  }
}
