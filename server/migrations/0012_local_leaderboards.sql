ALTER TABLE "score_counts" DROP CONSTRAINT "score_counts_chart_id_pad_only_bucket_pk";--> statement-breakpoint
ALTER TABLE "bests" ADD COLUMN "country" text collate "C";--> statement-breakpoint
ALTER TABLE "bests" ADD COLUMN "region" text collate "C";--> statement-breakpoint
ALTER TABLE "score_counts" ADD COLUMN "place" text collate "C" DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "score_counts" ADD CONSTRAINT "score_counts_chart_id_pad_only_place_bucket_pk" PRIMARY KEY("chart_id","pad_only","place","bucket");--> statement-breakpoint
-- The recount gives each of their bests its place. Doing so here would rewrite the whole table.
INSERT INTO "pending_recounts" ("player_id")
SELECT "player_id" FROM "profiles" WHERE "profile_visibility" = 'everyone' OR "listed_locally"
ORDER BY "player_id" ON CONFLICT DO NOTHING;
