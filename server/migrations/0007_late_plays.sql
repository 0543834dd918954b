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
UPDATE "tournaments" SET "qualifiers_opened_at" = now() WHERE "status" = 'qualifiers';
