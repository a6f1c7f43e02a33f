CREATE TABLE staff_members (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- The address that signs in to the console. It does not follow users.email, which a member's
  -- token can change.
  email text NOT NULL UNIQUE,
  granted_at timestamptz(3) NOT NULL
);

CREATE TABLE staff_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES staff_members ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX staff_sessions_user ON staff_sessions (user_id);

CREATE TABLE report_cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint GENERATED ALWAYS AS IDENTITY,
  target_type text NOT NULL CHECK (target_type IN
    ('post', 'comment', 'message', 'user', 'hub', 'session', 'aiMessage', 'liveComment')),
  -- No foreign key: a case outlives its target.
  target_id uuid NOT NULL,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'actioned', 'dismissed')),
  priority text NOT NULL DEFAULT 'low' CHECK (priority IN ('urgent', 'high', 'medium', 'low')),
  report_count integer NOT NULL DEFAULT 0,
  -- Ascending list order. Open: {priority index, -report_count, created_at}. Decided: {-decided_at}.
  sort_key bigint[] NOT NULL DEFAULT '{}',
  excerpt text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  decided_at timestamptz(3) CHECK ((decided_at IS NULL) = (state = 'open')),
  decided_by uuid REFERENCES users ON DELETE SET NULL,
  UNIQUE (state, target_type, sort_key, id)
);
CREATE UNIQUE INDEX report_cases_open_target ON report_cases (target_id, target_type)
  WHERE state = 'open' AND target_type <> 'liveComment';
CREATE INDEX report_cases_target ON report_cases (target_id);
CREATE INDEX report_cases_queue ON report_cases (state, sort_key, id);
CREATE INDEX report_cases_author ON report_cases (author_id, created_at DESC, id DESC);
CREATE INDEX report_cases_decided_by ON report_cases (decided_by);
CREATE INDEX report_cases_decided_at ON report_cases (decided_at) INCLUDE (created_at);

-- The foreign key copies a case's list columns here, so that filtering by reason reads one index.
CREATE TABLE report_case_reasons (
  case_id uuid NOT NULL,
  reason text NOT NULL,
  report_count integer NOT NULL,
  state text NOT NULL,
  target_type text NOT NULL,
  sort_key bigint[] NOT NULL,
  PRIMARY KEY (case_id, reason),
  FOREIGN KEY (state, target_type, sort_key, case_id)
    REFERENCES report_cases (state, target_type, sort_key, id) ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX report_case_reasons_queue ON report_case_reasons (reason, state, sort_key, case_id);
CREATE INDEX report_case_reasons_type_queue
  ON report_case_reasons (reason, state, target_type, sort_key, case_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL REFERENCES report_cases ON DELETE CASCADE,
  -- Null for the word filter, and after the reporter was purged.
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL,
  note text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (case_id, reporter_id)
);
CREATE INDEX reports_case ON reports (case_id, (note <> '') DESC, created_at DESC);
CREATE INDEX reports_reporter ON reports (reporter_id, created_at DESC, id DESC);
CREATE INDEX reports_created_at ON reports (created_at);

-- Each distinct version of the target that was reported. Deleted when the case is decided.
CREATE TABLE report_evidence (
  case_id uuid NOT NULL REFERENCES report_cases ON DELETE CASCADE,
  snapshot_hash bytea NOT NULL,
  snapshot jsonb NOT NULL,
  captured_at timestamptz(3) NOT NULL,
  PRIMARY KEY (case_id, snapshot_hash)
);

CREATE TABLE filter_words (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE audit_entries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  action text NOT NULL,
  -- Null for the operator's command.
  staff_id uuid REFERENCES users ON DELETE SET NULL,
  subject_id uuid REFERENCES users ON DELETE SET NULL,
  case_id uuid REFERENCES report_cases ON DELETE SET NULL,
  target_type text,
  target_id uuid,
  reason text,
  note text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX audit_entries_action ON audit_entries (action, id);
CREATE INDEX audit_entries_staff ON audit_entries (staff_id, id);
CREATE INDEX audit_entries_subject ON audit_entries (subject_id, id);
CREATE INDEX audit_entries_case ON audit_entries (case_id);
CREATE INDEX audit_entries_target ON audit_entries (target_id);

-- For the console's lists and overview.
CREATE INDEX users_console_newest ON users (created_at DESC, id DESC) WHERE handle IS NOT NULL;
CREATE INDEX users_console_suspended ON users (created_at DESC, id DESC)
  WHERE suspended_at IS NOT NULL;
CREATE INDEX users_console_search ON users
  USING gin (
    fold_search_text(handle COLLATE "default" || ' ' || display_name || ' ' || coalesce(email, ''))
    gin_trgm_ops);
CREATE INDEX hubs_console_newest ON hubs (created_at DESC, id DESC);
CREATE INDEX hubs_console_closed ON hubs (created_at DESC, id DESC) WHERE closed_at IS NOT NULL;
CREATE INDEX live_sessions_console_started ON live_sessions (started_at);
