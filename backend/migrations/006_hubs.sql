CREATE TABLE hubs (id uuid PRIMARY KEY DEFAULT gen_random_uuid());

CREATE TABLE hub_members (
  hub_id uuid NOT NULL REFERENCES hubs ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (hub_id, user_id)
);
