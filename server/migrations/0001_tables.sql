CREATE TABLE "one_time_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"player_id" uuid PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"name_key" text collate "C" NOT NULL,
	"search_key" text collate "C" NOT NULL,
	"name_hidden" boolean DEFAULT false NOT NULL,
	"hidden_names" text[] DEFAULT '{}' NOT NULL,
	"avatar_key" text,
	"country" text NOT NULL,
	"region" text NOT NULL,
	"moved_at" timestamp (3) with time zone,
	"profile_visibility" text DEFAULT 'everyone' NOT NULL,
	"online_visibility" text DEFAULT 'everyone' NOT NULL,
	"appear_offline" boolean DEFAULT false NOT NULL,
	"share_arcade" boolean,
	"muted_alerts" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "profiles_name_unique" UNIQUE("name_key")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"player_id" uuid NOT NULL,
	"opened_by_code" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	CONSTRAINT "sessions_token_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"email_confirmed" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"role" text DEFAULT 'player' NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "arcade_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"arcade_id" uuid NOT NULL,
	"title" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "arcades" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_key" text collate "C" NOT NULL,
	"country" text NOT NULL,
	"region" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text NOT NULL,
	"target" text NOT NULL,
	"lapses_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "attempts_key_target_pk" PRIMARY KEY("key","target")
);
--> statement-breakpoint
CREATE TABLE "conversation_members" (
	"conversation_id" uuid NOT NULL,
	"player_id" uuid NOT NULL,
	"partner_id" uuid,
	"read_seq" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "conversation_members_conversation_id_player_id_pk" PRIMARY KEY("conversation_id","player_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"text" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"player_id" uuid NOT NULL,
	"other_id" uuid NOT NULL,
	"status" text NOT NULL,
	"favourite" boolean DEFAULT false NOT NULL,
	"alerted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "friendships_player_id_other_id_pk" PRIMARY KEY("player_id","other_id")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "push_tokens_session_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text,
	"name" text NOT NULL,
	"model" text,
	"game_type" text NOT NULL,
	"location_type" text NOT NULL,
	"arcade_id" uuid,
	"last_heard_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_token_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "game_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"device_id" uuid NOT NULL,
	"player_id" uuid NOT NULL,
	"chart_id" uuid,
	"last_play_id" uuid,
	"started_at" timestamp (3) with time zone NOT NULL,
	"last_heard_at" timestamp (3) with time zone NOT NULL,
	"live" boolean DEFAULT true NOT NULL,
	"idle_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "game_sessions_token_unique" UNIQUE("token_hash"),
	CONSTRAINT "game_sessions_device_unique" UNIQUE("device_id")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"player_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"song_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"game_type" text NOT NULL,
	"difficulty" smallint NOT NULL,
	"note_count" integer NOT NULL,
	"label" text DEFAULT '' NOT NULL,
	"clamped_from" integer,
	"song_length" integer NOT NULL,
	"song_bpm_min" integer NOT NULL,
	"song_bpm_max" integer NOT NULL,
	"pack_official" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "packs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"search_key" text collate "C" NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"cover_key" text,
	"archive_key" text,
	"archive_bytes" integer DEFAULT 0 NOT NULL,
	"author_id" uuid,
	"official" boolean NOT NULL,
	"status" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"rejection_reason" text,
	"skipped" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"published_at" timestamp (3) with time zone,
	"edited_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "songs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pack_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"artist" text NOT NULL,
	"search_key" text collate "C" NOT NULL,
	"length_sec" integer NOT NULL,
	"bpm_min" integer NOT NULL,
	"bpm_max" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderator_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" integer GENERATED ALWAYS AS IDENTITY (sequence name "moderator_actions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"moderator_id" uuid,
	"action" text NOT NULL,
	"target_type" text NOT NULL,
	"player_id" uuid,
	"taken_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "moderator_actions_order" UNIQUE("seq")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" integer GENERATED ALWAYS AS IDENTITY (sequence name "reports_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"reporter_id" uuid,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid,
	"reason" text NOT NULL,
	"note" text,
	"status" text DEFAULT 'open' NOT NULL,
	"action_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "arcade_bests" (
	"player_id" uuid NOT NULL,
	"arcade_id" uuid NOT NULL,
	"chart_id" uuid NOT NULL,
	"play_id" uuid NOT NULL,
	"played_at" timestamp (3) with time zone NOT NULL,
	"score" integer NOT NULL,
	"difficulty" integer NOT NULL,
	"listed" boolean DEFAULT true NOT NULL,
	CONSTRAINT "arcade_bests_player_id_arcade_id_chart_id_pk" PRIMARY KEY("player_id","arcade_id","chart_id")
);
--> statement-breakpoint
CREATE TABLE "awards" (
	"player_id" uuid NOT NULL,
	"play_id" uuid NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "awards_player_id_code_pk" PRIMARY KEY("player_id","code")
);
--> statement-breakpoint
CREATE TABLE "bests" (
	"player_id" uuid NOT NULL,
	"chart_id" uuid NOT NULL,
	"play_id" uuid NOT NULL,
	"played_at" timestamp (3) with time zone NOT NULL,
	"score" integer NOT NULL,
	"points" integer NOT NULL,
	"game_type" text NOT NULL,
	"pad_only" boolean NOT NULL,
	"listed" boolean DEFAULT true NOT NULL,
	CONSTRAINT "bests_player_id_pad_only_chart_id_pk" PRIMARY KEY("player_id","pad_only","chart_id")
);
--> statement-breakpoint
CREATE TABLE "pending_recounts" (
	"player_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plays" (
	"id" uuid PRIMARY KEY NOT NULL,
	"player_id" uuid NOT NULL,
	"chart_id" uuid NOT NULL,
	"device_id" uuid,
	"arcade_id" uuid,
	"played_at" timestamp (3) with time zone NOT NULL,
	"score" integer NOT NULL,
	"on_pad" boolean NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"audience" smallint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "progress" (
	"player_id" uuid PRIMARY KEY NOT NULL,
	"xp" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "score_counts" (
	"chart_id" uuid NOT NULL,
	"players" integer NOT NULL,
	"bucket" smallint NOT NULL,
	"pad_only" boolean NOT NULL,
	CONSTRAINT "score_counts_chart_id_pad_only_bucket_pk" PRIMARY KEY("chart_id","pad_only","bucket")
);
--> statement-breakpoint
CREATE TABLE "presence" (
	"player_id" uuid PRIMARY KEY NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"phase" text DEFAULT 'left' NOT NULL,
	"arcade_id" uuid,
	"arcade_played_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "frozen_ratings" (
	"player_id" uuid NOT NULL,
	"reached_at" timestamp (3) with time zone NOT NULL,
	"shortfall" integer NOT NULL,
	"board" smallint NOT NULL,
	"country" text collate "C" NOT NULL,
	"region" text collate "C" NOT NULL,
	CONSTRAINT "frozen_ratings_board_shortfall_reached_at_player_id_pk" PRIMARY KEY("board","shortfall","reached_at","player_id")
);
--> statement-breakpoint
CREATE TABLE "rank_history" (
	"player_id" uuid NOT NULL,
	"day" integer NOT NULL,
	"peak_rank" integer NOT NULL,
	"peak_rating" integer NOT NULL,
	"peak_day" integer NOT NULL,
	"board" smallint NOT NULL,
	"country" text collate "C" NOT NULL,
	"region" text collate "C" NOT NULL,
	"country_ranks" integer[] NOT NULL,
	"region_ranks" integer[] NOT NULL,
	"world_ranks" integer[] NOT NULL,
	"ratings" integer[] NOT NULL,
	CONSTRAINT "rank_history_player_id_board_pk" PRIMARY KEY("player_id","board")
);
--> statement-breakpoint
CREATE TABLE "rank_snapshots" (
	"day" integer PRIMARY KEY NOT NULL,
	"progress" jsonb
);
--> statement-breakpoint
CREATE TABLE "passes" (
	"player_id" uuid NOT NULL,
	"passer_id" uuid NOT NULL,
	"passed_at" timestamp (3) with time zone NOT NULL,
	"board" smallint NOT NULL,
	CONSTRAINT "passes_player_id_passer_id_pk" PRIMARY KEY("player_id","passer_id")
);
--> statement-breakpoint
CREATE TABLE "rank_counts" (
	"board" smallint NOT NULL,
	"width" smallint NOT NULL,
	"bucket" smallint NOT NULL,
	"players" integer NOT NULL,
	"place" text collate "C" NOT NULL,
	CONSTRAINT "rank_counts_board_width_place_bucket_pk" PRIMARY KEY("board","width","place","bucket")
);
--> statement-breakpoint
CREATE TABLE "ranking_state" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" integer DEFAULT 0 NOT NULL,
	"cursor_key" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"player_id" uuid NOT NULL,
	"reached_at" timestamp (3) with time zone NOT NULL,
	"rating" integer NOT NULL,
	"shortfall" integer GENERATED ALWAYS AS (300000 - rating) STORED NOT NULL,
	"best_count" integer NOT NULL,
	"level" integer NOT NULL,
	"noted_day" integer,
	"world_week_ago" integer,
	"country_week_ago" integer,
	"region_week_ago" integer,
	"board" smallint NOT NULL,
	"listed" boolean DEFAULT true NOT NULL,
	"country" text collate "C" NOT NULL,
	"region" text collate "C" NOT NULL,
	"display_name" text NOT NULL,
	"avatar_key" text,
	"profile_visibility" text NOT NULL,
	CONSTRAINT "ratings_player_id_board_pk" PRIMARY KEY("player_id","board")
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tournament_id" uuid NOT NULL,
	"player_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"qualifier_score" integer,
	"reached" integer NOT NULL,
	"seed" integer,
	CONSTRAINT "entries_once" UNIQUE("tournament_id","player_id")
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tournament_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"slot" integer NOT NULL,
	"seed_a" integer,
	"seed_b" integer,
	"winner_seed" integer,
	"walkover" boolean NOT NULL,
	CONSTRAINT "matches_place" UNIQUE("tournament_id","round","slot")
);
--> statement-breakpoint
CREATE TABLE "qualifier_plays" (
	"entry_id" uuid NOT NULL,
	"play_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "qualifier_plays_entry_id_play_id_pk" PRIMARY KEY("entry_id","play_id")
);
--> statement-breakpoint
CREATE TABLE "tournaments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"status" text DEFAULT 'announced' NOT NULL,
	"chart_ids" uuid[] NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"entrant_count" integer DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"prominence" integer GENERATED ALWAYS AS (array_position(array['finished', 'announced', 'bracket', 'qualifiers', 'registration'], status)) STORED NOT NULL
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "arcade_events" ADD CONSTRAINT "arcade_events_arcade_id_arcades_id_fk" FOREIGN KEY ("arcade_id") REFERENCES "public"."arcades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_partner_id_users_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_other_id_users_id_fk" FOREIGN KEY ("other_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_arcade_id_arcades_id_fk" FOREIGN KEY ("arcade_id") REFERENCES "public"."arcades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_sessions" ADD CONSTRAINT "game_sessions_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_sessions" ADD CONSTRAINT "game_sessions_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_sessions" ADD CONSTRAINT "game_sessions_chart_id_charts_id_fk" FOREIGN KEY ("chart_id") REFERENCES "public"."charts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charts" ADD CONSTRAINT "charts_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packs" ADD CONSTRAINT "packs_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "songs" ADD CONSTRAINT "songs_pack_id_packs_id_fk" FOREIGN KEY ("pack_id") REFERENCES "public"."packs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderator_actions" ADD CONSTRAINT "moderator_actions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderator_actions" ADD CONSTRAINT "moderator_actions_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_action_id_moderator_actions_id_fk" FOREIGN KEY ("action_id") REFERENCES "public"."moderator_actions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress" ADD CONSTRAINT "progress_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence" ADD CONSTRAINT "presence_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence" ADD CONSTRAINT "presence_arcade_id_arcades_id_fk" FOREIGN KEY ("arcade_id") REFERENCES "public"."arcades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rank_history" ADD CONSTRAINT "rank_history_player_id_profiles_player_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."profiles"("player_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_player_id_users_id_fk" FOREIGN KEY ("player_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifier_plays" ADD CONSTRAINT "qualifier_plays_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "profiles_avatar" ON "profiles" USING btree ("avatar_key") WHERE avatar_key is not null;--> statement-breakpoint
CREATE INDEX "profiles_listed" ON "profiles" USING btree ("player_id","display_name","avatar_key","country","region","profile_visibility");--> statement-breakpoint
CREATE INDEX "profiles_search" ON "profiles" USING btree ("search_key");--> statement-breakpoint
CREATE INDEX "profiles_search_within" ON "profiles" USING gin ("search_key" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "sessions_player" ON "sessions" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "sessions_used" ON "sessions" USING btree (coalesce(used_at, created_at));--> statement-breakpoint
CREATE INDEX "users_moderators" ON "users" USING btree ("id") WHERE role = 'moderator';--> statement-breakpoint
CREATE INDEX "users_suspended" ON "users" USING btree ("id") WHERE status = 'suspended';--> statement-breakpoint
CREATE INDEX "arcade_events_upcoming" ON "arcade_events" USING btree ("arcade_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "arcades_by_name" ON "arcades" USING btree ("search_key","id");--> statement-breakpoint
CREATE INDEX "arcades_in_country" ON "arcades" USING btree ("country","search_key","id");--> statement-breakpoint
CREATE INDEX "arcades_in_region" ON "arcades" USING btree ("region","search_key","id");--> statement-breakpoint
CREATE INDEX "arcades_search_within" ON "arcades" USING gin ("search_key" gin_trgm_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "conversation_members_pair" ON "conversation_members" USING btree ("player_id","partner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_order" ON "messages" USING btree ("conversation_id","seq");--> statement-breakpoint
CREATE INDEX "messages_shown" ON "messages" USING btree ("conversation_id","seq","sender_id","sent_at","hidden");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_once" ON "messages" USING btree ("sender_id","client_id","conversation_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "friendships_favourite_of" ON "friendships" USING btree ("other_id") WHERE favourite;--> statement-breakpoint
CREATE INDEX "devices_arcade" ON "devices" USING btree ("arcade_id");--> statement-breakpoint
CREATE INDEX "game_sessions_player" ON "game_sessions" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "game_sessions_idle" ON "game_sessions" USING btree ("idle_at");--> statement-breakpoint
CREATE INDEX "game_sessions_live" ON "game_sessions" USING btree ("last_heard_at") WHERE live;--> statement-breakpoint
CREATE INDEX "charts_song" ON "charts" USING btree ("song_id","position");--> statement-breakpoint
CREATE INDEX "charts_difficulty" ON "charts" USING btree ("difficulty","id","song_length","song_bpm_min","song_bpm_max");--> statement-breakpoint
CREATE INDEX "charts_source" ON "charts" USING btree ("pack_official","difficulty","id","song_length","song_bpm_min","song_bpm_max");--> statement-breakpoint
CREATE INDEX "charts_length" ON "charts" USING btree ("song_length","song_bpm_min","song_bpm_max");--> statement-breakpoint
CREATE INDEX "charts_bpm_min" ON "charts" USING btree ("song_bpm_min");--> statement-breakpoint
CREATE INDEX "charts_bpm_max" ON "charts" USING btree ("song_bpm_max");--> statement-breakpoint
CREATE INDEX "packs_published" ON "packs" USING btree ("published_at","id") WHERE status = 'published';--> statement-breakpoint
CREATE INDEX "packs_source" ON "packs" USING btree ("official","published_at","id") WHERE status = 'published';--> statement-breakpoint
CREATE INDEX "packs_pending" ON "packs" USING btree (coalesce(edited_at, created_at),"id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "packs_hidden" ON "packs" USING btree ("id") WHERE status = 'hidden';--> statement-breakpoint
CREATE INDEX "packs_author" ON "packs" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "packs_cover" ON "packs" USING btree ("cover_key");--> statement-breakpoint
CREATE INDEX "packs_archive" ON "packs" USING btree ("archive_key");--> statement-breakpoint
CREATE INDEX "packs_search" ON "packs" USING gin ((string_to_array(search_key, null) || string_to_array(regexp_replace(search_key, '(.)', '\1 \1', 'g'), ' ')));--> statement-breakpoint
CREATE INDEX "songs_pack" ON "songs" USING btree ("pack_id","position");--> statement-breakpoint
CREATE INDEX "songs_search" ON "songs" USING gin ((string_to_array(search_key, null) || string_to_array(regexp_replace(search_key, '(.)', '\1 \1', 'g'), ' ')));--> statement-breakpoint
CREATE INDEX "moderator_actions_moderator" ON "moderator_actions" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "moderator_actions_player" ON "moderator_actions" USING btree ("player_id","seq");--> statement-breakpoint
CREATE INDEX "moderator_actions_suspensions" ON "moderator_actions" USING btree ("seq") WHERE action = 'suspend';--> statement-breakpoint
CREATE UNIQUE INDEX "reports_once" ON "reports" USING btree ("target_type","target_id","reporter_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "reports_queue" ON "reports" USING btree ("seq") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "reports_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_author" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "arcade_bests_boards" ON "arcade_bests" USING btree ("arcade_id","difficulty" DESC NULLS FIRST,"chart_id" DESC NULLS FIRST,"score" DESC NULLS FIRST,"played_at","play_id") WHERE listed;--> statement-breakpoint
CREATE INDEX "bests_leaderboard" ON "bests" USING btree ("chart_id","pad_only","listed","score" DESC NULLS FIRST,"played_at","play_id","player_id");--> statement-breakpoint
CREATE INDEX "plays_player" ON "plays" USING btree ("player_id","played_at","id","chart_id","score","audience","hidden");--> statement-breakpoint
CREATE INDEX "plays_newest" ON "plays" USING btree ("played_at","id");--> statement-breakpoint
CREATE INDEX "progress_listed" ON "progress" USING btree ("player_id","xp");--> statement-breakpoint
CREATE INDEX "presence_present" ON "presence" USING btree ("last_seen_at") WHERE phase <> 'left';--> statement-breakpoint
CREATE INDEX "presence_at_arcade" ON "presence" USING btree ("arcade_played_at") WHERE arcade_played_at is not null;--> statement-breakpoint
CREATE INDEX "ratings_player" ON "ratings" USING btree ("player_id","board","rating");--> statement-breakpoint
CREATE INDEX "ratings_world" ON "ratings" USING btree ("board","shortfall","reached_at","player_id") WHERE listed;--> statement-breakpoint
CREATE INDEX "ratings_country" ON "ratings" USING btree ("board","country","shortfall","reached_at","player_id") WHERE listed;--> statement-breakpoint
CREATE INDEX "ratings_region" ON "ratings" USING btree ("board","country","region","shortfall","reached_at","player_id") WHERE listed;--> statement-breakpoint
CREATE INDEX "entries_player" ON "entries" USING btree ("player_id");--> statement-breakpoint
CREATE INDEX "tournaments_list" ON "tournaments" USING btree ("prominence","starts_at","id");