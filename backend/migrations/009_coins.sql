-- A row outlives its buyer, so that the receipt can never be credited again.
CREATE TABLE coin_purchases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  store_transaction_id text NOT NULL,
  product_id text NOT NULL,
  coins integer NOT NULL CHECK (coins > 0),
  is_pending boolean NOT NULL DEFAULT true,
  refunded_coins integer NOT NULL DEFAULT 0 CHECK (refunded_coins BETWEEN 0 AND coins),
  -- The part of refunded_coins that the balance could not cover.
  excess_coins integer NOT NULL DEFAULT 0 CHECK (excess_coins BETWEEN 0 AND refunded_coins),
  state text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN is_pending THEN 'pending'
         WHEN refunded_coins = coins THEN 'refunded'
         ELSE 'verified' END) STORED,
  -- Set while an excess awaits review by staff.
  flagged_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (store, store_transaction_id)
);
CREATE INDEX coin_purchases_user ON coin_purchases (user_id);
CREATE INDEX coin_purchases_flagged ON coin_purchases (flagged_at, id) WHERE flagged_at IS NOT NULL;

-- A store's latest refund report for a transaction. It can arrive before the purchase does.
CREATE TABLE store_refunds (
  store text NOT NULL,
  store_transaction_id text NOT NULL,
  refunded_fraction float8 NOT NULL CHECK (refunded_fraction BETWEEN 0 AND 1),
  revision float8 NOT NULL,
  PRIMARY KEY (store, store_transaction_id)
);

CREATE TABLE gift_sends (
  id uuid PRIMARY KEY,
  -- Checking a foreign key locks the referenced row, which every sender in the room would share.
  -- So session_id has none, and the host is read from live_sessions for as long as it exists.
  session_id uuid NOT NULL,
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  gift_id text NOT NULL,
  coins integer NOT NULL CHECK (coins > 0),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX gift_sends_sender ON gift_sends (sender_id);

-- Sums of gift_sends for each sender, so that no two senders in a room update the same row.
CREATE TABLE gift_totals (
  session_id uuid NOT NULL,
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  gift_count integer NOT NULL,
  coin_total bigint NOT NULL,
  UNIQUE (session_id, sender_id)
) WITH (fillfactor = 70);
CREATE INDEX gift_totals_sender ON gift_totals (sender_id);

-- The sum of a user's amounts is users.coin_balance.
CREATE TABLE coin_ledger (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Assigned while the user's row is locked, so it orders one user's entries.
  id bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('purchase', 'gift', 'refund', 'refund_reversal')),
  amount integer NOT NULL,
  balance_after integer NOT NULL,
  purchase_id uuid REFERENCES coin_purchases,
  gift_send_id uuid REFERENCES gift_sends,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE FUNCTION reject_ledger_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' AND NOT EXISTS (SELECT FROM users WHERE id = OLD.user_id) THEN
    RETURN OLD;
  END IF;
  RAISE EXCEPTION 'coin_ledger is append-only: a row is deleted only with its user';
END
$$;
CREATE TRIGGER coin_ledger_append_only BEFORE UPDATE OR DELETE ON coin_ledger
  FOR EACH ROW EXECUTE FUNCTION reject_ledger_change();
