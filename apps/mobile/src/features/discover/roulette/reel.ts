import type { TitleSummary } from '@tracker/core/catalogue';
import { range } from 'es-toolkit';

/** Enough that the slot opposite the centre is out of view. */
const MIN_SLOT_COUNT = 8;
const LAP_COUNT = 2;

export interface Reel {
  slots: TitleSummary[];
  /** The steps turned so far. The centre shows the slot at `position` modulo the slot count. */
  position: number;
}

/** Repeats a short `titles`, which must not be empty. */
export function createReel(titles: TitleSummary[]): Reel {
  const repeatCount = Math.ceil(MIN_SLOT_COUNT / titles.length);
  return { slots: range(repeatCount).flatMap(() => titles), position: 0 };
}

/** The reel after a spin that lands on `winner`. A winner that it lacks takes a slot out of view. */
export function advanceReel({ slots, position }: Reel, winner: TitleSummary): Reel {
  const getSlotIndex = (stepCount: number): number => (position + stepCount) % slots.length;
  const stepCount =
    range(slots.length).find((step) => slots[getSlotIndex(step)]?.id === winner.id) ??
    Math.floor(slots.length / 2);
  return {
    slots: slots.map((title, index) => (index === getSlotIndex(stepCount) ? winner : title)),
    position: position + LAP_COUNT * slots.length + stepCount,
  };
}
