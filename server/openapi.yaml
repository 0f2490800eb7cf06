openapi: 3.1.0
info:
  title: Rollbell API
  version: 1.0.0
paths:
  /account:
    patch:
      operationId: updateAccount
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountUpdateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    delete:
      operationId: deleteAccount
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /account/password:
    put:
      operationId: setPassword
      description: Ends every session, and returns a new one.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordUpdateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /attendance/{slotId}/{date}:
    put:
      operationId: putAttendanceRecord
      description: Returns the record with the latest loggedAt, which is the stored
        one on a tie.
      parameters:
      - in: path
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: slotId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attendance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AttendanceRecordRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceRecord'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /auth/code/request:
    post:
      operationId: requestCode
      description: Emails a sign-in code, which replaces any earlier code for the
        address.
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
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /auth/code/verify:
    post:
      operationId: verifyCode
      description: Signs in, and creates the account if the address has none.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /auth/password:
    post:
      operationId: signInWithPassword
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Issues new tokens. The old refresh token stays valid, so a lost
        reply can be retried.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionRefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /batches/{batchId}/sections:
    get:
      operationId: listSections
      parameters:
      - in: path
        name: batchId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      tags:
      - batches
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SectionPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    post:
      operationId: createSection
      description: Creates the section with an empty timetable. The caller joins it
        as its maintainer.
      parameters:
      - in: path
        name: batchId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - batches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SectionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Section'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /colleges:
    get:
      operationId: listColleges
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      tags:
      - colleges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CollegePage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    post:
      operationId: createCollege
      tags:
      - colleges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CollegeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/College'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /colleges/{collegeId}/batches:
    get:
      operationId: listBatches
      parameters:
      - in: path
        name: collegeId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      tags:
      - colleges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BatchPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    post:
      operationId: createBatch
      parameters:
      - in: path
        name: collegeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - colleges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BatchRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Batch'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /devices/{deviceId}:
    put:
      operationId: registerDevice
      description: A device or a push token that another user registered moves to
        the caller.
      parameters:
      - in: path
        name: deviceId
        schema:
          type: string
        required: true
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    delete:
      operationId: unregisterDevice
      parameters:
      - in: path
        name: deviceId
        schema:
          type: string
        required: true
      tags:
      - devices
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /health/live:
    get:
      operationId: getLiveness
      description: Answers while the process runs. It also answers HEAD.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /health/ready:
    get:
      operationId: getReadiness
      description: Answers 503, naming the service, when PostgreSQL or Redis is unreachable.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /holidays:
    post:
      operationId: createHoliday
      description: A retry with the same id creates no second holiday.
      tags:
      - holidays
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HolidayRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Holiday'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /holidays/{holidayId}:
    delete:
      operationId: deleteHoliday
      parameters:
      - in: path
        name: holidayId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - holidays
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /holidays/{holidayId}/exemption:
    put:
      operationId: addHolidayExemption
      description: Exempts the caller's section from another section's batch holiday.
      parameters:
      - in: path
        name: holidayId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - holidays
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    delete:
      operationId: removeHolidayExemption
      parameters:
      - in: path
        name: holidayId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - holidays
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /membership:
    put:
      operationId: setMembership
      tags:
      - membership
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MembershipRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /scans:
    post:
      operationId: createScan
      tags:
      - scans
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ScanRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScanJob'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /scans/{scanId}:
    get:
      operationId: getScan
      parameters:
      - in: path
        name: scanId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scans
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScanJob'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    delete:
      operationId: cancelScan
      description: Deletes the job and its image.
      parameters:
      - in: path
        name: scanId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scans
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /scans/{scanId}/image:
    get:
      operationId: getScanImage
      description: 'Returns the image as it was recognised: upright, downscaled and
        without metadata.'
      parameters:
      - in: path
        name: scanId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scans
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /sections/{sectionId}/maintainers/{userId}:
    put:
      operationId: addMaintainer
      parameters:
      - in: path
        name: sectionId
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
      - sections
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    delete:
      operationId: removeMaintainer
      parameters:
      - in: path
        name: sectionId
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
      - sections
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /sections/{sectionId}/members:
    get:
      operationId: listMembers
      description: Lists the caller's own section, maintainers first.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 30
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      - in: path
        name: sectionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /sections/{sectionId}/timetable:
    get:
      operationId: getSectionTimetable
      description: Open to any signed-in user, as the preview before joining. 204
        when the version is not above `since`.
      parameters:
      - in: path
        name: sectionId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: integer
        description: The version that the client holds.
      tags:
      - sections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Timetable'
          description: ''
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /settings:
    patch:
      operationId: updateSettings
      description: Each field keeps the write with the latest loggedAt.
      tags:
      - settings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SettingsUpdateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Settings'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /subjects/{subjectId}/preference:
    patch:
      operationId: updateSubjectPreference
      description: Each field keeps the write with the latest loggedAt.
      parameters:
      - in: path
        name: subjectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - subjects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubjectPreferenceUpdateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SubjectPreference'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /sync:
    get:
      operationId: getSync
      description: Returns what changed since the cursor, or a snapshot when the cursor
        is absent or cannot be continued.
      parameters:
      - in: query
        name: since
        schema:
          type: string
        description: The cursor of the previous reply.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /timetables/{timetableId}:
    put:
      operationId: saveTimetable
      description: Upserts subjects and slots by id. Whatever is absent stays unchanged,
        and nothing is deleted.
      parameters:
      - in: path
        name: timetableId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timetables
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimetableEditRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Timetable'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /timetables/{timetableId}/day-overrides/{date}:
    put:
      operationId: putDayOverride
      parameters:
      - in: path
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: timetableId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timetables
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DayOverrideRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    delete:
      operationId: deleteDayOverride
      parameters:
      - in: path
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: timetableId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timetables
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /timetables/{timetableId}/enrollment:
    patch:
      operationId: updateEnrollment
      description: Each field keeps the write with the latest loggedAt.
      parameters:
      - in: path
        name: timetableId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timetables
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnrollmentUpdateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enrollment'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /timetables/{timetableId}/slot-overrides/{slotId}/{date}:
    put:
      operationId: putSlotOverride
      parameters:
      - in: path
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: slotId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: timetableId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timetables
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SlotOverrideRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    delete:
      operationId: deleteSlotOverride
      parameters:
      - in: path
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: slotId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: timetableId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timetables
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /timetables/{timetableId}/terms:
    post:
      operationId: startTerm
      description: Archives the timetable and returns its successor, which every member
        then follows.
      parameters:
      - in: path
        name: timetableId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timetables
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TermRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Timetable'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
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
          minLength: 1
        displayName:
          type: string
        hasPassword:
          type: boolean
        role:
          $ref: '#/components/schemas/Role'
        createdAt:
          type: string
          format: date-time
        section:
          oneOf:
          - $ref: '#/components/schemas/AccountSection'
          - type: 'null'
        timetableId:
          type:
          - string
          - 'null'
          format: uuid
          description: The timetable followed now.
        settings:
          $ref: '#/components/schemas/Settings'
        enrollments:
          type: array
          items:
            $ref: '#/components/schemas/Enrollment'
        subjectPreferences:
          type: array
          items:
            $ref: '#/components/schemas/SubjectPreference'
      required:
      - createdAt
      - displayName
      - email
      - enrollments
      - hasPassword
      - id
      - role
      - section
      - settings
      - subjectPreferences
      - timetableId
    AccountSection:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
        batchId:
          type: string
          format: uuid
        batchName:
          type: string
          minLength: 1
        collegeId:
          type: string
          format: uuid
        collegeName:
          type: string
          minLength: 1
        maintainerCount:
          type: integer
      required:
      - batchId
      - batchName
      - collegeId
      - collegeName
      - id
      - maintainerCount
      - name
    AccountUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - displayName
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          minLength: 1
          description: Technical text for developers.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
              minLength: 1
        attemptsLeft:
          type: integer
        retryAfterSeconds:
          type: integer
        existingId:
          type: string
          format: uuid
      required:
      - code
      - message
    AttendanceBaseline:
      type: object
      properties:
        attendedCount:
          type: integer
          maximum: 9999
          minimum: 0
        heldCount:
          type: integer
          maximum: 9999
          minimum: 0
        baselineDate:
          type: string
          format: date
      required:
      - attendedCount
      - baselineDate
      - heldCount
    AttendanceRecord:
      type: object
      properties:
        subjectId:
          type: string
          format: uuid
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        status:
          description: Null is a tombstone.
          oneOf:
          - $ref: '#/components/schemas/AttendanceStatus'
          - $ref: '#/components/schemas/NullEnum'
        loggedAt:
          type: string
          format: date-time
        slotId:
          type: string
          format: uuid
        date:
          type: string
          format: date
      required:
      - date
      - end
      - loggedAt
      - slotId
      - start
      - status
      - subjectId
    AttendanceRecordRequest:
      type: object
      properties:
        subjectId:
          type: string
          format: uuid
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        status:
          description: Null is a tombstone.
          oneOf:
          - $ref: '#/components/schemas/AttendanceStatus'
          - $ref: '#/components/schemas/NullEnum'
        loggedAt:
          type: string
          format: date-time
      required:
      - end
      - loggedAt
      - start
      - status
      - subjectId
    AttendanceStatus:
      enum:
      - present
      - absent
      - cancelled
      type: string
    Batch:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
        memberCount:
          type: integer
      required:
      - id
      - memberCount
      - name
    BatchPage:
      type: object
      properties:
        count:
          type: integer
        results:
          type: array
          items:
            $ref: '#/components/schemas/Batch'
      required:
      - count
      - results
    BatchRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - name
    BoundingBox:
      type: object
      description: Fractions, from 0 to 1, of the uploaded image after EXIF rotation.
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
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    CodeVerificationRequest:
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
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    College:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
        memberCount:
          type: integer
      required:
      - id
      - memberCount
      - name
    CollegePage:
      type: object
      properties:
        count:
          type: integer
        results:
          type: array
          items:
            $ref: '#/components/schemas/College'
      required:
      - count
      - results
    CollegeRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - name
    DayOverride:
      type: object
      properties:
        date:
          type: string
          format: date
        weekday:
          type: integer
          maximum: 7
          minimum: 1
          description: Monday is 1.
      required:
      - date
      - weekday
    DayOverrideRequest:
      type: object
      properties:
        weekday:
          type: integer
          maximum: 7
          minimum: 1
          description: Monday is 1.
      required:
      - weekday
    DevicePlatform:
      enum:
      - ios
      - android
      type: string
    DeviceRequest:
      type: object
      properties:
        pushToken:
          type: string
          minLength: 1
          maxLength: 512
        platform:
          $ref: '#/components/schemas/DevicePlatform'
      required:
      - platform
      - pushToken
    Enrollment:
      type: object
      properties:
        timetableId:
          type: string
          format: uuid
        label:
          type:
          - string
          - 'null'
          minLength: 1
        followedFrom:
          type: string
          format: date
        groups:
          type:
          - array
          - 'null'
          items:
            type: string
            minLength: 1
            maxLength: 60
          description: Null until the user chooses.
        loggedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - followedFrom
      - groups
      - label
      - loggedAt
      - timetableId
    EnrollmentUpdateRequest:
      type: object
      properties:
        loggedAt:
          type: string
          format: date-time
        groups:
          type:
          - array
          - 'null'
          items:
            type: string
            minLength: 1
            maxLength: 60
          maxItems: 300
      required:
      - loggedAt
    ErrorCode:
      enum:
      - invalid_input
      - not_authenticated
      - invalid_credentials
      - invalid_code
      - code_expired
      - too_many_attempts
      - rate_limited
      - forbidden
      - not_found
      - version_conflict
      - name_exists
      - successor_required
      - last_maintainer
      - future_date
      - holiday_in_past
      - holiday_too_long
      - too_many_slots
      - too_many_subjects
      - daily_limit_reached
      - scan_limit_reached
      - invalid_image
      - image_too_large
      - body_too_large
      - weak_password
      - service_unavailable
      - server_error
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
          minLength: 1
      required:
      - status
    Holiday:
      type: object
      properties:
        id:
          type: string
          format: uuid
        scope:
          $ref: '#/components/schemas/HolidayScope'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
        name:
          type: string
          minLength: 1
          maxLength: 60
        announcedByName:
          type:
          - string
          - 'null'
          minLength: 1
        announcingSectionId:
          type:
          - string
          - 'null'
          format: uuid
        announcingSectionName:
          type:
          - string
          - 'null'
          minLength: 1
        isExempt:
          type: boolean
          description: Whether the timetable's own section is exempt.
      required:
      - announcedByName
      - announcingSectionId
      - announcingSectionName
      - endDate
      - id
      - isExempt
      - name
      - scope
      - startDate
    HolidayRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        scope:
          $ref: '#/components/schemas/HolidayScope'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
        name:
          type: string
          minLength: 1
          maxLength: 60
        localDate:
          type: string
          format: date
          description: Today's date on the device.
      required:
      - endDate
      - id
      - localDate
      - name
      - scope
      - startDate
    HolidayScope:
      enum:
      - section
      - batch
      - user
      type: string
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        isMaintainer:
          type: boolean
      required:
      - displayName
      - id
      - isMaintainer
    MemberPage:
      type: object
      properties:
        count:
          type: integer
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
      required:
      - count
      - results
    MembershipRequest:
      type: object
      properties:
        localDate:
          type: string
          format: date
          description: Today's date on the device.
        successorId:
          type:
          - string
          - 'null'
          format: uuid
          description: The member who succeeds the caller as the last maintainer.
        sectionId:
          type:
          - string
          - 'null'
          format: uuid
          description: Null follows the personal timetable.
      required:
      - localDate
      - sectionId
    NullEnum:
      type: 'null'
    OwnerType:
      enum:
      - section
      - user
      type: string
    PasswordSignInRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
      - password
    PasswordUpdateRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - password
    Role:
      enum:
      - student
      - maintainer
      type: string
    ScanError:
      enum:
      - unreadable
      - timeout
      - internal
      type: string
    ScanJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        target:
          $ref: '#/components/schemas/OwnerType'
        status:
          $ref: '#/components/schemas/ScanStatus'
        resultJson:
          oneOf:
          - $ref: '#/components/schemas/ScanResult'
          - type: 'null'
        error:
          oneOf:
          - $ref: '#/components/schemas/ScanError'
          - $ref: '#/components/schemas/NullEnum'
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - error
      - id
      - resultJson
      - status
      - target
    ScanRequest:
      type: object
      properties:
        image:
          type: string
          format: binary
          description: A JPEG, PNG or WebP image.
        target:
          $ref: '#/components/schemas/OwnerType'
      required:
      - image
      - target
    ScanResult:
      type: object
      properties:
        slots:
          type: array
          items:
            $ref: '#/components/schemas/ScannedSlot'
      required:
      - slots
    ScanStatus:
      enum:
      - uploading
      - analysing
      - review
      - saved
      - failed
      type: string
    ScannedSlot:
      type: object
      properties:
        weekday:
          type: integer
          maximum: 7
          minimum: 1
          description: Monday is 1.
        start:
          type:
          - string
          - 'null'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type:
          - string
          - 'null'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        period:
          type:
          - integer
          - 'null'
        subject:
          type: string
        code:
          type:
          - string
          - 'null'
        room:
          type:
          - string
          - 'null'
        teacher:
          type:
          - string
          - 'null'
        group:
          type:
          - string
          - 'null'
        needsReview:
          type: boolean
        boundingBox:
          $ref: '#/components/schemas/BoundingBox'
      required:
      - boundingBox
      - code
      - end
      - group
      - needsReview
      - period
      - room
      - start
      - subject
      - teacher
      - weekday
    Section:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
        memberCount:
          type: integer
      required:
      - id
      - memberCount
      - name
    SectionPage:
      type: object
      properties:
        count:
          type: integer
        results:
          type: array
          items:
            $ref: '#/components/schemas/Section'
      required:
      - count
      - results
    SectionRequest:
      type: object
      properties:
        localDate:
          type: string
          format: date
          description: Today's date on the device.
        successorId:
          type:
          - string
          - 'null'
          format: uuid
          description: The member who succeeds the caller as the last maintainer.
        name:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - localDate
      - name
    Session:
      type: object
      properties:
        accessToken:
          type: string
          minLength: 1
        refreshToken:
          type: string
          minLength: 1
        userId:
          type: string
          format: uuid
        isNewAccount:
          type: boolean
      required:
      - accessToken
      - isNewAccount
      - refreshToken
      - userId
    SessionRefreshRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    Settings:
      type: object
      properties:
        goalPercent:
          type: integer
          maximum: 100
          minimum: 1
        theme:
          $ref: '#/components/schemas/ThemePreference'
        remindersOn:
          type: boolean
        defaultLeadMin:
          type: integer
          maximum: 120
          minimum: 0
        classEndPromptOn:
          type: boolean
        loggedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - classEndPromptOn
      - defaultLeadMin
      - goalPercent
      - loggedAt
      - remindersOn
      - theme
    SettingsUpdateRequest:
      type: object
      properties:
        loggedAt:
          type: string
          format: date-time
        goalPercent:
          type: integer
          maximum: 100
          minimum: 1
        theme:
          $ref: '#/components/schemas/ThemePreference'
        remindersOn:
          type: boolean
        defaultLeadMin:
          type: integer
          maximum: 120
          minimum: 0
        classEndPromptOn:
          type: boolean
      required:
      - loggedAt
    Slot:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectId:
          type: string
          format: uuid
        weekday:
          type: integer
          maximum: 7
          minimum: 1
          description: Monday is 1.
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        room:
          type:
          - string
          - 'null'
          maxLength: 60
        teacher:
          type:
          - string
          - 'null'
          maxLength: 60
        group:
          type:
          - string
          - 'null'
          maxLength: 60
        validFrom:
          type:
          - string
          - 'null'
          format: date
          description: Inclusive.
        validUntil:
          type:
          - string
          - 'null'
          format: date
          description: Exclusive. It may equal validFrom.
        weekParity:
          $ref: '#/components/schemas/WeekParity'
        isExtra:
          type: boolean
          description: An extra class is valid on one date.
      required:
      - end
      - group
      - id
      - isExtra
      - room
      - start
      - subjectId
      - teacher
      - validFrom
      - validUntil
      - weekParity
      - weekday
    SlotOverride:
      type: object
      properties:
        slotId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        isCancelled:
          type: boolean
        start:
          type:
          - string
          - 'null'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type:
          - string
          - 'null'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        room:
          type:
          - string
          - 'null'
          maxLength: 60
      required:
      - date
      - end
      - isCancelled
      - room
      - slotId
      - start
    SlotOverrideRequest:
      type: object
      properties:
        isCancelled:
          type: boolean
        start:
          type:
          - string
          - 'null'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type:
          - string
          - 'null'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        room:
          type:
          - string
          - 'null'
          maxLength: 60
      required:
      - isCancelled
    Subject:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 60
        code:
          type:
          - string
          - 'null'
          maxLength: 60
        colour:
          $ref: '#/components/schemas/SubjectColour'
        mergedIntoId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - code
      - colour
      - id
      - mergedIntoId
      - name
    SubjectColour:
      enum:
      - green
      - blue
      - orange
      - violet
      - pink
      - teal
      - amber
      - indigo
      - red
      - slate
      type: string
    SubjectPreference:
      type: object
      properties:
        subjectId:
          type: string
          format: uuid
        leadMin:
          type:
          - integer
          - 'null'
          maximum: 120
          minimum: 0
        isMuted:
          type: boolean
        isHidden:
          type: boolean
        baseline:
          oneOf:
          - $ref: '#/components/schemas/AttendanceBaseline'
          - type: 'null'
        loggedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - baseline
      - isHidden
      - isMuted
      - leadMin
      - loggedAt
      - subjectId
    SubjectPreferenceUpdateRequest:
      type: object
      properties:
        loggedAt:
          type: string
          format: date-time
        leadMin:
          type:
          - integer
          - 'null'
          maximum: 120
          minimum: 0
        isMuted:
          type: boolean
        isHidden:
          type: boolean
        baseline:
          oneOf:
          - $ref: '#/components/schemas/AttendanceBaseline'
          - type: 'null'
      required:
      - loggedAt
    SyncResult:
      type: object
      properties:
        cursor:
          type: string
          minLength: 1
        isSnapshot:
          type: boolean
          description: Whether this reply replaces everything that the client holds.
        account:
          oneOf:
          - $ref: '#/components/schemas/Account'
          - type: 'null'
          description: Null when unchanged.
        timetables:
          type:
          - array
          - 'null'
          items:
            $ref: '#/components/schemas/Timetable'
          description: Null when unchanged.
        records:
          type: array
          items:
            $ref: '#/components/schemas/AttendanceRecord'
      required:
      - account
      - cursor
      - isSnapshot
      - records
      - timetables
    TermRequest:
      type: object
      properties:
        baseVersion:
          type: integer
        localDate:
          type: string
          format: date
          description: Today's date on the device.
        termStart:
          type: string
          format: date
        termEnd:
          type:
          - string
          - 'null'
          format: date
        copiesClasses:
          type: boolean
      required:
      - baseVersion
      - copiesClasses
      - localDate
      - termStart
    ThemePreference:
      enum:
      - system
      - light
      - dark
      type: string
    Timetable:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerType:
          $ref: '#/components/schemas/OwnerType'
        ownerId:
          type: string
          format: uuid
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        termStart:
          type:
          - string
          - 'null'
          format: date
        termEnd:
          type:
          - string
          - 'null'
          format: date
        archivedOn:
          type:
          - string
          - 'null'
          format: date
        subjects:
          type: array
          items:
            $ref: '#/components/schemas/Subject'
        slots:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
        slotOverrides:
          type: array
          items:
            $ref: '#/components/schemas/SlotOverride'
        dayOverrides:
          type: array
          items:
            $ref: '#/components/schemas/DayOverride'
        holidays:
          type: array
          items:
            $ref: '#/components/schemas/Holiday'
      required:
      - archivedOn
      - dayOverrides
      - holidays
      - id
      - ownerId
      - ownerType
      - slotOverrides
      - slots
      - subjects
      - termEnd
      - termStart
      - updatedAt
      - version
    TimetableEditRequest:
      type: object
      properties:
        baseVersion:
          type:
          - integer
          - 'null'
          description: Null skips the conflict check, and is allowed for personal
            timetables only.
        termStart:
          type:
          - string
          - 'null'
          format: date
        termEnd:
          type:
          - string
          - 'null'
          format: date
        subjects:
          type: array
          items:
            $ref: '#/components/schemas/Subject'
        slots:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
        scanId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - baseVersion
      - slots
      - subjects
    WeekParity:
      enum:
      - every
      - odd
      - even
      type: string
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
