import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { showActionMenu } from '../../../components/dialog/showActionMenu';
import { showChoiceDialog } from '../../../components/dialog/showChoiceDialog';
import { attachFiles } from '../../../features/attachments/attachFiles';
import { reportPickerError } from '../../../features/attachments/reportPickerError';
import { getScanLanguage, saveScanLanguage } from '../../../features/scan/scanLanguage';
import {
  createScanSession,
  type ScanSession,
  type ScanStep,
} from '../../../features/scan/scanSession';
import type { ScanRequest } from '../../../features/scan/scanText';
import { t } from '../../../i18n';
import { pickImages } from '../../../platform/files/pickers';
import type { PickedFile } from '../../../platform/files/types';
import { textRecognizer } from '../../../platform/recognition/textRecognizer';
import type { RecognitionLanguage } from '../../../platform/recognition/types';
import { useRuntime } from '../../../runtime/RuntimeContext';

interface ScanFlow {
  session: ScanSession;
  step: ScanStep;
  language: RecognitionLanguage;
  /** Recognizes the first of `files` and releases the others. */
  receiveFiles(files: PickedFile[]): void;
  chooseImage(): void;
  showLanguageMenu(): void;
  restartScan(): Promise<void>;
  insertText(shouldAttachImage: boolean): void;
}

export function useScanFlow({ noteId, acceptText }: ScanRequest): ScanFlow {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [session] = useState(() =>
    createScanSession(textRecognizer, getScanLanguage(runtime.database)),
  );
  const { step, language } = useStore(session.store);
  const isInserted = useRef(false);
  const hasEdits = step.name === 'review' && step.isEdited && step.text !== '';
  useEffect(() => session.openSession(), [session]);

  async function confirmDiscard(): Promise<boolean> {
    if (!hasEdits) return true;
    const isConfirmed = await showChoiceDialog({
      title: t('scan.discardTitle'),
      message: t('scan.discardMessage'),
      choices: [{ value: true, label: t('scan.discard'), variant: 'danger' }],
      cancelLabel: t('scan.keepEditing'),
    });
    return isConfirmed ?? false;
  }

  usePreventRemove(hasEdits, async ({ data }) => {
    if (isInserted.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  async function selectLanguage(nextLanguage: RecognitionLanguage): Promise<void> {
    if (nextLanguage === language || !(await confirmDiscard())) return;
    saveScanLanguage(runtime.database, nextLanguage);
    session.setLanguage(nextLanguage);
  }

  function receiveFiles([image, ...otherFiles]: PickedFile[]): void {
    otherFiles.forEach((file) => file.release());
    if (image) void session.recognizeImage(image);
  }

  return {
    session,
    step,
    language,
    receiveFiles,
    chooseImage: () =>
      void pickImages({ allowsMultiple: false }).then(receiveFiles, reportPickerError),
    showLanguageMenu: () =>
      showActionMenu({
        title: t('scan.language'),
        message: t('scan.languageHint'),
        actions: textRecognizer.languages.map((option) => ({
          label: t(`scan.languages.${option}`),
          isChecked: option === language,
          onPress: () => selectLanguage(option),
        })),
      }),
    async restartScan() {
      if (await confirmDiscard()) session.showStep('source');
    },
    insertText(shouldAttachImage) {
      if (step.name !== 'review' || isInserted.current) return;
      isInserted.current = true;
      acceptText(step.text);
      if (shouldAttachImage) {
        session.retainImage(step.image);
        void attachFiles(runtime, noteId, [step.image], { requiresPhoto: true });
      }
      navigation.goBack();
    },
  };
}
