// Adds a pass, or edits, renews or deletes one.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { TextField } from '../../../components/controls/TextField';
import { DiscardDialog } from '../../../components/feedback/DiscardDialog';
import { ErrorLine } from '../../../components/feedback/ErrorLine';
import { Notice } from '../../../components/feedback/Notice';
import { Page } from '../../../components/layout/Page';
import { ListSection } from '../../../components/lists/ListSection';
import { DeletePassButton } from '../../../components/passes/DeletePassButton';
import { PassExpiryField } from '../../../components/passes/PassExpiryField';
import { PassKindPicker } from '../../../components/passes/PassKindPicker';
import { PassRegionField } from '../../../components/passes/PassRegionField';
import { PassRenewalCard } from '../../../components/passes/PassRenewalCard';
import { MAX_LABEL_LENGTH } from '../../../config/account';
import { usePassDraft } from '../../../hooks/account/usePassDraft';
import { useRequireSignIn } from '../../../hooks/account/useRequireSignIn';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { selectPasses } from '../../../store/account/passes/passesSlice';
import { savePass } from '../../../store/account/passes/savePass';
import { spacing } from '../../../theme';

export function PassEditorScreen({ route }: ScreenProps<'PassEditor'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const passes = useAppSelector(selectPasses);
  // The form keeps its pass while it closes, and if the session expires.
  const [pass] = useState(
    passes?.find(({ id }) => id === route.params?.passId)
  );
  const {
    draft,
    changeDraft,
    hasChanges,
    regionOptions,
    defaultLabel,
    passInput,
  } = usePassDraft(pass, route.params?.passType);
  const guard = useDiscardGuard(hasChanges);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const saving = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (!passInput) return;
    await dispatch(savePass(passInput, pass?.id));
    guard.closeScreen();
  });
  const submitPass = () => requireSignIn('pass', saving.run);
  const changeExpiry = (validUntil: string | null) =>
    changeDraft({ validUntil });

  return (
    <Page
      title={pass ? t('passes.editor.editTitle') : t('passes.add')}
      footer={
        <>
          {hasSubmitted && !passInput && (
            <Notice tone="error" text={t('passes.editor.regionRequired')} />
          )}
          <ErrorLine error={saving.error} onRetry={submitPass} />
          <Button
            label={t('passes.editor.save')}
            isLoading={saving.isRunning}
            onPress={submitPass}
          />
        </>
      }
    >
      {pass?.validUntil ? (
        <PassRenewalCard
          savedExpiry={pass.validUntil}
          value={draft.validUntil}
          onChange={changeExpiry}
        />
      ) : null}
      <PassKindPicker
        value={draft.kind}
        onChange={kind => changeDraft({ kind, region: null })}
      />
      <PassRegionField
        options={regionOptions}
        value={draft.region}
        onChange={region => changeDraft({ region })}
      />
      <ListSection>
        <View style={styles.nameField}>
          <TextField
            label={t('passes.editor.name')}
            placeholder={defaultLabel}
            enterKeyHint="done"
            maxLength={MAX_LABEL_LENGTH}
            value={draft.label}
            onChangeText={label => changeDraft({ label })}
          />
        </View>
      </ListSection>
      <PassExpiryField value={draft.validUntil} onChange={changeExpiry} />
      {pass && <DeletePassButton pass={pass} onDeleted={guard.closeScreen} />}
      <DiscardDialog
        guard={guard}
        title={t('passes.editor.discardTitle')}
        text={t('passes.editor.discardText')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  nameField: { paddingVertical: spacing.lg },
});
