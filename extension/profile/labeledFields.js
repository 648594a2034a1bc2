const LABEL_SELECTOR = 'label, dt, th, td:first-child, .input-label, .label, b, strong';

/** Returns the value of an input, or else the text of `element`, with collapsed white space. */
export function readText(element) {
  const input = element?.matches('input') ? element : element?.querySelector('input[type=text]');
  return (input?.value ?? element?.textContent ?? '').replace(/\s+/g, ' ').trim();
}

function findValueElement(label) {
  if (label.control) return label.control;
  const row = label.parentElement;
  const isColumnHeader = label.matches('th') && !row.querySelector('td');
  if (isColumnHeader) {
    const { rows } = row.closest('table');
    // In a table of several records, such as search results, a column has no single value.
    return rows.length === 2 ? rows[1].cells[label.cellIndex] : null;
  }
  const sibling = label.nextElementSibling;
  return sibling?.matches('br, label, dt, th, b, strong') ? null : sibling;
}

function readFollowingText(label) {
  return label.nextSibling?.nodeType === Node.TEXT_NODE ? label.nextSibling.textContent.trim() : '';
}

/** Returns `{ label, value, element }` for each caption in `root`, in document order. `element` holds the value. */
export function listLabeledFields(root) {
  return [...root.querySelectorAll(LABEL_SELECTOR)].map((labelElement) => {
    const element = findValueElement(labelElement);
    return {
      label: readText(labelElement).replace(/[\s:*]+$/, ''),
      value: readFollowingText(labelElement) || readText(element),
      element,
    };
  });
}

/** Returns the first non-empty value among `fields` whose label matches `labelPattern`, or an empty string. */
export function findValue(fields, labelPattern) {
  return fields.find(({ label, value }) => value && labelPattern.test(label))?.value ?? '';
}
