// What the user shares and keeps, and the export and deletion of their data.

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorLine } from '../../../components/feedback/ErrorLine';
import { Page } from '../../../components/layout/Page';
import { ListSection } from '../../../components/lists/ListSection';
import { DestructiveRow } from '../../../components/settings/DestructiveRow';
import { DeleteHistoryRow } from '../../../components/settings/privacy/DeleteHistoryRow';
import { PrivacySwitch } from '../../../components/settings/privacy/PrivacySwitch';
import { SettingRow } from '../../../components/settings/SettingRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { exportUserData } from '../../../store/account/privacyThunks';
import { selectUser } from '../../../store/account/sessionSlice';
import { deleteAccount } from '../../../store/account/sessionThunks';
import { icons, palette } from '../../../theme';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const dataExport = useAsyncAction(() => dispatch(exportUserData()));

  if (!user) {
    return (
      <Page title={t('privacy.title')}>
        <EmptyState
          icon={icons.shieldLock}
          color={palette.green}
          title={t('menu.guestTitle')}
          text={t('privacy.guestNotice')}
          action={{
            label: t('common.signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
        <ListSection title={t('privacy.historyHeading')}>
          <DeleteHistoryRow />
        </ListSection>
      </Page>
    );
  }
  return (
    <Page title={t('privacy.title')} subtitle={t('privacy.subtitle')}>
      <ListSection title={t('privacy.sharingHeading')}>
        <PrivacySwitch user={user} setting="shareLocation" />
        <PrivacySwitch user={user} setting="anonymousReports" />
      </ListSection>
      <ListSection title={t('privacy.historyHeading')}>
        <PrivacySwitch user={user} setting="keepHistory" />
        <SettingRow
          icon={icons.mapMarkerPath}
          color={palette.teal}
          title={t('privacy.tripHistory')}
          onPress={() => navigation.navigate('TripHistory')}
        />
        <DeleteHistoryRow />
      </ListSection>
      <ErrorLine error={dataExport.error} onRetry={dataExport.run} />
      <ListSection title={t('privacy.dataHeading')}>
        <SettingRow
          icon={icons.download}
          color={palette.green}
          title={t('privacy.export.action')}
          detail={t('privacy.export.detail')}
          trailing={
            dataExport.isRunning && (
              <ActivityIndicator aria-label={t('common.loading')} />
            )
          }
          hasChevron={false}
          onPress={dataExport.run}
        />
        <DestructiveRow
          icon={icons.accountRemove}
          label={t('privacy.deleteAccount.action')}
          question={t('privacy.deleteAccount.title')}
          explanation={t('privacy.deleteAccount.text')}
          onConfirm={() => dispatch(deleteAccount())}
        />
      </ListSection>
    </Page>
  );
}
