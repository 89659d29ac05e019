CREATE TABLE "pending_password_notices" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"provider_name" text NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "pending_password_notices" ADD CONSTRAINT "pending_password_notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;