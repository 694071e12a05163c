openapi: 3.1.0
info:
  title: Pinfold API
  version: 1.0.0
  description: docs/api.md explains the revision rules and the WebSocket at /changes.
paths:
  /account:
    delete:
      operationId: deleteAccount
      summary: Remove the account with all its records and photos
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: the token is missing, unknown or revoked.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
  /auth/code:
    post:
      operationId: requestCode
      description: The response is the same for a new and a known address.
      summary: Mail a sign-in code
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the request can succeed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited` or `address_locked`'
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValidationError'
          description: '`invalid_request`: the request is malformed or breaks a field
            rule.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 128 KiB of JSON or 10
            MiB of JPEG.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
  /auth/token:
    delete:
      operationId: revokeToken
      summary: Sign every device out and close its socket
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: the token is missing, unknown or revoked.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for the token of the account
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValidationError'
          description: '`code_incorrect`, `code_expired` or `invalid_request`'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the request can succeed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`address_locked`, from the fifth incorrect code on'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 128 KiB of JSON or 10
            MiB of JPEG.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
  /categories/{id}:
    put:
      operationId: putCategory
      summary: Create or replace a category
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - categories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CategoryWrite'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CategoryWriteConflict'
          description: '`conflict`: `baseRevision` is stale, or `updatedAt` is not
            later. `duplicate_name`: another category has the name.'
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValidationError'
          description: '`invalid_request`: the request is malformed or breaks a field
            rule.'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: the token is missing, unknown or revoked.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 128 KiB of JSON or 10
            MiB of JPEG.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
    delete:
      operationId: deleteCategory
      summary: Replace a category with a tombstone; its locations are not written
      parameters:
      - in: query
        name: baseRevision
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
      - in: query
        name: deviceId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAt
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - categories
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CategoryConflict'
          description: '`conflict`: `baseRevision` is stale, or `updatedAt` is not
            later.'
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValidationError'
          description: '`invalid_request`: the request is malformed or breaks a field
            rule.'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: the token is missing, unknown or revoked.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
  /geocode:
    get:
      operationId: geocode
      summary: Search addresses, best match first
      parameters:
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: An address or the name of a place.
        required: true
      tags:
      - geocode
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeocodeResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValidationError'
          description: '`invalid_request`: the request is malformed or breaks a field
            rule.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the request can succeed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`geocoder_unavailable`: the geocoder is not configured or
            failed. `service_unavailable`: Redis is unavailable.'
  /geocode/reverse:
    get:
      operationId: reverseGeocode
      summary: List the addresses around a position, nearest first
      parameters:
      - in: query
        name: latitude
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: longitude
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - geocode
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeocodeResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValidationError'
          description: '`invalid_request`: the request is malformed or breaks a field
            rule.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the request can succeed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`rate_limited`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`geocoder_unavailable`: the geocoder is not configured or
            failed. `service_unavailable`: Redis is unavailable.'
  /health:
    get:
      operationId: getHealth
      summary: Report whether PostgreSQL and Redis answer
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
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL is unavailable.'
  /import:
    get:
      operationId: getImportPage
      summary: The landing page of an import link, whose payload is in the URL fragment
      tags:
      - import
      responses:
        '200':
          content:
            text/html:
              schema:
                type: string
          description: ''
  /locations/{id}:
    put:
      operationId: putLocation
      summary: Create or replace a location
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LocationWrite'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LocationConflict'
          description: '`conflict`: `baseRevision` is stale, or `updatedAt` is not
            later.'
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValidationError'
          description: '`invalid_request`: the request is malformed or breaks a field
            rule.'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: the token is missing, unknown or revoked.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 128 KiB of JSON or 10
            MiB of JPEG.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
    delete:
      operationId: deleteLocation
      summary: Replace a location with a tombstone, and delete its cover
      parameters:
      - in: query
        name: baseRevision
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
      - in: query
        name: deviceId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAt
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - locations
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LocationConflict'
          description: '`conflict`: `baseRevision` is stale, or `updatedAt` is not
            later.'
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValidationError'
          description: '`invalid_request`: the request is malformed or breaks a field
            rule.'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: the token is missing, unknown or revoked.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
  /photos/{id}:
    get:
      operationId: getPhoto
      summary: Download a cover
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
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: the token is missing, unknown or revoked.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
    put:
      operationId: putPhoto
      summary: Upload the cover of a stored location; repeating the request changes
        nothing
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      requestBody:
        content:
          image/jpeg:
            schema:
              type: string
              format: binary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValidationError'
          description: '`invalid_photo`: not a complete JPEG within 2048 px.'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: the token is missing, unknown or revoked.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`: no live location has this `coverPhotoId`.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`payload_too_large`: the body exceeds 128 KiB of JSON or 10
            MiB of JPEG.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoConflict'
          description: '`conflict`: the id names other bytes.'
  /sync:
    get:
      operationId: getSyncPage
      summary: Read up to 1,000 records with a revision above `since`, lowest first
      parameters:
      - in: query
        name: since
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        description: 0, or the last `cursor`.
        required: true
      tags:
      - sync
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValidationError'
          description: '`invalid_request`: the request is malformed or breaks a field
            rule.'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unauthorized`: the token is missing, unknown or revoked.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`: PostgreSQL or Redis is unavailable.'
