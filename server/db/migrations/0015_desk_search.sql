-- Typed text and what is looked for are folded alike: no accents, case, spacing or punctuation.
-- The alphabets are spelled out, since `lower` knows only ASCII under some locales.
CREATE FUNCTION search_words(typed text) RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
	SELECT array_remove(regexp_split_to_array(
		regexp_replace(
			replace(replace(replace(
				translate(
					lower(regexp_replace(normalize(typed, NFKD), '[\u0300-\u036f]', '', 'g')),
					'ØøŁłĐđıẞÆŒςΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЄІЈЉЊЂЋЏҐ',
					'oollddißæœσαβγδεζηθικλμνξοπρστυφχψωабвгдежзиклмнопрстуфхцчшщъыьэюяєіјљњђћџґ'),
				'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'),
			'([\u3400-\u9fff])', ' \1 ', 'g'),
		'[\u0001-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u00bf\u02bc\u2000-\u206f]+'), '')
$$;--> statement-breakpoint
CREATE FUNCTION search_key(typed text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
	SELECT left(array_to_string(search_words(typed), ''), 60)
$$;--> statement-breakpoint
-- A search looks for the start of a term, so there is one that starts at each word, and at each digit of a phone.
CREATE FUNCTION search_terms(name text, phone text, email text) RETURNS SETOF text LANGUAGE sql IMMUTABLE AS $$
	SELECT left(array_to_string(words[n:] || words[:n - 1], ''), 60)
	FROM (VALUES (search_words(name)), (search_words(email))) typed (words), generate_subscripts(words, 1) n
	UNION
	SELECT substr(digits, n) FROM search_key(phone) digits, generate_series(1, length(digits) - 3) n
$$;--> statement-breakpoint
CREATE FUNCTION index_customer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	DELETE FROM customer_terms WHERE owner_id = NEW.id;
	INSERT INTO customer_terms SELECT NEW.centre_id, search_terms(NEW.name, NEW.phone, NEW.email), NEW.id;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER customers_terms AFTER INSERT OR UPDATE ON customers FOR EACH ROW EXECUTE FUNCTION index_customer();--> statement-breakpoint
CREATE FUNCTION index_booker() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	IF NOT EXISTS (SELECT FROM customer_terms WHERE owner_id = NEW.user_id AND centre_id = NEW.centre_id) THEN
		INSERT INTO customer_terms SELECT NEW.centre_id, search_terms(display_name, NULL, email), id
		FROM users WHERE id = NEW.user_id ON CONFLICT DO NOTHING;
	END IF;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER bookings_terms AFTER INSERT ON bookings FOR EACH ROW WHEN (NEW.customer_id IS NULL)
	EXECUTE FUNCTION index_booker();--> statement-breakpoint
CREATE FUNCTION reindex_user() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	centre_ids text[] := ARRAY(SELECT DISTINCT centre_id FROM customer_terms WHERE owner_id = NEW.id);
BEGIN
	DELETE FROM customer_terms WHERE owner_id = NEW.id;
	INSERT INTO customer_terms SELECT centre_id, search_terms(NEW.display_name, NULL, NEW.email), NEW.id
	FROM unnest(centre_ids) centre_id;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER users_terms AFTER UPDATE OF display_name, email ON users FOR EACH ROW EXECUTE FUNCTION reindex_user();--> statement-breakpoint
INSERT INTO customer_terms SELECT centre_id, search_terms(display_name, NULL, email), users.id
FROM (SELECT DISTINCT centre_id, user_id FROM bookings) booked JOIN users ON users.id = booked.user_id;
