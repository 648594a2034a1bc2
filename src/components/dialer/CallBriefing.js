import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useDialerStyles } from '../../styles/dialerStyles';
import { formatShortDate, formatDay, formatDayAndTime, fromCalendarDate } from '../../utils/dates';
import { OUTCOME_DISPLAY } from '../../utils/labels';
import { formatMoney } from '../../utils/money';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { GradientCard } from '../common/GradientCard';
import { Notice } from '../common/Notice';

const MAX_HISTORY_LINE_COUNT = 3;
const MAX_HISTORY_LINE_LENGTH = 28;

/** Returns the entries of `historyText` if they fit beside the ask, otherwise null. */
function splitShortHistory(historyText) {
  const lines = (historyText ?? '').split(/\s*[\n;·]\s*/).filter(Boolean);
  const isShort =
    lines.length <= MAX_HISTORY_LINE_COUNT && lines.every((line) => line.length <= MAX_HISTORY_LINE_LENGTH);
  return isShort ? lines : null;
}

function AskCard({ askCents, historyLines }) {
  const styles = useDialerStyles();
  return (
    <GradientCard style={styles.askCard}>
      <View>
        <AppText variant="overline" color="onPrimary">
          Ask
        </AppText>
        <AppText variant={askCents ? 'display' : 'title'} color="onPrimary">
          {askCents ? formatMoney(askCents) : 'No ask set'}
        </AppText>
      </View>
      <View style={styles.historyLines}>
        {historyLines?.map((line, index) => (
          <AppText key={index} variant="secondary" color="onPrimary" style={styles.historyLine}>
            {line}
          </AppText>
        ))}
      </View>
    </GradientCard>
  );
}

function OpenPledgeNotice({ openPledge: { amountCents, balanceCents, dueDate }, timeZone }) {
  const dueText = formatShortDate(fromCalendarDate(dueDate, timeZone), timeZone);
  return (
    <Notice
      tone="warning"
      icon="ribbon"
      title={`Open pledge: ${formatMoney(balanceCents)} unpaid`}
      message={`${formatMoney(amountCents)} pledged, due ${dueText}`}
    />
  );
}

function LastContactCard({ lastResult: { outcome, pledgeCents, notes, startedAt }, timeZone }) {
  const { label, tone } = OUTCOME_DISPLAY[outcome];
  const badge = <Badge tone={tone} label={pledgeCents ? `${label} ${formatMoney(pledgeCents)}` : label} />;
  return (
    <Card title={`Last contact · ${formatDay(startedAt, timeZone)}`} accessory={badge}>
      {notes !== '' && <AppText>{notes}</AppText>}
    </Card>
  );
}

/** What the caller needs to know about a donor, most important first. */
export function CallBriefing({ call: { askCents, prepNotes, callbackAt, contact } }) {
  const { timeZone } = useCampaign();
  const { historyText, openPledge, lastResult } = contact;
  const historyLines = splitShortHistory(historyText);
  return (
    <>
      <AskCard askCents={askCents} historyLines={historyLines} />
      {openPledge && <OpenPledgeNotice openPledge={openPledge} timeZone={timeZone} />}
      {callbackAt && <Notice icon="time" title={`Callback: ${formatDayAndTime(callbackAt, timeZone)}`} />}
      {prepNotes !== '' && (
        <Card title="Prep notes">
          <AppText variant="large">{prepNotes}</AppText>
        </Card>
      )}
      {!historyLines && (
        <Card title="Giving history">
          <AppText>{historyText}</AppText>
        </Card>
      )}
      {lastResult && <LastContactCard lastResult={lastResult} timeZone={timeZone} />}
    </>
  );
}
