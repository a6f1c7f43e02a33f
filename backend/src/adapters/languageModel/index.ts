import OpenAI from 'openai';
import { SECOND_MS } from '../../clock';
import { readSettingGroup, type Settings } from '../../config';
import type { LanguageModel } from './languageModel';
import { buildCompanionPrompt, SELF_HARM_CLASSIFIER_PROMPT } from './prompts';

export type { LanguageModel, ReplyRequest } from './languageModel';

const MAX_OUTPUT_TOKENS = 700;
const CLASSIFIER_CONTEXT_MESSAGE_COUNT = 2;
// Some servers leave a reasoning model's deliberation in the content.
const REASONING_PATTERN = /<think>.*?(<\/think>|$)/gs;

/** Returns a client of the operator's OpenAI-compatible server, or null when none is set. */
export function createLanguageModel(settings: Settings): LanguageModel | null {
  const server = readSettingGroup(settings, ['AI_BASE_URL', 'AI_MODEL']);
  if (!server) return null;
  const model = server.AI_MODEL;
  // The client requires a key, and servers that check none ignore it.
  const client = new OpenAI({
    baseURL: server.AI_BASE_URL,
    apiKey: settings.AI_API_KEY ?? 'none',
    maxRetries: 0,
  });

  async function completeChat(
    messages: OpenAI.ChatCompletionMessageParam[],
    temperature: number,
  ): Promise<string> {
    const completion = await client.chat.completions.create(
      { model, messages, temperature, max_tokens: MAX_OUTPUT_TOKENS },
      // Unlike the client's `timeout` option, a signal also covers reading the body.
      { signal: AbortSignal.timeout(settings.AI_TIMEOUT_SECONDS * SECOND_MS) },
    );
    const content = completion.choices[0]?.message.content?.replace(REASONING_PATTERN, '').trim();
    if (!content) throw new Error('The language model returned an empty completion.');
    return content;
  }

  return {
    generateReply: request =>
      completeChat(
        [
          { role: 'system', content: buildCompanionPrompt(request) },
          ...request.history.map(({ role, text }) => ({ role, content: text })),
          { role: 'user', content: request.text },
        ],
        0.7,
      ),

    async detectSelfHarm({ text, history }) {
      const earlierMessages = history
        .filter(message => message.role === 'user')
        .slice(-CLASSIFIER_CONTEXT_MESSAGE_COUNT)
        .map(message => message.text);
      const classification = await completeChat(
        [
          { role: 'system', content: SELF_HARM_CLASSIFIER_PROMPT },
          { role: 'user', content: JSON.stringify({ earlierMessages, latestMessage: text }) },
        ],
        0,
      );
      return /^\W*(yes|oui)\b/i.test(classification);
    },
  };
}
