// The process that kills.ts kills. It reports each write once the store has acknowledged it.
import { writeSync } from 'node:fs';
import { Random } from '../../dev/notebook/random';
import { openTestStore } from '../store';
import { Model } from './model';
import { nextWrite } from './writes';

const { folder, seed, size, stored } = JSON.parse(process.argv[2]);
const model = new Model();
const random = new Random(seed);
const rig = await openTestStore(folder);

for (let step = 0; ; step++) {
  const write = nextWrite(model, random, size);
  if (step < stored) continue;
  await write.run(rig);
  writeSync(1, '.');
}
