export const campaignRoutes = [];
