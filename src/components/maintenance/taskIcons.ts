import type { IconName } from '@/components/ui';

/** The first pattern that matches a task's name chooses its icon. */
const TASK_ICONS: [RegExp, IconName][] = [
  [/\bgenerator/i, 'mci:generator-portable'],
  [/\boil\b/i, 'mci:oil'],
  [/\bbrake/i, 'mci:car-brake-alert'],
  [/\b(tire|tyre|wheel bearing)/i, 'mci:tire'],
  [/\b(roof|seal)/i, 'mci:home-roof'],
  [/\b(detector|alarm)/i, 'mci:smoke-detector-variant'],
  [/\bhitch/i, 'mci:truck-trailer'],
  [/\bpropane/i, 'mci:propane-tank-outline'],
  [/\b(water|tank)/i, 'water-outline'],
  [/\bbatter/i, 'mci:car-battery'],
  [/\bfilter/i, 'mci:air-filter'],
];

export function getTaskIcon(taskName: string): IconName {
  return TASK_ICONS.find(([pattern]) => pattern.test(taskName))?.[1] ?? 'construct-outline';
}
