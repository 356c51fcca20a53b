// The menu sheet: the profile, the user's pages and a moderator's tools.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProfileCard } from '../../../components/account/ProfileCard';
import { Wordmark } from '../../../components/brand/Wordmark';
import { IconButton } from '../../../components/controls/IconButton';
import { ModalSheet } from '../../../components/layout/ModalSheet';
import { ListSection } from '../../../components/lists/ListSection';
import { ExpiringPassesTag } from '../../../components/passes/ExpiringPassesTag';
import { SettingRow } from '../../../components/settings/SettingRow';
import { useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { selectUser } from '../../../store/account/sessionSlice';
import { icons, palette } from '../../../theme';

const DRIVER_PAGES = [
  { name: 'SavedPlaces', icon: icons.star, color: palette.orange },
  { name: 'Passes', icon: icons.ticketConfirmation, color: palette.green },
  { name: 'TripHistory', icon: icons.mapMarkerPath, color: palette.blue },
  { name: 'Settings', icon: icons.cog, color: palette.slate },
] as const;

const MODERATOR_PAGES = [
  { name: 'ModerationQueue', icon: icons.flag, color: palette.red },
  { name: 'PriceImport', icon: icons.fileUpload, color: palette.teal },
  { name: 'VoicePacks', icon: icons.microphone, color: palette.violet },
] as const;

type MenuPage = (typeof DRIVER_PAGES | typeof MODERATOR_PAGES)[number];

export function MenuScreen({ navigation }: ScreenProps<'Menu'>) {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);

  // A page replaces the sheet, so that going back from it shows the map.
  const renderPage = ({ name, icon, color }: MenuPage) => (
    <SettingRow
      key={name}
      icon={icon}
      color={color}
      title={t(`menu.pages.${name}`)}
      trailing={name === 'Passes' && <ExpiringPassesTag />}
      onPress={() => navigation.replace(name)}
    />
  );

  return (
    <ModalSheet label={t('menu.title')}>
      <View style={styles.header}>
        <Wordmark />
        <IconButton
          icon={icons.close}
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </View>
      <ProfileCard user={user} onSignIn={() => navigation.replace('SignIn')} />
      <ListSection variant="plain">{DRIVER_PAGES.map(renderPage)}</ListSection>
      {user?.role === 'moderator' && (
        <ListSection variant="plain" title={t('menu.moderatorTools')}>
          {MODERATOR_PAGES.map(renderPage)}
        </ListSection>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
