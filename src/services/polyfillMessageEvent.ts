class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, {data}: {data: unknown}) {
    super(type);
    this.data = data;
  }
}

/** partysocket constructs a `MessageEvent` for each frame, and React Native has no such global. */
export function polyfillMessageEvent(): void {
  if (!('MessageEvent' in globalThis)) {
    Object.assign(globalThis, {MessageEvent: MessageEventPolyfill});
  }
}
