import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useSheet } from '#shared/components';
import type { FeedPost } from '../services/postCache';
import { CommentsSheet } from './comments/CommentsSheet';
import { LikersSheet } from './LikersSheet';
import { ReasonSheet } from './ReasonSheet';

const SHEET_COMPONENTS = { comments: CommentsSheet, likers: LikersSheet, reason: ReasonSheet };

interface SheetRequest {
  name: keyof typeof SHEET_COMPONENTS;
  post: FeedPost;
}

const OpenSheetContext = createContext<((request: SheetRequest) => void) | null>(null);

export function useOpenPostSheet(): (request: SheetRequest) => void {
  const openSheet = useContext(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenPostSheet requires a PostSheetProvider ancestor.');
  return openSheet;
}

function PostSheet({
  name,
  post,
  onClosed,
}: SheetRequest & { onClosed: () => void }): ReactElement {
  const sheet = useSheet({ isInitiallyVisible: true, onClosed });
  const SheetComponent = SHEET_COMPONENTS[name];
  return <SheetComponent post={post} sheet={sheet} />;
}

interface PostSheetProviderProps {
  initialRequest?: SheetRequest;
  children: ReactNode;
}

/** Hosts the sheets of a screen's posts outside its list, whose rows are recycled. */
export function PostSheetProvider({
  initialRequest,
  children,
}: PostSheetProviderProps): ReactElement {
  const [request, setRequest] = useState(initialRequest);
  return (
    <OpenSheetContext value={setRequest}>
      {children}
      {request && <PostSheet {...request} onClosed={() => setRequest(undefined)} />}
    </OpenSheetContext>
  );
}
