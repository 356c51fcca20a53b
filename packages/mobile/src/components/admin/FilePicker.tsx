// Collects the files of an upload, and shows each file's problem beside it.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { useTheme } from '../../context/ThemeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { PickedFile, SystemAdapter } from '../../platform/types';
import { borderWidths, icons, radii, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { IconBadge } from '../base/IconBadge';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { ErrorLine } from '../feedback/ErrorLine';
import { ListRow } from '../lists/ListRow';
import { ListSection } from '../lists/ListSection';

const FILE_ICONS = { audio: icons.fileMusic, csv: icons.fileDelimited };

interface FilePickerProps {
  kind: Parameters<SystemAdapter['pickFiles']>[0];
  /** Names the accepted formats and sizes. */
  hint: string;
  files: PickedFile[];
  error?: string | null;
  /** Why the server refused a file. */
  problems?: Map<PickedFile, string>;
  onChange(files: PickedFile[]): void;
}

export function FilePicker({
  kind,
  hint,
  files,
  error,
  problems,
  onChange,
}: FilePickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { system } = useAdapters();

  /** A file replaces an earlier one of the same name. */
  async function addFiles() {
    const pickedFiles = await system.pickFiles(kind);
    if (pickedFiles.length === 0) return;
    const filesByName = new Map(
      [...files, ...pickedFiles].map(file => [file.name, file])
    );
    onChange([...filesByName.values()]);
  }

  const selection = useAsyncAction(addFiles);

  function renderFile(file: PickedFile) {
    const problem = problems?.get(file);
    return (
      <ListRow
        key={file.name}
        title={file.name}
        detail={
          problem && (
            <AppText variant="detail" color="error">
              {problem}
            </AppText>
          )
        }
        leading={
          <Icon
            path={problem ? icons.alertCircle : FILE_ICONS[kind]}
            color={problem ? colors.error : colors.secondaryText}
          />
        }
        action={
          <IconButton
            icon={icons.close}
            variant="secondary"
            label={t('admin.files.remove', { name: file.name })}
            onPress={() => onChange(files.filter(other => other !== file))}
          />
        }
      />
    );
  }

  return (
    <View style={styles.container}>
      <Touchable
        onPress={() => void selection.run()}
        style={[
          styles.target,
          {
            backgroundColor: colors.card,
            borderColor: error ? colors.error : colors.strongBorder,
          },
        ]}
      >
        <IconBadge icon={icons.upload} />
        <View style={styles.text}>
          <AppText variant="row" color="primaryText">
            {t(files.length > 0 ? 'admin.files.add' : 'admin.files.choose')}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {hint}
          </AppText>
        </View>
      </Touchable>
      {error ? (
        <AppText role="alert" variant="detail" color="error">
          {error}
        </AppText>
      ) : null}
      <ErrorLine error={selection.error} />
      {files.length > 0 && (
        <ListSection title={t('admin.files.count', { count: files.length })}>
          {files.map(renderFile)}
        </ListSection>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: borderWidths.thick,
    borderStyle: 'dashed',
  },
  text: { flex: 1 },
});
