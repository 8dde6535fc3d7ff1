import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A condition of the phone that the panel turns on and off. */
export type Switch = StoreApi<{ on: boolean }>;

/** It starts off, and keeps its position through a restart. */
export function lastingSwitch(name: string): Switch {
  return createStore(persist(() => ({ on: false }), { name }));
}
