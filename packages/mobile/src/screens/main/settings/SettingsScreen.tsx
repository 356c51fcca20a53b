// Every setting, grouped by subject.

import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { Page } from '../../../components/layout/Page';
import { AccountSection } from '../../../components/settings/AccountSection';
import { ConnectionsSection } from '../../../components/settings/ConnectionsSection';
import { DrivingSection } from '../../../components/settings/DrivingSection';
import { GeneralSection } from '../../../components/settings/GeneralSection';
import { icons } from '../../../theme';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.title')}>
      <DrivingSection />
      <ConnectionsSection />
      <AccountSection />
      <GeneralSection />
      <Notice icon={icons.car} text={t('settings.vehicleNotice')} />
    </Page>
  );
}
