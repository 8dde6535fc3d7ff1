import type { AppState, Linking } from 'react-native';
import type { Arrival, Links } from '../ports/links';

// Deliveries.kt writes both of these.
const DELIVERY_ID = '#delivery=';
const SHARED_TEXT = 'shared-text:';

/**
 * JavaScript outlives Android's activity, and a new activity announces its link
 * with no event. So the initial URL is read at each return to the foreground,
 * and its id tells whether it is new.
 */
export function phoneLinks(
  linking: typeof Linking,
  appState: typeof AppState,
): Links {
  const delivered = new Set<string>();
  return {
    subscribe(listener) {
      let subscribed = true;

      function deliver(stampedUrl: string, defaultId?: string): void {
        const [url = '', id = defaultId] = stampedUrl.split(DELIVERY_ID);
        if (id !== undefined) {
          if (delivered.has(id)) return;
          delivered.add(id);
        }
        listener(toArrival(url));
      }

      async function readInitialUrl(): Promise<void> {
        const url = await linking.getInitialURL();
        if (url && subscribed) deliver(url, 'launch');
      }

      const subscriptions = [
        linking.addEventListener('url', ({ url }) => deliver(url)),
        appState.addEventListener('change', state => {
          if (state === 'active') void readInitialUrl();
        }),
      ];
      void readInitialUrl();
      return () => {
        subscribed = false;
        for (const subscription of subscriptions) subscription.remove();
      };
    },
  };
}

function toArrival(url: string): Arrival {
  if (!url.startsWith(SHARED_TEXT)) return { kind: 'link', url };
  const [subject = '', text = ''] = url
    .slice(SHARED_TEXT.length)
    .split('/')
    .map(decodeURIComponent);
  return { kind: 'share', subject, text };
}
