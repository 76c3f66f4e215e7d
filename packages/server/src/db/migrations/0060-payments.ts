export const sql = `
  CREATE TABLE payments (
    id uuid PRIMARY KEY,
    ride_id uuid NOT NULL UNIQUE REFERENCES rides,
    user_id uuid NOT NULL REFERENCES users,
    currency text NOT NULL,
    status text CHECK (status IN ('pending', 'captured', 'failed', 'refunded')),
    amount_cents integer NOT NULL CHECK (amount_cents >= 0),
    provider_ref text,
    owing_cents integer NOT NULL CHECK (owing_cents >= 0),
    is_hold_failed boolean NOT NULL,
    retry_method_id uuid REFERENCES payment_methods ON DELETE SET NULL,
    written_off_at timestamptz,
    due_at timestamptz
  );
  CREATE INDEX ON payments (due_at) WHERE due_at IS NOT NULL;
  CREATE INDEX ON payments (retry_method_id) WHERE retry_method_id IS NOT NULL;
  CREATE INDEX payments_unsettled ON payments (user_id)
    WHERE status = 'pending' OR owing_cents > 0 OR is_hold_failed OR due_at IS NOT NULL;

  CREATE TABLE payment_operations (
    id uuid PRIMARY KEY,
    ride_id uuid NOT NULL REFERENCES rides,
    sequence integer NOT NULL,
    kind text NOT NULL
      CHECK (kind IN ('authorize', 'capture', 'release', 'charge', 'refund')),
    status text NOT NULL CHECK (status IN ('pending', 'succeeded', 'declined')),
    amount_cents integer NOT NULL CHECK (amount_cents >= 0),
    payment_method_id uuid REFERENCES payment_methods ON DELETE SET NULL,
    parent_id uuid REFERENCES payment_operations,
    refund_id text,
    provider_ref text,
    expires_at timestamptz,
    created_at timestamptz NOT NULL,
    resolved_at timestamptz,
    UNIQUE (ride_id, sequence)
  );
  CREATE INDEX ON payment_operations (payment_method_id);
`;
