import { userInfo } from 'node:os';

/** pg defaults the role to $USER, which can be unset; libpq uses the system user. */
export function addDefaultRole(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.username ||= userInfo().username;
  return url.href;
}
