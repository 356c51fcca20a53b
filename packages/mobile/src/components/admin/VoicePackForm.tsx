// The page on which a moderator names a voice pack and uploads its clips.

import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findVoiceLanguage, VOICE_LANGUAGES } from '../../config/voices';
import { classifyRefusedClip } from '../../helpers/voiceClipFiles';
import { useAppDispatch } from '../../hooks/useStore';
import type { PickedFile } from '../../platform/types';
import {
  useCreateVoicePackMutation,
  type BodyCreateVoicePack,
} from '../../services/api.generated';
import { isApiError } from '../../services/apiError';
import { createUploadBody } from '../../services/uploadBody';
import { toastShown } from '../../store/toastSlice';
import { icons, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { TextField } from '../controls/TextField';
import { Dialog } from '../feedback/Dialog';
import { ErrorLine } from '../feedback/ErrorLine';
import { Page } from '../layout/Page';
import { ClipNameGuide } from './ClipNameGuide';
import { FilePicker } from './FilePicker';

const MAX_NAME_LENGTH = 40;

export function VoicePackForm({ onClose }: { onClose(): void }) {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const [name, setName] = useState('');
  const [language, setLanguage] = useState(findVoiceLanguage(i18n.language));
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [problems, setProblems] = useState<Map<PickedFile, string>>();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const [createVoicePack, upload] = useCreateVoicePackMutation();
  const hasName = name.trim() !== '';
  const hasFiles = files.length > 0;

  // Going back returns to the list, which is part of the same route.
  usePreventRemove(true, () =>
    hasName || hasFiles ? setIsDiscarding(true) : onClose()
  );

  async function uploadPack() {
    setHasSubmitted(true);
    if (!hasName || !hasFiles) return;
    const { error } = await createVoicePack({
      bodyCreateVoicePack: createUploadBody<BodyCreateVoicePack>(
        { name, language },
        files
      ),
    });
    const refusedNames = isApiError(error)
      ? error.details.map(detail => detail.location)
      : [];
    const fileNames = files.map(file => file.name);
    setProblems(
      new Map(
        files
          .filter(file => refusedNames.includes(file.name))
          .map(file => [
            file,
            t(
              `admin.voicePacks.problems.${classifyRefusedClip(file.name, fileNames)}`
            ),
          ])
      )
    );
    if (error) return;
    dispatch(toastShown(t('admin.voicePacks.uploaded')));
    onClose();
  }

  return (
    <Page
      title={t('admin.voicePacks.formTitle')}
      subtitle={t('admin.voicePacks.formSubtitle')}
      footer={
        <>
          <ErrorLine error={upload.error} />
          <Button
            label={t('admin.voicePacks.upload')}
            icon={icons.cloudUpload}
            isLoading={upload.isLoading}
            onPress={() => void uploadPack()}
          />
        </>
      }
    >
      <TextField
        label={t('admin.voicePacks.name')}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        error={
          hasSubmitted && !hasName ? t('admin.voicePacks.nameRequired') : null
        }
        onChangeText={setName}
      />
      <View style={styles.field}>
        <AppText variant="label" color="secondaryText">
          {t('admin.voicePacks.language')}
        </AppText>
        <View
          role="radiogroup"
          aria-label={t('admin.voicePacks.language')}
          style={styles.chips}
        >
          {VOICE_LANGUAGES.map(option => (
            <Chip
              key={option.tag}
              role="radio"
              label={option.name}
              isSelected={option.tag === language}
              onPress={() => setLanguage(option.tag)}
            />
          ))}
        </View>
      </View>
      <FilePicker
        kind="audio"
        hint={t('admin.voicePacks.filesHint')}
        files={files}
        error={hasSubmitted && !hasFiles ? t('admin.files.required') : null}
        problems={problems}
        onChange={setFiles}
      />
      <ClipNameGuide />
      {isDiscarding && (
        <Dialog
          isDestructive
          title={t('admin.voicePacks.discardTitle')}
          text={t('admin.voicePacks.discardText')}
          confirmLabel={t('admin.voicePacks.discard')}
          cancelLabel={t('admin.voicePacks.keepEditing')}
          onConfirm={onClose}
          onCancel={() => setIsDiscarding(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
