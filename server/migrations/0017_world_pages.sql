DROP INDEX "ratings_world";--> statement-breakpoint
CREATE INDEX "ratings_world" ON "ratings" USING btree ("board","shortfall","reached_at","player_id","rating","display_name","avatar_key","profile_visibility","country","region","level") WHERE listed;--> statement-breakpoint
-- No query filters on these arrays, and gathering their statistics is most of the time of an analyze.
ALTER TABLE rank_history
	ALTER world_ranks SET STATISTICS 0,
	ALTER country_ranks SET STATISTICS 0,
	ALTER region_ranks SET STATISTICS 0,
	ALTER ratings SET STATISTICS 0;
