CREATE TYPE "public"."dose_unit" AS ENUM('g', 'ml');--> statement-breakpoint
CREATE TYPE "public"."parameter" AS ENUM('ph', 'totalAlkalinity', 'calciumHardness', 'freeChlorine', 'combinedChlorine', 'bromine');--> statement-breakpoint
CREATE TYPE "public"."sanitizer" AS ENUM('chlorine', 'bromine');--> statement-breakpoint
CREATE TYPE "public"."units" AS ENUM('metric', 'imperial');--> statement-breakpoint
CREATE TYPE "public"."frequency" AS ENUM('weekly', 'monthly', 'quarterly');--> statement-breakpoint
CREATE TYPE "public"."hold_rule" AS ENUM('sanitizerHigh', 'addedRecently', 'recentShock');--> statement-breakpoint
CREATE TYPE "public"."product_kind" AS ENUM('ph_up', 'ph_down', 'alk_up', 'calcium_up', 'chlorine', 'bromine', 'shock', 'clarifier', 'antifoam', 'scale_stain', 'filter_cleaner', 'line_cleaner');--> statement-breakpoint
CREATE TYPE "public"."tub_condition" AS ENUM('chlorine', 'bromine', 'lowVolumePerSeat', 'singleFilter', 'multipleFilters');--> statement-breakpoint
CREATE TYPE "public"."tub_date" AS ENUM('lastFilterCleanDate', 'fillDate');--> statement-breakpoint
CREATE TYPE "public"."dose_source" AS ENUM('plan', 'weekly', 'problem', 'guide', 'calculator');--> statement-breakpoint
CREATE TYPE "public"."plan_outcome" AS ENUM('balanced', 'balancedSoFar', 'needsBalancing');--> statement-breakpoint
CREATE TYPE "public"."plan_status" AS ENUM('open', 'completed', 'superseded');--> statement-breakpoint
CREATE TYPE "public"."step_kind" AS ENUM('dose', 'action', 'note', 'retest');--> statement-breakpoint
CREATE TABLE "settings" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"display_name" text,
	"region" text,
	"units" "units" NOT NULL,
	"reminders_on" boolean NOT NULL,
	"reminder_day" integer NOT NULL,
	"reminder_time" text NOT NULL,
	CONSTRAINT "settings_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "settings_id_check" CHECK ("settings"."id" = user_id),
	CONSTRAINT "settings_reminder_day_check" CHECK ("settings"."reminder_day" BETWEEN 0 AND 6)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_completions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"tub_id" uuid NOT NULL,
	"task_id" text NOT NULL,
	"week_start" date NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "task_completions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "care_steps" (
	"id" text PRIMARY KEY NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"steps" text[] NOT NULL,
	"product_id" text,
	"hold_rules" "hold_rule"[] NOT NULL,
	CONSTRAINT "care_steps_id_check" CHECK ("care_steps"."id" ~ '^[a-z0-9-]{1,64}$')
);
--> statement-breakpoint
CREATE TABLE "care_tasks" (
	"id" text PRIMARY KEY NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"frequency" "frequency" NOT NULL,
	"minutes" integer NOT NULL,
	"minutes_per_filter" integer,
	"steps" text[] NOT NULL,
	"condition" "tub_condition",
	"guide_id" text,
	"opens_new_test" boolean,
	"resets_date" "tub_date",
	CONSTRAINT "care_tasks_id_check" CHECK ("care_tasks"."id" ~ '^[a-z0-9-]{1,64}$'),
	CONSTRAINT "care_tasks_minutes_check" CHECK ("care_tasks"."minutes" > 0),
	CONSTRAINT "care_tasks_minutes_per_filter_check" CHECK ("care_tasks"."minutes_per_filter" > 0)
);
--> statement-breakpoint
CREATE TABLE "content_seeds" (
	"table_name" text NOT NULL,
	"row_id" text NOT NULL,
	"value" jsonb NOT NULL,
	CONSTRAINT "content_seeds_table_name_row_id_pk" PRIMARY KEY("table_name","row_id")
);
--> statement-breakpoint
CREATE TABLE "content_version" (
	"version" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guides" (
	"id" text PRIMARY KEY NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"illustration" text NOT NULL,
	"minutes" integer NOT NULL,
	"minutes_per_filter" integer,
	"supplies" text[] NOT NULL,
	"steps" jsonb NOT NULL,
	"resets_date" "tub_date",
	CONSTRAINT "guides_id_check" CHECK ("guides"."id" ~ '^[a-z0-9-]{1,64}$'),
	CONSTRAINT "guides_minutes_check" CHECK ("guides"."minutes" > 0),
	CONSTRAINT "guides_minutes_per_filter_check" CHECK ("guides"."minutes_per_filter" > 0),
	CONSTRAINT "guides_steps_check" CHECK (jsonb_array_length(steps) > 0)
);
--> statement-breakpoint
CREATE TABLE "parameter_ranges" (
	"parameter" "parameter" PRIMARY KEY NOT NULL,
	"position" integer NOT NULL,
	"min" double precision NOT NULL,
	"max" double precision NOT NULL,
	"ideal_low" double precision NOT NULL,
	"ideal_high" double precision NOT NULL,
	"unit" text NOT NULL,
	"description" text NOT NULL,
	"swatch_values" double precision[] NOT NULL,
	CONSTRAINT "parameter_ranges_order_check" CHECK (min <= ideal_low AND ideal_low < ideal_high AND ideal_high <= max)
);
--> statement-breakpoint
CREATE TABLE "problem_guides" (
	"id" text PRIMARY KEY NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"illustration" text NOT NULL,
	"opening_step" jsonb,
	"medical_note" text,
	"nodes" jsonb NOT NULL,
	CONSTRAINT "problem_guides_id_check" CHECK ("problem_guides"."id" ~ '^[a-z0-9-]{1,64}$'),
	CONSTRAINT "problem_guides_nodes_check" CHECK (jsonb_array_length(nodes) > 0)
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" text PRIMARY KEY NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"kind" "product_kind" NOT NULL,
	"sanitizer" "sanitizer",
	"ingredient" text NOT NULL,
	"purpose" text NOT NULL,
	"usage" text NOT NULL,
	"safety" text NOT NULL,
	"dose_amount" double precision NOT NULL,
	"dose_unit" "dose_unit" NOT NULL,
	"dose_basis_litres" double precision NOT NULL,
	"effect_per_dose" double precision,
	"effect_parameter" "parameter",
	"measure_name" text,
	"measure_amount" double precision,
	"wait_minutes" integer NOT NULL,
	CONSTRAINT "products_id_check" CHECK ("products"."id" ~ '^[a-z0-9-]{1,64}$'),
	CONSTRAINT "products_dose_amount_check" CHECK ("products"."dose_amount" > 0),
	CONSTRAINT "products_dose_basis_litres_check" CHECK ("products"."dose_basis_litres" > 0),
	CONSTRAINT "products_effect_per_dose_check" CHECK ("products"."effect_per_dose" <> 0),
	CONSTRAINT "products_measure_amount_check" CHECK ("products"."measure_amount" > 0),
	CONSTRAINT "products_wait_minutes_check" CHECK ("products"."wait_minutes" BETWEEN 0 AND 10080),
	CONSTRAINT "products_effect_pair_check" CHECK (num_nulls(effect_per_dose, effect_parameter) <> 1),
	CONSTRAINT "products_measure_pair_check" CHECK (num_nulls(measure_name, measure_amount) <> 1)
);
--> statement-breakpoint
CREATE TABLE "dose_records" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"tub_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"amount" double precision NOT NULL,
	"unit" "dose_unit" NOT NULL,
	"source" "dose_source" NOT NULL,
	"wait_minutes" integer NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	"withdrawn_at" timestamp (3) with time zone,
	CONSTRAINT "dose_records_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "action_plans" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"tub_id" uuid NOT NULL,
	"test_id" uuid NOT NULL,
	"status" "plan_status" NOT NULL,
	"outcome" "plan_outcome" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "action_plans_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "plan_steps" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"tub_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"step_order" integer NOT NULL,
	"kind" "step_kind" NOT NULL,
	"title" text NOT NULL,
	"instruction" text NOT NULL,
	"product_id" text,
	"amount" double precision,
	"unit" "dose_unit",
	"parameter" "parameter",
	"from_value" double precision,
	"to_value" double precision,
	"wait_minutes" integer NOT NULL,
	"done" boolean NOT NULL,
	"done_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "plan_steps_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "applied_mutations" (
	"user_id" uuid NOT NULL,
	"mutation_id" uuid NOT NULL,
	CONSTRAINT "applied_mutations_user_id_mutation_id_pk" PRIMARY KEY("user_id","mutation_id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"entity" text NOT NULL,
	"tub_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "tombstones_user_id_id_entity_pk" PRIMARY KEY("user_id","id","entity")
);
--> statement-breakpoint
CREATE TABLE "tubs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"volume_litres" double precision NOT NULL,
	"sanitizer" "sanitizer" NOT NULL,
	"seats" integer,
	"filter_count" integer NOT NULL,
	"fill_date" date NOT NULL,
	"refilled_at" timestamp (3) with time zone,
	"last_filter_clean_date" date,
	"region" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"field_updated_at" jsonb NOT NULL,
	CONSTRAINT "tubs_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "tubs_volume_litres_check" CHECK ("tubs"."volume_litres" BETWEEN 200 AND 5000),
	CONSTRAINT "tubs_filter_count_check" CHECK ("tubs"."filter_count" BETWEEN 1 AND 4)
);
--> statement-breakpoint
CREATE TABLE "water_tests" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"tub_id" uuid NOT NULL,
	"tested_at" timestamp (3) with time zone NOT NULL,
	"ph" double precision,
	"total_alkalinity" double precision,
	"calcium_hardness" double precision,
	"free_chlorine" double precision,
	"total_chlorine" double precision,
	"bromine" double precision,
	"notes" text,
	CONSTRAINT "water_tests_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "settings" ADD CONSTRAINT "settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_completions" ADD CONSTRAINT "task_completions_tub_id_fk" FOREIGN KEY ("user_id","tub_id") REFERENCES "public"."tubs"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_steps" ADD CONSTRAINT "care_steps_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_tasks" ADD CONSTRAINT "care_tasks_guide_id_guides_id_fk" FOREIGN KEY ("guide_id") REFERENCES "public"."guides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dose_records" ADD CONSTRAINT "dose_records_tub_id_fk" FOREIGN KEY ("user_id","tub_id") REFERENCES "public"."tubs"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_plans" ADD CONSTRAINT "action_plans_test_id_fk" FOREIGN KEY ("user_id","test_id") REFERENCES "public"."water_tests"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_steps" ADD CONSTRAINT "plan_steps_plan_id_fk" FOREIGN KEY ("user_id","plan_id") REFERENCES "public"."action_plans"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_mutations" ADD CONSTRAINT "applied_mutations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tubs" ADD CONSTRAINT "tubs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_tests" ADD CONSTRAINT "water_tests_tub_id_fk" FOREIGN KEY ("user_id","tub_id") REFERENCES "public"."tubs"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "task_completions_user_id_revision_index" ON "task_completions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "task_completions_tub_id_user_id_week_start_id_index" ON "task_completions" USING btree ("tub_id","user_id","week_start","id");--> statement-breakpoint
CREATE INDEX "dose_records_user_id_revision_index" ON "dose_records" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "dose_records_tub_id_user_id_added_at_id_index" ON "dose_records" USING btree ("tub_id","user_id","added_at","id");--> statement-breakpoint
CREATE INDEX "action_plans_user_id_revision_index" ON "action_plans" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "action_plans_test_id_user_id_index" ON "action_plans" USING btree ("test_id","user_id");--> statement-breakpoint
CREATE INDEX "action_plans_tub_id_user_id_created_at_id_index" ON "action_plans" USING btree ("tub_id","user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "plan_steps_user_id_revision_index" ON "plan_steps" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "plan_steps_plan_id_user_id_index" ON "plan_steps" USING btree ("plan_id","user_id");--> statement-breakpoint
CREATE INDEX "tombstones_user_id_revision_index" ON "tombstones" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "water_tests_user_id_revision_index" ON "water_tests" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "water_tests_tub_id_user_id_tested_at_id_index" ON "water_tests" USING btree ("tub_id","user_id","tested_at","id");