import { View } from 'react-native';
import { useCrmExport } from '../../hooks/useCrmExport';
import { useIntegrationStyles } from '../../styles/integrationStyles';
import { CRM_DISPLAY } from '../../utils/crm';
import { pluralize } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconBox } from '../common/IconBox';

export function CrmExportCard({ integration: { system, awaitingExportCount } }) {
  const styles = useIntegrationStyles();
  const { startExport, isExporting } = useCrmExport(system);
  const { name } = CRM_DISPLAY[system];
  return (
    <Card>
      <View style={styles.heading}>
        <IconBox icon="document-text" tone="warning" />
        <View style={styles.fill}>
          <AppText variant="strong">{pluralize(awaitingExportCount, 'update')} to export</AppText>
          <AppText variant="secondary" color="textSecondary">
            Notes and pledges reach {name} in a file that you load into it.
          </AppText>
        </View>
      </View>
      <Button
        label="Export file"
        aria-label={`Export file for ${name}`}
        icon="share-outline"
        variant="secondary"
        isLoading={isExporting}
        onPress={startExport}
      />
    </Card>
  );
}
