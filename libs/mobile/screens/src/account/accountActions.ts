import type { Account } from '@pinfold/features/account';
import type { Glyph } from '@pinfold/ui';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserX from 'lucide-react-native/icons/user-x';

export interface AccountAction {
  label: string;
  summary: string;
  glyph: Glyph;
  tone: 'primary' | 'error';
  question: string;
  consequence: string;
  successMessage: string;
  failureTitle: string;
  run: (account: Account) => void | Promise<void>;
}

export const SIGN_OUT: AccountAction = {
  label: 'Sign out',
  summary: 'Stop syncing on this device',
  glyph: LogOut,
  tone: 'primary',
  question: 'Sign out?',
  consequence:
    'Your places stay on this device. Changes that haven’t synced will wait until you sign in again.',
  successMessage: 'Signed out',
  failureTitle: 'Couldn’t sign out',
  run: (account) => account.signOut(),
};

export const SIGN_OUT_EVERYWHERE: AccountAction = {
  label: 'Sign out everywhere',
  summary: 'If a device is lost or passed on',
  glyph: MonitorSmartphone,
  tone: 'primary',
  question: 'Sign out everywhere?',
  consequence:
    'All your devices, this one too, stop syncing until you sign in on them again. Each keeps the places it has.',
  successMessage: 'Signed out on every device',
  failureTitle: 'Couldn’t sign out everywhere',
  run: (account) => account.signOutEverywhere(),
};

export const DELETE_ACCOUNT: AccountAction = {
  label: 'Delete account',
  summary: 'Erase everything in the cloud',
  glyph: UserX,
  tone: 'error',
  question: 'Delete your account?',
  consequence:
    'This erases your places, categories and photos from the cloud and signs out every device. What is on this device stays here. This can’t be undone.',
  successMessage: 'Account deleted. Your places are still on this device.',
  failureTitle: 'Couldn’t delete your account',
  run: (account) => account.deleteAccount(),
};
