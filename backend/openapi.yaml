openapi: 3.0.3
info:
  title: Setka API
  version: 1.0.0
paths:
  /auth/login:
    post:
      operationId: auth_login_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: auth_logout_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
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
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/register:
    post:
      operationId: auth_register_create
      description: For a known member without an account, e-mails a code and returns
        409 `verification_required`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/reset:
    post:
      operationId: auth_reset_create
      description: E-mails a code. The response is the same for an unknown address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/reset/confirm:
    post:
      operationId: auth_reset_confirm_create
      description: Sets the password, revokes every earlier token and signs in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings:
    get:
      operationId: bookings_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: passId
        schema:
          type: string
          format: uuid
      - in: query
        name: period
        schema:
          enum:
          - upcoming
          - past
          type: string
          minLength: 1
      tags:
      - bookings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookingList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: bookings_create
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBookingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{id}:
    delete:
      operationId: bookings_destroy
      description: After the deadline, returns 409 `late_cancellation` unless `acceptCharge`
        is true.
      parameters:
      - in: query
        name: acceptCharge
        schema:
          type: boolean
          default: false
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{id}/reschedule:
    post:
      operationId: bookings_reschedule_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionReferenceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /coaches:
    get:
      operationId: coaches_list
      tags:
      - coaches
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Coach'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /coaches/{id}:
    get:
      operationId: coaches_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - coaches
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Coach'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /halls:
    get:
      operationId: halls_list
      tags:
      - halls
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Hall'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /levels:
    get:
      operationId: levels_list
      tags:
      - levels
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Level'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /materials:
    get:
      operationId: materials_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - materials
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMaterialList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /materials/{id}:
    get:
      operationId: materials_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - materials
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Material'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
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
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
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
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/deletion:
    post:
      operationId: me_deletion_create
      description: Sets `deletionRequestedAt`. The account works until the school
        processes the request.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: me_deletion_destroy
      description: Withdraws the request.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/device:
    post:
      operationId: me_device_create
      description: Registers the APNs or FCM token of this sign-in. A token belongs
        to the member who registered it last.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: me_device_destroy
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /news:
    get:
      operationId: news_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - news
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNewsItemList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /news/{id}:
    get:
      operationId: news_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - news
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: notifications_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read:
    post:
      operationId: notifications_read_create
      description: Marks `latestId` and every older notification as read; without
        `latestId`, all of them.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadMarkerRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders:
    get:
      operationId: orders_list
      description: The member's pending orders whose payment can be continued.
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: orders_create
      description: Ordering the same item again returns the open order.
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewOrderRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{id}:
    get:
      operationId: orders_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pass-products:
    get:
      operationId: pass_products_list
      tags:
      - pass-products
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PassProduct'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /passes:
    get:
      operationId: passes_list
      tags:
      - passes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Pass'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /passes/{id}/cancel:
    post:
      operationId: passes_cancel_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PassCancellationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PassCancellation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /passes/{id}/refund-preview:
    get:
      operationId: passes_refund_preview_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RefundPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payments/webhook:
    post:
      operationId: payments_webhook_create
      description: Called by the payment page. The body only names the order; its
        state is read from the gateway.
      parameters:
      - in: header
        name: X-Setka-Signature
        schema:
          type: string
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WebhookRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /school:
    get:
      operationId: school_retrieve
      tags:
      - school
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/School'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions:
    get:
      operationId: sessions_list
      description: 'Sessions between two school dates, both inclusive: at most 31
        days, and 14 from today by default.'
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - sessions
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Session'
          description: ''
        '304':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{id}:
    get:
      operationId: sessions_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions:
    get:
      operationId: transactions_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
          example: 2027-01
      tags:
      - transactions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTransactionList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /waitlist-entries:
    get:
      operationId: waitlist_entries_list
      tags:
      - waitlist-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/WaitlistEntry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: waitlist_entries_create
      tags:
      - waitlist-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionReferenceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WaitlistEntry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /waitlist-entries/{id}:
    delete:
      operationId: waitlist_entries_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - waitlist-entries
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Booking:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        memberId:
          type: string
          format: uuid
          readOnly: true
        sessionId:
          type: string
          format: uuid
          readOnly: true
        passId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        pricePaid:
          type: integer
          readOnly: true
          nullable: true
          description: Null unless it is a single visit.
        status:
          allOf:
          - $ref: '#/components/schemas/BookingStatus'
          readOnly: true
        isCharged:
          type: boolean
          readOnly: true
          title: Charged
        cancellationDeadline:
          type: string
          format: date-time
          readOnly: true
          title: Free cancellation until
        createdAt:
          type: string
          format: date-time
          readOnly: true
          title: Created
        cancelledAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: Cancelled
        session:
          allOf:
          - $ref: '#/components/schemas/Session'
          readOnly: true
      required:
      - cancellationDeadline
      - cancelledAt
      - createdAt
      - id
      - isCharged
      - memberId
      - passId
      - pricePaid
      - session
      - sessionId
      - status
    BookingStatus:
      enum:
      - booked
      - cancelled_by_member
      - cancelled_by_school
      - attended
      - no_show
      type: string
    Coach:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        photoUrl:
          type: string
          format: uri
          nullable: true
          readOnly: true
        bio:
          type: string
          readOnly: true
          title: About
        levelIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
      required:
      - bio
      - id
      - levelIds
      - name
      - photoUrl
    DevicePlatform:
      enum:
      - ios
      - android
      type: string
    DeviceRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[A-Za-z0-9_:-]+$
        platform:
          $ref: '#/components/schemas/DevicePlatform'
        notifyNews:
          type: boolean
      required:
      - notifyNews
      - platform
      - token
    EmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Error:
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
      required:
      - code
      - message
    Hall:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        addressText:
          type: string
          readOnly: true
          title: Address
      required:
      - addressText
      - id
      - name
    Level:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        order:
          type: integer
          readOnly: true
          title: Rank, 1 for the easiest
      required:
      - id
      - name
      - order
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    Material:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/MaterialKind'
          readOnly: true
        body:
          type: string
          nullable: true
          readOnly: true
        url:
          type: string
          format: uri
          nullable: true
          readOnly: true
        publishedAt:
          type: string
          format: date-time
          readOnly: true
          title: Published
          description: Hidden from players until this time.
      required:
      - body
      - id
      - kind
      - publishedAt
      - title
      - url
    MaterialKind:
      enum:
      - article
      - video
      - document
      type: string
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        authUid:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
          title: E-mail
        createdAt:
          type: string
          format: date-time
          readOnly: true
          title: Created
        deletionRequestedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: Deletion requested
      required:
      - authUid
      - createdAt
      - deletionRequestedAt
      - email
      - id
      - name
      - phone
    NewBookingRequest:
      type: object
      properties:
        sessionId:
          type: string
          format: uuid
        passId:
          type: string
          format: uuid
      required:
      - passId
      - sessionId
    NewOrderRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/OrderKind'
        refId:
          type: string
          format: uuid
          description: The id of a pass product or of a session.
      required:
      - kind
      - refId
    NewsItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
          title: Text
          description: Plain text. An empty line starts a paragraph.
        imageUrl:
          type: string
          format: uri
          nullable: true
          readOnly: true
        publishedAt:
          type: string
          format: date-time
          readOnly: true
          title: Published
          description: Hidden from players until this time.
      required:
      - body
      - id
      - imageUrl
      - publishedAt
      - title
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/NotificationKind'
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        targetType:
          allOf:
          - $ref: '#/components/schemas/NotificationTargetType'
          readOnly: true
        targetId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        readAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - body
      - createdAt
      - id
      - kind
      - readAt
      - targetId
      - targetType
      - title
    NotificationKind:
      enum:
      - session_cancelled
      - session_changed
      - waitlist_booked
      - waitlist_capacity_available
      - waitlist_skipped_no_pass
      - waitlist_skipped_overlap
      - card_refund
      - desk_refund
      - unfulfilled_order_refund
      - news_published
      type: string
    NotificationTargetType:
      enum:
      - session
      - order
      - news
      type: string
    Order:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        memberId:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/OrderKind'
          readOnly: true
        refId:
          type: string
          format: uuid
          readOnly: true
        passId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        description:
          type: string
          readOnly: true
        amount:
          type: integer
          readOnly: true
        currency:
          type: string
          readOnly: true
          default: RUB
        status:
          allOf:
          - $ref: '#/components/schemas/OrderStatus'
          readOnly: true
        paymentUrl:
          type: string
          readOnly: true
        payableUntil:
          type: string
          format: date-time
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
          title: Created
        paidAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: Paid
      required:
      - amount
      - createdAt
      - currency
      - description
      - id
      - kind
      - memberId
      - paidAt
      - passId
      - payableUntil
      - paymentUrl
      - refId
      - status
    OrderKind:
      enum:
      - pass
      - single_visit
      type: string
    OrderStatus:
      enum:
      - created
      - pending
      - paid
      - failed
      - refunded
      type: string
    PaginatedBookingList:
      type: object
      required:
      - next
      - previous
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Booking'
    PaginatedMaterialList:
      type: object
      required:
      - next
      - previous
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Material'
    PaginatedNewsItemList:
      type: object
      required:
      - next
      - previous
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/NewsItem'
    PaginatedNotificationList:
      type: object
      required:
      - next
      - previous
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
    PaginatedTransactionList:
      type: object
      required:
      - next
      - previous
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Transaction'
    Pass:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        memberId:
          type: string
          format: uuid
          readOnly: true
        productId:
          type: string
          format: uuid
          title: Pass product
          readOnly: true
        orderId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        levelIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        pricePaid:
          type: integer
          readOnly: true
        refundSessionPrice:
          type: integer
          readOnly: true
          title: Standard single-visit price
        sessionsTotal:
          type: integer
          readOnly: true
          title: Sessions in total
        sessionsRemaining:
          type: integer
          readOnly: true
          title: Sessions left
        validFrom:
          type: string
          format: date
          readOnly: true
        validUntil:
          type: string
          format: date
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/PassStatus'
          readOnly: true
      required:
      - id
      - levelIds
      - memberId
      - name
      - orderId
      - pricePaid
      - productId
      - refundSessionPrice
      - sessionsRemaining
      - sessionsTotal
      - status
      - validFrom
      - validUntil
    PassCancellation:
      type: object
      properties:
        refundAmount:
          type: integer
          readOnly: true
      required:
      - refundAmount
    PassCancellationRequest:
      type: object
      properties:
        expectedRefundAmount:
          type: integer
          minimum: 0
          writeOnly: true
      required:
      - expectedRefundAmount
    PassProduct:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        sessionsTotal:
          type: integer
          readOnly: true
          title: Sessions in total
        validDays:
          type: integer
          readOnly: true
          title: Valid for, days
        price:
          type: integer
          readOnly: true
        levelIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        pricePerSession:
          type: integer
          readOnly: true
        saving:
          type: integer
          readOnly: true
      required:
      - id
      - levelIds
      - name
      - price
      - pricePerSession
      - saving
      - sessionsTotal
      - validDays
    PassStatus:
      enum:
      - pending_payment
      - active
      - exhausted
      - expired
      - cancelled
      type: string
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        code:
          type: string
          minLength: 1
          maxLength: 6
      required:
      - code
      - email
      - password
    PatchedProfileRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
        phone:
          type: string
          minLength: 1
    PaymentMethod:
      enum:
      - card
      - desk
      type: string
    ReadMarkerRequest:
      type: object
      properties:
        latestId:
          type: string
          format: uuid
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    RefundPreview:
      type: object
      properties:
        pricePaid:
          type: integer
        sessionsUsed:
          type: integer
        sessionsRemaining:
          type: integer
        refundSessionPrice:
          type: integer
        usedAmount:
          type: integer
        refundAmount:
          type: integer
        paymentMethod:
          $ref: '#/components/schemas/PaymentMethod'
        futureBookings:
          type: array
          items:
            $ref: '#/components/schemas/Booking'
      required:
      - futureBookings
      - paymentMethod
      - pricePaid
      - refundAmount
      - refundSessionPrice
      - sessionsRemaining
      - sessionsUsed
      - usedAmount
    RegistrationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        name:
          type: string
          minLength: 1
        phone:
          type: string
          minLength: 1
        consent:
          type: boolean
        code:
          type: string
          minLength: 1
          maxLength: 6
      required:
      - consent
      - email
      - name
      - password
      - phone
    School:
      type: object
      properties:
        name:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
        email:
          type: string
          readOnly: true
          description: Empty until staff set it.
        privacyPolicyUrl:
          type: string
          readOnly: true
          description: Empty until staff set it.
        cancellationDeadlineHours:
          type: integer
          readOnly: true
          title: Free cancellation ends, hours before the start
        refundSessionPrice:
          type: integer
          readOnly: true
          title: Standard single-visit price
        timeZone:
          type: string
          readOnly: true
        utcOffsetMinutes:
          type: integer
          readOnly: true
        bookingCutoffMinutes:
          type: integer
          readOnly: true
          default: 30
        reservationMinutes:
          type: integer
          readOnly: true
          default: 15
        waitlistAutoBookingHours:
          type: integer
          readOnly: true
          default: 12
      required:
      - bookingCutoffMinutes
      - cancellationDeadlineHours
      - email
      - name
      - phone
      - privacyPolicyUrl
      - refundSessionPrice
      - reservationMinutes
      - timeZone
      - utcOffsetMinutes
      - waitlistAutoBookingHours
    Session:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        hallId:
          type: string
          format: uuid
          readOnly: true
        levelId:
          type: string
          format: uuid
          readOnly: true
        coachId:
          type: string
          format: uuid
          readOnly: true
        startsAt:
          type: string
          format: date-time
          readOnly: true
          title: Start
        endsAt:
          type: string
          format: date-time
          readOnly: true
          title: End
        capacity:
          type: integer
          readOnly: true
          title: Places
        bookedCount:
          type: integer
          readOnly: true
          title: Booked
        waitlistCount:
          type: integer
          readOnly: true
          title: Waiting
        description:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/SessionStatus'
          readOnly: true
        singlePrice:
          type: integer
          readOnly: true
          title: Single-visit price
        cancellationDeadline:
          type: string
          format: date-time
          readOnly: true
          title: Free cancellation until
        version:
          type: integer
          readOnly: true
      required:
      - bookedCount
      - cancellationDeadline
      - capacity
      - coachId
      - description
      - endsAt
      - hallId
      - id
      - levelId
      - singlePrice
      - startsAt
      - status
      - version
      - waitlistCount
    SessionReferenceRequest:
      type: object
      properties:
        sessionId:
          type: string
          format: uuid
      required:
      - sessionId
    SessionStatus:
      enum:
      - scheduled
      - cancelled
      type: string
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        memberId:
          type: string
          format: uuid
      required:
      - accessToken
      - memberId
      - refreshToken
    Transaction:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        memberId:
          type: string
          format: uuid
          readOnly: true
        orderId:
          type: string
          format: uuid
          readOnly: true
        orderKind:
          allOf:
          - $ref: '#/components/schemas/OrderKind'
          readOnly: true
        paymentMethod:
          allOf:
          - $ref: '#/components/schemas/PaymentMethod'
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/TransactionKind'
          readOnly: true
        amount:
          type: integer
          readOnly: true
        description:
          type: string
          readOnly: true
        occurredAt:
          type: string
          format: date-time
          readOnly: true
          title: Date
        status:
          allOf:
          - $ref: '#/components/schemas/TransactionStatus'
          readOnly: true
      required:
      - amount
      - description
      - id
      - kind
      - memberId
      - occurredAt
      - orderId
      - orderKind
      - paymentMethod
      - status
    TransactionKind:
      enum:
      - payment
      - refund
      type: string
    TransactionStatus:
      enum:
      - pending
      - completed
      - reversed
      type: string
    WaitlistEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        sessionId:
          type: string
          format: uuid
          readOnly: true
        position:
          type: integer
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        session:
          allOf:
          - $ref: '#/components/schemas/Session'
          readOnly: true
      required:
      - createdAt
      - id
      - position
      - session
      - sessionId
    WebhookRequest:
      type: object
      properties:
        orderId:
          type: string
          format: uuid
      required:
      - orderId
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
servers:
- url: /api/v1
