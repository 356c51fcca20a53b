// A setting with a few fixed values: units, appearance or language.

import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../components/base/IconBadge';
import { RadioRow } from '../../../components/controls/RadioRow';
import { Page } from '../../../components/layout/Page';
import { ListSection } from '../../../components/lists/ListSection';
import { usePreferences } from '../../../hooks/settings/usePreferences';
import type { ScreenProps } from '../../../navigation/types';
import { icons } from '../../../theme';

const CHOICES = {
  units: [
    { value: 'metric', textKey: 'units.metric', icon: icons.ruler },
    { value: 'imperial', textKey: 'units.imperial', icon: icons.tapeMeasure },
  ],
  appearance: [
    {
      value: 'system',
      textKey: 'appearance.system',
      icon: icons.circleHalfFull,
    },
    {
      value: 'light',
      textKey: 'appearance.light',
      icon: icons.whiteBalanceSunny,
    },
    {
      value: 'dark',
      textKey: 'appearance.dark',
      icon: icons.moonWaningCrescent,
    },
  ],
  language: [
    { value: 'system', textKey: 'language.system', icon: icons.cellphone },
    { value: 'en', textKey: 'language.en', icon: icons.translate },
    { value: 'es', textKey: 'language.es', icon: icons.translate },
  ],
} as const;

export function ChoiceSettingsScreen({ route }: ScreenProps<'ChoiceSettings'>) {
  const { t } = useTranslation();
  const [preferences, changePreferences] = usePreferences();
  const { setting } = route.params;
  return (
    <Page title={t(`settings.${setting}.title`)}>
      <ListSection footnote={t(`settings.${setting}.note`)}>
        {CHOICES[setting].map(({ value, textKey, icon }) => (
          <RadioRow
            key={value}
            title={t(`settings.${textKey}.name`)}
            detail={t(`settings.${textKey}.detail`)}
            leading={<IconBadge icon={icon} />}
            isSelected={preferences[setting] === value}
            onPress={() => changePreferences({ [setting]: value })}
          />
        ))}
      </ListSection>
    </Page>
  );
}
