// The top of the menu: who is signed in, or an invitation to sign in.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { User } from '../../services/api.generated';
import { icons, radii, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Tag } from '../base/Tag';
import { Button } from '../controls/Button';
import { Avatar } from './Avatar';

interface ProfileCardProps {
  user: User | null;
  onSignIn(): void;
}

export function ProfileCard({ user, onSignIn }: ProfileCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!user) {
    return (
      <View style={[styles.card, { backgroundColor: colors.primaryTint }]}>
        <View>
          <AppText variant="row">{t('menu.guestTitle')}</AppText>
          <AppText variant="detail" color="secondaryText">
            {t('menu.guestText')}
          </AppText>
        </View>
        <Button compact label={t('common.signIn')} onPress={onSignIn} />
      </View>
    );
  }
  return (
    <View
      style={[styles.card, styles.profile, { backgroundColor: colors.surface }]}
    >
      <Avatar displayName={user.displayName} />
      <View style={styles.text}>
        <AppText variant="figure" numberOfLines={1}>
          {user.displayName}
        </AppText>
        <AppText variant="detail" color="secondaryText" numberOfLines={1}>
          {user.email}
        </AppText>
        {user.role === 'moderator' && (
          <Tag
            tone="primary"
            icon={icons.shieldCheck}
            label={t('menu.moderator')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.lg },
  profile: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.xxs },
});
