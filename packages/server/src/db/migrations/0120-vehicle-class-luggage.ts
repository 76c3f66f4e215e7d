export const sql = `
  ALTER TABLE vehicle_classes ADD COLUMN luggage_count integer;
`;
