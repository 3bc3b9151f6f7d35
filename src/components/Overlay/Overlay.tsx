import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { OverlayRegistryContext } from './OverlayHost';
import { OverlayClosingContext } from './OverlayLayer';

interface OverlayProps {
  /** Called on Android Back. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Renders `children` in the nearest `OverlayHost` while mounted. They see the
 * React contexts above the host, not those between the host and this element.
 */
export function Overlay({ onClose, children }: OverlayProps): null {
  const registry = useRequiredContext(
    OverlayRegistryContext,
    'OverlayRegistryContext',
  );
  const isParentClosing = useContext(OverlayClosingContext);
  const id = useId();

  useLayoutEffect(() => {
    registry.upsertOverlay({
      id,
      content: children,
      onClose,
      isClosing: isParentClosing,
    });
  }, [children, id, isParentClosing, onClose, registry]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => registry.closeOverlay(id);
  }, [id, registry]);

  return null;
}
