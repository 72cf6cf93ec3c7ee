import { getTitleDetailsRoute, type TrackedTitle } from '@tracker/core/catalogue';
import { ApiError } from '@tracker/core/common';
import { markEpisode, setRating } from '@tracker/core/library';
import { createUnknownTitle } from '@tracker/core/sync';
import { difference, range, sum, sumBy, uniq } from 'es-toolkit';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import type { Cluster } from '../support/cluster.ts';
import { openDevice, type Network, type TestDevice } from '../support/sync-device.ts';
import { listWriteIds, readStoredWriteIds } from './writes.ts';

const MEMBER_COUNT = 12;
const DEVICES_PER_MEMBER = 2;
const WRITE_INTERVAL_MS = 250;
/** A rating is of a film that the server has not cached, so it also queues a catalogue job. */
const WRITES_PER_RATING = 15;
const FIRST_FILM_ID = 9_000_000;
const FILM_IDS_PER_MEMBER = 10_000;

/** One member, whose devices edit the same series concurrently. */
async function openWriter(cluster: Cluster, memberIndex: number) {
  const member = await cluster.createMember();
  const series: TrackedTitle = await member.api.callRoute(getTitleDetailsRoute, {
    params: { type: 'series', id: SAMPLE_KEYS.longSeries },
  });
  const unmarkedEpisodes = series.schedule.flatMap(({ season, episodes }) =>
    episodes.map(([episode]) => ({ season, episode })),
  );
  const acknowledgedIds = new Set<string>();
  const errorCodes = new Set<string>();
  let writeCount = 0;

  const network: Network = async (deliverRequest, { patches }) => {
    const reply = await deliverRequest().catch((error: unknown) => {
      if (error instanceof ApiError) errorCodes.add(error.code);
      throw error;
    });
    const writeIds = patches.flatMap(({ title }) => (title ? listWriteIds(title) : []));
    for (const writeId of writeIds) acknowledgedIds.add(writeId);
    // A device that learns of missing data sends everything again, which would hide the loss.
    return { ...reply, is_restored: false };
  };
  const devices = await Promise.all(
    range(DEVICES_PER_MEMBER).map(() => openDevice(member, { network })),
  );

  return {
    devices,
    acknowledgedIds,
    errorCodes,
    getWriteCount: () => writeCount,
    makeWrite(device: TestDevice) {
      writeCount += 1;
      const episode = writeCount % WRITES_PER_RATING === 0 ? undefined : unmarkedEpisodes.shift();
      if (episode) {
        device.editTitle(series, (context) => markEpisode(context, episode));
      } else {
        const filmId = FIRST_FILM_ID + memberIndex * FILM_IDS_PER_MEMBER + writeCount;
        device.editTitle(createUnknownTitle(`film:${filmId}`), (context) => setRating(context, 8));
      }
    },
    async countLostWrites() {
      return difference([...acknowledgedIds], await readStoredWriteIds(member)).length;
    },
  };
}

/** Writes continuously through the app's sync engine, which retries on its own schedule. */
export async function startWriteLoad(cluster: Cluster) {
  const writers = await Promise.all(range(MEMBER_COUNT).map((index) => openWriter(cluster, index)));
  const devices = writers.flatMap((writer) => writer.devices);
  for (const device of devices) device.setIsPolling(true);
  const timers = writers.flatMap((writer) =>
    writer.devices.map((device) => setInterval(() => writer.makeWrite(device), WRITE_INTERVAL_MS)),
  );
  const stopWriting = () => timers.forEach(clearInterval);

  return {
    deviceCount: devices.length,
    countWrites: () => sumBy(writers, (writer) => writer.getWriteCount()),
    countAcknowledgedWrites: () => sumBy(writers, (writer) => writer.acknowledgedIds.size),
    countUnsentEdits: () => sumBy(devices, (device) => device.getState().unsentEditCount),
    listErrorCodes: () => uniq(writers.flatMap((writer) => [...writer.errorCodes])),
    async countLostWrites() {
      return sum(await Promise.all(writers.map((writer) => writer.countLostWrites())));
    },
    stopWriting,
    stop() {
      stopWriting();
      for (const device of devices) device.stop();
    },
  };
}

export type WriteLoad = Awaited<ReturnType<typeof startWriteLoad>>;
