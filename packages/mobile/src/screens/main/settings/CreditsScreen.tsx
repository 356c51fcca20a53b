// The map data, software, typeface and icons that Clearway is built on.

import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/base/AppText';
import { Icon } from '../../../components/base/Icon';
import { IconBadge } from '../../../components/base/IconBadge';
import { Logo } from '../../../components/brand/Logo';
import { ErrorLine } from '../../../components/feedback/ErrorLine';
import { Page } from '../../../components/layout/Page';
import { ListRow } from '../../../components/lists/ListRow';
import { ListSection } from '../../../components/lists/ListSection';
import { useTheme } from '../../../context/ThemeContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { icons, iconSizes, spacing } from '../../../theme';
import { accountSizes } from '../../../theme/account';

const CREDITS = [
  {
    id: 'mapData',
    name: 'OpenStreetMap',
    icon: icons.map,
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    id: 'basemap',
    name: 'Mapbox',
    icon: icons.layers,
    url: 'https://www.mapbox.com/about/maps',
  },
  {
    id: 'routing',
    name: 'Valhalla',
    icon: icons.directions,
    url: 'https://github.com/valhalla/valhalla',
  },
  {
    id: 'typeface',
    name: 'Inter',
    icon: icons.formatFont,
    url: 'https://rsms.me/inter',
  },
  {
    id: 'iconSet',
    name: 'Material Design Icons',
    icon: icons.shape,
    url: 'https://pictogrammers.com/library/mdi',
  },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opening = useAsyncAction((url: string) => Linking.openURL(url));
  return (
    <Page title={t('settings.credits.title')}>
      <View style={styles.brand}>
        <Logo size={accountSizes.logoLarge} />
        <AppText variant="sheetTitle">{t('menu.appName')}</AppText>
        <AppText color="secondaryText" centered>
          {t('settings.credits.thanks')}
        </AppText>
      </View>
      <ErrorLine error={opening.error} />
      <ListSection>
        {CREDITS.map(({ id, name, icon, url }) => (
          <ListRow
            key={id}
            role="link"
            title={name}
            detail={t(`settings.credits.${id}`)}
            leading={<IconBadge icon={icon} />}
            trailing={
              <Icon
                path={icons.openInNew}
                size={iconSizes.sm}
                color={colors.secondaryText}
              />
            }
            onPress={() => opening.run(url)}
          />
        ))}
      </ListSection>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
