import { hideMessage, showMessage } from 'react-native-flash-message';
import { createId } from '../../domain/ids';
import { Toast, type Notice } from './Toast';

/** Shows `notice` above the tab bar, replacing the visible one. */
export function showNotice(notice: Notice): void {
  const key = createId();
  showMessage({
    message: notice.message,
    renderCustomContent: () => (
      <Toast key={key} {...notice} onHide={hideNotice} />
    ),
  });
}

export function hideNotice(): void {
  hideMessage();
}
