// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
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
    "/api/families/{familyId}/people": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPeople"];
        put?: never;
        post?: never;
        delete?: never;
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
        options?: never;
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
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        EmptyInput: Record<string, never>;
        ErrorInput: {
            code: string;
            message: string;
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
        MembershipInput: {
            familyId: string;
            familyName: string;
            personId: string;
            isAdmin: boolean;
        };
        AccountInput: {
            id: string;
            email: string;
            timeZone: string;
            /** @enum {string} */
            theme: "classic" | "warm";
            discoverableByEmail: boolean;
            hasPassword: boolean;
            premiumUntil: string | null;
            isPremium: boolean;
            memberships: components["schemas"]["MembershipInput"][];
        };
        TargetInput: {
            /** @enum {string} */
            type: "post" | "card" | "trip" | "ticket" | "event" | "conversation" | "prompt" | "answer" | "biography" | "journal" | "wishList" | "giving" | "timeCapsule" | "order" | "archive" | "person" | "family" | "invite" | "report";
            id: string;
        };
        PersonInput: {
            id: string;
            userId: string | null;
            name: string;
            /** @enum {string} */
            kind: "member" | "child" | "pet" | "memorial" | "placeholder";
            birthDate: string | null;
            deathDate: string | null;
            isDeceased: boolean;
            isAdmin: boolean;
            isPremium: boolean;
            guardianIds: string[];
            photo: components["schemas"]["MediaInput"] | null;
            relation: string;
        };
        PostInput: {
            id: string;
            authorId: string;
            authorPersonId: string;
            text: string;
            media: components["schemas"]["MediaInput"][];
            /** @enum {string} */
            audience: "all" | "selected";
            isMemory: boolean;
            createdAt: string;
        };
        Empty: Record<string, never>;
        Error: {
            code: string;
            message: string;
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
        Membership: {
            familyId: string;
            familyName: string;
            personId: string;
            isAdmin: boolean;
        };
        Account: {
            id: string;
            email: string;
            timeZone: string;
            /** @enum {string} */
            theme: "classic" | "warm";
            discoverableByEmail: boolean;
            hasPassword: boolean;
            premiumUntil: string | null;
            isPremium: boolean;
            memberships: components["schemas"]["Membership"][];
        };
        Target: {
            /** @enum {string} */
            type: "post" | "card" | "trip" | "ticket" | "event" | "conversation" | "prompt" | "answer" | "biography" | "journal" | "wishList" | "giving" | "timeCapsule" | "order" | "archive" | "person" | "family" | "invite" | "report";
            id: string;
        };
        Person: {
            id: string;
            userId: string | null;
            name: string;
            /** @enum {string} */
            kind: "member" | "child" | "pet" | "memorial" | "placeholder";
            birthDate: string | null;
            deathDate: string | null;
            isDeceased: boolean;
            isAdmin: boolean;
            isPremium: boolean;
            guardianIds: string[];
            photo: components["schemas"]["Media"] | null;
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
            isMemory: boolean;
            createdAt: string;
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
                    "application/json": components["schemas"]["Media"];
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
                        items: {
                            id: string;
                            kind: string;
                            count: number;
                            target: components["schemas"]["Target"];
                        }[];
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
    listPosts: {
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
}
