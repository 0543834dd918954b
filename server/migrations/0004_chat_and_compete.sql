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
WHERE sent_at > blocks.created_at;
