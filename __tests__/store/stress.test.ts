import { checkAgreement } from '../../test/stress/agreement';
import { checkEditing } from '../../test/stress/editing';
import {
  checkFullDatabase,
  checkInjectedFaults,
} from '../../test/stress/faults';
import { checkKills } from '../../test/stress/kills';
import { checkSearches } from '../../test/stress/searches';
import { checkTraces } from '../../test/stress/traces';
import { checkUnreadableFiles } from '../../test/stress/unreadable';
import { WRITE_NAMES } from '../../test/stress/writes';

// Each check throws on a fault. The counts show that it met the cases it is for.
const SEED = 7;

test('random writes, searches and paging agree with a simple model', async () => {
  expect((await checkAgreement(SEED, 1200)).pagedListings).toBeGreaterThan(0);
});

test('a failed write names its fault, changes nothing and succeeds on a retry', async () => {
  expect(
    (await checkInjectedFaults(SEED, 150)).kindsOfOperation,
  ).toBeGreaterThan(WRITE_NAMES.length - 3);
});

test('a really full database refuses whole writes', async () => {
  expect((await checkFullDatabase(SEED, 250)).refusals).toBeGreaterThan(0);
});

test('a draft names a failed save, keeps the edit and stores it by itself', async () => {
  const { injected, reallyFull } = await checkEditing(SEED, 80);
  expect(Math.min(injected, reallyFull)).toBeGreaterThan(0);
});

test('searches in every script agree with the model, whether walked or sifted', async () => {
  expect((await checkSearches(SEED, 700, 60)).sifted).toBeGreaterThan(10);
});

test('a killed process keeps every acknowledged write', async () => {
  expect((await checkKills(SEED, 5)).writes).toBeGreaterThanOrEqual(5);
});

test('no deleted or locked text is left in any file', async () => {
  const { readable, removed } = await checkTraces(SEED, 600);
  expect(Math.min(readable, removed)).toBeGreaterThan(100);
});

test('a damaged or newer database is left untouched', async () => {
  expect((await checkUnreadableFiles(SEED, 24)).scrubsRefused).toBeGreaterThan(
    5,
  );
});
