import { createContext, use } from 'react';

export const WorkspaceContext = createContext(null);

/** Returns the signed-in user's `{ queryClient, writeQueue, draftStore }`; see `createWorkspace`. */
export function useWorkspace() {
  return use(WorkspaceContext);
}
