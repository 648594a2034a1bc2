import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { useResultStyles } from '../../styles/resultStyles';
import { formatMoney } from '../../utils/money';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';

/** Names the call that a result is for. */
export function ResultSummary({ target: { name, description, askCents }, openPledge }) {
  const styles = useResultStyles();
  const layoutStyles = useLayoutStyles();
  return (
    <View style={styles.summary}>
      <Avatar name={name} />
      <View style={layoutStyles.fill}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {askCents ? `${description} · ${formatMoney(askCents)} ask` : description}
        </AppText>
        {openPledge && (
          <AppText variant="label" color="warning">
            {`Open pledge: ${formatMoney(openPledge.balanceCents)} of ${formatMoney(openPledge.amountCents)} unpaid`}
          </AppText>
        )}
      </View>
    </View>
  );
}
