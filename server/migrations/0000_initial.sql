CREATE TYPE "public"."email_code_purpose" AS ENUM('sign_up', 'password_reset');--> statement-breakpoint
CREATE TYPE "public"."attempt_channel" AS ENUM('app', 'phone', 'device', 'logged');--> statement-breakpoint
CREATE TYPE "public"."attempt_end_reason" AS ENUM('caller_hangup', 'contact_hangup', 'no_answer', 'busy', 'invalid_number', 'error', 'dropped');--> statement-breakpoint
CREATE TYPE "public"."attempt_outcome" AS ENUM('pledged', 'declined', 'callback', 'no_answer', 'voicemail', 'wrong_number', 'refused');--> statement-breakpoint
CREATE TYPE "public"."attempt_state" AS ENUM('connecting', 'ringing', 'connected', 'ended', 'failed');--> statement-breakpoint
CREATE TYPE "public"."voicemail_drop_state" AS ENUM('requested', 'playing', 'played', 'interrupted', 'cancelled', 'refused', 'failed');--> statement-breakpoint
CREATE TYPE "public"."call_priority" AS ENUM('high', 'normal', 'low');--> statement-breakpoint
CREATE TYPE "public"."call_source" AS ENUM('manual', 'csv', 'extension');--> statement-breakpoint
CREATE TYPE "public"."call_status" AS ENUM('pending', 'in_progress', 'completed', 'skipped', 'voicemail_left', 'failed');--> statement-breakpoint
CREATE TYPE "public"."membership_role" AS ENUM('owner', 'principal', 'staff');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('invited', 'active');--> statement-breakpoint
CREATE TYPE "public"."opt_out_source" AS ENUM('stop', 'staff', 'import');--> statement-breakpoint
CREATE TYPE "public"."crm_system" AS ENUM('ngp8', 'ngp7', 'campaigndeputy');--> statement-breakpoint
CREATE TYPE "public"."integration_status" AS ENUM('ok', 'invalid');--> statement-breakpoint
CREATE TYPE "public"."sync_job_kind" AS ENUM('result', 'correction', 'notes', 'do_not_call');--> statement-breakpoint
CREATE TYPE "public"."sync_job_state" AS ENUM('queued', 'sending', 'done', 'error', 'awaiting_export', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."session_status" AS ENUM('scheduled', 'active', 'done', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."template_purpose" AS ENUM('general', 'thanks', 'missed_call');--> statement-breakpoint
CREATE TYPE "public"."text_direction" AS ENUM('out', 'in');--> statement-breakpoint
CREATE TYPE "public"."text_failure_reason" AS ENUM('rejected', 'opted_out', 'sender_changed', 'expired', 'unconfirmed');--> statement-breakpoint
CREATE TYPE "public"."text_status" AS ENUM('queued', 'sent', 'delivered', 'failed');--> statement-breakpoint
CREATE SEQUENCE "public"."call_positions" INCREMENT BY 65536 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"purpose" "email_code_purpose" NOT NULL,
	"code_hash" text,
	"guess_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "email_codes_email_purpose_unique" UNIQUE("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "pending_sign_ups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email_code_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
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
	"is_caller_muted" boolean DEFAULT false NOT NULL,
	"is_placing" boolean DEFAULT false NOT NULL,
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
	"notes_version" integer DEFAULT 0 NOT NULL,
	"notes_author_id" uuid,
	"voicemail_id" uuid,
	"voicemail_state" "voicemail_drop_state",
	"voicemail_reason" text,
	"voicemail_log" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"voicemail_detection" text,
	"voicemail_detected_at" timestamp (3) with time zone,
	"voicemail_started_at" timestamp (3) with time zone,
	"voicemail_token_hash" text,
	"is_detached" boolean DEFAULT false NOT NULL,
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
CREATE TABLE "caller_id_codes" (
	"campaign_id" uuid PRIMARY KEY NOT NULL,
	"e164" text NOT NULL,
	"code_hash" text,
	"guess_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "campaigns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"country" text DEFAULT 'US' NOT NULL,
	"caller_id_e164" text NOT NULL,
	"caller_id_verified" boolean DEFAULT false NOT NULL,
	"donation_url" text,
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
CREATE TABLE "attempt_listeners" (
	"attempt_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"left_at" timestamp (3) with time zone,
	"is_removed_by_caller" boolean DEFAULT false NOT NULL,
	"disclosed_at" timestamp (3) with time zone,
	"disclosed_by_id" uuid,
	CONSTRAINT "attempt_listeners_attempt_id_user_id_pk" PRIMARY KEY("attempt_id","user_id")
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
CREATE TABLE "paired_browsers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"token_hash" text NOT NULL,
	"paired_at" timestamp (3) with time zone NOT NULL,
	"last_added_at" timestamp (3) with time zone,
	CONSTRAINT "paired_browsers_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "pairing_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pairing_codes_codeHash_unique" UNIQUE("code_hash"),
	CONSTRAINT "pairing_codes_campaignId_userId_unique" UNIQUE("campaign_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "import_batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"session_id" uuid,
	"user_id" uuid,
	"file_name" text NOT NULL,
	"rows_total" integer NOT NULL,
	"rows_ok" integer NOT NULL,
	"new_count" integer NOT NULL,
	"errors" jsonb NOT NULL,
	"warnings" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "crm_people" (
	"contact_id" uuid NOT NULL,
	"integration_id" uuid NOT NULL,
	"legacy_id" bigint,
	"creation_started_at" timestamp (3) with time zone,
	CONSTRAINT "crm_people_contact_id_integration_id_pk" PRIMARY KEY("contact_id","integration_id")
);
--> statement-breakpoint
CREATE TABLE "integrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"system" "crm_system" NOT NULL,
	"status" "integration_status" DEFAULT 'ok' NOT NULL,
	"encrypted_credentials" text NOT NULL,
	"account_name" text,
	"connected_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "integrations_campaignId_system_unique" UNIQUE("campaign_id","system")
);
--> statement-breakpoint
CREATE TABLE "sync_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sync_jobs_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"campaign_id" uuid NOT NULL,
	"integration_id" uuid NOT NULL,
	"contact_id" uuid NOT NULL,
	"attempt_id" uuid,
	"kind" "sync_job_kind" NOT NULL,
	"result" jsonb,
	"steps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"state" "sync_job_state" DEFAULT 'queued' NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"last_error" text,
	"error_detail" text,
	"next_run_at" timestamp (3) with time zone,
	"lease_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" "membership_role" NOT NULL,
	"inviter_id" uuid,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_codeHash_unique" UNIQUE("code_hash"),
	CONSTRAINT "invitations_campaignId_email_unique" UNIQUE("campaign_id","email")
);
--> statement-breakpoint
CREATE TABLE "user_phone_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"e164" text NOT NULL,
	"code_hash" text,
	"guess_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_phones" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"e164" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "note_snapshots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"attempt_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"notes_version" integer NOT NULL,
	"replaced_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "note_snapshots_attemptId_notesVersion_unique" UNIQUE("attempt_id","notes_version")
);
--> statement-breakpoint
CREATE TABLE "note_uploads" (
	"attempt_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	CONSTRAINT "note_uploads_attempt_id_client_id_pk" PRIMARY KEY("attempt_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "notification_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"is_reminder_enabled" boolean DEFAULT true NOT NULL,
	"is_reminder_email_enabled" boolean DEFAULT true NOT NULL,
	"is_calendar_email_enabled" boolean DEFAULT true NOT NULL,
	"is_text_reply_enabled" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" "push_platform" NOT NULL,
	"auth_token_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"offset_min" integer NOT NULL,
	"sent_at" timestamp (3) with time zone,
	CONSTRAINT "reminders_sessionId_startAt_offsetMin_unique" UNIQUE("session_id","start_at","offset_min")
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
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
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
	"calendar_revision" integer DEFAULT 0 NOT NULL,
	"status" "session_status" DEFAULT 'scheduled' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "text_template_seeds" (
	"campaign_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "text_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "text_templates_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"body" text NOT NULL,
	"purpose" "template_purpose" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "texts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "texts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"direction" text_direction NOT NULL,
	"campaign_e164" text NOT NULL,
	"body" text NOT NULL,
	"status" text_status NOT NULL,
	"failure_reason" text_failure_reason,
	"sender_id" uuid,
	"is_automatic" boolean DEFAULT false NOT NULL,
	"is_outside_hours_confirmed" boolean DEFAULT false NOT NULL,
	"provider_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"queued_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "thread_reads" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	CONSTRAINT "thread_reads_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"contact_id" uuid,
	"e164" text NOT NULL,
	"call_id" uuid,
	"last_sequence" bigint,
	CONSTRAINT "threads_contactId_e164_unique" UNIQUE("contact_id","e164")
);
--> statement-breakpoint
CREATE TABLE "voicemails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"name" text NOT NULL,
	"audio" "bytea" NOT NULL,
	"content_type" text NOT NULL,
	"playback_audio" "bytea",
	"duration_sec" integer NOT NULL,
	"is_default" boolean DEFAULT false NOT NULL,
	"identification_confirmed_at" timestamp (3) with time zone,
	"identification_user_id" uuid,
	"creator_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_sign_ups" ADD CONSTRAINT "pending_sign_ups_email_code_id_email_codes_id_fk" FOREIGN KEY ("email_code_id") REFERENCES "public"."email_codes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_principal_id_users_id_fk" FOREIGN KEY ("principal_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_caller_id_users_id_fk" FOREIGN KEY ("caller_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_notes_author_id_users_id_fk" FOREIGN KEY ("notes_author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_voicemail_id_voicemails_id_fk" FOREIGN KEY ("voicemail_id") REFERENCES "public"."voicemails"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_principal_id_users_id_fk" FOREIGN KEY ("principal_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "caller_id_codes" ADD CONSTRAINT "caller_id_codes_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaigns" ADD CONSTRAINT "campaigns_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_listeners" ADD CONSTRAINT "attempt_listeners_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_listeners" ADD CONSTRAINT "attempt_listeners_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_listeners" ADD CONSTRAINT "attempt_listeners_disclosed_by_id_users_id_fk" FOREIGN KEY ("disclosed_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_voicemail_consent_user_id_users_id_fk" FOREIGN KEY ("voicemail_consent_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opt_outs" ADD CONSTRAINT "opt_outs_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paired_browsers" ADD CONSTRAINT "paired_browsers_membership_fk" FOREIGN KEY ("campaign_id","user_id") REFERENCES "public"."memberships"("campaign_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_codes" ADD CONSTRAINT "pairing_codes_membership_fk" FOREIGN KEY ("campaign_id","user_id") REFERENCES "public"."memberships"("campaign_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crm_people" ADD CONSTRAINT "crm_people_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crm_people" ADD CONSTRAINT "crm_people_integration_id_integrations_id_fk" FOREIGN KEY ("integration_id") REFERENCES "public"."integrations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_jobs" ADD CONSTRAINT "sync_jobs_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_jobs" ADD CONSTRAINT "sync_jobs_integration_id_integrations_id_fk" FOREIGN KEY ("integration_id") REFERENCES "public"."integrations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_jobs" ADD CONSTRAINT "sync_jobs_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_jobs" ADD CONSTRAINT "sync_jobs_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_phone_codes" ADD CONSTRAINT "user_phone_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_phones" ADD CONSTRAINT "user_phones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_snapshots" ADD CONSTRAINT "note_snapshots_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_snapshots" ADD CONSTRAINT "note_snapshots_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_uploads" ADD CONSTRAINT "note_uploads_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_settings" ADD CONSTRAINT "notification_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_auth_token_hash_auth_tokens_token_hash_fk" FOREIGN KEY ("auth_token_hash") REFERENCES "public"."auth_tokens"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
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
ALTER TABLE "text_template_seeds" ADD CONSTRAINT "text_template_seeds_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_templates" ADD CONSTRAINT "text_templates_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "texts" ADD CONSTRAINT "texts_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "texts" ADD CONSTRAINT "texts_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voicemails" ADD CONSTRAINT "voicemails_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voicemails" ADD CONSTRAINT "voicemails_identification_user_id_users_id_fk" FOREIGN KEY ("identification_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voicemails" ADD CONSTRAINT "voicemails_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_user_id_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "pending_sign_ups_email_code_id_index" ON "pending_sign_ups" USING btree ("email_code_id");--> statement-breakpoint
CREATE INDEX "attempts_call_id_started_at_index" ON "attempts" USING btree ("call_id","started_at");--> statement-breakpoint
CREATE INDEX "attempts_contact_id_started_at_index" ON "attempts" USING btree ("contact_id","started_at");--> statement-breakpoint
CREATE INDEX "attempts_campaign_id_started_at_index" ON "attempts" USING btree ("campaign_id","started_at");--> statement-breakpoint
CREATE INDEX "attempts_session_id_index" ON "attempts" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "attempts_pledge_id_index" ON "attempts" USING btree ("pledge_id") WHERE pledge_id is not null;--> statement-breakpoint
CREATE INDEX "attempts_unfinished_index" ON "attempts" USING btree ("campaign_id") WHERE outcome is null and not is_discarded;--> statement-breakpoint
CREATE INDEX "attempts_voicemail_id_index" ON "attempts" USING btree ("voicemail_id") WHERE voicemail_id is not null;--> statement-breakpoint
CREATE INDEX "attempts_voicemail_token_hash_index" ON "attempts" USING btree ("voicemail_token_hash") WHERE voicemail_state = 'playing';--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_live_caller_index" ON "attempts" USING btree ("caller_id") WHERE ended_at is null and not is_detached;--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_live_principal_index" ON "attempts" USING btree ("principal_id") WHERE ended_at is null and not is_detached;--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_live_contact_index" ON "attempts" USING btree ("contact_id") WHERE ended_at is null;--> statement-breakpoint
CREATE INDEX "calls_session_index" ON "calls" USING btree ("session_id","position","id") WHERE session_id is not null;--> statement-breakpoint
CREATE INDEX "calls_unassigned_index" ON "calls" USING btree ("campaign_id","position","id") WHERE session_id is null and deleted_at is null and status in ('pending', 'in_progress', 'skipped');--> statement-breakpoint
CREATE INDEX "calls_inbox_index" ON "calls" USING btree ("campaign_id","position","id") WHERE session_id is null and deleted_at is null and status in ('pending', 'in_progress', 'skipped') and source = 'extension' and callback_at is null;--> statement-breakpoint
CREATE INDEX "calls_principal_queue_index" ON "calls" USING btree ("campaign_id","principal_id") WHERE session_id is null and deleted_at is null and status in ('pending', 'in_progress', 'skipped') and principal_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "calls_callback_index" ON "calls" USING btree ("callback_attempt_id") WHERE callback_attempt_id is not null;--> statement-breakpoint
CREATE INDEX "calls_campaign_id_index" ON "calls" USING btree ("campaign_id");--> statement-breakpoint
CREATE INDEX "calls_contact_id_index" ON "calls" USING btree ("contact_id");--> statement-breakpoint
CREATE UNIQUE INDEX "campaigns_verified_caller_id_index" ON "campaigns" USING btree ("caller_id_e164") WHERE caller_id_verified;--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "attempt_listeners_user_id_index" ON "attempt_listeners" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "contacts_name_index" ON "contacts" USING btree ("campaign_id","last_name","first_name","id");--> statement-breakpoint
CREATE INDEX "contacts_search_index" ON "contacts" USING gin ((array[campaign_id]),to_tsvector('simple', search_text));--> statement-breakpoint
CREATE INDEX "opt_outs_contact_id_index" ON "opt_outs" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "paired_browsers_campaign_id_user_id_index" ON "paired_browsers" USING btree ("campaign_id","user_id");--> statement-breakpoint
CREATE INDEX "import_batches_campaign_id_created_at_index" ON "import_batches" USING btree ("campaign_id","created_at");--> statement-breakpoint
CREATE INDEX "sync_jobs_campaign_id_state_position_index" ON "sync_jobs" USING btree ("campaign_id","state","position");--> statement-breakpoint
CREATE INDEX "sync_jobs_integration_id_state_finished_at_index" ON "sync_jobs" USING btree ("integration_id","state","finished_at");--> statement-breakpoint
CREATE INDEX "sync_jobs_contact_id_position_index" ON "sync_jobs" USING btree ("contact_id","position");--> statement-breakpoint
CREATE INDEX "sync_jobs_attempt_id_index" ON "sync_jobs" USING btree ("attempt_id") WHERE attempt_id is not null;--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "push_tokens_auth_token_hash_index" ON "push_tokens" USING btree ("auth_token_hash");--> statement-breakpoint
CREATE INDEX "payments_campaign_id_paid_on_index" ON "payments" USING btree ("campaign_id","paid_on");--> statement-breakpoint
CREATE INDEX "payments_pledge_id_index" ON "payments" USING btree ("pledge_id");--> statement-breakpoint
CREATE INDEX "payments_contact_id_index" ON "payments" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "pledges_campaign_id_pledged_at_index" ON "pledges" USING btree ("campaign_id","pledged_at");--> statement-breakpoint
CREATE INDEX "pledges_contact_id_index" ON "pledges" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "pledges_session_id_index" ON "pledges" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_campaign_id_status_start_at_index" ON "sessions" USING btree ("campaign_id","status","start_at");--> statement-breakpoint
CREATE INDEX "text_templates_campaign_id_sequence_index" ON "text_templates" USING btree ("campaign_id","sequence");--> statement-breakpoint
CREATE INDEX "texts_thread_id_sequence_index" ON "texts" USING btree ("thread_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "texts_provider_id_index" ON "texts" USING btree ("provider_id") WHERE provider_id is not null;--> statement-breakpoint
CREATE INDEX "threads_campaign_id_last_sequence_index" ON "threads" USING btree ("campaign_id","last_sequence");--> statement-breakpoint
CREATE INDEX "threads_e164_index" ON "threads" USING btree ("e164");--> statement-breakpoint
CREATE INDEX "threads_call_id_index" ON "threads" USING btree ("call_id");--> statement-breakpoint
CREATE INDEX "voicemails_campaign_id_index" ON "voicemails" USING btree ("campaign_id");--> statement-breakpoint
CREATE UNIQUE INDEX "voicemails_default_index" ON "voicemails" USING btree ("campaign_id") WHERE is_default;