export interface EditorFieldProps {
  /** True while the field has the system keyboard. */
  isActive: boolean;
  /** True when the note and the tags are drawn as one card. */
  isJoined: boolean;
  onFocus: () => void;
  /** Called by the keyboard's return key. */
  onSubmit: () => void;
}
