import { CASE_REASONS, CASE_TARGET_TYPES, REPORT_STATES } from '@afterglow/contract/moderation';
import { clsx } from 'clsx';
import { ArrowLeft, CheckCheck, ChevronDown, ChevronUp, Inbox, SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FilterSelect } from '../../components/FilterSelect';
import { PageHeader } from '../../components/Page';
import { PagedView } from '../../components/PagedView';
import { ScrollRegion } from '../../components/ScrollRegion';
import { SegmentedControl } from '../../components/SegmentedControl';
import { buildOptions, CONTENT_LABELS, REASON_LABELS, STATE_LABELS } from '../../labels';
import { CaseList } from './CaseList';
import { CasePanel } from './CasePanel';
import { useQueue } from './useQueue';

export function QueuePage(): ReactElement {
  const { filter, setFilter, query, selectedId, previousId, nextId, selectCase, leaveDecidedCase } =
    useQueue();
  const isFiltered = filter.state !== 'open' || filter.reason || filter.targetType;

  const empty = isFiltered ? (
    <EmptyState
      icon={SearchX}
      title="No cases match"
      message="Try another state, type or reason."
    />
  ) : (
    <EmptyState
      icon={CheckCheck}
      title="All clear"
      message="New reports appear here as they arrive."
    />
  );
  const caseNavigation = (
    <>
      <Button
        variant="plain"
        icon={ArrowLeft}
        aria-label="Back to the queue"
        className="md:hidden"
        onClick={() => selectCase()}
      />
      <Button
        variant="plain"
        icon={ChevronUp}
        shortcut="k"
        aria-label="Previous case"
        title="Previous case (K)"
        disabled={!previousId}
        onClick={() => selectCase(previousId)}
      />
      <Button
        variant="plain"
        icon={ChevronDown}
        shortcut="j"
        aria-label="Next case"
        title="Next case (J)"
        disabled={!nextId}
        onClick={() => selectCase(nextId)}
      />
    </>
  );

  return (
    <>
      <div
        className={clsx(
          'flex w-full min-w-0 shrink-0 flex-col md:w-[22rem] md:border-r',
          selectedId && 'max-md:hidden',
        )}
      >
        <PageHeader
          title="Queue"
          controls={
            <SegmentedControl
              label="State"
              options={buildOptions(REPORT_STATES, STATE_LABELS)}
              value={filter.state}
              onChange={state => setFilter('state', state)}
            />
          }
        />
        <div className="grid grid-cols-2 gap-2 border-b px-4 py-2">
          <FilterSelect
            label="Filter by type"
            allLabel="All types"
            options={buildOptions(CASE_TARGET_TYPES, CONTENT_LABELS)}
            value={filter.targetType}
            onChange={targetType => setFilter('targetType', targetType)}
          />
          <FilterSelect
            label="Filter by reason"
            allLabel="All reasons"
            options={buildOptions(CASE_REASONS, REASON_LABELS)}
            value={filter.reason}
            onChange={reason => setFilter('reason', reason)}
          />
        </div>
        <ScrollRegion label="Cases" className="flex flex-1 flex-col">
          <PagedView query={query} empty={empty}>
            {cases => <CaseList cases={cases} selectedId={selectedId} />}
          </PagedView>
        </ScrollRegion>
      </div>
      {selectedId ? (
        <CasePanel
          key={selectedId}
          caseId={selectedId}
          navigation={caseNavigation}
          onDecided={leaveDecidedCase}
        />
      ) : (
        <div className="flex flex-1 max-md:hidden">
          <EmptyState
            icon={Inbox}
            title="No case selected"
            message="A case gathers every report about one post, message, account, hub or live."
          />
        </div>
      )}
    </>
  );
}
