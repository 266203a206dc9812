// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/api/families/{familyId}/access-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listAccessRequests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/access-grants/{accessGrantId}/decision": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["decideAccessGrant"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getAccount"];
        put?: never;
        post?: never;
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/api/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/sessions/{sessionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["revokeSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getArchive"];
        put?: never;
        post: operations["requestArchive"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/archives/{archiveId}/parts/{partNumber}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["downloadArchivePart"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/conversations/{conversationId}/assistant-suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listAssistantSuggestions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/sign-up": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/confirm-email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["confirmEmail"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["requestCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/verify-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["verifyCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/password-resets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/reset-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/biographies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listBiographies"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/people/{personId}/biography": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getBiography"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/people/{personId}/biography/review": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["startBiographyReview"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/people/{personId}/biography/chapters/{theme}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateChapter"];
        trace?: never;
    };
    "/api/people/{personId}/biography/chapters/{theme}/review": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["reviewChapter"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/people/{personId}/biography/chapters/{theme}/flags": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["dismissChapterFlags"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/people/{personId}/biography/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["downloadBiography"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/people/{personId}/biography/print-check": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["checkBiographyPrint"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listBlocks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/blocks/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["blockUser"];
        post?: never;
        delete: operations["unblockUser"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/calendar-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listCalendarEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/month-photos/{month}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getMonthPhoto"];
        put: operations["setMonthPhoto"];
        post?: never;
        delete: operations["clearMonthPhoto"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/calendar-subscription": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getCalendarSubscription"];
        put: operations["createCalendarSubscription"];
        post?: never;
        delete: operations["revokeCalendarSubscription"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/cards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listCards"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/cards/{cardId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getCard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/cards/{cardId}/guest-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["replaceGuestLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/cards/{cardId}/thanks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["thankCardSigners"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/cards/{cardId}/entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createCardEntry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/card-entries/{cardEntryId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteCardEntry"];
        options?: never;
        head?: never;
        patch: operations["updateCardEntry"];
        trace?: never;
    };
    "/api/posts/{postId}/comments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listComments"];
        put?: never;
        post: operations["createComment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/comments/{commentId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteComment"];
        options?: never;
        head?: never;
        patch: operations["updateComment"];
        trace?: never;
    };
    "/api/account/identity-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["requestIdentityCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/account/identity-confirmations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["confirmIdentity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["changePassword"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/account/email-changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["requestEmailChange"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/account/email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["confirmEmailChange"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/people/{personId}/death-report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["reportDeath"];
        delete: operations["cancelDeathReport"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/people/{personId}/death-report/confirmation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["confirmDeathReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/people": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPeople"];
        put?: never;
        post: operations["createPerson"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/events/{eventId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getEvent"];
        put?: never;
        post?: never;
        delete: operations["deleteEvent"];
        options?: never;
        head?: never;
        patch: operations["updateEvent"];
        trace?: never;
    };
    "/api/events/{eventId}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["cancelEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/events/{eventId}/rsvps/{personId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["setRsvp"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createFamily"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["renameFamily"];
        trace?: never;
    };
    "/api/families/{familyId}/storage": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getFamilyStorage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["removeMember"];
        options?: never;
        head?: never;
        patch: operations["setMemberRole"];
        trace?: never;
    };
    "/api/families/{familyId}/gedcom-imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listGedcomImports"];
        put?: never;
        /** @description The body is a .ged or .gdz file, as application/octet-stream. */
        post: operations["createGedcomImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gedcom-imports/{gedcomImportId}/commit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["commitGedcomImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gedcom-imports/{gedcomImportId}/undo-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["previewGedcomUndo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gedcom-imports/{gedcomImportId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["undoGedcomImport"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/gedcom": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["exportGedcom"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/claimed-gifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listClaimedGifts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/wish-items/{wishItemId}/claim": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["claimWishItem"];
        post?: never;
        delete: operations["unclaimWishItem"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gift-ideas/{giftIdeaId}/claim": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["claimGiftIdea"];
        post?: never;
        delete: operations["unclaimGiftIdea"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/events/{eventId}/draw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["runDraw"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/events/{eventId}/reveal": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["revealMatch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/events/{eventId}/draw/participants/{personId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["addDrawParticipant"];
        post?: never;
        delete: operations["removeDrawParticipant"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/gift-ideas": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listGiftIdeas"];
        put?: never;
        post: operations["createGiftIdea"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gift-ideas/{giftIdeaId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteGiftIdea"];
        options?: never;
        head?: never;
        patch: operations["updateGiftIdea"];
        trace?: never;
    };
    "/api/gift-ideas/{giftIdeaId}/given": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["setGiftIdeaGiven"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listInvites"];
        put?: never;
        post: operations["createInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/invites/{inviteId}/resend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["resendInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/invites/{inviteId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["revokeInvite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/invitee-lookups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["findInvitee"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/invite-previews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["previewInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/received-invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listReceivedInvites"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/invite-acceptances": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["acceptInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/journals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listJournals"];
        put?: never;
        post: operations["createJournal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/descendants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listDescendants"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/journals/{journalId}/readers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listJournalReaders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/journals/{journalId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getJournal"];
        put: operations["updateJournal"];
        post?: never;
        delete: operations["deleteJournal"];
        options?: never;
        head?: never;
        patch: operations["editJournal"];
        trace?: never;
    };
    "/api/shop": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getShop"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/keepsake-previews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Changes nothing. It is a POST because the content can be too long for a URL. */
        post: operations["previewKeepsake"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listOrders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders/{orderId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getOrder"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders/{orderId}/checkout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["startCheckout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders/{orderId}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["cancelOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders/{orderId}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["downloadPrintFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/media/{mediaId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getMedia"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/people/{personId}/merge-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["previewMerge"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/people/{personId}/merge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["mergePeople"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/profile-offers/{profileOfferId}/resolution": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["resolveProfileOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/conversations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listConversations"];
        put?: never;
        post: operations["startConversation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/conversations/{conversationId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getConversation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateConversation"];
        trace?: never;
    };
    "/api/conversations/{conversationId}/read-marker": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["markConversationRead"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/conversations/{conversationId}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description A cursor is "<sentAt>_<id>" of a message. With order=oldestFirst, the page holds the messages after it. */
        get: operations["listMessages"];
        put?: never;
        post: operations["sendMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/messages/{messageId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteMessage"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["countUnreadNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notifications/{notificationId}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["readNotification"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notifications/read-all": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["readAllNotifications"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notification-settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getNotificationSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateNotificationSettings"];
        trace?: never;
    };
    "/api/people/{personId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getProfile"];
        put?: never;
        post?: never;
        delete: operations["deletePerson"];
        options?: never;
        head?: never;
        patch: operations["updatePerson"];
        trace?: never;
    };
    "/api/people/{personId}/guardians/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["addGuardian"];
        post?: never;
        delete: operations["removeGuardian"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/posts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPosts"];
        put?: never;
        post: operations["createPost"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/posts/on-this-day": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPostsOnThisDay"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/posts/{postId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPost"];
        put?: never;
        post?: never;
        delete: operations["deletePost"];
        options?: never;
        head?: never;
        patch: operations["updatePost"];
        trace?: never;
    };
    "/api/posts/{postId}/like": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["likePost"];
        post?: never;
        delete: operations["unlikePost"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/premium": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPremium"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/premium/purchases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["verifyPurchase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/tree": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getTree"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/relationships": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createRelationship"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/relationships/{relationshipId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteRelationship"];
        options?: never;
        head?: never;
        patch: operations["updateRelationship"];
        trace?: never;
    };
    "/api/people/{personId}/relatives": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["addRelative"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/reports/{reportId}/resolution": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["resolveReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["searchFamily"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/prompts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPrompts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/story-overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getStoryOverview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/prompt-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createPromptRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/prompt-requests/{promptId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["dismissPromptRequests"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/answers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listAnswers"];
        put?: never;
        post: operations["createAnswer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/answers/{answerId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getAnswer"];
        put?: never;
        post?: never;
        delete: operations["deleteAnswer"];
        options?: never;
        head?: never;
        patch: operations["updateAnswer"];
        trace?: never;
    };
    "/api/app-info": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getAppInfo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/time-capsules": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listTimeCapsules"];
        put?: never;
        post: operations["createTimeCapsule"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/time-capsules/{timeCapsuleId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getTimeCapsule"];
        put?: never;
        post?: never;
        delete: operations["deleteTimeCapsule"];
        options?: never;
        head?: never;
        patch: operations["updateTimeCapsule"];
        trace?: never;
    };
    "/api/time-capsules/{timeCapsuleId}/seal": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["sealTimeCapsule"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/time-capsules/{timeCapsuleId}/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["addTimeCapsuleItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/time-capsule-items/{timeCapsuleItemId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteTimeCapsuleItem"];
        options?: never;
        head?: never;
        patch: operations["updateTimeCapsuleItem"];
        trace?: never;
    };
    "/api/families/{familyId}/trips": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createTrip"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/trips/{tripId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getTrip"];
        put?: never;
        post?: never;
        delete: operations["deleteTrip"];
        options?: never;
        head?: never;
        patch: operations["updateTrip"];
        trace?: never;
    };
    "/api/trips/{tripId}/travellers/{personId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["leaveTrip"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/trips/{tripId}/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createTripItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/trip-items/{tripItemId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getTripItem"];
        put?: never;
        post?: never;
        delete: operations["deleteTripItem"];
        options?: never;
        head?: never;
        patch: operations["updateTripItem"];
        trace?: never;
    };
    "/api/uploads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createUpload"];
        delete?: never;
        options: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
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
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/uploads/{mediaId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["appendUpload"];
        trace?: never;
    };
    "/api/vault/device-key": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createVaultDeviceKey"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/vault/unlock": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["unlockVault"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/vault-items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listVaultItems"];
        put?: never;
        post: operations["createVaultItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/vault-items/{vaultItemId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteVaultItem"];
        options?: never;
        head?: never;
        patch: operations["renameVaultItem"];
        trace?: never;
    };
    "/api/vault-items/{vaultItemId}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["downloadVaultItem"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/wish-lists/{wishListId}/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createWishItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/wish-lists/{wishListId}/order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["reorderWishItems"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/wish-items/{wishItemId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteWishItem"];
        options?: never;
        head?: never;
        patch: operations["updateWishItem"];
        trace?: never;
    };
    "/api/wish-items/{wishItemId}/received": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["setWishItemReceived"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/wish-items/{wishItemId}/thanks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["sendThanks"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/wish-lists": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listWishLists"];
        put?: never;
        post: operations["createWishList"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/wish-lists/{wishListId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getWishList"];
        put?: never;
        post?: never;
        delete: operations["deleteWishList"];
        options?: never;
        head?: never;
        patch: operations["updateWishList"];
        trace?: never;
    };
    "/api/write-cancellations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Settles a write whose response was lost. If it was not applied, its key is refused from now on. */
        post: operations["cancelWrite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/yearbooks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listYearbooks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/yearbooks/{year}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getYearbook"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateYearbook"];
        trace?: never;
    };
    "/api/families/{familyId}/yearbooks/{year}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["downloadYearbook"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/yearbooks/{year}/print-check": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["checkYearbookPrint"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Photos that were posted to the whole family. `limit` counts posts. */
        get: operations["listFamilyPhotos"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/families/{familyId}/slideshow": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSlideshow"];
        put?: never;
        post?: never;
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
        AccessGrant: {
            id: string;
            /** @enum {string} */
            secretType: "journal" | "timeCapsule";
            /** @description Null for a caller who cannot see the journal or the capsule. */
            title: string | null;
            ownerName: string;
            isOwner: boolean;
            personId: string;
            personName: string;
            hasAccount: boolean;
            /** @enum {string} */
            status: "pending" | "scheduled" | "approved" | "declined";
            /** @enum {string} */
            reason: "descendant" | "invite" | "merge" | "guardianship";
            /** @description The member whose invite, merge or guardianship needs approval. */
            actorName: string | null;
            /** @description With status "scheduled", the end of the objection period. */
            approvesAt: string | null;
            /**
             * @description When the caller’s approval would take effect.
             * @enum {string}
             */
            approval: "immediate" | "delayed" | "none";
            createdAt: string;
        };
        AccessGrantInput: {
            id: string;
            /** @enum {string} */
            secretType: "journal" | "timeCapsule";
            /** @description Null for a caller who cannot see the journal or the capsule. */
            title: string | null;
            ownerName: string;
            isOwner: boolean;
            personId: string;
            personName: string;
            hasAccount: boolean;
            /** @enum {string} */
            status: "pending" | "scheduled" | "approved" | "declined";
            /** @enum {string} */
            reason: "descendant" | "invite" | "merge" | "guardianship";
            /** @description The member whose invite, merge or guardianship needs approval. */
            actorName: string | null;
            /** @description With status "scheduled", the end of the objection period. */
            approvesAt: string | null;
            /**
             * @description When the caller’s approval would take effect.
             * @enum {string}
             */
            approval: "immediate" | "delayed" | "none";
            createdAt: string;
        };
        Account: {
            id: string;
            email: string;
            timeZone: string;
            locale: string;
            /** @description 1 is Monday and 7 is Sunday. */
            firstWeekday: number;
            /** @enum {string} */
            theme: "classic" | "warm";
            discoverableByEmail: boolean;
            hasPassword: boolean;
            premiumUntil: string | null;
            isPremium: boolean;
            hasVaultItems: boolean;
            memberships: components["schemas"]["Membership"][];
            /** @description Set if the latest membership to end was ended by an admin. */
            removedFromFamilyName: string | null;
            /** @description The reports that the account’s holder has died. */
            deathReports: components["schemas"]["OwnDeathReport"][];
        };
        AccountInput: {
            id: string;
            email: string;
            timeZone: string;
            locale: string;
            /** @description 1 is Monday and 7 is Sunday. */
            firstWeekday: number;
            /** @enum {string} */
            theme: "classic" | "warm";
            discoverableByEmail: boolean;
            hasPassword: boolean;
            premiumUntil: string | null;
            isPremium: boolean;
            hasVaultItems: boolean;
            memberships: components["schemas"]["MembershipInput"][];
            /** @description Set if the latest membership to end was ended by an admin. */
            removedFromFamilyName: string | null;
            /** @description The reports that the account’s holder has died. */
            deathReports: components["schemas"]["OwnDeathReportInput"][];
        };
        Address: {
            name: string;
            street: string;
            /** @default  */
            unit: string;
            city: string;
            /** @default  */
            region: string;
            /** @default  */
            postalCode: string;
            country: string;
        };
        AddressInput: {
            name: string;
            street: string;
            /** @default  */
            unit?: string;
            city: string;
            /** @default  */
            region?: string;
            /** @default  */
            postalCode?: string;
            country: string;
        };
        Answer: {
            id: string;
            promptId: string;
            subjectPersonId: string;
            subjectName: string;
            authorId: string;
            authorPersonId: string;
            text: string;
            media: components["schemas"]["Media"][];
            createdAt: string;
        };
        AnswerInput: {
            id: string;
            promptId: string;
            subjectPersonId: string;
            subjectName: string;
            authorId: string;
            authorPersonId: string;
            text: string;
            media: components["schemas"]["MediaInput"][];
            createdAt: string;
        };
        AppRelease: {
            minimumBuild: number;
            latestBuild: number;
            storeUrl: string | null;
        };
        AppReleaseInput: {
            minimumBuild: number;
            latestBuild: number;
            storeUrl: string | null;
        };
        Archive: {
            id: string;
            /** @enum {string} */
            status: "building" | "ready";
            progress: number;
            expiresAt: string | null;
            parts: {
                number: number;
                bytes: number;
            }[];
        };
        ArchiveInput: {
            id: string;
            /** @enum {string} */
            status: "building" | "ready";
            progress: number;
            expiresAt: string | null;
            parts: {
                number: number;
                bytes: number;
            }[];
        };
        Biography: {
            person: components["schemas"]["Person"];
            /** @enum {string} */
            status: "draft" | "in_review" | "approved";
            canEdit: boolean;
            chapters: components["schemas"]["BiographyChapter"][];
        };
        BiographyChapter: {
            /** @enum {string} */
            theme: "childhood" | "school" | "work" | "love" | "parenting";
            title: string;
            revision: number;
            /** @enum {string} */
            status: "draft" | "approved" | "flagged";
            hasEditorApproval: boolean;
            /** @description Only an editor gets the offered and excluded ones. */
            sections: components["schemas"]["BiographySection"][];
            reviews: {
                authorPersonId: string;
                /** @enum {string} */
                decision: "approved" | "flagged";
                note: string;
            }[];
        };
        BiographyChapterInput: {
            /** @enum {string} */
            theme: "childhood" | "school" | "work" | "love" | "parenting";
            title: string;
            revision: number;
            /** @enum {string} */
            status: "draft" | "approved" | "flagged";
            hasEditorApproval: boolean;
            /** @description Only an editor gets the offered and excluded ones. */
            sections: components["schemas"]["BiographySectionInput"][];
            reviews: {
                authorPersonId: string;
                /** @enum {string} */
                decision: "approved" | "flagged";
                note: string;
            }[];
        };
        BiographyInput: {
            person: components["schemas"]["PersonInput"];
            /** @enum {string} */
            status: "draft" | "in_review" | "approved";
            canEdit: boolean;
            chapters: components["schemas"]["BiographyChapterInput"][];
        };
        BiographySection: {
            answerId: string;
            heading: string;
            text: string;
            media: components["schemas"]["Media"][];
            /** @enum {string} */
            state: "included" | "offered" | "excluded";
            /** @description The author, and what they are to the subject. Null for the subject’s own words. */
            attribution: {
                name: string;
                calledName: string | null;
                relation: string;
            } | null;
            isEdited: boolean;
            /** @description For an editor, the answer’s text if its author has changed it since. */
            newerText: string | null;
        };
        BiographySectionInput: {
            answerId: string;
            heading: string;
            text: string;
            media: components["schemas"]["MediaInput"][];
            /** @enum {string} */
            state: "included" | "offered" | "excluded";
            /** @description The author, and what they are to the subject. Null for the subject’s own words. */
            attribution: {
                name: string;
                calledName: string | null;
                relation: string;
            } | null;
            isEdited: boolean;
            /** @description For an editor, the answer’s text if its author has changed it since. */
            newerText: string | null;
        };
        BiographySummary: {
            id: string;
            person: components["schemas"]["Person"];
            /** @enum {string} */
            status: "draft" | "in_review" | "approved";
            answerCount: number;
        };
        BiographySummaryInput: {
            id: string;
            person: components["schemas"]["PersonInput"];
            /** @enum {string} */
            status: "draft" | "in_review" | "approved";
            answerCount: number;
        };
        BirthdayCard: {
            id: string;
            recipientPersonId: string;
            /** @enum {string} */
            kind: "birthday" | "remembrance";
            /** @enum {string} */
            status: "open" | "delivered" | "closed";
            year: number;
            birthday: string;
            age: number | null;
            opensAt: string;
            deliversAt: string;
            signerCount: number;
            hasSigned: boolean;
            isForViewer: boolean;
            isPaused: boolean;
            entries: components["schemas"]["CardEntry"][];
            guestUrl: string | null;
            thanks: {
                authorId: string;
                text: string;
            } | null;
        };
        BirthdayCardInput: {
            id: string;
            recipientPersonId: string;
            /** @enum {string} */
            kind: "birthday" | "remembrance";
            /** @enum {string} */
            status: "open" | "delivered" | "closed";
            year: number;
            birthday: string;
            age: number | null;
            opensAt: string;
            deliversAt: string;
            signerCount: number;
            hasSigned: boolean;
            isForViewer: boolean;
            isPaused: boolean;
            entries: components["schemas"]["CardEntryInput"][];
            guestUrl: string | null;
            thanks: {
                authorId: string;
                text: string;
            } | null;
        };
        Block: {
            userId: string;
            name: string;
            photo: components["schemas"]["Media"] | null;
        };
        BlockInput: {
            userId: string;
            name: string;
            photo: components["schemas"]["MediaInput"] | null;
        };
        CalendarEntry: {
            id: string;
            /** @enum {string} */
            kind: "birthday" | "memorialBirthday" | "deathAnniversary" | "event" | "trip";
            /** @description The person’s name, or the title of the event or trip. */
            title: string;
            /** @description What the person is called. */
            calledName?: string;
            startDate: string;
            /** @description Inclusive. */
            endDate: string;
            target: components["schemas"]["Target"];
            /** @description Years since the birth or death, when its year is known. */
            yearCount?: number;
            /** @description Only for an event that is not all day. */
            startsAt?: string;
            timeZone?: string;
            place?: string;
            isGiftExchange?: boolean;
            isCancelled?: boolean;
            travellerCount?: number;
        };
        CalendarEntryInput: {
            id: string;
            /** @enum {string} */
            kind: "birthday" | "memorialBirthday" | "deathAnniversary" | "event" | "trip";
            /** @description The person’s name, or the title of the event or trip. */
            title: string;
            /** @description What the person is called. */
            calledName?: string;
            startDate: string;
            /** @description Inclusive. */
            endDate: string;
            target: components["schemas"]["TargetInput"];
            /** @description Years since the birth or death, when its year is known. */
            yearCount?: number;
            /** @description Only for an event that is not all day. */
            startsAt?: string;
            timeZone?: string;
            place?: string;
            isGiftExchange?: boolean;
            isCancelled?: boolean;
            travellerCount?: number;
        };
        CalendarSubscription: {
            url: string | null;
        };
        CalendarSubscriptionInput: {
            url: string | null;
        };
        CardEntry: {
            id: string;
            /** @enum {string} */
            kind: "text" | "photo" | "voice" | "video" | "assistant";
            text: string;
            media: components["schemas"]["Media"] | null;
            authorUserId: string | null;
            authorPersonId: string | null;
            guestName: string | null;
            signerName: string | null;
            canEdit: boolean;
            canDelete: boolean;
            createdAt: string;
        };
        CardEntryInput: {
            id: string;
            /** @enum {string} */
            kind: "text" | "photo" | "voice" | "video" | "assistant";
            text: string;
            media: components["schemas"]["MediaInput"] | null;
            authorUserId: string | null;
            authorPersonId: string | null;
            guestName: string | null;
            signerName: string | null;
            canEdit: boolean;
            canDelete: boolean;
            createdAt: string;
        };
        CardSummary: {
            id: string;
            recipientPersonId: string;
            /** @enum {string} */
            kind: "birthday" | "remembrance";
            /** @enum {string} */
            status: "open" | "delivered" | "closed";
            year: number;
            birthday: string;
            age: number | null;
            opensAt: string;
            deliversAt: string;
            signerCount: number;
            hasSigned: boolean;
            isForViewer: boolean;
            isPaused: boolean;
        };
        CardSummaryInput: {
            id: string;
            recipientPersonId: string;
            /** @enum {string} */
            kind: "birthday" | "remembrance";
            /** @enum {string} */
            status: "open" | "delivered" | "closed";
            year: number;
            birthday: string;
            age: number | null;
            opensAt: string;
            deliversAt: string;
            signerCount: number;
            hasSigned: boolean;
            isForViewer: boolean;
            isPaused: boolean;
        };
        /** @enum {string} */
        Claim: "available" | "mine" | "taken";
        ClaimableWishItem: {
            id: string;
            title: string;
            link: string | null;
            priceCents: number | null;
            note: string;
            photo: components["schemas"]["Media"] | null;
            isReceived: boolean;
            thankedAt: string | null;
            claim: components["schemas"]["Claim"];
        };
        ClaimableWishItemInput: {
            id: string;
            title: string;
            link: string | null;
            priceCents: number | null;
            note: string;
            photo: components["schemas"]["MediaInput"] | null;
            isReceived: boolean;
            thankedAt: string | null;
            claim: components["schemas"]["ClaimInput"];
        };
        ClaimedGift: {
            id: string;
            title: string;
            link: string | null;
            priceCents: number | null;
            note: string;
            personId: string;
            /** @description Null for a gift idea. */
            wishListId: string | null;
            photo: components["schemas"]["Media"] | null;
            /** @description For a gift idea, whether its claimer marked it as given. */
            isReceived: boolean;
            /** @description Null until the receiver sends thanks. */
            thanksMessage: string | null;
        };
        ClaimedGiftInput: {
            id: string;
            title: string;
            link: string | null;
            priceCents: number | null;
            note: string;
            personId: string;
            /** @description Null for a gift idea. */
            wishListId: string | null;
            photo: components["schemas"]["MediaInput"] | null;
            /** @description For a gift idea, whether its claimer marked it as given. */
            isReceived: boolean;
            /** @description Null until the receiver sends thanks. */
            thanksMessage: string | null;
        };
        /** @enum {string} */
        ClaimInput: "available" | "mine" | "taken";
        ClientEvents: {
            "message:send": components["schemas"]["MessageSend"];
            typing: {
                conversationId: string;
            };
            "push:register": string;
        };
        ClientEventsInput: {
            "message:send": components["schemas"]["MessageSendInput"];
            typing: {
                conversationId: string;
            };
            "push:register": string;
        };
        Comment: {
            id: string;
            postId: string;
            authorId: string;
            authorPersonId: string;
            text: string;
            createdAt: string;
            editedAt: string | null;
        };
        CommentInput: {
            id: string;
            postId: string;
            authorId: string;
            authorPersonId: string;
            text: string;
            createdAt: string;
            editedAt: string | null;
        };
        Conversation: {
            id: string;
            familyId: string;
            /** @enum {string} */
            kind: "direct" | "family";
            otherUserId: string | null;
            otherPersonId: string | null;
            lastMessage: components["schemas"]["Message"] | null;
            /** @description Stops at 100. */
            unreadCount: number;
            isMuted: boolean;
        };
        ConversationActivity: {
            conversationId: string;
            personId: string;
        };
        ConversationActivityInput: {
            conversationId: string;
            personId: string;
        };
        ConversationDetail: {
            id: string;
            familyId: string;
            /** @enum {string} */
            kind: "direct" | "family";
            otherUserId: string | null;
            otherPersonId: string | null;
            lastMessage: components["schemas"]["Message"] | null;
            /** @description Stops at 100. */
            unreadCount: number;
            isMuted: boolean;
            /** @description The other member of a direct conversation has left or died. */
            isClosed: boolean;
            /** @description Who has read the caller’s latest message. */
            readReceipts: {
                messageId: string;
                personId: string;
            }[];
        };
        ConversationDetailInput: {
            id: string;
            familyId: string;
            /** @enum {string} */
            kind: "direct" | "family";
            otherUserId: string | null;
            otherPersonId: string | null;
            lastMessage: components["schemas"]["MessageInput"] | null;
            /** @description Stops at 100. */
            unreadCount: number;
            isMuted: boolean;
            /** @description The other member of a direct conversation has left or died. */
            isClosed: boolean;
            /** @description Who has read the caller’s latest message. */
            readReceipts: {
                messageId: string;
                personId: string;
            }[];
        };
        ConversationInput: {
            id: string;
            familyId: string;
            /** @enum {string} */
            kind: "direct" | "family";
            otherUserId: string | null;
            otherPersonId: string | null;
            lastMessage: components["schemas"]["MessageInput"] | null;
            /** @description Stops at 100. */
            unreadCount: number;
            isMuted: boolean;
        };
        DeathReport: {
            reporterId: string | null;
            deathDate: string;
            objectionDeadline: string;
            /** @enum {string} */
            status: "awaitingConfirmation" | "waiting" | "final";
            canConfirm: boolean;
        };
        DeathReportInput: {
            reporterId: string | null;
            deathDate: string;
            objectionDeadline: string;
            /** @enum {string} */
            status: "awaitingConfirmation" | "waiting" | "final";
            canConfirm: boolean;
        };
        /** @enum {string} */
        DetailField: "photo" | "name" | "calledName" | "birthDate" | "deathDate" | "bio";
        /** @enum {string} */
        DetailFieldInput: "photo" | "name" | "calledName" | "birthDate" | "deathDate" | "bio";
        DeviceSession: {
            id: string;
            deviceName: string;
            createdAt: string;
            isCurrent: boolean;
        };
        DeviceSessionInput: {
            id: string;
            deviceName: string;
            createdAt: string;
            isCurrent: boolean;
        };
        Empty: Record<string, never>;
        EmptyInput: Record<string, never>;
        Error: {
            code: string;
            message: string;
        };
        ErrorInput: {
            code: string;
            message: string;
        };
        Event: {
            id: string;
            title: string;
            place: string;
            notes: string;
            startsAt: string;
            endsAt: string;
            timeZone: string;
            isAllDay: boolean;
            startDate: string;
            endDate: string;
            cover: components["schemas"]["Media"] | null;
            /** @enum {string} */
            audience: "all" | "selected";
            /** @description The user who created it. No other host can remove them. */
            creatorId: string | null;
            hostIds: string[];
            guests: components["schemas"]["Guest"][];
            /** @description For a host: the managed profiles that are going and have no invited guardian. */
            guestIdsWithoutGuardian: string[];
            isCancelled: boolean;
            isGiftExchange: boolean;
            budgetNote: string;
            drawDone: boolean;
            draw: components["schemas"]["GiftDraw"] | null;
        };
        EventInput: {
            id: string;
            title: string;
            place: string;
            notes: string;
            startsAt: string;
            endsAt: string;
            timeZone: string;
            isAllDay: boolean;
            startDate: string;
            endDate: string;
            cover: components["schemas"]["MediaInput"] | null;
            /** @enum {string} */
            audience: "all" | "selected";
            /** @description The user who created it. No other host can remove them. */
            creatorId: string | null;
            hostIds: string[];
            guests: components["schemas"]["GuestInput"][];
            /** @description For a host: the managed profiles that are going and have no invited guardian. */
            guestIdsWithoutGuardian: string[];
            isCancelled: boolean;
            isGiftExchange: boolean;
            budgetNote: string;
            drawDone: boolean;
            draw: components["schemas"]["GiftDrawInput"] | null;
        };
        FamilyPhoto: {
            id: string;
            photo: components["schemas"]["Media"];
            caption: string;
            authorPersonId: string;
            postedAt: string;
        };
        FamilyPhotoInput: {
            id: string;
            photo: components["schemas"]["MediaInput"];
            caption: string;
            authorPersonId: string;
            postedAt: string;
        };
        FamilyStorage: {
            /** @description Rounded down to a whole number. */
            usedGigabytes: number;
            limitGigabytes: number;
        };
        FamilyStorageInput: {
            /** @description Rounded down to a whole number. */
            usedGigabytes: number;
            limitGigabytes: number;
        };
        GedcomImport: {
            id: string;
            createdBy: string | null;
            committedAt: string;
            addedPersonCount: number;
        };
        GedcomImportInput: {
            id: string;
            createdBy: string | null;
            committedAt: string;
            addedPersonCount: number;
        };
        GedcomPreview: {
            id: string;
            personCount: number;
            parentEdgeCount: number;
            partnerEdgeCount: number;
            warnings: components["schemas"]["GedcomWarning"][];
            people: {
                name: string;
                birthDate: string | null;
                deathDate: string | null;
            }[];
            matches: {
                /** @description An index into the preview’s `people`. */
                index: number;
                personId: string;
                personName: string;
                isPreviouslyImported: boolean;
            }[];
        };
        GedcomPreviewInput: {
            id: string;
            personCount: number;
            parentEdgeCount: number;
            partnerEdgeCount: number;
            warnings: components["schemas"]["GedcomWarningInput"][];
            people: {
                name: string;
                birthDate: string | null;
                deathDate: string | null;
            }[];
            matches: {
                /** @description An index into the preview’s `people`. */
                index: number;
                personId: string;
                personName: string;
                isPreviouslyImported: boolean;
            }[];
        };
        GedcomUndoPreview: {
            removedPeople: {
                count: number;
                /** @description The first 100. */
                items: {
                    name: string;
                    birthDate: string | null;
                    deathDate: string | null;
                    personId: string;
                }[];
            };
            keptPeople: {
                count: number;
                /** @description The first 100. */
                items: {
                    name: string;
                    birthDate: string | null;
                    deathDate: string | null;
                    personId: string;
                    /** @enum {string} */
                    reason: "joined" | "edited" | "invited" | "reimported" | "linked";
                }[];
            };
            /** @description The links between people who were in the tree before the import. */
            removedLinks: {
                count: number;
                /** @description The first 100. */
                items: {
                    id: string;
                    /** @enum {string} */
                    type: "parent" | "partner";
                    fromName: string;
                    toName: string;
                }[];
            };
        };
        GedcomUndoPreviewInput: {
            removedPeople: {
                count: number;
                /** @description The first 100. */
                items: {
                    name: string;
                    birthDate: string | null;
                    deathDate: string | null;
                    personId: string;
                }[];
            };
            keptPeople: {
                count: number;
                /** @description The first 100. */
                items: {
                    name: string;
                    birthDate: string | null;
                    deathDate: string | null;
                    personId: string;
                    /** @enum {string} */
                    reason: "joined" | "edited" | "invited" | "reimported" | "linked";
                }[];
            };
            /** @description The links between people who were in the tree before the import. */
            removedLinks: {
                count: number;
                /** @description The first 100. */
                items: {
                    id: string;
                    /** @enum {string} */
                    type: "parent" | "partner";
                    fromName: string;
                    toName: string;
                }[];
            };
        };
        GedcomWarning: {
            /** @enum {string} */
            code: "missingTrailer" | "unreadableName" | "longName" | "missingName" | "inexactDate" | "unreadableDate" | "missingPerson" | "ancestryCycle" | "impossibleLink" | "impossibleMatch" | "tooManyLinks";
            count: number;
            examples: string[];
        };
        GedcomWarningInput: {
            /** @enum {string} */
            code: "missingTrailer" | "unreadableName" | "longName" | "missingName" | "inexactDate" | "unreadableDate" | "missingPerson" | "ancestryCycle" | "impossibleLink" | "impossibleMatch" | "tooManyLinks";
            count: number;
            examples: string[];
        };
        GiftDraw: {
            participantIds: string[];
            arePartnersExcluded: boolean;
            /** @description Null unless the caller is a host. */
            revealedCount: number | null;
            /** @description False unless the caller is a host. */
            canRedraw: boolean;
            /** @description The caller and the profiles that they manage, where those take part. */
            ownGivers: {
                personId: string;
                /** @enum {string} */
                state: "unrevealed" | "revealed" | "changed";
            }[];
        };
        GiftDrawInput: {
            participantIds: string[];
            arePartnersExcluded: boolean;
            /** @description Null unless the caller is a host. */
            revealedCount: number | null;
            /** @description False unless the caller is a host. */
            canRedraw: boolean;
            /** @description The caller and the profiles that they manage, where those take part. */
            ownGivers: {
                personId: string;
                /** @enum {string} */
                state: "unrevealed" | "revealed" | "changed";
            }[];
        };
        GiftIdea: {
            id: string;
            title: string;
            link: string | null;
            priceCents: number | null;
            note: string;
            personId: string;
            authorPersonId: string;
            claim: components["schemas"]["Claim"];
            isGiven: boolean;
        };
        GiftIdeaInput: {
            id: string;
            title: string;
            link: string | null;
            priceCents: number | null;
            note: string;
            personId: string;
            authorPersonId: string;
            claim: components["schemas"]["ClaimInput"];
            isGiven: boolean;
        };
        GiftMatch: {
            receiverPersonId: string;
        };
        GiftMatchInput: {
            receiverPersonId: string;
        };
        Guest: {
            personId: string;
            /** @enum {string} */
            answer: "yes" | "no" | "maybe" | "none";
            /** @description The user who set the answer, when that was not the guest. */
            setBy: string | null;
        };
        GuestInput: {
            personId: string;
            /** @enum {string} */
            answer: "yes" | "no" | "maybe" | "none";
            /** @description The user who set the answer, when that was not the guest. */
            setBy: string | null;
        };
        HighlightedText: {
            text: string;
            isMatch: boolean;
        }[];
        HighlightedTextInput: {
            text: string;
            isMatch: boolean;
        }[];
        Invite: {
            id: string;
            email: string | null;
            /** @enum {string} */
            relationType: "partner" | "parent" | "child" | "self";
            relatedPersonId: string;
            relatedPersonName: string;
            /** @enum {string} */
            status: "pending" | "expired";
            expiresAt: string;
            url: string;
        };
        Invitee: {
            name: string;
            photo: components["schemas"]["Media"] | null;
        };
        InviteeInput: {
            name: string;
            photo: components["schemas"]["MediaInput"] | null;
        };
        InviteInput: {
            id: string;
            email: string | null;
            /** @enum {string} */
            relationType: "partner" | "parent" | "child" | "self";
            relatedPersonId: string;
            relatedPersonName: string;
            /** @enum {string} */
            status: "pending" | "expired";
            expiresAt: string;
            url: string;
        };
        InvitePreview: {
            id: string;
            familyId: string;
            familyName: string;
            inviterName: string;
            inviterPhoto: components["schemas"]["Media"] | null;
            inviteeName: string | null;
            inviteeBirthDate: string | null;
            inviteePhoto: components["schemas"]["Media"] | null;
        };
        InvitePreviewInput: {
            id: string;
            familyId: string;
            familyName: string;
            inviterName: string;
            inviterPhoto: components["schemas"]["MediaInput"] | null;
            inviteeName: string | null;
            inviteeBirthDate: string | null;
            inviteePhoto: components["schemas"]["MediaInput"] | null;
        };
        Journal: {
            id: string;
            ownerId: string;
            ownerPersonId: string;
            title: string;
            excerpt: string;
            coverPhoto: components["schemas"]["Media"] | null;
            /** @enum {string} */
            visibility: "private" | "shared" | "descendants";
            /** @enum {string} */
            template: "blank" | "recipe" | "travelLog" | "familyHistory";
            isConflictCopy: boolean;
            updatedAt: string;
            bodyHtml: string;
            revision: number;
            photos: components["schemas"]["Media"][];
        };
        JournalInput: {
            id: string;
            ownerId: string;
            ownerPersonId: string;
            title: string;
            excerpt: string;
            coverPhoto: components["schemas"]["MediaInput"] | null;
            /** @enum {string} */
            visibility: "private" | "shared" | "descendants";
            /** @enum {string} */
            template: "blank" | "recipe" | "travelLog" | "familyHistory";
            isConflictCopy: boolean;
            updatedAt: string;
            bodyHtml: string;
            revision: number;
            photos: components["schemas"]["MediaInput"][];
        };
        JournalSummary: {
            id: string;
            ownerId: string;
            ownerPersonId: string;
            title: string;
            excerpt: string;
            coverPhoto: components["schemas"]["Media"] | null;
            /** @enum {string} */
            visibility: "private" | "shared" | "descendants";
            /** @enum {string} */
            template: "blank" | "recipe" | "travelLog" | "familyHistory";
            isConflictCopy: boolean;
            updatedAt: string;
        };
        JournalSummaryInput: {
            id: string;
            ownerId: string;
            ownerPersonId: string;
            title: string;
            excerpt: string;
            coverPhoto: components["schemas"]["MediaInput"] | null;
            /** @enum {string} */
            visibility: "private" | "shared" | "descendants";
            /** @enum {string} */
            template: "blank" | "recipe" | "travelLog" | "familyHistory";
            isConflictCopy: boolean;
            updatedAt: string;
        };
        KeepsakeContent: {
            /** @constant */
            source: "photos";
            title: string;
            /** @description The first is also the cover. */
            mediaIds: string[];
        } | {
            /** @constant */
            source: "yearbook";
            year: number;
        } | {
            /** @constant */
            source: "biography";
            personId: string;
        } | {
            /** @constant */
            source: "card";
            cardId: string;
        } | {
            /** @constant */
            source: "calendar";
            startMonth: string;
        };
        KeepsakeContentInput: {
            /** @constant */
            source: "photos";
            title: string;
            /** @description The first is also the cover. */
            mediaIds: string[];
        } | {
            /** @constant */
            source: "yearbook";
            year: number;
        } | {
            /** @constant */
            source: "biography";
            personId: string;
        } | {
            /** @constant */
            source: "card";
            cardId: string;
        } | {
            /** @constant */
            source: "calendar";
            startMonth: string;
        };
        KeepsakeOrder: {
            subtotalCents: number;
            discountCents: number;
            totalCents: number;
            id: string;
            /** @description A short order number, for receipts and support. */
            reference: string;
            /** @enum {string} */
            product: "photoBook" | "bioBook" | "card" | "calendar";
            title: string;
            cover: components["schemas"]["Media"] | null;
            address: components["schemas"]["Address"];
            /** @enum {string} */
            status: "unpaid" | "paid" | "shipped" | "delivered" | "cancelled";
            hasPrintFile: boolean;
            receiptUrl: string | null;
            trackingNumber: string | null;
            trackingUrl: string | null;
            createdAt: string;
            payBefore: string;
            paidAt: string | null;
            shippedAt: string | null;
            deliveredAt: string | null;
            cancelledAt: string | null;
        };
        KeepsakeOrderInput: {
            subtotalCents: number;
            discountCents: number;
            totalCents: number;
            id: string;
            /** @description A short order number, for receipts and support. */
            reference: string;
            /** @enum {string} */
            product: "photoBook" | "bioBook" | "card" | "calendar";
            title: string;
            cover: components["schemas"]["MediaInput"] | null;
            address: components["schemas"]["AddressInput"];
            /** @enum {string} */
            status: "unpaid" | "paid" | "shipped" | "delivered" | "cancelled";
            hasPrintFile: boolean;
            receiptUrl: string | null;
            trackingNumber: string | null;
            trackingUrl: string | null;
            createdAt: string;
            payBefore: string;
            paidAt: string | null;
            shippedAt: string | null;
            deliveredAt: string | null;
            cancelledAt: string | null;
        };
        KeepsakePreview: {
            subtotalCents: number;
            discountCents: number;
            totalCents: number;
            /** @enum {string} */
            product: "photoBook" | "bioBook" | "card" | "calendar";
            title: string;
            pages: components["schemas"]["PrintedPage"][];
            /** @description The length of `pages`, except for a biography, whose chapters flow. */
            printedPageCount: number;
            /** @description The `mediaIds` that are deleted or hidden, and so left out. */
            unavailablePhotoIds: string[];
            lowResolutionPhotoIds: string[];
            unprintableCharacters: string[];
        };
        KeepsakePreviewInput: {
            subtotalCents: number;
            discountCents: number;
            totalCents: number;
            /** @enum {string} */
            product: "photoBook" | "bioBook" | "card" | "calendar";
            title: string;
            pages: components["schemas"]["PrintedPageInput"][];
            /** @description The length of `pages`, except for a biography, whose chapters flow. */
            printedPageCount: number;
            /** @description The `mediaIds` that are deleted or hidden, and so left out. */
            unavailablePhotoIds: string[];
            lowResolutionPhotoIds: string[];
            unprintableCharacters: string[];
        };
        KeepsakePrice: {
            subtotalCents: number;
            discountCents: number;
            totalCents: number;
        };
        KeepsakePriceInput: {
            subtotalCents: number;
            discountCents: number;
            totalCents: number;
        };
        Media: {
            id: string;
            /** @enum {string} */
            kind: "photo" | "video" | "audio" | "document";
            url: string;
            thumbnailUrl: string | null;
            width: number | null;
            height: number | null;
            thumbhash: string | null;
            durationSec: number | null;
        };
        MediaDetails: {
            id: string;
            /** @enum {string} */
            kind: "photo" | "video" | "audio" | "document";
            url: string;
            thumbnailUrl: string | null;
            width: number | null;
            height: number | null;
            thumbhash: string | null;
            durationSec: number | null;
            fullUrl: string;
            fileName: string;
            bytes: number;
            takenAt: string | null;
            /** @description The wall-clock time, or part of it: "1962-06" or "2024-01-01T07:26:12". */
            takenLocalTime: string | null;
            /** @description From the file. Only its uploader gets it. */
            caption: string | null;
        };
        MediaDetailsInput: {
            id: string;
            /** @enum {string} */
            kind: "photo" | "video" | "audio" | "document";
            url: string;
            thumbnailUrl: string | null;
            width: number | null;
            height: number | null;
            thumbhash: string | null;
            durationSec: number | null;
            fullUrl: string;
            fileName: string;
            bytes: number;
            takenAt: string | null;
            /** @description The wall-clock time, or part of it: "1962-06" or "2024-01-01T07:26:12". */
            takenLocalTime: string | null;
            /** @description From the file. Only its uploader gets it. */
            caption: string | null;
        };
        MediaInput: {
            id: string;
            /** @enum {string} */
            kind: "photo" | "video" | "audio" | "document";
            url: string;
            thumbnailUrl: string | null;
            width: number | null;
            height: number | null;
            thumbhash: string | null;
            durationSec: number | null;
        };
        Membership: {
            familyId: string;
            familyName: string;
            personId: string;
            isAdmin: boolean;
        };
        MembershipInput: {
            familyId: string;
            familyName: string;
            personId: string;
            isAdmin: boolean;
        };
        MergePreview: {
            kept: components["schemas"]["Profile"];
            duplicate: components["schemas"]["Profile"];
            /** @description Null if the caller may not edit `kept`, who gets an offer. */
            merged: {
                name: string;
                calledName: string | null;
                birthDate: string | null;
                deathDate: string | null;
                bio: string;
                photo: components["schemas"]["Media"] | null;
            } | null;
            /** @description The fields that `kept` can take. */
            fields: components["schemas"]["DetailField"][];
        };
        MergePreviewInput: {
            kept: components["schemas"]["ProfileInput"];
            duplicate: components["schemas"]["ProfileInput"];
            /** @description Null if the caller may not edit `kept`, who gets an offer. */
            merged: {
                name: string;
                calledName: string | null;
                birthDate: string | null;
                deathDate: string | null;
                bio: string;
                photo: components["schemas"]["MediaInput"] | null;
            } | null;
            /** @description The fields that `kept` can take. */
            fields: components["schemas"]["DetailFieldInput"][];
        };
        Message: {
            id: string;
            conversationId: string;
            /** @description A user id, or "assistant". */
            senderId: string;
            senderPersonId: string | null;
            /** @description On a reply of the assistant: the user who asked, and may delete it. */
            askerId?: string;
            clientId: string | null;
            text: string;
            media: components["schemas"]["Media"] | null;
            link: components["schemas"]["MessageLink"] | null;
            sentAt: string;
        };
        MessageAcknowledgement: {
            message: components["schemas"]["Message"];
        } | {
            error: components["schemas"]["Error"];
            statusCode: number;
        };
        MessageAcknowledgementInput: {
            message: components["schemas"]["MessageInput"];
        } | {
            error: components["schemas"]["ErrorInput"];
            statusCode: number;
        };
        MessageInput: {
            id: string;
            conversationId: string;
            /** @description A user id, or "assistant". */
            senderId: string;
            senderPersonId: string | null;
            /** @description On a reply of the assistant: the user who asked, and may delete it. */
            askerId?: string;
            clientId: string | null;
            text: string;
            media: components["schemas"]["MediaInput"] | null;
            link: components["schemas"]["MessageLinkInput"] | null;
            sentAt: string;
        };
        MessageLink: {
            target: components["schemas"]["Target"];
            title: string;
        };
        MessageLinkInput: {
            target: components["schemas"]["TargetInput"];
            title: string;
        };
        MessageSend: {
            /** @default  */
            text: string;
            mediaId?: string;
            /** @description Sending the same value again returns the first message. */
            clientId?: string;
            conversationId: string;
        };
        MessageSendInput: {
            /** @default  */
            text?: string;
            mediaId?: string;
            /** @description Sending the same value again returns the first message. */
            clientId?: string;
            conversationId: string;
        };
        MonthPhoto: {
            month: string;
            photo: components["schemas"]["Media"] | null;
            isChosen: boolean;
        };
        MonthPhotoInput: {
            month: string;
            photo: components["schemas"]["MediaInput"] | null;
            isChosen: boolean;
        };
        Notification: {
            id: string;
            familyId: string | null;
            kind: components["schemas"]["NotificationKind"];
            /** @enum {string} */
            group: "family" | "events" | "messages" | "reminders" | "account";
            parameters: {
                [key: string]: string | number;
            };
            actorId: string | null;
            person: {
                name: string;
                calledName: string;
                photo: components["schemas"]["Media"] | null;
            } | null;
            previewText: string;
            previewMedia: components["schemas"]["Media"] | null;
            target: components["schemas"]["Target"];
            count: number;
            createdAt: string;
            readAt: string | null;
        };
        NotificationInput: {
            id: string;
            familyId: string | null;
            kind: components["schemas"]["NotificationKindInput"];
            /** @enum {string} */
            group: "family" | "events" | "messages" | "reminders" | "account";
            parameters: {
                [key: string]: string | number;
            };
            actorId: string | null;
            person: {
                name: string;
                calledName: string;
                photo: components["schemas"]["MediaInput"] | null;
            } | null;
            previewText: string;
            previewMedia: components["schemas"]["MediaInput"] | null;
            target: components["schemas"]["TargetInput"];
            count: number;
            createdAt: string;
            readAt: string | null;
        };
        /** @enum {string} */
        NotificationKind: "postCreated" | "postLiked" | "postCommented" | "postAlsoCommented" | "directMessageSent" | "familyMessageSent" | "cardOpened" | "cardReminder" | "cardDelivered" | "cardDeliveredToGuardian" | "cardThanked" | "remembranceOpened" | "remembranceReminder" | "remembranceDelivered" | "deathYearRequested" | "answerCreated" | "answerAboutPerson" | "promptRequested" | "promptRequestAnswered" | "biographyReviewStarted" | "chapterFlagged" | "chapterReopened" | "biographyApproved" | "orderPaid" | "orderShipped" | "orderDelivered" | "orderExpired" | "orderWithdrawn" | "orderRefunded" | "eventInvited" | "eventCoHostAdded" | "eventHostAppointed" | "eventTimeChanged" | "eventPlaceChanged" | "eventTimeAndPlaceChanged" | "eventRenamed" | "eventGiftExchangeEnabled" | "eventGiftExchangeDisabled" | "eventCancelled" | "eventDeleted" | "pastEventDeleted" | "eventUninvited" | "eventReminder" | "rsvpAccepted" | "rsvpDeclined" | "rsvpTentative" | "rsvpOverridden" | "managedRsvpOverridden" | "giftDrawDone" | "giftDrawJoined" | "giftDrawCancelled" | "giftMatchChanged" | "giftGiverRemoved" | "ownGiftGiverRemoved" | "tripTravellerAdded" | "tripTravellerLeft" | "tripTravellerRemoved" | "managedTravellerRemoved" | "tripDatesChanged" | "tripRenamed" | "tripDeleted" | "tripItemRemoved" | "tripBookingRemoved" | "flightChanged" | "lodgingChanged" | "tripItemTimeChanged" | "flightAdded" | "lodgingAdded" | "activityAdded" | "claimedGiftEdited" | "claimedGiftRemoved" | "claimedGiftReceived" | "giftThanked" | "journalShared" | "journalUnlocked" | "accessRequested" | "accessHandoverRequested" | "accessScheduled" | "accessObjected" | "timeCapsuleSealed" | "timeCapsuleOpened" | "ownTimeCapsuleOpened" | "guardianAdded" | "guardianshipInherited" | "profileDetailsOffered" | "profileRemoved" | "invitedProfileRemoved" | "deathReported" | "ownDeathReported" | "deathReportCancelled" | "memorialCreated" | "memberJoined" | "memberRemoved" | "membershipRestored" | "inviteReceived" | "inviteBounced" | "reportReceived" | "archiveReady" | "dailySummary";
        /** @enum {string} */
        NotificationKindInput: "postCreated" | "postLiked" | "postCommented" | "postAlsoCommented" | "directMessageSent" | "familyMessageSent" | "cardOpened" | "cardReminder" | "cardDelivered" | "cardDeliveredToGuardian" | "cardThanked" | "remembranceOpened" | "remembranceReminder" | "remembranceDelivered" | "deathYearRequested" | "answerCreated" | "answerAboutPerson" | "promptRequested" | "promptRequestAnswered" | "biographyReviewStarted" | "chapterFlagged" | "chapterReopened" | "biographyApproved" | "orderPaid" | "orderShipped" | "orderDelivered" | "orderExpired" | "orderWithdrawn" | "orderRefunded" | "eventInvited" | "eventCoHostAdded" | "eventHostAppointed" | "eventTimeChanged" | "eventPlaceChanged" | "eventTimeAndPlaceChanged" | "eventRenamed" | "eventGiftExchangeEnabled" | "eventGiftExchangeDisabled" | "eventCancelled" | "eventDeleted" | "pastEventDeleted" | "eventUninvited" | "eventReminder" | "rsvpAccepted" | "rsvpDeclined" | "rsvpTentative" | "rsvpOverridden" | "managedRsvpOverridden" | "giftDrawDone" | "giftDrawJoined" | "giftDrawCancelled" | "giftMatchChanged" | "giftGiverRemoved" | "ownGiftGiverRemoved" | "tripTravellerAdded" | "tripTravellerLeft" | "tripTravellerRemoved" | "managedTravellerRemoved" | "tripDatesChanged" | "tripRenamed" | "tripDeleted" | "tripItemRemoved" | "tripBookingRemoved" | "flightChanged" | "lodgingChanged" | "tripItemTimeChanged" | "flightAdded" | "lodgingAdded" | "activityAdded" | "claimedGiftEdited" | "claimedGiftRemoved" | "claimedGiftReceived" | "giftThanked" | "journalShared" | "journalUnlocked" | "accessRequested" | "accessHandoverRequested" | "accessScheduled" | "accessObjected" | "timeCapsuleSealed" | "timeCapsuleOpened" | "ownTimeCapsuleOpened" | "guardianAdded" | "guardianshipInherited" | "profileDetailsOffered" | "profileRemoved" | "invitedProfileRemoved" | "deathReported" | "ownDeathReported" | "deathReportCancelled" | "memorialCreated" | "memberJoined" | "memberRemoved" | "membershipRestored" | "inviteReceived" | "inviteBounced" | "reportReceived" | "archiveReady" | "dailySummary";
        NotificationSettings: {
            groups: {
                family: boolean;
                events: boolean;
                messages: boolean;
                reminders: boolean;
                account: boolean;
            };
            digestMode: boolean;
            isDigestMailEnabled: boolean;
        };
        NotificationSettingsInput: {
            groups: {
                family: boolean;
                events: boolean;
                messages: boolean;
                reminders: boolean;
                account: boolean;
            };
            digestMode: boolean;
            isDigestMailEnabled: boolean;
        };
        OwnDeathReport: {
            personId: string;
            familyName: string;
            reporterName: string | null;
            isFinal: boolean;
        };
        OwnDeathReportInput: {
            personId: string;
            familyName: string;
            reporterName: string | null;
            isFinal: boolean;
        };
        Person: {
            id: string;
            userId: string | null;
            name: string;
            /** @description Shown in place of the first name. */
            calledName: string | null;
            /** @enum {string} */
            kind: "member" | "child" | "pet" | "memorial" | "placeholder";
            birthDate: string | null;
            deathDate: string | null;
            isDeceased: boolean;
            isAdmin: boolean;
            /** @description A placeholder that joins siblings. Their next real parent replaces it. */
            isUnknownParent: boolean;
            isPremium: boolean;
            guardianIds: string[];
            photo: components["schemas"]["Media"] | null;
            /** @description The relation key from the viewer’s side. A composed key joins its parts with ".". */
            relation: string;
        };
        PersonInput: {
            id: string;
            userId: string | null;
            name: string;
            /** @description Shown in place of the first name. */
            calledName: string | null;
            /** @enum {string} */
            kind: "member" | "child" | "pet" | "memorial" | "placeholder";
            birthDate: string | null;
            deathDate: string | null;
            isDeceased: boolean;
            isAdmin: boolean;
            /** @description A placeholder that joins siblings. Their next real parent replaces it. */
            isUnknownParent: boolean;
            isPremium: boolean;
            guardianIds: string[];
            photo: components["schemas"]["MediaInput"] | null;
            /** @description The relation key from the viewer’s side. A composed key joins its parts with ".". */
            relation: string;
        };
        Post: {
            id: string;
            authorId: string;
            authorPersonId: string;
            text: string;
            media: components["schemas"]["Media"][];
            /** @enum {string} */
            audience: "all" | "selected";
            viewerIds: string[];
            isMemory: boolean;
            likerPersonIds: string[];
            commentCount: number;
            createdAt: string;
            editedAt: string | null;
        };
        PostInput: {
            id: string;
            authorId: string;
            authorPersonId: string;
            text: string;
            media: components["schemas"]["MediaInput"][];
            /** @enum {string} */
            audience: "all" | "selected";
            viewerIds: string[];
            isMemory: boolean;
            likerPersonIds: string[];
            commentCount: number;
            createdAt: string;
            editedAt: string | null;
        };
        Premium: {
            isPremium: boolean;
            premiumUntil: string | null;
            /** @description The store of a subscription that is in force. */
            subscribedStore: ("apple" | "google") | null;
            /** @description Set while a Google Play subscription is on hold or paused. Offer no plan then. */
            playSuspension: ("onHold" | "paused") | null;
            /** @description The stores whose purchases this server can verify. */
            availableStores: ("apple" | "google")[];
            /** @description Passed to the store with a purchase, which ties it to this account. */
            accountToken: string;
            productIds: {
                monthly: string;
                yearly: string;
            };
        };
        PremiumInput: {
            isPremium: boolean;
            premiumUntil: string | null;
            /** @description The store of a subscription that is in force. */
            subscribedStore: ("apple" | "google") | null;
            /** @description Set while a Google Play subscription is on hold or paused. Offer no plan then. */
            playSuspension: ("onHold" | "paused") | null;
            /** @description The stores whose purchases this server can verify. */
            availableStores: ("apple" | "google")[];
            /** @description Passed to the store with a purchase, which ties it to this account. */
            accountToken: string;
            productIds: {
                monthly: string;
                yearly: string;
            };
        };
        PrintCheck: {
            /** @description Those that no embedded font has. */
            unprintableCharacters: string[];
        };
        PrintCheckInput: {
            /** @description Those that no embedded font has. */
            unprintableCharacters: string[];
        };
        PrintedPage: {
            /** @constant */
            layout: "cover";
            title: string;
            subtitle: string;
            photo: components["schemas"]["Media"] | null;
        } | {
            /** @constant */
            layout: "photos";
            title: string;
            /** @description One to four. */
            items: {
                id: string;
                photo: components["schemas"]["Media"];
                caption: string;
            }[];
        } | {
            /** @constant */
            layout: "notes";
            title: string;
            items: {
                id: string;
                heading: string;
                text: string;
                attribution: string;
                isHandwritten: boolean;
                photo: components["schemas"]["Media"] | null;
            }[];
        } | {
            /** @constant */
            layout: "month";
            title: string;
            /** @description YYYY-MM */
            month: string;
            photo: components["schemas"]["Media"] | null;
            birthdays: {
                day: number;
                name: string;
            }[];
        };
        PrintedPageInput: {
            /** @constant */
            layout: "cover";
            title: string;
            subtitle: string;
            photo: components["schemas"]["MediaInput"] | null;
        } | {
            /** @constant */
            layout: "photos";
            title: string;
            /** @description One to four. */
            items: {
                id: string;
                photo: components["schemas"]["MediaInput"];
                caption: string;
            }[];
        } | {
            /** @constant */
            layout: "notes";
            title: string;
            items: {
                id: string;
                heading: string;
                text: string;
                attribution: string;
                isHandwritten: boolean;
                photo: components["schemas"]["MediaInput"] | null;
            }[];
        } | {
            /** @constant */
            layout: "month";
            title: string;
            /** @description YYYY-MM */
            month: string;
            photo: components["schemas"]["MediaInput"] | null;
            birthdays: {
                day: number;
                name: string;
            }[];
        };
        Profile: {
            id: string;
            userId: string | null;
            name: string;
            /** @description Shown in place of the first name. */
            calledName: string | null;
            /** @enum {string} */
            kind: "member" | "child" | "pet" | "memorial" | "placeholder";
            birthDate: string | null;
            deathDate: string | null;
            isDeceased: boolean;
            isAdmin: boolean;
            /** @description A placeholder that joins siblings. Their next real parent replaces it. */
            isUnknownParent: boolean;
            isPremium: boolean;
            guardianIds: string[];
            photo: components["schemas"]["Media"] | null;
            /** @description The relation key from the viewer’s side. A composed key joins its parts with ".". */
            relation: string;
            bio: string;
            isPetCardEnabled: boolean;
            /** @description True for a member, and for a former member whose account still exists. */
            hasAccount: boolean;
            canEdit: boolean;
            /** @description Details of merged duplicates, for the member or the guardians. */
            offers: components["schemas"]["ProfileOffer"][];
            deathReport: components["schemas"]["DeathReport"] | null;
            /** @description From the viewer to this person. `step` is what each person is to the one before. Empty past the search limits. */
            relationChain: {
                /** @enum {string} */
                step: "parent" | "child" | "partner" | "formerPartner";
                person: components["schemas"]["Person"];
            }[];
            relatives: {
                /** @enum {string} */
                step: "parent" | "child" | "partner" | "formerPartner";
                relationship: components["schemas"]["Relationship"];
                person: components["schemas"]["Person"];
            }[];
        };
        ProfileInput: {
            id: string;
            userId: string | null;
            name: string;
            /** @description Shown in place of the first name. */
            calledName: string | null;
            /** @enum {string} */
            kind: "member" | "child" | "pet" | "memorial" | "placeholder";
            birthDate: string | null;
            deathDate: string | null;
            isDeceased: boolean;
            isAdmin: boolean;
            /** @description A placeholder that joins siblings. Their next real parent replaces it. */
            isUnknownParent: boolean;
            isPremium: boolean;
            guardianIds: string[];
            photo: components["schemas"]["MediaInput"] | null;
            /** @description The relation key from the viewer’s side. A composed key joins its parts with ".". */
            relation: string;
            bio: string;
            isPetCardEnabled: boolean;
            /** @description True for a member, and for a former member whose account still exists. */
            hasAccount: boolean;
            canEdit: boolean;
            /** @description Details of merged duplicates, for the member or the guardians. */
            offers: components["schemas"]["ProfileOfferInput"][];
            deathReport: components["schemas"]["DeathReportInput"] | null;
            /** @description From the viewer to this person. `step` is what each person is to the one before. Empty past the search limits. */
            relationChain: {
                /** @enum {string} */
                step: "parent" | "child" | "partner" | "formerPartner";
                person: components["schemas"]["PersonInput"];
            }[];
            relatives: {
                /** @enum {string} */
                step: "parent" | "child" | "partner" | "formerPartner";
                relationship: components["schemas"]["RelationshipInput"];
                person: components["schemas"]["PersonInput"];
            }[];
        };
        ProfileOffer: {
            id: string;
            name: string | null;
            calledName: string | null;
            birthDate: string | null;
            deathDate: string | null;
            bio: string | null;
            photo: components["schemas"]["Media"] | null;
        };
        ProfileOfferInput: {
            id: string;
            name: string | null;
            calledName: string | null;
            birthDate: string | null;
            deathDate: string | null;
            bio: string | null;
            photo: components["schemas"]["MediaInput"] | null;
        };
        Prompt: {
            id: string;
            /** @enum {string} */
            theme: "childhood" | "school" | "work" | "love" | "parenting";
            text: string;
            /** @description The question about someone else. "{name}" stands for their first name. */
            aboutText: string;
            heading: string;
        };
        PromptInput: {
            id: string;
            /** @enum {string} */
            theme: "childhood" | "school" | "work" | "love" | "parenting";
            text: string;
            /** @description The question about someone else. "{name}" stands for their first name. */
            aboutText: string;
            heading: string;
        };
        Relationship: {
            id: string;
            /** @enum {string} */
            type: "parent" | "partner";
            /** @description For the type "parent", the parent. */
            fromPersonId: string;
            toPersonId: string;
            coupleStatus: ("married" | "partnered" | "former") | null;
        };
        RelationshipInput: {
            id: string;
            /** @enum {string} */
            type: "parent" | "partner";
            /** @description For the type "parent", the parent. */
            fromPersonId: string;
            toPersonId: string;
            coupleStatus: ("married" | "partnered" | "former") | null;
        };
        Report: {
            id: string;
            /**
             * @description "profile" is a person without an account. Removing it clears its bio and photo.
             * @enum {string}
             */
            type: "person" | "post" | "comment" | "message" | "cardEntry" | "answer" | "journal" | "event" | "trip" | "tripItem" | "wishList" | "wishItem" | "giftIdea" | "timeCapsuleItem" | "profile";
            reason: string;
            authorName: string;
            text: string;
            media: components["schemas"]["Media"][];
            createdAt: string;
        };
        ReportInput: {
            id: string;
            /**
             * @description "profile" is a person without an account. Removing it clears its bio and photo.
             * @enum {string}
             */
            type: "person" | "post" | "comment" | "message" | "cardEntry" | "answer" | "journal" | "event" | "trip" | "tripItem" | "wishList" | "wishItem" | "giftIdea" | "timeCapsuleItem" | "profile";
            reason: string;
            authorName: string;
            text: string;
            media: components["schemas"]["MediaInput"][];
            createdAt: string;
        };
        ResourceChange: {
            /** @description Null for a resource that belongs to the account. */
            familyId: string | null;
            type: components["schemas"]["ResourceType"];
            id: string;
            /** @description The resource that contains it, such as a comment’s post. */
            parentId?: string;
            /**
             * @description It was deleted, or the recipient can no longer see it.
             * @constant
             */
            isRemoved?: true;
        };
        ResourceChangeInput: {
            /** @description Null for a resource that belongs to the account. */
            familyId: string | null;
            type: components["schemas"]["ResourceTypeInput"];
            id: string;
            /** @description The resource that contains it, such as a comment’s post. */
            parentId?: string;
            /**
             * @description It was deleted, or the recipient can no longer see it.
             * @constant
             */
            isRemoved?: true;
        };
        /** @enum {string} */
        ResourceType: "user" | "family" | "invite" | "report" | "archive" | "person" | "profileOffer" | "post" | "comment" | "card" | "cardEntry" | "conversation" | "message" | "event" | "trip" | "tripItem" | "monthPhoto" | "wishList" | "wishItem" | "giftIdea" | "answer" | "biography" | "journal" | "accessGrant" | "vaultItem" | "timeCapsule" | "timeCapsuleItem" | "keepsakeOrder";
        /** @enum {string} */
        ResourceTypeInput: "user" | "family" | "invite" | "report" | "archive" | "person" | "profileOffer" | "post" | "comment" | "card" | "cardEntry" | "conversation" | "message" | "event" | "trip" | "tripItem" | "monthPhoto" | "wishList" | "wishItem" | "giftIdea" | "answer" | "biography" | "journal" | "accessGrant" | "vaultItem" | "timeCapsule" | "timeCapsuleItem" | "keepsakeOrder";
        SearchResult: {
            id: string;
            /** @enum {string} */
            type: "person" | "event" | "trip" | "post" | "comment" | "answer" | "journal" | "message";
            target: components["schemas"]["Target"];
            /** @description Empty for a post, an answer and a message. */
            title: components["schemas"]["HighlightedText"];
            excerpt: components["schemas"]["HighlightedText"];
            /** @description The person found, or the author. Null for the assistant, events and trips. */
            personId: string | null;
            /** @description An instant, or for a trip or an all-day event a calendar date. */
            date: string | null;
        };
        SearchResultInput: {
            id: string;
            /** @enum {string} */
            type: "person" | "event" | "trip" | "post" | "comment" | "answer" | "journal" | "message";
            target: components["schemas"]["TargetInput"];
            /** @description Empty for a post, an answer and a message. */
            title: components["schemas"]["HighlightedTextInput"];
            excerpt: components["schemas"]["HighlightedTextInput"];
            /** @description The person found, or the author. Null for the assistant, events and trips. */
            personId: string | null;
            /** @description An instant, or for a trip or an all-day event a calendar date. */
            date: string | null;
        };
        ServerEvents: {
            "resource:changed": components["schemas"]["ResourceChange"];
            "message:new": components["schemas"]["Message"];
            typing: components["schemas"]["ConversationActivity"];
            "notification:new": {
                familyId: string | null;
                target: components["schemas"]["Target"];
            };
            "notifications:changed": Record<string, never>;
            "push:new": {
                familyId: string | null;
                target: components["schemas"]["Target"];
            };
        };
        ServerEventsInput: {
            "resource:changed": components["schemas"]["ResourceChangeInput"];
            "message:new": components["schemas"]["MessageInput"];
            typing: components["schemas"]["ConversationActivityInput"];
            "notification:new": {
                familyId: string | null;
                target: components["schemas"]["TargetInput"];
            };
            "notifications:changed": Record<string, never>;
            "push:new": {
                familyId: string | null;
                target: components["schemas"]["TargetInput"];
            };
        };
        SessionToken: {
            token: string;
        };
        SessionTokenInput: {
            token: string;
        };
        Shop: {
            isOrderingAvailable: boolean;
            products: {
                subtotalCents: number;
                discountCents: number;
                totalCents: number;
                /** @enum {string} */
                product: "photoBook" | "bioBook" | "card" | "calendar";
            }[];
        };
        ShopInput: {
            isOrderingAvailable: boolean;
            products: {
                subtotalCents: number;
                discountCents: number;
                totalCents: number;
                /** @enum {string} */
                product: "photoBook" | "bioBook" | "card" | "calendar";
            }[];
        };
        Slideshow: {
            slides: components["schemas"]["FamilyPhoto"][];
            birthdays: {
                name: string;
                calledName?: string;
                date: string;
            }[];
        };
        SlideshowInput: {
            slides: components["schemas"]["FamilyPhotoInput"][];
            birthdays: {
                name: string;
                calledName?: string;
                date: string;
            }[];
        };
        StoryOverview: {
            weeklyPromptId: string;
            weeklyAuthorPersonIds: string[];
            requests: {
                promptId: string;
                authorId: string;
            }[];
            /** @description The prompts that the caller has answered about the subject. */
            answeredPromptIds: string[];
        };
        StoryOverviewInput: {
            weeklyPromptId: string;
            weeklyAuthorPersonIds: string[];
            requests: {
                promptId: string;
                authorId: string;
            }[];
            /** @description The prompts that the caller has answered about the subject. */
            answeredPromptIds: string[];
        };
        Target: {
            /** @enum {string} */
            type: "post" | "card" | "trip" | "ticket" | "event" | "calendar" | "conversation" | "prompt" | "answer" | "biography" | "journal" | "accessRequests" | "wishList" | "giving" | "timeCapsule" | "order" | "archive" | "person" | "family" | "invite" | "sentInvites" | "report";
            id: string;
        };
        TargetInput: {
            /** @enum {string} */
            type: "post" | "card" | "trip" | "ticket" | "event" | "calendar" | "conversation" | "prompt" | "answer" | "biography" | "journal" | "accessRequests" | "wishList" | "giving" | "timeCapsule" | "order" | "archive" | "person" | "family" | "invite" | "sentInvites" | "report";
            id: string;
        };
        TimeCapsule: {
            id: string;
            ownerId: string;
            ownerPersonId: string | null;
            title: string;
            /** @enum {string} */
            status: "draft" | "sealed" | "open";
            /** @description Person ids. */
            recipientIds: string[];
            unlockDate: string;
            unlockAt: string;
            sealedAt: string | null;
            createdAt: string;
            /** @description Empty while the capsule is sealed. */
            items: components["schemas"]["TimeCapsuleItem"][];
        };
        TimeCapsuleInput: {
            id: string;
            ownerId: string;
            ownerPersonId: string | null;
            title: string;
            /** @enum {string} */
            status: "draft" | "sealed" | "open";
            /** @description Person ids. */
            recipientIds: string[];
            unlockDate: string;
            unlockAt: string;
            sealedAt: string | null;
            createdAt: string;
            /** @description Empty while the capsule is sealed. */
            items: components["schemas"]["TimeCapsuleItemInput"][];
        };
        TimeCapsuleItem: {
            id: string;
            text: string;
            media: components["schemas"]["Media"] | null;
        };
        TimeCapsuleItemInput: {
            id: string;
            text: string;
            media: components["schemas"]["MediaInput"] | null;
        };
        TimeCapsuleSummary: {
            id: string;
            ownerId: string;
            ownerPersonId: string | null;
            title: string;
            /** @enum {string} */
            status: "draft" | "sealed" | "open";
            /** @description Person ids. */
            recipientIds: string[];
            unlockDate: string;
            unlockAt: string;
            sealedAt: string | null;
            createdAt: string;
        };
        TimeCapsuleSummaryInput: {
            id: string;
            ownerId: string;
            ownerPersonId: string | null;
            title: string;
            /** @enum {string} */
            status: "draft" | "sealed" | "open";
            /** @description Person ids. */
            recipientIds: string[];
            unlockDate: string;
            unlockAt: string;
            sealedAt: string | null;
            createdAt: string;
        };
        Tree: {
            people: components["schemas"]["Person"][];
            relationships: components["schemas"]["Relationship"][];
        };
        TreeInput: {
            people: components["schemas"]["PersonInput"][];
            relationships: components["schemas"]["RelationshipInput"][];
        };
        Trip: {
            id: string;
            title: string;
            startDate: string;
            endDate: string;
            cover: components["schemas"]["Media"] | null;
            isTravellersOnly: boolean;
            travellerPersonIds: string[];
            items: components["schemas"]["TripItem"][];
            canEdit: boolean;
            canDelete: boolean;
        };
        TripInput: {
            id: string;
            title: string;
            startDate: string;
            endDate: string;
            cover: components["schemas"]["MediaInput"] | null;
            isTravellersOnly: boolean;
            travellerPersonIds: string[];
            items: components["schemas"]["TripItemInput"][];
            canEdit: boolean;
            canDelete: boolean;
        };
        TripItem: {
            id: string;
            tripId: string;
            /** @enum {string} */
            kind: "flight" | "lodging" | "activity";
            personIds: string[];
            title: string;
            localStart: string;
            startsAt: string;
            startTimeZone: string;
            localEnd: string | null;
            endsAt: string | null;
            endTimeZone: string;
            detail: string;
            flightNumber: string;
            departureAirport: string;
            departureCity: string;
            arrivalAirport: string;
            arrivalCity: string;
            address: string;
            /** @description Empty unless the caller is a traveller. */
            confirmationCode: string;
            canEdit: boolean;
        };
        TripItemInput: {
            id: string;
            tripId: string;
            /** @enum {string} */
            kind: "flight" | "lodging" | "activity";
            personIds: string[];
            title: string;
            localStart: string;
            startsAt: string;
            startTimeZone: string;
            localEnd: string | null;
            endsAt: string | null;
            endTimeZone: string;
            detail: string;
            flightNumber: string;
            departureAirport: string;
            departureCity: string;
            arrivalAirport: string;
            arrivalCity: string;
            address: string;
            /** @description Empty unless the caller is a traveller. */
            confirmationCode: string;
            canEdit: boolean;
        };
        VaultItem: {
            id: string;
            title: string;
            fileName: string;
            mimeType: string;
            bytes: number;
            createdAt: string;
        };
        VaultItemInput: {
            id: string;
            title: string;
            fileName: string;
            mimeType: string;
            bytes: number;
            createdAt: string;
        };
        WishItem: {
            id: string;
            title: string;
            link: string | null;
            priceCents: number | null;
            note: string;
            photo: components["schemas"]["Media"] | null;
            isReceived: boolean;
            thankedAt: string | null;
        };
        WishItemInput: {
            id: string;
            title: string;
            link: string | null;
            priceCents: number | null;
            note: string;
            photo: components["schemas"]["MediaInput"] | null;
            isReceived: boolean;
            thankedAt: string | null;
        };
        WishList: {
            id: string;
            personId: string;
            title: string;
            isForBirthday: boolean;
            /** @description Null unless the caller can see it. */
            event: {
                id: string;
                title: string;
            } | null;
            occasion: string;
            /** @description Items that are not yet received. */
            itemCount: number;
            /** @constant */
            role: "owner";
            items: components["schemas"]["WishItem"][];
        } | {
            id: string;
            personId: string;
            title: string;
            isForBirthday: boolean;
            /** @description Null unless the caller can see it. */
            event: {
                id: string;
                title: string;
            } | null;
            occasion: string;
            /** @description Items that are not yet received. */
            itemCount: number;
            /** @enum {string} */
            role: "guardian" | "relative";
            items: components["schemas"]["ClaimableWishItem"][];
        };
        WishListInput: {
            id: string;
            personId: string;
            title: string;
            isForBirthday: boolean;
            /** @description Null unless the caller can see it. */
            event: {
                id: string;
                title: string;
            } | null;
            occasion: string;
            /** @description Items that are not yet received. */
            itemCount: number;
            /** @constant */
            role: "owner";
            items: components["schemas"]["WishItemInput"][];
        } | {
            id: string;
            personId: string;
            title: string;
            isForBirthday: boolean;
            /** @description Null unless the caller can see it. */
            event: {
                id: string;
                title: string;
            } | null;
            occasion: string;
            /** @description Items that are not yet received. */
            itemCount: number;
            /** @enum {string} */
            role: "guardian" | "relative";
            items: components["schemas"]["ClaimableWishItemInput"][];
        };
        WishListSummary: {
            id: string;
            personId: string;
            title: string;
            isForBirthday: boolean;
            /** @description Null unless the caller can see it. */
            event: {
                id: string;
                title: string;
            } | null;
            occasion: string;
            /** @description Items that are not yet received. */
            itemCount: number;
        };
        WishListSummaryInput: {
            id: string;
            personId: string;
            title: string;
            isForBirthday: boolean;
            /** @description Null unless the caller can see it. */
            event: {
                id: string;
                title: string;
            } | null;
            occasion: string;
            /** @description Items that are not yet received. */
            itemCount: number;
        };
        Yearbook: {
            year: number;
            title: string;
            cover: components["schemas"]["Media"] | null;
            pages: components["schemas"]["PrintedPage"][];
            hiddenItemIds: string[];
        };
        YearbookInput: {
            year: number;
            title: string;
            cover: components["schemas"]["MediaInput"] | null;
            pages: components["schemas"]["PrintedPageInput"][];
            hiddenItemIds: string[];
        };
        YearbookSummary: {
            year: number;
            title: string;
            cover: components["schemas"]["Media"] | null;
        };
        YearbookSummaryInput: {
            year: number;
            title: string;
            cover: components["schemas"]["MediaInput"] | null;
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
    listAccessRequests: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["AccessGrant"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    decideAccessGrant: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                accessGrantId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    isApproved: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Default Response */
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
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    updateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    theme?: "classic" | "warm";
                    timeZone?: string;
                    locale?: string;
                    /** @description 1 is Monday and 7 is Sunday. */
                    firstWeekday?: number;
                    discoverableByEmail?: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Default Response */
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
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["DeviceSession"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    revokeSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    getArchive: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        archive: components["schemas"]["Archive"] | null;
                    };
                };
            };
            /** @description Default Response */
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
    requestArchive: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        archive: components["schemas"]["Archive"] | null;
                    };
                };
            };
            /** @description Default Response */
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
    downloadArchivePart: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                archiveId: string;
                partNumber: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/zip": unknown;
                };
            };
            /** @description Default Response */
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
    listAssistantSuggestions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: string[];
                    };
                };
            };
            /** @description Default Response */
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
                "application/json": {
                    /** Format: email */
                    email: string;
                    password?: string;
                    /** @enum {boolean} */
                    hasAcceptedTerms: true;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        signUpToken: string;
                    };
                };
            };
            /** @description Default Response */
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
    confirmEmail: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @default Phone */
                    deviceName?: string;
                    /** @default UTC */
                    timeZone?: string;
                    signUpToken?: string;
                    token: string;
                    password?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        token: string;
                        /** @description A sign-up on another device had a password, which was not set. */
                        isPasswordDropped: boolean;
                    };
                };
            };
            /** @description Default Response */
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
                "application/json": {
                    /** @default Phone */
                    deviceName?: string;
                    /** @default UTC */
                    timeZone?: string;
                    /** Format: email */
                    email: string;
                    password: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionToken"];
                };
            };
            /** @description Default Response */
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
    requestCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    verifyCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @default Phone */
                    deviceName?: string;
                    /** @default UTC */
                    timeZone?: string;
                    signUpToken?: string;
                    /** Format: email */
                    email: string;
                    code: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        token: string;
                        /** @description A sign-up on another device had a password, which was not set. */
                        isPasswordDropped: boolean;
                    };
                };
            };
            /** @description Default Response */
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
                "application/json": {
                    /** Format: email */
                    email: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
                "application/json": {
                    /** @default Phone */
                    deviceName?: string;
                    /** @default UTC */
                    timeZone?: string;
                    proof: {
                        /** Format: email */
                        email: string;
                        code: string;
                    } | {
                        token: string;
                    };
                    password: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionToken"];
                };
            };
            /** @description Default Response */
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
    listBiographies: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["BiographySummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    getBiography: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Biography"];
                };
            };
            /** @description Default Response */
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
    startBiographyReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Biography"];
                };
            };
            /** @description Default Response */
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
    updateChapter: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
                theme: "childhood" | "school" | "work" | "love" | "parenting";
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The chapter’s revision that the caller read. */
                    revision?: number;
                    title?: string;
                    sections?: {
                        answerId: string;
                        isIncluded?: boolean;
                        text?: string;
                        /** @description The texts that the edit started from. With them, a concurrent change is merged and not overwritten. */
                        base?: {
                            text?: string;
                        };
                        /** @description The section’s newerText that the editor was shown. */
                        offeredText?: string;
                        /** @description Ends the offer of a new or changed answer, taken or not. */
                        isOfferSettled?: boolean;
                    }[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Biography"];
                };
            };
            /** @description Default Response */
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
    reviewChapter: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
                theme: "childhood" | "school" | "work" | "love" | "parenting";
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The chapter’s revision that the caller read. */
                    revision: number;
                    /** @enum {string} */
                    decision: "approved" | "flagged";
                    /** @default  */
                    note?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Biography"];
                };
            };
            /** @description Default Response */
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
    dismissChapterFlags: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
                theme: "childhood" | "school" | "work" | "love" | "parenting";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Biography"];
                };
            };
            /** @description Default Response */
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
    downloadBiography: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A PDF file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Default Response */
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
    checkBiographyPrint: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrintCheck"];
                };
            };
            /** @description Default Response */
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
    listBlocks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Block"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    blockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    unblockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    listCalendarEntries: {
        parameters: {
            query: {
                from: string;
                to: string;
                /** @description Decides the days of timed events. The default is the account’s. */
                timeZone?: string;
            };
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["CalendarEntry"][];
                    };
                };
            };
            /** @description Default Response */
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
    getMonthPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
                month: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MonthPhoto"];
                };
            };
            /** @description Default Response */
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
    setMonthPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
                month: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    mediaId: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MonthPhoto"];
                };
            };
            /** @description Default Response */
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
    clearMonthPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
                month: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MonthPhoto"];
                };
            };
            /** @description Default Response */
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
    getCalendarSubscription: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CalendarSubscription"];
                };
            };
            /** @description Default Response */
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
    createCalendarSubscription: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CalendarSubscription"];
                };
            };
            /** @description Default Response */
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
    revokeCalendarSubscription: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CalendarSubscription"];
                };
            };
            /** @description Default Response */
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
    listCards: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                personId?: string;
                period?: "all" | "current";
            };
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["CardSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    getCard: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                cardId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BirthdayCard"];
                };
            };
            /** @description Default Response */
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
    replaceGuestLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                cardId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BirthdayCard"];
                };
            };
            /** @description Default Response */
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
    thankCardSigners: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                cardId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @default  */
                    text?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BirthdayCard"];
                };
            };
            /** @description Default Response */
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
    createCardEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                cardId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind: "text" | "photo" | "voice" | "video";
                    /** @default  */
                    text?: string;
                    mediaId?: string | null;
                    personId?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CardEntry"];
                };
            };
            /** @description Default Response */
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
    deleteCardEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                cardEntryId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    updateCardEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                cardEntryId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind?: "text" | "photo" | "voice" | "video";
                    text?: string;
                    mediaId?: string | null;
                    /** @description The texts that the edit started from. With them, a concurrent change is merged and not overwritten. */
                    base?: {
                        text?: string;
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CardEntry"];
                };
            };
            /** @description Default Response */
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
    listComments: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Comment"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    createComment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    text: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comment"];
                };
            };
            /** @description Default Response */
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
    deleteComment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                commentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    updateComment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                commentId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    text: string;
                    /** @description The texts that the edit started from. With them, a concurrent change is merged and not overwritten. */
                    base?: {
                        text?: string;
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comment"];
                };
            };
            /** @description Default Response */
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
    requestIdentityCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    confirmIdentity: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    password: string;
                } | {
                    code: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
                "application/json": {
                    password: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    requestEmailChange: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    confirmEmailChange: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    code: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    reportDeath: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    deathDate: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    cancelDeathReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    confirmDeathReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    listPeople: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Person"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    createPerson: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    calledName?: string | null;
                    /** @enum {string} */
                    kind: "child" | "pet" | "memorial" | "placeholder";
                    bio?: string;
                    birthDate?: string | null;
                    deathDate?: string | null;
                    isDeceased?: boolean;
                    isPetCardEnabled?: boolean;
                    photoId?: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Default Response */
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
    createEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    /** Format: date-time */
                    startsAt: string;
                    /** Format: date-time */
                    endsAt: string;
                    /** @description The default is the account’s. */
                    timeZone?: string;
                    /**
                     * @description Covers the whole days of startsAt and endsAt in timeZone.
                     * @default false
                     */
                    isAllDay?: boolean;
                    /** @default  */
                    place?: string;
                    /** @default  */
                    notes?: string;
                    /** @default null */
                    coverMediaId?: string | null;
                    /**
                     * @description The default is "selected" with guestPersonIds, and "all" without.
                     * @enum {string}
                     */
                    audience?: "all" | "selected";
                    /** @default false */
                    isGiftExchange?: boolean;
                    /** @default  */
                    budgetNote?: string;
                    /**
                     * @description User ids. The caller is always a host.
                     * @default []
                     */
                    coHostIds?: string[];
                    /**
                     * @description For the audience "selected". Hosts are always guests.
                     * @default []
                     */
                    guestPersonIds?: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description Default Response */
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
    getEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                eventId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description Default Response */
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
    deleteEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                eventId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    updateEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                eventId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title?: string;
                    /** Format: date-time */
                    startsAt?: string;
                    /** Format: date-time */
                    endsAt?: string;
                    timeZone?: string;
                    /** @description Covers the whole days of startsAt and endsAt in timeZone. */
                    isAllDay?: boolean;
                    place?: string;
                    notes?: string;
                    coverMediaId?: string | null;
                    /** @enum {string} */
                    audience?: "all" | "selected";
                    isGiftExchange?: boolean;
                    budgetNote?: string;
                    /** @description An array replaces the list; an object changes it. */
                    coHostIds?: string[] | {
                        add?: string[];
                        remove?: string[];
                        order?: string[];
                    };
                    /** @description An array replaces the list; an object changes it. */
                    guestPersonIds?: string[] | {
                        add?: string[];
                        remove?: string[];
                        order?: string[];
                    };
                    /** @description The texts that the edit started from. With them, a concurrent change is merged and not overwritten. */
                    base?: {
                        notes?: string;
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description Default Response */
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
    cancelEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                eventId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description Default Response */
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
    setRsvp: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                eventId: string;
                personId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    answer: "yes" | "no" | "maybe" | "none";
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description Default Response */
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
    createFamily: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    profile?: {
                        name: string;
                        /** @default null */
                        birthDate?: string | null;
                        photoId?: string | null;
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Membership"];
                };
            };
            /** @description Default Response */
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
    renameFamily: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    getFamilyStorage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FamilyStorage"];
                };
            };
            /** @description Default Response */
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
                familyId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    setMemberRole: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    isAdmin: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    listGedcomImports: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["GedcomImport"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    createGedcomImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GedcomPreview"];
                };
            };
            /** @description Default Response */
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
    commitGedcomImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                gedcomImportId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @default [] */
                    matches?: {
                        /** @description An index into the preview’s `people`. */
                        index: number;
                        personId: string;
                    }[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GedcomImport"];
                };
            };
            /** @description Default Response */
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
    previewGedcomUndo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                gedcomImportId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GedcomUndoPreview"];
                };
            };
            /** @description Default Response */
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
    undoGedcomImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                gedcomImportId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    exportGedcom: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": string;
                };
            };
            /** @description Default Response */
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
    listClaimedGifts: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ClaimedGift"][];
                    };
                };
            };
            /** @description Default Response */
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
    claimWishItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                wishItemId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    unclaimWishItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                wishItemId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    claimGiftIdea: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                giftIdeaId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    unclaimGiftIdea: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                giftIdeaId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    runDraw: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                eventId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @default false */
                    arePartnersExcluded?: boolean;
                    /**
                     * @description Guests to leave out. It must include the event’s guestIdsWithoutGuardian.
                     * @default []
                     */
                    excludedPersonIds?: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description Default Response */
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
    revealMatch: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                eventId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description A managed profile. The default is the caller. */
                    personId?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GiftMatch"];
                };
            };
            /** @description Default Response */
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
    addDrawParticipant: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                eventId: string;
                personId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description Default Response */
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
    removeDrawParticipant: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                eventId: string;
                personId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description Default Response */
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
    listGiftIdeas: {
        parameters: {
            query: {
                personId: string;
            };
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["GiftIdea"][];
                    };
                };
            };
            /** @description Default Response */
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
    createGiftIdea: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    /** @default null */
                    link?: string | null;
                    /** @default null */
                    priceCents?: number | null;
                    /** @default  */
                    note?: string;
                    personId: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GiftIdea"];
                };
            };
            /** @description Default Response */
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
    deleteGiftIdea: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                giftIdeaId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    updateGiftIdea: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                giftIdeaId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title?: string;
                    link?: string | null;
                    priceCents?: number | null;
                    note?: string;
                    /** @description The texts that the edit started from. With them, a concurrent change is merged and not overwritten. */
                    base?: {
                        note?: string;
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GiftIdea"];
                };
            };
            /** @description Default Response */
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
    setGiftIdeaGiven: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                giftIdeaId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    isGiven: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GiftIdea"];
                };
            };
            /** @description Default Response */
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
    listInvites: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Invite"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    createInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email?: string;
                    /** @enum {string} */
                    relationType: "partner" | "parent" | "child" | "self";
                    relatedPersonId?: string;
                    /** @description The invitee’s further parents: people, or the caller’s invites. */
                    parentIds?: string[];
                    /** @description The invitee’s further children: people, or the caller’s invites. */
                    childIds?: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invite"];
                };
            };
            /** @description Default Response */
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
    resendInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inviteId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invite"];
                };
            };
            /** @description Default Response */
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
    revokeInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inviteId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    findInvitee: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        invitee: components["schemas"]["Invitee"] | null;
                    };
                };
            };
            /** @description Default Response */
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
    previewInvite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    token: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitePreview"];
                };
            };
            /** @description Default Response */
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
    listReceivedInvites: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["InvitePreview"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    acceptInvite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    invite: {
                        token: string;
                    } | {
                        inviteId: string;
                    };
                    profile?: {
                        name: string;
                        /** @default null */
                        birthDate?: string | null;
                        photoId?: string | null;
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Membership"];
                };
            };
            /** @description Default Response */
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
    listJournals: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                ownerPersonId?: string;
            };
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["JournalSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    createJournal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    /** @description A photo is an <img> with `data-media-id`, or with the media’s URL as `src`. */
                    bodyHtml: string;
                    /** @enum {string} */
                    visibility: "private" | "shared" | "descendants";
                    /** @description Person ids, read only when `visibility` becomes "descendants". The default is the current descendants. */
                    readerIds?: string[];
                    /** @enum {string} */
                    template?: "blank" | "recipe" | "travelLog" | "familyHistory";
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Journal"];
                };
            };
            /** @description Default Response */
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
    listDescendants: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Person"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    listJournalReaders: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                journalId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["AccessGrant"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    getJournal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                journalId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Journal"];
                };
            };
            /** @description Default Response */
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
    updateJournal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                journalId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    /** @description A photo is an <img> with `data-media-id`, or with the media’s URL as `src`. */
                    bodyHtml: string;
                    /** @enum {string} */
                    visibility: "private" | "shared" | "descendants";
                    /** @description Person ids, read only when `visibility` becomes "descendants". The default is the current descendants. */
                    readerIds?: string[];
                    /** @description The revision that was edited. If it is stale, the response is a new copy. */
                    revision: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Journal"];
                };
            };
            /** @description Default Response */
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
    deleteJournal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                journalId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    editJournal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                journalId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title?: string;
                    /** @description A photo is an <img> with `data-media-id`, or with the media’s URL as `src`. */
                    bodyHtml?: string;
                    /** @enum {string} */
                    visibility?: "private" | "shared" | "descendants";
                    /** @description Person ids, read only when `visibility` becomes "descendants". The default is the current descendants. */
                    readerIds?: string[];
                    /** @description The values that the edit started from. With them, a concurrent change is merged and not overwritten. */
                    base?: {
                        bodyHtml?: string;
                        /** @enum {string} */
                        visibility?: "private" | "shared" | "descendants";
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Journal"];
                };
            };
            /** @description Default Response */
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
    getShop: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shop"];
                };
            };
            /** @description Default Response */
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
    previewKeepsake: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    content: components["schemas"]["KeepsakeContentInput"];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["KeepsakePreview"];
                };
            };
            /** @description Default Response */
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
    createOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    content: components["schemas"]["KeepsakeContentInput"];
                    address: components["schemas"]["AddressInput"];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["KeepsakeOrder"];
                };
            };
            /** @description Default Response */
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
    listOrders: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["KeepsakeOrder"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    getOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                orderId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["KeepsakeOrder"];
                };
            };
            /** @description Default Response */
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
    startCheckout: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                orderId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        checkoutUrl: string;
                    };
                };
            };
            /** @description Default Response */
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
    cancelOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                orderId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["KeepsakeOrder"];
                };
            };
            /** @description Default Response */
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
    downloadPrintFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                orderId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Default Response */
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
    getMedia: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mediaId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MediaDetails"];
                };
            };
            /** @description Default Response */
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
    previewMerge: {
        parameters: {
            query: {
                duplicatePersonId: string;
            };
            header?: never;
            path: {
                personId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MergePreview"];
                };
            };
            /** @description Default Response */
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
    mergePeople: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    duplicatePersonId: string;
                    /** @description The side that a field is taken from, in place of the preview’s `merged` value. */
                    sources?: {
                        [key: string]: "kept" | "duplicate";
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Default Response */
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
    resolveProfileOffer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                profileOfferId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    fields: components["schemas"]["DetailFieldInput"][];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    listConversations: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Conversation"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    startConversation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    userId: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationDetail"];
                };
            };
            /** @description Default Response */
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
    getConversation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationDetail"];
                };
            };
            /** @description Default Response */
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
    updateConversation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversationId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    isMuted: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationDetail"];
                };
            };
            /** @description Default Response */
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
    markConversationRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversationId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    messageId: string;
                    /**
                     * Format: date-time
                     * @description The `sentAt` of the message. It sets the marker if the message has been deleted or hidden.
                     */
                    sentAt?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    listMessages: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                order?: "newestFirst" | "oldestFirst";
            };
            header?: never;
            path: {
                conversationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Message"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    sendMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversationId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @default  */
                    text?: string;
                    mediaId?: string;
                    /** @description Sending the same value again returns the first message. */
                    clientId?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            /** @description Default Response */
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
    deleteMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                messageId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    listNotifications: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                /** @description Leaves out the caller’s other families. */
                familyId?: string;
                filter?: "all" | "memories";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Notification"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    countUnreadNotifications: {
        parameters: {
            query?: {
                /** @description Leaves out the caller’s other families. */
                familyId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        count: number;
                        otherFamilies: {
                            familyId: string;
                            count: number;
                        }[];
                    };
                };
            };
            /** @description Default Response */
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
    readNotification: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notificationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    readAllNotifications: {
        parameters: {
            query?: {
                /** @description Leaves out the caller’s other families. */
                familyId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettings"];
                };
            };
            /** @description Default Response */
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
                "application/json": {
                    groups?: {
                        family?: boolean;
                        events?: boolean;
                        messages?: boolean;
                        reminders?: boolean;
                        account?: boolean;
                    };
                    digestMode?: boolean;
                    isDigestMailEnabled?: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettings"];
                };
            };
            /** @description Default Response */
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
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Default Response */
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
    deletePerson: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    updatePerson: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name?: string;
                    calledName?: string | null;
                    /** @enum {string} */
                    kind?: "child" | "pet" | "memorial" | "placeholder";
                    bio?: string;
                    birthDate?: string | null;
                    deathDate?: string | null;
                    isDeceased?: boolean;
                    isPetCardEnabled?: boolean;
                    photoId?: string | null;
                    /** @description The texts that the edit started from. With them, a concurrent change is merged and not overwritten. */
                    base?: {
                        bio?: string;
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Default Response */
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
    addGuardian: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    removeGuardian: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    listPosts: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                filter?: "all" | "photos" | "memories";
                personId?: string;
            };
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Post"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    createPost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    text: string;
                    /** @default [] */
                    mediaIds?: string[];
                    /** @enum {string} */
                    audience: "all" | "selected";
                    /** @default [] */
                    viewerIds?: string[];
                    /** @default false */
                    isMemory?: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Post"];
                };
            };
            /** @description Default Response */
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
    listPostsOnThisDay: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Post"][];
                    };
                };
            };
            /** @description Default Response */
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
    getPost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Post"];
                };
            };
            /** @description Default Response */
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
    deletePost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    updatePost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    text?: string;
                    /** @description An array replaces the list; an object changes it. */
                    mediaIds?: string[] | {
                        add?: string[];
                        remove?: string[];
                        order?: string[];
                    };
                    /** @enum {string} */
                    audience?: "all" | "selected";
                    /** @description An array replaces the list; an object changes it. */
                    viewerIds?: string[] | {
                        add?: string[];
                        remove?: string[];
                        order?: string[];
                    };
                    isMemory?: boolean;
                    /** @description The texts that the edit started from. With them, a concurrent change is merged and not overwritten. */
                    base?: {
                        text?: string;
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Post"];
                };
            };
            /** @description Default Response */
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
    likePost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    unlikePost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    getPremium: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Premium"];
                };
            };
            /** @description Default Response */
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
    verifyPurchase: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    store: "apple" | "google";
                    /** @description Apple’s signed transaction, or Google’s purchase token. */
                    token: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Premium"];
                };
            };
            /** @description Default Response */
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
    getTree: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tree"];
                };
            };
            /** @description Default Response */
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
    createRelationship: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    type: "parent" | "partner";
                    fromPersonId: string;
                    toPersonId: string;
                    coupleStatus?: ("married" | "partnered" | "former") | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Relationship"];
                };
            };
            /** @description Default Response */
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
    deleteRelationship: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                relationshipId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    updateRelationship: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                relationshipId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    coupleStatus: "married" | "partnered" | "former";
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Relationship"];
                };
            };
            /** @description Default Response */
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
    addRelative: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                personId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    relation: "parent" | "child" | "partner" | "sibling";
                    relative: {
                        personId: string;
                    } | {
                        name: string;
                        calledName?: string | null;
                        /** @enum {string} */
                        kind: "child" | "pet" | "memorial" | "placeholder";
                        bio?: string;
                        birthDate?: string | null;
                        deathDate?: string | null;
                        isDeceased?: boolean;
                        isPetCardEnabled?: boolean;
                        photoId?: string | null;
                    };
                    /** @enum {string} */
                    coupleStatus?: "married" | "partnered" | "former";
                    /** @description For a child, the further parents. For a sibling, the shared parents; the default is all. */
                    parentPersonIds?: string[];
                    /** @description For a parent or a partner, their further children. */
                    childPersonIds?: string[];
                    /** @description For a parent, their partner. */
                    partnerPersonId?: string;
                    /** @description If true, a new parent does not replace an unknown one. */
                    keepsUnknownParent?: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Default Response */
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
    createReport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    resource: {
                        /** @enum {string} */
                        type: "person" | "post" | "comment" | "message" | "cardEntry" | "answer" | "journal" | "event" | "trip" | "tripItem" | "wishList" | "wishItem" | "giftIdea" | "timeCapsuleItem";
                        id: string;
                    };
                    reason: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    listReports: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Report"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    resolveReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                reportId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    action: "dismiss" | "remove";
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    searchFamily: {
        parameters: {
            query: {
                query: string;
                /** @description Without it, the first page of every type is returned, and no cursor. */
                type?: "person" | "event" | "trip" | "post" | "comment" | "answer" | "journal" | "message";
                /** @description For each type. */
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["SearchResult"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    listPrompts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Prompt"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    getStoryOverview: {
        parameters: {
            query?: {
                subjectPersonId?: string;
            };
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoryOverview"];
                };
            };
            /** @description Default Response */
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
    createPromptRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    promptId: string;
                    recipientId: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    dismissPromptRequests: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
                promptId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    listAnswers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                promptId?: string;
                subjectPersonId?: string;
            };
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Answer"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    createAnswer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    promptId: string;
                    subjectPersonId: string;
                    text: string;
                    /** @description At most one photo and one recording. */
                    mediaIds?: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Answer"];
                };
            };
            /** @description Default Response */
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
    getAnswer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                answerId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Answer"];
                };
            };
            /** @description Default Response */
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
    deleteAnswer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                answerId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    updateAnswer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                answerId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    text?: string;
                    /** @description An array replaces the list; an object changes it. */
                    mediaIds?: string[] | {
                        add?: string[];
                        remove?: string[];
                        order?: string[];
                    };
                    /** @description The texts that the edit started from. With them, a concurrent change is merged and not overwritten. */
                    base?: {
                        text?: string;
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Answer"];
                };
            };
            /** @description Default Response */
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
    getAppInfo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        ios: components["schemas"]["AppRelease"];
                        android: components["schemas"]["AppRelease"];
                        supportEmail: string;
                    };
                };
            };
            /** @description Default Response */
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
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                        /** @description A job has failed three times and is still being retried. */
                        hasFailingJobs: boolean;
                        /** @description The jobs whose last attempt failed. */
                        failedJobCount: number;
                        /** @description Null before the first backup. */
                        lastBackupAgeHours: number | null;
                        freeDiskGigabytes: number;
                        /** @description The system time has jumped, and the server is not following it. */
                        isSystemTimeIgnored: boolean;
                    };
                };
            };
            /** @description Default Response */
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
    listTimeCapsules: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["TimeCapsuleSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    createTimeCapsule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    /** @description Person ids. */
                    recipientIds: string[];
                    /**
                     * Format: date
                     * @description It opens at 08:00 on this day, in the author’s time zone.
                     */
                    unlockDate: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeCapsuleSummary"];
                };
            };
            /** @description Default Response */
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
    getTimeCapsule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                timeCapsuleId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeCapsule"];
                };
            };
            /** @description Default Response */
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
    deleteTimeCapsule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                timeCapsuleId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    updateTimeCapsule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                timeCapsuleId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title?: string;
                    /** @description An array replaces the list; an object changes it. */
                    recipientIds?: string[] | {
                        add?: string[];
                        remove?: string[];
                        order?: string[];
                    };
                    /**
                     * Format: date
                     * @description It opens at 08:00 on this day, in the author’s time zone.
                     */
                    unlockDate?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeCapsuleSummary"];
                };
            };
            /** @description Default Response */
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
    sealTimeCapsule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                timeCapsuleId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeCapsuleSummary"];
                };
            };
            /** @description Default Response */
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
    addTimeCapsuleItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                timeCapsuleId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @default  */
                    text?: string;
                    mediaId?: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                    };
                };
            };
            /** @description Default Response */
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
    deleteTimeCapsuleItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                timeCapsuleItemId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    updateTimeCapsuleItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                timeCapsuleItemId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    text?: string;
                    mediaId?: string | null;
                    /** @description The texts that the edit started from. With them, a concurrent change is merged and not overwritten. */
                    base?: {
                        text?: string;
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    createTrip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    /** Format: date */
                    startDate: string;
                    /** Format: date */
                    endDate: string;
                    /** @default null */
                    coverMediaId?: string | null;
                    /** @default false */
                    isTravellersOnly?: boolean;
                    /**
                     * @description The default is the caller.
                     * @default []
                     */
                    travellerPersonIds?: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Trip"];
                };
            };
            /** @description Default Response */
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
    getTrip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                tripId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Trip"];
                };
            };
            /** @description Default Response */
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
    deleteTrip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                tripId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    updateTrip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                tripId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title?: string;
                    /** Format: date */
                    startDate?: string;
                    /** Format: date */
                    endDate?: string;
                    coverMediaId?: string | null;
                    isTravellersOnly?: boolean;
                    /** @description An array replaces the list; an object changes it. */
                    travellerPersonIds?: string[] | {
                        add?: string[];
                        remove?: string[];
                        order?: string[];
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Trip"];
                };
            };
            /** @description Default Response */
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
    leaveTrip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                tripId: string;
                personId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    createTripItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                tripId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind: "flight" | "lodging" | "activity";
                    /** @description The airline of a flight, or the name of the lodging or activity. */
                    title: string;
                    /** @description YYYY-MM-DDTHH:mm, on the clock of the accompanying time zone. */
                    localStart: string & (unknown & unknown);
                    startTimeZone: string;
                    /** @default null */
                    localEnd?: (string & (unknown & unknown)) | null;
                    /** @description The default is startTimeZone. */
                    endTimeZone?: string;
                    /** @default  */
                    detail?: string;
                    /** @default  */
                    flightNumber?: string;
                    /** @default  */
                    departureAirport?: string;
                    /** @default  */
                    departureCity?: string;
                    /** @default  */
                    arrivalAirport?: string;
                    /** @default  */
                    arrivalCity?: string;
                    /** @default  */
                    address?: string;
                    /** @default  */
                    confirmationCode?: string;
                    /**
                     * @description Whose flight or lodging it is. The default is the caller.
                     * @default []
                     */
                    personIds?: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TripItem"];
                };
            };
            /** @description Default Response */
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
    getTripItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                tripItemId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TripItem"];
                };
            };
            /** @description Default Response */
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
    deleteTripItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                tripItemId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    updateTripItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                tripItemId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind?: "flight" | "lodging" | "activity";
                    /** @description The airline of a flight, or the name of the lodging or activity. */
                    title?: string;
                    /** @description YYYY-MM-DDTHH:mm, on the clock of the accompanying time zone. */
                    localStart?: string & (unknown & unknown);
                    startTimeZone?: string;
                    localEnd?: (string & (unknown & unknown)) | null;
                    endTimeZone?: string;
                    detail?: string;
                    flightNumber?: string;
                    departureAirport?: string;
                    departureCity?: string;
                    arrivalAirport?: string;
                    arrivalCity?: string;
                    address?: string;
                    confirmationCode?: string;
                    /** @description An array replaces the list; an object changes it. */
                    personIds?: string[] | {
                        add?: string[];
                        remove?: string[];
                        order?: string[];
                    };
                    /** @description The texts that the edit started from. With them, a concurrent change is merged and not overwritten. */
                    base?: {
                        detail?: string;
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TripItem"];
                };
            };
            /** @description Default Response */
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
    createUpload: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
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
    appendUpload: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mediaId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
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
    createVaultDeviceKey: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        deviceKey: string;
                    };
                };
            };
            /** @description Default Response */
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
    unlockVault: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    deviceKey: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    listVaultItems: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["VaultItem"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    createVaultItem: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    /** @description A finished upload of kind "document". */
                    mediaId: string;
                    /**
                     * @description The file name’s extension, without the dot.
                     * @default
                     */
                    extension?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VaultItem"];
                };
            };
            /** @description Default Response */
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
    deleteVaultItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                vaultItemId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    renameVaultItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                vaultItemId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VaultItem"];
                };
            };
            /** @description Default Response */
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
    downloadVaultItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                vaultItemId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Default Response */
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
    createWishItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                wishListId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    /** @default null */
                    link?: string | null;
                    /** @default null */
                    priceCents?: number | null;
                    /** @default  */
                    note?: string;
                    /** @default null */
                    photoMediaId?: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WishItem"];
                };
            };
            /** @description Default Response */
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
    reorderWishItems: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                wishListId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    wishItemIds: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    deleteWishItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                wishItemId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    updateWishItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                wishItemId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title?: string;
                    link?: string | null;
                    priceCents?: number | null;
                    note?: string;
                    /** @description The texts that the edit started from. With them, a concurrent change is merged and not overwritten. */
                    base?: {
                        note?: string;
                    };
                    photoMediaId?: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WishItem"];
                };
            };
            /** @description Default Response */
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
    setWishItemReceived: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                wishItemId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    isReceived: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WishItem"];
                };
            };
            /** @description Default Response */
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
    sendThanks: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                wishItemId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @default  */
                    message?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WishItem"];
                };
            };
            /** @description Default Response */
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
    listWishLists: {
        parameters: {
            query?: {
                /** @description The default is the caller. */
                personId?: string;
            };
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["WishListSummary"][];
                    };
                };
            };
            /** @description Default Response */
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
    createWishList: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    /** @default false */
                    isForBirthday?: boolean;
                    /** @default null */
                    eventId?: string | null;
                    /** @default  */
                    occasion?: string;
                    /** @description A managed profile. The default is the caller. */
                    personId?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WishList"];
                };
            };
            /** @description Default Response */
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
    getWishList: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                wishListId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WishList"];
                };
            };
            /** @description Default Response */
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
    deleteWishList: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                wishListId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    updateWishList: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                wishListId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title?: string;
                    isForBirthday?: boolean;
                    eventId?: string | null;
                    occasion?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WishList"];
                };
            };
            /** @description Default Response */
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
    cancelWrite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    idempotencyKey: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        wasApplied: boolean;
                    };
                };
            };
            /** @description Default Response */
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
    listYearbooks: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["YearbookSummary"][];
                    };
                };
            };
            /** @description Default Response */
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
    getYearbook: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
                year: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Yearbook"];
                };
            };
            /** @description Default Response */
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
    updateYearbook: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
                year: number;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    coverMediaId?: string;
                    /** @description An array replaces the list; an object changes it. */
                    hiddenItemIds?: string[] | {
                        add?: string[];
                        remove?: string[];
                        order?: string[];
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Empty"];
                };
            };
            /** @description Default Response */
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
    downloadYearbook: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
                year: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Default Response */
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
    checkYearbookPrint: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                familyId: string;
                year: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrintCheck"];
                };
            };
            /** @description Default Response */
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
    listFamilyPhotos: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["FamilyPhoto"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Default Response */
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
    getSlideshow: {
        parameters: {
            query?: {
                source?: "recent" | "bestLoved" | "memories";
            };
            header?: never;
            path: {
                familyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Slideshow"];
                };
            };
            /** @description Default Response */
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
