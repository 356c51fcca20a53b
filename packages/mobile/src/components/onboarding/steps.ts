// The onboarding steps in order, and the pins that each one's picture shows.

import { getAlertAppearance } from '../../config/reportTypes';
import { icons, palette } from '../../theme';
import type { ScenePin } from './scene/CityScene';

export const ONBOARDING_STEPS = [
  'location',
  'notifications',
  'voice',
  'account',
] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

const DESTINATION_PIN: ScenePin = {
  point: [-1, -3],
  icon: icons.flagCheckered,
  color: palette.ink,
};

export const STEP_PINS: Record<OnboardingStep, ScenePin[]> = {
  location: [
    DESTINATION_PIN,
    { point: [-2.4, 0], ...getAlertAppearance('roadworks') },
    { point: [-0.4, 0], ...getAlertAppearance('hazard') },
    { point: [1, -1.2], ...getAlertAppearance('traffic_jam') },
    { point: [1, 1], ...getAlertAppearance('police') },
  ],
  notifications: [{ point: [1, 0.8], ...getAlertAppearance('accident') }],
  voice: [DESTINATION_PIN],
  account: [
    { point: [-1, -3], icon: icons.home, color: palette.blue },
    { point: [-2.4, 0], icon: icons.briefcase, color: palette.violet },
    { point: [-0.4, 0], icon: icons.thumbUp, color: palette.green },
    { point: [-1, 1.6], icon: icons.star, color: palette.orange },
    { point: [1, -1.2], icon: icons.accountMultiple, color: palette.pink },
    {
      point: [1, 0.8],
      icon: icons.alertPlus,
      color: palette.yellow,
      iconColor: palette.ink,
    },
  ],
};
