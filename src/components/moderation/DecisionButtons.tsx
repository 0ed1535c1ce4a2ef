import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/lib/api/types';

import { CardActions, CardButton } from './CardParts';

interface DecisionMutation<Decision> {
  isPending: boolean;
  variables?: Decision;
  mutate(decision: Decision): void;
}

interface DecisionButtonsProps {
  mutation: DecisionMutation<Schemas['SubmissionDecision']>;
}

export function DecisionButtons({ mutation }: DecisionButtonsProps) {
  const { t } = useTranslation('moderation');
  return (
    <CardActions>
      <CardButton
        label={t('decline')}
        variant="destructive"
        {...bindDecision(mutation, 'decline')}
      />
      <CardButton label={t('approve')} icon="checkmark" {...bindDecision(mutation, 'approve')} />
    </CardActions>
  );
}

/** Returns the props of a button that sends `decision`, and waits while another is in flight. */
export function bindDecision<Decision>(
  mutation: DecisionMutation<Decision>,
  decision: NoInfer<Decision>,
) {
  const { isPending, variables, mutate } = mutation;
  return {
    onPress: () => mutate(decision),
    isLoading: isPending && variables === decision,
    disabled: isPending && variables !== decision,
  };
}