components:
  schemas:
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          minLength: 1
          description: For developers, in English.
      required:
      - code
      - message
    Category:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        updatedAt:
          type: string
          format: date-time
        deviceId:
          type: string
          format: uuid
        updatedAtByDevice:
          type: object
          additionalProperties:
            type: string
            format: date-time
          description: For each `deviceId`, the `updatedAt` of its last accepted write.
        name:
          type: string
          minLength: 1
          maxLength: 40
        iconKey:
          type: string
          minLength: 1
          maxLength: 40
        colorHex:
          type: string
          minLength: 1
          pattern: ^#[0-9A-Fa-f]{6}$
        isVisibleOnMap:
          type: boolean
        sortOrder:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        createdAt:
          type: string
          format: date-time
        deletedAt:
          type: 'null'
      required:
      - colorHex
      - createdAt
      - deletedAt
      - deviceId
      - iconKey
      - id
      - isVisibleOnMap
      - name
      - revision
      - sortOrder
      - updatedAt
      - updatedAtByDevice
    CategoryConflict:
      type: object
      properties:
        code:
          type: string
          const: conflict
        message:
          type: string
          minLength: 1
          description: For developers, in English.
        currentRecord:
          $ref: '#/components/schemas/CategoryOrDeletion'
      required:
      - code
      - currentRecord
      - message
    CategoryOrDeletion:
      oneOf:
      - $ref: '#/components/schemas/Category'
      - $ref: '#/components/schemas/Deletion'
    CategoryWrite:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        iconKey:
          type: string
          minLength: 1
          maxLength: 40
        colorHex:
          type: string
          minLength: 1
          pattern: ^#[0-9A-Fa-f]{6}$
        isVisibleOnMap:
          type: boolean
        sortOrder:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deviceId:
          type: string
          format: uuid
        baseRevision:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: 0
          format: int64
      required:
      - colorHex
      - createdAt
      - deviceId
      - iconKey
      - isVisibleOnMap
      - name
      - sortOrder
      - updatedAt
    CategoryWriteConflict:
      oneOf:
      - $ref: '#/components/schemas/CategoryConflict'
      - $ref: '#/components/schemas/DuplicateNameConflict'
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          description: Case and surrounding whitespace are ignored.
          maxLength: 254
      required:
      - email
    Deletion:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        updatedAt:
          type: string
          format: date-time
        deviceId:
          type: string
          format: uuid
        updatedAtByDevice:
          type: object
          additionalProperties:
            type: string
            format: date-time
          description: For each `deviceId`, the `updatedAt` of its last accepted write.
        recordType:
          $ref: '#/components/schemas/RecordType'
        deletedAt:
          type: string
          format: date-time
      required:
      - deletedAt
      - deviceId
      - id
      - recordType
      - revision
      - updatedAt
      - updatedAtByDevice
    DuplicateNameConflict:
      type: object
      properties:
        code:
          type: string
          const: duplicate_name
        message:
          type: string
          minLength: 1
          description: For developers, in English.
        currentRecord:
          $ref: '#/components/schemas/Category'
      required:
      - code
      - currentRecord
      - message
    ErrorCode:
      enum:
      - invalid_request
      - code_incorrect
      - code_expired
      - invalid_photo
      - unauthorized
      - not_found
      - method_not_allowed
      - conflict
      - duplicate_name
      - payload_too_large
      - unsupported_media_type
      - rate_limited
      - address_locked
      - server_error
      - service_unavailable
      - geocoder_unavailable
      type: string
    GeocodeResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/GeocodeResult'
      required:
      - results
    GeocodeResult:
      type: object
      properties:
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
        title:
          type: string
          minLength: 1
          description: The name, or else the street and house number.
        subtitle:
          type: string
          description: The rest of the address.
      required:
      - latitude
      - longitude
      - subtitle
      - title
    Health:
      type: object
      properties:
        database:
          $ref: '#/components/schemas/ServiceStatus'
        redis:
          $ref: '#/components/schemas/ServiceStatus'
      required:
      - database
      - redis
    Location:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        updatedAt:
          type: string
          format: date-time
        deviceId:
          type: string
          format: uuid
        updatedAtByDevice:
          type: object
          additionalProperties:
            type: string
            format: date-time
          description: For each `deviceId`, the `updatedAt` of its last accepted write.
        name:
          type: string
          minLength: 1
          maxLength: 120
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
        address:
          type:
          - string
          - 'null'
          maxLength: 500
        categoryId:
          type:
          - string
          - 'null'
          format: uuid
        homepage:
          type:
          - string
          - 'null'
          minLength: 1
          pattern: ^[Hh][Tt][Tt][Pp][Ss]?://[^ \t-\r]+$
          maxLength: 2000
        phone:
          type:
          - string
          - 'null'
          minLength: 1
          pattern: ^[ +()-]*([0-9][ +()-]*){4,20}$
          maxLength: 40
        email:
          type:
          - string
          - 'null'
          minLength: 1
          pattern: ^[^@ \t-\r]+@[^@ \t-\r][^@. \t-\r]*\.[^@ \t-\r]+$
          maxLength: 254
        infoText:
          type:
          - string
          - 'null'
          maxLength: 5000
        coverPhotoId:
          type:
          - string
          - 'null'
          format: uuid
        isFavorite:
          type: boolean
        source:
          $ref: '#/components/schemas/LocationSource'
        createdAt:
          type: string
          format: date-time
        deletedAt:
          type: 'null'
      required:
      - address
      - categoryId
      - coverPhotoId
      - createdAt
      - deletedAt
      - deviceId
      - email
      - homepage
      - id
      - infoText
      - isFavorite
      - latitude
      - longitude
      - name
      - phone
      - revision
      - source
      - updatedAt
      - updatedAtByDevice
    LocationConflict:
      type: object
      properties:
        code:
          type: string
          const: conflict
        message:
          type: string
          minLength: 1
          description: For developers, in English.
        currentRecord:
          $ref: '#/components/schemas/LocationOrDeletion'
      required:
      - code
      - currentRecord
      - message
    LocationOrDeletion:
      oneOf:
      - $ref: '#/components/schemas/Location'
      - $ref: '#/components/schemas/Deletion'
    LocationSource:
      enum:
      - search
      - coordinates
      - photo
      - longPress
      - camera
      - mapPlace
      - currentPosition
      - import
      type: string
    LocationWrite:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
        address:
          type:
          - string
          - 'null'
          maxLength: 500
        categoryId:
          type:
          - string
          - 'null'
          format: uuid
        homepage:
          type:
          - string
          - 'null'
          minLength: 1
          pattern: ^[Hh][Tt][Tt][Pp][Ss]?://[^ \t-\r]+$
          maxLength: 2000
        phone:
          type:
          - string
          - 'null'
          minLength: 1
          pattern: ^[ +()-]*([0-9][ +()-]*){4,20}$
          maxLength: 40
        email:
          type:
          - string
          - 'null'
          minLength: 1
          pattern: ^[^@ \t-\r]+@[^@ \t-\r][^@. \t-\r]*\.[^@ \t-\r]+$
          maxLength: 254
        infoText:
          type:
          - string
          - 'null'
          maxLength: 5000
        coverPhotoId:
          type:
          - string
          - 'null'
          format: uuid
        isFavorite:
          type: boolean
        source:
          $ref: '#/components/schemas/LocationSource'
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deviceId:
          type: string
          format: uuid
        baseRevision:
          type:
          - integer
          - 'null'
          maximum: 9007199254740991
          minimum: 0
          format: int64
      required:
      - createdAt
      - deviceId
      - isFavorite
      - latitude
      - longitude
      - name
      - source
      - updatedAt
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        locationId:
          type: string
          format: uuid
        width:
          type: integer
        height:
          type: integer
        byteSize:
          type: integer
        remoteRecordName:
          type: string
          minLength: 1
      required:
      - byteSize
      - height
      - id
      - locationId
      - remoteRecordName
      - revision
      - width
    PhotoConflict:
      type: object
      properties:
        code:
          type: string
          const: conflict
        message:
          type: string
          minLength: 1
          description: For developers, in English.
        currentRecord:
          $ref: '#/components/schemas/Photo'
      required:
      - code
      - currentRecord
      - message
    RecordType:
      enum:
      - location
      - category
      type: string
    ServiceStatus:
      enum:
      - ok
      - unavailable
      type: string
    Session:
      type: object
      properties:
        token:
          type: string
          minLength: 1
        accountId:
          type: string
          format: uuid
        email:
          type: string
          format: email
          minLength: 1
      required:
      - accountId
      - email
      - token
    SyncPage:
      type: object
      properties:
        categories:
          type: array
          items:
            $ref: '#/components/schemas/Category'
        locations:
          type: array
          items:
            $ref: '#/components/schemas/Location'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        cursor:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        hasMore:
          type: boolean
      required:
      - categories
      - cursor
      - deletions
      - hasMore
      - locations
      - photos
    ValidationError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          minLength: 1
          description: For developers, in English.
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
              minLength: 1
          description: Messages by field name. Empty when the error concerns no single
            field.
      required:
      - code
      - fieldErrors
      - message
    VerifyRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          description: Case and surrounding whitespace are ignored.
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    ChangeNotice:
      type: object
      description: Each message of the server on the WebSocket /changes.
      properties:
        cursor:
          type: integer
      required:
      - cursor
    SocketAuthentication:
      type: object
      description: The first message of a client on the WebSocket /changes.
      properties:
        token:
          type: string
          minLength: 1
      required:
      - token
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
