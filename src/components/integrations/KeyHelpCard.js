import { View } from 'react-native';
import { useIntegrationStyles } from '../../styles/integrationStyles';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function KeyHelpCard({ steps }) {
  const styles = useIntegrationStyles();
  return (
    <Card title="Where to find your key">
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.stepNumber}>
            <AppText variant="label" color="accent" allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.fill}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}
