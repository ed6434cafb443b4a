CREATE TYPE "public"."link_audience" AS ENUM('rider', 'staff');--> statement-breakpoint
CREATE TYPE "public"."vehicle_state" AS ENUM('available', 'reserved', 'in_trip', 'charging_blocked', 'maintenance');--> statement-breakpoint
CREATE TYPE "public"."licence_category" AS ENUM('A1', 'A2', 'A', 'B');--> statement-breakpoint
CREATE TYPE "public"."licence_side" AS ENUM('front', 'back');--> statement-breakpoint
CREATE TYPE "public"."mandate_state" AS ENUM('pending', 'active', 'failed', 'replaced');--> statement-breakpoint
CREATE TYPE "public"."insurance" AS ENUM('third_party', 'full');--> statement-breakpoint
CREATE TYPE "public"."payment_state" AS ENUM('pending', 'submitted', 'confirmed', 'failed');--> statement-breakpoint
CREATE TYPE "public"."reservation_state" AS ENUM('active', 'converted', 'cancelled', 'expired');--> statement-breakpoint
CREATE TYPE "public"."trip_end_source" AS ENUM('rider', 'automatic', 'support');--> statement-breakpoint
CREATE TYPE "public"."trip_state" AS ENUM('unlocking', 'active', 'ending', 'completed', 'disputed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('support', 'admin');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('es', 'ca', 'en');--> statement-breakpoint
CREATE TYPE "public"."mandate_status" AS ENUM('none', 'pending', 'active', 'failed');--> statement-breakpoint
CREATE TYPE "public"."rejection_reason" AS ENUM('photo_unreadable', 'photo_incomplete', 'details_mismatch', 'licence_expired', 'licence_not_valid', 'category_b_too_recent');--> statement-breakpoint
CREATE TYPE "public"."verification_status" AS ENUM('none', 'pending_review', 'approved', 'rejected');--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"audience" "link_audience" NOT NULL,
	"email" text NOT NULL,
	"language" "language" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"used_at" timestamp with time zone,
	"attempt_id" uuid
);
--> statement-breakpoint
CREATE TABLE "bank_file_entries" (
	"bank_file_id" uuid NOT NULL,
	"entry_number" integer NOT NULL,
	"outcome" text NOT NULL,
	"reference" text,
	"trip_id" uuid,
	"amount" text,
	"currency" text,
	"reason_code" text,
	CONSTRAINT "bank_file_entries_bank_file_id_entry_number_pk" PRIMARY KEY("bank_file_id","entry_number")
);
--> statement-breakpoint
CREATE TABLE "bank_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"file_name" text NOT NULL,
	"format" text NOT NULL,
	"content_hash" text NOT NULL,
	"encrypted_file" "bytea" NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "collection_batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"message_id" text NOT NULL,
	"collection_date" date NOT NULL,
	"payment_count" integer NOT NULL,
	"total_cents" integer NOT NULL,
	"encrypted_file" "bytea",
	"created_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone,
	CONSTRAINT "collection_batches_message_id_unique" UNIQUE("message_id")
);
--> statement-breakpoint
CREATE TABLE "outbox_emails" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "outbox_emails_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"payload" jsonb NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "car_parks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"opening_hours" text NOT NULL,
	"access_notes" text NOT NULL,
	"charger_count" integer NOT NULL,
	"geofence_radius_meters" integer DEFAULT 150 NOT NULL,
	CONSTRAINT "car_parks_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"plate" text NOT NULL,
	"car_park_id" uuid,
	"state" "vehicle_state" NOT NULL,
	"current_user_id" uuid,
	"is_unlocked_by_staff" boolean DEFAULT false NOT NULL,
	"lock_requested_at" timestamp with time zone,
	"command_confirmed_at" timestamp with time zone,
	"reported_at" timestamp with time zone,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"battery_pct" integer DEFAULT 0 NOT NULL,
	"is_locked" boolean DEFAULT true NOT NULL,
	"is_moving" boolean DEFAULT false NOT NULL,
	"is_plugged_in" boolean DEFAULT false NOT NULL,
	"plug_changed_at" timestamp with time zone,
	CONSTRAINT "vehicles_plate_unique" UNIQUE("plate"),
	CONSTRAINT "vehicles_current_user_id_unique" UNIQUE("current_user_id"),
	CONSTRAINT "vehicles_rider_matches_state" CHECK ((current_user_id is not null) = (state in ('reserved', 'in_trip')))
);
--> statement-breakpoint
CREATE TABLE "licence_approvals" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "licence_approvals_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"full_name" text NOT NULL,
	"licence_number" text NOT NULL,
	"issue_date" date NOT NULL,
	"approved_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "licence_photos" (
	"licence_id" uuid NOT NULL,
	"side" "licence_side" NOT NULL,
	"encrypted_jpeg" "bytea" NOT NULL,
	CONSTRAINT "licence_photos_licence_id_side_pk" PRIMARY KEY("licence_id","side")
);
--> statement-breakpoint
CREATE TABLE "licences" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"category" "licence_category" NOT NULL,
	"expiry" date NOT NULL,
	"submitted_at" timestamp with time zone NOT NULL,
	"reviewed_at" timestamp with time zone,
	"expiry_reminder_sent_at" timestamp with time zone,
	CONSTRAINT "licences_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "mandate_requests" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "mandate_requests_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "mandates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"state" "mandate_state" NOT NULL,
	"masked_iban" text NOT NULL,
	"encrypted_details" "bytea" NOT NULL,
	"signed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "mandates_reference_unique" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"attempt_number" integer NOT NULL,
	"mandate_id" uuid,
	"batch_id" uuid,
	"amount_cents" integer NOT NULL,
	"state" "payment_state" NOT NULL,
	"announced_date" date,
	"failure_reason_code" text,
	"created_at" timestamp with time zone NOT NULL,
	"queued_at" timestamp with time zone,
	CONSTRAINT "payments_amount_positive" CHECK (amount_cents > 0)
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"paid_at" timestamp with time zone,
	CONSTRAINT "refunds_trip_id_unique" UNIQUE("trip_id")
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"area" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	CONSTRAINT "places_name_lat_lon_unique" UNIQUE("name","lat","lon")
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"per_minute_cents" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"car_park_id" uuid NOT NULL,
	"state" "reservation_state" NOT NULL,
	"full_insurance_cents_per_minute" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trip_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "trip_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"trip_id" uuid NOT NULL,
	"type" text NOT NULL,
	"detail" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"per_minute_cents" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"reservation_id" uuid NOT NULL,
	"state" "trip_state" NOT NULL,
	"state_changed_at" timestamp with time zone NOT NULL,
	"insurance" "insurance" NOT NULL,
	"insurance_cents_per_minute" integer NOT NULL,
	"start_car_park_id" uuid NOT NULL,
	"end_car_park_id" uuid,
	"start_at" timestamp with time zone,
	"end_at" timestamp with time zone,
	"end_source" "trip_end_source",
	"minutes" integer DEFAULT 0 NOT NULL,
	"total_cents" integer DEFAULT 0 NOT NULL,
	"payment_state" "payment_state" DEFAULT 'pending' NOT NULL,
	"unlock_requested_at" timestamp with time zone,
	"failed_unlock_count" integer DEFAULT 0 NOT NULL,
	"disputed_at" timestamp with time zone,
	CONSTRAINT "trips_reservation_id_unique" UNIQUE("reservation_id"),
	CONSTRAINT "trips_total_matches_rates" CHECK (total_cents = minutes * (per_minute_cents + insurance_cents_per_minute))
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"per_minute_cents" integer DEFAULT 45 NOT NULL,
	"full_insurance_cents_per_minute" integer DEFAULT 10 NOT NULL,
	"full_insurance_excess_cents" integer DEFAULT 15000 NOT NULL,
	"insurer_name" text DEFAULT '' NOT NULL,
	"insurance_policy_number" text DEFAULT '' NOT NULL,
	"accepted_licence_categories" text[] DEFAULT '{"A1","A2","A","B"}' NOT NULL,
	"support_phone" text DEFAULT '' NOT NULL,
	"operator_legal_name" text DEFAULT '' NOT NULL,
	"operator_tax_id" text DEFAULT '' NOT NULL,
	"operator_address" text DEFAULT '' NOT NULL,
	"operator_email" text DEFAULT '' NOT NULL,
	CONSTRAINT "settings_single_row" CHECK (id = 1)
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"staff_id" uuid NOT NULL,
	"action" text NOT NULL,
	"target_id" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"full_name" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "staff_members_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"trip_id" uuid,
	"body" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"reply" text,
	"replied_at" timestamp with time zone,
	"reply_read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "restricted_records" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_record" "bytea" NOT NULL,
	"purge_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"full_name" text,
	"birth_date" date,
	"phone" text,
	"language" "language" NOT NULL,
	"verification" "verification_status" DEFAULT 'none' NOT NULL,
	"rejection_reason" "rejection_reason",
	"mandate_status" "mandate_status" DEFAULT 'none' NOT NULL,
	"terms_version" text,
	"terms_accepted_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_file_entries" ADD CONSTRAINT "bank_file_entries_bank_file_id_bank_files_id_fk" FOREIGN KEY ("bank_file_id") REFERENCES "public"."bank_files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_file_entries" ADD CONSTRAINT "bank_file_entries_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox_emails" ADD CONSTRAINT "outbox_emails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_car_park_id_car_parks_id_fk" FOREIGN KEY ("car_park_id") REFERENCES "public"."car_parks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_current_user_id_users_id_fk" FOREIGN KEY ("current_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "licence_approvals" ADD CONSTRAINT "licence_approvals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "licence_photos" ADD CONSTRAINT "licence_photos_licence_id_licences_id_fk" FOREIGN KEY ("licence_id") REFERENCES "public"."licences"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "licences" ADD CONSTRAINT "licences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mandate_requests" ADD CONSTRAINT "mandate_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mandates" ADD CONSTRAINT "mandates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_mandate_id_mandates_id_fk" FOREIGN KEY ("mandate_id") REFERENCES "public"."mandates"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_batch_id_collection_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."collection_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_car_park_id_car_parks_id_fk" FOREIGN KEY ("car_park_id") REFERENCES "public"."car_parks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_events" ADD CONSTRAINT "trip_events_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_reservation_id_reservations_id_fk" FOREIGN KEY ("reservation_id") REFERENCES "public"."reservations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_start_car_park_id_car_parks_id_fk" FOREIGN KEY ("start_car_park_id") REFERENCES "public"."car_parks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_end_car_park_id_car_parks_id_fk" FOREIGN KEY ("end_car_park_id") REFERENCES "public"."car_parks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "restricted_records" ADD CONSTRAINT "restricted_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_links_email_created_at_index" ON "sign_in_links" USING btree ("email","created_at");--> statement-breakpoint
CREATE INDEX "bank_file_entries_bank_file_id_outcome_entry_number_index" ON "bank_file_entries" USING btree ("bank_file_id","outcome","entry_number");--> statement-breakpoint
CREATE INDEX "bank_files_content_hash_index" ON "bank_files" USING btree ("content_hash");--> statement-breakpoint
CREATE INDEX "outbox_emails_next_attempt_at_id_index" ON "outbox_emails" USING btree ("next_attempt_at","id");--> statement-breakpoint
CREATE INDEX "vehicles_car_park_id_index" ON "vehicles" USING btree ("car_park_id");--> statement-breakpoint
CREATE INDEX "licence_approvals_user_id_index" ON "licence_approvals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "licences_review_queue_index" ON "licences" USING btree ("submitted_at") WHERE reviewed_at is null;--> statement-breakpoint
CREATE INDEX "licences_expiry_reminder_index" ON "licences" USING btree ("expiry") WHERE expiry_reminder_sent_at is null;--> statement-breakpoint
CREATE INDEX "mandates_user_id_index" ON "mandates" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "mandates_active_user_unique" ON "mandates" USING btree ("user_id") WHERE state = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "mandates_pending_user_unique" ON "mandates" USING btree ("user_id") WHERE state = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "payments_trip_id_attempt_number_index" ON "payments" USING btree ("trip_id","attempt_number");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_live_attempt_unique" ON "payments" USING btree ("trip_id") WHERE state <> 'failed';--> statement-breakpoint
CREATE INDEX "payments_unsettled_index" ON "payments" USING btree ("state","queued_at") WHERE state in ('pending', 'submitted');--> statement-breakpoint
CREATE INDEX "payments_created_at_id_index" ON "payments" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "payments_mandate_id_index" ON "payments" USING btree ("mandate_id");--> statement-breakpoint
CREATE INDEX "payments_batch_id_id_index" ON "payments" USING btree ("batch_id","id");--> statement-breakpoint
CREATE INDEX "payments_batch_id_state_index" ON "payments" USING btree ("batch_id","state");--> statement-breakpoint
CREATE INDEX "refunds_due_index" ON "refunds" USING btree ("created_at","id") WHERE paid_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_active_user_unique" ON "reservations" USING btree ("user_id") WHERE state = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_active_vehicle_unique" ON "reservations" USING btree ("vehicle_id") WHERE state = 'active';--> statement-breakpoint
CREATE INDEX "reservations_user_id_created_at_index" ON "reservations" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "trip_events_trip_id_index" ON "trip_events" USING btree ("trip_id");--> statement-breakpoint
CREATE UNIQUE INDEX "trips_unfinished_user_unique" ON "trips" USING btree ("user_id") WHERE state in ('unlocking', 'active', 'ending');--> statement-breakpoint
CREATE UNIQUE INDEX "trips_unfinished_vehicle_unique" ON "trips" USING btree ("vehicle_id") WHERE state in ('unlocking', 'active', 'ending');--> statement-breakpoint
CREATE INDEX "trips_user_id_start_at_id_index" ON "trips" USING btree ("user_id","start_at","id");--> statement-breakpoint
CREATE INDEX "trips_vehicle_id_start_at_index" ON "trips" USING btree ("vehicle_id","start_at");--> statement-breakpoint
CREATE INDEX "trips_created_at_id_index" ON "trips" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "trips_end_at_id_index" ON "trips" USING btree ("end_at","id");--> statement-breakpoint
CREATE INDEX "trips_state_created_at_id_index" ON "trips" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "trips_dispute_queue_index" ON "trips" USING btree ("disputed_at","id") WHERE state = 'disputed';--> statement-breakpoint
CREATE INDEX "trips_unfinished_index" ON "trips" USING btree ("created_at","id") WHERE state in ('unlocking', 'active', 'ending');--> statement-breakpoint
CREATE INDEX "trips_failed_payment_index" ON "trips" USING btree ("created_at","id") WHERE payment_state = 'failed';--> statement-breakpoint
CREATE INDEX "audit_entries_action_id_index" ON "audit_entries" USING btree ("action","id");--> statement-breakpoint
CREATE INDEX "support_messages_user_id_created_at_index" ON "support_messages" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "support_messages_created_at_id_index" ON "support_messages" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "support_messages_trip_id_index" ON "support_messages" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "support_messages_replied_at_index" ON "support_messages" USING btree ("replied_at");--> statement-breakpoint
CREATE INDEX "support_messages_unanswered_index" ON "support_messages" USING btree ("created_at") WHERE replied_at is null;--> statement-breakpoint
CREATE INDEX "users_created_at_id_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin (array_to_tsvector(string_to_array(btrim(regexp_replace(lower(regexp_replace(normalize(coalesce(full_name, '') || ' ' || coalesce(email, '') || ' ' || coalesce(phone || ' ' || right(phone, 9), ''), nfkd), '[\u0300-\u036f\u00b7]', '', 'g')), '[[:space:][:punct:]]+', ' ', 'g')), ' ')));