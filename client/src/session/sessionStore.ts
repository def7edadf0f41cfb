import type { User } from '@ghatline/domain/profile/schemas';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SessionState {
  /** Null, like `user`, while signed out. It is persisted only by the `TokenStore`. */
  token: string | null;
  user: User | null;
  /** A link that was opened before sign-in and profile setup were finished. */
  pendingPath: string | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ token: null, user: null, pendingPath: null }), {
    name: 'ghatline.session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ user, pendingPath }) => ({ user, pendingPath }),
    skipHydration: true,
  }),
);

export function endSession(): void {
  if (useSessionStore.getState().token) useSessionStore.setState(useSessionStore.getInitialState());
}

/** Stores a newer copy of the signed-in rider. A response from an ended session is ignored. */
export function setCurrentUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
}

/** The signed-in rider. The route guard unmounts every screen that calls this at sign-out. */
export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useCurrentUser was called while signed out');
  return user;
}

/** Returns `store` to its initial state at each sign-out. Call it for every store of rider data. */
export function resetOnSignOut<State>(store: StoreApi<State>): void {
  useSessionStore.subscribe((state, previousState) => {
    if (previousState.user && !state.user) store.setState(store.getInitialState(), true);
  });
}
