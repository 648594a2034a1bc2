import { createContext, use } from 'react';

export const CampaignContext = createContext(null);

/** Returns the selected campaign with the user's `role` in it, or null if none is selected. */
export function useCampaign() {
  return use(CampaignContext);
}
