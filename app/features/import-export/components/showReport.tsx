import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { openDialog } from '../../../components/dialog/dialogStore';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';
import type { JobReport, ProblemReason } from '../job';

interface ReportOptions {
  title: string;
  message?: string;
  /** Names `report.tabCount`: the tabs that were exported, or those that were added. */
  tabCountKey: 'importExport.tabCount' | 'importExport.newTabCount';
  report: JobReport;
  action?: { label: string; onPress: () => unknown };
}

const NAMES_PER_REASON = 5;

function CountRow({
  icon,
  label,
  isSkipped,
}: {
  icon: IconName;
  label: string;
  isSkipped?: boolean;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} size={20} color={isSkipped ? 'textMuted' : 'primary'} />
      <Text className="flex-1">{label}</Text>
    </View>
  );
}

function ProblemGroup({
  reason,
  fileNames,
}: {
  reason: ProblemReason;
  fileNames: string[];
}): ReactNode {
  const unlistedCount = fileNames.length - NAMES_PER_REASON;
  return (
    <View className="rounded-control bg-warning p-3">
      {fileNames.slice(0, NAMES_PER_REASON).map((fileName, index) => (
        <Text
          key={index}
          variant="label"
          color="onWarning"
          numberOfLines={3}
          className="font-semibold"
        >
          {fileName}
        </Text>
      ))}
      {unlistedCount > 0 && (
        <Text variant="label" color="onWarning" className="font-semibold">
          {t('importExport.moreFiles', { count: unlistedCount })}
        </Text>
      )}
      <Text variant="label" color="onWarning" className="mt-1">
        {t(`importExport.problems.${reason}`)}
      </Text>
    </View>
  );
}

function Report({ report, tabCountKey }: Pick<ReportOptions, 'report' | 'tabCountKey'>): ReactNode {
  const { problems } = report;
  const rows = [
    { icon: 'document-text-outline', labelKey: 'common.noteCount', count: report.noteCount },
    {
      icon: 'attach-outline',
      labelKey: 'importExport.attachmentCount',
      count: report.attachmentCount,
    },
    { icon: 'albums-outline', labelKey: tabCountKey, count: report.tabCount },
    {
      icon: 'copy-outline',
      labelKey: 'importExport.duplicateCount',
      count: report.duplicateCount,
      isSkipped: true,
    },
    {
      icon: 'alert-circle-outline',
      labelKey: 'importExport.skippedCount',
      count: problems.length,
      isSkipped: true,
    },
  ] as const;
  return (
    // The report has no control, so it takes focus itself to be scrolled by keyboard.
    <View tabIndex={0} className="gap-2.5 py-2">
      {rows.map(
        ({ labelKey, count, ...row }) =>
          count > 0 && <CountRow key={labelKey} {...row} label={t(labelKey, { count })} />,
      )}
      {[...new Set(problems.map(({ reason }) => reason))].map((reason) => (
        <ProblemGroup
          key={reason}
          reason={reason}
          fileNames={problems
            .filter((problem) => problem.reason === reason)
            .map(({ fileName }) => fileName)}
        />
      ))}
    </View>
  );
}

/** Shows what an import or export did and what it skipped. Resolves when the dialog closes. */
export function showReport({ title, message, action, ...content }: ReportOptions): Promise<void> {
  return openDialog({
    title,
    message,
    renderContent: () => <Report {...content} />,
    renderFooter: (close) => (
      <>
        {action && <Button label={action.label} onPress={action.onPress} />}
        <Button label={t('importExport.done')} variant="secondary" onPress={() => close()} />
      </>
    ),
  });
}
