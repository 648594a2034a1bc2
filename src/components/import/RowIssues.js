import { View } from 'react-native';
import { useImportStyles } from '../../styles/importStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { formatCount } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { SectionHeading } from '../common/SectionHeading';
import { TruncatedList } from './TruncatedList';

function IssueRow({ issue: { row, name, reason }, tone }) {
  const styles = useImportStyles();
  const layoutStyles = useLayoutStyles();
  const displayName = name || 'No name';
  return (
    <View
      accessible
      role="group"
      aria-label={`Row ${row}, ${displayName}: ${reason}`}
      style={styles.detailRow}
    >
      <View style={styles.issueHeading}>
        <AppText variant="strong" numberOfLines={1} style={layoutStyles.fill}>
          {displayName}
        </AppText>
        <Badge label={`Row ${row}`} tone={tone} />
      </View>
      <AppText variant="secondary" color="textSecondary">
        {reason}
      </AppText>
    </View>
  );
}

function IssueSection({ title, issues, tone }) {
  if (issues.length === 0) return null;
  const heading = `${title} (${formatCount(issues.length)})`;
  return (
    <>
      <SectionHeading title={heading} />
      <TruncatedList
        title={heading}
        items={issues}
        renderItem={(issue) => <IssueRow issue={issue} tone={tone} />}
      />
    </>
  );
}

/** The errors and warnings of an import `batch`, or of its dry run. */
export function RowIssues({ batch }) {
  return (
    <>
      <IssueSection title="Rows with errors" issues={batch.errors} tone="danger" />
      <IssueSection title="Warnings" issues={batch.warnings} tone="warning" />
    </>
  );
}
