// The "Still there" and "Not there" pair, large enough to tap while driving.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VoteValue } from '../../services/api.generated';
import { icons, sizes, spacing } from '../../theme';
import { Button } from '../controls/Button';

interface VoteButtonsProps {
  /** The vote that is being sent. */
  pendingVote?: VoteValue;
  onVote(value: VoteValue): void;
}

export function VoteButtons({ pendingVote, onVote }: VoteButtonsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        label={t('reports.vote.up')}
        icon={icons.thumbUp}
        isLoading={pendingVote === 'up'}
        disabled={pendingVote === 'down'}
        onPress={() => onVote('up')}
        style={styles.button}
      />
      <Button
        label={t('reports.vote.down')}
        icon={icons.thumbDown}
        variant="secondary"
        isLoading={pendingVote === 'down'}
        disabled={pendingVote === 'up'}
        onPress={() => onVote('down')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: sizes.driveTouchTarget,
    paddingHorizontal: spacing.sm,
  },
});
