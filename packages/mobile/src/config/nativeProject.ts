// The values that JavaScript shares with the iOS and Android projects.

export const ROOT_COMPONENT_NAME = 'Evenfare';

export const FORM_RETURN_URL = 'evenfare://payment-form';

/** Build settings, which each project passes as the root's initial props. */
export interface BuildSettings {
  apiBaseUrl: string;
}
