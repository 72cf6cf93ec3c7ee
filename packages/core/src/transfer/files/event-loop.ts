const ELEMENTS_PER_CHUNK = 500;

/** Lets taps and frames run between chunks of work. A resolved promise alone would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export async function forEachInChunks<Element>(
  elements: Element[],
  visitElement: (element: Element, index: number) => void,
): Promise<void> {
  for (const [index, element] of elements.entries()) {
    visitElement(element, index);
    if ((index + 1) % ELEMENTS_PER_CHUNK === 0) await yieldToEventLoop();
  }
}
