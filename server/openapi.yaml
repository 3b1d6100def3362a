openapi: 3.0.3
info:
  title: Posy API
  version: 1.0.0
  description: The HTTP API of Posy. WebSocket event payloads are listed as components.
paths:
  /auth/apple:
    post:
      operationId: signInWithApple
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/email/code:
    post:
      operationId: requestEmailCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeInputRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/email/verify:
    post:
      operationId: signInWithEmail
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/google:
    post:
      operationId: signInWithGoogle
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: logOut
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /blocks:
    get:
      operationId: listBlocks
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`next` of the previous page.'
      tags:
      - blocks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockPage'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createBlock
      tags:
      - blocks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BlockInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockResult'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /blocks/{userId}:
    delete:
      operationId: deleteBlock
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /channels:
    get:
      operationId: listChannels
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`next` of the previous page.'
      tags:
      - channels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChannelPage'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /channels/{channelId}:
    get:
      operationId: getChannel
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Channel'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateChannel
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedChannelInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Channel'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /channels/{channelId}/changes:
    get:
      operationId: listMessageChanges
      parameters:
      - in: query
        name: after_revision
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
        required: true
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageChanges'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /channels/{channelId}/members:
    get:
      operationId: listChannelMembers
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChannelMemberList'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /channels/{channelId}/messages:
    get:
      operationId: listMessages
      parameters:
      - in: query
        name: before
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      tags:
      - channels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /channels/{channelId}/playlist:
    get:
      operationId: getPlaylist
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Playlist'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: addPlaylistItem
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlaylistItemInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaylistItem'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaylistItem'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /channels/{channelId}/playlist/{itemId}:
    delete:
      operationId: removePlaylistItem
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /discover:
    get:
      operationId: listDiscoverProfiles
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9]{1,2}\.[0-9]{1,6}\.[0-9a-f]{32}$
        description: '`next` of the previous page.'
      - in: query
        name: interests
        schema:
          type: array
          items:
            enum:
            - coffee
            - brunch
            - cooking
            - wine
            - baking
            - street_food
            - tea
            - plant_based
            - hiking
            - yoga
            - running
            - swimming
            - cycling
            - gym
            - pilates
            - climbing
            - dancing
            - surfing
            - tennis
            - team_sports
            - books
            - live_music
            - art
            - film
            - theatre
            - museums
            - podcasts
            - comedy
            - festivals
            - history
            - photography
            - writing
            - crafts
            - pottery
            - singing
            - fashion
            - drawing
            - diy
            - travel
            - camping
            - beach
            - gardening
            - road_trips
            - picnics
            - markets
            - walks
            - board_games
            - video_games
            - karaoke
            - quiz_nights
            - nights_out
            - languages
            - dogs
            - cats
            - meditation
            - volunteering
            - parenting
            - tech
            - business
            - astrology
            type: string
            x-spec-enum-id: b2e912df1f32f7af
          maxItems: 10
        description: Premium. Keeps members who have any of these.
      - in: query
        name: max_age
        schema:
          type: integer
          maximum: 100
          minimum: 18
      - in: query
        name: min_age
        schema:
          type: integer
          maximum: 100
          minimum: 18
      - in: query
        name: radius_km
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 25
      - in: query
        name: verified_recently
        schema:
          type: boolean
          default: false
        description: Premium.
      - in: query
        name: vibes
        schema:
          type: array
          items:
            enum:
            - chill
            - adventurous
            - creative
            - social
            - cosy
            - active
            - curious
            - driven
            type: string
            x-spec-enum-id: 7eb6a7baa8c4a21b
          maxItems: 8
        description: Premium.
      tags:
      - discover
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DiscoverPage'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /likes:
    get:
      operationId: listLikes
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`next` of the previous page.'
      tags:
      - likes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LikePage'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /matches/{userId}:
    delete:
      operationId: deleteMatch
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteAccount
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/appeal:
    get:
      operationId: getAppeal
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentAppeal'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createAppeal
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppealInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentAppeal'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/devices:
    post:
      operationId: registerDevice
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/export:
    get:
      operationId: exportAccount
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/location:
    put:
      operationId: updateLocation
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LocationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/notification-preferences:
    get:
      operationId: getNotificationPreferences
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateNotificationPreferences
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationPreferencesRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/notifications/test:
    post:
      operationId: sendTestNotification
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/photos:
    post:
      operationId: addPhoto
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPhotoRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: reorderPhotos
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoOrderRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/photos/{photoId}:
    delete:
      operationId: removePhoto
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/plans:
    get:
      operationId: listMyPlans
      description: A member in review may read Plans. Every write needs a verified
        account.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`next` of the previous page.'
      - in: query
        name: tab
        schema:
          enum:
          - hosting
          - joined
          - past
          - upcoming
          type: string
          x-spec-enum-id: 7e48f3faf8d7c3c3
          minLength: 1
        description: '`upcoming` holds the meetups in which she has a seat.'
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanPage'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/verification:
    post:
      operationId: submitVerification
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewVerificationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/warning/acknowledge:
    post:
      operationId: acknowledgeWarning
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media:
    post:
      operationId: uploadMedia
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaFile'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans:
    get:
      operationId: listPlans
      description: List meetups by start, or Vibe groups by distance. A page may be
        short or empty.
      parameters:
      - in: query
        name: category
        schema:
          type: array
          items:
            enum:
            - brunch
            - coffee
            - workout
            - travel
            - outdoors
            - other
            type: string
            x-spec-enum-id: 7461be9f4b4aef8b
      - in: query
        name: cursor
        schema:
          type: string
        description: '`next` of the previous page.'
      - in: query
        name: radius_km
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 25
      - in: query
        name: starts_after
        schema:
          type: string
          format: date-time
      - in: query
        name: starts_before
        schema:
          type: string
          format: date-time
      - in: query
        name: vibe_mode
        schema:
          type: boolean
          default: false
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanPage'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createPlan
      description: Create a Plan. A repeated `clientId` returns the existing one with
        200.
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPlanRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanDetail'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanDetail'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{planId}:
    get:
      operationId: getPlan
      description: A member in review may read Plans. Every write needs a verified
        account.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanDetail'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updatePlan
      description: A member in review may read Plans. Every write needs a verified
        account.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPlanChangesRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanDetail'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{planId}/cancel:
    post:
      operationId: cancelPlan
      description: A member in review may read Plans. Every write needs a verified
        account.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanDetail'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{planId}/confirm:
    post:
      operationId: confirmAttendance
      description: A member in review may read Plans. Every write needs a verified
        account.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanDetail'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{planId}/join:
    post:
      operationId: joinPlan
      description: A member in review may read Plans. Every write needs a verified
        account.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanDetail'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{planId}/leave:
    post:
      operationId: leavePlan
      description: Give up a seat, a request, a waitlist position or an invitation.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{planId}/members/{userId}:
    delete:
      operationId: removePlanMember
      description: A member in review may read Plans. Every write needs a verified
        account.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanDetail'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{planId}/people:
    get:
      operationId: listPeopleMet
      description: List the other members of a past Plan. Capacity bounds them to
        one page.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PersonMetPage'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{planId}/polls/{pollId}/apply:
    post:
      operationId: applyPlanPoll
      description: A member in review may read Plans. Every write needs a verified
        account.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: pollId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanDetail'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{planId}/requests:
    get:
      operationId: listJoinRequests
      description: A member in review may read Plans. Every write needs a verified
        account.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`next` of the previous page.'
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JoinRequestPage'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{planId}/requests/{userId}/approve:
    post:
      operationId: approveJoinRequest
      description: A member in review may read Plans. Every write needs a verified
        account.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanDetail'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{planId}/requests/{userId}/decline:
    post:
      operationId: declineJoinRequest
      description: A member in review may read Plans. Every write needs a verified
        account.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanDetail'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{planId}/waitlist:
    post:
      operationId: joinWaitlist
      description: A member in review may read Plans. Every write needs a verified
        account.
      parameters:
      - in: path
        name: planId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanDetail'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /promotions:
    get:
      operationId: listPromotions
      tags:
      - promotions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PromotionPage'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports:
    post:
      operationId: createReport
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/former-matches:
    get:
      operationId: listFormerMatches
      description: List the members whose chat with the caller closed, so that she
        can report them.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`next` of the previous page.'
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FormerMatchPage'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /subscription:
    get:
      operationId: getSubscription
      tags:
      - subscription
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Subscription'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /subscription/receipts:
    post:
      operationId: redeemReceipt
      tags:
      - subscription
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Subscription'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /swipes:
    post:
      operationId: createSwipe
      description: Answers 200 to a duplicate, and 402 when the daily quota is used.
      tags:
      - swipes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SwipeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SwipeResult'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SwipeResult'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /swipes/{userId}:
    get:
      operationId: getRelationship
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - swipes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Relationship'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: undoPass
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - swipes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{userId}:
    get:
      operationId: getProfile
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: A refusal. `code` names the cause.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AccountEvent:
      type: object
      description: The member's own account changed. The app refetches `/me`.
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    AckEvent:
      type: object
      properties:
        type:
          enum:
          - ack
          type: string
          x-spec-enum-id: 42798823e2d90aa0
        clientId:
          type: string
        message:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
      required:
      - clientId
      - message
      - type
    Appeal:
      type: object
      properties:
        status:
          enum:
          - open
          - accepted
          - declined
          type: string
          x-spec-enum-id: d93e2b35ac0f42ce
        text:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - status
      - text
    AppealInputRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          description: At most 1000 grapheme clusters.
      required:
      - text
    AppleSignInRequest:
      type: object
      properties:
        language:
          enum:
          - en
          - es
          - pt
          - fr
          - de
          - it
          - nl
          - pl
          - tr
          - ar
          - hi
          - ja
          - ko
          type: string
          x-spec-enum-id: 8fb102de92c4934c
          default: en
          description: Applies to a new account only.
        identityToken:
          type: string
          minLength: 1
        nonce:
          type: string
          minLength: 1
          description: The raw value. The token holds its SHA-256 digest.
        authorizationCode:
          type: string
          nullable: true
          minLength: 1
      required:
      - identityToken
      - nonce
    Block:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/BlockedUser'
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - user
    BlockInputRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    BlockPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Block'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    BlockResult:
      type: object
      properties:
        sharedPlans:
          type: array
          items:
            $ref: '#/components/schemas/SharedPlan'
      required:
      - sharedPlans
    BlockedUser:
      type: object
      description: Holds no photo, because the blocked member may have blocked the
        caller too.
      properties:
        id:
          type: string
          format: uuid
        firstName:
          type: string
      required:
      - firstName
      - id
    Channel:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - direct
          - group
          type: string
          x-spec-enum-id: 0f1cf0e6397d9f66
        peer:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          nullable: true
        plan:
          allOf:
          - $ref: '#/components/schemas/ChannelPlan'
          nullable: true
        memberCount:
          type: integer
        lastMessage:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
        revision:
          type: integer
        historyVersion:
          type: integer
        lastReadSequence:
          type: integer
        peerReadSequence:
          type: integer
          nullable: true
        unreadCount:
          type: integer
        isMuted:
          type: boolean
        readOnlyAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - historyVersion
      - id
      - isMuted
      - kind
      - lastMessage
      - lastReadSequence
      - memberCount
      - peer
      - peerReadSequence
      - plan
      - readOnlyAt
      - revision
      - unreadCount
    ChannelEvent:
      type: object
      properties:
        type:
          enum:
          - channel_update
          - channel_removed
          - playlist_update
          type: string
          x-spec-enum-id: bec39753f0b092a3
        channelId:
          type: string
          format: uuid
      required:
      - channelId
      - type
    ChannelMember:
      type: object
      description: Requires the channel's `host_id` in its context.
      properties:
        id:
          type: string
          format: uuid
        firstName:
          type: string
          description: Empty for a deleted member.
        avatarUrl:
          type: string
          nullable: true
          readOnly: true
        isHost:
          type: boolean
          readOnly: true
      required:
      - avatarUrl
      - firstName
      - id
      - isHost
    ChannelMemberList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChannelMember'
      required:
      - results
    ChannelPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Channel'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    ChannelPlan:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        category:
          type: string
        startsAt:
          type: string
          format: date-time
          nullable: true
        hostId:
          type: string
          format: uuid
          nullable: true
      required:
      - category
      - hostId
      - id
      - startsAt
      - title
    ConnectionEvent:
      type: object
      properties:
        type:
          enum:
          - ready
          - pong
          type: string
          x-spec-enum-id: d85403c7287bc7c9
      required:
      - type
    CurrentAppeal:
      type: object
      properties:
        appeal:
          allOf:
          - $ref: '#/components/schemas/Appeal'
          nullable: true
      required:
      - appeal
    DeleteClientEventRequest:
      type: object
      properties:
        type:
          enum:
          - delete
          type: string
          x-spec-enum-id: f49aa7c4d84ef7d7
        clientId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
      required:
      - clientId
      - messageId
      - type
    DeviceInputRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: f16174730ad20249
      required:
      - platform
      - token
    DiscoverPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Profile'
        next:
          type: string
          nullable: true
          pattern: ^[0-9]{1,2}\.[0-9]{1,6}\.[0-9a-f]{32}$
        quota:
          allOf:
          - $ref: '#/components/schemas/SwipeQuota'
          nullable: true
          description: Null for a premium member.
      required:
      - next
      - quota
      - results
    EmailCodeInputRequest:
      type: object
      properties:
        language:
          enum:
          - en
          - es
          - pt
          - fr
          - de
          - it
          - nl
          - pl
          - tr
          - ar
          - hi
          - ja
          - ko
          type: string
          x-spec-enum-id: 8fb102de92c4934c
          default: en
          description: Applies to a new account only.
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    EmailSignInRequest:
      type: object
      properties:
        language:
          enum:
          - en
          - es
          - pt
          - fr
          - de
          - it
          - nl
          - pl
          - tr
          - ar
          - hi
          - ja
          - ko
          type: string
          x-spec-enum-id: 8fb102de92c4934c
          default: en
          description: Applies to a new account only.
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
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
        fields:
          type: object
          additionalProperties:
            type: string
      required:
      - code
      - detail
    ErrorEvent:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        type:
          enum:
          - error
          type: string
          x-spec-enum-id: dec3cdc527ff75af
        clientId:
          type: string
          nullable: true
        isRetryable:
          type: boolean
        fields:
          type: object
          additionalProperties:
            type: string
      required:
      - clientId
      - code
      - detail
      - isRetryable
      - type
    FormerMatch:
      type: object
      description: Holds no photo, because the other member may have blocked the caller.
      properties:
        userId:
          type: string
          format: uuid
        firstName:
          type: string
        endedAt:
          type: string
          format: date-time
      required:
      - endedAt
      - firstName
      - userId
    FormerMatchPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FormerMatch'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    GoogleSignInRequest:
      type: object
      properties:
        language:
          enum:
          - en
          - es
          - pt
          - fr
          - de
          - it
          - nl
          - pl
          - tr
          - ar
          - hi
          - ja
          - ko
          type: string
          x-spec-enum-id: 8fb102de92c4934c
          default: en
          description: Applies to a new account only.
        identityToken:
          type: string
          minLength: 1
      required:
      - identityToken
    Health:
      type: object
      properties:
        postgresql:
          type: boolean
        redis:
          type: boolean
      required:
      - postgresql
      - redis
    IceBreaker:
      type: object
      properties:
        key:
          type: string
      required:
      - key
    JoinRequest:
      type: object
      properties:
        profile:
          $ref: '#/components/schemas/Profile'
        requestedAt:
          type: string
          format: date-time
        isFromWaitlist:
          type: boolean
      required:
      - isFromWaitlist
      - profile
      - requestedAt
    JoinRequestPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/JoinRequest'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    LikePage:
      type: object
      description: A free member receives `count` only.
      properties:
        count:
          type: integer
        results:
          type: array
          items:
            $ref: '#/components/schemas/Profile'
        next:
          type: string
          nullable: true
      required:
      - count
    LocationRequest:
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
        cityName:
          type: string
          default: ''
          description: At most 80 grapheme clusters.
      required:
      - lat
      - lng
    Match:
      type: object
      properties:
        channelId:
          type: string
          format: uuid
        user:
          $ref: '#/components/schemas/Profile'
      required:
      - channelId
      - user
    MatchEvent:
      type: object
      properties:
        channelId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          description: The other member.
      required:
      - channelId
      - userId
    Me:
      type: object
      description: A member's own account.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
          nullable: true
        state:
          enum:
          - onboarding
          - pending_review
          - verified
          - rejected
          - suspended
          - banned
          - deleted
          type: string
          x-spec-enum-id: 5550a50a18f690fc
        firstName:
          type: string
        birthDate:
          type: string
          format: date
          nullable: true
        age:
          type: integer
          nullable: true
        isWomanConfirmed:
          type: boolean
        hasAcceptedGuidelines:
          type: boolean
          readOnly: true
        bio:
          type: string
        vibe:
          enum:
          - chill
          - adventurous
          - creative
          - social
          - cosy
          - active
          - curious
          - driven
          - ''
          type: string
          x-spec-enum-id: 7eb6a7baa8c4a21b
        interests:
          type: array
          items:
            type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/OwnPhoto'
        language:
          enum:
          - en
          - es
          - pt
          - fr
          - de
          - it
          - nl
          - pl
          - tr
          - ar
          - hi
          - ja
          - ko
          type: string
          x-spec-enum-id: 8fb102de92c4934c
        timeZone:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        cityName:
          type: string
        isPaused:
          type: boolean
        isPremium:
          type: boolean
        premiumUntil:
          type: string
          format: date-time
          nullable: true
        verification:
          allOf:
          - $ref: '#/components/schemas/OwnVerification'
          nullable: true
          readOnly: true
        restriction:
          allOf:
          - $ref: '#/components/schemas/Restriction'
          nullable: true
          readOnly: true
        warning:
          allOf:
          - $ref: '#/components/schemas/Warning'
          nullable: true
          readOnly: true
      required:
      - age
      - bio
      - birthDate
      - cityName
      - email
      - firstName
      - hasAcceptedGuidelines
      - id
      - interests
      - isPaused
      - isPremium
      - isWomanConfirmed
      - language
      - lat
      - lng
      - photos
      - premiumUntil
      - restriction
      - state
      - timeZone
      - verification
      - vibe
      - warning
    MediaFile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          nullable: true
          readOnly: true
          description: Null for a selfie or an ID document.
        thumbnailUrl:
          type: string
          nullable: true
          readOnly: true
        width:
          type: integer
          nullable: true
        height:
          type: integer
          nullable: true
        durationMs:
          type: integer
          nullable: true
      required:
      - durationMs
      - height
      - id
      - thumbnailUrl
      - url
      - width
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        channelId:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        sequence:
          type: integer
        revision:
          type: integer
        kind:
          enum:
          - text
          - photo
          - voice
          - poll
          - spot
          - ice_breaker
          - plan
          - system
          type: string
          x-spec-enum-id: 3728c07681b00f17
        sender:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          nullable: true
        text:
          type: string
        replyTo:
          allOf:
          - $ref: '#/components/schemas/Quote'
          nullable: true
        reactions:
          type: array
          items:
            $ref: '#/components/schemas/Reaction'
        isRemoved:
          type: boolean
        createdAt:
          type: string
          format: date-time
        photo:
          $ref: '#/components/schemas/MessagePhoto'
        voice:
          $ref: '#/components/schemas/VoiceNote'
        poll:
          $ref: '#/components/schemas/Poll'
        spot:
          $ref: '#/components/schemas/Spot'
        iceBreaker:
          $ref: '#/components/schemas/IceBreaker'
        plan:
          $ref: '#/components/schemas/PlanReference'
        system:
          $ref: '#/components/schemas/SystemText'
      required:
      - channelId
      - clientId
      - createdAt
      - id
      - isRemoved
      - kind
      - reactions
      - replyTo
      - revision
      - sender
      - sequence
      - text
    MessageChanges:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        revision:
          type: integer
        hasMore:
          type: boolean
        historyVersion:
          type: integer
      required:
      - hasMore
      - historyVersion
      - results
      - revision
    MessageClientEventRequest:
      type: object
      properties:
        type:
          enum:
          - message
          type: string
          x-spec-enum-id: f8c937fa2876a791
        clientId:
          type: string
          format: uuid
        channelId:
          type: string
          format: uuid
        kind:
          enum:
          - text
          - photo
          - voice
          - poll
          - spot
          - ice_breaker
          type: string
          x-spec-enum-id: 736c3afffa3d2a2b
        replyToId:
          type: string
          format: uuid
          nullable: true
        text:
          type: string
          minLength: 1
          description: At most 2000 grapheme clusters.
        mediaId:
          type: string
          format: uuid
        waveform:
          type: array
          items:
            type: integer
            maximum: 100
            minimum: 0
          maxItems: 64
        poll:
          $ref: '#/components/schemas/PollInputRequest'
        spot:
          $ref: '#/components/schemas/SpotInputRequest'
      required:
      - channelId
      - clientId
      - kind
      - type
    MessageEvent:
      type: object
      properties:
        type:
          enum:
          - message
          - message_update
          type: string
          x-spec-enum-id: 985571c3208861e5
        message:
          $ref: '#/components/schemas/Message'
      required:
      - message
      - type
    MessagePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: integer
          nullable: true
        revision:
          type: integer
        historyVersion:
          type: integer
      required:
      - historyVersion
      - next
      - results
      - revision
    MessagePhoto:
      type: object
      properties:
        url:
          type: string
        thumbnailUrl:
          type: string
        width:
          type: integer
        height:
          type: integer
      required:
      - height
      - thumbnailUrl
      - url
      - width
    NewPhotoRequest:
      type: object
      properties:
        mediaId:
          type: string
          format: uuid
      required:
      - mediaId
    NewPlanRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          description: At most 80 grapheme clusters.
        category:
          enum:
          - brunch
          - coffee
          - workout
          - travel
          - outdoors
          - other
          type: string
          x-spec-enum-id: 7461be9f4b4aef8b
        description:
          type: string
          description: At most 1000 grapheme clusters.
        startsAt:
          type: string
          format: date-time
          nullable: true
        endsAt:
          type: string
          format: date-time
          nullable: true
        areaName:
          type: string
          minLength: 1
          description: At most 80 grapheme clusters.
        spotText:
          type: string
          description: At most 200 grapheme clusters.
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          description: Defaults to the host's.
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          description: Defaults to the host's.
        capacity:
          type: integer
          maximum: 20
          minimum: 2
        autoApprove:
          type: boolean
        clientId:
          type: string
          format: uuid
          description: Requests with one value create one Plan.
        vibeMode:
          type: boolean
        copiedPlanId:
          type: string
          format: uuid
          description: A past Plan whose members are invited.
        directChannelId:
          type: string
          format: uuid
          description: A direct chat that receives a Plan card and an invitation.
      required:
      - areaName
      - capacity
      - category
      - clientId
      - title
    NewVerificationRequest:
      type: object
      properties:
        selfieId:
          type: string
          format: uuid
        idDocumentId:
          type: string
          format: uuid
      required:
      - idDocumentId
      - selfieId
    NotificationEvent:
      type: object
      properties:
        type:
          enum:
          - notification
          type: string
          x-spec-enum-id: e30a8d0a4e54125d
        category:
          enum:
          - matches
          - messages
          - plans
          - account
          type: string
          x-spec-enum-id: 52de15681055fe77
        kind:
          type: string
        payload:
          type: object
          additionalProperties:
            type: string
      required:
      - category
      - kind
      - payload
      - type
    NotificationPreferences:
      type: object
      properties:
        matches:
          type: boolean
        messages:
          type: boolean
        plans:
          type: boolean
      required:
      - matches
      - messages
      - plans
    OwnPhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
        isApproved:
          type: boolean
      required:
      - id
      - isApproved
      - thumbnailUrl
      - url
    OwnVerification:
      type: object
      properties:
        status:
          enum:
          - pending
          - approved
          - rejected
          type: string
          x-spec-enum-id: e9436f319d54eebe
        reason:
          enum:
          - selfie_unclear
          - id_unreadable
          - identity_mismatch
          - birth_date_mismatch
          - photos_unsuitable
          - not_eligible
          - null
          type: string
          x-spec-enum-id: d26ff6ef5c06d6f0
          nullable: true
        attemptsLeft:
          type: integer
      required:
      - attemptsLeft
      - reason
      - status
    PatchedChannelInputRequest:
      type: object
      properties:
        isMuted:
          type: boolean
    PatchedNotificationPreferencesRequest:
      type: object
      properties:
        matches:
          type: boolean
        messages:
          type: boolean
        plans:
          type: boolean
    PatchedPlanChangesRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          description: At most 80 grapheme clusters.
        category:
          enum:
          - brunch
          - coffee
          - workout
          - travel
          - outdoors
          - other
          type: string
          x-spec-enum-id: 7461be9f4b4aef8b
        description:
          type: string
          description: At most 1000 grapheme clusters.
        startsAt:
          type: string
          format: date-time
          nullable: true
        endsAt:
          type: string
          format: date-time
          nullable: true
        areaName:
          type: string
          minLength: 1
          description: At most 80 grapheme clusters.
        spotText:
          type: string
          description: At most 200 grapheme clusters.
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          description: Defaults to the host's.
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          description: Defaults to the host's.
        capacity:
          type: integer
          maximum: 20
          minimum: 2
        autoApprove:
          type: boolean
    PatchedProfileUpdateRequest:
      type: object
      description: Used with `partial=True`.
      properties:
        firstName:
          type: string
          minLength: 1
          description: At most 40 grapheme clusters.
        birthDate:
          type: string
          format: date
        isWomanConfirmed:
          type: boolean
        hasAcceptedGuidelines:
          type: boolean
        interests:
          type: array
          items:
            enum:
            - coffee
            - brunch
            - cooking
            - wine
            - baking
            - street_food
            - tea
            - plant_based
            - hiking
            - yoga
            - running
            - swimming
            - cycling
            - gym
            - pilates
            - climbing
            - dancing
            - surfing
            - tennis
            - team_sports
            - books
            - live_music
            - art
            - film
            - theatre
            - museums
            - podcasts
            - comedy
            - festivals
            - history
            - photography
            - writing
            - crafts
            - pottery
            - singing
            - fashion
            - drawing
            - diy
            - travel
            - camping
            - beach
            - gardening
            - road_trips
            - picnics
            - markets
            - walks
            - board_games
            - video_games
            - karaoke
            - quiz_nights
            - nights_out
            - languages
            - dogs
            - cats
            - meditation
            - volunteering
            - parenting
            - tech
            - business
            - astrology
            type: string
            x-spec-enum-id: b2e912df1f32f7af
          maxItems: 10
          minItems: 3
        vibe:
          enum:
          - chill
          - adventurous
          - creative
          - social
          - cosy
          - active
          - curious
          - driven
          type: string
          x-spec-enum-id: 7eb6a7baa8c4a21b
        bio:
          type: string
          description: At most 300 grapheme clusters.
        language:
          enum:
          - en
          - es
          - pt
          - fr
          - de
          - it
          - nl
          - pl
          - tr
          - ar
          - hi
          - ja
          - ko
          type: string
          x-spec-enum-id: 8fb102de92c4934c
        timeZone:
          type: string
          minLength: 1
          description: An IANA name, such as Europe/Lisbon.
        isPaused:
          type: boolean
    PersonMet:
      type: object
      properties:
        profile:
          $ref: '#/components/schemas/Profile'
        isLiked:
          type: boolean
        directChannelId:
          type: string
          format: uuid
          nullable: true
          description: Set after a match.
      required:
      - directChannelId
      - isLiked
      - profile
    PersonMetPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PersonMet'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PhotoOrderRequest:
      type: object
      properties:
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 6
      required:
      - photoIds
    Pin:
      type: object
      properties:
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - lat
      - lng
    PingClientEventRequest:
      type: object
      properties:
        type:
          enum:
          - ping
          type: string
          x-spec-enum-id: d564bd0b309a557a
      required:
      - type
    Plan:
      type: object
      description: A Plan as a list shows it. It has no field for the exact spot.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        category:
          enum:
          - brunch
          - coffee
          - workout
          - travel
          - outdoors
          - other
          type: string
          x-spec-enum-id: 7461be9f4b4aef8b
        startsAt:
          type: string
          format: date-time
          nullable: true
        endsAt:
          type: string
          format: date-time
          nullable: true
        areaName:
          type: string
        pin:
          allOf:
          - $ref: '#/components/schemas/Pin'
          nullable: true
          readOnly: true
        distanceKm:
          type: integer
          nullable: true
          readOnly: true
        capacity:
          type: integer
        approvedCount:
          type: integer
        autoApprove:
          type: boolean
        vibeMode:
          type: boolean
        state:
          enum:
          - open
          - full
          - cancelled
          - past
          type: string
          x-spec-enum-id: e40dd9bb142e7c7f
        members:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
          description: Host first. At most 3 in a list.
        myStatus:
          enum:
          - invited
          - waitlisted
          - requested
          - approved
          - declined
          - removed
          - left
          - null
          type: string
          x-spec-enum-id: 241ef01eba11b1b5
          nullable: true
        myRole:
          enum:
          - host
          - member
          - null
          type: string
          x-spec-enum-id: 4eed8732cbd10d05
          nullable: true
        isConfirmed:
          type: boolean
        requestCount:
          type: integer
          description: 0 for everyone but the host.
      required:
      - approvedCount
      - areaName
      - autoApprove
      - capacity
      - category
      - distanceKm
      - endsAt
      - id
      - isConfirmed
      - members
      - myRole
      - myStatus
      - pin
      - requestCount
      - startsAt
      - state
      - title
      - vibeMode
    PlanDetail:
      type: object
      description: A Plan as a list shows it. It has no field for the exact spot.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        category:
          enum:
          - brunch
          - coffee
          - workout
          - travel
          - outdoors
          - other
          type: string
          x-spec-enum-id: 7461be9f4b4aef8b
        startsAt:
          type: string
          format: date-time
          nullable: true
        endsAt:
          type: string
          format: date-time
          nullable: true
        areaName:
          type: string
        pin:
          allOf:
          - $ref: '#/components/schemas/Pin'
          nullable: true
          readOnly: true
        distanceKm:
          type: integer
          nullable: true
          readOnly: true
        capacity:
          type: integer
        approvedCount:
          type: integer
        autoApprove:
          type: boolean
        vibeMode:
          type: boolean
        state:
          enum:
          - open
          - full
          - cancelled
          - past
          type: string
          x-spec-enum-id: e40dd9bb142e7c7f
        members:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
          description: Host first. At most 3 in a list.
        myStatus:
          enum:
          - invited
          - waitlisted
          - requested
          - approved
          - declined
          - removed
          - left
          - null
          type: string
          x-spec-enum-id: 241ef01eba11b1b5
          nullable: true
        myRole:
          enum:
          - host
          - member
          - null
          type: string
          x-spec-enum-id: 4eed8732cbd10d05
          nullable: true
        isConfirmed:
          type: boolean
        requestCount:
          type: integer
          description: 0 for everyone but the host.
        description:
          type: string
        host:
          allOf:
          - $ref: '#/components/schemas/PlanHost'
          nullable: true
          readOnly: true
        hasSpot:
          type: boolean
          readOnly: true
        spotText:
          type: string
          nullable: true
          readOnly: true
          description: Null unless she is approved.
        channelId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: Null unless she is approved.
        confirmedUserIds:
          type: array
          items:
            type: string
            format: uuid
          description: Empty unless she is approved.
        waitlistCount:
          type: integer
        waitlistPosition:
          type: integer
          nullable: true
          description: Starts at 1.
        hasBlockedMember:
          type: boolean
          description: Whether a member whom she has blocked has a seat.
      required:
      - approvedCount
      - areaName
      - autoApprove
      - capacity
      - category
      - channelId
      - confirmedUserIds
      - description
      - distanceKm
      - endsAt
      - hasBlockedMember
      - hasSpot
      - host
      - id
      - isConfirmed
      - members
      - myRole
      - myStatus
      - pin
      - requestCount
      - spotText
      - startsAt
      - state
      - title
      - vibeMode
      - waitlistCount
      - waitlistPosition
    PlanHost:
      type: object
      properties:
        id:
          type: string
          format: uuid
        firstName:
          type: string
          description: Empty for a deleted member.
        avatarUrl:
          type: string
          nullable: true
          readOnly: true
        hostedCount:
          type: integer
          description: Her Plans that took place.
      required:
      - avatarUrl
      - firstName
      - hostedCount
      - id
    PlanPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Plan'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PlanReference:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    PlanUpdateEvent:
      type: object
      description: 'Holds only the id: each recipient refetches the Plan as she is
        allowed to see it.'
      properties:
        planId:
          type: string
          format: uuid
      required:
      - planId
    Playlist:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PlaylistItem'
      required:
      - results
    PlaylistItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        url:
          type: string
        addedBy:
          $ref: '#/components/schemas/UserSummary'
        createdAt:
          type: string
          format: date-time
      required:
      - addedBy
      - createdAt
      - id
      - title
      - url
    PlaylistItemInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          description: At most 80 grapheme clusters.
        url:
          type: string
          minLength: 1
          maxLength: 500
          format: uri
      required:
      - title
      - url
    Poll:
      type: object
      properties:
        id:
          type: string
          format: uuid
        question:
          type: string
        topic:
          enum:
          - general
          - time
          - spot
          type: string
          x-spec-enum-id: 9ee6c0c35e93eb1f
        closesAt:
          type: string
          format: date-time
          nullable: true
        appliedIndex:
          type: integer
          nullable: true
        options:
          type: array
          items:
            $ref: '#/components/schemas/PollOption'
      required:
      - appliedIndex
      - closesAt
      - id
      - options
      - question
      - topic
    PollInputRequest:
      type: object
      properties:
        question:
          type: string
          minLength: 1
          description: At most 200 grapheme clusters.
        topic:
          enum:
          - general
          - time
          - spot
          type: string
          x-spec-enum-id: 9ee6c0c35e93eb1f
          default: general
        options:
          type: array
          items:
            $ref: '#/components/schemas/PollOptionInputRequest'
          maxItems: 6
          minItems: 2
        closesAt:
          type: string
          format: date-time
          nullable: true
      required:
      - options
      - question
    PollOption:
      type: object
      properties:
        text:
          type: string
        startsAt:
          type: string
          format: date-time
          nullable: true
        voteCount:
          type: integer
        voterIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - startsAt
      - text
      - voteCount
      - voterIds
    PollOptionInputRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          description: At most 80 grapheme clusters.
        startsAt:
          type: string
          format: date-time
    Profile:
      type: object
      description: Requires the requesting member as `context["viewer"]`.
      properties:
        id:
          type: string
          format: uuid
        firstName:
          type: string
        age:
          type: integer
        bio:
          type: string
        vibe:
          enum:
          - chill
          - adventurous
          - creative
          - social
          - cosy
          - active
          - curious
          - driven
          type: string
          x-spec-enum-id: 7eb6a7baa8c4a21b
        interests:
          type: array
          items:
            type: string
        sharedInterests:
          type: array
          items:
            type: string
          readOnly: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/PublicPhoto'
          readOnly: true
        distanceKm:
          type: integer
          nullable: true
          readOnly: true
      required:
      - age
      - bio
      - distanceKm
      - firstName
      - id
      - interests
      - photos
      - sharedInterests
      - vibe
    Promotion:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        actionLabel:
          type: string
        url:
          type: string
          format: uri
        art:
          enum:
          - megaphone
          - coffee
          - brunch
          - books
          - music
          - ticket
          - travel
          - workout
          type: string
          x-spec-enum-id: 0b937215e95ac4ca
      required:
      - actionLabel
      - art
      - body
      - id
      - title
      - url
    PromotionPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Promotion'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PublicPhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
        thumbnailUrl:
          type: string
      required:
      - id
      - thumbnailUrl
      - url
    Quote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
        kind:
          enum:
          - text
          - photo
          - voice
          - poll
          - spot
          - ice_breaker
          - plan
          - system
          type: string
          x-spec-enum-id: 3728c07681b00f17
        senderName:
          type: string
          nullable: true
        text:
          type: string
      required:
      - id
      - kind
      - senderName
      - sequence
      - text
    Reaction:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        emoji:
          type: string
      required:
      - emoji
      - userId
    ReactionClientEventRequest:
      type: object
      properties:
        type:
          enum:
          - reaction
          type: string
          x-spec-enum-id: 00bc096e30784bfc
        clientId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
        emoji:
          enum:
          - "\U0001F44D"
          - "\U0001F602"
          - "\U0001F60D"
          - "\U0001F389"
          - "\U0001F62E"
          - "\U0001F622"
          - null
          type: string
          x-spec-enum-id: 1c088974d084480b
          nullable: true
      required:
      - clientId
      - emoji
      - messageId
      - type
    ReadClientEventRequest:
      type: object
      properties:
        type:
          enum:
          - read
          type: string
          x-spec-enum-id: 577fdde7676df4e9
        clientId:
          type: string
          format: uuid
        channelId:
          type: string
          format: uuid
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - channelId
      - sequence
      - type
    ReadEvent:
      type: object
      properties:
        type:
          enum:
          - read
          type: string
          x-spec-enum-id: 577fdde7676df4e9
        channelId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        sequence:
          type: integer
      required:
      - channelId
      - sequence
      - type
      - userId
    ReceiptRequest:
      type: object
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - receipt
    Relationship:
      type: object
      properties:
        action:
          enum:
          - like
          - pass
          - null
          type: string
          x-spec-enum-id: adec1148016080cc
          nullable: true
          description: The requesting member's own swipe.
        channelId:
          type: string
          format: uuid
          nullable: true
          description: Set for an active match.
      required:
      - action
      - channelId
    Report:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    ReportInputRequest:
      type: object
      properties:
        targetUserId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
          nullable: true
        planId:
          type: string
          format: uuid
          nullable: true
        reason:
          enum:
          - harassment
          - hate
          - inappropriate_content
          - fake_profile
          - safety
          - other
          type: string
          x-spec-enum-id: 1e0e2d8e59c0b744
        note:
          type: string
          description: At most 500 grapheme clusters.
      required:
      - reason
      - targetUserId
    Restriction:
      type: object
      properties:
        reason:
          type: string
        endsAt:
          type: string
          format: date-time
          nullable: true
          description: Null for a ban.
      required:
      - endsAt
      - reason
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/Me'
      required:
      - token
      - user
    SharedPlan:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
      required:
      - id
      - title
    Spot:
      type: object
      properties:
        name:
          type: string
        note:
          type: string
        url:
          type: string
      required:
      - name
      - note
      - url
    SpotInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          description: At most 80 grapheme clusters.
        note:
          type: string
          description: At most 200 grapheme clusters.
        url:
          oneOf:
          - type: string
            maxLength: 500
            format: uri
          - type: string
            maxLength: 0
      required:
      - name
    Subscription:
      type: object
      properties:
        premiumUntil:
          type: string
          format: date-time
          nullable: true
          description: Null for a free member.
        period:
          enum:
          - weekly
          - monthly
          - annual
          - null
          type: string
          x-spec-enum-id: 82a4f64b960354d8
          nullable: true
        isTrial:
          type: boolean
        isTrialEligible:
          type: boolean
      required:
      - isTrial
      - isTrialEligible
      - period
      - premiumUntil
    SwipeQuota:
      type: object
      properties:
        remaining:
          type: integer
        resetsAt:
          type: string
          format: date-time
      required:
      - remaining
      - resetsAt
    SwipeRequest:
      type: object
      properties:
        toId:
          type: string
          format: uuid
        action:
          enum:
          - like
          - pass
          type: string
          x-spec-enum-id: adec1148016080cc
      required:
      - action
      - toId
    SwipeResult:
      type: object
      properties:
        match:
          allOf:
          - $ref: '#/components/schemas/Match'
          nullable: true
        quota:
          allOf:
          - $ref: '#/components/schemas/SwipeQuota'
          nullable: true
          description: Null for a premium member.
      required:
      - match
      - quota
    SystemText:
      type: object
      properties:
        key:
          type: string
        params:
          type: object
          additionalProperties:
            type: string
            nullable: true
      required:
      - key
      - params
    TypingClientEventRequest:
      type: object
      properties:
        type:
          enum:
          - typing
          type: string
          x-spec-enum-id: 40573da9207d3256
        clientId:
          type: string
          format: uuid
        channelId:
          type: string
          format: uuid
      required:
      - channelId
      - type
    TypingEvent:
      type: object
      properties:
        type:
          enum:
          - typing
          type: string
          x-spec-enum-id: 40573da9207d3256
        channelId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        firstName:
          type: string
      required:
      - channelId
      - firstName
      - type
      - userId
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        kind:
          enum:
          - photo
          - selfie
          - id_document
          - voice
          type: string
          x-spec-enum-id: fc2c5833ce9422a4
      required:
      - file
      - kind
    UserSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        firstName:
          type: string
          description: Empty for a deleted member.
        avatarUrl:
          type: string
          nullable: true
          readOnly: true
      required:
      - avatarUrl
      - firstName
      - id
    UserUnavailableEvent:
      type: object
      description: Sent alike after a block, an unmatch, a ban and a deletion, so
        it reveals no cause.
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    VoiceNote:
      type: object
      properties:
        url:
          type: string
        durationMs:
          type: integer
        waveform:
          type: array
          items:
            type: integer
      required:
      - durationMs
      - url
      - waveform
    VoteClientEventRequest:
      type: object
      properties:
        type:
          enum:
          - vote
          type: string
          x-spec-enum-id: 99dea55935eff86c
        clientId:
          type: string
          format: uuid
        pollId:
          type: string
          format: uuid
        optionIndex:
          type: integer
          maximum: 5
          minimum: 0
      required:
      - clientId
      - optionIndex
      - pollId
      - type
    Warning:
      type: object
      properties:
        reason:
          type: string
      required:
      - reason
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
