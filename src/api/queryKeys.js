/** The `sessionId` of the list of calls that are in no session. */
export const NO_SESSION_ID = 'none';
/** The `sessionId` of the Extension inbox: the calls in no session that the browser extension added. */
export const INBOX_ID = 'inbox';

// Stored with the persisted cache: after changing a key's shape, raise CACHE_VERSION in queryPersistence.js.
export const queryKeys = {
  capabilities: () => ['capabilities'],
  notificationSettings: () => ['notificationSettings'],
  user: () => ['user'],
  userPhone: () => ['userPhone'],
  line: () => ['line'],
  receivedInvitations: () => ['receivedInvitations'],
  campaigns: () => ['campaigns'],
  campaign: (campaignId) => ['campaign', campaignId],
  home: (campaignId) => ['campaign', campaignId, 'home'],
  members: (campaignId) => ['campaign', campaignId, 'members'],
  team: (campaignId) => ['campaign', campaignId, 'team'],
  pairedBrowsers: (campaignId) => ['campaign', campaignId, 'pairedBrowsers'],
  sync: (campaignId) => ['campaign', campaignId, 'sync'],
  integrations: (campaignId) => ['campaign', campaignId, 'sync', 'integrations'],
  syncJobs: (campaignId, group) => ['campaign', campaignId, 'sync', 'jobs', group],
  sessions: (campaignId) => ['campaign', campaignId, 'sessions'],
  openSessions: (campaignId) => ['campaign', campaignId, 'sessions', 'open'],
  pastSessions: (campaignId) => ['campaign', campaignId, 'sessions', 'past'],
  weekSessions: (campaignId, firstDate) => ['campaign', campaignId, 'sessions', 'week', firstDate],
  session: (campaignId, sessionId) => ['campaign', campaignId, 'sessions', sessionId],
  callLists: (campaignId) => ['campaign', campaignId, 'calls'],
  /** `filter` is `{ sessionId }` or `{ contactId }`. */
  callList: (campaignId, filter) => ['campaign', campaignId, 'calls', filter],
  contacts: (campaignId) => ['campaign', campaignId, 'contacts'],
  contactSearch: (campaignId, search) => ['campaign', campaignId, 'contacts', 'search', search],
  contactAttempts: (campaignId, contactId) => ['campaign', campaignId, 'contacts', 'attempts', contactId],
  texts: (campaignId) => ['campaign', campaignId, 'texts'],
  textingStatus: (campaignId) => ['campaign', campaignId, 'texts', 'status'],
  textTemplates: (campaignId) => ['campaign', campaignId, 'texts', 'templates'],
  threads: (campaignId) => ['campaign', campaignId, 'texts', 'threads'],
  thread: (campaignId, threadId) => ['campaign', campaignId, 'texts', 'thread', threadId],
  threadTexts: (campaignId, threadId) => ['campaign', campaignId, 'texts', 'messages', threadId],
  attempt: (campaignId, attemptId) => ['campaign', campaignId, 'attempt', attemptId],
  voicemails: (campaignId) => ['campaign', campaignId, 'voicemails'],
  noteHistory: (campaignId, attemptId) => ['campaign', campaignId, 'noteHistory', attemptId],
};
