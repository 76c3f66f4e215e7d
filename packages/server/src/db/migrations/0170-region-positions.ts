// A dataset imported before this has no positions until it is imported again.
export const sql = `
  ALTER TABLE search_regions ADD COLUMN positions json NOT NULL DEFAULT '[]';
`;
