// One privacy setting. It shows the new value while the server saves it, and
// returns to the saved value if that fails.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../hooks/useStore';
import type { User } from '../../../services/api.generated';
import {
  changePrivacySetting,
  type PrivacySetting,
} from '../../../store/account/privacyThunks';
import { icons, palette } from '../../../theme';
import { SwitchRow } from '../../controls/SwitchRow';
import { SettingIcon, type SettingIconProps } from '../SettingRow';

const SETTING_ICONS: Record<PrivacySetting, SettingIconProps> = {
  shareLocation: { icon: icons.carConnected, color: palette.blue },
  anonymousReports: { icon: icons.incognito, color: palette.slate },
  keepHistory: { icon: icons.history, color: palette.violet },
};

interface PrivacySwitchProps {
  user: User;
  setting: PrivacySetting;
}

export function PrivacySwitch({ user, setting }: PrivacySwitchProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [requestedValue, setRequestedValue] = useState(user[setting]);
  const saving = useAsyncAction((value: boolean) => {
    setRequestedValue(value);
    return dispatch(changePrivacySetting(setting, value));
  });
  return (
    <SwitchRow
      title={t(`privacy.${setting}.title`)}
      detail={t(`privacy.${setting}.detail`)}
      leading={<SettingIcon {...SETTING_ICONS[setting]} />}
      isOn={saving.isRunning ? requestedValue : user[setting]}
      onChange={saving.run}
    />
  );
}
