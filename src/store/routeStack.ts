import * as z from 'zod';
import {persistDraft, readDraft, removeDraft} from './draftStore';

const DRAFT_KEY = 'routeStack';

const routeStackSchema = z
  .array(z.object({name: z.string(), params: z.looseObject({}).optional()}))
  .min(1);

type RouteStack = {name: string; params?: object}[];

let currentRouteStack: RouteStack | undefined;

export function setRouteStack(routeStack: RouteStack | undefined): void {
  currentRouteStack = routeStack;
}

/** Keeps the open screens across a session expiry, so that the same user returns to them. */
export function persistRouteStack(): void {
  persistDraft(DRAFT_KEY, currentRouteStack);
}

export function readPersistedRouteStack(): RouteStack | undefined {
  return readDraft(DRAFT_KEY, routeStackSchema);
}

export function removePersistedRouteStack(): void {
  removeDraft(DRAFT_KEY);
}
