openapi: 3.0.3
info:
  title: Rigway API
  version: 1.0.0
paths:
  /articles:
    get:
      operationId: articles_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: topic
        schema:
          enum:
          - destinations
          - diy
          - tips
          - reviews
          type: string
          minLength: 1
      tags:
      - articles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedArticleSummaryList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /articles/{id}:
    get:
      operationId: articles_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - articles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Article'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code:
    post:
      operationId: auth_code_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: auth_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /billing/receipts:
    post:
      operationId: billing_receipts_create
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /campgrounds:
    get:
      operationId: campgrounds_list
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
          minLength: 1
        description: west,south,east,north in degrees
      - in: query
        name: cursor
        schema:
          type: string
          format: uuid
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 5000
          minimum: 1
          default: 500
      - in: query
        name: q
        schema:
          type: string
          maxLength: 100
      tags:
      - campgrounds
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CampgroundPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /campgrounds/{id}:
    get:
      operationId: campgrounds_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campgrounds
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CampgroundDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /campgrounds/{id}/reviews:
    get:
      operationId: campgrounds_reviews_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campgrounds
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReviewList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /campgrounds/{id}/tips:
    get:
      operationId: campgrounds_tips_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campgrounds
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTipList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /campgrounds/changes:
    get:
      operationId: campgrounds_changes_retrieve
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 5000
          minimum: 1
          default: 5000
      - in: query
        name: updatedSince
        schema:
          type: string
          format: date-time
        description: The previous response's nextUpdatedSince, with its microseconds.
      tags:
      - campgrounds
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CampgroundChanges'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /corrections:
    post:
      operationId: corrections_create
      tags:
      - corrections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CorrectionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Submission'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /flags:
    post:
      operationId: flags_create
      tags:
      - flags
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FlagRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Flag'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /maintenance-tasks:
    get:
      operationId: maintenance_tasks_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - maintenance-tasks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMaintenanceTaskList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: maintenance_tasks_create
      tags:
      - maintenance-tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMaintenanceTaskRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceTask'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /maintenance-tasks/{task_id}:
    patch:
      operationId: maintenance_tasks_partial_update
      parameters:
      - in: path
        name: task_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maintenance-tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMaintenanceTaskChangesRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceTask'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: maintenance_tasks_destroy
      description: Delete a task and keep its service logs. Repeating the request
        also gives 204.
      parameters:
      - in: path
        name: task_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - maintenance-tasks
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: me_destroy
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/cases:
    get:
      operationId: moderation_cases_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: state
        schema:
          enum:
          - open
          - approved
          - hidden
          type: string
          default: open
          minLength: 1
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedModerationCaseList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/cases/{id}/decision:
    post:
      operationId: moderation_cases_decision_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CaseVerdictRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/closed-parks:
    get:
      operationId: moderation_closed_parks_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCampgroundList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/closed-parks/{id}/reopen:
    post:
      operationId: moderation_closed_parks_reopen_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/counts:
    get:
      operationId: moderation_counts_retrieve
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModerationCounts'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/restriction-overrides:
    get:
      operationId: moderation_restriction_overrides_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRestrictionOverrideList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: moderation_restriction_overrides_create
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RestrictionOverrideRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RestrictionOverride'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/restriction-overrides/{id}:
    delete:
      operationId: moderation_restriction_overrides_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/restriction-reports:
    get:
      operationId: moderation_restriction_reports_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRestrictionReportList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/restriction-reports/{report_id}/accept:
    post:
      operationId: moderation_restriction_reports_accept_create
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RestrictionReportAcceptanceRequest'
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RestrictionOverride'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/restriction-reports/{report_id}/dismiss:
    post:
      operationId: moderation_restriction_reports_dismiss_create
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/suggestions:
    get:
      operationId: moderation_suggestions_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPendingSuggestionList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/suggestions/{id}/decision:
    post:
      operationId: moderation_suggestions_decision_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubmissionVerdictRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/tickets:
    get:
      operationId: moderation_tickets_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: state
        schema:
          enum:
          - open
          - answered
          - closed
          type: string
          default: open
          minLength: 1
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReceivedTicketList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/tickets/{id}/close:
    post:
      operationId: moderation_tickets_close_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/tickets/{id}/reply:
    post:
      operationId: moderation_tickets_reply_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketReplyRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/traffic-alerts:
    get:
      operationId: moderation_traffic_alerts_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTrafficAlertList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/verifications:
    get:
      operationId: moderation_verifications_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPendingVerificationList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/verifications/{id}/decision:
    post:
      operationId: moderation_verifications_decision_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubmissionVerdictRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs:
    post:
      operationId: packs_create
      tags:
      - packs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PackTripRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfflinePack'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{id}:
    get:
      operationId: packs_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfflinePack'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/{id}/file:
    get:
      operationId: packs_file_retrieve
      description: Honours Range and If-Range. The ETag is the pack's id, in double
        quotes.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
          description: ''
        '302':
          description: No response body
        '416':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /packs/estimate:
    get:
      operationId: packs_estimate_retrieve
      parameters:
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PackEstimate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/{id}:
    get:
      operationId: photos_retrieve
      description: Serves a photo by its unguessable id, so that image views need
        no token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - {}
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/{id}/thumbnail:
    get:
      operationId: photos_thumbnail_retrieve
      description: Serves a photo by its unguessable id, so that image views need
        no token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - {}
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /places:
    get:
      operationId: places_retrieve
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: query
        schema:
          type: string
          minLength: 1
          maxLength: 100
        required: true
      tags:
      - places
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /restriction-reports:
    get:
      operationId: restriction_reports_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - restriction-reports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRestrictionReportList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: restriction_reports_create
      tags:
      - restriction-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RestrictionReportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RestrictionReport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /restriction-reports/{report_id}:
    patch:
      operationId: restriction_reports_partial_update
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - restriction-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRestrictionReportUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RestrictionReport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /restrictions:
    get:
      operationId: restrictions_retrieve
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
          minLength: 1
        description: west,south,east,north in degrees
        required: true
      - in: query
        name: carriesPropane
        schema:
          type: boolean
      - in: query
        name: heightM
        schema:
          type: number
          format: double
          maximum: 4.6
          minimum: 1.5
        required: true
      - in: query
        name: lengthM
        schema:
          type: number
          format: double
          maximum: 28.0
          minimum: 2.4
        required: true
      - in: query
        name: towing
        schema:
          type: boolean
      - in: query
        name: type
        schema:
          enum:
          - classA
          - classB
          - classC
          - fifthWheel
          - travelTrailer
          - null
          type: string
          nullable: true
          minLength: 1
      - in: query
        name: weightKg
        schema:
          type: number
          format: double
          maximum: 45000.0
          minimum: 200.0
        required: true
      - in: query
        name: widthM
        schema:
          type: number
          format: double
          maximum: 3.0
          minimum: 1.4
      tags:
      - restrictions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RestrictionList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reviews:
    post:
      operationId: reviews_create
      tags:
      - reviews
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Review'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reviews/{id}/photos:
    post:
      operationId: reviews_photos_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reviews
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /routes:
    post:
      operationId: routes_create
      tags:
      - routes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RouteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Route'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RouteError'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /routes/{route_id}:
    get:
      operationId: routes_retrieve
      parameters:
      - in: path
        name: route_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Route'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rvs:
    get:
      operationId: rvs_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - rvs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRvProfileList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: rvs_create
      tags:
      - rvs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RvProfileRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RvProfile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rvs/{id}:
    get:
      operationId: rvs_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rvs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RvProfile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: rvs_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rvs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RvProfileRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RvProfile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: rvs_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rvs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRvProfileRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RvProfile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: rvs_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rvs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rvs/{id}/activate:
    post:
      operationId: rvs_activate_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rvs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /saved-campgrounds:
    get:
      operationId: saved_campgrounds_retrieve
      tags:
      - saved-campgrounds
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedCampgrounds'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /saved-campgrounds/{id}:
    put:
      operationId: saved_campgrounds_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-campgrounds
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: saved_campgrounds_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-campgrounds
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /service-logs:
    get:
      operationId: service_logs_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - service-logs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedServiceLogList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: service_logs_create
      tags:
      - service-logs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewServiceLogRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceLog'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /service-logs/{log_id}:
    delete:
      operationId: service_logs_destroy
      description: Delete a service log. Repeating the request also gives 204.
      parameters:
      - in: path
        name: log_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - service-logs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /suggestions:
    post:
      operationId: suggestions_create
      tags:
      - suggestions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SuggestionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Submission'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets:
    get:
      operationId: tickets_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTicketList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: tickets_create
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tiles/{z}/{x}/{y}:
    get:
      operationId: tiles_retrieve
      description: Tiles are OpenStreetMap data and the same for everyone, so shared
        caches may keep them.
      parameters:
      - in: path
        name: x
        schema:
          type: integer
        required: true
      - in: path
        name: y
        schema:
          type: integer
        required: true
      - in: path
        name: z
        schema:
          type: integer
        required: true
      tags:
      - tiles
      security:
      - {}
      responses:
        '200':
          content:
            application/vnd.mapbox-vector-tile:
              schema:
                type: string
                format: binary
          description: ''
        '204':
          description: No response body
        '304':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tips:
    post:
      operationId: tips_create
      tags:
      - tips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TipRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tip'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /traffic:
    get:
      operationId: traffic_list
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
          minLength: 1
        description: west,south,east,north in degrees
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - traffic
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTrafficAlertList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: traffic_create
      tags:
      - traffic
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TrafficReportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrafficAlert'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /traffic/{id}/report:
    delete:
      operationId: traffic_report_destroy
      description: Withdraw the caller's report of this alert.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - traffic
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /traffic/{id}/vote:
    put:
      operationId: traffic_vote_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - traffic
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TrafficVoteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips:
    get:
      operationId: trips_list
      description: The caller's trips, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTripList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{id}:
    get:
      operationId: trips_retrieve
      description: Reading, routing, exporting and deleting stay available after Pro
        expires.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: trips_update
      description: Create or replace a trip. A stale `version` gets 409 `version_conflict`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: trips_destroy
      description: Reading, routing, exporting and deleting stay available after Pro
        expires.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{id}/detours:
    post:
      operationId: trips_detours_create
      description: Measure the detour to each point. Points without a safe route are
        omitted.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DetourQueryRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DetourList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{id}/gpx:
    get:
      operationId: trips_gpx_retrieve
      description: Export the stops as GPX 1.1.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/gpx+xml:
              schema:
                type: string
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{id}/route:
    post:
      operationId: trips_route_create
      description: Route the trip for its RV, computing only the legs that changed.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripRoute'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/import:
    post:
      operationId: trips_import_create
      description: Create a trip from the stops of a GPX file.
      tags:
      - trips
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/GpxUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GpxImport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /verification-requests:
    get:
      operationId: verification_requests_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - verification-requests
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVerificationList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: verification_requests_create
      tags:
      - verification-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Verification'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Amenity:
      enum:
      - electric
      - amp30
      - amp50
      - water
      - sewer
      - dumpStation
      - drinkingWater
      - toilets
      - showers
      - laundry
      - wifi
      - pullThrough
      - petsAllowed
      - pool
      - store
      type: string
    Article:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        summary:
          type: string
          maxLength: 240
        topic:
          $ref: '#/components/schemas/ArticleTopic'
        coverUrl:
          type: string
        readingMinutes:
          type: integer
          maximum: 32767
          minimum: 0
        publishedAt:
          type: string
          format: date-time
        body:
          type: string
        bodyHtml:
          type: string
      required:
      - body
      - bodyHtml
      - coverUrl
      - id
      - publishedAt
      - readingMinutes
      - summary
      - title
      - topic
    ArticleSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        summary:
          type: string
          maxLength: 240
        topic:
          $ref: '#/components/schemas/ArticleTopic'
        coverUrl:
          type: string
        readingMinutes:
          type: integer
          maximum: 32767
          minimum: 0
        publishedAt:
          type: string
          format: date-time
      required:
      - coverUrl
      - id
      - publishedAt
      - readingMinutes
      - summary
      - title
      - topic
    ArticleTopic:
      enum:
      - destinations
      - diy
      - tips
      - reviews
      type: string
    AvoidedRestriction:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/RestrictionKind'
        limitM:
          type: number
          format: double
          nullable: true
          description: 'Null on a height, width or length: unreadable, so closed.'
        limitKg:
          type: number
          format: double
          nullable: true
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        roadName:
          type: string
          nullable: true
        structure:
          $ref: '#/components/schemas/RoadStructure'
        appliesTo:
          $ref: '#/components/schemas/VehicleClass'
        destinationOnly:
          type: boolean
          description: It is lifted to reach or leave a stop.
        marginOnly:
          type: boolean
          description: Only the 0.1 m height margin closes it.
        legIndex:
          type: integer
      required:
      - appliesTo
      - destinationOnly
      - kind
      - lat
      - legIndex
      - limitKg
      - limitM
      - lng
      - marginOnly
      - roadName
      - structure
    Campground:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        locality:
          type: string
        types:
          type: array
          items:
            $ref: '#/components/schemas/ParkType'
          maxItems: 8
        discounts:
          type: array
          items:
            $ref: '#/components/schemas/Discount'
          maxItems: 5
        amenities:
          type: array
          items:
            $ref: '#/components/schemas/Amenity'
          maxItems: 15
        maxSiteLengthM:
          type: number
          format: double
          nullable: true
        maxTrailerLengthM:
          type: number
          format: double
          nullable: true
          description: 0 where trailers are not allowed.
        avgRating:
          type: number
          format: double
          nullable: true
        reviewCount:
          type: integer
        avgDownMbps:
          type: number
          format: double
          nullable: true
        thumbnailPath:
          type: string
          nullable: true
        tabletWeeks:
          type: integer
          readOnly: true
        dataChangedAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - amenities
      - avgDownMbps
      - avgRating
      - dataChangedAt
      - discounts
      - id
      - lat
      - lng
      - locality
      - maxSiteLengthM
      - maxTrailerLengthM
      - name
      - reviewCount
      - tabletWeeks
      - thumbnailPath
      - types
      - updatedAt
    CampgroundChanges:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Campground'
        deletedIds:
          type: array
          items:
            type: string
            format: uuid
        nextUpdatedSince:
          type: string
          format: date-time
          nullable: true
        hasMore:
          type: boolean
      required:
      - deletedIds
      - hasMore
      - nextUpdatedSince
      - results
    CampgroundDetail:
      type: object
      description: Serializes a campground that reviews.details has given its `feedback`
        attribute.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        locality:
          type: string
        types:
          type: array
          items:
            $ref: '#/components/schemas/ParkType'
          maxItems: 8
        discounts:
          type: array
          items:
            $ref: '#/components/schemas/Discount'
          maxItems: 5
        amenities:
          type: array
          items:
            $ref: '#/components/schemas/Amenity'
          maxItems: 15
        maxSiteLengthM:
          type: number
          format: double
          nullable: true
        maxTrailerLengthM:
          type: number
          format: double
          nullable: true
          description: 0 where trailers are not allowed.
        avgRating:
          type: number
          format: double
          nullable: true
        reviewCount:
          type: integer
        avgDownMbps:
          type: number
          format: double
          nullable: true
        thumbnailPath:
          type: string
          nullable: true
        tabletWeeks:
          type: integer
          readOnly: true
        dataChangedAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        description:
          type: string
        address:
          type: string
        phone:
          type: string
        website:
          type: string
        siteCount:
          type: integer
          nullable: true
        absentAmenities:
          type: array
          items:
            $ref: '#/components/schemas/Amenity'
          maxItems: 15
        sources:
          type: array
          items:
            $ref: '#/components/schemas/CampgroundSource'
        scores:
          $ref: '#/components/schemas/CampgroundScores'
        ratingCounts:
          type: array
          items:
            type: integer
        towParking:
          $ref: '#/components/schemas/TowParkingSummary'
        carrierSpeeds:
          type: array
          items:
            $ref: '#/components/schemas/CarrierSpeed'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        reviews:
          type: array
          items:
            $ref: '#/components/schemas/Review'
        hasMoreReviews:
          type: boolean
        tips:
          type: array
          items:
            $ref: '#/components/schemas/Tip'
        hasMoreTips:
          type: boolean
        nextReviewAllowedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - absentAmenities
      - address
      - amenities
      - avgDownMbps
      - avgRating
      - carrierSpeeds
      - dataChangedAt
      - description
      - discounts
      - hasMoreReviews
      - hasMoreTips
      - id
      - lat
      - lng
      - locality
      - maxSiteLengthM
      - maxTrailerLengthM
      - name
      - nextReviewAllowedAt
      - phone
      - photos
      - ratingCounts
      - reviewCount
      - reviews
      - scores
      - siteCount
      - sources
      - tabletWeeks
      - thumbnailPath
      - tips
      - towParking
      - types
      - updatedAt
      - website
    CampgroundPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Campground'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    CampgroundScores:
      type: object
      properties:
        overall:
          $ref: '#/components/schemas/ScoreSummary'
        sewer:
          $ref: '#/components/schemas/ScoreSummary'
        water:
          $ref: '#/components/schemas/ScoreSummary'
        spacing:
          $ref: '#/components/schemas/ScoreSummary'
      required:
      - overall
      - sewer
      - spacing
      - water
    CampgroundSource:
      type: object
      properties:
        source:
          $ref: '#/components/schemas/SourceName'
        url:
          type: string
      required:
      - source
      - url
    CarRoute:
      type: object
      properties:
        legIndex:
          type: integer
        polyline:
          type: string
        distanceM:
          type: number
          format: double
        durationS:
          type: number
          format: double
        addedDurationS:
          type: number
          format: double
          description: How much longer the RV's leg takes.
      required:
      - addedDurationS
      - distanceM
      - durationS
      - legIndex
      - polyline
    Carrier:
      enum:
      - verizon
      - att
      - tMobile
      - starlink
      - parkWifi
      - other
      type: string
    CarrierSpeed:
      type: object
      properties:
        carrier:
          $ref: '#/components/schemas/Carrier'
        medianDownMbps:
          type: number
          format: double
        reportCount:
          type: integer
      required:
      - carrier
      - medianDownMbps
      - reportCount
    CaseDecision:
      enum:
      - approve
      - hide
      type: string
    CaseState:
      enum:
      - open
      - approved
      - hidden
      type: string
    CaseVerdictRequest:
      type: object
      properties:
        decision:
          $ref: '#/components/schemas/CaseDecision'
      required:
      - decision
    ContentStatus:
      enum:
      - visible
      - hidden
      type: string
    CorrectionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        discounts:
          type: array
          items:
            $ref: '#/components/schemas/Discount'
          maxItems: 5
        amenities:
          type: array
          items:
            $ref: '#/components/schemas/Amenity'
          maxItems: 15
        maxSiteLengthM:
          type: number
          format: double
          maximum: 60
          minimum: 3
          nullable: true
        note:
          type: string
          maxLength: 1000
        campgroundId:
          type: string
          format: uuid
        isClosed:
          type: boolean
      required:
      - campgroundId
      - id
    Detour:
      type: object
      properties:
        pointIndex:
          type: integer
        arrivalDistanceM:
          type: number
          format: double
        arrivalDurationS:
          type: number
          format: double
        addedDistanceM:
          type: number
          format: double
        addedDurationS:
          type: number
          format: double
      required:
      - addedDistanceM
      - addedDurationS
      - arrivalDistanceM
      - arrivalDurationS
      - pointIndex
    DetourList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Detour'
      required:
      - results
    DetourQueryRequest:
      type: object
      properties:
        origin:
          $ref: '#/components/schemas/TripPositionRequest'
        destination:
          $ref: '#/components/schemas/TripPositionRequest'
        points:
          type: array
          items:
            $ref: '#/components/schemas/TripPositionRequest'
          maxItems: 8
          minItems: 1
      required:
      - destination
      - origin
      - points
    Discount:
      enum:
      - goodSam
      - passportAmerica
      - aaa
      - escapees
      - military
      type: string
    ExceededRestriction:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/RestrictionKind'
        limitM:
          type: number
          format: double
          nullable: true
          description: 'Null on a height, width or length: unreadable, so closed.'
        limitKg:
          type: number
          format: double
          nullable: true
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        roadName:
          type: string
          nullable: true
        structure:
          $ref: '#/components/schemas/RoadStructure'
        appliesTo:
          $ref: '#/components/schemas/VehicleClass'
        destinationOnly:
          type: boolean
          description: It is lifted to reach or leave a stop.
        marginOnly:
          type: boolean
          description: Only the 0.1 m height margin closes it.
      required:
      - appliesTo
      - destinationOnly
      - kind
      - lat
      - limitKg
      - limitM
      - lng
      - marginOnly
      - roadName
      - structure
    ExcludedPointRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        headingDeg:
          type: number
          format: double
          maximum: 360
          minimum: 0
          nullable: true
          description: Closes only this direction of the road.
      required:
      - lat
      - lng
    Flag:
      type: object
      properties:
        id:
          type: string
          format: uuid
        targetType:
          $ref: '#/components/schemas/FlagTargetType'
        targetId:
          type: string
          format: uuid
        reason:
          type: string
          maxLength: 500
        state:
          allOf:
          - $ref: '#/components/schemas/FlagState'
          readOnly: true
      required:
      - id
      - reason
      - state
      - targetId
      - targetType
    FlagRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        targetType:
          $ref: '#/components/schemas/FlagTargetType'
        targetId:
          type: string
          format: uuid
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - id
      - reason
      - targetId
      - targetType
    FlagState:
      enum:
      - open
      - resolved
      type: string
    FlagTargetType:
      enum:
      - review
      - tip
      type: string
    GpxImport:
      type: object
      properties:
        trip:
          $ref: '#/components/schemas/Trip'
        skippedWaypointCount:
          type: integer
          description: The number of waypoints that are not on the file's route.
      required:
      - skippedWaypointCount
      - trip
    GpxUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    Lane:
      type: object
      properties:
        directions:
          type: array
          items:
            $ref: '#/components/schemas/LaneDirection'
        usable:
          type: boolean
        activeDirection:
          allOf:
          - $ref: '#/components/schemas/LaneDirection'
          nullable: true
      required:
      - activeDirection
      - directions
      - usable
    LaneDirection:
      enum:
      - none
      - through
      - sharpLeft
      - left
      - slightLeft
      - slightRight
      - right
      - sharpRight
      - uturn
      - mergeLeft
      - mergeRight
      type: string
    LegFailure:
      type: object
      properties:
        origin:
          $ref: '#/components/schemas/TripPosition'
        destination:
          $ref: '#/components/schemas/TripPosition'
        code:
          $ref: '#/components/schemas/RouteErrorCode'
        stopIndex:
          type: integer
          description: 'The stop at fault: 0 is the leg''s origin.'
        limitingRestrictions:
          type: array
          items:
            $ref: '#/components/schemas/AvoidedRestriction'
      required:
      - code
      - destination
      - limitingRestrictions
      - origin
      - stopIndex
    MaintenanceTask:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        rvId:
          type: string
          format: uuid
        name:
          type: string
        intervalDays:
          type: integer
          nullable: true
        intervalKm:
          type: integer
          nullable: true
        lastDoneAt:
          type: string
          format: date
        lastOdometerKm:
          type: integer
          nullable: true
        initialDoneAt:
          type: string
          format: date
        initialOdometerKm:
          type: integer
          nullable: true
        notes:
          type: string
      required:
      - id
      - initialDoneAt
      - initialOdometerKm
      - intervalDays
      - intervalKm
      - lastDoneAt
      - lastOdometerKm
      - name
      - notes
      - rvId
      - userId
    Maneuver:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ManeuverType'
        instruction:
          type: string
        distanceM:
          type: number
          format: double
          description: From this maneuver to the next.
        durationS:
          type: number
          format: double
        shapeIndex:
          type: integer
        roadName:
          type: string
          nullable: true
        roadRefs:
          type: array
          items:
            type: string
        exitNumber:
          type: string
          nullable: true
        toward:
          type: array
          items:
            type: string
        roundaboutExit:
          type: integer
          nullable: true
        lanes:
          type: array
          items:
            type: string
          nullable: true
        laneDetails:
          type: array
          items:
            $ref: '#/components/schemas/Lane'
      required:
      - distanceM
      - durationS
      - exitNumber
      - instruction
      - laneDetails
      - lanes
      - roadName
      - roadRefs
      - roundaboutExit
      - shapeIndex
      - toward
      - type
    ManeuverType:
      enum:
      - depart
      - continue
      - slightLeft
      - left
      - sharpLeft
      - uturnLeft
      - slightRight
      - right
      - sharpRight
      - uturnRight
      - rampLeft
      - rampRight
      - rampStraight
      - exitLeft
      - exitRight
      - keepLeft
      - keepRight
      - keepStraight
      - mergeLeft
      - mergeRight
      - merge
      - roundaboutEnter
      - roundaboutExit
      - ferryEnter
      - ferryExit
      - arrive
      - arriveLeft
      - arriveRight
      type: string
    ModerationCase:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/CaseState'
        targetType:
          $ref: '#/components/schemas/FlagTargetType'
        targetId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ContentStatus'
        campgroundId:
          type: string
          format: uuid
        campgroundName:
          type: string
        authorName:
          type: string
          nullable: true
        text:
          type: string
        overall:
          type: integer
          nullable: true
        thumbnailUris:
          type: array
          items:
            type: string
          description: Data URIs, because the photo endpoint serves nothing of a hidden
            review.
          readOnly: true
        reasons:
          type: array
          items:
            type: string
          description: The open flags of an open case, and every flag of a decided
            one.
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - authorName
      - campgroundId
      - campgroundName
      - createdAt
      - id
      - overall
      - reasons
      - state
      - status
      - targetId
      - targetType
      - text
      - thumbnailUris
    ModerationCounts:
      type: object
      properties:
        cases:
          type: integer
        verifications:
          type: integer
        suggestions:
          type: integer
        tickets:
          type: integer
        reports:
          type: integer
      required:
      - cases
      - reports
      - suggestions
      - tickets
      - verifications
    NearbyRestriction:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/RestrictionKind'
        limitM:
          type: number
          format: double
          nullable: true
          description: 'Null on a height, width or length: unreadable, so closed.'
        limitKg:
          type: number
          format: double
          nullable: true
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        roadName:
          type: string
          nullable: true
        structure:
          $ref: '#/components/schemas/RoadStructure'
        appliesTo:
          $ref: '#/components/schemas/VehicleClass'
        destinationOnly:
          type: boolean
          description: It is lifted to reach or leave a stop.
        approachPolylines:
          type: array
          items:
            type: string
          description: The road into the restriction, in travel order, for each direction.
      required:
      - appliesTo
      - approachPolylines
      - destinationOnly
      - kind
      - lat
      - limitKg
      - limitM
      - lng
      - roadName
      - structure
    NewMaintenanceTaskRequest:
      type: object
      properties:
        notes:
          type: string
          nullable: true
          maxLength: 2000
        name:
          type: string
          minLength: 1
          maxLength: 60
        intervalDays:
          type: integer
          maximum: 7305
          minimum: 1
          nullable: true
        intervalKm:
          type: integer
          maximum: 500000
          minimum: 1
          nullable: true
        lastDoneAt:
          type: string
          format: date
        lastOdometerKm:
          type: integer
          maximum: 3000000
          minimum: 0
          nullable: true
        id:
          type: string
          format: uuid
        rvId:
          type: string
          format: uuid
      required:
      - id
      - lastDoneAt
      - name
      - rvId
    NewServiceLogRequest:
      type: object
      properties:
        notes:
          type: string
          nullable: true
          maxLength: 2000
        id:
          type: string
          format: uuid
        rvId:
          type: string
          format: uuid
        taskId:
          type: string
          format: uuid
        taskName:
          type: string
          minLength: 1
          description: Used if the task no longer exists.
          maxLength: 60
        doneAt:
          type: string
          format: date
        odometerKm:
          type: integer
          maximum: 3000000
          minimum: 0
          nullable: true
        costCents:
          type: integer
          maximum: 100000000
          minimum: 0
          nullable: true
      required:
      - doneAt
      - id
      - rvId
      - taskId
      - taskName
    OfflinePack:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        routeId:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/OfflinePackState'
        bbox:
          type: array
          items:
            type: number
            format: double
          maxItems: 4
          minItems: 4
        sizeBytes:
          type: integer
        manifest:
          allOf:
          - $ref: '#/components/schemas/PackManifest'
          nullable: true
      required:
      - bbox
      - id
      - manifest
      - routeId
      - sizeBytes
      - state
      - tripId
    OfflinePackState:
      enum:
      - queued
      - ready
      - failed
      type: string
    OverrideKind:
      enum:
      - height
      - width
      - length
      - weight
      - hazardousPass
      - notHazardousPass
      type: string
    PackEstimate:
      type: object
      properties:
        routeId:
          type: string
          format: uuid
        bbox:
          type: array
          items:
            type: number
            format: double
          maxItems: 4
          minItems: 4
        sizeBytes:
          type: integer
      required:
      - bbox
      - routeId
      - sizeBytes
    PackManifest:
      type: object
      properties:
        formatVersion:
          type: integer
        chunkSizeBytes:
          type: integer
        sections:
          type: array
          items:
            $ref: '#/components/schemas/PackSection'
      required:
      - chunkSizeBytes
      - formatVersion
      - sections
    PackSection:
      type: object
      properties:
        name:
          $ref: '#/components/schemas/PackSectionName'
        offset:
          type: integer
        length:
          type: integer
        chunkHashes:
          type: array
          items:
            type: string
          description: The SHA-256 of each chunk, in hexadecimal.
      required:
      - chunkHashes
      - length
      - name
      - offset
    PackSectionName:
      enum:
      - tiles
      - roadGraph
      - route
      - campgrounds
      - places
      type: string
    PackTripRequest:
      type: object
      properties:
        tripId:
          type: string
          format: uuid
      required:
      - tripId
    PaginatedArticleSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ArticleSummary'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedCampgroundList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Campground'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedMaintenanceTaskList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MaintenanceTask'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedModerationCaseList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ModerationCase'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedPendingSuggestionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PendingSuggestion'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedPendingVerificationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PendingVerification'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedReceivedTicketList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReceivedTicket'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedRestrictionOverrideList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RestrictionOverride'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedRestrictionReportList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RestrictionReport'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedReviewList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Review'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedRvProfileList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RvProfile'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedServiceLogList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ServiceLog'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedTicketList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Ticket'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedTipList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Tip'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedTrafficAlertList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TrafficAlert'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedTripList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Trip'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedVerificationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Verification'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    ParkType:
      enum:
      - nationalPark
      - koa
      - blm
      - forestService
      - corpsOfEngineers
      - state
      - county
      - private
      type: string
    PatchedMaintenanceTaskChangesRequest:
      type: object
      properties:
        notes:
          type: string
          nullable: true
          maxLength: 2000
        name:
          type: string
          minLength: 1
          maxLength: 60
        intervalDays:
          type: integer
          maximum: 7305
          minimum: 1
          nullable: true
        intervalKm:
          type: integer
          maximum: 500000
          minimum: 1
          nullable: true
        lastDoneAt:
          type: string
          format: date
        lastOdometerKm:
          type: integer
          maximum: 3000000
          minimum: 0
          nullable: true
    PatchedRestrictionReportUpdateRequest:
      type: object
      properties:
        limitM:
          type: number
          format: double
          maximum: 40
          minimum: 0.5
          nullable: true
        limitKg:
          type: number
          format: double
          maximum: 100000
          minimum: 100
          nullable: true
        kind:
          $ref: '#/components/schemas/RestrictionReportKind'
        roadName:
          type: string
          maxLength: 200
        note:
          type: string
          maxLength: 500
    PatchedRvProfileRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 40
        type:
          $ref: '#/components/schemas/RvType'
        heightM:
          type: number
          format: double
          maximum: 4.6
          minimum: 1.5
        lengthM:
          type: number
          format: double
          maximum: 15.0
          minimum: 2.4
        widthM:
          type: number
          format: double
          maximum: 3.0
          minimum: 1.4
        weightKg:
          type: number
          format: double
          maximum: 30000.0
          minimum: 200.0
        towing:
          type: boolean
        towLengthM:
          type: number
          format: double
          maximum: 13.0
          minimum: 1.5
          nullable: true
        towWeightKg:
          type: number
          format: double
          maximum: 15000.0
          minimum: 50.0
          nullable: true
        carriesPropane:
          type: boolean
        odometerKm:
          type: number
          format: double
          maximum: 3000000
          minimum: 0
          nullable: true
    PatchedUserRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 40
        voiceRate:
          type: number
          format: double
          maximum: 1.5
          minimum: 0.5
    PendingSuggestion:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          allOf:
          - $ref: '#/components/schemas/SubmissionState'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        sender:
          $ref: '#/components/schemas/Sender'
        campground:
          allOf:
          - $ref: '#/components/schemas/Campground'
          nullable: true
          description: Null for a new park.
        nearbyParkName:
          type: string
          nullable: true
          description: A listed park that a new one may duplicate.
        note:
          type: string
        name:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        phone:
          type: string
        website:
          type: string
        types:
          type: array
          items:
            $ref: '#/components/schemas/ParkType'
          maxItems: 8
        maxSiteLengthM:
          type: number
          format: double
          nullable: true
        isClosed:
          type: boolean
        addedAmenities:
          type: array
          items:
            $ref: '#/components/schemas/Amenity'
        removedAmenities:
          type: array
          items:
            $ref: '#/components/schemas/Amenity'
        addedDiscounts:
          type: array
          items:
            $ref: '#/components/schemas/Discount'
        removedDiscounts:
          type: array
          items:
            $ref: '#/components/schemas/Discount'
      required:
      - addedAmenities
      - addedDiscounts
      - campground
      - createdAt
      - id
      - isClosed
      - lat
      - lng
      - maxSiteLengthM
      - name
      - nearbyParkName
      - note
      - phone
      - removedAmenities
      - removedDiscounts
      - sender
      - state
      - types
      - website
    PendingVerification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          allOf:
          - $ref: '#/components/schemas/SubmissionState'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        message:
          type: string
          maxLength: 1000
          minLength: 10
        sender:
          $ref: '#/components/schemas/Sender'
      required:
      - createdAt
      - id
      - message
      - sender
      - state
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        path:
          type: string
          description: Relative to the API's address.
        thumbnailPath:
          type: string
        width:
          type: integer
        height:
          type: integer
      required:
      - height
      - id
      - path
      - thumbnailPath
      - width
    PhotoRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        path:
          type: string
          minLength: 1
          description: Relative to the API's address.
        thumbnailPath:
          type: string
          minLength: 1
        width:
          type: integer
        height:
          type: integer
      required:
      - height
      - id
      - path
      - thumbnailPath
      - width
    PhotoUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
      - id
    Place:
      type: object
      properties:
        name:
          type: string
        kind:
          $ref: '#/components/schemas/PlaceKind'
        area:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - area
      - kind
      - lat
      - lng
      - name
    PlaceKind:
      enum:
      - city
      - town
      - village
      - hamlet
      - neighborhood
      - postalCode
      - fuel
      - dumpStation
      - restArea
      - landmark
      type: string
    PlaceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Place'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    ReceiptRequest:
      type: object
      properties:
        store:
          type: string
          minLength: 1
          description: '`apple` or `google`.'
          maxLength: 16
        receipt:
          type: string
          minLength: 1
          description: Apple's signed transaction, or Google's purchase token.
          maxLength: 20000
      required:
      - receipt
      - store
    ReceivedTicket:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          readOnly: true
        subject:
          type: string
          maxLength: 120
        message:
          type: string
          maxLength: 4000
        state:
          allOf:
          - $ref: '#/components/schemas/TicketState'
          readOnly: true
        reply:
          type: string
          readOnly: true
          nullable: true
        repliedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        sender:
          $ref: '#/components/schemas/Sender'
      required:
      - createdAt
      - id
      - message
      - repliedAt
      - reply
      - sender
      - state
      - subject
      - userId
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - refreshToken
    RestrictionKind:
      enum:
      - height
      - width
      - length
      - weight
      - motorhomeBan
      - trailerBan
      - parkway
      - propaneTunnel
      - roughRoad
      - truckBan
      - truckWeight
      - hazmat
      - unknownLimit
      - unpaved
      - hazardousPass
      - ferry
      type: string
    RestrictionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ExceededRestriction'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    RestrictionOverride:
      type: object
      properties:
        limitM:
          type: number
          format: double
          maximum: 40
          minimum: 0.5
          nullable: true
        limitKg:
          type: number
          format: double
          maximum: 100000
          minimum: 100
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        roadName:
          type: string
          maxLength: 200
        note:
          type: string
          maxLength: 500
        createdAt:
          type: string
          format: date-time
          readOnly: true
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          $ref: '#/components/schemas/OverrideKind'
        radiusM:
          type: integer
          maximum: 50000
          minimum: 0
          description: The override covers the named road within this distance. 0
            is one point.
        sourceUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
        isMatched:
          type: boolean
          readOnly: true
          description: False if the current road data has no such road there.
      required:
      - createdAt
      - id
      - isMatched
      - kind
      - lat
      - limitKg
      - limitM
      - lng
      - note
      - radiusM
      - roadName
      - sourceUrl
    RestrictionOverrideRequest:
      type: object
      properties:
        limitM:
          type: number
          format: double
          maximum: 40
          minimum: 0.5
          nullable: true
        limitKg:
          type: number
          format: double
          maximum: 100000
          minimum: 100
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        roadName:
          type: string
          maxLength: 200
        note:
          type: string
          maxLength: 500
        kind:
          $ref: '#/components/schemas/OverrideKind'
        radiusM:
          type: integer
          maximum: 50000
          minimum: 0
          description: The override covers the named road within this distance. 0
            is one point.
        sourceUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
      required:
      - kind
      - lat
      - lng
    RestrictionReport:
      type: object
      properties:
        limitM:
          type: number
          format: double
          maximum: 40
          minimum: 0.5
          nullable: true
        limitKg:
          type: number
          format: double
          maximum: 100000
          minimum: 100
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        roadName:
          type: string
          maxLength: 200
        note:
          type: string
          maxLength: 500
        createdAt:
          type: string
          format: date-time
          readOnly: true
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/RestrictionReportKind'
        headingDeg:
          type: number
          format: double
          maximum: 360
          minimum: 0
          nullable: true
        state:
          allOf:
          - $ref: '#/components/schemas/RestrictionReportState'
          readOnly: true
      required:
      - createdAt
      - headingDeg
      - id
      - kind
      - lat
      - limitKg
      - limitM
      - lng
      - note
      - roadName
      - state
    RestrictionReportAcceptanceRequest:
      type: object
      description: Corrections to the report. An absent field takes the report's value.
      properties:
        limitM:
          type: number
          format: double
          maximum: 40
          minimum: 0.5
          nullable: true
        limitKg:
          type: number
          format: double
          maximum: 100000
          minimum: 100
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
    RestrictionReportKind:
      enum:
      - height
      - weight
      type: string
    RestrictionReportRequest:
      type: object
      properties:
        limitM:
          type: number
          format: double
          maximum: 40
          minimum: 0.5
          nullable: true
        limitKg:
          type: number
          format: double
          maximum: 100000
          minimum: 100
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        roadName:
          type: string
          maxLength: 200
        note:
          type: string
          maxLength: 500
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/RestrictionReportKind'
        headingDeg:
          type: number
          format: double
          maximum: 360
          minimum: 0
          nullable: true
      required:
      - id
      - kind
      - lat
      - lng
    RestrictionReportState:
      enum:
      - open
      - accepted
      - dismissed
      type: string
    Review:
      type: object
      properties:
        id:
          type: string
          format: uuid
        campgroundId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        authorName:
          type: string
          readOnly: true
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/ContentStatus'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        overall:
          type: integer
          maximum: 5
          minimum: 1
        sewer:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        water:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        spacing:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        downMbps:
          type: number
          format: double
          maximum: 2000
          minimum: 0
          nullable: true
        carrier:
          allOf:
          - $ref: '#/components/schemas/Carrier'
          nullable: true
        towParking:
          type: boolean
          nullable: true
        text:
          type: string
          maxLength: 2000
          minLength: 20
        isSuperseded:
          type: boolean
          readOnly: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
          readOnly: true
      required:
      - authorName
      - campgroundId
      - carrier
      - createdAt
      - downMbps
      - id
      - isSuperseded
      - overall
      - photos
      - sewer
      - spacing
      - status
      - text
      - towParking
      - userId
      - water
    ReviewRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        campgroundId:
          type: string
          format: uuid
        overall:
          type: integer
          maximum: 5
          minimum: 1
        sewer:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        water:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        spacing:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        downMbps:
          type: number
          format: double
          maximum: 2000
          minimum: 0
          nullable: true
        carrier:
          allOf:
          - $ref: '#/components/schemas/Carrier'
          nullable: true
        towParking:
          type: boolean
          nullable: true
        text:
          type: string
          minLength: 20
          maxLength: 2000
      required:
      - campgroundId
      - id
      - overall
      - text
    RoadStructure:
      enum:
      - bridge
      - tunnel
      - road
      type: string
    RoadType:
      enum:
      - tolls
      - highways
      - ferries
      type: string
    RoleEnum:
      enum:
      - rver
      - moderator
      type: string
    Route:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
          nullable: true
        rvId:
          type: string
          format: uuid
          nullable: true
        computedAt:
          type: string
          format: date-time
        roadDataDate:
          type: string
          format: date
          nullable: true
          description: Null if unknown.
        stops:
          type: array
          items:
            $ref: '#/components/schemas/RouteStop'
        vehicle:
          $ref: '#/components/schemas/RouteVehicle'
        polyline:
          type: string
          description: Precision 6.
        distanceM:
          type: number
          format: double
        durationS:
          type: number
          format: double
        legs:
          type: array
          items:
            $ref: '#/components/schemas/RouteLeg'
        maneuvers:
          type: array
          items:
            $ref: '#/components/schemas/Maneuver'
        speedLimits:
          type: array
          items:
            $ref: '#/components/schemas/SpeedLimit'
        tunnels:
          type: array
          items:
            $ref: '#/components/schemas/RouteSpan'
        warnings:
          type: array
          items:
            type: string
        warningDetails:
          type: array
          items:
            $ref: '#/components/schemas/RouteWarning'
        routeRestrictions:
          type: array
          items:
            $ref: '#/components/schemas/RouteRestriction'
        nearbyRestrictions:
          type: array
          items:
            $ref: '#/components/schemas/NearbyRestriction'
        avoidedRestrictions:
          type: array
          items:
            $ref: '#/components/schemas/AvoidedRestriction'
        carRoutes:
          type: array
          items:
            $ref: '#/components/schemas/CarRoute'
      required:
      - avoidedRestrictions
      - carRoutes
      - computedAt
      - distanceM
      - durationS
      - id
      - legs
      - maneuvers
      - nearbyRestrictions
      - polyline
      - roadDataDate
      - routeRestrictions
      - rvId
      - speedLimits
      - stops
      - tripId
      - tunnels
      - vehicle
      - warningDetails
      - warnings
    RouteError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/RouteErrorCode'
        detail:
          type: string
        stopIndex:
          type: integer
        limitingRestrictions:
          type: array
          items:
            $ref: '#/components/schemas/AvoidedRestriction'
      required:
      - code
      - detail
      - limitingRestrictions
      - stopIndex
    RouteErrorCode:
      enum:
      - no_safe_route
      - no_safe_exit
      - outside_coverage
      type: string
    RouteLeg:
      type: object
      properties:
        startIndex:
          type: integer
        endIndex:
          type: integer
        distanceM:
          type: number
          format: double
        durationS:
          type: number
          format: double
      required:
      - distanceM
      - durationS
      - endIndex
      - startIndex
    RoutePointRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        label:
          type: string
          maxLength: 200
      required:
      - lat
      - lng
    RouteRequest:
      type: object
      description: The whole combination. An absent field takes the value that closes
        the most roads.
      properties:
        heightM:
          type: number
          format: double
          maximum: 4.6
          minimum: 1.5
        lengthM:
          type: number
          format: double
          maximum: 28.0
          minimum: 2.4
        weightKg:
          type: number
          format: double
          maximum: 45000.0
          minimum: 200.0
        widthM:
          type: number
          format: double
          maximum: 3.0
          minimum: 1.4
        type:
          allOf:
          - $ref: '#/components/schemas/RvType'
          nullable: true
        towing:
          type: boolean
        carriesPropane:
          type: boolean
        stops:
          type: array
          items:
            $ref: '#/components/schemas/RoutePointRequest'
          description: The origin, then each destination.
          maxItems: 50
          minItems: 2
        headingDeg:
          type: number
          format: double
          maximum: 360
          minimum: 0
          nullable: true
        avoidRoadTypes:
          type: array
          items:
            $ref: '#/components/schemas/RoadType'
          maxItems: 3
        excludedPoints:
          type: array
          items:
            $ref: '#/components/schemas/ExcludedPointRequest'
          maxItems: 100
        rvId:
          type: string
          format: uuid
          nullable: true
        tripId:
          type: string
          format: uuid
          nullable: true
      required:
      - heightM
      - lengthM
      - stops
      - weightKg
    RouteRestriction:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/RestrictionKind'
        limitM:
          type: number
          format: double
          nullable: true
          description: 'Null on a height, width or length: unreadable, so closed.'
        limitKg:
          type: number
          format: double
          nullable: true
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        roadName:
          type: string
          nullable: true
        structure:
          $ref: '#/components/schemas/RoadStructure'
        appliesTo:
          $ref: '#/components/schemas/VehicleClass'
        destinationOnly:
          type: boolean
          description: It is lifted to reach or leave a stop.
        shapeIndex:
          type: integer
      required:
      - appliesTo
      - destinationOnly
      - kind
      - lat
      - limitKg
      - limitM
      - lng
      - roadName
      - shapeIndex
      - structure
    RouteSpan:
      type: object
      properties:
        startIndex:
          type: integer
        endIndex:
          type: integer
      required:
      - endIndex
      - startIndex
    RouteStop:
      type: object
      properties:
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        label:
          type: string
      required:
      - label
      - lat
      - lng
    RouteVehicle:
      type: object
      properties:
        heightM:
          type: number
          format: double
        lengthM:
          type: number
          format: double
        weightKg:
          type: number
          format: double
        widthM:
          type: number
          format: double
        type:
          allOf:
          - $ref: '#/components/schemas/RvType'
          nullable: true
        towing:
          type: boolean
        carriesPropane:
          type: boolean
      required:
      - carriesPropane
      - heightM
      - lengthM
      - towing
      - type
      - weightKg
      - widthM
    RouteWarning:
      type: object
      properties:
        startIndex:
          type: integer
        endIndex:
          type: integer
        kind:
          $ref: '#/components/schemas/RouteWarningKind'
        legIndex:
          type: integer
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        roadName:
          type: string
          nullable: true
        distanceM:
          type: number
          format: double
          description: The span's length. For stopOffset, the distance from the stop
            to the route.
        limitM:
          type: number
          format: double
          nullable: true
        limitKg:
          type: number
          format: double
          nullable: true
      required:
      - distanceM
      - endIndex
      - kind
      - lat
      - legIndex
      - limitKg
      - limitM
      - lng
      - roadName
      - startIndex
    RouteWarningKind:
      enum:
      - hazardousPass
      - unpaved
      - ferry
      - truckBan
      - truckWeight
      - hazmat
      - unknownLimit
      - destinationOnly
      - startsOnClosedRoad
      - uTurn
      - stopOffset
      - toll
      - highway
      type: string
    RvProfile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 40
        type:
          $ref: '#/components/schemas/RvType'
        heightM:
          type: number
          format: double
          maximum: 4.6
          minimum: 1.5
        lengthM:
          type: number
          format: double
          maximum: 15.0
          minimum: 2.4
        widthM:
          type: number
          format: double
          maximum: 3.0
          minimum: 1.4
        weightKg:
          type: number
          format: double
          maximum: 30000.0
          minimum: 200.0
        towing:
          type: boolean
        towLengthM:
          type: number
          format: double
          maximum: 13.0
          minimum: 1.5
          nullable: true
        towWeightKg:
          type: number
          format: double
          maximum: 15000.0
          minimum: 50.0
          nullable: true
        carriesPropane:
          type: boolean
        odometerKm:
          type: number
          format: double
          maximum: 3000000
          minimum: 0
          nullable: true
      required:
      - carriesPropane
      - heightM
      - id
      - lengthM
      - name
      - odometerKm
      - towLengthM
      - towWeightKg
      - towing
      - type
      - userId
      - weightKg
      - widthM
    RvProfileRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 40
        type:
          $ref: '#/components/schemas/RvType'
        heightM:
          type: number
          format: double
          maximum: 4.6
          minimum: 1.5
        lengthM:
          type: number
          format: double
          maximum: 15.0
          minimum: 2.4
        widthM:
          type: number
          format: double
          maximum: 3.0
          minimum: 1.4
        weightKg:
          type: number
          format: double
          maximum: 30000.0
          minimum: 200.0
        towing:
          type: boolean
        towLengthM:
          type: number
          format: double
          maximum: 13.0
          minimum: 1.5
          nullable: true
        towWeightKg:
          type: number
          format: double
          maximum: 15000.0
          minimum: 50.0
          nullable: true
        carriesPropane:
          type: boolean
        odometerKm:
          type: number
          format: double
          maximum: 3000000
          minimum: 0
          nullable: true
      required:
      - heightM
      - lengthM
      - name
      - type
      - weightKg
    RvType:
      enum:
      - classA
      - classB
      - classC
      - fifthWheel
      - travelTrailer
      type: string
    SavedCampgrounds:
      type: object
      properties:
        campgroundIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - campgroundIds
    ScoreSummary:
      type: object
      properties:
        average:
          type: number
          format: double
          nullable: true
        count:
          type: integer
      required:
      - average
      - count
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Sender:
      type: object
      properties:
        displayName:
          type: string
        email:
          type: string
          format: email
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - email
    ServiceLog:
      type: object
      properties:
        id:
          type: string
          format: uuid
        rvId:
          type: string
          format: uuid
        taskId:
          type: string
          format: uuid
          nullable: true
        taskName:
          type: string
        doneAt:
          type: string
          format: date
        odometerKm:
          type: integer
          nullable: true
        costCents:
          type: integer
          nullable: true
        notes:
          type: string
      required:
      - costCents
      - doneAt
      - id
      - notes
      - odometerKm
      - rvId
      - taskId
      - taskName
    SignIn:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - refreshToken
      - user
    SourceName:
      enum:
      - community
      - nps
      - osm
      - ridb
      type: string
    SpeedLimit:
      type: object
      properties:
        startIndex:
          type: integer
        endIndex:
          type: integer
        speedKph:
          type: integer
      required:
      - endIndex
      - speedKph
      - startIndex
    Submission:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          allOf:
          - $ref: '#/components/schemas/SubmissionState'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - state
    SubmissionDecision:
      enum:
      - approve
      - decline
      type: string
    SubmissionState:
      enum:
      - pending
      - approved
      - declined
      type: string
    SubmissionVerdictRequest:
      type: object
      properties:
        decision:
          $ref: '#/components/schemas/SubmissionDecision'
      required:
      - decision
    SuggestionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        discounts:
          type: array
          items:
            $ref: '#/components/schemas/Discount'
          maxItems: 5
        amenities:
          type: array
          items:
            $ref: '#/components/schemas/Amenity'
          maxItems: 15
        maxSiteLengthM:
          type: number
          format: double
          maximum: 60
          minimum: 3
          nullable: true
        note:
          type: string
          maxLength: 1000
        name:
          type: string
          minLength: 2
          maxLength: 120
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        types:
          type: array
          items:
            $ref: '#/components/schemas/ParkType'
          maxItems: 8
        phone:
          type: string
          maxLength: 40
        website:
          oneOf:
          - type: string
            format: uri
            maxLength: 300
          - type: string
            maxLength: 0
      required:
      - id
      - lat
      - lng
      - name
    Ticket:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          readOnly: true
        subject:
          type: string
          maxLength: 120
        message:
          type: string
          maxLength: 4000
        state:
          allOf:
          - $ref: '#/components/schemas/TicketState'
          readOnly: true
        reply:
          type: string
          readOnly: true
          nullable: true
        repliedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - message
      - repliedAt
      - reply
      - state
      - subject
      - userId
    TicketReplyRequest:
      type: object
      properties:
        reply:
          type: string
          minLength: 1
          maxLength: 4000
      required:
      - reply
    TicketRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subject:
          type: string
          minLength: 1
          maxLength: 120
        message:
          type: string
          minLength: 1
          maxLength: 4000
      required:
      - id
      - message
      - subject
    TicketState:
      enum:
      - open
      - answered
      - closed
      type: string
    Tip:
      type: object
      properties:
        id:
          type: string
          format: uuid
        campgroundId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        authorName:
          type: string
          readOnly: true
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/ContentStatus'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        category:
          $ref: '#/components/schemas/TipCategory'
        text:
          type: string
          maxLength: 500
          minLength: 5
      required:
      - authorName
      - campgroundId
      - category
      - createdAt
      - id
      - status
      - text
      - userId
    TipCategory:
      enum:
      - do
      - eat
      - other
      type: string
    TipRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        campgroundId:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/TipCategory'
        text:
          type: string
          minLength: 5
          maxLength: 500
      required:
      - campgroundId
      - category
      - id
      - text
    TowParkingSummary:
      type: object
      properties:
        yesCount:
          type: integer
        noCount:
          type: integer
      required:
      - noCount
      - yesCount
    TrafficAlert:
      type: object
      description: An alert as every client sees it. It never identifies the reporter.
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/TrafficKind'
        source:
          $ref: '#/components/schemas/TrafficSource'
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        headingDeg:
          type: number
          format: double
          nullable: true
          description: Null applies to both directions.
        polyline:
          type: string
          readOnly: true
          description: The line of a work zone, with precision 6. Empty for an alert
            at one point.
        roadName:
          type: string
          maxLength: 200
        delayS:
          type: integer
          maximum: 2147483647
          minimum: 0
        isConfirmed:
          type: boolean
          description: Only a confirmed closure reroutes drivers.
        expiresAt:
          type: string
          format: date-time
      required:
      - delayS
      - expiresAt
      - headingDeg
      - id
      - isConfirmed
      - kind
      - lat
      - lng
      - polyline
      - roadName
      - source
    TrafficKind:
      enum:
      - jam
      - closure
      - incident
      type: string
    TrafficReportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/TrafficKind'
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        headingDeg:
          type: number
          format: double
          maximum: 360
          minimum: 0
          nullable: true
        roadName:
          type: string
          default: ''
          maxLength: 200
      required:
      - id
      - kind
      - lat
      - lng
    TrafficSource:
      enum:
      - driver
      - moderator
      - workZone
      type: string
    TrafficVoteRequest:
      type: object
      properties:
        isPresent:
          type: boolean
      required:
      - isPresent
    Trip:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          minimum: 0
          description: In a request, the version that was edited; 0 creates the trip.
        name:
          type: string
          maxLength: 80
        stops:
          type: array
          items:
            $ref: '#/components/schemas/TripStop'
          maxItems: 50
        rvId:
          type: string
          format: uuid
          nullable: true
          description: null selects the active RV.
        startDate:
          type: string
          format: date
          nullable: true
        dailyLimitS:
          type: integer
          maximum: 86400
          minimum: 1800
          nullable: true
        dailyLimitM:
          type: integer
          maximum: 3000000
          minimum: 10000
          nullable: true
        routeId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        routeSummary:
          allOf:
          - $ref: '#/components/schemas/TripRouteSummary'
          nullable: true
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - dailyLimitM
      - dailyLimitS
      - id
      - name
      - routeId
      - routeSummary
      - rvId
      - startDate
      - stops
      - updatedAt
      - userId
      - version
    TripPosition:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    TripPositionRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    TripRequest:
      type: object
      properties:
        version:
          type: integer
          minimum: 0
          description: In a request, the version that was edited; 0 creates the trip.
        name:
          type: string
          minLength: 1
          maxLength: 80
        stops:
          type: array
          items:
            $ref: '#/components/schemas/TripStopRequest'
          maxItems: 50
        rvId:
          type: string
          format: uuid
          nullable: true
          description: null selects the active RV.
        startDate:
          type: string
          format: date
          nullable: true
        dailyLimitS:
          type: integer
          maximum: 86400
          minimum: 1800
          nullable: true
        dailyLimitM:
          type: integer
          maximum: 3000000
          minimum: 10000
          nullable: true
      required:
      - name
      - stops
      - version
    TripRoute:
      type: object
      properties:
        rvId:
          type: string
          format: uuid
        sections:
          type: array
          items:
            $ref: '#/components/schemas/Route'
          readOnly: true
          description: One route for each run of consecutive routable legs, in travel
            order.
        failures:
          type: array
          items:
            $ref: '#/components/schemas/LegFailure'
        computedLegCount:
          type: integer
          description: The number of legs that were not cached.
      required:
      - computedLegCount
      - failures
      - rvId
      - sections
    TripRouteSummary:
      type: object
      properties:
        distanceM:
          type: number
          format: double
        durationS:
          type: number
          format: double
        outline:
          type: array
          items:
            $ref: '#/components/schemas/TripPosition'
          description: The route, simplified for a thumbnail.
      required:
      - distanceM
      - durationS
      - outline
    TripStop:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        id:
          type: string
          format: uuid
        order:
          type: integer
          readOnly: true
        label:
          type: string
          maxLength: 120
        campgroundId:
          type: string
          format: uuid
          nullable: true
        nights:
          type: integer
          maximum: 365
          minimum: 0
          default: 0
      required:
      - campgroundId
      - id
      - label
      - lat
      - lng
      - nights
      - order
    TripStopRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        id:
          type: string
          format: uuid
        label:
          type: string
          minLength: 1
          maxLength: 120
        campgroundId:
          type: string
          format: uuid
          nullable: true
        nights:
          type: integer
          maximum: 365
          minimum: 0
          default: 0
      required:
      - id
      - label
      - lat
      - lng
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        displayName:
          type: string
          maxLength: 40
        role:
          allOf:
          - $ref: '#/components/schemas/RoleEnum'
          readOnly: true
        verified:
          type: boolean
          readOnly: true
        verificationRequested:
          type: boolean
          readOnly: true
        pro:
          type: boolean
          readOnly: true
        proExpiresAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        activeRvId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        voiceRate:
          type: number
          format: double
          maximum: 1.5
          minimum: 0.5
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - activeRvId
      - createdAt
      - displayName
      - email
      - id
      - pro
      - proExpiresAt
      - role
      - verificationRequested
      - verified
      - voiceRate
    VehicleClass:
      enum:
      - all
      - motorhome
      - trailer
      type: string
    Verification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          allOf:
          - $ref: '#/components/schemas/SubmissionState'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        message:
          type: string
          maxLength: 1000
          minLength: 10
      required:
      - createdAt
      - id
      - message
      - state
    VerificationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        message:
          type: string
          minLength: 10
          maxLength: 1000
      required:
      - id
      - message
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 16
      required:
      - code
      - email
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - detail
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
