// The vote buttons of Alert Detail, or the reason that this driver has none.

import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../context/AdaptersContext';
import { useRequireSignIn } from '../../../hooks/account/useRequireSignIn';
import {
  useCreateVoteMutation,
  type ReportDetail,
  type VoteValue,
} from '../../../services/api.generated';
import { icons } from '../../../theme';
import { ErrorLine } from '../../feedback/ErrorLine';
import { Notice } from '../../feedback/Notice';
import { VoteButtons } from '../VoteButtons';

interface AlertVotingProps {
  reportId: string;
  /** Undefined until the server has answered. */
  detail: ReportDetail | undefined;
}

export function AlertVoting({ reportId, detail }: AlertVotingProps) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const requireSignIn = useRequireSignIn();
  const [createVote, vote] = useCreateVoteMutation();
  const attemptedValue = vote.originalArgs?.voteCreate.value;
  const ownVote = vote.data?.ownVote ?? detail?.ownVote;

  function sendVote(value: VoteValue) {
    requireSignIn('vote', () => {
      system.playHaptic('selection');
      void createVote({ reportId, voteCreate: { value } });
    });
  }

  if (detail?.isOwn)
    return <Notice icon={icons.accountCheck} text={t('reports.detail.own')} />;
  if (ownVote) {
    return (
      <Notice
        icon={ownVote === 'up' ? icons.thumbUp : icons.thumbDown}
        text={t(`reports.detail.voted.${ownVote}`)}
      />
    );
  }
  return (
    <>
      <ErrorLine
        error={vote.error}
        onRetry={attemptedValue && (() => sendVote(attemptedValue))}
      />
      <VoteButtons
        pendingVote={vote.isLoading ? attemptedValue : undefined}
        onVote={sendVote}
      />
    </>
  );
}
