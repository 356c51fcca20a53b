// Avoid tolls, Avoid highways and Use HOV. They are settings, so they persist.

import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/settings/usePreferences';
import { Chip } from '../controls/Chip';
import { ChipRow } from '../controls/ChipRow';

const TOGGLES = ['avoidTolls', 'avoidHighways', 'useHov'] as const;

export function RouteToggles() {
  const { t } = useTranslation();
  const [preferences, changePreferences] = usePreferences();
  return (
    <ChipRow>
      {TOGGLES.map(name => (
        <Chip
          key={name}
          label={t(`preview.${name}`)}
          isSelected={preferences[name]}
          onPress={() => changePreferences({ [name]: !preferences[name] })}
        />
      ))}
    </ChipRow>
  );
}
