// One connection to a car: its map template, and what that template shows.

import {
  HybridAutoPlay,
  MapTemplate,
  type TextButton,
} from '@iternio/react-native-auto-play';
import type { ComponentType } from 'react';
import { isSamePosition } from '../../helpers/positions';
import { SECOND_MS } from '../../helpers/units';
import { i18n } from '../../locales/i18n';
import { createMapSurface } from './createMapSurface';
import { createDestinationList } from './destinationList';
import { convertDestination, convertTrip } from './estimates';
import { buildManeuverCard } from './maneuverCard';
import type {
  CarAlert,
  CarContent,
  CarDrive,
  CarEvent,
  CarMapProps,
} from './types';

const ALERT_DURATION_MS = 8 * SECOND_MS;

const createButton = (title: string, onPress: () => void): TextButton => ({
  type: 'text',
  title,
  onPress,
});

function getMode(content: CarContent | null): 'off' | 'idle' | 'driving' {
  if (!content) return 'off';
  return content.drive ? 'driving' : 'idle';
}

export class CarSession {
  private readonly template: MapTemplate;
  private content: CarContent | null = null;
  private lastAlertId = 0;

  constructor(
    CarMap: ComponentType<CarMapProps>,
    private readonly onEvent: (event: CarEvent) => void
  ) {
    const { MapSurface, setColorScheme } = createMapSurface(CarMap);
    this.template = new MapTemplate({
      component: MapSurface,
      onAppearanceDidChange: setColorScheme,
      // The car calls this when its own navigation takes over. Android Auto also
      // calls it after a disconnection, when the phone must continue the drive.
      onStopNavigation() {
        if (HybridAutoPlay.isConnected()) onEvent({ type: 'endRequested' });
      },
    });
  }

  openMap(): Promise<void> {
    return this.template.setRootTemplate();
  }

  showContent(content: CarContent | null): void {
    const previous = this.content;
    this.content = content;
    if (getMode(content) !== getMode(previous)) void this.updateButtons();
    this.updateNavigation(content?.drive, previous?.drive);
  }

  showAlert({ title, body, action }: CarAlert): void {
    this.lastAlertId += 1;
    this.template.showAlert({
      id: this.lastAlertId,
      title: { text: title },
      subtitle: { text: body },
      // Android Auto runs the primary action on timeout, so it only dismisses.
      primaryAction: { title: i18n.t('car.dismiss'), onPress() {} },
      secondaryAction: action && {
        title: action.label,
        onPress: action.onPress,
      },
      durationMs: ALERT_DURATION_MS,
      priority: 'medium',
    });
  }

  private updateButtons(): Promise<void> {
    if (!this.content) return this.template.setHeaderActions(undefined);
    const places = createButton(i18n.t('car.whereTo'), () =>
      this.openDestinationList()
    );
    const end = createButton(i18n.t('drive.end.confirm'), () =>
      this.onEvent({ type: 'endRequested' })
    );
    return this.template.setHeaderActions({
      android: this.content.drive ? [places, end] : [places],
      ios: {
        leadingNavigationBarButtons: [places],
        trailingNavigationBarButtons: this.content.drive ? [end] : undefined,
      },
    });
  }

  private updateNavigation(
    drive?: CarDrive | null,
    previous?: CarDrive | null
  ): void {
    if (!drive) {
      if (previous) this.template.stopNavigation();
      return;
    }
    if (!previous || !isSamePosition(drive.destination, previous.destination)) {
      this.template.startNavigation(convertTrip(drive));
    }
    this.template.updateTravelEstimates([convertDestination(drive)]);
    this.template.updateManeuvers(buildManeuverCard(drive));
  }

  private async openDestinationList(): Promise<void> {
    if (!this.content) return;
    await createDestinationList(this.content, async destination => {
      // An alert about a failure can only show over the map.
      await HybridAutoPlay.popToRootTemplate();
      this.onEvent({ type: 'destinationChosen', destination });
    }).push();
  }
}
