// The native half of Expo's fetch. Its JavaScript half, and ofetch above that, run as on a phone.
import { dispatchRequest, type NativeRequestInit } from './network.ts';

class NativeResponse extends globalThis.expo.SharedObject {
  source = new Response();

  get status() {
    return this.source.status;
  }

  get _rawHeaders() {
    return [...this.source.headers];
  }

  text() {
    return this.source.text();
  }
}

class NativeRequest {
  private rejectStart?: (error: Error) => void;

  constructor(private readonly response: NativeResponse) {}

  async start(url: string, init: NativeRequestInit, body: Uint8Array<ArrayBuffer> | null) {
    this.response.source = await new Promise((resolve, reject) => {
      this.rejectStart = reject;
      dispatchRequest(url, init, body).then(resolve, reject);
    });
  }

  /** As on Android, a cancellation after the headers have arrived does not reject text(). */
  cancel() {
    this.rejectStart?.(new Error('Fetch request has been canceled'));
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
