import { View } from 'react-native';
import { useExtensionStyles } from '../../styles/extensionStyles';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const STEPS = [
  {
    title: 'Install the extension',
    subtitle: 'For Chrome or Edge. Whoever runs your Pledgeline server has the file.',
  },
  { title: 'Click the Pledgeline icon', subtitle: "It's in the toolbar, or under the puzzle piece." },
  { title: 'Type the address and code', subtitle: 'Choose Allow when the browser asks.' },
];

export function PairingSteps() {
  const styles = useExtensionStyles();
  return (
    <ListGroup>
      {STEPS.map((step, index) => (
        <ListRow
          key={step.title}
          {...step}
          leading={
            <View style={styles.stepNumber}>
              <AppText variant="strong" color="accent" allowFontScaling={false}>
                {index + 1}
              </AppText>
            </View>
          }
        />
      ))}
    </ListGroup>
  );
}
