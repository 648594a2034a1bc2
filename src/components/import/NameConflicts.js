import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useImportStyles } from '../../styles/importStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { formatCount } from '../../utils/numbers';
import { formatPhone } from '../../utils/phones';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ChipGroup } from '../common/ChipGroup';
import { SectionHeading } from '../common/SectionHeading';
import { TruncatedList } from './TruncatedList';

const ROW_OPTIONS = [
  { value: 'update', label: 'Update' },
  { value: 'separate', label: 'Keep separate' },
];
const ALL_ROWS_OPTIONS = [
  { value: 'update', label: 'Update all' },
  { value: 'separate', label: 'Keep all separate' },
];

function ConflictRow({ conflict: { row, name, e164, existingName, existingRow }, resolution, onChange }) {
  const { country } = useCampaign();
  const styles = useImportStyles();
  const layoutStyles = useLayoutStyles();
  const source = existingRow === null ? 'in your campaign' : `in row ${existingRow}`;
  return (
    <View style={styles.detailRow}>
      <View style={styles.issueHeading}>
        <AppText variant="strong" numberOfLines={1} style={layoutStyles.fill}>
          {name}
        </AppText>
        <Badge label={`Row ${row}`} tone="neutral" />
      </View>
      <AppText variant="secondary" color="textSecondary">
        {`Shares ${formatPhone({ e164 }, country)} with ${existingName} ${source}.`}
      </AppText>
      <ChipGroup label={`Row ${row}, ${name}`} options={ROW_OPTIONS} value={resolution} onChange={onChange} />
    </View>
  );
}

/** Lets the user resolve the rows whose phone belongs to a different name, by changing the import's `options`. */
export function NameConflicts({
  conflicts,
  options: { conflictResolution, rowResolutions },
  onChangeOptions,
}) {
  if (conflicts.length === 0) return null;
  const title = `Same phone, different name (${formatCount(conflicts.length)})`;
  const getResolution = ({ row }) => rowResolutions[row] ?? conflictResolution;
  const resolutions = [...new Set(conflicts.map(getResolution))];

  const renderConflict = (conflict) => (
    <ConflictRow
      conflict={conflict}
      resolution={getResolution(conflict)}
      onChange={(resolution) =>
        onChangeOptions({ rowResolutions: { ...rowResolutions, [conflict.row]: resolution } })
      }
    />
  );

  return (
    <>
      <SectionHeading title={title} />
      <AppText variant="secondary" color="textSecondary">
        Update gives the contact this row&apos;s name. Keep separate adds a second person, like a spouse or a
        coworker.
      </AppText>
      {conflicts.length > 1 && (
        <ChipGroup
          label="All rows"
          options={ALL_ROWS_OPTIONS}
          value={resolutions.length === 1 ? resolutions[0] : null}
          onChange={(resolution) => onChangeOptions({ conflictResolution: resolution, rowResolutions: {} })}
        />
      )}
      <TruncatedList title={title} items={conflicts} renderItem={renderConflict} />
    </>
  );
}
