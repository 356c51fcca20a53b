// Avoid tolls, Avoid highways and Use HOV. They are settings, so they persist.

import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { preferencesChanged } from '../../store/preferencesSlice';
import { Chip } from '../controls/Chip';
import { ChipRow } from '../controls/ChipRow';

const TOGGLES = ['avoidTolls', 'avoidHighways', 'useHov'] as const;

export function RouteToggles() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  return (
    <ChipRow>
      {TOGGLES.map(name => (
        <Chip
          key={name}
          label={t(`preview.${name}`)}
          isSelected={preferences[name]}
          onPress={() =>
            dispatch(preferencesChanged({ [name]: !preferences[name] }))
          }
        />
      ))}
    </ChipRow>
  );
}
