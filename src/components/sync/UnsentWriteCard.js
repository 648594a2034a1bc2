import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { formatDayAndTime } from '../../utils/dates';
import { describeRefusal, describeWrite } from '../../utils/describeWrite';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { Notice } from '../common/Notice';
import { RefusalActions } from './RefusalActions';

/** `isBlocked` is true if `write` waits for a refused write. */
export function UnsentWriteCard({ write, isBlocked }) {
  const styles = useLayoutStyles();
  const { timeZone } = useCampaign();
  const { icon, summary, text } = describeWrite(write);
  const tone = write.refusal ? 'danger' : 'warning';
  return (
    <Card
      title={formatDayAndTime(write.createdAt, timeZone)}
      accessory={<Badge tone={tone} label={write.refusal ? 'Not saved' : 'Waiting'} />}
    >
      <View style={styles.row}>
        <IconBox icon={icon} tone={tone} size={40} />
        <View style={styles.fill}>
          <AppText variant="strong">{write.subject}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {summary}
          </AppText>
        </View>
      </View>
      {Boolean(text) && <AppText selectable>{text}</AppText>}
      {write.refusal && (
        <>
          <Notice tone="danger" message={describeRefusal(write.refusal)} />
          <RefusalActions write={write} summary={summary} />
        </>
      )}
      {isBlocked && !write.refusal && (
        <Notice tone="neutral" message="This goes out once you fix or discard the earlier change above." />
      )}
    </Card>
  );
}
