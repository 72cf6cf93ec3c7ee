import type { Locator, Page } from '@playwright/test';

/** The fields of React's tree that its DevTools hook exposes and the recorder reads. */
interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  stateNode: unknown;
  memoizedProps: unknown;
}

declare global {
  var renderedElements: Set<Element>;
}

/** Runs in the page. An element has a new props object after each render of its component. */
function installRecorder() {
  const propsByElement = new WeakMap<Element, unknown>();
  globalThis.renderedElements = new Set();

  function recordFibers(firstFiber: Fiber | null) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const { stateNode, memoizedProps } = fiber;
      if (stateNode instanceof Element && propsByElement.get(stateNode) !== memoizedProps) {
        propsByElement.set(stateNode, memoizedProps);
        renderedElements.add(stateNode);
      }
      recordFibers(fiber.child);
    }
  }

  Object.assign(globalThis, {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_rendererId: number, root: { current: Fiber }) =>
        recordFibers(root.current),
    },
  });
}

/** Call it before the app opens. */
export async function recordRenders(page: Page) {
  await page.addInitScript(installRecorder);
}

export function clearRenders(page: Page) {
  return page.evaluate(() => renderedElements.clear());
}

/** The labels of those matches of `locator` that React has rendered since `clearRenders`. */
export function listRenderedLabels(locator: Locator) {
  return locator.evaluateAll((elements) =>
    elements.filter((element) => renderedElements.has(element)).map(({ ariaLabel }) => ariaLabel),
  );
}
