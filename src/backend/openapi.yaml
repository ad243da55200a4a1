openapi: 3.0.3
info:
  title: Hookline API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: getAccount
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateAccount
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteAccount
      description: End every session and delete the account's rows and files.
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ads/{ad_id}:
    get:
      operationId: getAd
      parameters:
      - in: path
        name: ad_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ads
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ad'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateAd
      parameters:
      - in: path
        name: ad_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAdUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ad'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ads/{ad_id}/approve:
    post:
      operationId: approveAd
      description: 'Errors: 409 `ad_not_ready`.'
      parameters:
      - in: path
        name: ad_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ads
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ad'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ads/{ad_id}/caption:
    post:
      operationId: generateCaption
      description: |-
        Start an AI caption; poll the ad's `caption_state`.

        Errors: 402 `insufficient_credits`, 409 `ad_not_ready`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A repeat with the same key returns the same resource and charges
          nothing.
      - in: path
        name: ad_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ads
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ad'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ads/{ad_id}/export:
    post:
      operationId: exportAd
      description: 'Errors: 409 `ad_not_ready`, `script_not_approved` or `render_outdated`.'
      parameters:
      - in: path
        name: ad_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ads
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdExport'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ads/{ad_id}/render:
    post:
      operationId: renderAd
      description: |-
        Render the saved timeline, at the line price for each distinct unvoiced text.

        It supersedes a running render. Errors: 400 `clip_missing`, `ad_too_short`, `ad_too_long`,
        `speech_cut_off` or `nothing_to_say`, 402 `insufficient_credits`, 409 `timeline_conflict`,
        `ad_not_ready` or `voice_deleted`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A repeat with the same key returns the same resource and charges
          nothing.
      - in: path
        name: ad_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RenderRequest'
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ad'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ads/{ad_id}/retry:
    post:
      operationId: retryAd
      description: |-
        Generate a failed ad again, at the project's `retry_credits`.

        Errors: 402 `insufficient_credits`, 409 `ad_not_failed`, `clip_missing` or `voice_deleted`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A repeat with the same key returns the same resource and charges
          nothing.
      - in: path
        name: ad_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ads
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ad'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ads/{ad_id}/revert:
    post:
      operationId: revertAd
      description: |-
        Discard the edits since the last render, free of charge.

        Errors: 409 `ad_not_ready` during a render, or `render_outdated` unless `can_revert`.
      parameters:
      - in: path
        name: ad_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ads
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ad'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ads/{ad_id}/revoice:
    post:
      operationId: revoiceLine
      description: |-
        Set a line's text and speak it. A text that the ad has already paid for is free.

        Errors: 400 `nothing_to_say`, 402 `insufficient_credits`, 409 `ad_not_ready` or
        `voice_deleted`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A repeat with the same key returns the same resource and charges
          nothing.
      - in: path
        name: ad_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RevoiceRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ads/{ad_id}/timeline:
    put:
      operationId: saveTimeline
      description: |-
        Save a draft, free of charge. Unchanged content keeps its `timeline_version`.

        Errors: 400 `segment_too_short` or `segment_outside_clip`, 409 `timeline_conflict` or
        `ad_not_ready`.
      parameters:
      - in: path
        name: ad_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimelineRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ad'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ads/{ad_id}/voice:
    post:
      operationId: changeAdVoice
      description: |-
        Set the ad's voice, at the line price for each distinct text without a take in it.

        Errors: 402 `insufficient_credits`, 409 `ad_not_ready`, `voice_not_ready` or
        `voice_deleted`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A repeat with the same key returns the same resource and charges
          nothing.
      - in: path
        name: ad_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VoiceChangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/apple:
    post:
      operationId: signInWithApple
      description: 'Errors: 400 `invalid_identity_token`, 503 `apple_unavailable`.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/code/request:
    post:
      operationId: requestSignInCode
      description: 'Email a code. Errors: 429 `rate_limited`, 503 `email_unavailable`.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInEmailRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/code/verify:
    post:
      operationId: verifySignInCode
      description: 'Errors: 400 `invalid_code` or `code_expired`, 429 `rate_limited`.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/signout:
    post:
      operationId: signOut
      description: Revoke this device's bearer token and push token.
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /clips:
    get:
      operationId: listClips
      description: Clips grouped by product, newest product and newest clip first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: product_id
        schema:
          type: string
          format: uuid
      tags:
      - clips
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedClipList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createClip
      description: 'Errors: 400 `not_video`, `too_short` or `too_long`, 409 `upload_incomplete`.'
      tags:
      - clips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewClipRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clip'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /clips/{clip_id}:
    get:
      operationId: getClip
      parameters:
      - in: path
        name: clip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clips
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clip'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateClip
      parameters:
      - in: path
        name: clip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedClipUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clip'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteClip
      description: 'Errors: 409 `clip_in_use`.'
      parameters:
      - in: path
        name: clip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clips
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /clips/{clip_id}/usage:
    get:
      operationId: getClipUsage
      parameters:
      - in: path
        name: clip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clips
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClipUsage'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /config:
    get:
      operationId: getConfig
      tags:
      - config
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Config'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /credits/ledger:
    get:
      operationId: listLedgerEntries
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - credits
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLedgerEntryList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /jobs/{job_id}:
    get:
      operationId: getJob
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /products:
    get:
      operationId: listProducts
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: has_clips
        schema:
          type: boolean
        description: List only products with clips, archived ones included.
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      tags:
      - products
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProductList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createProduct
      tags:
      - products
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewProductRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /products/{product_id}:
    get:
      operationId: getProduct
      parameters:
      - in: path
        name: product_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateProduct
      parameters:
      - in: path
        name: product_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProductInputRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: archiveProduct
      description: Remove the product from the list. Its clips and ads stay, and it
        can still be read.
      parameters:
      - in: path
        name: product_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /products/lookup:
    post:
      operationId: lookUpProduct
      description: 'Read a shop page without saving anything. Errors: 422 `lookup_failed`.'
      tags:
      - products
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProductLookupRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductPage'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /projects:
    get:
      operationId: listProjects
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - projects
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProjectList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createProject
      description: |-
        Charge for the ads and start them. Clips may still be in ingest.

        Errors: 400 `invalid_trim`, `not_video` or `talking_too_long`, 402 `insufficient_credits`,
        409 `voice_not_ready` or `voice_deleted`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 255
        description: A repeat with the same key returns the same resource and charges
          nothing.
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewProjectRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /projects/{project_id}:
    get:
      operationId: getProject
      parameters:
      - in: path
        name: project_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteProject
      description: Delete the project and its ads, and refund unfinished work.
      parameters:
      - in: path
        name: project_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /purchases:
    post:
      operationId: createPurchase
      description: |-
        Verify a receipt and grant its credits. A repeat answers 200 and grants nothing.

        Errors: 400 `invalid_receipt` or `unknown_product`, 409 `purchase_not_paid` or
        `purchase_of_another_account`, 503 `store_unavailable`.
      tags:
      - purchases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Redemption'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Redemption'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /store/app-store-notifications:
    post:
      operationId: receiveAppStoreNotification
      description: Called by the App Store, whose signature authenticates the request.
      tags:
      - store
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppStoreNotificationRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /store/products:
    get:
      operationId: listStoreProducts
      parameters:
      - in: query
        name: platform
        schema:
          type: string
          minLength: 1
        description: '`android` lists packs only.'
      tags:
      - store
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoreProductList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /uploads:
    post:
      operationId: createUpload
      description: 'Errors: 400 `too_large`, 409 `storage_full` or `too_many_uploads`.'
      tags:
      - uploads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /uploads/{upload_id}:
    get:
      operationId: getUpload
      description: An upload that has expired, or whose file has been used, gives
        404.
      parameters:
      - in: path
        name: upload_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: sendUploadChunk
      description: 'Errors: 409 `offset_mismatch` with the right `offset_bytes`, 413
        `chunk_too_large`.'
      parameters:
      - in: query
        name: offset_bytes
        schema:
          type: integer
          minimum: 0
        required: true
      - in: path
        name: upload_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: cancelUpload
      parameters:
      - in: path
        name: upload_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /uploads/{upload_id}/complete:
    post:
      operationId: completeUpload
      description: 'Repeatable. Errors: 409 `upload_incomplete` with `offset_bytes`.'
      parameters:
      - in: path
        name: upload_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /voices:
    get:
      operationId: listVoices
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - voices
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVoiceList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createVoice
      description: |-
        Start a clone from the spoken consent phrase, and delete an unfinished one.

        The status becomes `recording` once the phrase is verified, or `failed`.
        Errors: 400 `consent_required`, 409 `too_many_voices` or `upload_incomplete`.
      tags:
      - voices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewVoiceRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Voice'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /voices/{voice_id}:
    get:
      operationId: getVoice
      parameters:
      - in: path
        name: voice_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voices
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Voice'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteVoice
      description: Erase a clone's recordings and model. Its ads keep their takes.
      parameters:
      - in: path
        name: voice_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voices
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /voices/{voice_id}/preview:
    post:
      operationId: previewPronunciation
      description: |-
        Synthesize a "Say it like" spelling, for free.

        Errors: 400 `nothing_to_say`, 409 `voice_not_ready` or `voice_deleted`, 503 `speech_failed`.
      parameters:
      - in: path
        name: voice_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PronunciationPreviewRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PronunciationPreview'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /voices/{voice_id}/sample:
    post:
      operationId: submitVoiceSample
      description: |-
        Submit the reading of the passage. The status becomes `ready`, or `failed`.

        Errors: 409 `consent_required`, `voice_has_sample` or `upload_incomplete`.
      parameters:
      - in: path
        name: voice_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - voices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VoiceSampleRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Voice'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Server failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
          maxLength: 254
        credit_balance:
          type: integer
          maximum: 2147483647
          minimum: 0
        welcome_granted:
          type: boolean
        subscription_tier:
          $ref: '#/components/schemas/SubscriptionTier'
        subscription_expires_at:
          type: string
          format: date-time
          nullable: true
        subscription_will_renew:
          type: boolean
        push_token:
          type: string
          nullable: true
          description: The calling device's push token.
        clip_count:
          type: integer
        voice_count:
          type: integer
        created_at:
          type: string
          format: date-time
      required:
      - clip_count
      - created_at
      - credit_balance
      - email
      - id
      - push_token
      - subscription_expires_at
      - subscription_tier
      - subscription_will_renew
      - voice_count
      - welcome_granted
    Ad:
      type: object
      description: An ad with its timeline.
      properties:
        id:
          type: string
          format: uuid
        project_id:
          type: string
          format: uuid
        index:
          type: integer
          maximum: 32767
          minimum: 0
        state:
          $ref: '#/components/schemas/AdState'
        progress_percent:
          type: integer
          maximum: 32767
          minimum: 0
        angle:
          allOf:
          - $ref: '#/components/schemas/Angle'
          nullable: true
        hook:
          type: string
        error_code:
          type: string
          nullable: true
        refunded_credits:
          type: integer
          maximum: 2147483647
          minimum: 0
        script_approved:
          type: boolean
        render_version:
          type: integer
          maximum: 2147483647
          minimum: 0
        is_render_outdated:
          type: boolean
        video_url:
          type: string
          nullable: true
        thumbnail_url:
          type: string
          nullable: true
        duration_ms:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        exported_at:
          type: string
          format: date-time
          nullable: true
        product_id:
          type: string
          format: uuid
        product_name:
          type: string
        target_length_sec:
          type: integer
        voice_id:
          type: string
          format: uuid
        voice:
          $ref: '#/components/schemas/VoiceSummary'
        caption:
          type: string
          maxLength: 2200
        caption_state:
          allOf:
          - $ref: '#/components/schemas/JobState'
          nullable: true
        checks:
          allOf:
          - $ref: '#/components/schemas/AdChecks'
          nullable: true
        timeline_version:
          type: integer
          maximum: 2147483647
          minimum: 0
        rendered_timeline_version:
          type: integer
          maximum: 2147483647
          minimum: 0
        can_revert:
          type: boolean
          description: Whether discarding the edits would make the video current.
        subtitle_style:
          allOf:
          - $ref: '#/components/schemas/TextStyleName'
          nullable: true
        is_voiceover_muted:
          type: boolean
        segments:
          type: array
          items:
            $ref: '#/components/schemas/Segment'
        voice_lines:
          type: array
          items:
            $ref: '#/components/schemas/VoiceLine'
        clips:
          type: array
          items:
            $ref: '#/components/schemas/Clip'
          description: The clips of the segments and of the project, without deleted
            ones.
      required:
      - angle
      - can_revert
      - caption
      - caption_state
      - checks
      - clips
      - duration_ms
      - error_code
      - exported_at
      - hook
      - id
      - index
      - is_render_outdated
      - is_voiceover_muted
      - product_id
      - product_name
      - progress_percent
      - project_id
      - refunded_credits
      - render_version
      - rendered_timeline_version
      - script_approved
      - segments
      - state
      - subtitle_style
      - target_length_sec
      - thumbnail_url
      - timeline_version
      - video_url
      - voice
      - voice_id
      - voice_lines
    AdChecks:
      type: object
      description: Facts about the rendered video.
      properties:
        duration_ms:
          type: integer
        width:
          type: integer
        height:
          type: integer
        hook_end_ms:
          type: integer
          nullable: true
        first_cut_ms:
          type: integer
          nullable: true
        has_text_in_first_frame:
          type: boolean
        has_subtitles:
          type: boolean
        has_end_card:
          type: boolean
        is_text_in_safe_area:
          type: boolean
      required:
      - duration_ms
      - first_cut_ms
      - has_end_card
      - has_subtitles
      - has_text_in_first_frame
      - height
      - hook_end_ms
      - is_text_in_safe_area
      - width
    AdExport:
      type: object
      properties:
        download_url:
          type: string
      required:
      - download_url
    AdState:
      enum:
      - queued
      - scripting
      - voicing
      - rendering
      - ready
      - failed
      type: string
    AdSummary:
      type: object
      description: |-
        An ad has a video once `render_version` is above 0.

        During a re-render, `state` is rendering and `video_url` is the last good video. After a failed
        re-render, `state` is ready and `error_code` is set.
      properties:
        id:
          type: string
          format: uuid
        project_id:
          type: string
          format: uuid
        index:
          type: integer
          maximum: 32767
          minimum: 0
        state:
          $ref: '#/components/schemas/AdState'
        progress_percent:
          type: integer
          maximum: 32767
          minimum: 0
        angle:
          allOf:
          - $ref: '#/components/schemas/Angle'
          nullable: true
        hook:
          type: string
        error_code:
          type: string
          nullable: true
        refunded_credits:
          type: integer
          maximum: 2147483647
          minimum: 0
        script_approved:
          type: boolean
        render_version:
          type: integer
          maximum: 2147483647
          minimum: 0
        is_render_outdated:
          type: boolean
        video_url:
          type: string
          nullable: true
        thumbnail_url:
          type: string
          nullable: true
        duration_ms:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        exported_at:
          type: string
          format: date-time
          nullable: true
      required:
      - angle
      - duration_ms
      - error_code
      - exported_at
      - hook
      - id
      - index
      - is_render_outdated
      - progress_percent
      - project_id
      - refunded_credits
      - render_version
      - script_approved
      - state
      - thumbnail_url
      - video_url
    Anchor:
      enum:
      - top
      - bottom
      type: string
    Angle:
      enum:
      - problem_and_fix
      - three_reasons
      - close_up
      - how_it_works
      - daily_routine
      - gift
      - value
      - first_look
      - checklist
      - treat_yourself
      - questions
      type: string
    AppStoreNotificationRequest:
      type: object
      properties:
        signedPayload:
          type: string
          minLength: 1
          maxLength: 131072
      required:
      - signedPayload
    AppleSignInRequest:
      type: object
      properties:
        identity_token:
          type: string
          minLength: 1
          maxLength: 8192
        nonce:
          type: string
          minLength: 1
          description: The nonce before hashing.
          maxLength: 255
        authorization_code:
          type: string
          nullable: true
          minLength: 1
          maxLength: 1024
      required:
      - identity_token
      - nonce
    Clip:
      type: object
      properties:
        id:
          type: string
          format: uuid
        product_id:
          type: string
          format: uuid
        product_name:
          type: string
        label:
          type: string
          maxLength: 60
        source:
          $ref: '#/components/schemas/ClipSource'
        duration_ms:
          type: integer
          maximum: 2147483647
          minimum: 0
        width:
          type: integer
          maximum: 2147483647
          minimum: 0
        height:
          type: integer
          maximum: 2147483647
          minimum: 0
        has_audio:
          type: boolean
        size_bytes:
          type: integer
          maximum: 2147483647
          minimum: 0
        ingest_state:
          $ref: '#/components/schemas/IngestState'
        thumbnail_url:
          type: string
          nullable: true
        filmstrip_url:
          type: string
          nullable: true
          description: One row of `filmstrip_frame_count` evenly spaced, uncropped
            frames.
        filmstrip_frame_count:
          type: integer
          maximum: 32767
          minimum: 0
        preview_url:
          type: string
          nullable: true
          description: A phone-size MP4, made after ingest.
        original_url:
          type: string
        focus_x:
          type: number
          format: double
        focus_y:
          type: number
          format: double
        focus_confidence:
          type: number
          format: double
        is_product_cropped:
          type: boolean
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - duration_ms
      - filmstrip_frame_count
      - filmstrip_url
      - focus_confidence
      - focus_x
      - focus_y
      - has_audio
      - height
      - id
      - ingest_state
      - is_product_cropped
      - label
      - original_url
      - preview_url
      - product_id
      - product_name
      - size_bytes
      - source
      - thumbnail_url
      - width
    ClipSource:
      enum:
      - recorded
      - imported
      type: string
    ClipUsage:
      type: object
      description: A clip cannot be deleted while `unfinished_ad_count` is above 0.
      properties:
        unfinished_ad_count:
          type: integer
        unfinished_project_id:
          type: string
          format: uuid
          nullable: true
        finished_ad_count:
          type: integer
      required:
      - finished_ad_count
      - unfinished_ad_count
      - unfinished_project_id
    Config:
      type: object
      properties:
        prices:
          $ref: '#/components/schemas/Prices'
        limits:
          $ref: '#/components/schemas/Limits'
        target_lengths:
          type: array
          items:
            $ref: '#/components/schemas/TargetLength'
        text_styles:
          $ref: '#/components/schemas/TextStyles'
        end_card_style:
          $ref: '#/components/schemas/EndCardStyle'
        text_boxes:
          $ref: '#/components/schemas/TextBoxes'
        safe_area:
          type: array
          items:
            $ref: '#/components/schemas/Rectangle'
        motion_keyframes:
          $ref: '#/components/schemas/MotionKeyframesByPreset'
        waveform_interval_ms:
          type: integer
        consent_phrase:
          type: string
        enrolment_passage:
          type: string
        terms_url:
          type: string
          nullable: true
        privacy_url:
          type: string
          nullable: true
      required:
      - consent_phrase
      - end_card_style
      - enrolment_passage
      - limits
      - motion_keyframes
      - prices
      - privacy_url
      - safe_area
      - target_lengths
      - terms_url
      - text_boxes
      - text_styles
      - waveform_interval_ms
    Cue:
      type: object
      description: Words shown together. Times count from the start of the take.
      properties:
        start_ms:
          type: integer
        end_ms:
          type: integer
        words:
          type: array
          items:
            $ref: '#/components/schemas/WordTiming'
      required:
      - end_ms
      - start_ms
      - words
    EndCardStyle:
      type: object
      properties:
        title_scale:
          type: number
          format: double
        detail:
          $ref: '#/components/schemas/TextStyle'
        call_to_action:
          $ref: '#/components/schemas/TextStyle'
        gap:
          type: integer
      required:
      - call_to_action
      - detail
      - gap
      - title_scale
    ErrorResponse:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        retry_after_sec:
          type: integer
        offset_bytes:
          type: integer
      required:
      - code
      - message
    IngestState:
      enum:
      - pending
      - ready
      - failed
      type: string
    Job:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ad_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/JobKind'
        state:
          $ref: '#/components/schemas/JobState'
        error_code:
          type: string
          nullable: true
        credits_charged:
          type: integer
          maximum: 2147483647
          minimum: 0
        takes:
          type: array
          items:
            $ref: '#/components/schemas/Take'
          description: The takes that the job made or reused.
      required:
      - ad_id
      - credits_charged
      - error_code
      - id
      - kind
      - state
      - takes
    JobKind:
      enum:
      - generate
      - render
      - revoice
      - voice_change
      - pronunciation
      - caption
      type: string
    JobState:
      enum:
      - queued
      - running
      - succeeded
      - failed
      type: string
    LedgerEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        delta:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        reason:
          $ref: '#/components/schemas/LedgerReason'
        ref_id:
          type: string
          nullable: true
          description: The id of the project, job or purchase.
        job_kind:
          allOf:
          - $ref: '#/components/schemas/JobKind'
          nullable: true
          description: The work that was charged or refunded.
        item_count:
          type: integer
          maximum: 32767
          minimum: 0
          description: The number of ads or voice lines charged.
        product_name:
          type: string
          nullable: true
        product_code:
          type: string
          nullable: true
          description: The store product bought or refunded.
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - delta
      - id
      - item_count
      - job_kind
      - product_code
      - product_name
      - reason
      - ref_id
    LedgerReason:
      enum:
      - welcome
      - purchase
      - subscription
      - generate
      - revoice
      - caption
      - refund
      type: string
    Limits:
      type: object
      properties:
        product_name_max_length:
          type: integer
        short_name_max_length:
          type: integer
        spoken_name_max_length:
          type: integer
        description_max_length:
          type: integer
        key_point_max_count:
          type: integer
        key_point_max_length:
          type: integer
        price_text_max_length:
          type: integer
        product_image_max_size_bytes:
          type: integer
        clip_label_max_length:
          type: integer
        clip_min_duration_ms:
          type: integer
        clip_max_duration_ms:
          type: integer
        clip_max_size_bytes:
          type: integer
        upload_chunk_max_size_bytes:
          type: integer
        project_clip_max_count:
          type: integer
        variant_max_count:
          type: integer
        length_tolerance_percent:
          type: integer
        segment_min_duration_ms:
          type: integer
        segment_max_count:
          type: integer
        min_speed:
          type: number
          format: double
        max_speed:
          type: number
          format: double
        min_zoom:
          type: number
          format: double
        max_zoom:
          type: number
          format: double
        overlay_text_max_length:
          type: integer
        voice_line_max_count:
          type: integer
        voice_line_max_length:
          type: integer
        caption_max_length:
          type: integer
        consent_min_duration_ms:
          type: integer
        consent_max_duration_ms:
          type: integer
        voice_sample_min_duration_ms:
          type: integer
        voice_sample_max_duration_ms:
          type: integer
        voice_sample_max_size_bytes:
          type: integer
      required:
      - caption_max_length
      - clip_label_max_length
      - clip_max_duration_ms
      - clip_max_size_bytes
      - clip_min_duration_ms
      - consent_max_duration_ms
      - consent_min_duration_ms
      - description_max_length
      - key_point_max_count
      - key_point_max_length
      - length_tolerance_percent
      - max_speed
      - max_zoom
      - min_speed
      - min_zoom
      - overlay_text_max_length
      - price_text_max_length
      - product_image_max_size_bytes
      - product_name_max_length
      - project_clip_max_count
      - segment_max_count
      - segment_min_duration_ms
      - short_name_max_length
      - spoken_name_max_length
      - upload_chunk_max_size_bytes
      - variant_max_count
      - voice_line_max_count
      - voice_line_max_length
      - voice_sample_max_duration_ms
      - voice_sample_max_size_bytes
      - voice_sample_min_duration_ms
    LineRole:
      enum:
      - hook
      - body
      - call_to_action
      type: string
    MotionKeyframes:
      type: object
      properties:
        start_scale:
          type: number
          format: double
        end_scale:
          type: number
          format: double
        is_panning:
          type: boolean
      required:
      - end_scale
      - is_panning
      - start_scale
    MotionKeyframesByPreset:
      type: object
      properties:
        none:
          $ref: '#/components/schemas/MotionKeyframes'
        slowZoomIn:
          $ref: '#/components/schemas/MotionKeyframes'
        zoomOut:
          $ref: '#/components/schemas/MotionKeyframes'
        pan:
          $ref: '#/components/schemas/MotionKeyframes'
      required:
      - none
      - pan
      - slowZoomIn
      - zoomOut
    MotionPreset:
      enum:
      - none
      - slowZoomIn
      - zoomOut
      - pan
      type: string
    NewClipRequest:
      type: object
      description: A repeat with the same `id` or `upload_id` returns the existing
        clip.
      properties:
        id:
          type: string
          format: uuid
        upload_id:
          type: string
          format: uuid
        product_id:
          type: string
          format: uuid
        source:
          $ref: '#/components/schemas/ClipSource'
        label:
          type: string
          maxLength: 60
      required:
      - product_id
      - source
      - upload_id
    NewProductRequest:
      type: object
      description: A repeat with the same `id` updates that product.
      properties:
        id:
          type: string
          format: uuid
        source_url:
          type: string
          nullable: true
          maxLength: 2048
        name:
          type: string
          minLength: 1
          maxLength: 120
        short_name:
          type: string
          description: The name that scripts use. When empty, `suggested_short_name`
            applies.
          maxLength: 60
        spoken_name:
          type: string
          description: A spelling of the short name that is used for speech only.
          maxLength: 120
        description:
          type: string
          maxLength: 2000
        key_points:
          type: array
          items:
            type: string
            maxLength: 200
          maxItems: 5
        price_text:
          type: string
          nullable: true
          maxLength: 60
        image_url:
          nullable: true
          oneOf:
          - type: string
            maxLength: 2048
            pattern: ^https?://
          - type: string
            maxLength: 0
        image_upload_id:
          type: string
          format: uuid
          description: A complete `product_image` upload. It overrides `image_url`.
      required:
      - name
    NewProjectRequest:
      type: object
      properties:
        product_id:
          type: string
          format: uuid
        clips:
          type: array
          items:
            $ref: '#/components/schemas/ProjectClipRequest'
          maxItems: 20
          minItems: 1
        variant_count:
          type: integer
          maximum: 5
          minimum: 1
        target_length_sec:
          type: integer
          description: One of the config's `target_lengths`.
        voice_id:
          type: string
          format: uuid
        include_subtitles:
          type: boolean
        subtitle_style:
          $ref: '#/components/schemas/TextStyleName'
      required:
      - clips
      - include_subtitles
      - product_id
      - target_length_sec
      - variant_count
      - voice_id
    NewUploadRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/UploadKind'
        size_bytes:
          type: integer
          minimum: 1
      required:
      - kind
      - size_bytes
    NewVoiceRequest:
      type: object
      description: '`has_consent` is the checkbox. A repeat with the same `id` returns
        the existing clone.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 60
        has_consent:
          type: boolean
        consent_upload_id:
          type: string
          format: uuid
      required:
      - consent_upload_id
      - has_consent
      - name
    OverlayPosition:
      enum:
      - top
      - middle
      - bottom
      type: string
    PaginatedClipList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Clip'
        next:
          type: string
          nullable: true
          description: The URL of the next page, which carries its `cursor` parameter.
      required:
      - next
      - results
    PaginatedLedgerEntryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LedgerEntry'
        next:
          type: string
          nullable: true
          description: The URL of the next page, which carries its `cursor` parameter.
      required:
      - next
      - results
    PaginatedProductList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Product'
        next:
          type: string
          nullable: true
          description: The URL of the next page, which carries its `cursor` parameter.
      required:
      - next
      - results
    PaginatedProjectList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Project'
        next:
          type: string
          nullable: true
          description: The URL of the next page, which carries its `cursor` parameter.
      required:
      - next
      - results
    PaginatedVoiceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Voice'
        next:
          type: string
          nullable: true
          description: The URL of the next page, which carries its `cursor` parameter.
      required:
      - next
      - results
    PatchedAccountUpdateRequest:
      type: object
      properties:
        push_token:
          type: string
          nullable: true
          minLength: 1
          maxLength: 512
    PatchedAdUpdateRequest:
      type: object
      properties:
        caption:
          type: string
          maxLength: 2200
    PatchedClipUpdateRequest:
      type: object
      properties:
        label:
          type: string
          maxLength: 60
    PatchedProductInputRequest:
      type: object
      description: An omitted field keeps its value. A null `image_url` removes the
        image.
      properties:
        source_url:
          type: string
          nullable: true
          maxLength: 2048
        name:
          type: string
          minLength: 1
          maxLength: 120
        short_name:
          type: string
          description: The name that scripts use. When empty, `suggested_short_name`
            applies.
          maxLength: 60
        spoken_name:
          type: string
          description: A spelling of the short name that is used for speech only.
          maxLength: 120
        description:
          type: string
          maxLength: 2000
        key_points:
          type: array
          items:
            type: string
            maxLength: 200
          maxItems: 5
        price_text:
          type: string
          nullable: true
          maxLength: 60
        image_url:
          nullable: true
          oneOf:
          - type: string
            maxLength: 2048
            pattern: ^https?://
          - type: string
            maxLength: 0
        image_upload_id:
          type: string
          format: uuid
          description: A complete `product_image` upload. It overrides `image_url`.
    Prices:
      type: object
      description: 'Credits per ad: base + step credits * target length / step seconds
        (+ cloned voice).'
      properties:
        welcome_credits:
          type: integer
        ad_base_credits:
          type: integer
        length_step_credits:
          type: integer
        length_step_sec:
          type: integer
        cloned_voice_credits:
          type: integer
        revoice_credits:
          type: integer
        caption_credits:
          type: integer
      required:
      - ad_base_credits
      - caption_credits
      - cloned_voice_credits
      - length_step_credits
      - length_step_sec
      - revoice_credits
      - welcome_credits
    Product:
      type: object
      properties:
        id:
          type: string
          format: uuid
        source_url:
          type: string
          nullable: true
          maxLength: 2048
        name:
          type: string
          maxLength: 120
        short_name:
          type: string
          description: The name that scripts use. When empty, `suggested_short_name`
            applies.
          maxLength: 60
        spoken_name:
          type: string
          description: A spelling of the short name that is used for speech only.
          maxLength: 120
        description:
          type: string
          maxLength: 2000
        key_points:
          type: array
          items:
            type: string
            maxLength: 200
        price_text:
          type: string
          nullable: true
          maxLength: 60
        image_url:
          type: string
          nullable: true
        has_uploaded_image:
          type: boolean
        suggested_short_name:
          type: string
        non_english_fields:
          type: array
          items:
            $ref: '#/components/schemas/ProductField'
        clip_count:
          type: integer
        finished_ad_count:
          type: integer
          description: Ads with a video, which a change of `spoken_name` may outdate.
        is_archived:
          type: boolean
        created_at:
          type: string
          format: date-time
        updated_at:
          type: string
          format: date-time
      required:
      - clip_count
      - created_at
      - description
      - finished_ad_count
      - has_uploaded_image
      - id
      - image_url
      - is_archived
      - key_points
      - name
      - non_english_fields
      - price_text
      - short_name
      - source_url
      - spoken_name
      - suggested_short_name
      - updated_at
    ProductField:
      enum:
      - name
      - description
      - key_points
      - price_text
      type: string
    ProductLookupRequest:
      type: object
      properties:
        url:
          type: string
          minLength: 1
          description: A link, or text that contains one.
          maxLength: 8192
      required:
      - url
    ProductPage:
      type: object
      properties:
        source_url:
          type: string
        name:
          type: string
        description:
          type: string
        price_text:
          type: string
          nullable: true
        image_url:
          type: string
          nullable: true
        suggested_key_points:
          type: array
          items:
            type: string
      required:
      - description
      - image_url
      - name
      - price_text
      - source_url
      - suggested_key_points
    Project:
      type: object
      properties:
        id:
          type: string
          format: uuid
        product_id:
          type: string
          format: uuid
        product_name:
          type: string
        thumbnail_url:
          type: string
          nullable: true
        variant_count:
          type: integer
          maximum: 32767
          minimum: 0
        target_length_sec:
          type: integer
          maximum: 32767
          minimum: 0
        voice_id:
          type: string
          format: uuid
        voice:
          $ref: '#/components/schemas/VoiceSummary'
        include_subtitles:
          type: boolean
        subtitle_style:
          $ref: '#/components/schemas/TextStyleName'
        credits_charged:
          type: integer
          maximum: 2147483647
          minimum: 0
        retry_credits:
          type: integer
        estimated_finish_at:
          type: string
          format: date-time
          nullable: true
          description: Null when no ad is being generated or re-rendered.
        clips:
          type: array
          items:
            $ref: '#/components/schemas/ProjectClip'
          description: The selection, without deleted clips.
        ads:
          type: array
          items:
            $ref: '#/components/schemas/AdSummary'
        created_at:
          type: string
          format: date-time
      required:
      - ads
      - clips
      - created_at
      - credits_charged
      - estimated_finish_at
      - id
      - include_subtitles
      - product_id
      - product_name
      - retry_credits
      - subtitle_style
      - target_length_sec
      - thumbnail_url
      - variant_count
      - voice
      - voice_id
    ProjectClip:
      type: object
      properties:
        clip_id:
          type: string
          format: uuid
        in_ms:
          type: integer
          maximum: 2147483647
          minimum: 0
        out_ms:
          type: integer
          maximum: 2147483647
          minimum: 0
        keep_original_sound:
          type: boolean
        is_talking:
          type: boolean
        follow_product:
          type: boolean
      required:
      - clip_id
      - follow_product
      - in_ms
      - is_talking
      - keep_original_sound
      - out_ms
    ProjectClipRequest:
      type: object
      properties:
        clip_id:
          type: string
          format: uuid
        in_ms:
          type: integer
          maximum: 2147483647
          minimum: 0
        out_ms:
          type: integer
          maximum: 2147483647
          minimum: 0
        keep_original_sound:
          type: boolean
        is_talking:
          type: boolean
        follow_product:
          type: boolean
      required:
      - clip_id
      - in_ms
      - out_ms
    PronunciationPreview:
      type: object
      properties:
        audio_url:
          type: string
      required:
      - audio_url
    PronunciationPreviewRequest:
      type: object
      properties:
        text:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 300
      required:
      - text
    Purchase:
      type: object
      properties:
        id:
          type: string
          format: uuid
        product_code:
          type: string
        store_transaction_id:
          type: string
        credits_granted:
          type: integer
          maximum: 2147483647
          minimum: 0
        is_refunded:
          type: boolean
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - credits_granted
      - id
      - is_refunded
      - product_code
      - store_transaction_id
    ReceiptRequest:
      type: object
      properties:
        store:
          type: string
          minLength: 1
          description: '`app_store` or `google_play`.'
          maxLength: 32
        receipt:
          type: string
          minLength: 1
          maxLength: 32768
      required:
      - receipt
      - store
    Rectangle:
      type: object
      description: In pixels of the 1080x1920 frame.
      properties:
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        width:
          type: number
          format: double
        height:
          type: number
          format: double
      required:
      - height
      - width
      - x
      - y
    Redemption:
      type: object
      properties:
        purchase:
          $ref: '#/components/schemas/Purchase'
        is_new:
          type: boolean
          description: False if the account already had the purchase.
      required:
      - is_new
      - purchase
    RenderRequest:
      type: object
      properties:
        timeline_version:
          type: integer
          description: When given, the render is refused if this version is stale.
    RevoiceRequest:
      type: object
      properties:
        voice_line_id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 300
      required:
      - text
      - voice_line_id
    Segment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        order:
          type: integer
          description: The index in `segments`.
        clip_id:
          type: string
          format: uuid
        in_ms:
          type: integer
          maximum: 2147483647
          minimum: 0
        out_ms:
          type: integer
          maximum: 2147483647
          minimum: 0
        speed:
          type: number
          format: double
          maximum: 2.0
          minimum: 0.5
        keep_original_sound:
          type: boolean
        is_talking:
          type: boolean
        motion_preset:
          $ref: '#/components/schemas/MotionPreset'
        zoom:
          type: number
          format: double
          maximum: 1.5
          minimum: 1.0
        focus_x:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
        focus_y:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
        follow_product:
          type: boolean
        overlay_text:
          type: string
          nullable: true
          maxLength: 300
        overlay_position:
          $ref: '#/components/schemas/OverlayPosition'
        overlay_style:
          $ref: '#/components/schemas/TextStyleName'
      required:
      - clip_id
      - focus_x
      - focus_y
      - follow_product
      - id
      - in_ms
      - is_talking
      - keep_original_sound
      - motion_preset
      - out_ms
      - overlay_position
      - overlay_style
      - overlay_text
      - speed
      - zoom
    SegmentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clip_id:
          type: string
          format: uuid
        in_ms:
          type: integer
          maximum: 2147483647
          minimum: 0
        out_ms:
          type: integer
          maximum: 2147483647
          minimum: 0
        speed:
          type: number
          format: double
          maximum: 2.0
          minimum: 0.5
        keep_original_sound:
          type: boolean
        is_talking:
          type: boolean
        motion_preset:
          $ref: '#/components/schemas/MotionPreset'
        zoom:
          type: number
          format: double
          maximum: 1.5
          minimum: 1.0
        focus_x:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
        focus_y:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
        follow_product:
          type: boolean
        overlay_text:
          type: string
          nullable: true
          maxLength: 300
        overlay_position:
          $ref: '#/components/schemas/OverlayPosition'
        overlay_style:
          $ref: '#/components/schemas/TextStyleName'
      required:
      - clip_id
      - id
      - in_ms
      - out_ms
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/Account'
      required:
      - token
      - user
    SignInCodeRequest:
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
          maxLength: 20
      required:
      - code
      - email
    SignInEmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    StoreProduct:
      type: object
      properties:
        code:
          type: string
          description: The product id in the stores.
        credit_amount:
          type: integer
        is_subscription:
          type: boolean
      required:
      - code
      - credit_amount
      - is_subscription
    StoreProductList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StoreProduct'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    SubscriptionTier:
      enum:
      - none
      - monthly
      type: string
    Take:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 300
        voice_id:
          type: string
          format: uuid
        audio_url:
          type: string
        duration_ms:
          type: integer
          maximum: 2147483647
          minimum: 0
        words:
          type: array
          items:
            $ref: '#/components/schemas/WordTiming'
        cues:
          type: array
          items:
            $ref: '#/components/schemas/Cue'
        waveform:
          type: array
          items:
            type: number
            format: double
      required:
      - audio_url
      - cues
      - duration_ms
      - id
      - text
      - voice_id
      - waveform
      - words
    TargetLength:
      type: object
      properties:
        length_sec:
          type: integer
        max_talking_duration_ms:
          type: integer
      required:
      - length_sec
      - max_talking_duration_ms
    TextBox:
      type: object
      description: In pixels of the 1080x1920 frame.
      properties:
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        width:
          type: number
          format: double
        height:
          type: number
          format: double
        anchor:
          $ref: '#/components/schemas/Anchor'
      required:
      - anchor
      - height
      - width
      - x
      - y
    TextBoxes:
      type: object
      properties:
        top:
          $ref: '#/components/schemas/TextBox'
        middle:
          $ref: '#/components/schemas/TextBox'
        bottom:
          $ref: '#/components/schemas/TextBox'
      required:
      - bottom
      - middle
      - top
    TextStyle:
      type: object
      properties:
        font_size:
          type: integer
        font_weight:
          type: integer
        color:
          type: string
        highlight_color:
          type: string
          nullable: true
        highlight_background_color:
          type: string
          nullable: true
        outline_color:
          type: string
          nullable: true
        outline_width:
          type: integer
        background_color:
          type: string
          nullable: true
        padding_x:
          type: integer
        padding_y:
          type: integer
        corner_radius:
          type: integer
        shadow_color:
          type: string
        shadow_blur:
          type: integer
        shadow_offset_y:
          type: integer
      required:
      - background_color
      - color
      - corner_radius
      - font_size
      - font_weight
      - highlight_background_color
      - highlight_color
      - outline_color
      - outline_width
      - padding_x
      - padding_y
      - shadow_blur
      - shadow_color
      - shadow_offset_y
    TextStyleName:
      enum:
      - pop
      - label
      - clean
      type: string
    TextStyles:
      type: object
      properties:
        pop:
          $ref: '#/components/schemas/TextStyle'
        label:
          $ref: '#/components/schemas/TextStyle'
        clean:
          $ref: '#/components/schemas/TextStyle'
      required:
      - clean
      - label
      - pop
    TimelineRequest:
      type: object
      description: Lists are in playing order. An omitted option keeps its value.
      properties:
        timeline_version:
          type: integer
        segments:
          type: array
          items:
            $ref: '#/components/schemas/SegmentRequest'
          maxItems: 150
          minItems: 1
        voice_lines:
          type: array
          items:
            $ref: '#/components/schemas/VoiceLineInputRequest'
          maxItems: 60
        subtitle_style:
          allOf:
          - $ref: '#/components/schemas/TextStyleName'
          nullable: true
        is_voiceover_muted:
          type: boolean
        voice_id:
          type: string
          format: uuid
      required:
      - segments
      - timeline_version
      - voice_lines
    Upload:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/UploadKind'
        size_bytes:
          type: integer
          maximum: 2147483647
          minimum: 0
        offset_bytes:
          type: integer
          maximum: 2147483647
          minimum: 0
        is_complete:
          type: boolean
      required:
      - id
      - is_complete
      - kind
      - offset_bytes
      - size_bytes
    UploadKind:
      enum:
      - clip
      - voice_sample
      - product_image
      type: string
    Voice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/VoiceKind'
        name:
          type: string
          maxLength: 60
        description:
          type: string
        status:
          $ref: '#/components/schemas/VoiceStatus'
        error_code:
          type: string
          nullable: true
        consent_at:
          type: string
          format: date-time
          nullable: true
        preview_url:
          type: string
          nullable: true
      required:
      - consent_at
      - description
      - error_code
      - id
      - kind
      - name
      - preview_url
      - status
    VoiceChangeRequest:
      type: object
      properties:
        voice_id:
          type: string
          format: uuid
      required:
      - voice_id
    VoiceKind:
      enum:
      - studio
      - clone
      type: string
    VoiceLine:
      type: object
      description: While `state` is pending or unvoiced, `take` is the previous take
        or null.
      properties:
        id:
          type: string
          format: uuid
        segment_id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 300
        role:
          $ref: '#/components/schemas/LineRole'
        source_field:
          allOf:
          - $ref: '#/components/schemas/ProductField'
          nullable: true
        state:
          $ref: '#/components/schemas/VoiceLineState'
        take:
          allOf:
          - $ref: '#/components/schemas/Take'
          nullable: true
      required:
      - id
      - role
      - segment_id
      - source_field
      - state
      - take
      - text
    VoiceLineInputRequest:
      type: object
      description: The server attaches the ad's take that has this text in the ad's
        voice.
      properties:
        id:
          type: string
          format: uuid
        segment_id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 300
        role:
          $ref: '#/components/schemas/LineRole'
      required:
      - id
      - segment_id
      - text
    VoiceLineState:
      enum:
      - pending
      - ready
      - failed
      - unvoiced
      type: string
    VoiceSampleRequest:
      type: object
      properties:
        upload_id:
          type: string
          format: uuid
      required:
      - upload_id
    VoiceStatus:
      enum:
      - recording
      - processing
      - ready
      - failed
      type: string
    VoiceSummary:
      type: object
      description: The voice of a project or an ad. A deleted voice cannot speak new
        lines.
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/VoiceKind'
        name:
          type: string
          maxLength: 60
        is_deleted:
          type: boolean
      required:
      - id
      - is_deleted
      - kind
      - name
    WordTiming:
      type: object
      properties:
        text:
          type: string
        start_ms:
          type: integer
        end_ms:
          type: integer
      required:
      - end_ms
      - start_ms
      - text
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
servers:
- url: /api/v1
