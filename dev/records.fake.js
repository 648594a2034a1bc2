import { randomUUID } from 'expo-crypto';

// Builders of API records for the fake API. Each takes the fields that differ from its defaults.

export const CAMPAIGN_ID = '11111111-1111-4111-8111-111111111111';
export const USER = {
  id: '22222222-2222-4222-8222-222222222222',
  email: 'elena@example.com',
  displayName: 'Elena Alvarez',
};

let callCount = 0;

export function buildCampaign(fields) {
  return {
    id: CAMPAIGN_ID,
    name: 'Alvarez for Senate',
    timeZone: 'America/Chicago',
    country: 'US',
    callerIdE164: '+13125550100',
    callerIdVerified: true,
    donationUrl: null,
    ownerId: USER.id,
    role: 'principal',
    ...fields,
  };
}

export function buildSession(fields) {
  return {
    id: randomUUID(),
    campaignId: CAMPAIGN_ID,
    title: 'End-of-quarter push',
    principalId: USER.id,
    principalName: USER.displayName,
    startAt: new Date().toISOString(),
    durationMin: 120,
    reminderOffsetsMin: [],
    status: 'active',
    callCount: 0,
    calledCount: 0,
    pendingCount: 0,
    pendingAskCents: 0,
    attemptCount: 0,
    conversationCount: 0,
    talkSec: 0,
    pledgeCount: 0,
    pledgedCents: 0,
    ...fields,
  };
}

export function buildContact({ phones = [{}], ...fields } = {}) {
  const defaultPhone = { label: 'Mobile', e164: '+13125550142', extension: null, isWrongNumber: false };
  return {
    id: randomUUID(),
    campaignId: CAMPAIGN_ID,
    firstName: 'Miriam',
    lastName: 'Okafor',
    phones: phones.map((phone) => ({ ...defaultPhone, timeZones: ['America/Chicago'], ...phone })),
    email: null,
    employer: null,
    occupation: null,
    city: null,
    state: null,
    timeZone: null,
    historyText: null,
    externalRefs: [],
    hasVoicemailConsent: false,
    doNotCall: false,
    openPledge: null,
    lastResult: null,
    ...fields,
  };
}

export function buildCall({ contact: contactFields, ...fields } = {}) {
  const contact = buildContact(contactFields);
  callCount += 1;
  return {
    id: randomUUID(),
    campaignId: CAMPAIGN_ID,
    sessionId: null,
    principalId: USER.id,
    contactId: contact.id,
    position: callCount * 1000,
    askCents: 350_000,
    priority: 'normal',
    prepNotes: '',
    status: 'pending',
    attempts: 0,
    callbackAt: null,
    source: 'manual',
    updatedAt: new Date().toISOString(),
    lastResult: null,
    contact,
    ...fields,
  };
}

export function buildAttempt(call, fields) {
  const now = new Date().toISOString();
  const id = fields?.id ?? randomUUID();
  return {
    id,
    conferenceId: id,
    campaignId: CAMPAIGN_ID,
    callId: call.id,
    contactId: call.contactId,
    sessionId: call.sessionId,
    principalId: USER.id,
    callerId: USER.id,
    callerName: USER.displayName,
    channel: 'logged',
    e164: null,
    state: 'ended',
    endReason: null,
    isMachineDetected: false,
    startedAt: now,
    connectedAt: null,
    endedAt: now,
    durationSec: 0,
    outcome: null,
    pledgeId: null,
    pledgeCents: null,
    pledgeDate: null,
    isPaid: false,
    callbackAt: null,
    notes: '',
    notesVersion: 0,
    revision: 0,
    isCallerMuted: false,
    listenerIds: [],
    listeners: [],
    voicemailId: null,
    voicemailDrop: null,
    ...fields,
  };
}

export function buildListener({ id = randomUUID(), displayName, isDisclosureRequired = false }) {
  return { userId: id, displayName, disclosedAt: null, isDisclosureRequired };
}

export function buildVoicemail(fields) {
  const id = fields?.id ?? randomUUID();
  return {
    id,
    campaignId: CAMPAIGN_ID,
    name: 'Sorry I missed you',
    audioUrl: `/campaigns/${CAMPAIGN_ID}/voicemails/${id}/audio`,
    contentType: 'audio/mp4',
    durationSec: 20,
    isDefault: true,
    isIdentificationConfirmed: true,
    creatorName: USER.displayName,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** Returns the content of a fake API in which `USER` has `role` in one campaign. `home` is merged by section. */
export function createRecords({ role = 'principal', home = {}, ...fields } = {}) {
  const totals = { pledgedTodayCents: 0, raisedTodayCents: 0 };
  const nextSessionId = fields.sessions?.[0]?.id ?? null;
  return {
    user: USER,
    capabilities: { hasTelephony: true },
    voicemails: [],
    campaigns: [buildCampaign({ role })],
    members: [{ userId: USER.id, displayName: USER.displayName, role }],
    receivedInvitations: [],
    integrations: [],
    syncJobs: { error: [], pending: [], done: [] },
    pairedBrowsers: [],
    notificationSettings: {
      isReminderEnabled: true,
      isReminderEmailEnabled: true,
      isCalendarEmailEnabled: true,
      isTextReplyEnabled: true,
    },
    userPhone: { e164: null },
    line: { isOpen: false },
    sessions: [],
    calls: [],
    attempts: [],
    threads: [],
    texts: [],
    textTemplates: [],
    home: {
      date: new Date().toISOString().slice(0, 10),
      hasCalls: Boolean(fields.calls?.length),
      unfinishedAttempt: null,
      ...home,
      principal: role === 'staff' ? null : { nextSessionId, queueCount: 0, ...totals, ...home.principal },
      staff:
        role === 'principal'
          ? null
          : {
              liveCalls: [],
              unassignedCallCount: 0,
              syncErrorCount: 0,
              awaitingExportCount: 0,
              inboxCallCount: 0,
              ...totals,
              ...home.staff,
            },
    },
    ...fields,
  };
}
