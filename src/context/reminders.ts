import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Reminder } from '../model/reminder';
import type { AlarmAccess } from '../ports/alarms';
import { agendaOf, type Agenda } from '../reminders/agenda';
import { RECENT_MS } from '../reminders/times';
import { useNotebook } from './notebook';

export function useReminder(noteId: string): UseQueryResult<Reminder | null> {
  const { store } = useNotebook();
  return useQuery({
    queryKey: ['reminders', 'note', noteId],
    queryFn: async () =>
      (await store.notes.heads([noteId]))[0]?.reminder ?? null,
  });
}

export function useAgenda(now: number): UseQueryResult<Agenda> {
  const { store, services } = useNotebook();
  return useQuery({
    queryKey: ['reminders', 'agenda'],
    queryFn: () => store.reminders.since(services.clock.now() - RECENT_MS),
    select: notes => agendaOf(notes, now),
  });
}

/** Read again on each return to the app, which may be from the phone's settings. */
export function useAlarmAccess(): {
  access: AlarmAccess | undefined;
  recheck: () => Promise<unknown>;
} {
  const { alarms, lifecycle } = useNotebook().services;
  const { data, refetch } = useQuery({
    queryKey: ['alarmAccess'],
    queryFn: () => alarms.access(),
  });
  useEffect(
    () =>
      lifecycle.subscribe(presence => {
        if (presence === 'foreground') void refetch();
      }),
    [lifecycle, refetch],
  );
  return { access: data, recheck: refetch };
}
