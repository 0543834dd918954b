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
ALTER TABLE ratings SET (autovacuum_vacuum_scale_factor = 0.03);
