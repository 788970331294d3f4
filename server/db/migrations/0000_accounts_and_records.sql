CREATE TYPE "public"."product_id" AS ENUM('monthly', 'yearly');--> statement-breakpoint
CREATE TYPE "public"."subscription_status" AS ENUM('active', 'expired', 'grace', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."default_unit" AS ENUM('g', 'oz');--> statement-breakpoint
CREATE TYPE "public"."food_source" AS ENUM('database', 'custom', 'edited');--> statement-breakpoint
CREATE TYPE "public"."item_mode" AS ENUM('amount', 'driver');--> statement-breakpoint
CREATE TYPE "public"."macro" AS ENUM('protein', 'carb', 'fat');--> statement-breakpoint
CREATE TABLE "deleted_accounts" (
	"id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"address_hash" text NOT NULL,
	"client_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"tries" integer NOT NULL,
	"used" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_hash" text,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"original_transaction_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" "product_id" NOT NULL,
	"status" "subscription_status" NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE UNLOGGED TABLE "sync_epoch" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"value" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"counter" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "catalogue_foods" (
	"external_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"brand" text,
	"gtin" text COLLATE "C",
	"protein" numeric NOT NULL,
	"carb" numeric NOT NULL,
	"fat" numeric NOT NULL,
	"measures" jsonb NOT NULL,
	"aliases" text,
	"terms" "tsvector" NOT NULL,
	"base_cost" real NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_terms" (
	"term" text COLLATE "C" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_goals" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"effective_from" date NOT NULL,
	"protein" numeric NOT NULL,
	"carb" numeric NOT NULL,
	"fat" numeric NOT NULL,
	CONSTRAINT "daily_goals_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "daily_goals_macros" CHECK ("daily_goals"."protein" >= 0 and "daily_goals"."carb" >= 0 and "daily_goals"."fat" >= 0)
);
--> statement-breakpoint
CREATE TABLE "log_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"date" date NOT NULL,
	"slot_id" uuid,
	"food_id" text NOT NULL,
	"food" jsonb NOT NULL,
	"amount" numeric NOT NULL,
	"unit" text NOT NULL,
	"driver_macro" "macro",
	"driver_grams" numeric,
	"protein" numeric,
	"carb" numeric,
	"fat" numeric,
	"source_meal_id" uuid,
	"meal_multiple" numeric,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "log_entries_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "log_entries_amounts" CHECK ("log_entries"."amount" > 0 and "log_entries"."driver_grams" > 0 and "log_entries"."meal_multiple" > 0),
	CONSTRAINT "log_entries_macros" CHECK ("log_entries"."protein" >= 0 and "log_entries"."carb" >= 0 and "log_entries"."fat" >= 0)
);
--> statement-breakpoint
CREATE TABLE "meal_items" (
	"user_id" uuid NOT NULL,
	"meal_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"id" text NOT NULL,
	"order" integer NOT NULL,
	"mode" "item_mode" NOT NULL,
	"locked" boolean NOT NULL,
	"food_id" text NOT NULL,
	"food" jsonb NOT NULL,
	"amount" numeric NOT NULL,
	"unit" text NOT NULL,
	"driver_macro" "macro",
	"driver_grams" numeric,
	CONSTRAINT "meal_items_user_id_meal_id_position_pk" PRIMARY KEY("user_id","meal_id","position"),
	CONSTRAINT "meal_items_amounts" CHECK ("meal_items"."amount" > 0 and "meal_items"."driver_grams" > 0),
	CONSTRAINT "meal_items_driver" CHECK ("meal_items"."mode" = 'amount' or num_nulls("meal_items"."driver_macro", "meal_items"."driver_grams") = 0)
);
--> statement-breakpoint
CREATE TABLE "meals" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"goal_p" numeric,
	"goal_c" numeric,
	"goal_f" numeric,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "meals_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "meals_name" CHECK (char_length("meals"."name") between 1 and 60),
	CONSTRAINT "meals_goal" CHECK ("meals"."goal_p" >= 0 and "meals"."goal_c" >= 0 and "meals"."goal_f" >= 0)
);
--> statement-breakpoint
CREATE TABLE "recurring_meals" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"order" integer NOT NULL,
	"retired_from" date,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "recurring_meals_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "recurring_meals_name" CHECK (char_length("recurring_meals"."name") between 1 and 40)
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"default_unit" "default_unit" NOT NULL,
	CONSTRAINT "settings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "slot_goals" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"slot_id" uuid NOT NULL,
	"effective_from" date NOT NULL,
	"protein" numeric,
	"carb" numeric,
	"fat" numeric,
	CONSTRAINT "slot_goals_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "slot_goals_macros" CHECK ("slot_goals"."protein" >= 0 and "slot_goals"."carb" >= 0 and "slot_goals"."fat" >= 0)
);
--> statement-breakpoint
CREATE TABLE "user_foods" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"source" "food_source" NOT NULL,
	"external_id" text,
	"barcode" text,
	"copied_from_id" text,
	"name" text NOT NULL,
	"brand" text,
	"ref_amount" numeric NOT NULL,
	"unit" text NOT NULL,
	"grams_per_unit" numeric,
	"measures" jsonb NOT NULL,
	"protein" numeric,
	"carb" numeric,
	"fat" numeric,
	CONSTRAINT "user_foods_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "user_foods_name" CHECK (char_length("user_foods"."name") between 1 and 80),
	CONSTRAINT "user_foods_amounts" CHECK ("user_foods"."ref_amount" > 0 and "user_foods"."grams_per_unit" > 0),
	CONSTRAINT "user_foods_macros" CHECK ("user_foods"."protein" >= 0 and "user_foods"."carb" >= 0 and "user_foods"."fat" >= 0)
);
--> statement-breakpoint
CREATE TABLE "versions" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"id" text NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"revised" boolean NOT NULL,
	CONSTRAINT "versions_user_id_id_type_pk" PRIMARY KEY("user_id","id","type")
);
--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_goals" ADD CONSTRAINT "daily_goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_items" ADD CONSTRAINT "meal_items_user_id_meal_id_meals_user_id_id_fk" FOREIGN KEY ("user_id","meal_id") REFERENCES "public"."meals"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meals" ADD CONSTRAINT "meals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_meals" ADD CONSTRAINT "recurring_meals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settings" ADD CONSTRAINT "settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slot_goals" ADD CONSTRAINT "slot_goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_foods" ADD CONSTRAINT "user_foods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "versions" ADD CONSTRAINT "versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_address" ON "sign_in_codes" USING btree ("address_hash");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_client" ON "sign_in_codes" USING btree ("client_hash");--> statement-breakpoint
CREATE INDEX "sign_ins_by_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_by_user" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "catalogue_foods_by_gtin" ON "catalogue_foods" USING btree ("gtin") WHERE "catalogue_foods"."gtin" is not null;--> statement-breakpoint
CREATE INDEX "catalogue_generic_foods_by_term" ON "catalogue_foods" USING gin ("terms") WHERE "catalogue_foods"."gtin" is null;--> statement-breakpoint
CREATE INDEX "catalogue_products_by_term" ON "catalogue_foods" USING gin ("terms") WHERE "catalogue_foods"."gtin" is not null;--> statement-breakpoint
CREATE INDEX "log_entries_as_eaten" ON "log_entries" USING btree ("user_id","date","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "versions_in_order" ON "versions" USING btree ("user_id","seq");