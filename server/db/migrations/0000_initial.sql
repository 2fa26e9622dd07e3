CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" bigint NOT NULL,
	"premium_status" text DEFAULT 'none' NOT NULL,
	"premium_period" text,
	"premium_expires_at" bigint,
	"ai_consent" boolean DEFAULT false NOT NULL,
	"seq" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "deleted_accounts" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"name" text NOT NULL,
	"birth_year" integer,
	"pin_hash" text,
	"pin_reset_at" bigint,
	"hide_streaks" boolean NOT NULL,
	"unit_system" text NOT NULL,
	"created_at" bigint NOT NULL,
	"part_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quotas" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"type" text NOT NULL,
	"direction" text NOT NULL,
	"target" double precision NOT NULL,
	"start_value" double precision NOT NULL,
	"unit" text NOT NULL,
	"start_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "measurement_types" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"name" text NOT NULL,
	"unit" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "measurements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"date" date NOT NULL,
	"type" text NOT NULL,
	"value" double precision NOT NULL,
	"unit" text NOT NULL,
	"time" text,
	"sort_key" bigint NOT NULL,
	"source" text NOT NULL,
	"external_id" text,
	"import_id" uuid
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"date" date NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"workout_id" uuid,
	"workout_date" date,
	"had_attachment" boolean NOT NULL,
	"unverified" jsonb NOT NULL,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"status" text NOT NULL,
	"last_sync_at" bigint,
	"syncing" boolean NOT NULL,
	"problem" text,
	"partial_access" boolean NOT NULL,
	"unreadable" integer NOT NULL,
	"withheld" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "oauth_states" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"sealed_credentials" text NOT NULL,
	"connected_at" bigint NOT NULL,
	"time_zone" text NOT NULL,
	"cursor" jsonb,
	"skipped" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"due_at" bigint,
	"quiet_until" bigint DEFAULT 0 NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"lease_id" uuid,
	"leased_until" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "experiments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"title" text NOT NULL,
	"metric_id" uuid NOT NULL,
	"outcome_metric_id" uuid NOT NULL,
	"operator" text NOT NULL,
	"target" double precision NOT NULL,
	"days" integer NOT NULL,
	"start_date" date NOT NULL,
	"abandoned_on" date
);
--> statement-breakpoint
CREATE TABLE "habit_checks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"date" date NOT NULL,
	"habit_id" uuid NOT NULL,
	"done" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "habits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"name" text NOT NULL,
	"schedules" jsonb NOT NULL,
	"reminder_time" text,
	"active" boolean NOT NULL,
	"part_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"readings" integer NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"definition_ids" jsonb NOT NULL,
	"replaced" jsonb NOT NULL,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comparisons" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"series_ids" text[] NOT NULL,
	"range" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"date" date NOT NULL,
	"metric_id" uuid NOT NULL,
	"value" double precision,
	"emotions" text[],
	"sort_key" bigint NOT NULL,
	"source" text NOT NULL,
	"external_id" text,
	"import_id" uuid
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"type" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "metrics" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"key" text NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"unit" text,
	"scale_min" integer,
	"scale_max" integer,
	"aggregation" text NOT NULL,
	"built_in" boolean NOT NULL,
	"enabled" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"name" text NOT NULL,
	"created_at" bigint NOT NULL,
	"last_used_at" bigint,
	CONSTRAINT "passkeys_credential_id_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"date" date,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	CONSTRAINT "tombstones_id_type_pk" PRIMARY KEY("id","type")
);
--> statement-breakpoint
CREATE TABLE "workout_targets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"date" date NOT NULL,
	"workout_id" uuid NOT NULL,
	"fast_s_per_km" double precision NOT NULL,
	"slow_s_per_km" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"mutation_id" uuid NOT NULL,
	"date" date NOT NULL,
	"source" text NOT NULL,
	"external_id" text NOT NULL,
	"sport" text NOT NULL,
	"title" text,
	"start_at" bigint NOT NULL,
	"duration_s" integer NOT NULL,
	"distance_m" double precision,
	"avg_hr" integer,
	"intervals" jsonb NOT NULL,
	"hr_zones_s" double precision[],
	"below_zones_s" double precision,
	"hr_zone_floors" double precision[],
	"sets" jsonb,
	"device_name" text
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "measurement_types" ADD CONSTRAINT "measurement_types_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "measurement_types" ADD CONSTRAINT "measurement_types_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "measurements" ADD CONSTRAINT "measurements_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "measurements" ADD CONSTRAINT "measurements_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "oauth_states" ADD CONSTRAINT "oauth_states_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "oauth_states" ADD CONSTRAINT "oauth_states_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_links" ADD CONSTRAINT "provider_links_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_links" ADD CONSTRAINT "provider_links_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "experiments" ADD CONSTRAINT "experiments_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "experiments" ADD CONSTRAINT "experiments_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habit_checks" ADD CONSTRAINT "habit_checks_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habit_checks" ADD CONSTRAINT "habit_checks_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habit_checks" ADD CONSTRAINT "habit_checks_habit_id_habits_id_fk" FOREIGN KEY ("habit_id") REFERENCES "public"."habits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habits" ADD CONSTRAINT "habits_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habits" ADD CONSTRAINT "habits_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_imports" ADD CONSTRAINT "file_imports_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_imports" ADD CONSTRAINT "file_imports_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comparisons" ADD CONSTRAINT "comparisons_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comparisons" ADD CONSTRAINT "comparisons_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "metrics" ADD CONSTRAINT "metrics_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "metrics" ADD CONSTRAINT "metrics_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_targets" ADD CONSTRAINT "workout_targets_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_targets" ADD CONSTRAINT "workout_targets_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "profiles_account_id_seq_index" ON "profiles" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "goals_account_id_seq_index" ON "goals" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "goals_profile_id_index" ON "goals" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "measurement_types_account_id_seq_index" ON "measurement_types" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "measurement_types_profile_id_index" ON "measurement_types" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "measurements_account_id_seq_index" ON "measurements" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "measurements_profile_id_date_index" ON "measurements" USING btree ("profile_id","date");--> statement-breakpoint
CREATE INDEX "chat_messages_account_id_seq_index" ON "chat_messages" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "chat_messages_profile_id_date_index" ON "chat_messages" USING btree ("profile_id","date");--> statement-breakpoint
CREATE INDEX "connections_account_id_seq_index" ON "connections" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "connections_profile_id_index" ON "connections" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "provider_links_due_at_index" ON "provider_links" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "provider_links_account_id_index" ON "provider_links" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "provider_links_profile_id_index" ON "provider_links" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "experiments_account_id_seq_index" ON "experiments" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "experiments_profile_id_index" ON "experiments" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "habit_checks_account_id_seq_index" ON "habit_checks" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "habit_checks_profile_id_date_index" ON "habit_checks" USING btree ("profile_id","date");--> statement-breakpoint
CREATE INDEX "habits_account_id_seq_index" ON "habits" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "habits_profile_id_index" ON "habits" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "file_imports_account_id_seq_index" ON "file_imports" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "file_imports_profile_id_index" ON "file_imports" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "comparisons_account_id_seq_index" ON "comparisons" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "comparisons_profile_id_index" ON "comparisons" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "entries_account_id_seq_index" ON "entries" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "entries_profile_id_date_index" ON "entries" USING btree ("profile_id","date");--> statement-breakpoint
CREATE INDEX "events_account_id_seq_index" ON "events" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "events_profile_id_index" ON "events" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "metrics_account_id_seq_index" ON "metrics" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "metrics_profile_id_index" ON "metrics" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "passkeys_account_id_index" ON "passkeys" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "tombstones_account_id_seq_index" ON "tombstones" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "workout_targets_account_id_seq_index" ON "workout_targets" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "workout_targets_profile_id_date_index" ON "workout_targets" USING btree ("profile_id","date");--> statement-breakpoint
CREATE INDEX "workouts_account_id_seq_index" ON "workouts" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "workouts_profile_id_date_index" ON "workouts" USING btree ("profile_id","date");