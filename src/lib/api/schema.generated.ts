// Generated from server/openapi.yaml by `npm run generate:api`.
export interface paths {
    "/articles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["articles_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/articles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["articles_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["auth_code_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["auth_refresh_create"];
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
        post: operations["auth_sign_out_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["auth_verify_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/receipts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["billing_receipts_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campgrounds": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["campgrounds_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campgrounds/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["campgrounds_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campgrounds/{id}/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["campgrounds_reviews_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campgrounds/{id}/tips": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["campgrounds_tips_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campgrounds/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["campgrounds_changes_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/corrections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["corrections_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/flags": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["flags_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/maintenance-tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["maintenance_tasks_list"];
        put?: never;
        post: operations["maintenance_tasks_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/maintenance-tasks/{task_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Delete a task and keep its service logs. Repeating the request also gives 204. */
        delete: operations["maintenance_tasks_destroy"];
        options?: never;
        head?: never;
        patch: operations["maintenance_tasks_partial_update"];
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["me_retrieve"];
        put?: never;
        post?: never;
        delete: operations["me_destroy"];
        options?: never;
        head?: never;
        patch: operations["me_partial_update"];
        trace?: never;
    };
    "/moderation/cases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["moderation_cases_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/cases/{id}/decision": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["moderation_cases_decision_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/closed-parks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["moderation_closed_parks_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/closed-parks/{id}/reopen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["moderation_closed_parks_reopen_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["moderation_counts_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/restriction-overrides": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["moderation_restriction_overrides_list"];
        put?: never;
        post: operations["moderation_restriction_overrides_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/restriction-overrides/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["moderation_restriction_overrides_destroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/restriction-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["moderation_restriction_reports_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/restriction-reports/{report_id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["moderation_restriction_reports_accept_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/restriction-reports/{report_id}/dismiss": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["moderation_restriction_reports_dismiss_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["moderation_suggestions_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/suggestions/{id}/decision": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["moderation_suggestions_decision_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/tickets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["moderation_tickets_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/tickets/{id}/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["moderation_tickets_close_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/tickets/{id}/reply": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["moderation_tickets_reply_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/traffic-alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["moderation_traffic_alerts_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/verifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["moderation_verifications_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/verifications/{id}/decision": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["moderation_verifications_decision_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/packs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["packs_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/packs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["packs_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/packs/{id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Honours Range and If-Range. The ETag is the pack's id, in double quotes. */
        get: operations["packs_file_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/packs/estimate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["packs_estimate_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Serves a photo by its unguessable id, so that image views need no token. */
        get: operations["photos_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{id}/thumbnail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Serves a photo by its unguessable id, so that image views need no token. */
        get: operations["photos_thumbnail_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["places_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/restriction-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["restriction_reports_list"];
        put?: never;
        post: operations["restriction_reports_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/restriction-reports/{report_id}": {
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
        patch: operations["restriction_reports_partial_update"];
        trace?: never;
    };
    "/restrictions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["restrictions_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["reviews_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/{id}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["reviews_photos_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/routes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["routes_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/routes/{route_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["routes_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rvs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["rvs_list"];
        put?: never;
        post: operations["rvs_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rvs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["rvs_retrieve"];
        put: operations["rvs_update"];
        post?: never;
        delete: operations["rvs_destroy"];
        options?: never;
        head?: never;
        patch: operations["rvs_partial_update"];
        trace?: never;
    };
    "/rvs/{id}/activate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["rvs_activate_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/saved-campgrounds": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["saved_campgrounds_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/saved-campgrounds/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["saved_campgrounds_update"];
        post?: never;
        delete: operations["saved_campgrounds_destroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/service-logs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["service_logs_list"];
        put?: never;
        post: operations["service_logs_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/service-logs/{log_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Delete a service log. Repeating the request also gives 204. */
        delete: operations["service_logs_destroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["suggestions_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tickets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["tickets_list"];
        put?: never;
        post: operations["tickets_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tiles/{z}/{x}/{y}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Tiles are OpenStreetMap data and the same for everyone, so shared caches may keep them. */
        get: operations["tiles_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tips": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["tips_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/traffic": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["traffic_list"];
        put?: never;
        post: operations["traffic_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/traffic/{id}/report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Withdraw the caller's report of this alert. */
        delete: operations["traffic_report_destroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/traffic/{id}/vote": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["traffic_vote_update"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trips": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The caller's trips, newest first. */
        get: operations["trips_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trips/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Reading, routing, exporting and deleting stay available after Pro expires. */
        get: operations["trips_retrieve"];
        /** @description Create or replace a trip. A stale `version` gets 409 `version_conflict`. */
        put: operations["trips_update"];
        post?: never;
        /** @description Reading, routing, exporting and deleting stay available after Pro expires. */
        delete: operations["trips_destroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trips/{id}/detours": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Measure the detour to each point. Points without a safe route are omitted. */
        post: operations["trips_detours_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trips/{id}/gpx": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Export the stops as GPX 1.1. */
        get: operations["trips_gpx_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trips/{id}/route": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Route the trip for its RV, computing only the legs that changed. */
        post: operations["trips_route_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trips/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Create a trip from the stops of a GPX file. */
        post: operations["trips_import_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/verification-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["verification_requests_list"];
        put?: never;
        post: operations["verification_requests_create"];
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
        /** @enum {string} */
        Amenity: "electric" | "amp30" | "amp50" | "water" | "sewer" | "dumpStation" | "drinkingWater" | "toilets" | "showers" | "laundry" | "wifi" | "pullThrough" | "petsAllowed" | "pool" | "store";
        Article: {
            /** Format: uuid */
            id: string;
            title: string;
            summary: string;
            topic: components["schemas"]["ArticleTopic"];
            coverUrl: string;
            readingMinutes: number;
            /** Format: date-time */
            publishedAt: string;
            body: string;
            bodyHtml: string;
        };
        ArticleSummary: {
            /** Format: uuid */
            id: string;
            title: string;
            summary: string;
            topic: components["schemas"]["ArticleTopic"];
            coverUrl: string;
            readingMinutes: number;
            /** Format: date-time */
            publishedAt: string;
        };
        /** @enum {string} */
        ArticleTopic: "destinations" | "diy" | "tips" | "reviews";
        AvoidedRestriction: {
            kind: components["schemas"]["RestrictionKind"];
            /**
             * Format: double
             * @description Null on a height, width or length: unreadable, so closed.
             */
            limitM: number | null;
            /** Format: double */
            limitKg: number | null;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            roadName: string | null;
            structure: components["schemas"]["RoadStructure"];
            appliesTo: components["schemas"]["VehicleClass"];
            /** @description It is lifted to reach or leave a stop. */
            destinationOnly: boolean;
            /** @description Only the 0.1 m height margin closes it. */
            marginOnly: boolean;
            legIndex: number;
        };
        Campground: {
            /** Format: uuid */
            id: string;
            name: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            locality: string;
            types: components["schemas"]["ParkType"][];
            discounts: components["schemas"]["Discount"][];
            amenities: components["schemas"]["Amenity"][];
            /** Format: double */
            maxSiteLengthM: number | null;
            /**
             * Format: double
             * @description 0 where trailers are not allowed.
             */
            maxTrailerLengthM: number | null;
            /** Format: double */
            avgRating: number | null;
            reviewCount: number;
            /** Format: double */
            avgDownMbps: number | null;
            thumbnailPath: string | null;
            readonly tabletWeeks: number;
            /** Format: date-time */
            dataChangedAt: string;
            /** Format: date-time */
            updatedAt: string;
        };
        CampgroundChanges: {
            results: components["schemas"]["Campground"][];
            deletedIds: string[];
            /** Format: date-time */
            nextUpdatedSince: string | null;
            hasMore: boolean;
        };
        /** @description Serializes a campground that reviews.details has given its `feedback` attribute. */
        CampgroundDetail: {
            /** Format: uuid */
            id: string;
            name: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            locality: string;
            types: components["schemas"]["ParkType"][];
            discounts: components["schemas"]["Discount"][];
            amenities: components["schemas"]["Amenity"][];
            /** Format: double */
            maxSiteLengthM: number | null;
            /**
             * Format: double
             * @description 0 where trailers are not allowed.
             */
            maxTrailerLengthM: number | null;
            /** Format: double */
            avgRating: number | null;
            reviewCount: number;
            /** Format: double */
            avgDownMbps: number | null;
            thumbnailPath: string | null;
            readonly tabletWeeks: number;
            /** Format: date-time */
            dataChangedAt: string;
            /** Format: date-time */
            updatedAt: string;
            description: string;
            address: string;
            phone: string;
            website: string;
            siteCount: number | null;
            absentAmenities: components["schemas"]["Amenity"][];
            sources: components["schemas"]["CampgroundSource"][];
            scores: components["schemas"]["CampgroundScores"];
            ratingCounts: number[];
            towParking: components["schemas"]["TowParkingSummary"];
            carrierSpeeds: components["schemas"]["CarrierSpeed"][];
            photos: components["schemas"]["Photo"][];
            reviews: components["schemas"]["Review"][];
            hasMoreReviews: boolean;
            tips: components["schemas"]["Tip"][];
            hasMoreTips: boolean;
            /** Format: date-time */
            nextReviewAllowedAt: string | null;
        };
        CampgroundPage: {
            results: components["schemas"]["Campground"][];
            next: string | null;
        };
        CampgroundScores: {
            overall: components["schemas"]["ScoreSummary"];
            sewer: components["schemas"]["ScoreSummary"];
            water: components["schemas"]["ScoreSummary"];
            spacing: components["schemas"]["ScoreSummary"];
        };
        CampgroundSource: {
            source: components["schemas"]["SourceName"];
            url: string;
        };
        CarRoute: {
            legIndex: number;
            polyline: string;
            /** Format: double */
            distanceM: number;
            /** Format: double */
            durationS: number;
            /**
             * Format: double
             * @description How much longer the RV's leg takes.
             */
            addedDurationS: number;
        };
        /** @enum {string} */
        Carrier: "verizon" | "att" | "tMobile" | "starlink" | "parkWifi" | "other";
        CarrierSpeed: {
            carrier: components["schemas"]["Carrier"];
            /** Format: double */
            medianDownMbps: number;
            reportCount: number;
        };
        /** @enum {string} */
        CaseDecision: "approve" | "hide";
        /** @enum {string} */
        CaseState: "open" | "approved" | "hidden";
        CaseVerdictRequest: {
            decision: components["schemas"]["CaseDecision"];
        };
        /** @enum {string} */
        ContentStatus: "visible" | "hidden";
        CorrectionRequest: {
            /** Format: uuid */
            id: string;
            discounts?: components["schemas"]["Discount"][];
            amenities?: components["schemas"]["Amenity"][];
            /** Format: double */
            maxSiteLengthM?: number | null;
            note?: string;
            /** Format: uuid */
            campgroundId: string;
            isClosed?: boolean;
        };
        Detour: {
            pointIndex: number;
            /** Format: double */
            arrivalDistanceM: number;
            /** Format: double */
            arrivalDurationS: number;
            /** Format: double */
            addedDistanceM: number;
            /** Format: double */
            addedDurationS: number;
        };
        DetourList: {
            results: components["schemas"]["Detour"][];
        };
        DetourQueryRequest: {
            origin: components["schemas"]["TripPositionRequest"];
            destination: components["schemas"]["TripPositionRequest"];
            points: components["schemas"]["TripPositionRequest"][];
        };
        /** @enum {string} */
        Discount: "goodSam" | "passportAmerica" | "aaa" | "escapees" | "military";
        ExceededRestriction: {
            kind: components["schemas"]["RestrictionKind"];
            /**
             * Format: double
             * @description Null on a height, width or length: unreadable, so closed.
             */
            limitM: number | null;
            /** Format: double */
            limitKg: number | null;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            roadName: string | null;
            structure: components["schemas"]["RoadStructure"];
            appliesTo: components["schemas"]["VehicleClass"];
            /** @description It is lifted to reach or leave a stop. */
            destinationOnly: boolean;
            /** @description Only the 0.1 m height margin closes it. */
            marginOnly: boolean;
        };
        ExcludedPointRequest: {
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            /**
             * Format: double
             * @description Closes only this direction of the road.
             */
            headingDeg?: number | null;
        };
        Flag: {
            /** Format: uuid */
            id: string;
            targetType: components["schemas"]["FlagTargetType"];
            /** Format: uuid */
            targetId: string;
            reason: string;
            readonly state: components["schemas"]["FlagState"];
        };
        FlagRequest: {
            /** Format: uuid */
            id: string;
            targetType: components["schemas"]["FlagTargetType"];
            /** Format: uuid */
            targetId: string;
            reason: string;
        };
        /** @enum {string} */
        FlagState: "open" | "resolved";
        /** @enum {string} */
        FlagTargetType: "review" | "tip";
        GpxImport: {
            trip: components["schemas"]["Trip"];
            /** @description The number of waypoints that are not on the file's route. */
            skippedWaypointCount: number;
        };
        GpxUploadRequest: {
            /** Format: binary */
            file: string;
        };
        Lane: {
            directions: components["schemas"]["LaneDirection"][];
            usable: boolean;
            activeDirection: components["schemas"]["LaneDirection"] | null;
        };
        /** @enum {string} */
        LaneDirection: "none" | "through" | "sharpLeft" | "left" | "slightLeft" | "slightRight" | "right" | "sharpRight" | "uturn" | "mergeLeft" | "mergeRight";
        LegFailure: {
            origin: components["schemas"]["TripPosition"];
            destination: components["schemas"]["TripPosition"];
            code: components["schemas"]["RouteErrorCode"];
            /** @description The stop at fault: 0 is the leg's origin. */
            stopIndex: number;
            limitingRestrictions: components["schemas"]["AvoidedRestriction"][];
        };
        MaintenanceTask: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            /** Format: uuid */
            rvId: string;
            name: string;
            intervalDays: number | null;
            intervalKm: number | null;
            /** Format: date */
            lastDoneAt: string;
            lastOdometerKm: number | null;
            /** Format: date */
            initialDoneAt: string;
            initialOdometerKm: number | null;
            notes: string;
        };
        Maneuver: {
            type: components["schemas"]["ManeuverType"];
            instruction: string;
            /**
             * Format: double
             * @description From this maneuver to the next.
             */
            distanceM: number;
            /** Format: double */
            durationS: number;
            shapeIndex: number;
            roadName: string | null;
            roadRefs: string[];
            exitNumber: string | null;
            toward: string[];
            roundaboutExit: number | null;
            lanes: string[] | null;
            laneDetails: components["schemas"]["Lane"][];
        };
        /** @enum {string} */
        ManeuverType: "depart" | "continue" | "slightLeft" | "left" | "sharpLeft" | "uturnLeft" | "slightRight" | "right" | "sharpRight" | "uturnRight" | "rampLeft" | "rampRight" | "rampStraight" | "exitLeft" | "exitRight" | "keepLeft" | "keepRight" | "keepStraight" | "mergeLeft" | "mergeRight" | "merge" | "roundaboutEnter" | "roundaboutExit" | "ferryEnter" | "ferryExit" | "arrive" | "arriveLeft" | "arriveRight";
        ModerationCase: {
            /** Format: uuid */
            id: string;
            state: components["schemas"]["CaseState"];
            targetType: components["schemas"]["FlagTargetType"];
            /** Format: uuid */
            targetId: string;
            status: components["schemas"]["ContentStatus"];
            /** Format: uuid */
            campgroundId: string;
            campgroundName: string;
            authorName: string | null;
            text: string;
            overall: number | null;
            /** @description Data URIs, because the photo endpoint serves nothing of a hidden review. */
            readonly thumbnailUris: string[];
            /** @description The open flags of an open case, and every flag of a decided one. */
            readonly reasons: string[];
            /** Format: date-time */
            createdAt: string;
        };
        ModerationCounts: {
            cases: number;
            verifications: number;
            suggestions: number;
            tickets: number;
            reports: number;
        };
        NearbyRestriction: {
            kind: components["schemas"]["RestrictionKind"];
            /**
             * Format: double
             * @description Null on a height, width or length: unreadable, so closed.
             */
            limitM: number | null;
            /** Format: double */
            limitKg: number | null;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            roadName: string | null;
            structure: components["schemas"]["RoadStructure"];
            appliesTo: components["schemas"]["VehicleClass"];
            /** @description It is lifted to reach or leave a stop. */
            destinationOnly: boolean;
            /** @description The road into the restriction, in travel order, for each direction. */
            approachPolylines: string[];
        };
        NewMaintenanceTaskRequest: {
            notes?: string | null;
            name: string;
            intervalDays?: number | null;
            intervalKm?: number | null;
            /** Format: date */
            lastDoneAt: string;
            lastOdometerKm?: number | null;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            rvId: string;
        };
        NewServiceLogRequest: {
            notes?: string | null;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            rvId: string;
            /** Format: uuid */
            taskId: string;
            /** @description Used if the task no longer exists. */
            taskName: string;
            /** Format: date */
            doneAt: string;
            odometerKm?: number | null;
            costCents?: number | null;
        };
        OfflinePack: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tripId: string;
            /** Format: uuid */
            routeId: string;
            state: components["schemas"]["OfflinePackState"];
            bbox: number[];
            sizeBytes: number;
            manifest: components["schemas"]["PackManifest"] | null;
        };
        /** @enum {string} */
        OfflinePackState: "queued" | "ready" | "failed";
        /** @enum {string} */
        OverrideKind: "height" | "width" | "length" | "weight" | "hazardousPass" | "notHazardousPass";
        PackEstimate: {
            /** Format: uuid */
            routeId: string;
            bbox: number[];
            sizeBytes: number;
        };
        PackManifest: {
            formatVersion: number;
            chunkSizeBytes: number;
            sections: components["schemas"]["PackSection"][];
        };
        PackSection: {
            name: components["schemas"]["PackSectionName"];
            offset: number;
            length: number;
            /** @description The SHA-256 of each chunk, in hexadecimal. */
            chunkHashes: string[];
        };
        /** @enum {string} */
        PackSectionName: "tiles" | "roadGraph" | "route" | "campgrounds" | "places";
        PackTripRequest: {
            /** Format: uuid */
            tripId: string;
        };
        PaginatedArticleSummaryList: {
            results: components["schemas"]["ArticleSummary"][];
            next: string | null;
        };
        PaginatedCampgroundList: {
            results: components["schemas"]["Campground"][];
            next: string | null;
        };
        PaginatedMaintenanceTaskList: {
            results: components["schemas"]["MaintenanceTask"][];
            next: string | null;
        };
        PaginatedModerationCaseList: {
            results: components["schemas"]["ModerationCase"][];
            next: string | null;
        };
        PaginatedPendingSuggestionList: {
            results: components["schemas"]["PendingSuggestion"][];
            next: string | null;
        };
        PaginatedPendingVerificationList: {
            results: components["schemas"]["PendingVerification"][];
            next: string | null;
        };
        PaginatedReceivedTicketList: {
            results: components["schemas"]["ReceivedTicket"][];
            next: string | null;
        };
        PaginatedRestrictionOverrideList: {
            results: components["schemas"]["RestrictionOverride"][];
            next: string | null;
        };
        PaginatedRestrictionReportList: {
            results: components["schemas"]["RestrictionReport"][];
            next: string | null;
        };
        PaginatedReviewList: {
            results: components["schemas"]["Review"][];
            next: string | null;
        };
        PaginatedRvProfileList: {
            results: components["schemas"]["RvProfile"][];
            next: string | null;
        };
        PaginatedServiceLogList: {
            results: components["schemas"]["ServiceLog"][];
            next: string | null;
        };
        PaginatedTicketList: {
            results: components["schemas"]["Ticket"][];
            next: string | null;
        };
        PaginatedTipList: {
            results: components["schemas"]["Tip"][];
            next: string | null;
        };
        PaginatedTrafficAlertList: {
            results: components["schemas"]["TrafficAlert"][];
            next: string | null;
        };
        PaginatedTripList: {
            results: components["schemas"]["Trip"][];
            next: string | null;
        };
        PaginatedVerificationList: {
            results: components["schemas"]["Verification"][];
            next: string | null;
        };
        /** @enum {string} */
        ParkType: "nationalPark" | "koa" | "blm" | "forestService" | "corpsOfEngineers" | "state" | "county" | "private";
        PatchedMaintenanceTaskChangesRequest: {
            notes?: string | null;
            name?: string;
            intervalDays?: number | null;
            intervalKm?: number | null;
            /** Format: date */
            lastDoneAt?: string;
            lastOdometerKm?: number | null;
        };
        PatchedRestrictionReportUpdateRequest: {
            /** Format: double */
            limitM?: number | null;
            /** Format: double */
            limitKg?: number | null;
            kind?: components["schemas"]["RestrictionReportKind"];
            roadName?: string;
            note?: string;
        };
        PatchedRvProfileRequest: {
            /** Format: uuid */
            id?: string;
            name?: string;
            type?: components["schemas"]["RvType"];
            /** Format: double */
            heightM?: number;
            /** Format: double */
            lengthM?: number;
            /** Format: double */
            widthM?: number;
            /** Format: double */
            weightKg?: number;
            towing?: boolean;
            /** Format: double */
            towLengthM?: number | null;
            /** Format: double */
            towWeightKg?: number | null;
            carriesPropane?: boolean;
            /** Format: double */
            odometerKm?: number | null;
        };
        PatchedUserRequest: {
            displayName?: string;
            /** Format: double */
            voiceRate?: number;
        };
        PendingSuggestion: {
            /** Format: uuid */
            id: string;
            readonly state: components["schemas"]["SubmissionState"];
            /** Format: date-time */
            readonly createdAt: string;
            sender: components["schemas"]["Sender"];
            /** @description Null for a new park. */
            campground: components["schemas"]["Campground"] | null;
            /** @description A listed park that a new one may duplicate. */
            nearbyParkName: string | null;
            note: string;
            name: string;
            /** Format: double */
            lat: number | null;
            /** Format: double */
            lng: number | null;
            phone: string;
            website: string;
            types: components["schemas"]["ParkType"][];
            /** Format: double */
            maxSiteLengthM: number | null;
            isClosed: boolean;
            addedAmenities: components["schemas"]["Amenity"][];
            removedAmenities: components["schemas"]["Amenity"][];
            addedDiscounts: components["schemas"]["Discount"][];
            removedDiscounts: components["schemas"]["Discount"][];
        };
        PendingVerification: {
            /** Format: uuid */
            id: string;
            readonly state: components["schemas"]["SubmissionState"];
            /** Format: date-time */
            readonly createdAt: string;
            message: string;
            sender: components["schemas"]["Sender"];
        };
        Photo: {
            /** Format: uuid */
            id: string;
            /** @description Relative to the API's address. */
            path: string;
            thumbnailPath: string;
            width: number;
            height: number;
        };
        PhotoRequest: {
            /** Format: uuid */
            id: string;
            /** @description Relative to the API's address. */
            path: string;
            thumbnailPath: string;
            width: number;
            height: number;
        };
        PhotoUploadRequest: {
            /** Format: uuid */
            id: string;
            /** Format: binary */
            file: string;
        };
        Place: {
            name: string;
            kind: components["schemas"]["PlaceKind"];
            area: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
        };
        /** @enum {string} */
        PlaceKind: "city" | "town" | "village" | "hamlet" | "neighborhood" | "postalCode" | "fuel" | "dumpStation" | "restArea" | "landmark";
        PlaceList: {
            results: components["schemas"]["Place"][];
            next: string | null;
        };
        ReceiptRequest: {
            /** @description `apple` or `google`. */
            store: string;
            /** @description Apple's signed transaction, or Google's purchase token. */
            receipt: string;
        };
        ReceivedTicket: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            readonly userId: string;
            subject: string;
            message: string;
            readonly state: components["schemas"]["TicketState"];
            readonly reply: string | null;
            /** Format: date-time */
            readonly repliedAt: string | null;
            /** Format: date-time */
            readonly createdAt: string;
            sender: components["schemas"]["Sender"];
        };
        RefreshTokenRequest: {
            refreshToken: string;
        };
        /** @enum {string} */
        RestrictionKind: "height" | "width" | "length" | "weight" | "motorhomeBan" | "trailerBan" | "parkway" | "propaneTunnel" | "roughRoad" | "truckBan" | "truckWeight" | "hazmat" | "unknownLimit" | "unpaved" | "hazardousPass" | "ferry";
        RestrictionList: {
            results: components["schemas"]["ExceededRestriction"][];
            next: string | null;
        };
        RestrictionOverride: {
            /** Format: double */
            limitM: number | null;
            /** Format: double */
            limitKg: number | null;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            roadName: string;
            note: string;
            /** Format: date-time */
            readonly createdAt: string;
            /** Format: uuid */
            readonly id: string;
            kind: components["schemas"]["OverrideKind"];
            /** @description The override covers the named road within this distance. 0 is one point. */
            radiusM: number;
            sourceUrl: string;
            /** @description False if the current road data has no such road there. */
            readonly isMatched: boolean;
        };
        RestrictionOverrideRequest: {
            /** Format: double */
            limitM?: number | null;
            /** Format: double */
            limitKg?: number | null;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            roadName?: string;
            note?: string;
            kind: components["schemas"]["OverrideKind"];
            /** @description The override covers the named road within this distance. 0 is one point. */
            radiusM?: number;
            sourceUrl?: string;
        };
        RestrictionReport: {
            /** Format: double */
            limitM: number | null;
            /** Format: double */
            limitKg: number | null;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            roadName: string;
            note: string;
            /** Format: date-time */
            readonly createdAt: string;
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["RestrictionReportKind"];
            /** Format: double */
            headingDeg: number | null;
            readonly state: components["schemas"]["RestrictionReportState"];
        };
        /** @description Corrections to the report. An absent field takes the report's value. */
        RestrictionReportAcceptanceRequest: {
            /** Format: double */
            limitM?: number | null;
            /** Format: double */
            limitKg?: number | null;
            /** Format: double */
            lat?: number;
            /** Format: double */
            lng?: number;
        };
        /** @enum {string} */
        RestrictionReportKind: "height" | "weight";
        RestrictionReportRequest: {
            /** Format: double */
            limitM?: number | null;
            /** Format: double */
            limitKg?: number | null;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            roadName?: string;
            note?: string;
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["RestrictionReportKind"];
            /** Format: double */
            headingDeg?: number | null;
        };
        /** @enum {string} */
        RestrictionReportState: "open" | "accepted" | "dismissed";
        Review: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            campgroundId: string;
            /** Format: uuid */
            readonly userId: string | null;
            readonly authorName: string | null;
            readonly status: components["schemas"]["ContentStatus"];
            /** Format: date-time */
            readonly createdAt: string;
            overall: number;
            sewer: number | null;
            water: number | null;
            spacing: number | null;
            /** Format: double */
            downMbps: number | null;
            carrier: components["schemas"]["Carrier"] | null;
            towParking: boolean | null;
            text: string;
            readonly isSuperseded: boolean;
            readonly photos: components["schemas"]["Photo"][];
        };
        ReviewRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            campgroundId: string;
            overall: number;
            sewer?: number | null;
            water?: number | null;
            spacing?: number | null;
            /** Format: double */
            downMbps?: number | null;
            carrier?: components["schemas"]["Carrier"] | null;
            towParking?: boolean | null;
            text: string;
        };
        /** @enum {string} */
        RoadStructure: "bridge" | "tunnel" | "road";
        /** @enum {string} */
        RoadType: "tolls" | "highways" | "ferries";
        /** @enum {string} */
        RoleEnum: "rver" | "moderator";
        Route: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tripId: string | null;
            /** Format: uuid */
            rvId: string | null;
            /** Format: date-time */
            computedAt: string;
            /**
             * Format: date
             * @description Null if unknown.
             */
            roadDataDate: string | null;
            stops: components["schemas"]["RouteStop"][];
            vehicle: components["schemas"]["RouteVehicle"];
            /** @description Precision 6. */
            polyline: string;
            /** Format: double */
            distanceM: number;
            /** Format: double */
            durationS: number;
            legs: components["schemas"]["RouteLeg"][];
            maneuvers: components["schemas"]["Maneuver"][];
            speedLimits: components["schemas"]["SpeedLimit"][];
            tunnels: components["schemas"]["RouteSpan"][];
            warnings: string[];
            warningDetails: components["schemas"]["RouteWarning"][];
            routeRestrictions: components["schemas"]["RouteRestriction"][];
            nearbyRestrictions: components["schemas"]["NearbyRestriction"][];
            avoidedRestrictions: components["schemas"]["AvoidedRestriction"][];
            carRoutes: components["schemas"]["CarRoute"][];
        };
        RouteError: {
            code: components["schemas"]["RouteErrorCode"];
            detail: string;
            stopIndex: number;
            limitingRestrictions: components["schemas"]["AvoidedRestriction"][];
        };
        /** @enum {string} */
        RouteErrorCode: "no_safe_route" | "no_safe_exit" | "outside_coverage";
        RouteLeg: {
            startIndex: number;
            endIndex: number;
            /** Format: double */
            distanceM: number;
            /** Format: double */
            durationS: number;
        };
        RoutePointRequest: {
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            label?: string;
        };
        /** @description The whole combination. An absent field takes the value that closes the most roads. */
        RouteRequest: {
            /** Format: double */
            heightM: number;
            /** Format: double */
            lengthM: number;
            /** Format: double */
            weightKg: number;
            /** Format: double */
            widthM?: number;
            type?: components["schemas"]["RvType"] | null;
            towing?: boolean;
            carriesPropane?: boolean;
            /** @description The origin, then each destination. */
            stops: components["schemas"]["RoutePointRequest"][];
            /** Format: double */
            headingDeg?: number | null;
            avoidRoadTypes?: components["schemas"]["RoadType"][];
            excludedPoints?: components["schemas"]["ExcludedPointRequest"][];
            /** Format: uuid */
            rvId?: string | null;
            /** Format: uuid */
            tripId?: string | null;
        };
        RouteRestriction: {
            kind: components["schemas"]["RestrictionKind"];
            /**
             * Format: double
             * @description Null on a height, width or length: unreadable, so closed.
             */
            limitM: number | null;
            /** Format: double */
            limitKg: number | null;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            roadName: string | null;
            structure: components["schemas"]["RoadStructure"];
            appliesTo: components["schemas"]["VehicleClass"];
            /** @description It is lifted to reach or leave a stop. */
            destinationOnly: boolean;
            shapeIndex: number;
        };
        RouteSpan: {
            startIndex: number;
            endIndex: number;
        };
        RouteStop: {
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            label: string;
        };
        RouteVehicle: {
            /** Format: double */
            heightM: number;
            /** Format: double */
            lengthM: number;
            /** Format: double */
            weightKg: number;
            /** Format: double */
            widthM: number;
            type: components["schemas"]["RvType"] | null;
            towing: boolean;
            carriesPropane: boolean;
        };
        RouteWarning: {
            startIndex: number;
            endIndex: number;
            kind: components["schemas"]["RouteWarningKind"];
            legIndex: number;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            roadName: string | null;
            /**
             * Format: double
             * @description The span's length. For stopOffset, the distance from the stop to the route.
             */
            distanceM: number;
            /** Format: double */
            limitM: number | null;
            /** Format: double */
            limitKg: number | null;
        };
        /** @enum {string} */
        RouteWarningKind: "hazardousPass" | "unpaved" | "ferry" | "truckBan" | "truckWeight" | "hazmat" | "unknownLimit" | "destinationOnly" | "startsOnClosedRoad" | "uTurn" | "stopOffset" | "toll" | "highway";
        RvProfile: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            readonly userId: string;
            name: string;
            type: components["schemas"]["RvType"];
            /** Format: double */
            heightM: number;
            /** Format: double */
            lengthM: number;
            /** Format: double */
            widthM: number;
            /** Format: double */
            weightKg: number;
            towing: boolean;
            /** Format: double */
            towLengthM: number | null;
            /** Format: double */
            towWeightKg: number | null;
            carriesPropane: boolean;
            /** Format: double */
            odometerKm: number | null;
        };
        RvProfileRequest: {
            /** Format: uuid */
            id?: string;
            name: string;
            type: components["schemas"]["RvType"];
            /** Format: double */
            heightM: number;
            /** Format: double */
            lengthM: number;
            /** Format: double */
            widthM?: number;
            /** Format: double */
            weightKg: number;
            towing?: boolean;
            /** Format: double */
            towLengthM?: number | null;
            /** Format: double */
            towWeightKg?: number | null;
            carriesPropane?: boolean;
            /** Format: double */
            odometerKm?: number | null;
        };
        /** @enum {string} */
        RvType: "classA" | "classB" | "classC" | "fifthWheel" | "travelTrailer";
        SavedCampgrounds: {
            campgroundIds: string[];
        };
        ScoreSummary: {
            /** Format: double */
            average: number | null;
            count: number;
        };
        SendCodeRequest: {
            /** Format: email */
            email: string;
        };
        Sender: {
            displayName: string;
            /** Format: email */
            email: string;
            /** Format: date-time */
            createdAt: string;
        };
        ServiceLog: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            rvId: string;
            /** Format: uuid */
            taskId: string | null;
            taskName: string;
            /** Format: date */
            doneAt: string;
            odometerKm: number | null;
            costCents: number | null;
            notes: string;
        };
        SignIn: {
            accessToken: string;
            refreshToken: string;
            user: components["schemas"]["User"];
        };
        /** @enum {string} */
        SourceName: "community" | "nps" | "osm" | "ridb";
        SpeedLimit: {
            startIndex: number;
            endIndex: number;
            speedKph: number;
        };
        Submission: {
            /** Format: uuid */
            id: string;
            readonly state: components["schemas"]["SubmissionState"];
            /** Format: date-time */
            readonly createdAt: string;
        };
        /** @enum {string} */
        SubmissionDecision: "approve" | "decline";
        /** @enum {string} */
        SubmissionState: "pending" | "approved" | "declined";
        SubmissionVerdictRequest: {
            decision: components["schemas"]["SubmissionDecision"];
        };
        SuggestionRequest: {
            /** Format: uuid */
            id: string;
            discounts?: components["schemas"]["Discount"][];
            amenities?: components["schemas"]["Amenity"][];
            /** Format: double */
            maxSiteLengthM?: number | null;
            note?: string;
            name: string;
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            types?: components["schemas"]["ParkType"][];
            phone?: string;
            website?: string;
        };
        Ticket: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            readonly userId: string;
            subject: string;
            message: string;
            readonly state: components["schemas"]["TicketState"];
            readonly reply: string | null;
            /** Format: date-time */
            readonly repliedAt: string | null;
            /** Format: date-time */
            readonly createdAt: string;
        };
        TicketReplyRequest: {
            reply: string;
        };
        TicketRequest: {
            /** Format: uuid */
            id: string;
            subject: string;
            message: string;
        };
        /** @enum {string} */
        TicketState: "open" | "answered" | "closed";
        Tip: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            campgroundId: string;
            /** Format: uuid */
            readonly userId: string | null;
            readonly authorName: string | null;
            readonly status: components["schemas"]["ContentStatus"];
            /** Format: date-time */
            readonly createdAt: string;
            category: components["schemas"]["TipCategory"];
            text: string;
        };
        /** @enum {string} */
        TipCategory: "do" | "eat" | "other";
        TipRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            campgroundId: string;
            category: components["schemas"]["TipCategory"];
            text: string;
        };
        TowParkingSummary: {
            yesCount: number;
            noCount: number;
        };
        /** @description An alert as every client sees it. It never identifies the reporter. */
        TrafficAlert: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["TrafficKind"];
            source: components["schemas"]["TrafficSource"];
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            /**
             * Format: double
             * @description Null applies to both directions.
             */
            headingDeg: number | null;
            /** @description The line of a work zone, with precision 6. Empty for an alert at one point. */
            readonly polyline: string;
            roadName: string;
            delayS: number;
            /** @description Only a confirmed closure reroutes drivers. */
            isConfirmed: boolean;
            /** Format: date-time */
            expiresAt: string;
        };
        /** @enum {string} */
        TrafficKind: "jam" | "closure" | "incident";
        TrafficReportRequest: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["TrafficKind"];
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            /** Format: double */
            headingDeg?: number | null;
            /** @default  */
            roadName?: string;
        };
        /** @enum {string} */
        TrafficSource: "driver" | "moderator" | "workZone";
        TrafficVoteRequest: {
            isPresent: boolean;
        };
        Trip: {
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            readonly userId: string;
            /** @description In a request, the version that was edited; 0 creates the trip. */
            version: number;
            name: string;
            stops: components["schemas"]["TripStop"][];
            /**
             * Format: uuid
             * @description null selects the active RV.
             */
            rvId: string | null;
            /** Format: date */
            startDate: string | null;
            dailyLimitS: number | null;
            dailyLimitM: number | null;
            /** Format: uuid */
            readonly routeId: string | null;
            readonly routeSummary: components["schemas"]["TripRouteSummary"] | null;
            /** Format: date-time */
            readonly updatedAt: string;
        };
        TripPosition: {
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
        };
        TripPositionRequest: {
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
        };
        TripRequest: {
            /** @description In a request, the version that was edited; 0 creates the trip. */
            version: number;
            name: string;
            stops: components["schemas"]["TripStopRequest"][];
            /**
             * Format: uuid
             * @description null selects the active RV.
             */
            rvId?: string | null;
            /** Format: date */
            startDate?: string | null;
            dailyLimitS?: number | null;
            dailyLimitM?: number | null;
        };
        TripRoute: {
            /** Format: uuid */
            rvId: string;
            /** @description One route for each run of consecutive routable legs, in travel order. */
            readonly sections: components["schemas"]["Route"][];
            failures: components["schemas"]["LegFailure"][];
            /** @description The number of legs that were not cached. */
            computedLegCount: number;
        };
        TripRouteSummary: {
            /** Format: double */
            distanceM: number;
            /** Format: double */
            durationS: number;
            /** @description The route, simplified for a thumbnail. */
            outline: components["schemas"]["TripPosition"][];
        };
        TripStop: {
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            /** Format: uuid */
            id: string;
            readonly order: number;
            label: string;
            /** Format: uuid */
            campgroundId: string | null;
            /** @default 0 */
            nights: number;
        };
        TripStopRequest: {
            /** Format: double */
            lat: number;
            /** Format: double */
            lng: number;
            /** Format: uuid */
            id: string;
            label: string;
            /** Format: uuid */
            campgroundId?: string | null;
            /** @default 0 */
            nights?: number;
        };
        User: {
            /** Format: uuid */
            readonly id: string;
            /** Format: email */
            readonly email: string;
            displayName: string;
            readonly role: components["schemas"]["RoleEnum"];
            readonly verified: boolean;
            readonly verificationRequested: boolean;
            readonly pro: boolean;
            /** Format: date-time */
            readonly proExpiresAt: string | null;
            /** Format: uuid */
            readonly activeRvId: string | null;
            /** Format: double */
            voiceRate: number;
            /** Format: date-time */
            readonly createdAt: string;
        };
        /** @enum {string} */
        VehicleClass: "all" | "motorhome" | "trailer";
        Verification: {
            /** Format: uuid */
            id: string;
            readonly state: components["schemas"]["SubmissionState"];
            /** Format: date-time */
            readonly createdAt: string;
            message: string;
        };
        VerificationRequest: {
            /** Format: uuid */
            id: string;
            message: string;
        };
        VerifyCodeRequest: {
            /** Format: email */
            email: string;
            code: string;
        };
        Error: {
            code: string;
            detail: string;
            fieldErrors?: {
                [key: string]: string[];
            };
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
    articles_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
                search?: string;
                topic?: "destinations" | "diy" | "tips" | "reviews";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedArticleSummaryList"];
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
    articles_retrieve: {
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
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Article"];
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
    auth_code_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SendCodeRequest"];
            };
        };
        responses: {
            /** @description No response body */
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
    auth_refresh_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignIn"];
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
    auth_sign_out_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description No response body */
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
    auth_verify_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyCodeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignIn"];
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
    billing_receipts_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReceiptRequest"];
            };
        };
        responses: {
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
    campgrounds_list: {
        parameters: {
            query?: {
                /** @description west,south,east,north in degrees */
                bbox?: string;
                cursor?: string;
                limit?: number;
                q?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampgroundPage"];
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
    campgrounds_retrieve: {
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
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampgroundDetail"];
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
    campgrounds_reviews_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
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
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedReviewList"];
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
    campgrounds_tips_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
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
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedTipList"];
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
    campgrounds_changes_retrieve: {
        parameters: {
            query?: {
                limit?: number;
                /** @description The previous response's nextUpdatedSince, with its microseconds. */
                updatedSince?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampgroundChanges"];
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
    corrections_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CorrectionRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Submission"];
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
    flags_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FlagRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Flag"];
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
    maintenance_tasks_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedMaintenanceTaskList"];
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
    maintenance_tasks_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewMaintenanceTaskRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MaintenanceTask"];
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
    maintenance_tasks_destroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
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
    maintenance_tasks_partial_update: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedMaintenanceTaskChangesRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MaintenanceTask"];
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
    me_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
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
    me_destroy: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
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
    me_partial_update: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedUserRequest"];
            };
        };
        responses: {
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
    moderation_cases_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
                state?: "open" | "approved" | "hidden";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedModerationCaseList"];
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
    moderation_cases_decision_create: {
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
                "application/json": components["schemas"]["CaseVerdictRequest"];
            };
        };
        responses: {
            /** @description No response body */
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
    moderation_closed_parks_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedCampgroundList"];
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
    moderation_closed_parks_reopen_create: {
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
            /** @description No response body */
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
    moderation_counts_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ModerationCounts"];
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
    moderation_restriction_overrides_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedRestrictionOverrideList"];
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
    moderation_restriction_overrides_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RestrictionOverrideRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RestrictionOverride"];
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
    moderation_restriction_overrides_destroy: {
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
            /** @description No response body */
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
    moderation_restriction_reports_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedRestrictionReportList"];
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
    moderation_restriction_reports_accept_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["RestrictionReportAcceptanceRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RestrictionOverride"];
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
    moderation_restriction_reports_dismiss_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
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
    moderation_suggestions_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedPendingSuggestionList"];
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
    moderation_suggestions_decision_create: {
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
                "application/json": components["schemas"]["SubmissionVerdictRequest"];
            };
        };
        responses: {
            /** @description No response body */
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
    moderation_tickets_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
                state?: "open" | "answered" | "closed";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedReceivedTicketList"];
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
    moderation_tickets_close_create: {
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
            /** @description No response body */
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
    moderation_tickets_reply_create: {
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
                "application/json": components["schemas"]["TicketReplyRequest"];
            };
        };
        responses: {
            /** @description No response body */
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
    moderation_traffic_alerts_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedTrafficAlertList"];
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
    moderation_verifications_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedPendingVerificationList"];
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
    moderation_verifications_decision_create: {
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
                "application/json": components["schemas"]["SubmissionVerdictRequest"];
            };
        };
        responses: {
            /** @description No response body */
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
    packs_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PackTripRequest"];
            };
        };
        responses: {
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OfflinePack"];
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
    packs_retrieve: {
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
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OfflinePack"];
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
    packs_file_retrieve: {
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
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            206: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description No response body */
            302: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description No response body */
            416: {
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
    packs_estimate_retrieve: {
        parameters: {
            query: {
                tripId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PackEstimate"];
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
    photos_retrieve: {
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
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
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
    photos_thumbnail_retrieve: {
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
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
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
    places_retrieve: {
        parameters: {
            query: {
                lat?: number;
                lng?: number;
                query: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlaceList"];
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
    restriction_reports_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedRestrictionReportList"];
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
    restriction_reports_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RestrictionReportRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RestrictionReport"];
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
    restriction_reports_partial_update: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedRestrictionReportUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RestrictionReport"];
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
    restrictions_retrieve: {
        parameters: {
            query: {
                /** @description west,south,east,north in degrees */
                bbox: string;
                carriesPropane?: boolean;
                heightM: number;
                lengthM: number;
                towing?: boolean;
                type?: "classA" | "classB" | "classC" | "fifthWheel" | "travelTrailer" | null;
                weightKg: number;
                widthM?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RestrictionList"];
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
    reviews_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReviewRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Review"];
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
    reviews_photos_create: {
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
                "multipart/form-data": components["schemas"]["PhotoUploadRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Photo"];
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
    routes_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RouteRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Route"];
                };
            };
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RouteError"];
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
    routes_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                route_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Route"];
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
    rvs_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedRvProfileList"];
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
    rvs_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RvProfileRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RvProfile"];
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
    rvs_retrieve: {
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
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RvProfile"];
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
    rvs_update: {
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
                "application/json": components["schemas"]["RvProfileRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RvProfile"];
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
    rvs_destroy: {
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
            /** @description No response body */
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
    rvs_partial_update: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedRvProfileRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RvProfile"];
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
    rvs_activate_create: {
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
    saved_campgrounds_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedCampgrounds"];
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
    saved_campgrounds_update: {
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
            /** @description No response body */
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
    saved_campgrounds_destroy: {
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
            /** @description No response body */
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
    service_logs_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedServiceLogList"];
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
    service_logs_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewServiceLogRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ServiceLog"];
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
    service_logs_destroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                log_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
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
    suggestions_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SuggestionRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Submission"];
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
    tickets_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedTicketList"];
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
    tickets_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TicketRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Ticket"];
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
    tiles_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                x: number;
                y: number;
                z: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/vnd.mapbox-vector-tile": string;
                };
            };
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description No response body */
            304: {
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
    tips_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TipRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tip"];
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
    traffic_list: {
        parameters: {
            query: {
                /** @description west,south,east,north in degrees */
                bbox: string;
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedTrafficAlertList"];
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
    traffic_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TrafficReportRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrafficAlert"];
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
    traffic_report_destroy: {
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
            /** @description No response body */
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
    traffic_vote_update: {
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
                "application/json": components["schemas"]["TrafficVoteRequest"];
            };
        };
        responses: {
            /** @description No response body */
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
    trips_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedTripList"];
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
    trips_retrieve: {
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
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Trip"];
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
    trips_update: {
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
                "application/json": components["schemas"]["TripRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Trip"];
                };
            };
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Trip"];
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
    trips_destroy: {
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
            /** @description No response body */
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
    trips_detours_create: {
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
                "application/json": components["schemas"]["DetourQueryRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DetourList"];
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
    trips_gpx_retrieve: {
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
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/gpx+xml": string;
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
    trips_route_create: {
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
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TripRoute"];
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
    trips_import_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["GpxUploadRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GpxImport"];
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
    verification_requests_list: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedVerificationList"];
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
    verification_requests_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerificationRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Verification"];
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
