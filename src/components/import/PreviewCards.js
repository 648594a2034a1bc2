import { ScrollView, View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useImportStyles } from '../../styles/importStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { formatMoney } from '../../utils/money';
import { formatPhone } from '../../utils/phones';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';

const ACTION_DISPLAY = {
  new: { label: 'New', tone: 'success' },
  updated: { label: 'Updated', tone: 'accent' },
  skipped: { label: 'Skipped', tone: 'danger' },
};

function PreviewCard({ previewRow: { row, values, action }, error }) {
  const { country } = useCampaign();
  const styles = useImportStyles();
  const layoutStyles = useLayoutStyles();
  const [phone, ...otherPhones] = values.phones;
  const name = [values.firstName, values.lastName].filter(Boolean).join(' ');
  const phoneText = phone ? formatPhone(phone, country) : 'No phone';
  const detail = error?.reason ?? values.employer ?? values.email ?? values.prepNotes;

  return (
    <Card title={`Row ${row}`} accessory={<Badge {...ACTION_DISPLAY[action]} />} style={styles.previewCard}>
      <View style={layoutStyles.row}>
        <AppText variant="section" numberOfLines={2} style={layoutStyles.fill}>
          {name || 'No name'}
        </AppText>
        {values.askCents !== null && <AppText variant="section">{formatMoney(values.askCents)}</AppText>}
      </View>
      {(phone || !error) && (
        <AppText variant="secondary">
          {otherPhones.length > 0 ? `${phoneText} and ${otherPhones.length} more` : phoneText}
        </AppText>
      )}
      {Boolean(detail) && (
        <AppText variant="secondary" color={error ? 'danger' : 'textSecondary'} numberOfLines={error ? 3 : 1}>
          {detail}
        </AppText>
      )}
      {values.doNotCall && (
        <AppText variant="label" color="danger">
          Do not call
        </AppText>
      )}
    </Card>
  );
}

/** The first rows of the dry run `preview`, as the people that they become. */
export function PreviewCards({ preview: { previewRows, errors }, isOutdated }) {
  const styles = useImportStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Preview"
      aria-busy={isOutdated}
      showsHorizontalScrollIndicator={false}
      style={[styles.previewScroller, isOutdated && styles.outdated]}
      contentContainerStyle={styles.previewCards}
    >
      {previewRows.map((previewRow) => (
        <PreviewCard
          key={previewRow.row}
          previewRow={previewRow}
          error={errors.find(({ row }) => row === previewRow.row)}
        />
      ))}
    </ScrollView>
  );
}
