import { lastingSwitch } from '../switches';
import type { DiskCalls, DiskReply } from './worker';

export const diskFull = lastingSwitch('disk-full');

const worker = new Worker(new URL('./worker.ts', import.meta.url), {
  type: 'module',
});
const waiting = new Map<number, (reply: DiskReply) => void>();
let lastId = 0;

worker.onmessage = ({ data }: MessageEvent<DiskReply>) => {
  waiting.get(data.id)?.(data);
  waiting.delete(data.id);
};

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
    worker.postMessage({ id, name, args });
  });
}

export function requireRoom(refusal: string): void {
  if (diskFull.getState().on) throw new Error(refusal);
}
