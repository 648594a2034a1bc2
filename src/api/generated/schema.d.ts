// Generated from server/openapi.json by `npm run generate:api`.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the server reaches its database */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/capabilities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report the optional services. Without telephony, the app uses the phone's own dialer */
        get: operations["getCapabilities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-up": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Email a confirmation code, or a notice if the account exists. Repeat it to send a new code */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify-email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm the sign-up that was made with `password`. Field codes: `wrong_code`, `expired_code` */
        post: operations["verifyEmail"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Get an auth token. A wrong email or password is a 401 `invalid_credentials` */
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Email a password reset code if the account exists */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set a password, revoke all auth tokens and sign in. Field codes: `wrong_code`, `expired_code` */
        post: operations["resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the request's auth token */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the signed-in user */
        get: operations["getUser"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change the user's name */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set a password and revoke all auth tokens but the request's. Field code: `wrong_password` */
        put: operations["changePassword"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Leave every campaign and delete the user. Code: 409 `owner_required` while they own a campaign. Field code: `wrong_password` */
        post: operations["deleteAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user's campaigns by name */
        get: operations["listCampaigns"];
        put?: never;
        /** Create a campaign that the user owns. `callerIdE164` is normalized and starts unverified */
        post: operations["createCampaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a campaign with the user's role */
        get: operations["getCampaign"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change the given settings. Field code: `invalid_url` */
        patch: operations["updateCampaign"];
        trace?: never;
    };
    "/campaigns/{id}/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End the campaign's live calls and delete it with all its records. Field code: `name_mismatch` */
        post: operations["deleteCampaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the active members by name */
        get: operations["listMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/caller-id/code-call": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Speak a code to `callerIdE164`, by default the campaign's number. A verified number stays in force. Codes: 409 `telephony_unavailable`, 502 `code_call_failed`. Field code: `unsupported_number` */
        post: operations["placeCodeCall"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/caller-id/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Make the number of the latest code call the verified caller ID. Code: 409 `caller_id_taken`. Field codes: `wrong_code`, `expired_code` */
        post: operations["verifyCallerId"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/team": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the members, with their emails and open work, and the unanswered invitations */
        get: operations["getTeam"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a member. Their live call ends, and their open sessions and calls pass to the owner. Code: 409 `owner_required` */
        delete: operations["removeMember"];
        options?: never;
        head?: never;
        /** Change a role. A former principal's open sessions and calls pass to the owner. Code: 409 `owner_required` */
        patch: operations["changeMemberRole"];
        trace?: never;
    };
    "/campaigns/{id}/membership": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Leave the campaign, with the effects of `removeMember` */
        delete: operations["leaveCampaign"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/owner": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Make the member `userId` the owner, and give the former owner `formerOwnerRole` */
        put: operations["transferOwnership"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Email an invitation. Field codes: `already_member`, `already_invited` */
        post: operations["createInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/invitations/{invitationId}/resend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Email an invitation again, with a new code and a new expiry time */
        post: operations["resendInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/invitations/{invitationId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete an unanswered invitation */
        delete: operations["revokeInvitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the open invitations to the user's email by campaign name */
        get: operations["listReceivedInvitations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/invitations/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept an invitation to the user's email. Code: 404 `invitation_unavailable` */
        post: operations["acceptInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/invitations/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline an invitation to the user's email. Code: 404 `invitation_unavailable` */
        post: operations["declineInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/invitations/redeem": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept an invitation to any email by its code. Code: 409 `already_joined`. Field codes: `wrong_code`, `expired_code` */
        post: operations["redeemInvitationCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/home": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get today's figures for the user's role */
        get: operations["getHome"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/contacts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List contacts by name. `search` matches word prefixes of name, email, employer and phone */
        get: operations["listContacts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a contact */
        get: operations["getContact"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change the given fields of a contact */
        patch: operations["updateContact"];
        trace?: never;
    };
    "/contacts/{id}/do-not-call": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Opt out every number of a contact */
        put: operations["markDoNotCall"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List call-time sessions */
        get: operations["listSessions"];
        put?: never;
        /** Create a call-time session and attach calls to it */
        post: operations["createSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a session with its totals */
        get: operations["getSession"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Edit or reschedule an open session. Its reminders and calendar entry follow */
        patch: operations["updateSession"];
        trace?: never;
    };
    "/sessions/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel an open session and return its open calls to the unassigned list */
        post: operations["cancelSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}/duplicate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Schedule a copy of a session. An omitted field keeps the value of the original */
        post: operations["duplicateSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Make a session active and add the principal's due callbacks to it */
        post: operations["startSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}/finish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark a session as done */
        post: operations["finishSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}/carry-forward": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Finish a session and move its remaining calls to the principal's next one, which is returned */
        post: operations["carrySessionForward"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Register this device for push notifications until the request's auth token is revoked */
        put: operations["savePushToken"];
        post?: never;
        /** Stop push notifications to this device */
        delete: operations["deletePushToken"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notification-settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the user's notification settings */
        get: operations["getNotificationSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change the given notification settings */
        patch: operations["updateNotificationSettings"];
        trace?: never;
    };
    "/campaigns/{id}/calls": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List calls in list order */
        get: operations["listCalls"];
        put?: never;
        /** Add a call for a new or an existing contact. A known number is a 409 `duplicate_phone` */
        post: operations["createCall"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/call-assignments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Move calls to the end of a session, or out of their session */
        post: operations["assignCalls"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a call */
        get: operations["getCall"];
        put?: never;
        post?: never;
        /** Delete a call. Its attempts and pledges are kept */
        delete: operations["deleteCall"];
        options?: never;
        head?: never;
        /** Change the given fields of a call */
        patch: operations["updateCall"];
        trace?: never;
    };
    "/calls/{id}/position": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Reorder a call within its session. No effect if `afterCallId` has left the session */
        put: operations["moveCall"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Undo the deletion of a call */
        post: operations["restoreCall"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls/{id}/dial": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start an attempt. 409 codes: `do_not_call`, `outside_calling_hours`, `caller_id_unverified`, `telephony_unavailable`, `destination_not_allowed`, `phone_unverified`, `caller_busy`, `contact_busy`, `principal_busy`. 429 `rate_limited` */
        post: operations["dialCall"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attempts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an attempt with its live state and result */
        get: operations["getAttempt"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attempts/{id}/hang-up": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End a live attempt */
        post: operations["hangUpAttempt"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attempts/{id}/digits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send keypad digits. Caller only. 409 codes: `call_ended`, `call_not_connected`, `telephony_unavailable` */
        post: operations["sendDigits"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attempts/{id}/mute": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mute the caller at the media server. Caller only. 409 codes: `call_ended`, `telephony_unavailable` */
        put: operations["setCallerMuted"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attempts/{id}/discard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End an attempt without a result. No effect on a saved result */
        post: operations["discardAttempt"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attempts/{id}/result": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save or correct a result. Idempotent; a different result at a stale revision is a 409 `result_conflict` */
        put: operations["saveResult"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts/{id}/attempts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a contact's results, latest first */
        get: operations["listContactAttempts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conferences/{id}/listen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Listen to a live call, muted. Idempotent. 409 codes: `call_ended`, `own_call`, `listener_limit`, `listener_removed`, `audio_unavailable` */
        post: operations["joinConference"];
        /** Stop listening. Idempotent */
        delete: operations["leaveConference"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conferences/{id}/listeners/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a listener, who cannot rejoin this call. Caller only */
        delete: operations["removeListener"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conferences/{id}/disclosure": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Log that the contact was told about `listenerIds`. Caller only. Idempotent */
        post: operations["acknowledgeDisclosure"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attempts/{id}/notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace the shared notes and return the current ones. Idempotent on `clientId` */
        put: operations["uploadNotes"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attempts/{id}/note-history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the notes that another author replaced, latest first */
        get: operations["listNoteHistory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/phone": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the user's verified number, which the `phone` channel rings */
        get: operations["getUserPhone"];
        put?: never;
        post?: never;
        /** Remove the user's number and close their line */
        delete: operations["deleteUserPhone"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/phone/code-call": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Speak a code to `phone`. A verified number stays in force. Codes: 409 `telephony_unavailable`, 502 `code_call_failed`. Field codes: `invalid_phone`, `unsupported_number` */
        post: operations["placePhoneCodeCall"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/phone/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Make the number of the latest code call the user's number. Field codes: `wrong_code`, `expired_code` */
        post: operations["verifyUserPhone"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/line": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the state of the server's call to the user's own phone */
        get: operations["getLine"];
        put?: never;
        post?: never;
        /** Hang up the user's line. A call on it ends as `dropped` */
        delete: operations["closeLine"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/texting": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report why the campaign cannot send texts, if so, and the user's unread replies */
        get: operations["getTextingStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/threads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the threads that have a text, latest first */
        get: operations["listThreads"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls/{id}/thread": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Get the thread with the call's contact, creating an empty one if there is none */
        put: operations["openCallThread"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls/{id}/text": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Queue a text to the call's contact */
        post: operations["sendCallText"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a thread, with the values of its merge fields */
        get: operations["getThread"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{id}/texts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the texts of a thread, latest first */
        get: operations["listTexts"];
        put?: never;
        /** Queue a text in a thread */
        post: operations["sendThreadText"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{id}/texts/{textId}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Queue a failed text again. Any other text is unchanged */
        post: operations["retryText"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark the texts up to a sequence number as read by this user */
        put: operations["markThreadRead"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{id}/opt-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark the thread's number and contact do-not-call */
        put: operations["optOutThread"];
        post?: never;
        /** Lift the staff and import opt-outs of the thread's number and contact. A STOP stays */
        delete: operations["liftThreadOptOut"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/text-templates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List all of the campaign's text templates. A campaign starts with the default ones */
        get: operations["listTextTemplates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/text-templates/{templateId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Create or replace a text template */
        put: operations["saveTextTemplate"];
        post?: never;
        /** Delete a text template */
        delete: operations["deleteTextTemplate"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import contacts and calls from a CSV file. Refusals, with their `details`: 413 `body_too_large` (maxByteCount, byteCount); 422 `too_many_rows` (maxRowCount, rowCount), `too_many_columns` (maxColumnCount, columnCount), `invalid_encoding`, `not_csv`, `invalid_quotes` (row), `no_rows`, `mapping_incomplete` (missingFields) */
        post: operations["createImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/integrations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the connected CRMs */
        get: operations["listIntegrations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/integrations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Check and store a CRM's key. A new key for a connected CRM requeues its failed jobs */
        post: operations["connectIntegration"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/integrations/{integrationId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a CRM's key and its jobs */
        delete: operations["disconnectIntegration"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/sync-jobs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the sync jobs that are not dismissed, newest first */
        get: operations["listSyncJobs"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/sync-jobs/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send every failed or waiting job now, unless its CRM needs a new key */
        post: operations["retrySyncJobs"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/sync-jobs/{jobId}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a failed or waiting job now */
        post: operations["retrySyncJob"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/sync-jobs/{jobId}/dismiss": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel a failed or waiting job */
        post: operations["dismissSyncJob"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/crm-export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a CSV of a CRM's jobs that await export. Changes nothing */
        get: operations["getCrmExport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/crm-export/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark the jobs of an export as done, once the user has the file */
        post: operations["confirmCrmExport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/pairing-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a single-use code for the browser extension. It replaces the user's previous code */
        post: operations["createPairingCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/browsers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the paired browsers, latest first */
        get: operations["listPairedBrowsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/browsers/{browserId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke a paired browser's token */
        delete: operations["revokeBrowser"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/pair-browser": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a pairing code for an extension token */
        post: operations["pairBrowser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/extension/pairing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke the extension token of this request */
        delete: operations["unpairBrowser"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/extension/profile-checks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report whether a profile can be added. Returns no contact data */
        post: operations["checkProfile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/extension/calls": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a call to the inbox. 409: `do_not_call`, or `already_listed` with `details.listedIn` */
        post: operations["addInboxCall"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/voicemails": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List all of a campaign's recordings, latest first */
        get: operations["listVoicemails"];
        put?: never;
        /** Upload a recording. Refusals: 413 `body_too_large`; 422 `not_audio`, `voicemail_too_short`, `voicemail_too_long`; 409 `voicemail_limit` */
        post: operations["createVoicemail"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{id}/voicemails/{voicemailId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a recording */
        delete: operations["deleteVoicemail"];
        options?: never;
        head?: never;
        /** Rename a recording, make it the default, or confirm its identification */
        patch: operations["updateVoicemail"];
        trace?: never;
    };
    "/campaigns/{id}/voicemails/{voicemailId}/audio": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a recording as it was uploaded */
        get: operations["getVoicemailAudio"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/playbacks/{token}/voicemail.wav": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** For the media server: the recording of a drop that is playing. `token` is valid for 60 seconds */
        get: operations["getPlaybackAudio"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts/{id}/voicemail-consent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Record or withdraw a contact's consent to recorded messages */
        put: operations["setVoicemailConsent"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls/{id}/voicemail-drop": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request a drop on a live attempt, or dial with it requested. 409 codes, in the order of the checks: `voicemail_unavailable`, `call_ended`, `voicemail_already_played`, `do_not_call`, `outside_voicemail_hours`, `voicemail_missing`, `voicemail_too_long`, `identification_unconfirmed`, `consent_missing`, `machine_not_detected`, `beep_not_detected`, `speech_detected`, `beep_expired`. Also `voicemail_unplayable` and those of a dial */
        post: operations["requestVoicemailDrop"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attempts/{id}/voicemail-drop": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Withdraw a drop that waits for the beep. Caller only */
        delete: operations["cancelVoicemailDrop"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attempts/{id}/detach": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Leave a call with an active drop; the server saves its result. Caller only. 409 codes: `call_ended`, `voicemail_not_requested`, `machine_not_detected` */
        post: operations["detachCaller"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Health: {
            /** @enum {string} */
            status: "ok";
        };
        Error: {
            error: {
                code: string;
                message: string;
                fields?: {
                    [key: string]: string;
                };
                details?: {
                    [key: string]: unknown;
                };
            };
        };
        Capabilities: {
            hasTelephony: boolean;
            /** @description GET /campaigns/{id}/texting gives the reason for one campaign */
            hasTexting: boolean;
            /** @enum {string|null} */
            voicemailUnavailableReason: "no_telephony" | "no_base_url" | null;
        };
        SignUpInput: {
            displayName: string;
            /** Format: email */
            email: string;
            password: string;
        };
        Credentials: {
            token: string;
            user: components["schemas"]["User"];
        };
        User: {
            /** Format: uuid */
            id: string;
            email: string;
            displayName: string;
        };
        VerifyEmailInput: {
            /** Format: email */
            email: string;
            code: string;
            password: string;
        };
        SignInInput: {
            /** Format: email */
            email: string;
            password: string;
        };
        PasswordResetRequest: {
            /** Format: email */
            email: string;
        };
        PasswordResetInput: {
            /** Format: email */
            email: string;
            code: string;
            password: string;
        };
        UserPatch: {
            displayName: string;
        };
        PasswordChangeInput: {
            currentPassword: string;
            newPassword: string;
        };
        AccountDeletionInput: {
            currentPassword: string;
        };
        CampaignPage: {
            items: components["schemas"]["Campaign"][];
            nextCursor: string | null;
        };
        Campaign: {
            /** Format: uuid */
            id: string;
            name: string;
            timeZone: string;
            country: string;
            callerIdE164: string;
            callerIdVerified: boolean;
            donationUrl: string | null;
            /** Format: uuid */
            ownerId: string;
            /** @enum {string} */
            role: "owner" | "principal" | "staff";
        };
        CampaignInput: {
            name: string;
            timeZone: string;
            callerIdE164: string;
            /** @default US */
            country: string;
        };
        CampaignPatch: {
            name?: string;
            timeZone?: string;
            donationUrl?: string | null;
        };
        CampaignDeletionInput: {
            name: string;
        };
        MemberPage: {
            items: components["schemas"]["Member"][];
            nextCursor: string | null;
        };
        Member: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            /** @enum {string} */
            role: "owner" | "principal" | "staff";
        };
        CodeCallInput: {
            callerIdE164?: string;
        };
        CallerIdCodeInput: {
            code: string;
        };
        Team: {
            members: components["schemas"]["TeamMember"][];
            invitations: components["schemas"]["Invitation"][];
        };
        TeamMember: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            email: string;
            /** @enum {string} */
            role: "owner" | "principal" | "staff";
            openSessionCount: number;
            openCallCount: number;
            isOnCall: boolean;
        };
        Invitation: {
            /** Format: uuid */
            id: string;
            email: string;
            /** @enum {string} */
            role: "principal" | "staff";
            /** Format: date-time */
            expiresAt: string;
            isExpired: boolean;
        };
        MemberPatch: {
            /** @enum {string} */
            role: "principal" | "staff";
        };
        OwnerInput: {
            /** Format: uuid */
            userId: string;
            /** @enum {string} */
            formerOwnerRole: "principal" | "staff";
        };
        InvitationInput: {
            /** Format: email */
            email: string;
            /** @enum {string} */
            role: "principal" | "staff";
        };
        ReceivedInvitationPage: {
            items: components["schemas"]["ReceivedInvitation"][];
            nextCursor: string | null;
        };
        ReceivedInvitation: {
            /** Format: uuid */
            id: string;
            email: string;
            /** @enum {string} */
            role: "principal" | "staff";
            /** Format: date-time */
            expiresAt: string;
            campaignName: string;
            inviterName: string | null;
        };
        InvitationCodeInput: {
            code: string;
        };
        Home: {
            /**
             * Format: date
             * @description Today in the campaign's time zone
             */
            date: string;
            hasCalls: boolean;
            /** @description The user's connected attempt that has no result */
            unfinishedAttempt: components["schemas"]["Attempt"] | null;
            /** @description The user's own figures. For an owner, present if they have a session or the campaign has no principal */
            principal: {
                /** Format: uuid */
                nextSessionId: string | null;
                queueCount: number;
                pledgedTodayCents: number;
                raisedTodayCents: number;
            } | null;
            /** @description The campaign's figures, for the owner and staff */
            staff: {
                liveCalls: components["schemas"]["LiveCall"][];
                unassignedCallCount: number;
                syncErrorCount: number;
                awaitingExportCount: number;
                /** @description Included in `unassignedCallCount` */
                inboxCallCount: number;
                pledgedTodayCents: number;
                raisedTodayCents: number;
            } | null;
        };
        Attempt: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            campaignId: string;
            /** Format: uuid */
            callId: string;
            /** Format: uuid */
            contactId: string;
            /** Format: uuid */
            sessionId: string | null;
            /** Format: uuid */
            principalId: string | null;
            /**
             * Format: uuid
             * @description The user who dialed or logged the call
             */
            callerId: string | null;
            callerName: string | null;
            /** @enum {string} */
            channel: "app" | "phone" | "device" | "logged";
            e164: string | null;
            /** @enum {string} */
            state: "connecting" | "ringing" | "connected" | "ended" | "failed";
            /** @enum {string|null} */
            endReason: "caller_hangup" | "contact_hangup" | "no_answer" | "busy" | "invalid_number" | "error" | "dropped" | null;
            isMachineDetected: boolean;
            /** Format: date-time */
            startedAt: string;
            /** Format: date-time */
            connectedAt: string | null;
            /** Format: date-time */
            endedAt: string | null;
            durationSec: number;
            /** @enum {string|null} */
            outcome: "pledged" | "declined" | "callback" | "no_answer" | "voicemail" | "wrong_number" | "refused" | null;
            /** Format: uuid */
            pledgeId: string | null;
            pledgeCents: number | null;
            /** Format: date */
            pledgeDate: string | null;
            isPaid: boolean;
            /** Format: date-time */
            callbackAt: string | null;
            notes: string;
            /** @description Rises with each change of `notes` */
            notesVersion: number;
            /** @description 0 until a result is saved */
            revision: number;
            /**
             * Format: uuid
             * @description Equal to `id`
             */
            conferenceId: string;
            /** @description Muted at the media server */
            isCallerMuted: boolean;
            /** @description Every user who listened */
            listenerIds: string[];
            /** @description The current listeners. Empty once the call has ended */
            listeners: components["schemas"]["Listener"][];
            /** Format: uuid */
            voicemailId: string | null;
            voicemailDrop: components["schemas"]["VoicemailDrop"] | null;
        };
        Listener: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            /**
             * Format: date-time
             * @description When the caller acknowledged the disclosure prompt
             */
            disclosedAt: string | null;
            /** @description The caller must be prompted to tell the contact */
            isDisclosureRequired: boolean;
        };
        VoicemailDrop: {
            /** @enum {string} */
            state: "requested" | "playing" | "played" | "interrupted" | "cancelled" | "refused" | "failed";
            /** @description An error code of the drop request, `caller_spoke`, `caller_cancelled` or `playback_failed` */
            reason: string | null;
            /** @description The caller has left, and the server saves the result */
            isDetached: boolean;
            /** Format: date-time */
            playbackStartedAt: string | null;
            log: {
                /** Format: date-time */
                at: string;
                /** @enum {string} */
                decision: "requested" | "playing" | "played" | "interrupted" | "cancelled" | "refused" | "failed" | "detached";
                reason: string | null;
            }[];
        };
        LiveCall: {
            /** Format: uuid */
            attemptId: string;
            /** Format: uuid */
            callId: string;
            /** Format: uuid */
            sessionId: string | null;
            contactName: string;
            callerName: string | null;
            askCents: number | null;
            /** Format: date-time */
            connectedAt: string | null;
            /** Format: uuid */
            callerId: string | null;
            /** Format: uuid */
            principalId: string | null;
            /** Format: uuid */
            contactId: string;
            /** @enum {string} */
            state: "connecting" | "ringing" | "connected" | "ended" | "failed";
            /** @enum {string} */
            channel: "app" | "phone" | "device" | "logged";
            listenerCount: number;
        };
        ContactPage: {
            items: components["schemas"]["Contact"][];
            nextCursor: string | null;
        };
        Contact: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            campaignId: string;
            firstName: string;
            lastName: string;
            phones: components["schemas"]["Phone"][];
            email: string | null;
            employer: string | null;
            occupation: string | null;
            city: string | null;
            state: string | null;
            timeZone: string | null;
            historyText: string | null;
            externalRefs: {
                /** @enum {string} */
                system: "ngp8" | "ngp7" | "campaigndeputy";
                externalId: string;
            }[];
            hasVoicemailConsent: boolean;
            doNotCall: boolean;
            openPledge: {
                /** Format: uuid */
                id: string;
                amountCents: number;
                balanceCents: number;
                /** Format: date */
                dueDate: string;
            } | null;
            lastResult: components["schemas"]["ResultSummary"] | null;
        };
        Phone: {
            label: string;
            e164: string;
            extension: string | null;
            isWrongNumber: boolean;
            /** @description Calling hours must hold in each of these zones */
            timeZones: string[];
        };
        ResultSummary: {
            /** Format: uuid */
            attemptId: string;
            /** @enum {string} */
            outcome: "pledged" | "declined" | "callback" | "no_answer" | "voicemail" | "wrong_number" | "refused";
            pledgeCents: number | null;
            /** @description The result created a pledge, as opposed to updating an earlier one */
            isNewPledge: boolean;
            notes: string;
            /** Format: date-time */
            startedAt: string;
        };
        ContactPatch: {
            firstName?: string;
            lastName?: string;
            phones?: components["schemas"]["PhoneInput"][];
            /** Format: email */
            email?: string | null;
            employer?: string | null;
            occupation?: string | null;
            city?: string | null;
            state?: string | null;
            timeZone?: string | null;
            historyText?: string | null;
        };
        PhoneInput: {
            /** @default Phone */
            label: string;
            /** @description Any common spelling; normalized by the server */
            e164: string;
            extension?: string | null;
            /** @description If omitted, the stored flag of this number is kept */
            isWrongNumber?: boolean;
        };
        SessionPage: {
            items: components["schemas"]["Session"][];
            nextCursor: string | null;
        };
        Session: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            campaignId: string;
            title: string;
            /** Format: uuid */
            principalId: string | null;
            principalName: string | null;
            /** Format: date-time */
            startAt: string;
            durationMin: number;
            reminderOffsetsMin: number[];
            /** @enum {string} */
            status: "scheduled" | "active" | "done" | "cancelled";
            callCount: number;
            /** @description Calls with at least one result */
            calledCount: number;
            /** @description Pending calls, without do-not-call contacts */
            pendingCount: number;
            pendingAskCents: number;
            attemptCount: number;
            /** @description Results with the outcome pledged, declined or callback */
            conversationCount: number;
            talkSec: number;
            pledgeCount: number;
            pledgedCents: number;
        };
        SessionInput: {
            /**
             * Format: uuid
             * @description Makes the request idempotent
             */
            id?: string;
            title: string;
            /**
             * Format: uuid
             * @description Default: the user; for staff, the campaign's first principal
             */
            principalId?: string;
            /**
             * Format: date-time
             * @description If omitted, the session is active and starts now
             */
            startAt?: string;
            /** @default 60 */
            durationMin: number;
            /**
             * @description Minutes before `startAt`. Stored without duplicates, largest first
             * @default [
             *       60,
             *       10
             *     ]
             */
            reminderOffsetsMin: number[];
            /** @default [] */
            callIds: string[];
        };
        SessionPatch: {
            title?: string;
            /**
             * Format: uuid
             * @description The session's calls move to this principal
             */
            principalId?: string;
            /**
             * Format: date-time
             * @description Can change only while the session is scheduled
             */
            startAt?: string;
            durationMin?: number;
            /** @description Minutes before `startAt`. Stored without duplicates, largest first */
            reminderOffsetsMin?: number[];
            /** @description Calls to append to the session */
            callIds?: string[];
        };
        SessionDuplicate: {
            title?: string;
            /**
             * Format: uuid
             * @description The session's calls move to this principal
             */
            principalId?: string;
            /** Format: date-time */
            startAt: string;
            durationMin?: number;
            /** @description Minutes before `startAt`. Stored without duplicates, largest first */
            reminderOffsetsMin?: number[];
            /** @description Calls to append to the session */
            callIds?: string[];
            /**
             * Format: uuid
             * @description Makes the request idempotent
             */
            id?: string;
            /**
             * @description Adds a new pending call for each contact in the list
             * @default true
             */
            isListCopied: boolean;
        };
        PushToken: {
            /** @description The APNs or FCM device token */
            token: string;
            /** @enum {string} */
            platform: "ios" | "android";
        };
        NotificationSettings: {
            /** @description If false, no reminder is sent on any channel */
            isReminderEnabled: boolean;
            /** @description Email a reminder that was pushed to no device */
            isReminderEmailEnabled: boolean;
            /** @description Email a calendar entry when a session changes */
            isCalendarEmailEnabled: boolean;
            /** @description Push a notification when a text arrives */
            isTextReplyEnabled: boolean;
        };
        NotificationSettingsPatch: {
            /** @description If false, no reminder is sent on any channel */
            isReminderEnabled?: boolean;
            /** @description Email a reminder that was pushed to no device */
            isReminderEmailEnabled?: boolean;
            /** @description Email a calendar entry when a session changes */
            isCalendarEmailEnabled?: boolean;
            /** @description Push a notification when a text arrives */
            isTextReplyEnabled?: boolean;
        };
        CallPage: {
            items: components["schemas"]["Call"][];
            nextCursor: string | null;
        };
        Call: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            campaignId: string;
            /** Format: uuid */
            sessionId: string | null;
            /** Format: uuid */
            principalId: string | null;
            /** Format: uuid */
            contactId: string;
            /** @description Sort key within a list; not consecutive */
            position: number;
            askCents: number | null;
            /** @enum {string} */
            priority: "high" | "normal" | "low";
            prepNotes: string;
            /** @enum {string} */
            status: "pending" | "in_progress" | "completed" | "skipped" | "voicemail_left" | "failed";
            /** @description Number of attempts with a result */
            attempts: number;
            /** Format: date-time */
            callbackAt: string | null;
            /** @enum {string} */
            source: "manual" | "csv" | "extension";
            /** Format: date-time */
            updatedAt: string;
            lastResult: components["schemas"]["ResultSummary"] | null;
            contact: components["schemas"]["Contact"];
        };
        CallInput: {
            /**
             * Format: uuid
             * @description Makes the request idempotent
             */
            id?: string;
            /** Format: uuid */
            sessionId?: string | null;
            /** Format: uuid */
            contactId?: string;
            contact?: components["schemas"]["ContactInput"];
            isDuplicatePhoneAllowed?: boolean;
            askCents?: number | null;
            /** @enum {string} */
            priority?: "high" | "normal" | "low";
            prepNotes?: string;
        };
        ContactInput: {
            firstName: string;
            lastName: string;
            phones: components["schemas"]["PhoneInput"][];
            /** Format: email */
            email?: string | null;
            employer?: string | null;
            occupation?: string | null;
            city?: string | null;
            state?: string | null;
            timeZone?: string | null;
            historyText?: string | null;
        };
        CallAssignment: {
            callIds: string[];
            /** Format: uuid */
            sessionId: string | null;
        };
        CallPatch: {
            askCents?: number | null;
            /** @enum {string} */
            priority?: "high" | "normal" | "low";
            prepNotes?: string;
            /**
             * @description Skips a pending call or reverts a skip. Ignored for a call in any other status
             * @enum {string}
             */
            status?: "skipped" | "pending";
        };
        CallMove: {
            position: number;
            /** @description If true, every position changed */
            isListRenumbered: boolean;
        };
        CallPosition: {
            /**
             * Format: uuid
             * @description null moves the call to the top
             */
            afterCallId: string | null;
        };
        Dial: {
            attempt: components["schemas"]["Attempt"];
            /** @description Passed unchanged to the app's audio adapter */
            audio: {
                [key: string]: unknown;
            } | null;
        };
        DialInput: {
            /**
             * Format: uuid
             * @description Makes the request idempotent
             */
            attemptId?: string;
            /** @description Default: the contact's first number that is not flagged as wrong */
            e164?: string;
            /**
             * @default app
             * @enum {string}
             */
            channel: "app" | "phone" | "device";
            /** @default false */
            isOutsideHoursConfirmed: boolean;
        };
        DigitsInput: {
            digits: string;
        };
        MuteInput: {
            isMuted: boolean;
        };
        SavedResult: {
            attempt: components["schemas"]["Attempt"];
            /** @description null if the call was deleted or reassigned */
            call: components["schemas"]["Call"] | null;
        };
        ResultInput: {
            /** Format: uuid */
            callId: string;
            /** @enum {string} */
            outcome: "pledged" | "declined" | "callback" | "no_answer" | "voicemail" | "wrong_number" | "refused";
            /** @default 1 */
            revision: number;
            /** @description With `pledgeId`, the pledge's new total */
            pledgeCents?: number | null;
            /**
             * Format: date
             * @description When the donor expects to pay. Default: the day of the call
             */
            pledgeDate?: string | null;
            /**
             * Format: uuid
             * @description An open pledge to update instead of creating one
             */
            pledgeId?: string | null;
            /**
             * @description The donor gave on the call
             * @default false
             */
            isPaid: boolean;
            /** Format: date-time */
            callbackAt?: string | null;
            /** @description If omitted, the stored notes are kept */
            notes?: string;
            /**
             * Format: date-time
             * @description For a call that was not dialed. Default: now
             */
            startedAt?: string;
            /** @description For a call on the `device` or `logged` channel */
            durationSec?: number;
            /** @description For a call that was not dialed */
            e164?: string | null;
        };
        AttemptPage: {
            items: components["schemas"]["Attempt"][];
            nextCursor: string | null;
        };
        Listen: {
            attempt: components["schemas"]["Attempt"];
            /** @description Passed unchanged to the app's audio adapter */
            audio: {
                [key: string]: unknown;
            } | null;
        };
        DisclosureInput: {
            /** @description The listeners that the prompt named */
            listenerIds: string[];
        };
        SharedNotes: {
            /** Format: uuid */
            attemptId: string;
            text: string;
            notesVersion: number;
            /** Format: uuid */
            authorId: string | null;
            authorName: string | null;
        };
        NotesInput: {
            text: string;
            /**
             * Format: uuid
             * @description New for each text. A repeated id changes nothing
             */
            clientId: string;
        };
        NoteHistoryPage: {
            items: components["schemas"]["NoteSnapshot"][];
            nextCursor: string | null;
        };
        NoteSnapshot: {
            /** Format: uuid */
            id: string;
            text: string;
            notesVersion: number;
            /** Format: uuid */
            authorId: string | null;
            authorName: string | null;
            /** Format: date-time */
            replacedAt: string;
        };
        UserPhone: {
            /** @description null until a number is verified */
            e164: string | null;
        };
        PhoneCodeCallInput: {
            phone: string;
            /**
             * @description For a number without a country code
             * @default US
             */
            country: string;
        };
        PhoneCodeInput: {
            code: string;
        };
        Line: {
            /** @description The user's phone is connected, so the next call does not ring it */
            isOpen: boolean;
        };
        TextingStatus: {
            unavailableReason: ("texting_unavailable" | "caller_id_unverified" | "number_not_routed") | null;
            unreadCount: number;
        };
        ThreadPage: {
            items: components["schemas"]["ThreadSummary"][];
            nextCursor: string | null;
        };
        ThreadSummary: {
            /** Format: uuid */
            id: string;
            e164: string;
            /** @description Null for an unknown number */
            contact: {
                /** Format: uuid */
                id: string;
                firstName: string;
                lastName: string;
            } | null;
            /** @description Empty unless the thread is do-not-call */
            optOutSources: ("stop" | "staff" | "import")[];
            /** @description The replies that this user has not read */
            unreadCount: number;
            lastText: components["schemas"]["TextMessage"];
        };
        TextMessage: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            threadId: string;
            /** Format: uuid */
            contactId: string | null;
            sequence: number;
            /** @enum {string} */
            direction: "out" | "in";
            body: string;
            /** @enum {string} */
            status: "queued" | "sent" | "delivered" | "failed";
            failureReason: ("rejected" | "opted_out" | "sender_changed" | "expired" | "unconfirmed") | null;
            /** Format: uuid */
            senderId: string | null;
            senderName: string | null;
            isAutomatic: boolean;
            providerId: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            sentAt: string | null;
        };
        Thread: {
            /** Format: uuid */
            id: string;
            e164: string;
            /** @description Null for an unknown number */
            contact: {
                /** Format: uuid */
                id: string;
                firstName: string;
                lastName: string;
            } | null;
            /** @description Empty unless the thread is do-not-call */
            optOutSources: ("stop" | "staff" | "import")[];
            /** @description The replies that this user has not read */
            unreadCount: number;
            /**
             * Format: uuid
             * @description The call that supplies mergeValues
             */
            callId: string | null;
            lastResult: components["schemas"]["ResultSummary"] | null;
            timeZones: string[];
            mergeValues: {
                first_name: string | null;
                ask: string | null;
                pledge: string | null;
                principal_name: string | null;
                donate_link: string | null;
            };
            /** @description The line that is appended until a first text has been sent */
            optOutFooter: string | null;
        };
        ThreadInput: {
            /** @description A number of the contact. By default, the first mobile one */
            e164?: string;
        };
        CallTextInput: {
            /**
             * Format: uuid
             * @description A repeated id returns the stored text and sends nothing
             */
            id?: string;
            /** @description May contain merge fields, such as {first_name} */
            body: string;
            /** @default false */
            isOutsideHoursConfirmed: boolean;
            /** @description A number of the contact. By default, the first mobile one */
            e164?: string;
        };
        TextMessagePage: {
            items: components["schemas"]["TextMessage"][];
            nextCursor: string | null;
        };
        TextInput: {
            /**
             * Format: uuid
             * @description A repeated id returns the stored text and sends nothing
             */
            id?: string;
            /** @description May contain merge fields, such as {first_name} */
            body: string;
            /** @default false */
            isOutsideHoursConfirmed: boolean;
        };
        TextRetryInput: {
            /** @default false */
            isOutsideHoursConfirmed: boolean;
        };
        ThreadReadInput: {
            /** @description Of the last text that the user has seen */
            sequence: number;
        };
        TextTemplatePage: {
            items: components["schemas"]["TextTemplate"][];
            nextCursor: string | null;
        };
        TextTemplate: {
            /** Format: uuid */
            id: string;
            name: string;
            body: string;
            /**
             * @description Result offers `thanks` after a pledge and `missed_call` after no answer or a voicemail
             * @enum {string}
             */
            purpose: "general" | "thanks" | "missed_call";
        };
        TextTemplateInput: {
            name: string;
            body: string;
            /**
             * @description Result offers `thanks` after a pledge and `missed_call` after no answer or a voicemail
             * @default general
             * @enum {string}
             */
            purpose: "general" | "thanks" | "missed_call";
        };
        ImportBatch: {
            /**
             * Format: uuid
             * @description null for a dry run
             */
            id: string | null;
            fileName: string;
            /** Format: uuid */
            sessionId: string | null;
            /** @description Without title, header and empty rows */
            rowsTotal: number;
            /** @description `newCount` + `updatedCount` */
            rowsOk: number;
            /** @description Rows that create a contact */
            newCount: number;
            /** @description Rows that match a stored contact or an earlier row */
            updatedCount: number;
            skippedCount: number;
            /** @description One for each skipped row */
            errors: components["schemas"]["ImportIssue"][];
            /** @description About rows that are imported */
            warnings: components["schemas"]["ImportIssue"][];
            columns: components["schemas"]["ImportColumn"][];
            /** @description Required fields without a column. If there is one, all rows are skipped and `errors` is empty */
            missingFields: ("firstName" | "lastName" | "phone")[];
            /** @description The first 5 rows */
            previewRows: components["schemas"]["ImportPreviewRow"][];
            nameConflicts: components["schemas"]["ImportNameConflict"][];
            /** @description The pending calls of the rows, in file order. Empty for a dry run */
            callIds: string[];
        };
        ImportIssue: {
            /** @description The row number that a spreadsheet shows */
            row: number;
            /** @description The name in the row; can be empty */
            name: string;
            code: string;
            field: components["schemas"]["ImportField"] | null;
            /** @description Text for the user */
            reason: string;
        };
        /** @enum {string} */
        ImportField: "firstName" | "lastName" | "fullName" | "phone" | "phoneLabel" | "phoneExtension" | "email" | "employer" | "occupation" | "city" | "state" | "timeZone" | "historyText" | "ask" | "priority" | "prepNotes" | "extraNotes" | "doNotCall" | "voicemailConsent" | "ngp8Id" | "ngp7Id" | "campaignDeputyId";
        ImportColumn: {
            index: number;
            /** @description "Column 3" if the file gives none */
            header: string;
            field: components["schemas"]["ImportField"] | null;
        };
        ImportPreviewRow: {
            /** @description The row number that a spreadsheet shows */
            row: number;
            /** @description One for each column */
            cells: string[];
            values: components["schemas"]["ImportValues"];
            /** @enum {string} */
            action: "new" | "updated" | "skipped";
        };
        ImportValues: {
            firstName: string | null;
            lastName: string | null;
            phones: {
                label: string;
                e164: string;
                extension: string | null;
            }[];
            email: string | null;
            employer: string | null;
            occupation: string | null;
            city: string | null;
            state: string | null;
            timeZone: string | null;
            historyText: string | null;
            externalRefs: {
                /** @enum {string} */
                system: "ngp8" | "ngp7" | "campaigndeputy";
                externalId: string;
            }[];
            doNotCall: boolean;
            hasVoicemailConsent: boolean | null;
            askCents: number | null;
            /** @enum {string|null} */
            priority: "high" | "normal" | "low" | null;
            prepNotes: string | null;
        };
        ImportNameConflict: {
            /** @description The row number that a spreadsheet shows */
            row: number;
            name: string;
            e164: string;
            existingName: string;
            /** @description The earlier row with `existingName`; null for a stored contact */
            existingRow: number | null;
            /** @enum {string} */
            resolution: "update" | "separate";
        };
        ImportInput: {
            /** Format: binary */
            file: string;
            /** @description JSON array with an ImportField, or null to ignore the column, at each column index. Several columns can have the same field. Default: the suggested mapping */
            mapping?: string;
            /**
             * Format: uuid
             * @description If omitted, the calls are in no session
             */
            sessionId?: string;
            /**
             * @description `true` reports the result and stores nothing
             * @enum {string}
             */
            dryRun?: "true" | "false";
            /**
             * @description For rows whose phone belongs to a different name. Default: `update`
             * @enum {string}
             */
            conflictResolution?: "update" | "separate";
            /** @description JSON object that overrides `conflictResolution` by row number: `{"7":"separate"}` */
            rowResolutions?: string;
        };
        IntegrationList: {
            /** @description False if the server has no CRM_ENCRYPTION_KEY */
            isAvailable: boolean;
            items: components["schemas"]["Integration"][];
        };
        Integration: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            system: "ngp8" | "ngp7" | "campaigndeputy";
            /** @enum {string} */
            status: "ok" | "invalid";
            accountName: string | null;
            /** Format: date-time */
            connectedAt: string;
            /** Format: date-time */
            lastSyncedAt: string | null;
            /** @description Jobs that are queued or sending */
            pendingCount: number;
            errorCount: number;
            awaitingExportCount: number;
        };
        IntegrationInput: {
            /** Format: uuid */
            campaignId: string;
            /** @enum {string} */
            system: "ngp8" | "ngp7" | "campaigndeputy";
            apiKey: string;
            /** @description Required for ngp8 */
            applicationName?: string;
        };
        SyncJobPage: {
            items: components["schemas"]["SyncJob"][];
            nextCursor: string | null;
        };
        SyncJob: {
            /** Format: uuid */
            id: string;
            /** @description Rises in the order of creation */
            position: number;
            /** Format: uuid */
            attemptId: string | null;
            /** Format: uuid */
            contactId: string;
            contactName: string;
            /** @enum {string} */
            target: "ngp8" | "ngp7" | "campaigndeputy";
            /** @enum {string} */
            kind: "result" | "correction" | "notes" | "do_not_call";
            /** @enum {string|null} */
            outcome: "pledged" | "declined" | "callback" | "no_answer" | "voicemail" | "wrong_number" | "refused" | null;
            pledgeCents: number | null;
            /** @enum {string} */
            state: "queued" | "sending" | "done" | "error" | "awaiting_export" | "dismissed";
            /** @description The number of retries that have failed */
            tries: number;
            /** @enum {string|null} */
            lastError: "key_rejected" | "not_permitted" | "rejected" | "result_code_missing" | "timeout" | "unreachable" | "unavailable" | "rate_limited" | "person_pending" | "internal_error" | null;
            /** @description The CRM's explanation, or the missing result code */
            errorDetail: string | null;
            /** Format: date-time */
            nextRunAt: string | null;
            /** @description An earlier job of the contact has failed and must be sent first */
            isBlocked: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            finishedAt: string | null;
        };
        CrmExport: {
            fileName: string;
            text: string;
            jobIds: string[];
        };
        CrmExportConfirmation: {
            jobIds: string[];
        };
        PairingCode: {
            code: string;
            expiresInSec: number;
            /**
             * Format: uuid
             * @description The id of the browser that redeems this code
             */
            browserId: string;
        };
        PairedBrowserList: {
            items: components["schemas"]["PairedBrowser"][];
        };
        PairedBrowser: {
            /** Format: uuid */
            id: string;
            name: string;
            userName: string;
            /** Format: date-time */
            pairedAt: string;
            /** Format: date-time */
            lastAddedAt: string | null;
        };
        Pairing: {
            token: string;
            campaignName: string;
        };
        PairingInput: {
            code: string;
            name: string;
        };
        ProfileStatus: {
            campaignName: string;
            /** @description The profile, the matching contact or the CRM has a number */
            hasPhone: boolean;
            /** @description The CRM has this id under the same name */
            hasCrmDetails: boolean;
            isDoNotCall: boolean;
            /** @enum {string|null} */
            listedIn: "inbox" | "session" | "unassigned" | null;
        };
        Profile: {
            firstName: string;
            lastName: string;
            phones: components["schemas"]["PhoneInput"][];
            externalRef?: {
                /** @enum {string} */
                system: "ngp8" | "ngp7";
                externalId: string;
            } | null;
        };
        InboxCallInput: {
            firstName: string;
            lastName: string;
            phones: components["schemas"]["PhoneInput"][];
            externalRef?: {
                /** @enum {string} */
                system: "ngp8" | "ngp7";
                externalId: string;
            } | null;
            /** Format: email */
            email?: string | null;
            employer?: string | null;
            askCents?: number | null;
            prepNotes?: string;
            /** @description Adds the call although one is open outside the inbox */
            isRepeatAllowed?: boolean;
        };
        VoicemailPage: {
            items: components["schemas"]["Voicemail"][];
            nextCursor: string | null;
        };
        Voicemail: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            campaignId: string;
            name: string;
            /** @description Relative to the API's address. Needs the bearer token */
            audioUrl: string;
            contentType: string;
            /** @description Measured by the server and rounded up */
            durationSec: number;
            isDefault: boolean;
            /** @description The recording names the campaign first and gives a call-back number */
            isIdentificationConfirmed: boolean;
            creatorName: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        VoicemailInput: {
            /**
             * Format: uuid
             * @description Makes the request idempotent
             */
            id?: string;
            /** Format: binary */
            file: string;
            name: string;
            /**
             * @description The recording names the campaign first and gives a call-back number
             * @default false
             */
            isIdentificationConfirmed: string;
            /**
             * @description A campaign's first recording is always the default
             * @default false
             */
            isDefault: string;
        };
        VoicemailPatch: {
            name?: string;
            /** @enum {boolean} */
            isDefault?: true;
            isIdentificationConfirmed?: boolean;
        };
        VoicemailConsentInput: {
            hasConsent: boolean;
        };
        VoicemailDropInput: {
            /**
             * Format: uuid
             * @description The caller's live attempt, or the id of the attempt to dial
             */
            attemptId?: string;
            /**
             * Format: uuid
             * @description Default: the campaign's default recording
             */
            voicemailId?: string;
            /** @description Default: the contact's first number that is not flagged as wrong */
            e164?: string;
            /**
             * @default app
             * @enum {string}
             */
            channel: "app" | "phone";
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getCapabilities: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Capabilities"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpInput"];
            };
        };
        responses: {
            /** @description Success */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    verifyEmail: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyEmailInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Credentials"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Credentials"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description Success */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    resetPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Credentials"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserPatch"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChangeInput"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountDeletionInput"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listCampaigns: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CampaignInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CampaignPatch"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CampaignDeletionInput"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listMembers: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    placeCodeCall: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeCallInput"];
            };
        };
        responses: {
            /** @description Success */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    verifyCallerId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CallerIdCodeInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getTeam: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Team"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    removeMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    changeMemberRole: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MemberPatch"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    leaveCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    transferOwnership: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OwnerInput"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InvitationInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    resendInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                invitationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    revokeInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                invitationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listReceivedInvitations: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReceivedInvitationPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    acceptInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    declineInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    redeemInvitationCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InvitationCodeInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Campaign"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getHome: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Home"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listContacts: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContactPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getContact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Contact"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateContact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ContactPatch"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Contact"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    markDoNotCall: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listSessions: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                /** @description `open`: scheduled and active, earliest first. `past`: done and cancelled, latest first. `all`: earliest first */
                period?: "open" | "past" | "all";
                /** @description Inclusive lower bound of `startAt` */
                startFrom?: string;
                /** @description Exclusive upper bound of `startAt` */
                startBefore?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionPatch"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    cancelSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    duplicateSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionDuplicate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    startSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    finishSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    carrySessionForward: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    savePushToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushToken"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deletePushToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getNotificationSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettings"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateNotificationSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationSettingsPatch"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettings"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listCalls: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                /** @description `none` selects the pending and skipped calls that are in no session, and `inbox` those from the extension */
                sessionId?: string | ("none" | "inbox");
                /** @description Comma-separated contact ids */
                contactIds?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CallPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createCall: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CallInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Call"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    assignCalls: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CallAssignment"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getCall: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Call"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteCall: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateCall: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CallPatch"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Call"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    moveCall: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CallPosition"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CallMove"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    restoreCall: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Call"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    dialCall: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DialInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Dial"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getAttempt: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attempt"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    hangUpAttempt: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attempt"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    sendDigits: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DigitsInput"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    setCallerMuted: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MuteInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attempt"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    discardAttempt: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    saveResult: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResultInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listContactAttempts: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                /** @description Also list ended attempts with notes but no result */
                includeUnsaved?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AttemptPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    joinConference: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Listen"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    leaveConference: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    removeListener: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attempt"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    acknowledgeDisclosure: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DisclosureInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attempt"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    uploadNotes: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotesInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SharedNotes"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listNoteHistory: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoteHistoryPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getUserPhone: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserPhone"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteUserPhone: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    placePhoneCodeCall: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PhoneCodeCallInput"];
            };
        };
        responses: {
            /** @description Success */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    verifyUserPhone: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PhoneCodeInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserPhone"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getLine: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Line"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    closeLine: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getTextingStatus: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TextingStatus"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listThreads: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThreadPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    openCallThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ThreadInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Thread"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    sendCallText: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CallTextInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TextMessage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Thread"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listTexts: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TextMessagePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    sendThreadText: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TextInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TextMessage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    retryText: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                textId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TextRetryInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TextMessage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    markThreadRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ThreadReadInput"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    optOutThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Thread"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    liftThreadOptOut: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Thread"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listTextTemplates: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TextTemplatePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    saveTextTemplate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                templateId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TextTemplateInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TextTemplate"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteTextTemplate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                templateId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["ImportInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportBatch"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listIntegrations: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IntegrationList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    connectIntegration: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["IntegrationInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Integration"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    disconnectIntegration: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                integrationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listSyncJobs: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                /** @description `pending` includes `awaiting_export` */
                group?: "error" | "pending" | "done";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncJobPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    retrySyncJobs: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    retrySyncJob: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                jobId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    dismissSyncJob: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                jobId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getCrmExport: {
        parameters: {
            query: {
                system: "ngp8" | "ngp7" | "campaigndeputy";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CrmExport"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    confirmCrmExport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CrmExportConfirmation"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createPairingCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PairingCode"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listPairedBrowsers: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PairedBrowserList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    revokeBrowser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                browserId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    pairBrowser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PairingInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Pairing"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    unpairBrowser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    checkProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Profile"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProfileStatus"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    addInboxCall: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InboxCallInput"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listVoicemails: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VoicemailPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createVoicemail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["VoicemailInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Voicemail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteVoicemail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                voicemailId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateVoicemail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                voicemailId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VoicemailPatch"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Voicemail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getVoicemailAudio: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                voicemailId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "audio/*": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getPlaybackAudio: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "audio/wav": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    setVoicemailConsent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VoicemailConsentInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Contact"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    requestVoicemailDrop: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VoicemailDropInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Dial"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    cancelVoicemailDrop: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attempt"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    detachCaller: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attempt"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
}
