// Generated from server/openapi.json by `npm run generate`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Identify the service and check its database connection */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The server can serve requests */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            service: "workface";
                            /** @enum {string} */
                            status: "ok";
                        };
                    };
                };
                /** @description Service Unavailable */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange the one-time code of the sign-in page for a bearer token */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        code: string;
                        codeVerifier: string;
                    };
                };
            };
            responses: {
                /** @description The token and its user */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            token: string;
                            user: components["schemas"]["User"];
                        };
                    };
                };
                /** @description Bad Request */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Forbidden */
                403: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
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
        /** Revoke the bearer token, also while the license is inactive */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The token is revoked */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a user and e-mail them the server address */
        post: {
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
                        email: string;
                        /** @enum {string} */
                        role: "member" | "lead" | "planner";
                        /** Format: uuid */
                        resourceId?: string | null;
                    };
                };
            };
            responses: {
                /** @description The user can sign in, whether or not SMTP accepted the invitation */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            user: components["schemas"]["User"];
                            isInvitationSent: boolean;
                        };
                    };
                };
                /** @description Bad Request */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Forbidden */
                403: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Conflict */
                409: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unprocessable Entity */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Apply a device’s queued changes in order */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["PushRequest"];
                };
            };
            responses: {
                /** @description One result per change, in order */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PushResponse"];
                    };
                };
                /** @description Bad Request */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Forbidden */
                403: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Payload Too Large */
                413: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the records that changed after a cursor */
        get: {
            parameters: {
                query?: {
                    since?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description At most 2000 records */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PullResponse"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Forbidden */
                403: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/activities/{id}/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the changes to an activity and its child records, newest first */
        get: {
            parameters: {
                query?: {
                    before?: number;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description One page. `nextBefore` is the `before` of the next page, or null on the last */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            entries: components["schemas"]["HistoryEntry"][];
                            nextBefore: number | null;
                        };
                    };
                };
                /** @description Bad Request */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Forbidden */
                403: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Not Found */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/field-updates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the latest updates from the field, and count those since the start of today */
        get: {
            parameters: {
                query: {
                    todayStart: string;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Newest first */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            entries: components["schemas"]["HistoryEntry"][];
                            todayCount: number;
                        };
                    };
                };
                /** @description Bad Request */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Forbidden */
                403: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/activities/{id}/geocoding": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Tell whether an activity has coordinates, or why not */
        get: {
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
                /** @description The state of the saved address */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /**
                             * @description none: no address. disabled: the server has no geocoder. unavailable: the geocoder failed and will be asked again.
                             * @enum {string}
                             */
                            state: "none" | "disabled" | "pending" | "located" | "not_found" | "unavailable";
                        };
                    };
                };
                /** @description Bad Request */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Forbidden */
                403: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Not Found */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attachments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Store a file and create its attachment record; idempotent by id */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        activityId: string;
                        /** @enum {string} */
                        kind: "image" | "audio" | "video";
                        mime: string;
                        durationSeconds?: number | null;
                        /**
                         * Format: date-time
                         * @description When the device captured or picked the file
                         */
                        createdAt: string;
                        /**
                         * Format: binary
                         * @description Must be the last part
                         */
                        file: string;
                    };
                };
            };
            responses: {
                /** @description An earlier attempt stored the file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Attachment"];
                    };
                };
                /** @description The file is stored */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Attachment"];
                    };
                };
                /** @description Bad Request */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Forbidden */
                403: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Not Found */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Conflict */
                409: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Payload Too Large */
                413: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unprocessable Entity */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Store a file and create its document record; idempotent by id */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        activityId: string;
                        title: string;
                        mime: string;
                        /**
                         * Format: binary
                         * @description Must be the last part
                         */
                        file: string;
                    };
                };
            };
            responses: {
                /** @description An earlier attempt stored the file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Document"];
                    };
                };
                /** @description The file is stored */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Document"];
                    };
                };
                /** @description Bad Request */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Forbidden */
                403: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Not Found */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Conflict */
                409: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Payload Too Large */
                413: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unprocessable Entity */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attachments/{id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the file of one attachment; supports Range */
        get: {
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
                /** @description The whole file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/octet-stream": string;
                    };
                };
                /** @description The requested range */
                206: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/octet-stream": string;
                    };
                };
                /** @description Bad Request */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Forbidden */
                403: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Not Found */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description The range is outside the file */
                416: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the file of one document; supports Range */
        get: {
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
                /** @description The whole file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/octet-stream": string;
                    };
                };
                /** @description The requested range */
                206: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/octet-stream": string;
                    };
                };
                /** @description Bad Request */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Forbidden */
                403: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Not Found */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description The range is outside the file */
                416: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/payroll": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the approved hours of a date range */
        get: {
            parameters: {
                query: {
                    from: string;
                    to: string;
                    format: "xlsx" | "csv";
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description One row for each person, activity and day; both `from` and `to` are included */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/csv": string;
                        "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                    };
                };
                /** @description Bad Request */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Forbidden */
                403: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unprocessable Entity */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/progress/{projectId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the progress that differs from a project’s last import, as a workbook */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    projectId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The workbook that P6 imports, or a plain one for other projects */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                    };
                };
                /** @description Bad Request */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Forbidden */
                403: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
                /** @description Not Found */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Error"];
                    };
                };
            };
        };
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
        OrganizationPatch: {
            isDeleted?: boolean;
            weekStartDay?: number;
            timesheetDueOffsetDays?: number;
        };
        UserPatch: {
            isDeleted?: boolean;
            name?: string;
            /** @enum {string} */
            role?: "member" | "lead" | "planner";
            /** Format: uuid */
            resourceId?: string;
            isLicenseActive?: boolean;
        };
        ResourcePatch: {
            isDeleted?: boolean;
            name?: string;
            code?: string;
            /** @enum {string} */
            type?: "labor" | "equipment" | "material";
        };
        ProjectPatch: {
            isDeleted?: boolean;
            code?: string;
            name?: string;
            /** Format: uuid */
            wbsRootId?: string;
            /** Format: date */
            dataDate?: string | null;
            /** Format: time */
            workdayStartTime?: string;
            /** Format: time */
            workdayEndTime?: string;
            hoursPerDay?: number;
            isArchived?: boolean;
        };
        WbsNodePatch: {
            isDeleted?: boolean;
            /** Format: uuid */
            projectId?: string;
            /** Format: uuid */
            parentId?: string | null;
            code?: string;
            name?: string;
            seq?: number;
        };
        ActivityPatch: {
            isDeleted?: boolean;
            /** Format: uuid */
            projectId?: string;
            /** Format: uuid */
            wbsId?: string;
            code?: string;
            name?: string;
            /** @enum {string} */
            type?: "task" | "milestone" | "summary";
            /** @enum {string} */
            percentCompleteType?: "physical" | "duration" | "units";
            /** Format: date */
            plannedStart?: string;
            /** Format: date */
            plannedFinish?: string;
            /** Format: time */
            plannedStartTime?: string | null;
            /** Format: time */
            plannedFinishTime?: string | null;
            originalDurationHours?: number;
            totalFloatHours?: number | null;
            /** Format: uuid */
            primaryResourceId?: string | null;
            locationText?: string | null;
            lat?: number | null;
            lon?: number | null;
            /** @enum {string} */
            status?: "not_started" | "in_progress" | "completed";
            /** Format: date */
            actualStart?: string | null;
            /** Format: date */
            actualFinish?: string | null;
            percentComplete?: number;
            remainingHours?: number;
            /** Format: date-time */
            completedAt?: string | null;
        };
        AssignmentPatch: {
            isDeleted?: boolean;
            /** Format: uuid */
            activityId?: string;
            /** Format: uuid */
            resourceId?: string;
            remainingUnits?: number;
            /** Format: date */
            actualStart?: string | null;
            /** Format: date */
            actualFinish?: string | null;
        };
        AssignmentRulePatch: {
            isDeleted?: boolean;
            /** Format: uuid */
            projectId?: string;
            /** Format: uuid */
            resourceId?: string;
            /** Format: uuid */
            wbsId?: string | null;
            /** Format: uuid */
            sourceResourceId?: string | null;
        };
        StepPatch: {
            isDeleted?: boolean;
            /** Format: uuid */
            activityId?: string;
            seq?: number;
            name?: string;
            description?: string;
            weight?: number;
            percent?: number;
            completed?: boolean;
        };
        CodeTypePatch: {
            isDeleted?: boolean;
            name?: string;
            values?: string[];
        };
        ActivityCodePatch: {
            isDeleted?: boolean;
            /** Format: uuid */
            activityId?: string;
            /** Format: uuid */
            codeTypeId?: string;
            value?: string;
        };
        UdfDefPatch: {
            isDeleted?: boolean;
            name?: string;
            /** @enum {string} */
            type?: "text" | "number" | "date" | "bool";
        };
        UdfValuePatch: {
            isDeleted?: boolean;
            /** Format: uuid */
            activityId?: string;
            /** Format: uuid */
            udfId?: string;
            value?: string;
        };
        NotebookTopicPatch: {
            isDeleted?: boolean;
            /** Format: uuid */
            activityId?: string;
            topic?: string;
            body?: string;
        };
        DocumentPatch: {
            isDeleted?: boolean;
            /** Format: uuid */
            activityId?: string;
            title?: string;
            url?: string;
            mime?: string;
        };
        RelationshipPatch: {
            isDeleted?: boolean;
            /** Format: uuid */
            predecessorId?: string;
            /** Format: uuid */
            successorId?: string;
            /** @enum {string} */
            type?: "FS" | "SS" | "FF" | "SF";
            lagHours?: number;
        };
        AttachmentPatch: {
            isDeleted?: boolean;
        };
        StarPatch: {
            isDeleted?: boolean;
            /** Format: uuid */
            userId?: string;
            /** Format: uuid */
            activityId?: string;
        };
        TimesheetPatch: {
            /** @enum {string} */
            state?: "open" | "submitted" | "approved" | "rejected";
            /** Format: date */
            periodStart?: string;
            reviewerComment?: string | null;
            isDeleted?: boolean;
            confirmedEntries?: {
                /** Format: uuid */
                id: string;
                hours: number;
            }[];
        };
        TimeEntryPatch: {
            isDeleted?: boolean;
            /** Format: uuid */
            timesheetId?: string;
            /** Format: uuid */
            activityId?: string;
            /** Format: date */
            day?: string;
            hours?: number;
        };
        Error: {
            code: string;
            message: string;
        };
        User: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            name: string;
            email: string;
            /** @enum {string} */
            role: "member" | "lead" | "planner";
            /** Format: uuid */
            resourceId: string;
            isLicenseActive: boolean;
        };
        PushResponse: {
            results: components["schemas"]["ChangeResult"][];
        };
        ChangeResult: {
            id: string;
            record: components["schemas"]["Organization"] | components["schemas"]["User"] | components["schemas"]["Resource"] | components["schemas"]["Project"] | components["schemas"]["WbsNode"] | components["schemas"]["Activity"] | components["schemas"]["Assignment"] | components["schemas"]["AssignmentRule"] | components["schemas"]["Step"] | components["schemas"]["CodeType"] | components["schemas"]["ActivityCode"] | components["schemas"]["UdfDef"] | components["schemas"]["UdfValue"] | components["schemas"]["NotebookTopic"] | components["schemas"]["Document"] | components["schemas"]["Relationship"] | components["schemas"]["Attachment"] | components["schemas"]["Star"] | components["schemas"]["Timesheet"] | components["schemas"]["TimeEntry"] | null;
            /** @enum {string} */
            status: "ok";
        } | {
            id: string;
            record: components["schemas"]["Organization"] | components["schemas"]["User"] | components["schemas"]["Resource"] | components["schemas"]["Project"] | components["schemas"]["WbsNode"] | components["schemas"]["Activity"] | components["schemas"]["Assignment"] | components["schemas"]["AssignmentRule"] | components["schemas"]["Step"] | components["schemas"]["CodeType"] | components["schemas"]["ActivityCode"] | components["schemas"]["UdfDef"] | components["schemas"]["UdfValue"] | components["schemas"]["NotebookTopic"] | components["schemas"]["Document"] | components["schemas"]["Relationship"] | components["schemas"]["Attachment"] | components["schemas"]["Star"] | components["schemas"]["Timesheet"] | components["schemas"]["TimeEntry"] | null;
            /** @enum {string} */
            status: "conflict";
            changedBy: {
                name: string | null;
                /** Format: date-time */
                changedAt: string;
            } | null;
        } | {
            id: string;
            record: components["schemas"]["Organization"] | components["schemas"]["User"] | components["schemas"]["Resource"] | components["schemas"]["Project"] | components["schemas"]["WbsNode"] | components["schemas"]["Activity"] | components["schemas"]["Assignment"] | components["schemas"]["AssignmentRule"] | components["schemas"]["Step"] | components["schemas"]["CodeType"] | components["schemas"]["ActivityCode"] | components["schemas"]["UdfDef"] | components["schemas"]["UdfValue"] | components["schemas"]["NotebookTopic"] | components["schemas"]["Document"] | components["schemas"]["Relationship"] | components["schemas"]["Attachment"] | components["schemas"]["Star"] | components["schemas"]["Timesheet"] | components["schemas"]["TimeEntry"] | null;
            /** @enum {string} */
            status: "rejected";
            errorCode: string;
            errorMessage: string;
        };
        Organization: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            weekStartDay: number;
            timesheetDueOffsetDays: number;
        };
        Resource: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            name: string;
            code: string;
            /** @enum {string} */
            type: "labor" | "equipment" | "material";
        };
        Project: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            code: string;
            name: string;
            /** Format: uuid */
            wbsRootId: string;
            /** Format: uuid */
            createdBy: string | null;
            /** Format: date */
            dataDate: string | null;
            /** Format: time */
            workdayStartTime: string;
            /** Format: time */
            workdayEndTime: string;
            hoursPerDay: number;
            isArchived: boolean;
        };
        WbsNode: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            /** Format: uuid */
            projectId: string;
            /** Format: uuid */
            parentId: string | null;
            code: string;
            name: string;
            seq: number;
        };
        Activity: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            /** Format: uuid */
            projectId: string;
            /** Format: uuid */
            wbsId: string;
            code: string;
            name: string;
            /** @enum {string} */
            type: "task" | "milestone" | "summary";
            /** @enum {string} */
            percentCompleteType: "physical" | "duration" | "units";
            /** Format: date */
            plannedStart: string;
            /** Format: date */
            plannedFinish: string;
            /** Format: time */
            plannedStartTime: string | null;
            /** Format: time */
            plannedFinishTime: string | null;
            originalDurationHours: number;
            totalFloatHours: number | null;
            /** Format: uuid */
            primaryResourceId: string | null;
            locationText: string | null;
            lat: number | null;
            lon: number | null;
            /** @enum {string} */
            status: "not_started" | "in_progress" | "completed";
            /** Format: date */
            actualStart: string | null;
            /** Format: date */
            actualFinish: string | null;
            percentComplete: number;
            remainingHours: number;
            /** Format: date-time */
            completedAt: string | null;
            /** Format: date-time */
            updatedAt: string;
        };
        Assignment: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            /** Format: uuid */
            activityId: string;
            /** Format: uuid */
            resourceId: string;
            remainingUnits: number;
            actualUnits: number;
            /** Format: date */
            actualStart: string | null;
            /** Format: date */
            actualFinish: string | null;
        };
        AssignmentRule: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            /** Format: uuid */
            projectId: string;
            /** Format: uuid */
            resourceId: string;
            /** Format: uuid */
            wbsId: string | null;
            /** Format: uuid */
            sourceResourceId: string | null;
        };
        Step: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            /** Format: uuid */
            activityId: string;
            seq: number;
            name: string;
            description: string;
            weight: number;
            percent: number;
            completed: boolean;
        };
        CodeType: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            name: string;
            values: string[];
        };
        ActivityCode: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            /** Format: uuid */
            activityId: string;
            /** Format: uuid */
            codeTypeId: string;
            value: string;
        };
        UdfDef: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            name: string;
            /** @enum {string} */
            type: "text" | "number" | "date" | "bool";
        };
        UdfValue: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            /** Format: uuid */
            activityId: string;
            /** Format: uuid */
            udfId: string;
            value: string;
        };
        NotebookTopic: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            /** Format: uuid */
            activityId: string;
            topic: string;
            body: string;
        };
        Document: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            /** Format: uuid */
            activityId: string;
            title: string;
            url: string;
            mime: string;
            sizeBytes: number | null;
        };
        Relationship: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            /** Format: uuid */
            predecessorId: string;
            /** Format: uuid */
            successorId: string;
            /** @enum {string} */
            type: "FS" | "SS" | "FF" | "SF";
            lagHours: number;
        };
        Attachment: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            /** Format: uuid */
            activityId: string;
            /** @enum {string} */
            kind: "image" | "audio" | "video";
            remoteUrl: string;
            mime: string;
            sizeBytes: number;
            durationSeconds: number | null;
            /** Format: uuid */
            createdBy: string;
            createdByName: string;
            /** Format: date-time */
            createdAt: string;
        };
        Star: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            /** Format: uuid */
            userId: string;
            /** Format: uuid */
            activityId: string;
        };
        Timesheet: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            /** Format: uuid */
            resourceId: string;
            /** Format: date */
            periodStart: string;
            /** Format: date */
            periodEnd: string;
            /** Format: date */
            dueDate: string;
            /** @enum {string} */
            state: "open" | "submitted" | "approved" | "rejected";
            /** Format: date-time */
            submittedAt: string | null;
            reviewerComment: string | null;
            /** Format: uuid */
            reviewedBy: string | null;
            reviewedByName: string | null;
            /** Format: date-time */
            reviewedAt: string | null;
        };
        TimeEntry: {
            /** Format: uuid */
            id: string;
            version: number;
            /** Format: uuid */
            versionId: string | null;
            isDeleted: boolean;
            /** Format: uuid */
            timesheetId: string;
            /** Format: uuid */
            resourceId: string;
            /** Format: uuid */
            activityId: string;
            activityCode: string;
            activityName: string;
            /** Format: date */
            day: string;
            hours: number;
        };
        PushRequest: {
            deviceId: string;
            changes: components["schemas"]["Change"][];
        };
        Change: {
            /** Format: uuid */
            id: string;
            entity: components["schemas"]["Entity"];
            /** Format: uuid */
            entityId: string;
            /** @description Matches the schema named after the entity, such as ActivityPatch */
            patch: {
                [key: string]: unknown;
            };
            baseVersion: number;
            /** Format: uuid */
            baseVersionId: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        Entity: "organization" | "user" | "resource" | "project" | "wbsNode" | "activity" | "assignment" | "assignmentRule" | "step" | "codeType" | "activityCode" | "udfDef" | "udfValue" | "notebookTopic" | "document" | "relationship" | "attachment" | "star" | "timesheet" | "timeEntry";
        PullResponse: {
            records: {
                organization?: components["schemas"]["Organization"][];
                user?: components["schemas"]["User"][];
                resource?: components["schemas"]["Resource"][];
                project?: components["schemas"]["Project"][];
                wbsNode?: components["schemas"]["WbsNode"][];
                activity?: components["schemas"]["Activity"][];
                assignment?: components["schemas"]["Assignment"][];
                assignmentRule?: components["schemas"]["AssignmentRule"][];
                step?: components["schemas"]["Step"][];
                codeType?: components["schemas"]["CodeType"][];
                activityCode?: components["schemas"]["ActivityCode"][];
                udfDef?: components["schemas"]["UdfDef"][];
                udfValue?: components["schemas"]["UdfValue"][];
                notebookTopic?: components["schemas"]["NotebookTopic"][];
                document?: components["schemas"]["Document"][];
                relationship?: components["schemas"]["Relationship"][];
                attachment?: components["schemas"]["Attachment"][];
                star?: components["schemas"]["Star"][];
                timesheet?: components["schemas"]["Timesheet"][];
                timeEntry?: components["schemas"]["TimeEntry"][];
            };
            cursor: string;
            hasMore: boolean;
            isReset: boolean;
        };
        HistoryEntry: {
            /** Format: uuid */
            id: string;
            sequence: number;
            entity: components["schemas"]["Entity"];
            /** Format: uuid */
            recordId: string;
            recordName: string | null;
            /** @enum {string} */
            action: "created" | "updated" | "deleted";
            oldValues: {
                [key: string]: unknown;
            };
            newValues: {
                [key: string]: unknown;
            };
            userName: string | null;
            /** Format: date-time */
            changedAt: string;
            /** Format: uuid */
            activityId: string;
            activityCode: string;
            activityName: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
