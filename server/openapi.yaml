openapi: 3.0.3
info:
  title: Panebook API
  version: 1.0.0
paths:
  /auth/code:
    post:
      operationId: auth_code_create
      description: Mails a sign-in code. The answer is the same for known and unknown
        emails.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/memberships:
    post:
      operationId: auth_memberships_create
      description: Accepts invitations that arrived after sign-in, and lists the active
        memberships.
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MembershipList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/revoke-tokens:
    post:
      operationId: auth_revoke_tokens_create
      description: Signs the user out on every device.
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/verify:
    post:
      operationId: auth_verify_create
      description: Exchanges a sign-in code for a token, and accepts the email's invitations.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerification'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /breakages:
    post:
      operationId: breakages_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - breakages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Breakage'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Movement'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /companies:
    post:
      operationId: companies_create
      description: Creates a company with its first warehouse and the user as its
        owner.
      tags:
      - companies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompanyCreate'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompanySetup'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /companies/{id}:
    patch:
      operationId: companies_partial_update
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - companies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCompanyUpdate'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /contacts:
    get:
      operationId: contacts_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: archived
        schema:
          type: boolean
      - in: query
        name: before
        schema:
          type: string
          format: date-time
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: kind
        schema:
          type: string
          x-spec-enum-id: b1686a5c2d16ebb5
          enum:
          - customer
          - supplier
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - contacts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedContactList'
          description: ''
    post:
      operationId: contacts_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactCreate'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /contacts/{id}:
    get:
      operationId: contacts_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: contacts_partial_update
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedContactUpdate'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: contacts_destroy
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: clientId
        schema:
          type: string
          format: uuid
        description: A repeated clientId returns the first response.
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /contacts/{id}/last-prices:
    get:
      operationId: contacts_last_prices_retrieve
      description: Lists each product's price on the contact's latest confirmed or
        completed order.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LastPriceList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /contacts/{id}/statement:
    get:
      operationId: contacts_statement_retrieve
      description: Lists what changed the contact's balance, oldest first, with a
        running balance.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - contacts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Statement'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /conversions:
    post:
      operationId: conversions_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - conversions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Conversion'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MovementBatch'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /counter-sales:
    post:
      operationId: counter_sales_create
      description: Confirms, ships and pays a sale, all or nothing.
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - counter-sales
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CounterSale'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /exports:
    post:
      operationId: exports_create
      description: Starts a job that writes a file. Poll the export until its status
        changes.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - exports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExportCreate'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /exports/{id}:
    get:
      operationId: exports_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Export'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /exports/{id}/file:
    get:
      operationId: exports_file_retrieve
      description: Only the export's author can download its file, for one hour.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /finance-entries:
    get:
      operationId: finance_entries_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: before
        schema:
          type: string
          format: date-time
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - in: query
        name: orderId
        schema:
          type: string
          format: uuid
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      - in: query
        name: type
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: 3c16d7e82f9f7f86
            enum:
            - expense
            - income
            - payment
            - receipt
            - refund
        explode: true
        style: form
      tags:
      - finance-entries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFinanceEntryList'
          description: ''
    post:
      operationId: finance_entries_create
      description: A receipt or payment settles orderId, or orderIds, or all that
        the contact owes.
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - finance-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FinanceEntryCreate'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceEntry'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /finance-entries/{id}/void:
    post:
      operationId: finance_entries_void_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Void'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceEntry'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /finance-entries/totals:
    get:
      operationId: finance_entries_totals_retrieve
      description: Sums the matching entries that are not void.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: before
        schema:
          type: string
          format: date-time
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - in: query
        name: orderId
        schema:
          type: string
          format: uuid
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      - in: query
        name: type
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: 3c16d7e82f9f7f86
            enum:
            - expense
            - income
            - payment
            - receipt
            - refund
        explode: true
        style: form
      tags:
      - finance-entries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashFlow'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /fulfillments/{id}/reverse:
    post:
      operationId: fulfillments_reverse_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fulfillments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Reversal'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: health_retrieve
      description: Answers while the process serves requests. Devices use it as their
        reachability probe.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
  /imports:
    post:
      operationId: imports_create
      description: Starts a job that checks the file and changes no record. Poll while
        it is processing.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportCreate'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /imports/{id}:
    get:
      operationId: imports_retrieve
      description: Only the import's author can read it, for 24 hours.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: imports_partial_update
      description: Sets options and checks the rows again, against the current records.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedImportOptions'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /imports/{id}/commit:
    post:
      operationId: imports_commit_create
      description: Saves all rows or none. After 409 import_stale, a PATCH renews
        the review.
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Write'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /members:
    get:
      operationId: members_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: before
        schema:
          type: string
          format: date-time
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - members
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberList'
          description: ''
  /members/{id}:
    patch:
      operationId: members_partial_update
      description: Any member can change their own name. Every other change needs
        an owner.
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberUpdate'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /members/invite:
    post:
      operationId: members_invite_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Invitation'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /movements:
    get:
      operationId: movements_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: before
        schema:
          type: string
          format: date-time
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: productId
        schema:
          type: string
          format: uuid
      - in: query
        name: sourceType
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: 7e507ed05dd9a82f
            enum:
            - breakage
            - conversion
            - count
            - opening
            - purchase
            - purchase_return
            - revaluation
            - sale
            - sale_return
            - scan
            - transfer
        explode: true
        style: form
      - in: query
        name: type
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: b105de8590397a73
            enum:
            - adjust
            - in
            - out
            - transfer_in
            - transfer_out
        explode: true
        style: form
      - in: query
        name: warehouseId
        schema:
          type: string
          format: uuid
      tags:
      - movements
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMovementList'
          description: ''
    post:
      operationId: movements_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - movements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Scan'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Movement'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /movements/{id}/reverse:
    post:
      operationId: movements_reverse_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - movements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Reversal'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Movement'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orders:
    get:
      operationId: orders_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: before
        schema:
          type: string
          format: date-time
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: financeEntryId
        schema:
          type: string
          format: uuid
      - in: query
        name: kind
        schema:
          type: string
          x-spec-enum-id: c7e7034eacb16da4
          enum:
          - purchase
          - sale
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: productId
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 3c8557f5d6cda5b1
          enum:
          - cancelled
          - completed
          - confirmed
          - draft
      tags:
      - orders
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrderList'
          description: ''
    post:
      operationId: orders_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderCreate'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orders/{id}:
    get:
      operationId: orders_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: orders_partial_update
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOrderUpdate'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: orders_destroy
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: clientId
        schema:
          type: string
          format: uuid
        description: A repeated clientId returns the first response.
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orders/{id}/allocations:
    post:
      operationId: orders_allocations_create
      description: Pays the order from its contact's availableCredit.
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Allocation'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orders/{id}/cancel:
    post:
      operationId: orders_cancel_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderAction'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orders/{id}/close:
    post:
      operationId: orders_close_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderAction'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orders/{id}/confirm:
    post:
      operationId: orders_confirm_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderAction'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orders/{id}/counter-sale:
    post:
      operationId: orders_counter_sale_create
      description: Updates, confirms, ships and pays a draft sale, all or nothing.
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DraftCounterSale'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orders/{id}/fulfillments:
    post:
      operationId: orders_fulfillments_create
      description: Ships a sale or receives a purchase. The fulfillment is an item
        of the order's events.
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Fulfillment'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orders/{id}/price-adjustments:
    post:
      operationId: orders_price_adjustments_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PriceAdjustment'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orders/{id}/returns:
    post:
      operationId: orders_returns_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Return'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /products:
    get:
      operationId: products_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: archived
        schema:
          type: boolean
      - in: query
        name: before
        schema:
          type: string
          format: date-time
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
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
    post:
      operationId: products_create
      description: Any role can create a product. Fields that the role cannot see
        are ignored.
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - products
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProductCreate'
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
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /products/{id}:
    get:
      operationId: products_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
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
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: products_partial_update
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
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
              $ref: '#/components/schemas/PatchedProductUpdate'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: products_destroy
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: clientId
        schema:
          type: string
          format: uuid
        description: A repeated clientId returns the first response.
        required: true
      - in: path
        name: id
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
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports/gross-profit:
    get:
      operationId: reports_gross_profit_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: groupBy
        schema:
          enum:
          - day
          - week
          - month
          - product
          - customer
          type: string
          x-spec-enum-id: 07995ea51bbaae39
          default: day
          minLength: 1
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GrossProfitReport'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports/losses:
    get:
      operationId: reports_losses_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: groupBy
        schema:
          enum:
          - day
          - week
          - month
          - product
          - reason
          type: string
          x-spec-enum-id: 9532c5c9e0d4d2bf
          default: product
          minLength: 1
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AmountReport'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports/profit-summary:
    get:
      operationId: reports_profit_summary_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfitSummary'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports/purchases:
    get:
      operationId: reports_purchases_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: groupBy
        schema:
          enum:
          - day
          - week
          - month
          - product
          - supplier
          type: string
          x-spec-enum-id: 92a307887a317a0b
          default: day
          minLength: 1
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AmountReport'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports/receivables-aging:
    get:
      operationId: reports_receivables_aging_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgingReport'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports/sales:
    get:
      operationId: reports_sales_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: groupBy
        schema:
          enum:
          - day
          - week
          - month
          - product
          - customer
          - employee
          type: string
          x-spec-enum-id: 914412dd728a2a98
          default: day
          minLength: 1
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AmountReport'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports/stock-value:
    get:
      operationId: reports_stock_value_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: The default is the current stock value.
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockValueReport'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /revaluations:
    post:
      operationId: revaluations_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - revaluations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Revaluation'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Movement'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /stock-counts:
    post:
      operationId: stock_counts_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - stock-counts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StockCount'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockCountResult'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync:
    get:
      operationId: sync_retrieve
      description: Returns the records changed after since, or a snapshot that replaces
        the cache.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: pendingClientId
        schema:
          type: string
          format: uuid
        description: The clientId of a write that was sent without an answer.
      - in: query
        name: since
        schema:
          type: string
          format: date-time
        description: A cursor from an earlier sync.
      tags:
      - sync
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Sync'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /transfers:
    post:
      operationId: transfers_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - transfers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Transfer'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MovementBatch'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /warehouses:
    get:
      operationId: warehouses_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: before
        schema:
          type: string
          format: date-time
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - warehouses
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWarehouseList'
          description: ''
    post:
      operationId: warehouses_create
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      tags:
      - warehouses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WarehouseCreate'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Warehouse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /warehouses/{id}:
    get:
      operationId: warehouses_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - warehouses
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Warehouse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: warehouses_partial_update
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - warehouses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWarehouseUpdate'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Warehouse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: warehouses_destroy
      parameters:
      - in: header
        name: X-Attempt-Id
        schema:
          type: string
          format: uuid
        description: A refused attempt stays refused. To try again, send a new id.
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        description: Optional for a user with one membership.
      - in: query
        name: clientId
        schema:
          type: string
          format: uuid
        description: A repeated clientId returns the first response.
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - warehouses
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Warehouse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    AgingFigures:
      type: object
      properties:
        amount:
          type: string
          format: decimal
        days0To30:
          type: string
          format: decimal
        days31To60:
          type: string
          format: decimal
        days61To90:
          type: string
          format: decimal
        daysOver90:
          type: string
          format: decimal
      required:
      - amount
      - days0To30
      - days31To60
      - days61To90
      - daysOver90
    AgingReport:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/AgingRow'
        totals:
          $ref: '#/components/schemas/AgingFigures'
      required:
      - rows
      - totals
    AgingRow:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
        amount:
          type: string
          format: decimal
        days0To30:
          type: string
          format: decimal
        days31To60:
          type: string
          format: decimal
        days61To90:
          type: string
          format: decimal
        daysOver90:
          type: string
          format: decimal
      required:
      - amount
      - days0To30
      - days31To60
      - days61To90
      - daysOver90
      - key
      - label
    Allocation:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        note:
          type: string
          nullable: true
          maxLength: 2000
        amount:
          type: string
          format: decimal
      required:
      - amount
      - clientId
    AmountFigures:
      type: object
      properties:
        amount:
          type: string
          format: decimal
      required:
      - amount
    AmountReport:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/AmountRow'
        totals:
          $ref: '#/components/schemas/AmountFigures'
        previousRange:
          $ref: '#/components/schemas/PreviousRange'
        previousTotals:
          $ref: '#/components/schemas/AmountFigures'
      required:
      - previousRange
      - previousTotals
      - rows
      - totals
    AmountRow:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
        startDate:
          type: string
          format: date
          description: On a period row.
        endDate:
          type: string
          format: date
          description: On a period row.
        sku:
          type: string
          description: On a product row.
        qty:
          type: string
          format: decimal
          description: On a product row; net of corrections.
        unit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
          description: On a product row.
        amount:
          type: string
          format: decimal
      required:
      - amount
      - key
      - label
    Breakage:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        date:
          type: string
          format: date
        syncCursor:
          type: string
          format: date-time
          nullable: true
        note:
          type: string
          nullable: true
          maxLength: 2000
        id:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
        warehouseId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
        reason:
          enum:
          - in_transit
          - handling
          - cutting
          - other
          type: string
          x-spec-enum-id: 4e6934cd9844a4f3
      required:
      - clientId
      - productId
      - qty
      - reason
      - warehouseId
    CashFlow:
      type: object
      properties:
        inAmount:
          type: string
          format: decimal
        outAmount:
          type: string
          format: decimal
      required:
      - inAmount
      - outAmount
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    CodeVerification:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    Company:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        currency:
          type: string
          maxLength: 3
        timeZone:
          type: string
        address:
          type: string
          nullable: true
        phone:
          type: string
          nullable: true
        minBillableAreaM2:
          type: string
          format: decimal
          pattern: ^-?\d{0,17}(?:\.\d{0,3})?$
        staffDiscountLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        createdAt:
          type: string
          format: date-time
      required:
      - address
      - createdAt
      - currency
      - id
      - minBillableAreaM2
      - name
      - phone
      - timeZone
    CompanyCreate:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        currency:
          type: string
          pattern: ^[A-Z]{3}$
        timeZone:
          type: string
          maxLength: 200
        address:
          type: string
          nullable: true
          maxLength: 2000
        phone:
          type: string
          nullable: true
          maxLength: 200
        minBillableAreaM2:
          type: string
          format: decimal
        staffDiscountLimit:
          type: string
          format: decimal
        warehouseName:
          type: string
          maxLength: 200
        memberName:
          type: string
          maxLength: 200
      required:
      - clientId
      - name
      - warehouseName
    CompanySetup:
      type: object
      properties:
        company:
          $ref: '#/components/schemas/Company'
        warehouse:
          $ref: '#/components/schemas/Warehouse'
        member:
          $ref: '#/components/schemas/Membership'
      required:
      - company
      - member
      - warehouse
    Contact:
      type: object
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
        kind:
          enum:
          - customer
          - supplier
          type: string
          x-spec-enum-id: b1686a5c2d16ebb5
        name:
          type: string
        person:
          type: string
          nullable: true
        phone:
          type: string
          nullable: true
        address:
          type: string
          nullable: true
        note:
          type: string
          nullable: true
        showsPricesOnDeliveryNote:
          type: boolean
        openingBalance:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        openingDiscountAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        openingOutstandingAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        balance:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        availableCredit:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        archived:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - address
      - archived
      - companyId
      - createdAt
      - id
      - kind
      - name
      - note
      - person
      - phone
      - showsPricesOnDeliveryNote
      - updatedAt
    ContactCreate:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 200
        person:
          type: string
          nullable: true
          maxLength: 200
        phone:
          type: string
          nullable: true
          maxLength: 200
        address:
          type: string
          nullable: true
          maxLength: 2000
        note:
          type: string
          nullable: true
          maxLength: 2000
        showsPricesOnDeliveryNote:
          type: boolean
        openingBalance:
          type: string
          format: decimal
        kind:
          enum:
          - customer
          - supplier
          type: string
          x-spec-enum-id: 66c39ef907da90f5
      required:
      - clientId
      - kind
      - name
    Conversion:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        date:
          type: string
          format: date
        syncCursor:
          type: string
          format: date-time
          nullable: true
        note:
          type: string
          nullable: true
          maxLength: 2000
        id:
          type: string
          format: uuid
          description: The sourceId of the movements.
        fromProductId:
          type: string
          format: uuid
        toProductId:
          type: string
          format: uuid
        warehouseId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
      required:
      - clientId
      - fromProductId
      - qty
      - toProductId
      - warehouseId
    CounterReceipt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        method:
          type: string
          maxLength: 200
        discountAmount:
          type: string
          format: decimal
      required:
      - method
    CounterSale:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        warehouseId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        note:
          type: string
          nullable: true
          maxLength: 2000
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLineInput'
        fulfillmentId:
          type: string
          format: uuid
        syncCursor:
          type: string
          format: date-time
          nullable: true
        receipt:
          $ref: '#/components/schemas/CounterReceipt'
      required:
      - clientId
      - contactId
      - lines
      - receipt
      - warehouseId
    DailyTotal:
      type: object
      properties:
        date:
          type: string
          format: date
        salesAmount:
          type: string
          format: decimal
        purchasesAmount:
          type: string
          format: decimal
      required:
      - date
    DeletedRecord:
      type: object
      properties:
        type:
          enum:
          - warehouse
          - product
          - contact
          - order
          type: string
          x-spec-enum-id: 464275b4354e15ae
        id:
          type: string
          format: uuid
      required:
      - id
      - type
    DraftCounterSale:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        contactId:
          type: string
          format: uuid
        warehouseId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        note:
          type: string
          nullable: true
          maxLength: 2000
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLineInput'
        fulfillmentId:
          type: string
          format: uuid
        syncCursor:
          type: string
          format: date-time
          nullable: true
        receipt:
          $ref: '#/components/schemas/CounterReceipt'
      required:
      - clientId
      - contactId
      - lines
      - receipt
      - warehouseId
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        details:
          type: object
          additionalProperties: {}
      required:
      - code
      - message
    Export:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        status:
          enum:
          - processing
          - ready
          - failed
          type: string
          x-spec-enum-id: d38f72457ef869fc
        fileName:
          type: string
          nullable: true
        mimeType:
          type: string
          nullable: true
        errorMessage:
          type: string
          nullable: true
      required:
      - errorMessage
      - fileName
      - id
      - mimeType
      - status
      - type
    ExportCreate:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        type:
          enum:
          - workbook
          - import_template
          - sales
          - purchases
          - stock_value
          - gross_profit
          - losses
          - profit_summary
          - receivables_aging
          - order
          - delivery_note
          - statement
          - labels
          type: string
          x-spec-enum-id: 77caf7802f8b809f
        parameters:
          type: object
          additionalProperties: {}
          description: 'A report takes the query of its endpoint. order: {orderId}.
            delivery_note: {fulfillmentId, hidesPrices?}. statement: {contactId, startDate,
            endDate}. labels: {format: a4 or 60x40, lines: [{productId, copyCount}]}.'
        language:
          enum:
          - en
          - zh
          type: string
          x-spec-enum-id: b4ec45697744909d
          description: The default is Accept-Language.
      required:
      - clientId
      - type
    FinanceEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
        type:
          enum:
          - receipt
          - payment
          - income
          - expense
          - refund
          type: string
          x-spec-enum-id: 3c16d7e82f9f7f86
        direction:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: c71440dfeca08948
        contactId:
          type: string
          format: uuid
          nullable: true
        orderId:
          type: string
          format: uuid
          nullable: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        discountAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        isPrepayment:
          type: boolean
        method:
          type: string
        date:
          type: string
          format: date
        note:
          type: string
          nullable: true
        memberId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        isVoid:
          type: boolean
        voidedAt:
          type: string
          format: date-time
          nullable: true
        voidedById:
          type: string
          format: uuid
          nullable: true
        voidNote:
          type: string
          nullable: true
      required:
      - amount
      - companyId
      - contactId
      - createdAt
      - date
      - direction
      - discountAmount
      - id
      - isPrepayment
      - isVoid
      - memberId
      - method
      - note
      - orderId
      - type
      - voidNote
      - voidedAt
      - voidedById
    FinanceEntryCreate:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        id:
          type: string
          format: uuid
        type:
          enum:
          - receipt
          - payment
          - income
          - expense
          - refund
          type: string
          x-spec-enum-id: 98ef26231763b95c
        amount:
          type: string
          format: decimal
        discountAmount:
          type: string
          format: decimal
        method:
          type: string
          maxLength: 200
        date:
          type: string
          format: date
        contactId:
          type: string
          format: uuid
          nullable: true
        orderId:
          type: string
          format: uuid
          nullable: true
        orderIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        isPrepayment:
          type: boolean
        settlesDebts:
          type: boolean
          description: 'With isPrepayment: the entry settles debts, and only its excess
            is credit.'
        note:
          type: string
          nullable: true
          maxLength: 2000
      required:
      - amount
      - clientId
      - method
      - type
    Fulfillment:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        date:
          type: string
          format: date
        syncCursor:
          type: string
          format: date-time
          nullable: true
        note:
          type: string
          nullable: true
          maxLength: 2000
        id:
          type: string
          format: uuid
        warehouseId:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/FulfillmentLine'
      required:
      - clientId
      - lines
    FulfillmentLine:
      type: object
      properties:
        lineId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
        pieceCount:
          type: integer
          maximum: 1000000
          minimum: 1
          nullable: true
          description: Replaces qty on a cut-size line.
      required:
      - lineId
    GrossProfitFigures:
      type: object
      properties:
        revenue:
          type: string
          format: decimal
        cost:
          type: string
          format: decimal
        grossProfit:
          type: string
          format: decimal
        marginPercent:
          type: string
          format: decimal
          nullable: true
          description: Null unless revenue is positive.
      required:
      - cost
      - grossProfit
      - marginPercent
      - revenue
    GrossProfitReport:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/GrossProfitRow'
        totals:
          $ref: '#/components/schemas/GrossProfitFigures'
        previousRange:
          $ref: '#/components/schemas/PreviousRange'
        previousTotals:
          $ref: '#/components/schemas/GrossProfitFigures'
      required:
      - previousRange
      - previousTotals
      - rows
      - totals
    GrossProfitRow:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
        startDate:
          type: string
          format: date
          description: On a period row.
        endDate:
          type: string
          format: date
          description: On a period row.
        sku:
          type: string
          description: On a product row.
        qty:
          type: string
          format: decimal
          description: On a product row; net of corrections.
        unit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
          description: On a product row.
        revenue:
          type: string
          format: decimal
        cost:
          type: string
          format: decimal
        grossProfit:
          type: string
          format: decimal
        marginPercent:
          type: string
          format: decimal
          nullable: true
          description: Null unless revenue is positive.
      required:
      - cost
      - grossProfit
      - key
      - label
      - marginPercent
      - revenue
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Import:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - products
          - customers
          - suppliers
          type: string
          x-spec-enum-id: b66b24966ccf0ec6
        status:
          enum:
          - processing
          - ready
          - failed
          - completed
          type: string
          x-spec-enum-id: 25cd6f24321c2226
        fileName:
          type: string
        warehouseId:
          type: string
          format: uuid
        includesOpeningStock:
          type: boolean
        sheetName:
          type: string
          nullable: true
        ignoredSheetNames:
          type: array
          items:
            type: string
        skippedRowNumbers:
          type: array
          items:
            type: integer
          description: Totals, footnotes and repeated headers.
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        rowCount:
          type: integer
        rowCounts:
          $ref: '#/components/schemas/ImportRowCounts'
        previewRows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
          description: The first 200 rows of each outcome.
        prices:
          type: array
          items:
            $ref: '#/components/schemas/ImportPrice'
        openingStock:
          $ref: '#/components/schemas/ImportOpeningStock'
        openingBalanceTotal:
          type: string
          format: decimal
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ImportError'
          description: The first 200.
      required:
      - columns
      - errors
      - fileName
      - id
      - ignoredSheetNames
      - includesOpeningStock
      - openingBalanceTotal
      - openingStock
      - previewRows
      - prices
      - rowCount
      - rowCounts
      - sheetName
      - skippedRowNumbers
      - status
      - type
      - warehouseId
    ImportColumn:
      type: object
      properties:
        name:
          type: string
          description: The header in the file.
        key:
          type: string
          nullable: true
          description: Null if the column is not imported.
      required:
      - key
      - name
    ImportCreate:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        type:
          enum:
          - products
          - customers
          - suppliers
          type: string
          x-spec-enum-id: b66b24966ccf0ec6
        file:
          type: string
          format: binary
          description: An .xlsx or .csv file.
        warehouseId:
          type: string
          format: uuid
          description: Receives the opening stock. The default is the oldest warehouse.
      required:
      - clientId
      - file
      - type
    ImportError:
      type: object
      properties:
        rowNumber:
          type: integer
          nullable: true
          description: Null for the whole file.
        columnName:
          type: string
          nullable: true
        message:
          type: string
      required:
      - columnName
      - message
      - rowNumber
    ImportOpeningStock:
      type: object
      properties:
        productCount:
          type: integer
        stockValue:
          type: string
          format: decimal
        skippedCount:
          type: integer
          description: Products whose stock is already recorded.
      required:
      - productCount
      - skippedCount
      - stockValue
    ImportPrice:
      type: object
      properties:
        key:
          type: string
        unit:
          enum:
          - sheet
          - m2
          - mixed
          type: string
          x-spec-enum-id: ff199d28d28b6ab2
        isChangeable:
          type: boolean
      required:
      - isChangeable
      - key
      - unit
    ImportPriceUnits:
      type: object
      properties:
        purchasePrice:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
        salePrice:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
        openingCost:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
    ImportRow:
      type: object
      description: A row's product or contact as the commit would save it.
      properties:
        name:
          type: string
          maxLength: 200
        sku:
          type: string
          maxLength: 200
        barcode:
          type: string
          nullable: true
          maxLength: 200
        category:
          type: string
          nullable: true
          maxLength: 200
        glassType:
          type: string
          nullable: true
          maxLength: 200
        thicknessMm:
          type: string
          format: decimal
        widthMm:
          type: integer
          maximum: 100000
          minimum: 1
          nullable: true
        heightMm:
          type: integer
          maximum: 100000
          minimum: 1
          nullable: true
        unit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
        purchasePrice:
          type: string
          format: decimal
        purchasePriceUnit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
        salePrice:
          type: string
          format: decimal
        salePriceUnit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
        lowStock:
          type: string
          format: decimal
        person:
          type: string
          nullable: true
          maxLength: 200
        phone:
          type: string
          nullable: true
          maxLength: 200
        address:
          type: string
          nullable: true
          maxLength: 2000
        note:
          type: string
          nullable: true
          maxLength: 2000
        showsPricesOnDeliveryNote:
          type: boolean
        openingBalance:
          type: string
          format: decimal
        rowNumber:
          type: integer
        outcome:
          enum:
          - new
          - updated
          - unchanged
          type: string
          x-spec-enum-id: 10cdce3a7c1d44ae
        archived:
          type: boolean
        openingQty:
          type: string
          format: decimal
          nullable: true
        replacedValues:
          type: object
          additionalProperties: {}
          description: The stored values that change, by field name.
      required:
      - archived
      - name
      - openingQty
      - outcome
      - replacedValues
      - rowNumber
    ImportRowCounts:
      type: object
      properties:
        new:
          type: integer
        updated:
          type: integer
        unchanged:
          type: integer
        invalid:
          type: integer
      required:
      - invalid
      - new
      - unchanged
      - updated
    Invitation:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
          maxLength: 254
        role:
          enum:
          - owner
          - sales
          - purchaser
          - warehouse
          type: string
          x-spec-enum-id: 9a7aa79ffaf74f27
        name:
          type: string
          maxLength: 200
      required:
      - clientId
      - email
      - role
    LastPrice:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        unitPrice:
          type: string
          format: decimal
        priceUnit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
        date:
          type: string
          format: date
      required:
      - date
      - priceUnit
      - productId
      - unitPrice
    LastPriceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LastPrice'
      required:
      - results
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
        email:
          type: string
          format: email
          maxLength: 254
        role:
          enum:
          - owner
          - sales
          - purchaser
          - warehouse
          type: string
          x-spec-enum-id: 22c9e62c9706c582
        active:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - active
      - companyId
      - createdAt
      - id
      - name
      - role
      - userId
    Membership:
      type: object
      description: The signed-in user's own member record.
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
        companyName:
          type: string
        userId:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
          format: email
        role:
          enum:
          - owner
          - sales
          - purchaser
          - warehouse
          type: string
          x-spec-enum-id: 9a7aa79ffaf74f27
        active:
          type: boolean
        permissions:
          type: array
          items:
            enum:
            - view_prices
            - view_costs
            - manage_sales
            - manage_purchases
            - manage_stock
            - manage_company
            type: string
            x-spec-enum-id: 263d0b784ebf9ed7
      required:
      - active
      - companyId
      - companyName
      - email
      - id
      - name
      - permissions
      - role
      - userId
    MembershipList:
      type: object
      properties:
        members:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
      required:
      - members
    Movement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
        warehouseId:
          type: string
          format: uuid
        type:
          enum:
          - in
          - out
          - transfer_in
          - transfer_out
          - adjust
          type: string
          x-spec-enum-id: b105de8590397a73
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,17}(?:\.\d{0,3})?$
        unitCost:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        costAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        varianceAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        sourceType:
          enum:
          - purchase
          - sale
          - scan
          - transfer
          - count
          - sale_return
          - purchase_return
          - breakage
          - revaluation
          - conversion
          - opening
          type: string
          x-spec-enum-id: 7e507ed05dd9a82f
        sourceId:
          type: string
          format: uuid
          nullable: true
        sourceNumber:
          type: string
          nullable: true
        counterpartWarehouseId:
          type: string
          format: uuid
          nullable: true
        reason:
          enum:
          - in_transit
          - handling
          - cutting
          - other
          - damaged_return
          - null
          type: string
          x-spec-enum-id: 1ee1fb8eb7b78c5d
          nullable: true
        note:
          type: string
          nullable: true
        reversesId:
          type: string
          format: uuid
          nullable: true
        isReversed:
          type: boolean
        memberId:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
      required:
      - clientId
      - companyId
      - counterpartWarehouseId
      - createdAt
      - date
      - id
      - isReversed
      - memberId
      - note
      - productId
      - qty
      - reason
      - reversesId
      - sourceId
      - sourceNumber
      - sourceType
      - type
      - warehouseId
    MovementBatch:
      type: object
      properties:
        movements:
          type: array
          items:
            $ref: '#/components/schemas/Movement'
      required:
      - movements
    Order:
      type: object
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
        kind:
          enum:
          - sale
          - purchase
          type: string
          x-spec-enum-id: c7e7034eacb16da4
        number:
          type: string
        contactId:
          type: string
          format: uuid
        warehouseId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        status:
          enum:
          - draft
          - confirmed
          - completed
          - cancelled
          type: string
          x-spec-enum-id: 3c8557f5d6cda5b1
        note:
          type: string
          nullable: true
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        adjustmentAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        paid:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        discountAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        outstandingAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        memberId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLine'
        events:
          type: array
          items:
            $ref: '#/components/schemas/OrderEvent'
      required:
      - companyId
      - contactId
      - createdAt
      - date
      - events
      - id
      - kind
      - lines
      - memberId
      - note
      - number
      - status
      - warehouseId
    OrderAction:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        note:
          type: string
          nullable: true
          maxLength: 2000
      required:
      - clientId
    OrderCreate:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        warehouseId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        note:
          type: string
          nullable: true
          maxLength: 2000
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLineInput'
        status:
          enum:
          - draft
          - confirmed
          type: string
          x-spec-enum-id: 44e0dbbc70af606a
        kind:
          enum:
          - sale
          - purchase
          type: string
          x-spec-enum-id: 749b08501360a356
      required:
      - clientId
      - contactId
      - kind
      - lines
      - warehouseId
    OrderEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - confirmation
          - cancellation
          - fulfillment
          - reversal
          - return
          - closing
          - price_adjustment
          - payment
          - allocation
          - release
          - void
          type: string
          x-spec-enum-id: ffc68d603441565f
        date:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        memberId:
          type: string
          format: uuid
        warehouseId:
          type: string
          format: uuid
          nullable: true
        note:
          type: string
          nullable: true
        reversesId:
          type: string
          format: uuid
          nullable: true
        isReversed:
          type: boolean
        adjustmentAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        paidAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        discountAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        financeEntryId:
          type: string
          format: uuid
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderEventLine'
      required:
      - createdAt
      - date
      - id
      - isReversed
      - lines
      - memberId
      - note
      - reversesId
      - type
      - warehouseId
    OrderEventLine:
      type: object
      properties:
        lineId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,17}(?:\.\d{0,3})?$
        pieceCount:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        isDamaged:
          type: boolean
      required:
      - isDamaged
      - lineId
      - pieceCount
      - qty
    OrderLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        orderId:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,17}(?:\.\d{0,3})?$
        note:
          type: string
          nullable: true
        widthMm:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        heightMm:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        pieceCount:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        priceUnit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 6594264d5465bd22
        minBillableAreaM2:
          type: string
          format: decimal
          pattern: ^-?\d{0,17}(?:\.\d{0,3})?$
        billedQty:
          type: string
          format: decimal
          pattern: ^-?\d{0,17}(?:\.\d{0,3})?$
        edgingPricePerM:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        edgingAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        extraAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        fulfilledQty:
          type: string
          format: decimal
          pattern: ^-?\d{0,17}(?:\.\d{0,3})?$
        returnedQty:
          type: string
          format: decimal
          pattern: ^-?\d{0,17}(?:\.\d{0,3})?$
        cancelledQty:
          type: string
          format: decimal
          pattern: ^-?\d{0,17}(?:\.\d{0,3})?$
        fulfilledPieceCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        returnedPieceCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        cancelledPieceCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        fulfilledAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        returnedAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        cancelledAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
      required:
      - cancelledPieceCount
      - cancelledQty
      - fulfilledPieceCount
      - fulfilledQty
      - heightMm
      - id
      - note
      - orderId
      - pieceCount
      - productId
      - qty
      - returnedPieceCount
      - returnedQty
      - widthMm
    OrderLineInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
          description: A cut size replaces it.
        unitPrice:
          type: string
          format: decimal
        priceUnit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
        widthMm:
          type: integer
          maximum: 100000
          minimum: 1
          nullable: true
        heightMm:
          type: integer
          maximum: 100000
          minimum: 1
          nullable: true
        pieceCount:
          type: integer
          maximum: 1000000
          minimum: 1
          nullable: true
        minBillableAreaM2:
          type: string
          format: decimal
          description: Defaults to the company's.
        edgingPricePerM:
          type: string
          format: decimal
        extraAmount:
          type: string
          format: decimal
        note:
          type: string
          nullable: true
          maxLength: 2000
      required:
      - productId
      - unitPrice
    PaginatedContactList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedFinanceEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FinanceEntry'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedMemberList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedMovementList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Movement'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedOrderList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Order'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedProductList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Product'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedWarehouseList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Warehouse'
        next:
          type: string
          format: uri
          nullable: true
    PatchedCompanyUpdate:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        name:
          type: string
          maxLength: 200
        currency:
          type: string
          pattern: ^[A-Z]{3}$
        timeZone:
          type: string
          maxLength: 200
        address:
          type: string
          nullable: true
          maxLength: 2000
        phone:
          type: string
          nullable: true
          maxLength: 200
        minBillableAreaM2:
          type: string
          format: decimal
        staffDiscountLimit:
          type: string
          format: decimal
    PatchedContactUpdate:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        updatedAt:
          type: string
          format: date-time
          description: An edit older than the stored record is ignored.
        archived:
          type: boolean
        name:
          type: string
          maxLength: 200
        person:
          type: string
          nullable: true
          maxLength: 200
        phone:
          type: string
          nullable: true
          maxLength: 200
        address:
          type: string
          nullable: true
          maxLength: 2000
        note:
          type: string
          nullable: true
          maxLength: 2000
        showsPricesOnDeliveryNote:
          type: boolean
        openingBalance:
          type: string
          format: decimal
    PatchedImportOptions:
      type: object
      properties:
        warehouseId:
          type: string
          format: uuid
        includesOpeningStock:
          type: boolean
        priceUnits:
          allOf:
          - $ref: '#/components/schemas/ImportPriceUnits'
          description: Overrides the file, for products that are stocked in sheets.
    PatchedMemberUpdate:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        role:
          enum:
          - owner
          - sales
          - purchaser
          - warehouse
          type: string
          x-spec-enum-id: 9a7aa79ffaf74f27
        active:
          type: boolean
        name:
          type: string
          maxLength: 200
    PatchedOrderUpdate:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        contactId:
          type: string
          format: uuid
        warehouseId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        note:
          type: string
          nullable: true
          maxLength: 2000
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLineInput'
        status:
          enum:
          - draft
          - confirmed
          type: string
          x-spec-enum-id: 44e0dbbc70af606a
    PatchedProductUpdate:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        updatedAt:
          type: string
          format: date-time
          description: An edit older than the stored record is ignored.
        archived:
          type: boolean
        name:
          type: string
          maxLength: 200
        sku:
          type: string
          maxLength: 200
        barcode:
          type: string
          nullable: true
          maxLength: 200
        category:
          type: string
          nullable: true
          maxLength: 200
        glassType:
          type: string
          nullable: true
          maxLength: 200
        thicknessMm:
          type: string
          format: decimal
        widthMm:
          type: integer
          maximum: 100000
          minimum: 1
          nullable: true
        heightMm:
          type: integer
          maximum: 100000
          minimum: 1
          nullable: true
        unit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
        purchasePrice:
          type: string
          format: decimal
        purchasePriceUnit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
        salePrice:
          type: string
          format: decimal
        salePriceUnit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
        lowStock:
          type: string
          format: decimal
    PatchedWarehouseUpdate:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        updatedAt:
          type: string
          format: date-time
          description: An edit older than the stored record is ignored.
        archived:
          type: boolean
        name:
          type: string
          maxLength: 200
    PreviousRange:
      type: object
      description: As many days, or whole calendar months, as the report has, ending
        before its startDate.
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - endDate
      - startDate
    PriceAdjustment:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        note:
          type: string
          maxLength: 2000
        amount:
          type: string
          format: decimal
      required:
      - amount
      - clientId
      - note
    Product:
      type: object
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
        sku:
          type: string
        barcode:
          type: string
          nullable: true
        name:
          type: string
        category:
          type: string
          nullable: true
        glassType:
          type: string
          nullable: true
        thicknessMm:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,2})?$
        widthMm:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        heightMm:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        unit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 6594264d5465bd22
        purchasePrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        purchasePriceUnit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 6594264d5465bd22
        salePrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        salePriceUnit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 6594264d5465bd22
        lowStock:
          type: string
          format: decimal
          pattern: ^-?\d{0,17}(?:\.\d{0,3})?$
        archived:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - archived
      - barcode
      - category
      - companyId
      - createdAt
      - glassType
      - heightMm
      - id
      - lowStock
      - name
      - sku
      - thicknessMm
      - unit
      - updatedAt
      - widthMm
    ProductCreate:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 200
        sku:
          type: string
          maxLength: 200
        barcode:
          type: string
          nullable: true
          maxLength: 200
        category:
          type: string
          nullable: true
          maxLength: 200
        glassType:
          type: string
          nullable: true
          maxLength: 200
        thicknessMm:
          type: string
          format: decimal
        widthMm:
          type: integer
          maximum: 100000
          minimum: 1
          nullable: true
        heightMm:
          type: integer
          maximum: 100000
          minimum: 1
          nullable: true
        unit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
        purchasePrice:
          type: string
          format: decimal
        purchasePriceUnit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
        salePrice:
          type: string
          format: decimal
        salePriceUnit:
          enum:
          - sheet
          - m2
          type: string
          x-spec-enum-id: 18733085389f9d15
        lowStock:
          type: string
          format: decimal
      required:
      - clientId
      - name
      - sku
    ProfitSummary:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/AmountRow'
        totals:
          $ref: '#/components/schemas/AmountFigures'
        previousRange:
          $ref: '#/components/schemas/PreviousRange'
        previousTotals:
          $ref: '#/components/schemas/AmountFigures'
        excludedRows:
          type: array
          items:
            $ref: '#/components/schemas/AmountRow'
          description: Changes of stock value that are no part of the result.
      required:
      - excludedRows
      - previousRange
      - previousTotals
      - rows
      - totals
    Return:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        date:
          type: string
          format: date
        syncCursor:
          type: string
          format: date-time
          nullable: true
        note:
          type: string
          nullable: true
          maxLength: 2000
        id:
          type: string
          format: uuid
        warehouseId:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ReturnLine'
      required:
      - clientId
      - lines
    ReturnLine:
      type: object
      properties:
        lineId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
        pieceCount:
          type: integer
          maximum: 1000000
          minimum: 1
          nullable: true
          description: Replaces qty on a cut-size line.
        isDamaged:
          type: boolean
      required:
      - lineId
    Revaluation:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        date:
          type: string
          format: date
        syncCursor:
          type: string
          format: date-time
          nullable: true
        note:
          type: string
          nullable: true
          maxLength: 2000
        id:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
        warehouseId:
          type: string
          format: uuid
        avgCost:
          type: string
          format: decimal
      required:
      - avgCost
      - clientId
      - productId
      - warehouseId
    Reversal:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        date:
          type: string
          format: date
        syncCursor:
          type: string
          format: date-time
          nullable: true
        note:
          type: string
          nullable: true
          maxLength: 2000
        id:
          type: string
          format: uuid
      required:
      - clientId
    Scan:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        date:
          type: string
          format: date
        syncCursor:
          type: string
          format: date-time
          nullable: true
        note:
          type: string
          nullable: true
          maxLength: 2000
        id:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
        warehouseId:
          type: string
          format: uuid
        type:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: e5ae62c3f7783fbb
        qty:
          type: string
          format: decimal
        unitCost:
          type: string
          format: decimal
          nullable: true
      required:
      - clientId
      - productId
      - qty
      - type
      - warehouseId
    Session:
      type: object
      properties:
        members:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
        token:
          type: string
      required:
      - members
      - token
    Statement:
      type: object
      properties:
        openingBalance:
          type: string
          format: decimal
        billedAmount:
          type: string
          format: decimal
          description: Orders and their adjustments.
        settledAmount:
          type: string
          format: decimal
          description: Money paid and round-offs, less refunds.
        closingBalance:
          type: string
          format: decimal
        deliveredBalance:
          type: string
          format: decimal
          description: closingBalance minus undeliveredBalance.
        undeliveredBalance:
          type: string
          format: decimal
          description: Money pays for delivered goods first.
        rows:
          type: array
          items:
            $ref: '#/components/schemas/StatementRow'
      required:
      - billedAmount
      - closingBalance
      - deliveredBalance
      - openingBalance
      - rows
      - settledAmount
      - undeliveredBalance
    StatementDelivery:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The fulfillment's id.
        number:
          type: string
        date:
          type: string
          format: date
        amount:
          type: string
          format: decimal
      required:
      - amount
      - date
      - id
      - number
    StatementRow:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
        date:
          type: string
          format: date
        type:
          enum:
          - order
          - delivery
          - return
          - closing
          - price_adjustment
          - receipt
          - payment
          - refund
          - round_off
          - round_off_lapse
          type: string
          x-spec-enum-id: 5a627c6b8ae8c4a4
        orderId:
          type: string
          format: uuid
          nullable: true
        orderNumber:
          type: string
          nullable: true
        method:
          type: string
          nullable: true
        note:
          type: string
          nullable: true
        amount:
          type: string
          format: decimal
          description: Positive when the balance rises.
        balance:
          type: string
          format: decimal
        deliveries:
          type: array
          items:
            $ref: '#/components/schemas/StatementDelivery'
      required:
      - amount
      - balance
      - date
      - deliveries
      - key
      - label
      - method
      - note
      - orderId
      - orderNumber
      - type
    StockCount:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        date:
          type: string
          format: date
        syncCursor:
          type: string
          format: date-time
          nullable: true
        note:
          type: string
          nullable: true
          maxLength: 2000
        id:
          type: string
          format: uuid
          description: The sourceId of the movements.
        warehouseId:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/StockCountLine'
      required:
      - clientId
      - lines
      - warehouseId
    StockCountLine:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        countedQty:
          type: string
          format: decimal
        expectedQty:
          type: string
          format: decimal
      required:
      - countedQty
      - expectedQty
      - productId
    StockCountResult:
      type: object
      properties:
        movements:
          type: array
          items:
            $ref: '#/components/schemas/Movement'
        syncCursor:
          type: string
          format: date-time
          nullable: true
      required:
      - movements
      - syncCursor
    StockLevel:
      type: object
      properties:
        id:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
        warehouseId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,17}(?:\.\d{0,3})?$
        avgCost:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        stockValue:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        needsRecount:
          type: boolean
      required:
      - id
      - needsRecount
      - productId
      - qty
      - warehouseId
    StockValueFigures:
      type: object
      properties:
        stockValue:
          type: string
          format: decimal
      required:
      - stockValue
    StockValueReport:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/StockValueRow'
        totals:
          $ref: '#/components/schemas/StockValueFigures'
      required:
      - rows
      - totals
    StockValueRow:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
        stockValue:
          type: string
          format: decimal
      required:
      - key
      - label
      - stockValue
    Sync:
      type: object
      properties:
        cursor:
          type: string
        isSnapshot:
          type: boolean
        isPendingCommitted:
          type: boolean
        company:
          $ref: '#/components/schemas/Company'
        member:
          $ref: '#/components/schemas/Membership'
        dailyTotals:
          type: array
          items:
            $ref: '#/components/schemas/DailyTotal'
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        warehouses:
          type: array
          items:
            $ref: '#/components/schemas/Warehouse'
        products:
          type: array
          items:
            $ref: '#/components/schemas/Product'
        stockLevels:
          type: array
          items:
            $ref: '#/components/schemas/StockLevel'
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
        orders:
          type: array
          items:
            $ref: '#/components/schemas/Order'
        movements:
          type: array
          items:
            $ref: '#/components/schemas/Movement'
        financeEntries:
          type: array
          items:
            $ref: '#/components/schemas/FinanceEntry'
        deletedRecords:
          type: array
          items:
            $ref: '#/components/schemas/DeletedRecord'
      required:
      - company
      - contacts
      - cursor
      - dailyTotals
      - deletedRecords
      - financeEntries
      - isPendingCommitted
      - isSnapshot
      - member
      - members
      - movements
      - orders
      - products
      - stockLevels
      - warehouses
    Transfer:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        date:
          type: string
          format: date
        syncCursor:
          type: string
          format: date-time
          nullable: true
        note:
          type: string
          nullable: true
          maxLength: 2000
        id:
          type: string
          format: uuid
          description: The sourceId of the movements.
        fromWarehouseId:
          type: string
          format: uuid
        toWarehouseId:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/TransferLine'
      required:
      - clientId
      - fromWarehouseId
      - lines
      - toWarehouseId
    TransferLine:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        qty:
          type: string
          format: decimal
      required:
      - productId
      - qty
    Void:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        note:
          type: string
          nullable: true
          maxLength: 2000
      required:
      - clientId
    Warehouse:
      type: object
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
        name:
          type: string
        archived:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - archived
      - companyId
      - createdAt
      - id
      - name
      - updatedAt
    WarehouseCreate:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 200
      required:
      - clientId
      - name
    Write:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: A repeated clientId returns the first response.
      required:
      - clientId
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
