import { test as base, expect } from '@playwright/test';
import { Folder } from './folder';
import { Phone } from './phone';

interface Fixtures {
  /** Addresses outside the preview that the page asked for. Any of them fails the test. */
  outsideRequests: string[];
  /** Console errors and warnings, and uncaught errors. Any of them fails the test. */
  complaints: string[];
  folder: Folder;
  /** Every test starts with the app launched on a fresh phone. */
  phone: Phone;
}

export const test = base.extend<Fixtures>({
  outsideRequests: [
    async ({ context, baseURL }, provide) => {
      const requests: string[] = [];
      const preview = new URL(baseURL!).host;
      const isOutside = (url: URL) => url.host !== '' && url.host !== preview;
      await context.route(isOutside, route => {
        requests.push(route.request().url());
        return route.abort();
      });
      await context.routeWebSocket(isOutside, socket => {
        requests.push(socket.url());
        return socket.close();
      });
      await provide(requests);
      expect(requests, 'requests that left the preview').toEqual([]);
    },
    { auto: true },
  ],

  complaints: [
    async ({ context }, provide) => {
      const complaints: string[] = [];
      context.on('console', message => {
        if (['error', 'warning'].includes(message.type()))
          complaints.push(message.text());
      });
      context.on('weberror', failure =>
        complaints.push(failure.error().stack ?? failure.error().message),
      );
      await provide(complaints);
      expect(complaints, 'errors and warnings in the console').toEqual([]);
    },
    { auto: true },
  ],

  folder: [
    async ({ page }, provide, testInfo) => {
      const folder = new Folder(testInfo.outputPath('chosen-folder'));
      await folder.offerTo(page);
      await provide(folder);
    },
    { auto: true },
  ],

  phone: [
    async ({ page }, provide) => {
      const phone = new Phone(page);
      await phone.launch();
      await provide(phone);
    },
    { auto: true },
  ],
});

export { expect };
