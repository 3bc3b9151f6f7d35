import type { ReactElement, ReactNode } from 'react';
import FlashMessage, {
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useTabBarLayout } from '../../styles/layout';
import { motion } from '../../styles/tokens';

const TAB_BAR_GAP = 10;

function NoticeContent({
  message,
  renderCustomContent,
}: MessageComponentProps): ReactNode {
  return renderCustomContent?.({ message: message.message });
}

export function NoticeHost(): ReactElement {
  const { coveredHeight } = useTabBarLayout();
  // The library's hide animation discards a message that is shown during it,
  // so Toast animates itself.
  return (
    <FlashMessage
      animated={false}
      duration={motion.snackbarTimeoutMs}
      position={{ bottom: coveredHeight + TAB_BAR_GAP }}
      MessageComponent={NoticeContent}
    />
  );
}
