import { peopleRoutes, type Person } from '@afterglow/contract/people';
import { useMutation } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { showErrorToast } from '#shared/components';
import { removePagedItems, usePagedQuery, type PagedQueryResult } from '#shared/query';
import { invalidateRelationships, peopleKeys, updateCachedPerson } from '../services/peopleCache';

const ANSWER_ROUTES = {
  accept: peopleRoutes.acceptFollowRequest,
  decline: peopleRoutes.declineFollowRequest,
};
type Answer = keyof typeof ANSWER_ROUTES;

export function useFollowRequests(): PagedQueryResult<Person> {
  return usePagedQuery({
    queryKey: peopleKeys.followRequests,
    fetchPage: (cursor, signal) =>
      callApi(peopleRoutes.listFollowRequests, { query: { cursor } }, { signal }),
  });
}

export function useAnswerFollowRequest(userId: string): {
  answerRequest: (answer: Answer) => void;
  pendingAnswer: Answer | null;
} {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ id, answer }: { id: string; answer: Answer }) =>
      callApi(ANSWER_ROUTES[answer], { params: { id } }),
    onSuccess(_result, { id, answer }) {
      removePagedItems<Person>(peopleKeys.followRequests, person => person.id === id);
      updateCachedPerson(id, { hasRequestedViewer: false, followsViewer: answer === 'accept' });
    },
    onError: showErrorToast,
    onSettled: invalidateRelationships,
  });
  return {
    answerRequest: answer => mutate({ id: userId, answer }),
    // A recycled list row keeps this hook's state while its userId changes.
    pendingAnswer: isPending && variables.id === userId ? variables.answer : null,
  };
}
