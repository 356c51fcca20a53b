// The display name, privacy, and signing in or out.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useUpdateUserMutation } from '../../services/api.generated';
import { selectUser } from '../../store/account/sessionSlice';
import { signOut } from '../../store/account/sessionThunks';
import { selectHasUnsyncedSettings } from '../../store/account/settings/syncedSettingsSlice';
import { icons, palette } from '../../theme';
import { RenameDialog } from '../account/RenameDialog';
import { ListSection } from '../lists/ListSection';
import { DestructiveRow } from './DestructiveRow';
import { SettingRow } from './SettingRow';

export function AccountSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const hasUnsyncedSettings = useAppSelector(selectHasUnsyncedSettings);
  const [updateUser] = useUpdateUserMutation();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ListSection
        title={t('settings.sections.account')}
        footnote={
          user ? t('settings.signedInAs', { email: user.email }) : undefined
        }
      >
        {user ? (
          <SettingRow
            icon={icons.account}
            color={palette.blue}
            title={t('settings.displayName.title')}
            value={user.displayName}
            onPress={() => setIsRenaming(true)}
          />
        ) : (
          <SettingRow
            icon={icons.account}
            color={palette.blue}
            title={t('common.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <SettingRow
          icon={icons.shieldLock}
          color={palette.green}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {user && (
          <DestructiveRow
            icon={icons.logout}
            label={t('settings.signOut.action')}
            question={t('settings.signOut.title')}
            explanation={
              hasUnsyncedSettings
                ? t('settings.signOut.unsyncedText')
                : t('settings.signOut.text')
            }
            onConfirm={() => dispatch(signOut())}
          />
        )}
      </ListSection>
      {user && isRenaming && (
        <RenameDialog
          title={t('settings.displayName.title')}
          text={t('settings.displayName.text')}
          initialName={user.displayName}
          onSave={displayName =>
            updateUser({ userUpdate: { displayName } }).unwrap()
          }
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
