CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"used_generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"source" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"paragraphs" jsonb NOT NULL,
	"annotations" jsonb,
	"cefr" text NOT NULL,
	"minutes" integer NOT NULL,
	"is_explainer" boolean DEFAULT false NOT NULL,
	"author" text,
	"publisher" text,
	"url" text,
	"license" text,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coach_messages" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "coach_messages_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"suggestion" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coin_txns" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "coin_txns_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"reason" text NOT NULL,
	"idempotency_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"persona_id" text NOT NULL,
	"scenario" text NOT NULL,
	"scenario_context" text,
	"status" text NOT NULL,
	"socket_id" text,
	"turn_count" integer DEFAULT 0 NOT NULL,
	"goals" jsonb NOT NULL,
	"dialogue_state" jsonb NOT NULL,
	"summary" jsonb,
	"started_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reply_audio" (
	"conversation_id" uuid NOT NULL,
	"turn_id" text NOT NULL,
	"mp3_data" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reply_audio_conversation_id_turn_id_pk" PRIMARY KEY("conversation_id","turn_id")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "turns" (
	"conversation_id" uuid NOT NULL,
	"id" text NOT NULL,
	"turn_index" integer NOT NULL,
	"speaker" text NOT NULL,
	"text" text NOT NULL,
	"is_sample" boolean NOT NULL,
	"speaking_seconds" real,
	"hint" jsonb,
	"tips" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "turns_conversation_id_id_pk" PRIMARY KEY("conversation_id","id")
);
--> statement-breakpoint
CREATE TABLE "writing_drafts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"prompt" text,
	"audience" text,
	"body" text NOT NULL,
	"word_count" integer NOT NULL,
	CONSTRAINT "writing_drafts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "game_rounds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"game" text NOT NULL,
	"pack_id" text,
	"pattern_id" text,
	"items" jsonb NOT NULL,
	"correct" integer DEFAULT 0 NOT NULL,
	"coins_earned" integer DEFAULT 0 NOT NULL,
	"played_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mistakes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"source_type" text NOT NULL,
	"source_id" uuid NOT NULL,
	"occurrence_key" text NOT NULL,
	"pattern_id" text NOT NULL,
	"rule_id" text NOT NULL,
	"category" text NOT NULL,
	"sentence" text NOT NULL,
	"start" integer NOT NULL,
	"end" integer NOT NULL,
	"suggestion" text,
	"message" text NOT NULL,
	"is_ignored" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_reset_codes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "password_reset_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "persona_memories" (
	"user_id" uuid NOT NULL,
	"persona_id" text NOT NULL,
	"notes" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "persona_memories_user_id_persona_id_pk" PRIMARY KEY("user_id","persona_id")
);
--> statement-breakpoint
CREATE TABLE "practice_days" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"type" text NOT NULL,
	CONSTRAINT "practice_days_user_id_date_type_pk" PRIMARY KEY("user_id","date","type")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_user_id" uuid NOT NULL,
	"level" text NOT NULL,
	"goals" text[] NOT NULL,
	"time_zone" text NOT NULL,
	"coins" integer DEFAULT 0 NOT NULL,
	"streak_days" integer DEFAULT 0 NOT NULL,
	"last_active_date" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profiles_authUserId_unique" UNIQUE("auth_user_id"),
	CONSTRAINT "profiles_coins_not_negative" CHECK ("profiles"."coins" >= 0)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "simplifications" (
	"cache_key" text PRIMARY KEY NOT NULL,
	"engine_version" text NOT NULL,
	"user_id" uuid,
	"simplified_sentence" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "record_versions" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" bigint DEFAULT 0 NOT NULL,
	"device_id" text DEFAULT '' NOT NULL,
	"receipts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "record_versions_user_id_type_id_pk" PRIMARY KEY("user_id","type","id")
);
--> statement-breakpoint
CREATE TABLE "unlocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"item_type" text NOT NULL,
	"item_id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_schedules" (
	"user_id" uuid NOT NULL,
	"word_id" uuid NOT NULL,
	"status" text NOT NULL,
	"ease" double precision NOT NULL,
	"interval_days" integer NOT NULL,
	"next_review" date NOT NULL,
	CONSTRAINT "review_schedules_user_id_word_id_pk" PRIMARY KEY("user_id","word_id")
);
--> statement-breakpoint
CREATE TABLE "term_usages" (
	"user_id" uuid NOT NULL,
	"word_id" uuid NOT NULL,
	"source_type" text NOT NULL,
	"source_id" text NOT NULL,
	"sentence" text NOT NULL,
	"used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "term_usages_user_id_word_id_source_type_source_id_pk" PRIMARY KEY("user_id","word_id","source_type","source_id")
);
--> statement-breakpoint
CREATE TABLE "word_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"term" text NOT NULL,
	"definition" text NOT NULL,
	"example" text NOT NULL,
	"source_type" text NOT NULL,
	"source_id" text,
	"source_title" text,
	"added_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "word_entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "draft_checks" (
	"user_id" uuid NOT NULL,
	"draft_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"status" text NOT NULL,
	"is_full_review" boolean NOT NULL,
	"body" text NOT NULL,
	"input_digest" text NOT NULL,
	"coins_earned" integer DEFAULT 0 NOT NULL,
	"lease_expires_at" timestamp (3) with time zone NOT NULL,
	"first_word_count" integer NOT NULL,
	"first_item_count" integer NOT NULL,
	"first_checked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "draft_checks_user_id_draft_id_pk" PRIMARY KEY("user_id","draft_id")
);
--> statement-breakpoint
CREATE TABLE "draft_scores" (
	"user_id" uuid NOT NULL,
	"draft_id" uuid NOT NULL,
	"grammar" integer NOT NULL,
	"word_choice" integer NOT NULL,
	"tone" integer NOT NULL,
	"structure" integer NOT NULL,
	"reasons" jsonb NOT NULL,
	CONSTRAINT "draft_scores_user_id_draft_id_pk" PRIMARY KEY("user_id","draft_id")
);
--> statement-breakpoint
CREATE TABLE "feedback_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"draft_id" uuid NOT NULL,
	"start" integer NOT NULL,
	"end" integer NOT NULL,
	"sentence_start" integer NOT NULL,
	"sentence_end" integer NOT NULL,
	"category" text NOT NULL,
	"message" text NOT NULL,
	"suggestion" text,
	"state" text NOT NULL,
	"rule_id" text NOT NULL,
	"pattern_id" text NOT NULL,
	"phrase" jsonb,
	"occurrence_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rewarded_bodies" (
	"user_id" uuid NOT NULL,
	"body_digest" text NOT NULL,
	CONSTRAINT "rewarded_bodies_user_id_body_digest_pk" PRIMARY KEY("user_id","body_digest")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "articles" ADD CONSTRAINT "articles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_messages" ADD CONSTRAINT "coach_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coin_txns" ADD CONSTRAINT "coin_txns_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_audio" ADD CONSTRAINT "reply_audio_turn_fk" FOREIGN KEY ("conversation_id","turn_id") REFERENCES "public"."turns"("conversation_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "turns" ADD CONSTRAINT "turns_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "writing_drafts" ADD CONSTRAINT "writing_drafts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_rounds" ADD CONSTRAINT "game_rounds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mistakes" ADD CONSTRAINT "mistakes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_reset_codes" ADD CONSTRAINT "password_reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "persona_memories" ADD CONSTRAINT "persona_memories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_days" ADD CONSTRAINT "practice_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_auth_user_id_users_id_fk" FOREIGN KEY ("auth_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "simplifications" ADD CONSTRAINT "simplifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_versions" ADD CONSTRAINT "record_versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unlocks" ADD CONSTRAINT "unlocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_schedules" ADD CONSTRAINT "review_schedules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "term_usages" ADD CONSTRAINT "term_usages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "term_usages" ADD CONSTRAINT "term_usages_user_id_word_id_word_entries_user_id_id_fk" FOREIGN KEY ("user_id","word_id") REFERENCES "public"."word_entries"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "word_entries" ADD CONSTRAINT "word_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draft_checks" ADD CONSTRAINT "draft_checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draft_scores" ADD CONSTRAINT "draft_scores_check_fk" FOREIGN KEY ("user_id","draft_id") REFERENCES "public"."draft_checks"("user_id","draft_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback_items" ADD CONSTRAINT "feedback_items_check_fk" FOREIGN KEY ("user_id","draft_id") REFERENCES "public"."draft_checks"("user_id","draft_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewarded_bodies" ADD CONSTRAINT "rewarded_bodies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "articles_published_at_id_index" ON "articles" USING btree ("published_at","id") WHERE "articles"."user_id" is null;--> statement-breakpoint
CREATE INDEX "articles_source_published_at_id_index" ON "articles" USING btree ("source","published_at","id") WHERE "articles"."user_id" is null;--> statement-breakpoint
CREATE INDEX "articles_cefr_published_at_id_index" ON "articles" USING btree ("cefr","published_at","id") WHERE "articles"."user_id" is null;--> statement-breakpoint
CREATE INDEX "articles_cefr_id_index" ON "articles" USING btree ("cefr","id") WHERE "articles"."user_id" is null;--> statement-breakpoint
CREATE INDEX "articles_user_id_published_at_id_index" ON "articles" USING btree ("user_id","published_at","id");--> statement-breakpoint
CREATE INDEX "coach_messages_user_id_id_index" ON "coach_messages" USING btree ("user_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "coach_messages_user_id_request_id_role_index" ON "coach_messages" USING btree ("user_id","request_id","role");--> statement-breakpoint
CREATE UNIQUE INDEX "coin_txns_user_id_reason_idempotency_key_index" ON "coin_txns" USING btree ("user_id","reason","idempotency_key");--> statement-breakpoint
CREATE INDEX "coin_txns_user_id_id_index" ON "coin_txns" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "conversations_user_id_started_at_id_index" ON "conversations" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "conversations_user_id_scenario_started_at_index" ON "conversations" USING btree ("user_id","scenario","started_at");--> statement-breakpoint
CREATE INDEX "conversations_user_id_ended_at_index" ON "conversations" USING btree ("user_id","ended_at");--> statement-breakpoint
CREATE INDEX "reply_audio_created_at_index" ON "reply_audio" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "turns_conversation_id_turn_index_index" ON "turns" USING btree ("conversation_id","turn_index");--> statement-breakpoint
CREATE INDEX "game_rounds_user_id_game_version_index" ON "game_rounds" USING btree ("user_id","game","version");--> statement-breakpoint
CREATE INDEX "game_rounds_user_id_finished_at_index" ON "game_rounds" USING btree ("user_id","finished_at");--> statement-breakpoint
CREATE UNIQUE INDEX "mistakes_user_id_source_id_occurrence_key_index" ON "mistakes" USING btree ("user_id","source_id","occurrence_key");--> statement-breakpoint
CREATE INDEX "mistakes_user_id_created_at_index" ON "mistakes" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "password_reset_codes_user_id_id_index" ON "password_reset_codes" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "password_reset_codes_created_at_index" ON "password_reset_codes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "rate_limits_expire_index" ON "rate_limits" USING btree ("expire");--> statement-breakpoint
CREATE INDEX "simplifications_user_id_index" ON "simplifications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "simplifications_engine_version_index" ON "simplifications" USING btree ("engine_version");--> statement-breakpoint
CREATE INDEX "simplifications_created_at_index" ON "simplifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "record_versions_user_id_version_index" ON "record_versions" USING btree ("user_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "unlocks_user_id_item_type_item_id_index" ON "unlocks" USING btree ("user_id","item_type","item_id");--> statement-breakpoint
CREATE INDEX "word_entries_user_id_created_at_index" ON "word_entries" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "draft_checks_user_id_first_checked_at_index" ON "draft_checks" USING btree ("user_id","first_checked_at");--> statement-breakpoint
CREATE INDEX "feedback_items_user_id_draft_id_start_index" ON "feedback_items" USING btree ("user_id","draft_id","start");