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
ALTER TABLE "charts" DROP COLUMN "label";