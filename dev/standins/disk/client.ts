import { createStore } from 'zustand/vanilla';
import { lastingSwitch, type Switch } from '../switches';
import type { DiskCalls, DiskReply } from './worker';

export const diskFull = lastingSwitch('disk-full');
export const diskBroken = lastingSwitch('disk-broken');
/** A restart ends it, because the panel waits for the launch. */
export const diskStalled: Switch = createStore(() => ({ on: false }));

const worker = new Worker(new URL('./worker.ts', import.meta.url), {
  type: 'module',
});
const waiting = new Map<number, (reply: DiskReply) => void>();
let lastId = 0;

function answer(reply: DiskReply): void {
  waiting.get(reply.id)?.(reply);
  waiting.delete(reply.id);
}

worker.onmessage = ({ data }: MessageEvent<DiskReply>) => answer(data);

const heldBack: (() => void)[] = [];
diskStalled.subscribe(({ on }) => {
  if (!on) heldBack.splice(0).forEach(send => send());
});

/** Calls run one at a time, in the worker that owns the databases and the private files. */
export function callDisk<Name extends keyof DiskCalls>(
  name: Name,
  ...args: Parameters<DiskCalls[Name]>
): Promise<Awaited<ReturnType<DiskCalls[Name]>>> {
  return new Promise((resolve, reject) => {
    const id = ++lastId;
    waiting.set(id, reply => {
      if ('error' in reply) reject(new Error(reply.error));
      else resolve(reply.value as Awaited<ReturnType<DiskCalls[Name]>>);
    });
    const send = () =>
      diskBroken.getState().on && name !== 'erase'
        ? answer({ id, error: 'database disk image is malformed' })
        : worker.postMessage({ id, name, args });
    if (diskStalled.getState().on) heldBack.push(send);
    else send();
  });
}

export function requireRoom(refusal: string): void {
  if (diskFull.getState().on) throw new Error(refusal);
}
