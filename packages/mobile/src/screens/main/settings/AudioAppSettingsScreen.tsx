// Links the audio app, and says what this platform lets Clearway control.

import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../components/base/IconBadge';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorLine } from '../../../components/feedback/ErrorLine';
import { Notice } from '../../../components/feedback/Notice';
import { Page } from '../../../components/layout/Page';
import { ListRow } from '../../../components/lists/ListRow';
import { ListSection } from '../../../components/lists/ListSection';
import { useAdapters } from '../../../context/AdaptersContext';
import { useAudioAppLink } from '../../../hooks/settings/useAudioAppLink';
import { icons, palette } from '../../../theme';

export function AudioAppSettingsScreen() {
  const { t } = useTranslation();
  const { scope } = useAdapters().mediaControl;
  const {
    isLinked,
    lacksAccess,
    error,
    linkApp,
    unlinkApp,
    openAccessSettings,
  } = useAudioAppLink();
  const status = isLinked ? 'linked' : 'unlinked';
  return (
    <Page
      title={t('settings.audioApp.title')}
      footer={
        <Button
          variant={isLinked ? 'secondary' : 'primary'}
          label={t(`settings.audioApp.${status}.action`)}
          onPress={isLinked ? unlinkApp : linkApp}
        />
      }
    >
      <ErrorLine error={error} onRetry={linkApp} />
      {lacksAccess && (
        <Notice
          tone="warning"
          text={t('settings.audioApp.noAccess')}
          action={{
            label: t('common.openSettings'),
            onPress: openAccessSettings,
          }}
        />
      )}
      <EmptyState
        icon={icons.music}
        color={palette.pink}
        title={t(`settings.audioApp.${status}.title`)}
        text={t(`settings.audioApp.${status}.text`)}
      />
      <ListSection>
        <ListRow
          title={t(`settings.audioApp.${scope}.title`)}
          detail={t(`settings.audioApp.${scope}.detail`)}
          leading={<IconBadge icon={icons.playPause} />}
        />
        <ListRow
          title={t('settings.audioApp.accessTitle')}
          detail={t(`settings.audioApp.${scope}.access`)}
          leading={<IconBadge icon={icons.shieldLock} />}
        />
      </ListSection>
    </Page>
  );
}
