CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
ALTER TYPE "public"."attempt_channel" ADD VALUE 'phone' BEFORE 'device';--> statement-breakpoint
ALTER TYPE "public"."attempt_end_reason" ADD VALUE 'dropped';--> statement-breakpoint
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
	"is_calendar_email_enabled" boolean DEFAULT true NOT NULL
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
ALTER TABLE "attempts" ADD COLUMN "is_caller_muted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "attempts" ADD COLUMN "is_placing" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "attempts" ADD COLUMN "notes_version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "attempts" ADD COLUMN "notes_author_id" uuid;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "calendar_revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "attempt_listeners" ADD CONSTRAINT "attempt_listeners_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_listeners" ADD CONSTRAINT "attempt_listeners_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_listeners" ADD CONSTRAINT "attempt_listeners_disclosed_by_id_users_id_fk" FOREIGN KEY ("disclosed_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_phone_codes" ADD CONSTRAINT "user_phone_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_phones" ADD CONSTRAINT "user_phones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_snapshots" ADD CONSTRAINT "note_snapshots_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_snapshots" ADD CONSTRAINT "note_snapshots_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_uploads" ADD CONSTRAINT "note_uploads_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_settings" ADD CONSTRAINT "notification_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_auth_token_hash_auth_tokens_token_hash_fk" FOREIGN KEY ("auth_token_hash") REFERENCES "public"."auth_tokens"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attempt_listeners_user_id_index" ON "attempt_listeners" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_auth_token_hash_index" ON "push_tokens" USING btree ("auth_token_hash");--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_notes_author_id_users_id_fk" FOREIGN KEY ("notes_author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_live_principal_index" ON "attempts" USING btree ("principal_id") WHERE ended_at is null;