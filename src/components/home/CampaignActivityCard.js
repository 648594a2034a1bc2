import { Fragment } from 'react';
import { View } from 'react-native';
import { useHomeStyles } from '../../styles/homeStyles';
import { formatMoney } from '../../utils/money';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { LiveCallHeadline } from './LiveCall';

function Total({ cents, label }) {
  const styles = useHomeStyles();
  return (
    <View accessible role="group" aria-label={`${formatMoney(cents)} ${label}`} style={styles.heroTotal}>
      <AppText variant="amount" color="onPrimary">
        {formatMoney(cents)}
      </AppText>
      <AppText variant="secondary" color="onPrimary">
        {label}
      </AppText>
    </View>
  );
}

/** The card at the top of the staff's Home. `figures` is `Home.staff`. */
export function CampaignActivityCard({ figures, dayName }) {
  const styles = useHomeStyles();
  return (
    <GradientCard>
      {figures.liveCalls.map((liveCall) => (
        <Fragment key={liveCall.attemptId}>
          <LiveCallHeadline liveCall={liveCall} />
          <View style={styles.heroDivider} />
        </Fragment>
      ))}
      <AppText role="heading" variant="overline" color="onPrimary">
        {dayName}
      </AppText>
      <View style={styles.heroTotals}>
        <Total cents={figures.pledgedTodayCents} label="Pledged" />
        <Total cents={figures.raisedTodayCents} label="Raised" />
      </View>
    </GradientCard>
  );
}
