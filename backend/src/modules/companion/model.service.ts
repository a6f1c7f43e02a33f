import {
  MAX_AI_MESSAGE_CHARACTERS,
  type AiMessage,
  type AiMessageRequest,
} from '@afterglow/contract/companion';
import { hasSelfHarmSignal } from '@afterglow/contract/selfHarm';
import { normalizeText, truncateText } from '@afterglow/contract/text';
import type { LanguageModel, ReplyRequest } from '../../adapters/languageModel';
import type { ServerContext } from '../../context';
import { getUser } from '../accounts';
import { listMessages } from './messages.queries';

const MAX_HISTORY_MESSAGE_COUNT = 20;
// With the prompt, the new message and the reply, this fits a context of 4,096 tokens.
const MAX_HISTORY_LENGTH = 6000;

/** Keeps the newest whole exchanges, because many chat templates require alternating roles. */
function boundHistory(newestFirstMessages: AiMessage[]): AiMessage[] {
  const history: AiMessage[] = [];
  let totalLength = 0;
  for (const message of newestFirstMessages) {
    totalLength += message.text.length;
    if (totalLength > MAX_HISTORY_LENGTH) break;
    history.unshift(message);
  }
  return history[0]?.role === 'assistant' ? history.slice(1) : history;
}

export async function buildReplyRequest(
  context: ServerContext,
  userId: string,
  { text, mood = null }: AiMessageRequest,
): Promise<ReplyRequest> {
  const { interests, language } = await getUser(context, context.db, userId);
  const { items } = await listMessages(context.db, userId, { limit: MAX_HISTORY_MESSAGE_COUNT });
  return {
    text,
    mood,
    interests,
    language,
    history: boundHistory(items),
    isFlagged: hasSelfHarmSignal(text),
  };
}

async function callModel<Result>(
  { adapters, logger }: ServerContext,
  call: (model: LanguageModel) => Promise<Result>,
): Promise<Result | null> {
  try {
    return adapters.languageModel && (await call(adapters.languageModel));
  } catch (error) {
    // A model server's error message can quote the prompt, so it is not logged.
    const { status, constructor } = error as Error & { status?: number };
    logger.warn('Language model request failed', { errorType: constructor.name, status });
    return null;
  }
}

/** Returns null when the model is off or fails. */
export async function generateReply(
  context: ServerContext,
  request: ReplyRequest,
): Promise<string | null> {
  const reply = await callModel(context, model => model.generateReply(request));
  return reply && truncateText(normalizeText(reply), MAX_AI_MESSAGE_CHARACTERS);
}

/** True when the phrase rules or the model find a sign of self-harm. */
export async function screenMessage(
  context: ServerContext,
  request: ReplyRequest,
): Promise<boolean> {
  return (
    request.isFlagged || Boolean(await callModel(context, model => model.detectSelfHarm(request)))
  );
}
