export const sql = `
  CREATE SEQUENCE support_ticket_activity;

  CREATE TABLE support_tickets (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    ride_id uuid REFERENCES rides ON DELETE SET NULL,
    kind text NOT NULL CHECK (kind IN ('chat', 'issue', 'lost_item', 'safety')),
    category text NOT NULL,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
    description text,
    idempotency_key text,
    created_at timestamptz NOT NULL,
    last_activity_at timestamptz NOT NULL,
    last_message_body text,
    message_count integer NOT NULL DEFAULT 0,
    unread_count integer NOT NULL DEFAULT 0,
    creation_order bigint GENERATED ALWAYS AS IDENTITY,
    queue_order bigint GENERATED ALWAYS AS (
      creation_order + CASE WHEN kind = 'safety' THEN 0 ELSE 1000000000000 END
    ) STORED,
    activity_order bigint NOT NULL DEFAULT nextval('support_ticket_activity'),
    UNIQUE (user_id, idempotency_key)
  );
  CREATE INDEX ON support_tickets (user_id, activity_order);
  CREATE INDEX ON support_tickets (queue_order);
  CREATE INDEX ON support_tickets (queue_order) WHERE status = 'open';
  CREATE INDEX ON support_tickets (ride_id);

  CREATE TABLE support_messages (
    ticket_id uuid NOT NULL REFERENCES support_tickets ON DELETE CASCADE,
    sequence integer NOT NULL,
    client_id text NOT NULL,
    sender text NOT NULL CHECK (sender IN ('rider', 'agent')),
    body text NOT NULL,
    at timestamptz NOT NULL,
    PRIMARY KEY (ticket_id, sequence),
    UNIQUE (ticket_id, sender, client_id)
  );
`;
