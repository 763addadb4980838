-- Each practice's transactions take this role, which row-level security binds.
-- Roles belong to the whole server, so another database may have made it.
DO $$ BEGIN
	IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'clinical_record_practice') THEN
		CREATE ROLE clinical_record_practice NOLOGIN;
		GRANT clinical_record_practice TO CURRENT_USER;
	END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;
--> statement-breakpoint
GRANT USAGE ON SCHEMA public TO clinical_record_practice;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO clinical_record_practice;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT USAGE ON SEQUENCES TO clinical_record_practice;
