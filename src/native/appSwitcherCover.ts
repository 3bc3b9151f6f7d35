import type { AppSwitcherCover } from '../platform/security';
import { NativeHashpenny } from './specs/NativeHashpenny';

export const appSwitcherCover: AppSwitcherCover = {
  setEnabled: isEnabled =>
    NativeHashpenny.setAppSwitcherCoverEnabled(isEnabled),
};
