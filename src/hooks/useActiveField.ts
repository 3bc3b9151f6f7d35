import { useCallback, useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

interface ActiveFieldState<FieldName> {
  /** Null while the amount keypad is shown instead of the system keyboard. */
  activeField: FieldName | null;
  /** Call this when a text field gains focus. */
  activateField: (fieldName: FieldName) => void;
  dismissKeyboard: () => void;
}

/**
 * Tracks the text field that has the system keyboard. A blur does not end it,
 * so the layout stays still while focus moves to another field or a suggestion.
 */
export function useActiveField<
  FieldName extends string,
>(): ActiveFieldState<FieldName> {
  const [activeField, setActiveField] = useState<FieldName | null>(null);

  const dismissKeyboard = useCallback(() => {
    Keyboard.dismiss();
    setActiveField(null);
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      // Android Back hides the keyboard but leaves the field focused.
      if (Platform.OS === 'android') {
        Keyboard.dismiss();
      }
      setActiveField(null);
    });
    return () => subscription.remove();
  }, []);

  return { activeField, activateField: setActiveField, dismissKeyboard };
}
