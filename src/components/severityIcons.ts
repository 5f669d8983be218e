import type { ProblemSeverity } from '@terrace/dmn';
import type { IconName } from './Icon';

/** An octagon and a triangle, so that the severity does not depend on color. */
export const SEVERITY_ICONS: Readonly<Record<ProblemSeverity, IconName>> = {
  error: 'close-octagon',
  warning: 'alert',
};
