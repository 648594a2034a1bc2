import { STAFF_ROLES } from '../../constants.js';
import { addInboxCall, checkProfile } from './inbox.js';
import { createPairingCode, listPairedBrowsers, pairBrowser, revokeBrowser } from './pairing.js';
import {
  InboxCallInputSchema,
  PairedBrowserListSchema,
  PairingCodeSchema,
  PairingInputSchema,
  PairingSchema,
  ProfileSchema,
  ProfileStatusSchema,
} from './schemas.js';

const STAFF_ACCESS = { resource: 'campaign', roles: STAFF_ROLES };

export const extensionRoutes = [
  {
    operationId: 'createPairingCode',
    summary: "Create a single-use code for the browser extension. It replaces the user's previous code",
    method: 'post',
    path: '/campaigns/{id}/pairing-codes',
    access: STAFF_ACCESS,
    status: 201,
    response: PairingCodeSchema,
    handle: createPairingCode,
  },
  {
    operationId: 'listPairedBrowsers',
    summary: 'List the paired browsers, latest first',
    method: 'get',
    path: '/campaigns/{id}/browsers',
    access: STAFF_ACCESS,
    response: PairedBrowserListSchema,
    handle: listPairedBrowsers,
  },
  {
    operationId: 'revokeBrowser',
    summary: "Revoke a paired browser's token",
    method: 'delete',
    path: '/campaigns/{id}/browsers/{browserId}',
    access: STAFF_ACCESS,
    handle: (context, { params }) => revokeBrowser(context, params.browserId),
  },
  {
    operationId: 'pairBrowser',
    summary: 'Exchange a pairing code for an extension token',
    method: 'post',
    path: '/auth/pair-browser',
    access: 'public',
    body: PairingInputSchema,
    status: 201,
    response: PairingSchema,
    handle: (context, { body }) => pairBrowser(context, body),
  },
  {
    operationId: 'unpairBrowser',
    summary: 'Revoke the extension token of this request',
    method: 'delete',
    path: '/extension/pairing',
    access: 'extension',
    handle: (context) => revokeBrowser(context, context.browserId),
  },
  {
    operationId: 'checkProfile',
    summary: 'Report whether a profile can be added. Returns no contact data',
    method: 'post',
    path: '/extension/profile-checks',
    access: 'extension',
    body: ProfileSchema,
    response: ProfileStatusSchema,
    handle: (context, { body }) => checkProfile(context, body),
  },
  {
    operationId: 'addInboxCall',
    summary: 'Add a call to the inbox. 409: `do_not_call`, or `already_listed` with `details.listedIn`',
    method: 'post',
    path: '/extension/calls',
    access: 'extension',
    body: InboxCallInputSchema,
    handle: (context, { body }) => addInboxCall(context, body),
  },
];
