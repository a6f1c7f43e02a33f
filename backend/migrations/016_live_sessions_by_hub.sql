CREATE INDEX live_sessions_hub_running ON live_sessions (hub_id, started_at, id)
  WHERE state = 'live' AND hub_id IS NOT NULL;
CREATE INDEX live_sessions_hub_scheduled ON live_sessions (hub_id, scheduled_at, id)
  WHERE state = 'scheduled' AND hub_id IS NOT NULL;
