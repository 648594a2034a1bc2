import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const CallControllerContext = createContext(null);

/** Returns the selected campaign's controller; see `createCallController`. */
export function useCallController() {
  return use(CallControllerContext);
}

export function useCallState(selector) {
  return useStore(useCallController().store, selector);
}
