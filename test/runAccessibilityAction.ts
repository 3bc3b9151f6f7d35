import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button with this accessible `name`, then runs its action. */
export async function runAccessibilityAction(name, actionName) {
  const button = await screen.findByRole('button', { name });
  await act(async () =>
    fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}
