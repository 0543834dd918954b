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
ALTER TABLE "friendships" DROP COLUMN "alerted_at";