// A saved place: a tap plans a drive to it, and two buttons rename and delete it.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLACE_KIND_ICONS } from '../../config/account';
import {
  useRenameSavedPlaceMutation,
  type SavedPlace,
} from '../../services/api.generated';
import { icons, spacing } from '../../theme';
import { IconBadge } from '../base/IconBadge';
import { IconButton } from '../controls/IconButton';
import { ListRow } from '../lists/ListRow';
import { DeletePlaceDialog } from './DeletePlaceDialog';
import { RenameDialog } from './RenameDialog';

interface SavedPlaceRowProps {
  place: SavedPlace;
  onPress(): void;
}

export function SavedPlaceRow({ place, onPress }: SavedPlaceRowProps) {
  const { t } = useTranslation();
  const [renamePlace] = useRenameSavedPlaceMutation();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = () => setDialog(null);
  const { id: placeId, label } = place;

  return (
    <>
      <ListRow
        title={label}
        detail={place.address}
        leading={<IconBadge icon={PLACE_KIND_ICONS[place.kind]} />}
        onPress={onPress}
        action={
          <View style={styles.actions}>
            <IconButton
              variant="secondary"
              icon={icons.pencil}
              label={t('places.rename', { label })}
              onPress={() => setDialog('rename')}
            />
            <IconButton
              variant="secondary"
              icon={icons.trashCan}
              label={t('places.delete', { label })}
              onPress={() => setDialog('delete')}
            />
          </View>
        }
      />
      {dialog === 'rename' && (
        <RenameDialog
          title={t('places.renameTitle')}
          initialName={label}
          onSave={name =>
            renamePlace({ placeId, savedPlaceRename: { label: name } }).unwrap()
          }
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <DeletePlaceDialog place={place} onClose={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -spacing.md },
});
