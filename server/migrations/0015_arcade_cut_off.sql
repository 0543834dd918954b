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
ON CONFLICT DO NOTHING;
