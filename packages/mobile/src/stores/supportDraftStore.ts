// Unsent chat and report text, so that leaving a screen loses nothing.
import { createRiderStore } from './createRiderStore.ts';

export interface ReportDraft {
  category: string | null;
  description: string;
  rideId: string | null;
  /** Changes with every edit, so only an identical resend is a replay. */
  idempotencyKey: string | null;
}

interface SupportDraftState {
  chatDrafts: Partial<Record<string, string>>;
  reportDrafts: Partial<Record<string, ReportDraft>>;
}

export const useSupportDraftStore = createRiderStore<SupportDraftState>(
  { chatDrafts: {}, reportDrafts: {} },
  { name: 'support-drafts', version: 1 }
);

export function setChatDraft(key: string, text: string): void {
  useSupportDraftStore.setState(({ chatDrafts }) => ({
    chatDrafts: { ...chatDrafts, [key]: text || undefined },
  }));
}

export function setReportDraft(
  key: string,
  draft: ReportDraft | undefined
): void {
  useSupportDraftStore.setState(({ reportDrafts }) => ({
    reportDrafts: { ...reportDrafts, [key]: draft },
  }));
}
