import { useStore } from 'zustand';

import type { UserStates } from '@/lib/storage/userStores';

import { useRuntime } from './useRuntime';

/** Subscribes to part of a user store. `selector` must return a stored value or a primitive. */
export function useUserStore<Name extends keyof UserStates, Selection>(
  name: Name,
  selector: (state: UserStates[Name]) => Selection,
): Selection {
  return useStore(useRuntime().stores[name], selector);
}
