// The outcome of a price import: its counts, or the rows that were refused.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import type {
  ErrorDetail,
  PriceImportSummary,
} from '../../../services/api.generated';
import { icons, spacing } from '../../../theme';
import { Icon } from '../../base/Icon';
import { Notice } from '../../feedback/Notice';
import { ListRow } from '../../lists/ListRow';
import { ListSection } from '../../lists/ListSection';

const COUNT_ROWS = [
  { field: 'importedCount', icon: icons.checkCircle, color: 'success' },
  { field: 'unchangedCount', icon: icons.history, color: 'secondaryText' },
  { field: 'skippedCount', icon: icons.mapMarkerOff, color: 'secondaryText' },
] as const;

export function ImportSummary({ summary }: { summary: PriceImportSummary }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const hasMatch = summary.importedCount + summary.unchangedCount > 0;
  useAnnouncement(t('pois.import.finished'));
  return (
    <View style={styles.summary}>
      <ListSection title={t('pois.import.finished')}>
        {COUNT_ROWS.map(({ field, icon, color }) => (
          <ListRow
            key={field}
            title={t(`pois.import.${field}`)}
            value={formatNumber(summary[field])}
            leading={<Icon path={icon} color={colors[color]} />}
          />
        ))}
      </ListSection>
      {summary.skippedCount > 0 && (
        <Notice
          tone={hasMatch ? 'info' : 'warning'}
          text={t(hasMatch ? 'pois.import.skippedNote' : 'pois.import.noMatch')}
        />
      )}
    </View>
  );
}

export function ImportProblems({ details }: { details: ErrorDetail[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function describeLocation(location: string): string {
    const [, file, line] = location.match(/^(.*):(\d+)$/) ?? [];
    return line
      ? t('pois.import.line', { file, line })
      : t('pois.import.wholeFile');
  }

  // A server of another version may send no code, or one without a text here.
  function describeProblem({ code, values, message }: ErrorDetail): string {
    return code
      ? t(`pois.import.problemCodes.${code}`, {
          replace: values,
          defaultValue: message,
        })
      : message;
  }

  return (
    <ListSection
      title={t('pois.import.problems')}
      footnote={t('pois.import.problemsNote')}
    >
      {details.map(detail => (
        <ListRow
          key={detail.location}
          title={describeLocation(detail.location)}
          detail={describeProblem(detail)}
          leading={<Icon path={icons.alertCircle} color={colors.error} />}
        />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
