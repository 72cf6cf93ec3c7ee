import { z } from 'zod';

const versionSchema = z.int().min(0);

/** A device's position in the history of one member's library. */
export const cursorSchema = z.object({
  /** The library's latest write at the time of the reply. Its token is random. */
  checkpoint: z.object({ version: versionSchema, token: z.string().regex(/^[0-9a-f-]{0,36}$/) }),
  /** The device has every record up to this version. */
  record_version: versionSchema,
  /** The device has every title up to this version. It advances only with a pull's last page. */
  title_version: versionSchema,
});
export type Cursor = z.infer<typeof cursorSchema>;
export type Checkpoint = Cursor['checkpoint'];

/** A cursor that pulls the whole library, and still detects a restore to before `checkpoint`. */
export function createStartCursor({ version, token }: Checkpoint): Cursor {
  return { checkpoint: { version, token }, record_version: 0, title_version: 0 };
}

/** The cursor of a device that has everything up to `checkpoint`. */
export function createEndCursor({ version, token }: Checkpoint): Cursor {
  return { checkpoint: { version, token }, record_version: version, title_version: version };
}
