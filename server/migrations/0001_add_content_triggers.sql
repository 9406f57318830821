INSERT INTO content_version DEFAULT VALUES;
--> statement-breakpoint

-- SECURITY DEFINER lets an editor's role work without privileges on content_version.
CREATE FUNCTION replace_content_version() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE content_version SET version = gen_random_uuid();
  RETURN NULL;
END $$;
--> statement-breakpoint

-- The equivalent of foreign keys for the ids inside jsonb columns.
CREATE FUNCTION check_content_references() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  dangling record;
BEGIN
  WITH documents AS (
    SELECT 'guides' AS table_name, id, steps AS body FROM guides
    UNION ALL
    SELECT 'problem_guides', id, jsonb_build_array(opening_step, nodes) FROM problem_guides
  )
  SELECT documents.table_name, documents.id, field.key, field.value INTO dangling
  FROM documents,
    jsonb_path_query(body, 'strict $.** ? (@.type() == "object")') AS item,
    jsonb_each_text(item) AS field
  WHERE CASE
    WHEN field.key IN ('productId', 'bromineProductId') THEN field.value NOT IN (SELECT id FROM products)
    WHEN field.key = 'guideId' THEN field.value NOT IN (SELECT id FROM guides)
    WHEN field.key = 'taskId' THEN field.value NOT IN (SELECT id FROM care_tasks)
    WHEN field.key = 'problemId' THEN field.value NOT IN (SELECT id FROM problem_guides)
    WHEN field.key = 'nodeId' THEN NOT body -> 1 @> jsonb_build_array(jsonb_build_object('id', field.value))
  END
  LIMIT 1;

  IF FOUND THEN
    RAISE foreign_key_violation USING MESSAGE = format(
      '%s row "%s" has %s "%s", which does not exist',
      dangling.table_name, dangling.id, dangling.key, dangling.value
    );
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint

DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY[
    'parameter_ranges', 'products', 'guides', 'problem_guides', 'care_steps', 'care_tasks'
  ] LOOP
    EXECUTE format(
      'CREATE TRIGGER replace_content_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON %I
       FOR EACH STATEMENT EXECUTE FUNCTION replace_content_version()', table_name);
  END LOOP;

  FOREACH table_name IN ARRAY ARRAY['products', 'guides', 'problem_guides', 'care_tasks'] LOOP
    EXECUTE format(
      'CREATE CONSTRAINT TRIGGER check_content_references AFTER INSERT OR UPDATE OR DELETE ON %I
       DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_content_references()', table_name);
  END LOOP;
END $$;
