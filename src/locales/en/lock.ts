export const lock = {
  backspace: 'Backspace',
  biometrics: 'Unlock with biometrics',
  systemPrompt: 'Unlock Hashpenny',
  progress: '{{digitCount}} of {{length}} digits entered',
  currentPasscodeHint: 'Enter your current passcode',
  wrongPasscode_one: 'Wrong passcode. {{count, number}} try left',
  wrongPasscode_other: 'Wrong passcode. {{count, number}} tries left',
  verifyError: 'Could not check the passcode. Free some space and try again',
  mismatch: 'The passcodes did not match',
  saveError: 'Could not save the passcode',
  noRecovery: 'A forgotten passcode cannot be recovered.',
  unlock: {
    title: 'Enter passcode',
    hint: 'Hashpenny is locked',
    failed: 'Biometrics did not work',
    unavailable: 'Biometrics have changed. Turn them on again in Settings',
  },
  lockout: {
    title: 'Too many attempts',
    hint: 'The passcode was wrong {{attempts}} times',
    countdown: 'Try again in {{seconds}} s',
  },
  choose: {
    title: 'Set a passcode',
    hint: 'Choose {{length}} digits, then repeat them',
  },
  repeat: {
    title: 'Repeat passcode',
    hint: 'Enter the same {{length}} digits again',
  },
  change: { title: 'Change passcode', notice: 'Passcode changed' },
  disable: { title: 'Turn off the lock', notice: 'The lock is off' },
  options: {
    title: 'The lock is on',
    hint: 'Hashpenny asks for your passcode when it starts and after a minute in the background.',
    biometricsError: 'Biometrics did not work. Try again',
  },
  recovery: {
    title: 'Confirm it is you',
    hint: 'Your passcode cannot be read, which happens after moving to a new phone. Your books are safe. Use this phone’s screen lock, then set a new passcode.',
    action: 'Use screen lock',
    failed: 'The screen lock was not confirmed',
    unavailable:
      'Set a screen lock in the phone’s settings first. Some older phones also need a fingerprint',
  },
};
