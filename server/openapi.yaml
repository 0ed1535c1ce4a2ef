openapi: 3.0.3
info:
  title: Rigway API
  version: 1.0.0
paths:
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
components:
  schemas:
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
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - refreshToken
    RoleEnum:
      enum:
      - rver
      - moderator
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
