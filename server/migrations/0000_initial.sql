CREATE TYPE "public"."attempt_channel" AS ENUM('app', 'device', 'logged');--> statement-breakpoint
CREATE TYPE "public"."attempt_end_reason" AS ENUM('caller_hangup', 'contact_hangup', 'no_answer', 'busy', 'invalid_number', 'error');--> statement-breakpoint
CREATE TYPE "public"."attempt_outcome" AS ENUM('pledged', 'declined', 'callback', 'no_answer', 'voicemail', 'wrong_number', 'refused');--> statement-breakpoint
CREATE TYPE "public"."attempt_state" AS ENUM('connecting', 'ringing', 'connected', 'ended', 'failed');--> statement-breakpoint
CREATE TYPE "public"."call_priority" AS ENUM('high', 'normal', 'low');--> statement-breakpoint
CREATE TYPE "public"."call_source" AS ENUM('manual', 'csv', 'extension');--> statement-breakpoint
CREATE TYPE "public"."call_status" AS ENUM('pending', 'in_progress', 'completed', 'skipped', 'voicemail_left', 'failed');--> statement-breakpoint
CREATE TYPE "public"."membership_role" AS ENUM('owner', 'principal', 'staff');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('invited', 'active');--> statement-breakpoint
CREATE TYPE "public"."opt_out_source" AS ENUM('stop', 'staff', 'import');--> statement-breakpoint
CREATE TYPE "public"."session_status" AS ENUM('scheduled', 'active', 'done', 'cancelled');--> statement-breakpoint
CREATE SEQUENCE "public"."call_positions" INCREMENT BY 65536 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"call_id" uuid NOT NULL,
	"contact_id" uuid NOT NULL,
	"session_id" uuid,
	"principal_id" uuid,
	"caller_id" uuid,
	"channel" "attempt_channel" NOT NULL,
	"e164" text,
	"state" "attempt_state" NOT NULL,
	"end_reason" "attempt_end_reason",
	"is_machine_detected" boolean DEFAULT false NOT NULL,
	"is_outside_hours_confirmed" boolean DEFAULT false NOT NULL,
	"is_discarded" boolean DEFAULT false NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"connected_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"duration_sec" integer DEFAULT 0 NOT NULL,
	"outcome" "attempt_outcome",
	"pledge_id" uuid,
	"pledge_cents" integer,
	"pledge_date" date,
	"is_paid" boolean DEFAULT false NOT NULL,
	"callback_at" timestamp (3) with time zone,
	"notes" text DEFAULT '' NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"result_hashes" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"session_id" uuid,
	"principal_id" uuid,
	"former_principal_ids" uuid[] DEFAULT '{}' NOT NULL,
	"contact_id" uuid NOT NULL,
	"position" bigint DEFAULT nextval('call_positions') NOT NULL,
	"ask_cents" integer,
	"priority" "call_priority" DEFAULT 'normal' NOT NULL,
	"prep_notes" text DEFAULT '' NOT NULL,
	"status" "call_status" DEFAULT 'pending' NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"callback_at" timestamp (3) with time zone,
	"callback_attempt_id" uuid,
	"source" "call_source" DEFAULT 'manual' NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "campaigns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"country" text DEFAULT 'US' NOT NULL,
	"caller_id_e164" text NOT NULL,
	"caller_id_verified" boolean DEFAULT false NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"campaign_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "membership_role" NOT NULL,
	"status" "membership_status" DEFAULT 'active' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "memberships_campaign_id_user_id_pk" PRIMARY KEY("campaign_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"phones" jsonb NOT NULL,
	"email" text,
	"employer" text,
	"occupation" text,
	"city" text,
	"state" text,
	"time_zone" text,
	"history_text" text,
	"external_refs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"voicemail_consent_at" timestamp (3) with time zone,
	"voicemail_consent_user_id" uuid,
	"phone_numbers" text[] NOT NULL,
	"search_text" text NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "opt_outs" (
	"campaign_id" uuid NOT NULL,
	"e164" text NOT NULL,
	"source" "opt_out_source" NOT NULL,
	"contact_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "opt_outs_campaign_id_e164_source_contact_id_pk" PRIMARY KEY("campaign_id","e164","source","contact_id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"contact_id" uuid NOT NULL,
	"pledge_id" uuid,
	"principal_id" uuid,
	"attempt_id" uuid,
	"amount_cents" integer NOT NULL,
	"paid_on" date NOT NULL,
	CONSTRAINT "payments_attemptId_unique" UNIQUE("attempt_id")
);
--> statement-breakpoint
CREATE TABLE "pledges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"contact_id" uuid NOT NULL,
	"session_id" uuid,
	"principal_id" uuid,
	"amount_cents" integer NOT NULL,
	"due_date" date NOT NULL,
	"pledged_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"title" text NOT NULL,
	"principal_id" uuid,
	"start_at" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"reminder_offsets_min" integer[] DEFAULT '{}' NOT NULL,
	"status" "session_status" DEFAULT 'scheduled' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_principal_id_users_id_fk" FOREIGN KEY ("principal_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_caller_id_users_id_fk" FOREIGN KEY ("caller_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_principal_id_users_id_fk" FOREIGN KEY ("principal_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaigns" ADD CONSTRAINT "campaigns_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_voicemail_consent_user_id_users_id_fk" FOREIGN KEY ("voicemail_consent_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opt_outs" ADD CONSTRAINT "opt_outs_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_pledge_id_pledges_id_fk" FOREIGN KEY ("pledge_id") REFERENCES "public"."pledges"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_principal_id_users_id_fk" FOREIGN KEY ("principal_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pledges" ADD CONSTRAINT "pledges_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pledges" ADD CONSTRAINT "pledges_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pledges" ADD CONSTRAINT "pledges_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pledges" ADD CONSTRAINT "pledges_principal_id_users_id_fk" FOREIGN KEY ("principal_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_principal_id_users_id_fk" FOREIGN KEY ("principal_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_user_id_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "attempts_call_id_started_at_index" ON "attempts" USING btree ("call_id","started_at");--> statement-breakpoint
CREATE INDEX "attempts_contact_id_started_at_index" ON "attempts" USING btree ("contact_id","started_at");--> statement-breakpoint
CREATE INDEX "attempts_campaign_id_started_at_index" ON "attempts" USING btree ("campaign_id","started_at");--> statement-breakpoint
CREATE INDEX "attempts_session_id_index" ON "attempts" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "attempts_pledge_id_index" ON "attempts" USING btree ("pledge_id") WHERE pledge_id is not null;--> statement-breakpoint
CREATE INDEX "attempts_unfinished_index" ON "attempts" USING btree ("campaign_id") WHERE outcome is null and not is_discarded;--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_live_caller_index" ON "attempts" USING btree ("caller_id") WHERE ended_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_live_contact_index" ON "attempts" USING btree ("contact_id") WHERE ended_at is null;--> statement-breakpoint
CREATE INDEX "calls_session_index" ON "calls" USING btree ("session_id","position","id") WHERE session_id is not null;--> statement-breakpoint
CREATE INDEX "calls_unassigned_index" ON "calls" USING btree ("campaign_id","position","id") WHERE session_id is null and deleted_at is null;--> statement-breakpoint
CREATE INDEX "calls_principal_queue_index" ON "calls" USING btree ("principal_id","callback_at") WHERE session_id is null and deleted_at is null and principal_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "calls_callback_index" ON "calls" USING btree ("callback_attempt_id") WHERE callback_attempt_id is not null;--> statement-breakpoint
CREATE INDEX "calls_campaign_id_index" ON "calls" USING btree ("campaign_id");--> statement-breakpoint
CREATE INDEX "calls_contact_id_index" ON "calls" USING btree ("contact_id");--> statement-breakpoint
CREATE UNIQUE INDEX "campaigns_verified_caller_id_index" ON "campaigns" USING btree ("caller_id_e164") WHERE caller_id_verified;--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "contacts_name_index" ON "contacts" USING btree ("campaign_id","last_name","first_name","id");--> statement-breakpoint
CREATE INDEX "contacts_search_index" ON "contacts" USING gin (to_tsvector('simple', search_text));--> statement-breakpoint
CREATE INDEX "opt_outs_contact_id_index" ON "opt_outs" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "payments_campaign_id_paid_on_index" ON "payments" USING btree ("campaign_id","paid_on");--> statement-breakpoint
CREATE INDEX "payments_pledge_id_index" ON "payments" USING btree ("pledge_id");--> statement-breakpoint
CREATE INDEX "payments_contact_id_index" ON "payments" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "pledges_campaign_id_pledged_at_index" ON "pledges" USING btree ("campaign_id","pledged_at");--> statement-breakpoint
CREATE INDEX "pledges_contact_id_index" ON "pledges" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "pledges_session_id_index" ON "pledges" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_campaign_id_status_start_at_index" ON "sessions" USING btree ("campaign_id","status","start_at");