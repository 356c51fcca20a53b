// Explains how a voice pack's files are named, and lists the names on request.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CLIP_KEYS } from '../../helpers/voiceClipFiles';
import { spacing } from '../../theme';
import { Tag } from '../base/Tag';
import { Notice } from '../feedback/Notice';

export function ClipNameGuide() {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.guide}>
      <Notice
        text={t('admin.voicePacks.namingHint')}
        action={{
          label: t(
            `admin.voicePacks.${isExpanded ? 'hideNames' : 'showNames'}`
          ),
          onPress: () => setIsExpanded(!isExpanded),
        }}
      />
      {isExpanded && (
        <View style={styles.names}>
          {CLIP_KEYS.map(key => (
            <Tag key={key} label={key} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: spacing.md },
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
