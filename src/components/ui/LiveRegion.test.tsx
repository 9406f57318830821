import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { LiveRegion } from './LiveRegion';

function listAnnouncements() {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  return calls.map(([message]) => message);
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  it('announces a change but not the initial content', () => {
    render(<LiveRegion announcement="Seats: 4" />).rerender(<LiveRegion announcement="Seats: 5" />);
    expect(listAnnouncements()).toEqual(['Seats: 5']);
  });

  it('announces an alert when it appears', () => {
    render(<LiveRegion role="alert" announcement="Enter a name" />);
    expect(listAnnouncements()).toEqual(['Enter a name']);
  });
} else {
  it('leaves the announcement to the native live region', () => {
    const { root } = render(<LiveRegion role="alert" announcement="Enter a name" />);
    expect(root).toHaveProp('aria-live', 'polite');
    expect(listAnnouncements()).toEqual([]);
  });
}
