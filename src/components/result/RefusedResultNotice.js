import { describeError } from '../../utils/errorMessages';
import { OUTCOME_DISPLAY } from '../../utils/labels';
import { formatMoney } from '../../utils/money';
import { Notice } from '../common/Notice';

/** Says why the server refused the result that is being edited. */
export function RefusedResultNotice({ refusal }) {
  const attempt = refusal.details?.attempt;
  if (!attempt) return <Notice tone="danger" title="Not saved" message={describeError(refusal)} />;

  const amountText = attempt.pledgeCents ? ` ${formatMoney(attempt.pledgeCents)}` : '';
  return (
    <Notice
      tone="warning"
      title={`Already saved as ${OUTCOME_DISPLAY[attempt.outcome].label}${amountText}`}
      message="Saving replaces that result with yours."
    />
  );
}
