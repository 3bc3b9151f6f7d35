import {
  createContext,
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../hooks/useServiceContext';
import { useAppSelector } from '../../store/hooks';
import { OverlayLayer } from './OverlayLayer';
import { styles } from './styles';

interface OverlayItem {
  id: string;
  content: ReactNode;
  onClose: () => void;
  isClosing: boolean;
}

interface OverlayRegistry {
  upsertOverlay(item: OverlayItem): void;
  closeOverlay(id: string): void;
  removeOverlay(id: string): void;
}

export interface OverlayHostHandle {
  /** Returns false when no overlay is open. */
  closeTopOverlay(): boolean;
}

interface OverlayHostProps {
  children: ReactNode;
  /** A native Modal receives Android Back itself and forwards it here. */
  ref?: Ref<OverlayHostHandle>;
}

export const OverlayRegistryContext = createContext<OverlayRegistry | null>(
  null,
);

/**
 * Draws the sheets and dialogs of its descendants above `children`. They are
 * not native Modals because iOS cannot present one over a sibling, and a Modal
 * would stay above the lock screen.
 */
export function OverlayHost({ children, ref }: OverlayHostProps): ReactElement {
  const { device } = usePlatform();
  const [overlays, setOverlays] = useState<OverlayItem[]>([]);
  const registry = useMemo<OverlayRegistry>(
    () => ({
      upsertOverlay: newItem =>
        setOverlays(items =>
          items.some(item => item.id === newItem.id)
            ? items.map(item => (item.id === newItem.id ? newItem : item))
            : [...items, newItem],
        ),
      closeOverlay: id =>
        setOverlays(items =>
          items.map(item =>
            item.id === id ? { ...item, isClosing: true } : item,
          ),
        ),
      removeOverlay: id =>
        setOverlays(items => items.filter(item => item.id !== id)),
    }),
    [],
  );

  const topOverlay = overlays.filter(item => !item.isClosing).at(-1);
  const topOverlayRef = useRef(topOverlay);
  useLayoutEffect(() => {
    topOverlayRef.current = topOverlay;
  });
  const closeTopOverlay = useCallback(() => {
    const overlay = topOverlayRef.current;
    overlay?.onClose();
    return overlay !== undefined;
  }, []);
  useImperativeHandle(ref, () => ({ closeTopOverlay }), [closeTopOverlay]);

  // Subscribing on open puts this listener ahead of the navigator's.
  const hasOpenOverlay = topOverlay !== undefined;
  const isLocked = useAppSelector(state => state.lock.isLocked);
  const handlesBack = hasOpenOverlay && !isLocked;
  useEffect(
    () => (handlesBack ? device.addBackListener(closeTopOverlay) : undefined),
    [closeTopOverlay, device, handlesBack],
  );

  return (
    <OverlayRegistryContext value={registry}>
      <View style={styles.host}>
        <View
          collapsable={false}
          aria-hidden={hasOpenOverlay}
          style={styles.host}>
          {children}
        </View>
        {overlays.map(({ id, content, isClosing }) => (
          <OverlayLayer
            key={id}
            id={id}
            isClosing={isClosing}
            isTopmost={id === topOverlay?.id}
            onClosed={registry.removeOverlay}>
            {content}
          </OverlayLayer>
        ))}
      </View>
    </OverlayRegistryContext>
  );
}
