// The car's list of saved and recent destinations.

import {
  HybridAutoPlay,
  ListTemplate,
  type DefaultRow,
} from '@iternio/react-native-auto-play';
import { i18n } from '../../locales/i18n';
import type { SearchResult } from '../../services/api.generated';
import type { CarContent } from './types';

export function createDestinationList(
  { savedPlaces, recentPlaces }: CarContent,
  onChoose: (destination: SearchResult) => void
): ListTemplate {
  const createRow = (place: SearchResult): DefaultRow<ListTemplate> => ({
    type: 'default',
    title: { text: place.name },
    detailedText: place.address ? { text: place.address } : undefined,
    onPress: () => onChoose(place),
  });
  // Android Auto throws on an empty section, and shows a spinner without any.
  const sections = [
    { title: i18n.t('car.saved'), items: savedPlaces.map(createRow) },
    { title: i18n.t('car.recent'), items: recentPlaces.map(createRow) },
  ].filter(({ items }) => items.length > 0);

  return new ListTemplate({
    title: { text: i18n.t('car.whereTo') },
    sections:
      sections.length > 0
        ? sections.map(section => ({ type: 'default', ...section }))
        : {
            type: 'default',
            items: [
              {
                type: 'text',
                title: { text: i18n.t('car.noPlaces.title') },
                detailedText: { text: i18n.t('car.noPlaces.text') },
              },
            ],
          },
    headerActions: {
      android: {
        startHeaderAction: {
          type: 'back',
          onPress: () => HybridAutoPlay.popTemplate(),
        },
      },
    },
  });
}
