import { LIMITS, ROLES } from '../../constants.js';
import { AttemptSchema, DialSchema } from '../attempts/schemas.js';
import { ContactSchema } from '../contacts/schemas.js';
import { setVoicemailConsent } from './consent.js';
import { detachCaller } from './detach.js';
import { cancelDrop, requestDrop } from './drop.js';
import {
  createVoicemail,
  deleteVoicemail,
  getVoicemailAudio,
  listVoicemails,
  updateVoicemail,
} from './library.js';
import { getPlaybackAudio } from './playback.js';
import {
  ConsentInputSchema,
  DropInputSchema,
  VoicemailInputSchema,
  VoicemailPageSchema,
  VoicemailPatchSchema,
  VoicemailSchema,
} from './schemas.js';

// Principals manage the library too, because the recordings are in their voice.
const LIBRARY_ACCESS = { resource: 'campaign', roles: ROLES };
const ATTEMPT_ACCESS = { resource: 'attempt', roles: ROLES };

export const voicemailRoutes = [
  {
    operationId: 'listVoicemails',
    summary: "List all of a campaign's recordings, latest first",
    method: 'get',
    path: '/campaigns/{id}/voicemails',
    access: LIBRARY_ACCESS,
    response: VoicemailPageSchema,
    handle: (context) => listVoicemails(context),
  },
  {
    operationId: 'createVoicemail',
    summary:
      'Upload a recording. Refusals: 413 `body_too_large`; 422 `not_audio`, `voicemail_too_short`, ' +
      '`voicemail_too_long`; 409 `voicemail_limit`',
    method: 'post',
    path: '/campaigns/{id}/voicemails',
    access: LIBRARY_ACCESS,
    form: VoicemailInputSchema,
    maxByteCount: LIMITS.maxVoicemailByteCount,
    status: 201,
    response: VoicemailSchema,
    handle: (context, { body }) => createVoicemail(context, body),
  },
  {
    operationId: 'updateVoicemail',
    summary: 'Rename a recording, make it the default, or confirm its identification',
    method: 'patch',
    path: '/campaigns/{id}/voicemails/{voicemailId}',
    access: LIBRARY_ACCESS,
    body: VoicemailPatchSchema,
    response: VoicemailSchema,
    handle: (context, { params, body }) => updateVoicemail(context, params.voicemailId, body),
  },
  {
    operationId: 'deleteVoicemail',
    summary: 'Delete a recording',
    method: 'delete',
    path: '/campaigns/{id}/voicemails/{voicemailId}',
    access: LIBRARY_ACCESS,
    handle: (context, { params }) => deleteVoicemail(context, params.voicemailId),
  },
  {
    operationId: 'getVoicemailAudio',
    summary: 'Download a recording as it was uploaded',
    method: 'get',
    path: '/campaigns/{id}/voicemails/{voicemailId}/audio',
    access: LIBRARY_ACCESS,
    fileType: 'audio/*',
    handle: (context, { params }) => getVoicemailAudio(context, params.voicemailId),
  },
  {
    operationId: 'getPlaybackAudio',
    summary: 'For the media server: the recording of a drop that is playing. `token` is valid for 60 seconds',
    method: 'get',
    path: '/playbacks/{token}/voicemail.wav',
    access: 'public',
    fileType: 'audio/wav',
    handle: (context, { params }) => getPlaybackAudio(context, params.token),
  },
  {
    operationId: 'setVoicemailConsent',
    summary: "Record or withdraw a contact's consent to recorded messages",
    method: 'put',
    path: '/contacts/{id}/voicemail-consent',
    access: { resource: 'contact', roles: ROLES },
    body: ConsentInputSchema,
    response: ContactSchema,
    handle: (context, { params, body }) => setVoicemailConsent(context, params.id, body),
  },
  {
    operationId: 'requestVoicemailDrop',
    summary:
      'Request a drop on a live attempt, or dial with it requested. 409 codes, in the order of the checks: ' +
      '`voicemail_unavailable`, `call_ended`, `voicemail_already_played`, `do_not_call`, ' +
      '`outside_voicemail_hours`, `voicemail_missing`, `voicemail_too_long`, `identification_unconfirmed`, ' +
      '`consent_missing`, `machine_not_detected`, `beep_not_detected`, `speech_detected`, `beep_expired`. ' +
      'Also `voicemail_unplayable` and those of a dial',
    method: 'post',
    path: '/calls/{id}/voicemail-drop',
    access: { resource: 'call', roles: ROLES },
    body: DropInputSchema,
    response: DialSchema,
    handle: (context, { params, body }) => requestDrop(context, params.id, body),
  },
  {
    operationId: 'cancelVoicemailDrop',
    summary: 'Withdraw a drop that waits for the beep. Caller only',
    method: 'delete',
    path: '/attempts/{id}/voicemail-drop',
    access: ATTEMPT_ACCESS,
    response: AttemptSchema,
    handle: (context, { params }) => cancelDrop(context, params.id),
  },
  {
    operationId: 'detachCaller',
    summary:
      'Leave a call with an active drop; the server saves its result. Caller only. 409 codes: `call_ended`, ' +
      '`voicemail_not_requested`, `machine_not_detected`',
    method: 'post',
    path: '/attempts/{id}/detach',
    access: ATTEMPT_ACCESS,
    response: AttemptSchema,
    handle: (context, { params }) => detachCaller(context, params.id),
  },
];
