import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { DiscardDialog } from '@/components/common/DiscardDialog';

interface DiscardGuard {
  /** Must be rendered by the screen. */
  discardDialog: ReactElement;
  /** Turns the guard off. Call it before leaving the screen after a save or a delete. */
  allowNavigation: () => void;
}

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true.
 * `onSave` adds a save button to the dialog; the callback itself leaves the screen on success.
 */
export function useDiscardGuard(isDirty: boolean, onSave?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isNavigationAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isNavigationAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function allowNavigation() {
    isNavigationAllowedRef.current = true;
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  function saveChanges() {
    setBlockedAction(null);
    onSave?.();
  }

  const discardDialog = (
    <DiscardDialog
      visible={blockedAction !== null}
      onSave={onSave && saveChanges}
      onDiscard={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );

  return { discardDialog, allowNavigation };
}
