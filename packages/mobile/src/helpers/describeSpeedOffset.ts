// Describes the speed warning's offset, such as "10% over".

import { i18n } from '../locales/i18n';

export function describeSpeedOffset(percent: number): string {
  return percent === 0
    ? i18n.t('settings.speedWarning.atLimit')
    : i18n.t('settings.speedWarning.overLimit', { percent });
}
