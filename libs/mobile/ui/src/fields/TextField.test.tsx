import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TextField } from './TextField';

it('shows an error as an alert', () => {
  render(<TextField label="Phone" errorMessage="Too short" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too short');
});

it('announces an error to screen readers', () => {
  render(<TextField label="Phone" errorMessage="Too short" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Too short');
});
