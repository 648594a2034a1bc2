import { usePreventRemove } from '@react-navigation/native';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useFeedbackStyles } from '../../styles/feedbackStyles';
import { useImportStyles } from '../../styles/importStyles';
import { formatFileSize } from '../../utils/importErrors';
import { pluralize } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Page } from '../common/Page';
import { ProgressBar } from '../common/ProgressBar';

function UploadProgress({ title, file, fraction, processingText }) {
  const { colors } = useTheme();
  const styles = useImportStyles();
  const feedbackStyles = useFeedbackStyles();
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText role="heading" variant="metric" style={feedbackStyles.stateTitle}>
        {title}
      </AppText>
      <View style={styles.progressBar}>
        <ProgressBar label="Upload" fraction={fraction} tone="accent" />
      </View>
      <AppText color="textSecondary" style={feedbackStyles.stateMessage}>
        {fraction < 1
          ? `Uploaded ${Math.floor(fraction * 100)}% of ${formatFileSize(file.byteCount)}`
          : processingText}
      </AppText>
    </View>
  );
}

export function ReadingStep({ file, fraction, onCancel }) {
  return (
    <Page
      title="Import a CSV"
      subtitle={file.name}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <UploadProgress
        title="Reading your file"
        file={file}
        fraction={fraction}
        processingText="Checking every row"
      />
    </Page>
  );
}

export function ImportingStep({ file, fraction, rowCount }) {
  // Leaving would delete the file during its upload, and lose the summary.
  usePreventRemove(true, () => {});
  return (
    <Page title="Import a CSV" subtitle={file.name} leading={null}>
      <UploadProgress
        title={`Importing ${pluralize(rowCount, 'row')}`}
        file={file}
        fraction={fraction}
        processingText="Adding them to your campaign"
      />
    </Page>
  );
}
