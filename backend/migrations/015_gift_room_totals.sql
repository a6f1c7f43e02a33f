-- Sums of gift_sends for each room, in a fixed number of rows so that senders rarely share one.
CREATE TABLE gift_room_totals (
  session_id uuid NOT NULL,
  shard smallint NOT NULL,
  gift_count integer NOT NULL,
  coin_total bigint NOT NULL,
  PRIMARY KEY (session_id, shard)
) WITH (fillfactor = 70);

INSERT INTO gift_room_totals (session_id, shard, gift_count, coin_total)
SELECT session_id, 0, sum(gift_count), sum(coin_total) FROM gift_totals GROUP BY session_id;

CREATE INDEX gift_totals_ranking ON gift_totals (session_id, coin_total DESC, sender_id);
