import { parseArgs } from 'node:util';
import { checkAgreement } from './agreement';
import { checkEditing } from './editing';
import { checkFullDatabase, checkInjectedFaults } from './faults';
import { checkKills } from './kills';
import { checkSearches } from './searches';
import { checkTraces } from './traces';
import { checkUnreadableFiles } from './unreadable';

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, only: { type: 'string' } },
});
const seed = Number(values.seed);

const CHECKS = {
  unreadable: () => checkUnreadableFiles(seed, 300),
  traces: () => checkTraces(seed, 6000),
  full: () => checkFullDatabase(seed, 3000),
  faults: () => checkInjectedFaults(seed, 2000),
  editing: () => checkEditing(seed, 1000),
  searches: () => checkSearches(seed, 10_000, 100),
  model: () => checkAgreement(seed, 100_000),
  kills: () =>
    Promise.all([0, 1].map(lane => checkKills(2 * seed + lane, 500))),
};

if (!Number.isInteger(seed) || (values.only && !(values.only in CHECKS))) {
  console.error(
    `Usage: npm run stress -- [--seed N] [--only ${Object.keys(CHECKS).join('|')}]`,
  );
  process.exit(1);
}

for (const name of values.only ? [values.only] : Object.keys(CHECKS)) {
  const started = Date.now();
  const counts = await CHECKS[name]();
  const seconds = Math.round((Date.now() - started) / 1000);
  console.log(`${name}: passed in ${seconds} s`, JSON.stringify(counts));
}
