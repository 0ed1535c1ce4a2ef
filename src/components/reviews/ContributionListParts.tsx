import { useTranslation } from 'react-i18next';

import { Button, FieldError, StatusView } from '@/components/ui';

import type { Paging } from './useContributionLists';

export type ContributionTab = 'reviews' | 'tips';

export const CONTRIBUTION_ICONS = { reviews: 'star-outline', tips: 'bulb-outline' } as const;

interface ContributionPromptProps {
  tab: ContributionTab;
  isListEmpty: boolean;
  onAdd: () => void;
}

/** The button above a list of reviews or tips, or the empty state that holds it. */
export function ContributionPrompt({ tab, isListEmpty, onAdd }: ContributionPromptProps) {
  const { t } = useTranslation('reviews');
  const icon = CONTRIBUTION_ICONS[tab];
  const action = { label: t(`list.${tab}.add`), onPress: onAdd };
  if (!isListEmpty) return <Button {...action} icon={icon} variant="secondary" />;
  return (
    <StatusView
      icon={icon}
      title={t(`list.${tab}.emptyTitle`)}
      message={t(`list.${tab}.emptyMessage`)}
      secondaryAction={action}
    />
  );
}

export function LoadMoreButton({ tab, paging }: { tab: ContributionTab; paging: Paging }) {
  const { t } = useTranslation('reviews');
  if (!paging.hasMore) return null;
  return (
    <>
      <FieldError message={paging.hasFailed ? t('list.moreFailed') : undefined} />
      <Button
        label={t(`list.${tab}.more`)}
        variant="secondary"
        isLoading={paging.isLoading}
        onPress={paging.loadMore}
      />
    </>
  );
}
