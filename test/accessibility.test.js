import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FieldError } from '../src/components/common/FieldError';
import { Notice } from '../src/components/common/Notice';
import { ProgressBar } from '../src/components/common/ProgressBar';
import { SwitchRow } from '../src/components/common/SwitchRow';
import { ThemeProvider } from '../src/contexts/ThemeContext';
import { advanceTime } from './support/renderApp';

async function renderThemed(element) {
  render(element, { wrapper: ThemeProvider });
  // Icons render again once their font is loaded.
  await advanceTime(0);
}

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

it.each([
  ['a field error', <FieldError key="error" message="This is required." />],
  ['a danger notice', <Notice key="notice" tone="danger" message="This is required." />],
])('announces %s', async (description, element) => {
  await renderThemed(element);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('This is required.');
});

it('does not announce an informational notice', async () => {
  await renderThemed(<Notice message="Searching only the call lists saved on this phone." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

it('labels a switch with the prop that the native view reads', async () => {
  await renderThemed(<SwitchRow label="Gave on the call" value={false} onChange={jest.fn()} />);

  expect(screen.getByLabelText('Gave on the call')).toHaveProp('accessibilityLabel', 'Gave on the call');
});

it('exposes a progress bar to screen readers', async () => {
  await renderThemed(<ProgressBar label="Upload" fraction={0.25} />);

  expect(screen.getByRole('progressbar', { name: 'Upload' })).toHaveAccessibilityValue({ now: 25 });
});
