import { use, useCallback, useEffect, useId, useMemo, useState, type ReactNode } from 'react';

import { createRequiredContext } from '../../platform/createRequiredContext';
import { duration } from '../theme';
import { Toast, type ToastContent } from './Toast';
import { useIsScreenFocused } from './useIsScreenFocused';

interface ToastController {
  showToast(content: ToastContent): void;
  hideToast(): void;
  /** Sets the height that a bottom panel covers; null removes the panel. */
  setPanelHeight(panelId: string, height: number | null): void;
}

const [ToastContext, useToastController] = createRequiredContext<ToastController>('ToastContext');

/** Shows one toast at a time, above the bottom panel of the focused screen. */
export function ToastProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const [content, setContent] = useState<ToastContent | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [panelHeights, setPanelHeights] = useState<ReadonlyMap<string, number>>(new Map());
  const hideToast = useCallback(() => setIsOpen(false), []);

  const controller = useMemo<ToastController>(
    () => ({
      showToast: (nextContent) => {
        setContent({ ...nextContent });
        setIsOpen(true);
      },
      hideToast,
      setPanelHeight: (panelId, height) =>
        setPanelHeights((heights) => {
          const nextHeights = new Map(heights);
          if (height === null) {
            nextHeights.delete(panelId);
          } else {
            nextHeights.set(panelId, height);
          }
          return nextHeights;
        }),
    }),
    [hideToast],
  );

  useEffect(() => {
    if (content === null) {
      return undefined;
    }
    const timer = setTimeout(hideToast, duration.toast);
    return () => clearTimeout(timer);
  }, [content, hideToast]);

  return (
    <ToastContext value={controller}>
      {children}
      {content !== null && (
        <Toast
          content={content}
          isOpen={isOpen}
          panelHeight={Math.max(0, ...panelHeights.values())}
          onClose={hideToast}
        />
      )}
    </ToastContext>
  );
}

/** Returns the function that shows a toast. */
export function useToast(): ToastController['showToast'] {
  return useToastController().showToast;
}

/** Keeps toasts above the calling panel, which covers `height` of the screen's bottom. */
export function useToastClearance(height: number): void {
  const { setPanelHeight } = useToastController();
  const panelId = useId();
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setPanelHeight(panelId, height);
    return () => setPanelHeight(panelId, null);
  }, [height, isFocused, panelId, setPanelHeight]);
}

/** Hides the current toast when the calling overlay opens, because a toast is drawn above it. */
export function useToastDismissal(isOverlayOpen: boolean): void {
  const controller = use(ToastContext);

  useEffect(() => {
    if (isOverlayOpen) {
      controller?.hideToast();
    }
  }, [controller, isOverlayOpen]);
}
