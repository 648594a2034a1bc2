import { useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useNow } from '../../hooks/useNow';
import { useExtensionStyles } from '../../styles/extensionStyles';
import { formatTimer } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { GradientCard } from '../common/GradientCard';
import { Icon } from '../common/Icon';

/** On a narrower screen, or with larger text, the largest code would wrap. */
const MIN_WIDTH_FOR_LARGE_CODE = 375;

function Caption({ text }) {
  return (
    <AppText variant="overline" color="onPrimary">
      {text}
    </AppText>
  );
}

/** The two values to type into the extension. `pairingCode` is undefined while it is requested. */
export function PairingCodeCard({ pairingCode, onRequestCode }) {
  const styles = useExtensionStyles();
  const { apiUrl } = useAdapters().transport;
  const { width, fontScale } = useWindowDimensions();
  const now = useNow(1000);
  const isValid = Boolean(pairingCode) && pairingCode.expiresAt > now;
  const statusText = pairingCode ? 'This code has expired' : 'Getting a code…';

  return (
    <GradientCard style={styles.codeCard}>
      <View>
        <Caption text="Server address" />
        <AppText variant="section" color="onPrimary" selectable>
          {apiUrl.replace(/^https:\/\/|\/$/g, '')}
        </AppText>
      </View>
      <View>
        <Caption text="Pairing code" />
        <AppText
          variant={isValid && width / fontScale >= MIN_WIDTH_FOR_LARGE_CODE ? 'amount' : 'metric'}
          color="onPrimary"
          selectable={isValid}
          style={isValid && styles.code}
        >
          {isValid ? pairingCode.code : statusText}
        </AppText>
      </View>
      {isValid ? (
        <View style={styles.countdown}>
          <Icon name="time-outline" size={16} color="onPrimary" />
          <AppText variant="label" color="onPrimary" style={styles.countdownText}>
            Works once · expires in {formatTimer(now, pairingCode.expiresAt)}
          </AppText>
        </View>
      ) : (
        <Button
          label="Get a new code"
          icon="refresh"
          variant="onGradient"
          isLoading={!pairingCode}
          onPress={onRequestCode}
        />
      )}
    </GradientCard>
  );
}
