import type { DecisionResult } from '@ghatline/domain/clubs/membership';
import { formatNumber } from '@ghatline/domain/common/format';
import { MAX_PAGE_SIZE } from '@ghatline/domain/common/paging';
import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import type { Href } from 'expo-router';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactNode, useState } from 'react';
import type { PagedQuery } from '../../../api/useApiInfiniteQuery';
import { useApiAction } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { showToast } from '../../../components/feedback/toastStore';
import { joinFacts } from '../../../components/joinFacts';
import { Screen } from '../../../components/layout/Screen';
import { useGoBack } from '../../../components/layout/useGoBack';
import {
  type Decision,
  describeDecision,
  describeRequesters,
  type JoinRequest,
} from '../core/joinRequests';
import { DeclineSheet } from './DeclineSheet';
import { JoinRequestCard } from './JoinRequestCard';
import { SelectionFooter } from './SelectionFooter';

interface JoinRequestQueueProps {
  /** The name of the club or the title of the ride. */
  subjectName: string | undefined;
  waitingCount: number | undefined;
  fallbackHref?: Href;
  /** Offers a ban when a single request is declined. */
  canBan?: boolean;
  query: PagedQuery<{ items: JoinRequest[] }>;
  decideRequests: (decision: Decision, apiClient: ApiClient) => Promise<DecisionResult>;
}

/** The screen on which a club's or a ride's requests are decided, one by one or together. */
export function JoinRequestQueue({
  subjectName,
  waitingCount = 0,
  fallbackHref,
  canBan = false,
  query,
  decideRequests,
}: JoinRequestQueueProps): ReactNode {
  const goBack = useGoBack(fallbackHref);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [decliningIds, setDecliningIds] = useState<string[] | null>(null);
  const requests = query.data?.items ?? [];
  const requestIds = requests.map(({ userId }) => userId);
  // A request that is decided meanwhile drops out, and one decision covers at most a page.
  const selectedIds = requestIds.filter((id) => checkedIds.includes(id)).slice(0, MAX_PAGE_SIZE);

  async function submitDecision(decision: Decision, apiClient: ApiClient): Promise<void> {
    const result = await decideRequests(decision, apiClient);
    showToast(describeDecision(decision, result, requests));
  }
  const approval = useApiAction((userIds: string[], apiClient) =>
    submitDecision({ decision: 'approve', userIds }, apiClient),
  );

  function renderRequest(request: JoinRequest): ReactNode {
    const { userId } = request;
    const otherIds = selectedIds.filter((id) => id !== userId);
    return (
      <JoinRequestCard
        request={request}
        isSelected={selectedIds.includes(userId)}
        onSelect={(isSelected) => setCheckedIds(isSelected ? [...otherIds, userId] : otherIds)}
        isApproving={approval.isPending && approval.variables.includes(userId)}
        onApprove={() => approval.mutate([userId])}
        onDecline={() => setDecliningIds([userId])}
      />
    );
  }

  return (
    <Screen
      title="Join requests"
      subtitle={
        subjectName && waitingCount > 0
          ? joinFacts([subjectName, `${formatNumber(waitingCount)} waiting`])
          : subjectName
      }
      fallbackHref={fallbackHref}
      body="fixed"
      actions={
        requests.length > 1 && (
          <Button label="Select all" variant="text" onPress={() => setCheckedIds(requestIds)} />
        )
      }
      footer={
        selectedIds.length > 0 && (
          <SelectionFooter
            selectedCount={selectedIds.length}
            isApproving={approval.isPending}
            onApprove={() => approval.mutate(selectedIds)}
            onDecline={() => setDecliningIds(selectedIds)}
            onClear={() => setCheckedIds([])}
          />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={renderRequest}
        getKey={({ userId }) => userId}
        separator="gap"
        skeleton={
          <CardListSkeleton>
            <ButtonRow>
              <Skeleton className="h-12 rounded-xl" />
              <Skeleton className="h-12 rounded-xl" />
            </ButtonRow>
          </CardListSkeleton>
        }
        empty={
          <EmptyState
            icon={UserCheck}
            title="Nobody is waiting"
            message="New requests appear here as they arrive."
          >
            <Button label="Done" variant="outline" size="medium" onPress={goBack} />
          </EmptyState>
        }
      />
      {decliningIds && (
        <DeclineSheet
          requesters={describeRequesters(decliningIds, requests)}
          canBan={canBan && decliningIds.length === 1}
          declineRequests={(values, apiClient) =>
            submitDecision({ decision: 'decline', userIds: decliningIds, ...values }, apiClient)
          }
          onClose={() => setDecliningIds(null)}
        />
      )}
    </Screen>
  );
}
