// Shows the sound mode, and opens into its three choices.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { useTheme } from '../../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { preferencesChanged } from '../../../store/preferencesSlice';
import {
  durationsMs,
  icons,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../../theme';
import { AppText } from '../../base/AppText';
import { Icon } from '../../base/Icon';
import { IconButton } from '../../controls/IconButton';
import { Touchable } from '../../controls/Touchable';

const SOUND_MODES = ['muted', 'alerts', 'on'] as const;

const MODE_ICONS = {
  muted: icons.volumeOff,
  alerts: icons.bellRing,
  on: icons.volumeHigh,
};

export function SoundButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const currentMode = useAppSelector(state => state.preferences.soundMode);
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <IconButton
        icon={MODE_ICONS[currentMode]}
        label={t(`drive.sound.${currentMode}`)}
        variant="floating"
        color={currentMode === 'muted' ? 'error' : 'text'}
        size={sizes.driveTouchTarget}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <Animated.View
      role="radiogroup"
      entering={FadeInRight.duration(durationsMs.fast)}
      style={[styles.choices, { backgroundColor: colors.card }]}
    >
      {SOUND_MODES.map(soundMode => {
        const isSelected = soundMode === currentMode;
        const color = isSelected ? 'primaryText' : 'text';
        return (
          <Touchable
            key={soundMode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              dispatch(preferencesChanged({ soundMode }));
              setIsOpen(false);
            }}
            style={[
              styles.choice,
              isSelected && { backgroundColor: colors.primaryTint },
            ]}
          >
            <Icon path={MODE_ICONS[soundMode]} color={colors[color]} />
            <AppText variant="badge" color={color} centered>
              {t(`drive.sound.${soundMode}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  choices: {
    ...shadows.floating,
    flexDirection: 'row',
    maxWidth: '100%',
    borderRadius: radii.pill,
  },
  choice: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.driveTouchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
