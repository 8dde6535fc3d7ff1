// Runs a TypeScript file on any supported Node: node scripts/run-ts.mjs FILE [arguments]
import { resolve } from 'node:path';
import { createJiti } from 'jiti';

const [, file] = process.argv.splice(1, 2, resolve(process.argv[2]));

// Node's own loader reads this package's default export differently from the app's bundlers.
const jiti = createJiti(import.meta.url, {
  transformModules: ['react-native-uuid'],
});
await jiti.import(resolve(file));
