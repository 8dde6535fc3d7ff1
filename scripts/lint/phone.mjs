const offline = 'The app never goes online.';
const notOnHermes = "The phone's JavaScript engine does not have this.";

const network = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

/** What shipped code may not do: reach the network, write to the log, or use what Hermes lacks. */
export const phoneRules = {
  files: ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'],
  rules: {
    'no-console': 'error',
    'no-restricted-globals': [
      'error',
      ...network.map(name => ({ name, message: offline })),
      ...['structuredClone', 'crypto', 'WebAssembly'].map(name => ({
        name,
        message: notOnHermes,
      })),
    ],
    'no-restricted-properties': [
      'error',
      // Both file libraries can download, and a URL opened elsewhere could carry text out.
      ...[...network, 'fetchManaged', 'sendBeacon', 'openURL'].map(
        property => ({ property, message: offline }),
      ),
      ...['toSorted', 'fromAsync'].map(property => ({
        property,
        message: notOnHermes,
      })),
      ...['Segmenter', 'RelativeTimeFormat', 'ListFormat'].map(property => ({
        object: 'Intl',
        property,
        message: notOnHermes,
      })),
    ],
  },
};
