import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from './useDialog';
import { useGoBack } from './useGoBack';

/** Returns a function that asks whether to discard typed input, and resolves to the answer. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation('ui', { keyPrefix: 'unsavedChanges' });
  const dialog = useDialog();
  return () =>
    dialog.confirm({
      title: t('title'),
      message: t('message'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen is removed while `hasUnsavedChanges` is true. `leaveScreen` navigates
 * without asking, for use after a save; by default it goes back.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const goBack = useGoBack();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const leaveScreen = useCallback(
    (navigate: () => void = goBack) => {
      isLeavingAllowed.current = true;
      navigate();
    },
    [goBack],
  );
  return { leaveScreen };
}
