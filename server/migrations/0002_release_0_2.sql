ALTER TABLE "profiles" ADD COLUMN "listed_locally" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "charts" RENAME COLUMN "song_bpm_min" TO "bpm_min";--> statement-breakpoint
ALTER TABLE "charts" RENAME COLUMN "song_bpm_max" TO "bpm_max";--> statement-breakpoint
DROP INDEX "charts_difficulty";--> statement-breakpoint
DROP INDEX "charts_source";--> statement-breakpoint
DROP INDEX "charts_length";--> statement-breakpoint
DROP INDEX "charts_bpm_min";--> statement-breakpoint
DROP INDEX "charts_bpm_max";--> statement-breakpoint
ALTER TABLE "charts" ADD COLUMN "hash" text;--> statement-breakpoint
ALTER TABLE "charts" ADD COLUMN "style" text;--> statement-breakpoint
ALTER TABLE "charts" ADD COLUMN "name" text;--> statement-breakpoint
ALTER TABLE "songs" ADD COLUMN "subtitle" text DEFAULT '' NOT NULL;--> statement-breakpoint
-- A label was the steps type, a space and the difficulty name.
UPDATE "charts" SET "style" = lower(split_part("label", ' ', 1)), "name" = substring("label" from ' (.+)') WHERE "label" <> '';--> statement-breakpoint
CREATE INDEX "charts_difficulty" ON "charts" USING btree ("difficulty","id","song_length","bpm_min","bpm_max","game_type");--> statement-breakpoint
CREATE INDEX "charts_source" ON "charts" USING btree ("pack_official","difficulty","id","song_length","bpm_min","bpm_max","game_type");--> statement-breakpoint
CREATE INDEX "charts_length" ON "charts" USING btree ("song_length","bpm_min","bpm_max");--> statement-breakpoint
CREATE INDEX "charts_bpm_min" ON "charts" USING btree ("bpm_min");--> statement-breakpoint
CREATE INDEX "charts_bpm_max" ON "charts" USING btree ("bpm_max");--> statement-breakpoint
ALTER TABLE "charts" DROP COLUMN "label";--> statement-breakpoint
CREATE TABLE "withheld_messages" (
	"player_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	CONSTRAINT "withheld_messages_player_id_conversation_id_seq_pk" PRIMARY KEY("player_id","conversation_id","seq")
);
--> statement-breakpoint
ALTER TABLE "arcade_events" DROP CONSTRAINT "arcade_events_arcade_id_arcades_id_fk";
--> statement-breakpoint
ALTER TABLE "devices" DROP CONSTRAINT "devices_arcade_id_arcades_id_fk";
--> statement-breakpoint
ALTER TABLE "presence" DROP CONSTRAINT "presence_arcade_id_arcades_id_fk";
--> statement-breakpoint
DROP INDEX "messages_shown";--> statement-breakpoint
ALTER TABLE "arcades" ADD COLUMN "address" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD COLUMN "sent_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "kind" text DEFAULT 'text' NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "description" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "pad_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "withheld_messages" ADD CONSTRAINT "withheld_messages_member" FOREIGN KEY ("conversation_id","player_id") REFERENCES "public"."conversation_members"("conversation_id","player_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "arcade_events" ADD CONSTRAINT "arcade_events_arcade_id_arcades_id_fk" FOREIGN KEY ("arcade_id") REFERENCES "public"."arcades"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_arcade_id_arcades_id_fk" FOREIGN KEY ("arcade_id") REFERENCES "public"."arcades"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence" ADD CONSTRAINT "presence_arcade_id_arcades_id_fk" FOREIGN KEY ("arcade_id") REFERENCES "public"."arcades"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "messages_shown" ON "messages" USING btree ("conversation_id","seq","sender_id","sent_at","hidden","kind");--> statement-breakpoint
UPDATE conversation_members SET sent_count = sent.messages
FROM (SELECT conversation_id, sender_id, count(*) AS messages FROM messages GROUP BY 1, 2) AS sent
WHERE (conversation_members.conversation_id, player_id) = (sent.conversation_id, sent.sender_id);--> statement-breakpoint
INSERT INTO withheld_messages (player_id, conversation_id, seq)
SELECT DISTINCT member.player_id, messages.conversation_id, seq
FROM blocks
CROSS JOIN LATERAL (VALUES (blocker_id, blocked_id), (blocked_id, blocker_id)) AS pair (reader, sender)
JOIN conversation_members member ON member.player_id = reader AND partner_id IS NULL
JOIN messages ON messages.conversation_id = member.conversation_id AND sender_id = sender
WHERE sent_at > blocks.created_at;--> statement-breakpoint
ALTER TABLE "charts" ADD COLUMN "variant" text;--> statement-breakpoint
ALTER TABLE "packs" ADD COLUMN "source_digest" text;--> statement-breakpoint
ALTER TABLE "packs" ADD COLUMN "guessed_encodings" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
CREATE TABLE "alerts" (
	"recipient_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"id" uuid NOT NULL,
	"sender_id" uuid,
	"raised_at" timestamp (3) with time zone NOT NULL,
	"unseen" jsonb,
	CONSTRAINT "alerts_recipient_id_topic_pk" PRIMARY KEY("recipient_id","topic")
);
--> statement-breakpoint
INSERT INTO "alerts" ("recipient_id", "topic", "id", "sender_id", "raised_at", "unseen")
SELECT "player_id", 'friendPassed:' || "passer_id", gen_random_uuid(), "passer_id", "passed_at",
	jsonb_build_object('kind', 'passed', 'padOnly', "board" % 2 = 1,
		'type', (ARRAY['all', 'pad', 'keyboard', 'touch'])["board" / 2 + 1])
FROM "passes";--> statement-breakpoint
INSERT INTO "alerts" ("recipient_id", "topic", "id", "sender_id", "raised_at")
SELECT "player_id", 'favourites:' || "other_id", gen_random_uuid(), "other_id", "alerted_at"
FROM "friendships" WHERE "favourite" AND "alerted_at" IS NOT NULL;--> statement-breakpoint
DROP TABLE "passes" CASCADE;--> statement-breakpoint
CREATE INDEX "alerts_sender" ON "alerts" USING btree ("sender_id");--> statement-breakpoint
ALTER TABLE "friendships" DROP COLUMN "alerted_at";--> statement-breakpoint
ALTER TABLE "arcade_bests" RENAME COLUMN "played_at" TO "arrived_at";--> statement-breakpoint
ALTER TABLE "bests" RENAME COLUMN "played_at" TO "arrived_at";--> statement-breakpoint
ALTER TABLE "game_sessions" DROP CONSTRAINT "game_sessions_device_unique";--> statement-breakpoint
DROP INDEX "game_sessions_idle";--> statement-breakpoint
ALTER TABLE "game_sessions" ALTER COLUMN "token_hash" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "game_sessions" ADD COLUMN "signed_in" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "game_sessions" ADD COLUMN "ended_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "bests" ADD COLUMN "late_ms" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "plays" ADD COLUMN "late_ms" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tournaments" ADD COLUMN "qualifiers_opened_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "game_sessions_device" ON "game_sessions" USING btree ("device_id");--> statement-breakpoint
CREATE UNIQUE INDEX "game_sessions_one_player" ON "game_sessions" USING btree ("device_id") WHERE signed_in;--> statement-breakpoint
CREATE INDEX "game_sessions_idle" ON "game_sessions" USING btree ("idle_at") WHERE signed_in;--> statement-breakpoint
-- Nothing says when open qualifiers began, so they take only late plays made from now on.
UPDATE "tournaments" SET "qualifiers_opened_at" = now() WHERE "status" = 'qualifiers';--> statement-breakpoint
CREATE TABLE "deleted_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_receipts" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"request_hash" text NOT NULL,
	"password_cleared" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_receipts_request_unique" UNIQUE("request_hash")
);
--> statement-breakpoint
ALTER TABLE "one_time_codes" DROP CONSTRAINT "one_time_codes_pkey";--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD CONSTRAINT "one_time_codes_email_hash_code_hash_pk" PRIMARY KEY("email_hash","code_hash");--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD COLUMN "kind" text DEFAULT 'mailed' NOT NULL;--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD COLUMN "asked_from" text;--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD COLUMN "tried_from" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "skeleton" text collate "C";--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "folded_skeleton" text collate "C";--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "set_password" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_receipts" ADD CONSTRAINT "sign_in_receipts_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "profiles_skeleton" ON "profiles" USING btree ("skeleton");--> statement-breakpoint
CREATE INDEX "profiles_folded_skeleton" ON "profiles" USING btree ("folded_skeleton");--> statement-breakpoint
UPDATE "one_time_codes" SET "tried_from" = array_fill(''::text, ARRAY["wrong_tries"]);--> statement-breakpoint
ALTER TABLE "one_time_codes" DROP COLUMN "wrong_tries";--> statement-breakpoint
CREATE TABLE "play_session_ranks" (
	"player_id" uuid NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"ranks" jsonb NOT NULL,
	CONSTRAINT "play_session_ranks_player_id_ended_at_pk" PRIMARY KEY("player_id","ended_at")
);
--> statement-breakpoint
CREATE TABLE "play_session_sweep" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"played_at" timestamp (3) with time zone NOT NULL,
	"play_id" uuid NOT NULL
);--> statement-breakpoint
ALTER TABLE "presence" ALTER COLUMN "last_seen_at" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "presence" ADD COLUMN "app_seen_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "presence" ADD COLUMN "hidden_until" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "presence_in_app" ON "presence" USING btree ("app_seen_at") WHERE app_seen_at is not null;--> statement-breakpoint
DROP INDEX "packs_hidden";--> statement-breakpoint
ALTER TABLE "charts" ADD COLUMN "meter" smallint;--> statement-breakpoint
ALTER TABLE "charts" ADD COLUMN "correction" smallint;--> statement-breakpoint
ALTER TABLE "charts" ADD COLUMN "first_copy_id" uuid;--> statement-breakpoint
ALTER TABLE "charts" ADD COLUMN "counts_as" uuid GENERATED ALWAYS AS (coalesce(first_copy_id, id)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "charts" ADD COLUMN "dormant" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "packs" ADD COLUMN "settled_charts" integer;--> statement-breakpoint
ALTER TABLE "packs" ADD COLUMN "needs_reading" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "charts_hash" ON "charts" USING btree ("hash") WHERE hash is not null;--> statement-breakpoint
CREATE INDEX "charts_twins" ON "charts" USING btree ("first_copy_id") WHERE first_copy_id is not null;--> statement-breakpoint
CREATE INDEX "charts_dormant" ON "charts" USING btree ("id") WHERE dormant;--> statement-breakpoint
CREATE INDEX "packs_unsettled" ON "packs" USING btree ("id") WHERE settled_charts is not null;--> statement-breakpoint
CREATE INDEX "packs_to_read" ON "packs" USING btree ("published_at") WHERE needs_reading;--> statement-breakpoint
CREATE INDEX "plays_chart" ON "plays" USING btree ("chart_id");--> statement-breakpoint
UPDATE "charts" SET "dormant" = true
FROM "songs" JOIN "packs" ON "packs"."id" = "pack_id"
WHERE "songs"."id" = "song_id" AND "status" = 'hidden';--> statement-breakpoint
-- A job reads these zips again for their charts' hashes, and then merges the twins.
UPDATE "packs" SET "needs_reading" = true WHERE "archive_key" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "score_counts" DROP CONSTRAINT "score_counts_chart_id_pad_only_bucket_pk";--> statement-breakpoint
ALTER TABLE "bests" ADD COLUMN "country" text collate "C";--> statement-breakpoint
ALTER TABLE "bests" ADD COLUMN "region" text collate "C";--> statement-breakpoint
ALTER TABLE "score_counts" ADD COLUMN "place" text collate "C" DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "score_counts" ADD CONSTRAINT "score_counts_chart_id_pad_only_place_bucket_pk" PRIMARY KEY("chart_id","pad_only","place","bucket");--> statement-breakpoint
-- The recount gives each of their bests its place. Doing so here would rewrite the whole table.
INSERT INTO "pending_recounts" ("player_id")
SELECT "player_id" FROM "profiles" WHERE "profile_visibility" = 'everyone' OR "listed_locally"
ORDER BY "player_id" ON CONFLICT DO NOTHING;--> statement-breakpoint
CREATE TABLE "download_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"pack_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "packs" ADD COLUMN "is_draft" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "moderator_actions" ADD COLUMN "target_id" uuid;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "seen_name" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "seen_text" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "seen_picture_key" text;--> statement-breakpoint
ALTER TABLE "download_links" ADD CONSTRAINT "download_links_pack_id_packs_id_fk" FOREIGN KEY ("pack_id") REFERENCES "public"."packs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "download_links" ADD CONSTRAINT "download_links_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "download_links_session" ON "download_links" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "packs_drafts" ON "packs" USING btree ("created_at") WHERE is_draft;--> statement-breakpoint
CREATE INDEX "moderator_actions_target" ON "moderator_actions" USING btree ("target_id","seq");--> statement-breakpoint
CREATE INDEX "reports_picture" ON "reports" USING btree ("seen_picture_key") WHERE seen_picture_key is not null;--> statement-breakpoint
UPDATE "moderator_actions" SET "target_id" = "reports"."target_id" FROM "reports" WHERE "reports"."action_id" = "moderator_actions"."id" AND "moderator_actions"."player_id" IS NOT DISTINCT FROM "reports"."author_id";--> statement-breakpoint
-- An open report keeps its profile or pack from now on.
UPDATE "reports" SET "seen_name" = "display_name", "seen_picture_key" = "avatar_key" FROM "profiles" WHERE "status" = 'open' AND "target_type" = 'user' AND "player_id" = "target_id";--> statement-breakpoint
UPDATE "reports" SET "seen_name" = "title", "seen_text" = "description", "seen_picture_key" = "cover_key" FROM "packs" WHERE "reports"."status" = 'open' AND "target_type" = 'pack' AND "packs"."id" = "target_id";--> statement-breakpoint
ALTER TABLE "frozen_ratings" ALTER COLUMN "country" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "frozen_ratings" ALTER COLUMN "region" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "rank_history" ALTER COLUMN "country" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "rank_history" ALTER COLUMN "region" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "ratings" ALTER COLUMN "country" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "ratings" ALTER COLUMN "region" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "rank_snapshots" ADD COLUMN "taken_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "ratings" DROP COLUMN "noted_day";--> statement-breakpoint
ALTER TABLE "ratings" DROP COLUMN "world_week_ago";--> statement-breakpoint
ALTER TABLE "ratings" DROP COLUMN "country_week_ago";--> statement-breakpoint
ALTER TABLE "ratings" DROP COLUMN "region_week_ago";--> statement-breakpoint
-- Players whose profile is not public leave their country's and region's lists.
UPDATE rank_counts SET players = rank_counts.players - leaving.players
FROM (
	SELECT board, width, place, shortfall / width AS bucket, count(*) AS players
	FROM ratings,
		LATERAL (VALUES (country), (country || ':' || region)) AS places (place),
		(VALUES (16384), (1024), (32)) AS widths (width)
	WHERE listed AND profile_visibility <> 'everyone'
	GROUP BY 1, 2, 3, 4
) AS leaving
WHERE (rank_counts.board, rank_counts.width, rank_counts.place, rank_counts.bucket)
	= (leaving.board, leaving.width, leaving.place, leaving.bucket);--> statement-breakpoint
UPDATE ratings SET country = NULL, region = NULL WHERE profile_visibility <> 'everyone';--> statement-breakpoint
UPDATE frozen_ratings SET country = NULL, region = NULL
WHERE player_id IN (SELECT player_id FROM profiles WHERE profile_visibility <> 'everyone');--> statement-breakpoint
UPDATE rank_history SET country = NULL, region = NULL, country_ranks = '{}', region_ranks = '{}'
WHERE player_id IN (SELECT player_id FROM profiles WHERE profile_visibility <> 'everyone');--> statement-breakpoint
-- Ranks are counted from the indexes alone only on pages that a vacuum has seen since their last change.
ALTER TABLE ratings SET (autovacuum_vacuum_scale_factor = 0.03);--> statement-breakpoint
ALTER TABLE "arcade_bests" DROP CONSTRAINT "arcade_bests_player_id_arcade_id_chart_id_pk";--> statement-breakpoint
ALTER TABLE "arcade_bests" ADD CONSTRAINT "arcade_bests_player_id_arcade_id_chart_id_score_pk" PRIMARY KEY("player_id","arcade_id","chart_id","score");--> statement-breakpoint
INSERT INTO arcade_bests (player_id, arcade_id, chart_id, score, play_id, arrived_at, difficulty, listed)
SELECT player_id, arcade_id, chart_id, score, play_id, arrived_at, difficulty, listed FROM (
	SELECT player_id, arcade_id, chart_id, plays.score, plays.id AS play_id,
		played_at + late_ms * interval '1 ms' AS arrived_at, best.difficulty, best.listed,
		max(plays.score) OVER (
			PARTITION BY player_id, arcade_id, chart_id
			ORDER BY played_at + late_ms * interval '1 ms', plays.score, plays.id
			ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
		) AS best_before
	FROM plays JOIN arcade_bests AS best USING (player_id, arcade_id, chart_id)
	WHERE NOT plays.hidden
) AS played
WHERE score > coalesce(best_before, -1)
ON CONFLICT DO NOTHING;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "fast_plays" jsonb;--> statement-breakpoint
DROP INDEX "ratings_world";--> statement-breakpoint
CREATE INDEX "ratings_world" ON "ratings" USING btree ("board","shortfall","reached_at","player_id","rating","display_name","avatar_key","profile_visibility","country","region","level") WHERE listed;--> statement-breakpoint
-- No query filters on these arrays, and gathering their statistics is most of the time of an analyze.
ALTER TABLE rank_history
	ALTER world_ranks SET STATISTICS 0,
	ALTER country_ranks SET STATISTICS 0,
	ALTER region_ranks SET STATISTICS 0,
	ALTER ratings SET STATISTICS 0;--> statement-breakpoint
CREATE TABLE "song_search_keys" (
	"song_id" uuid PRIMARY KEY NOT NULL,
	"search_key" text collate "C" NOT NULL
);
--> statement-breakpoint
DROP INDEX "songs_search";--> statement-breakpoint
ALTER TABLE "song_search_keys" ADD CONSTRAINT "song_search_keys_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
INSERT INTO "song_search_keys" SELECT "id", "search_key" FROM "songs";--> statement-breakpoint
CREATE INDEX "song_search_grams" ON "song_search_keys" USING gin ((string_to_array(search_key, null) || string_to_array(regexp_replace(search_key, '(.)', '\1 \1', 'g'), ' '))) WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "bests_country_leaderboard" ON "bests" USING btree ("chart_id","pad_only","country","score" DESC NULLS FIRST,"arrived_at","play_id") WHERE listed and country is not null;--> statement-breakpoint
CREATE INDEX "bests_region_leaderboard" ON "bests" USING btree ("chart_id","pad_only","country","region","score" DESC NULLS FIRST,"arrived_at","play_id") WHERE listed and region is not null;
