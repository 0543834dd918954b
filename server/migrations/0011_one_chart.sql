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
UPDATE "packs" SET "needs_reading" = true WHERE "archive_key" IS NOT NULL;
