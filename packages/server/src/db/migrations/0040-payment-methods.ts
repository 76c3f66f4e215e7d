export const sql = `
  CREATE TABLE payment_methods (
    id uuid PRIMARY KEY,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL CHECK (kind IN ('card', 'wallet')),
    brand text NOT NULL,
    last4 text NOT NULL,
    provider_ref text NOT NULL,
    deleted_at timestamptz,
    removal_due_at timestamptz
  );
  CREATE INDEX ON payment_methods (user_id);
  CREATE INDEX ON payment_methods (removal_due_at) WHERE removal_due_at IS NOT NULL;

  CREATE TABLE payment_method_requests (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    token text NOT NULL,
    due_at timestamptz NOT NULL
  );
`;
