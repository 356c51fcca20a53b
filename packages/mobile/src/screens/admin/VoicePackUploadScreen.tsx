// A moderator names a voice pack and uploads its clips.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClipNameGuide } from '../../components/admin/ClipNameGuide';
import { FilePicker } from '../../components/admin/FilePicker';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/controls/Button';
import { RadioChips } from '../../components/controls/RadioChips';
import { TextField } from '../../components/controls/TextField';
import { DiscardDialog } from '../../components/feedback/DiscardDialog';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { Page } from '../../components/layout/Page';
import { findVoiceLanguage, VOICE_LANGUAGES } from '../../config/voices';
import { classifyRefusedClip } from '../../helpers/voiceClipFiles';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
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

const MAX_NAME_LENGTH = 40;

export function VoicePackUploadScreen() {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const [name, setName] = useState('');
  const [language, setLanguage] = useState(findVoiceLanguage(i18n.language));
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [problems, setProblems] = useState<Map<PickedFile, string>>();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [createVoicePack, upload] = useCreateVoicePackMutation();
  const hasName = name.trim() !== '';
  const hasFiles = files.length > 0;
  const guard = useDiscardGuard(hasName || hasFiles);

  function describeRefusedFiles(error: unknown): Map<PickedFile, string> {
    const refusedNames = isApiError(error)
      ? error.details.map(detail => detail.location)
      : [];
    const fileNames = files.map(file => file.name);
    const refusedFiles = files.filter(file => refusedNames.includes(file.name));
    return new Map(
      refusedFiles.map(file => {
        const problem = classifyRefusedClip(file.name, fileNames);
        return [file, t(`admin.voicePacks.problems.${problem}`)];
      })
    );
  }

  async function uploadPack() {
    setHasSubmitted(true);
    if (!hasName || !hasFiles) return;
    const { error } = await createVoicePack({
      bodyCreateVoicePack: createUploadBody<BodyCreateVoicePack>(
        { name, language },
        files
      ),
    });
    setProblems(describeRefusedFiles(error));
    if (error) return;
    dispatch(toastShown(t('admin.voicePacks.uploaded')));
    guard.closeScreen();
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
        <RadioChips
          label={t('admin.voicePacks.language')}
          options={VOICE_LANGUAGES.map(option => ({
            value: option.tag,
            label: option.name,
          }))}
          value={language}
          onChange={setLanguage}
        />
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
      <DiscardDialog
        guard={guard}
        title={t('admin.voicePacks.discardTitle')}
        text={t('admin.voicePacks.discardText')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
