import { DEVICE_STAMP_TOLERANCE_MS, type SyncReply } from '@tracker/core/sync';
import type { MemberStorage } from './storage.ts';

const OFFSET_KEY = 'clock_offset';
/** Smaller changes of the offset are network latency, and not worth a write. */
const MIN_SAVED_CHANGE_MS = 2_000;
const MAX_ROUND_TRIP_MS = 30_000;

/** The device's estimate of the server's time. */
export class Clock {
  private offsetMs = 0;
  private savedOffsetMs = 0;
  /** Not stored, so each run receives the server's time before it sends a stamp. */
  private lastServerTime = 0;

  constructor(
    private readonly storage: MemberStorage,
    private readonly getDeviceTime: () => number,
  ) {}

  getNow(): number {
    return Math.max(this.getDeviceTime() + this.offsetMs, this.lastServerTime);
  }

  /** Runs `sendRequest`, and learns the server's time from its reply. */
  async observeRequest(sendRequest: () => Promise<SyncReply>): Promise<SyncReply> {
    const sentAt = this.getDeviceTime();
    const reply = await sendRequest();
    const receivedAt = this.getDeviceTime();
    this.lastServerTime = reply.server_time;
    // A reply that waited while the app was suspended carries an old time.
    if (receivedAt - sentAt <= MAX_ROUND_TRIP_MS) this.offsetMs = reply.server_time - receivedAt;
    return reply;
  }

  /** Whether `stamp` may be in the server's future, in which case it must not be sent. */
  isAhead(stamp: number): boolean {
    return stamp > this.lastServerTime + DEVICE_STAMP_TOLERANCE_MS;
  }

  async load(): Promise<void> {
    const offsetMs = await this.storage.readValue(OFFSET_KEY).catch(() => undefined);
    if (typeof offsetMs !== 'number') return;
    this.offsetMs = offsetMs;
    this.savedOffsetMs = offsetMs;
  }

  async save(): Promise<void> {
    const { offsetMs } = this;
    if (Math.abs(offsetMs - this.savedOffsetMs) < MIN_SAVED_CHANGE_MS) return;
    await this.storage.writeValues([[OFFSET_KEY, offsetMs]]);
    this.savedOffsetMs = offsetMs;
  }
}
