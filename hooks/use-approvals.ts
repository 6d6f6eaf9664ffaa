import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  approveTimesheets,
  rejectTimesheet,
  type RejectInput,
  type ReviewedTimesheet,
} from '@/store/mutations/timesheets';
import {
  getReviewCounts,
  listApprovedWeeks,
  listMissingSubmissions,
  listSubmittedWeeks,
  type MissingSubmissions,
  type ReviewCounts,
  type ReviewWeek,
} from '@/store/queries/timesheet-approvals';

import { useLocalMutation } from './use-local-mutation';
import { useLocalQuery } from './use-local-query';

export function useReviewCounts(): UseQueryResult<ReviewCounts> {
  return useLocalQuery(['reviewCounts'], getReviewCounts);
}

export function useSubmittedWeeks(): UseQueryResult<ReviewWeek[]> {
  return useLocalQuery(['submittedWeeks'], listSubmittedWeeks);
}

export function useApprovedWeeks(
  weekCount: number,
): UseQueryResult<{ weeks: ReviewWeek[]; hasMore: boolean }> {
  return useLocalQuery(
    ['approvedWeeks', weekCount],
    (context) => listApprovedWeeks(context, weekCount),
    {
      placeholderData: keepPreviousData,
    },
  );
}

export function useMissingSubmissions(weekOffset: number): UseQueryResult<MissingSubmissions> {
  return useLocalQuery(
    ['missingSubmissions', weekOffset],
    (context) => listMissingSubmissions(context, weekOffset),
    {
      placeholderData: keepPreviousData,
    },
  );
}

export function useApproveTimesheets(): UseMutationResult<
  void,
  Error,
  readonly ReviewedTimesheet[]
> {
  return useLocalMutation(approveTimesheets);
}

export function useRejectTimesheet(): UseMutationResult<void, Error, RejectInput> {
  return useLocalMutation(rejectTimesheet);
}
