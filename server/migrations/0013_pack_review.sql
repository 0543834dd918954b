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
UPDATE "reports" SET "seen_name" = "title", "seen_text" = "description", "seen_picture_key" = "cover_key" FROM "packs" WHERE "reports"."status" = 'open' AND "target_type" = 'pack' AND "packs"."id" = "target_id";
