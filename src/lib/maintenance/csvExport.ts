import { i18n } from '@/lib/i18n';
import type { TextFile } from '@/lib/services/share';
import { toDisplayOdometer, unitSymbols, type UnitSystem } from '@/lib/units';

import type { ServiceLog } from './types';

/** Excel reads a CSV file as UTF-8 only after a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Quotes `text`. A leading apostrophe keeps a spreadsheet from running it as a formula. */
function toTextCell(text: string): string {
  const inertText = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/.test(text) ? `'${text}` : text;
  return `"${inertText.replaceAll('"', '""')}"`;
}

export function createHistoryCsv(logs: readonly ServiceLog[], unitSystem: UnitSystem): TextFile {
  const t = i18n.getFixedT(null, 'maintenance', 'csv');
  const header = [
    t('date'),
    t('service'),
    t('odometer', { unit: unitSymbols[unitSystem].distance }),
    t('cost'),
    t('notes'),
  ];
  const rows = logs.map((log) => [
    log.doneAt,
    toTextCell(log.taskName),
    log.odometerKm === null ? '' : toDisplayOdometer(log.odometerKm, unitSystem),
    log.costCents === null ? '' : (log.costCents / 100).toFixed(2),
    toTextCell(log.notes),
  ]);
  const lines = [header.map(toTextCell), ...rows].map((cells) => `${cells.join(',')}\r\n`);
  return {
    fileName: 'service-history.csv',
    mimeType: 'text/csv',
    text: BYTE_ORDER_MARK + lines.join(''),
  };
}
