import { useState } from 'react';
import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useResultStyles } from '../../styles/resultStyles';
import { fromCalendarDate, toCalendarDate } from '../../utils/dates';
import { formatAmount, formatMoney, parseAmount, validateAmount } from '../../utils/money';
import { getPledgeValues, getQuickAmounts } from '../../utils/resultForm';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/ChipGroup';
import { DateTimeField } from '../common/DateTimeField';
import { Divider } from '../common/Divider';
import { FieldError } from '../common/FieldError';
import { Notice } from '../common/Notice';
import { PlainInput } from '../common/PlainInput';
import { SwitchRow } from '../common/SwitchRow';

const MAX_AMOUNT_TEXT_LENGTH = 12;
const PLEDGE_MODES = [
  { value: 'update', label: 'Update open pledge' },
  { value: 'new', label: 'New pledge' },
];

export function PledgeCard({ form: { target, openPledge, today, values, errors, setValues } }) {
  const styles = useResultStyles();
  const { timeZone } = useCampaign();
  const [isFocused, setIsFocused] = useState(false);
  const { askCents } = target;
  const isUpdate = values.pledgeId !== null;
  const cents = parseAmount(values.amountText);
  const isValidAmount = !validateAmount(values.amountText, { isRequired: true });
  const expectedCents = Math.max(askCents ?? 0, (isUpdate && openPledge?.amountCents) || 0);
  const isOverAsk = isValidAmount && Boolean(askCents) && cents > expectedCents;
  const quickAmounts = getQuickAmounts((isUpdate && openPledge?.amountCents) || askCents);

  function handleBlur() {
    setIsFocused(false);
    if (isValidAmount && formatAmount(cents) !== values.amountText)
      setValues({ amountText: formatAmount(cents) });
  }

  return (
    <Card
      title={isUpdate ? 'Pledge total' : 'Pledge'}
      style={[isFocused && styles.focusedCard, errors.amount && styles.invalidCard]}
    >
      {openPledge && (
        <ChipGroup
          label="Pledge to record"
          options={PLEDGE_MODES}
          value={isUpdate ? 'update' : 'new'}
          onChange={(mode) =>
            setValues(getPledgeValues({ openPledge: mode === 'update' ? openPledge : null, askCents, today }))
          }
        />
      )}
      <View style={styles.amountRow}>
        <AppText variant="display" aria-hidden>
          $
        </AppText>
        <PlainInput
          aria-label="Pledge amount"
          inputMode="decimal"
          placeholder="0"
          selectTextOnFocus
          maxLength={MAX_AMOUNT_TEXT_LENGTH}
          maxFontSizeMultiplier={1.4}
          value={values.amountText}
          onChangeText={(amountText) => setValues({ amountText })}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.amountInput}
        />
      </View>
      <FieldError message={errors.amount} />
      {isOverAsk && (
        <Notice
          tone="warning"
          message={`That's more than the ${formatMoney(askCents)} ask. Check the amount.`}
        />
      )}
      <ChipGroup
        label="Quick amounts"
        options={quickAmounts.map((value) => ({ value, label: formatMoney(value) }))}
        value={cents}
        onChange={(value) => setValues({ amountText: formatAmount(value) })}
      />
      <Divider />
      <DateTimeField
        label="Pledge date"
        timeZone={timeZone}
        value={fromCalendarDate(values.pledgeDate, timeZone)}
        onChange={(date) => setValues({ pledgeDate: toCalendarDate(date, timeZone) })}
      />
      <SwitchRow
        icon="card-outline"
        label="Gave on the call"
        value={values.isPaid}
        onChange={(isPaid) => setValues({ isPaid })}
      />
    </Card>
  );
}
