interface KeyboardEvent {
  key?: string;
  preventDefault(): void;
}

/** View props that run a handler on a hardware key press, by `KeyboardEvent.key`. */
export function createKeyHandlerProps(handlersByKey: Record<string, () => void>): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      const handleKey = handlersByKey[event.key ?? ''];
      if (!handleKey) return;
      event.preventDefault();
      handleKey();
    },
  };
}
