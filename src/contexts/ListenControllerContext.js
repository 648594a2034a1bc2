import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const ListenControllerContext = createContext(null);

/** Returns the selected campaign's controller; see `createListenController`. */
export function useListenController() {
  return use(ListenControllerContext);
}

/** Returns the state of the user's listen-in, or null. */
export function useListening() {
  return useStore(useListenController().store, (state) => state.listening);
}
