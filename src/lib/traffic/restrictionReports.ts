import { fetchAllPages } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import type { App } from '@/lib/app';
import { i18n } from '@/lib/i18n';
import type { QueuedWrite } from '@/lib/queue/types';
import { updateCachedList, upsertItem } from '@/lib/storage/cachedLists';

export const REPORTS_QUERY_KEY = ['restrictionReports'];
export const REPORT_WRITE_PREFIX = 'restrictionReport.';

const CREATE_KIND = `${REPORT_WRITE_PREFIX}create`;
const UPDATE_KIND = `${REPORT_WRITE_PREFIX}update`;

type StoredReport = Schemas['RestrictionReport'];
type NewReport = Schemas['RestrictionReportRequest'];
export type RestrictionReportKind = StoredReport['kind'];
export type ReportDetails = Pick<StoredReport, 'kind' | 'limitM' | 'limitKg' | 'note'>;

/** A report as the driver sees it, with the writes that have not been sent applied. */
export interface RestrictionReport extends Omit<StoredReport, 'state' | 'headingDeg'> {
  state: StoredReport['state'] | 'needsDetails' | 'pending' | 'failed';
}

export function fetchRestrictionReports({ api }: App, signal: AbortSignal) {
  return fetchAllPages((cursor) => api.get('/restriction-reports', { query: { cursor }, signal }));
}

function describeWrite(id: string) {
  return { resourceKey: id, editHref: `/reports/${id}` };
}

export function queueRestrictionReport({ queue }: App, report: NewReport): Promise<void> {
  return queue.enqueue({
    ...describeWrite(report.id),
    id: report.id,
    kind: CREATE_KIND,
    title: i18n.t('traffic:reports.queueTitle', {
      kind: i18n.t(`traffic:report.kinds.${report.kind}`),
    }),
    method: 'post',
    url: '/restriction-reports',
    body: report,
  });
}

/** Replaces any details of the same report that still wait in the queue. */
export function queueReportDetails({ queue }: App, id: string, details: ReportDetails) {
  return queue.enqueue({
    ...describeWrite(id),
    id: `${id}.details`,
    kind: UPDATE_KIND,
    title: i18n.t('traffic:reports.queueDetailsTitle', {
      kind: i18n.t(`traffic:report.kinds.${details.kind}`),
    }),
    method: 'patch',
    url: `/restriction-reports/${id}`,
    body: details,
  });
}

/** Stores an accepted report or its details in the list. */
export async function storeReportResult(app: App, { kind }: QueuedWrite, response: unknown) {
  if (!kind.startsWith(REPORT_WRITE_PREFIX)) return;
  await updateCachedList<StoredReport>(app, REPORTS_QUERY_KEY, (reports) =>
    upsertItem(reports, response as StoredReport),
  );
}

function convertStoredReport(report: StoredReport): RestrictionReport {
  const hasDetails = report.limitM !== null || report.limitKg !== null || report.note !== '';
  return report.state === 'open' && !hasDetails ? { ...report, state: 'needsDetails' } : report;
}

/** The user's reports, newest first. */
export function overlayReportWrites(
  storedReports: readonly StoredReport[],
  writes: readonly QueuedWrite[],
): RestrictionReport[] {
  const reports = new Map(storedReports.map((report) => [report.id, convertStoredReport(report)]));
  for (const { kind, body, resourceKey, createdAt, failure } of writes) {
    const state = failure ? 'failed' : 'pending';
    const report = reports.get(resourceKey!);
    if (kind === CREATE_KIND) {
      const defaults = { limitM: null, limitKg: null, roadName: '', note: '', createdAt };
      reports.set(resourceKey!, { ...defaults, ...(body as NewReport), state });
    } else if (report) {
      reports.set(report.id, { ...report, ...(body as ReportDetails), state });
    }
  }
  return [...reports.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
