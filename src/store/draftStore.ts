import {useMemo} from 'react';
import * as z from 'zod';
import {userStorage} from '../services/storage';
import {createPersistedStore} from './createPersistedStore';

/** Unsubmitted input by key. Each form validates its own draft when it reads it. */
export const useDraftStore = createPersistedStore({
  name: 'drafts',
  storage: userStorage,
  schema: z.record(z.string(), z.unknown()),
  initialState: {},
});

export function readDraft<Draft>(key: string, schema: z.ZodType<Draft>): Draft | undefined {
  return schema.safeParse(useDraftStore.getState()[key]).data;
}

export function useDraft<Draft>(key: string, schema: z.ZodType<Draft>): Draft | undefined {
  const storedDraft = useDraftStore(drafts => drafts[key]);
  return useMemo(() => schema.safeParse(storedDraft).data, [schema, storedDraft]);
}

export function persistDraft(key: string, draft: unknown): void {
  useDraftStore.setState({[key]: draft});
}

export function removeDraft(key: string): void {
  useDraftStore.setState({[key]: undefined});
}

export function hasDraft(key: string): boolean {
  return useDraftStore.getState()[key] !== undefined;
}

export function useHasDraft(key: string): boolean {
  return useDraftStore(() => hasDraft(key));
}
