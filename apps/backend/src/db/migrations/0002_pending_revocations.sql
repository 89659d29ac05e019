CREATE TABLE "pending_revocations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider_id" text NOT NULL,
	"sealed_grant" text NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
