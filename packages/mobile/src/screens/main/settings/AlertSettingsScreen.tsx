// One switch for each alert type that the country allows.

import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { Page } from '../../../components/layout/Page';
import { ListSection } from '../../../components/lists/ListSection';
import { ReportBadge } from '../../../components/reports/ReportBadge';
import { REPORT_TYPES } from '../../../config/reportTypes';
import { getAlertLabel } from '../../../helpers/reportLabels';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { setAlertTypeEnabled } from '../../../store/account/settings/alertChoices';
import {
  selectAllowedReportTypes,
  selectIsAlertEnabled,
} from '../../../store/alerts/selectors';
import { sizes } from '../../../theme';

export function AlertSettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const allowedTypes = useAppSelector(selectAllowedReportTypes);
  const isAlertEnabled = useAppSelector(selectIsAlertEnabled);
  const isRestricted = allowedTypes.length < REPORT_TYPES.length;
  return (
    <Page
      title={t('settings.alerts.title')}
      subtitle={t('settings.alerts.subtitle')}
    >
      <ListSection
        footnote={isRestricted ? t('settings.alerts.restricted') : undefined}
      >
        {allowedTypes.map(type => (
          <SwitchRow
            key={type}
            title={getAlertLabel(type)}
            leading={<ReportBadge kind={type} size={sizes.badgeSmall} />}
            isOn={isAlertEnabled(type)}
            onChange={isOn => dispatch(setAlertTypeEnabled(type, isOn))}
          />
        ))}
      </ListSection>
    </Page>
  );
}
