-- A hire, an open job, and an agreement whose job was deleted, as revision 0003 stored them.
INSERT INTO users (id, role, display_name, language, lat, lng, area_label, address_line,
    terms_accepted_at, created_at)
SELECT gen_random_uuid(), role, 'Asha Rao', 'en', 12.9352, 77.6245, 'Koramangala', '', now(), now()
FROM unnest(ARRAY['homeowner', 'professional']) AS role;

INSERT INTO professional_profiles (user_id, categories, skills, experience_years, spoken_languages,
    pay_period, radius_km, kyc_status, is_searchable, geohash, cell_lat, cell_lng)
SELECT id, '{cook}', '{}', 6, '{}', 'month', 5, 'none', true, 'tdr1w6u', lat, lng
FROM users WHERE role = 'professional';

INSERT INTO jobs (id, owner_id, category, title, description, skills, budget_min, budget_max,
    pay_period, schedule, lat, lng, area_label, address_line, status, expires_at,
    is_expiry_reminder_sent, geohash, cell_lat, cell_lng, created_at)
SELECT gen_random_uuid(), id, 'cook', 'Cook for four', 'Breakfast and lunch boxes.', '{}', 9000,
    12000, 'month', '{"days": [1, 2, 3], "shifts": [{"start_hour": 7.0, "end_hour": 9.5}]}',
    lat, lng, area_label, '', status, now() + interval '30 days', false, 'tdr1w6u', lat, lng, now()
FROM users, unnest(ARRAY['hired', 'open']) AS status WHERE role = 'homeowner';

INSERT INTO applications (id, job_id, professional_id, note, status, distance_km, is_read,
    created_at)
SELECT gen_random_uuid(), id, user_id, '', 'hired', 0, true, now()
FROM jobs, professional_profiles WHERE status = 'hired';

INSERT INTO agreements (id, application_id, job_id, homeowner_id, professional_id, job_title,
    job_category, salary, pay_period, working_days, daily_hours, weekly_offs,
    paid_holidays_per_year, start_date, special_terms, status, version, homeowner_signed_at,
    professional_signed_at, created_at)
SELECT gen_random_uuid(), CASE WHEN has_job THEN applications.id END,
    CASE WHEN has_job THEN job_id END, owner_id, professional_id, title, category, 11000, 'month',
    '{1,2}', 2.5, '{7}', 12, current_date - 60, '', 'accepted', 1, now(), now(), now()
FROM applications JOIN jobs ON jobs.id = job_id, unnest(ARRAY[true, false]) AS has_job;

-- A report about the homeowner's job, from a time that would make both accounts idle.
UPDATE users SET phone_hash = role, created_at = now() - interval '100 days';

INSERT INTO reports (id, reporter_id, target_user_id, reason, note, evidence, created_at)
SELECT gen_random_uuid(), reporter.id, target.id, 'fraud', '', jsonb_build_object(
    'reporter', jsonb_build_object('id', reporter.id, 'displayName', 'Asha Rao', 'photoUrl', NULL),
    'target', jsonb_build_object('id', target.id, 'displayName', 'Asha Rao', 'photoUrl', NULL),
    'job', jsonb_build_object('id', gen_random_uuid(), 'title', 'Cook', 'description', 'Pay a fee'),
    'messages', jsonb_build_array()
), target.created_at
FROM users AS reporter, users AS target
WHERE reporter.role = 'professional' AND target.role = 'homeowner';
