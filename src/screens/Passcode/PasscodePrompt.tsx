import { useState, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { usePlatform } from '../../hooks/useServiceContext';
import { PASSCODE_LENGTH } from '../../services/lock/constants';
import { useShake } from '../../styles/animation';
import { LockoutCountdown } from './LockoutCountdown';
import { PasscodeDots } from './PasscodeDots';
import { PasscodeKeypad } from './PasscodeKeypad';
import { PasscodeLayout, type PasscodeLayoutProps } from './PasscodeLayout';

export interface PasscodePromptProps extends Omit<
  PasscodeLayoutProps,
  'indicator' | 'children'
> {
  /** Called after the last digit. Resolves with false to reject `passcode`. */
  onSubmit: (passcode: string) => Promise<boolean>;
  lockoutSeconds?: number;
  onBiometricsPress?: () => void;
}

export function PasscodePrompt({
  onSubmit,
  lockoutSeconds = 0,
  onBiometricsPress,
  ...layoutProps
}: PasscodePromptProps): ReactElement {
  const { device } = usePlatform();
  const { shakeStyle, startShake } = useShake();
  const [digits, setDigits] = useState('');
  const isLockedOut = lockoutSeconds > 0;
  const isSubmitting = digits.length === PASSCODE_LENGTH;

  async function changeDigits(newDigits: string): Promise<void> {
    if (isSubmitting) {
      return;
    }
    device.triggerHaptic();
    setDigits(newDigits);
    if (newDigits.length === PASSCODE_LENGTH) {
      const isAccepted = await onSubmit(newDigits);
      setDigits('');
      if (!isAccepted) {
        startShake();
      }
    }
  }

  return (
    <PasscodeLayout
      {...layoutProps}
      indicator={
        <Animated.View style={shakeStyle}>
          {isLockedOut ? (
            <LockoutCountdown seconds={lockoutSeconds} />
          ) : (
            <PasscodeDots digitCount={digits.length} />
          )}
        </Animated.View>
      }>
      <PasscodeKeypad
        isDisabled={isLockedOut}
        onDigitPress={digit => changeDigits(digits + digit)}
        onBackspacePress={() => changeDigits(digits.slice(0, -1))}
        onBiometricsPress={onBiometricsPress}
      />
    </PasscodeLayout>
  );
}
