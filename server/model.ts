import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { generateText } from 'ai';
import type { AdviceFacts, TrendFacts } from './facts';

export type ModelRequest =
  { task: 'advice'; facts: AdviceFacts } | { task: 'trends'; facts: TrendFacts };

export type Model = (request: ModelRequest, abortSignal: AbortSignal) => Promise<string>;

const COMMON_INSTRUCTIONS = `You explain water tests to the owner of a hot tub, pool, swim spa or cold plunge. The owner knows no chemistry.
The user message is JSON that the app computed. Use only those facts, and do no arithmetic of your own.
freeCl is free chlorine and cya is stabilizer. phosphatePpb is in ppb, pH has no unit, and other readings are in ppm.
The app already shows the owner exact steps. Never give an amount or a dose, and never add, drop or reorder a step.
Never soften a warning. Never say or imply that the water is safe to enter unless canGetIn is "yes".
Write at most 90 words of plain US English, with no Markdown, links or JSON key names.`;

const TASK_INSTRUCTIONS: Record<ModelRequest['task'], string> = {
  advice:
    'Say what changed since the previous test, what improved, and how the steps that were or were not done explain it. If there is no previous test, explain what matters most in this one.',
  trends:
    'Describe the main patterns over these weeks: which readings drift and which way, what keeps coming back, and one habit that would help.',
};

interface ModelOptions {
  baseUrl: string;
  name: string;
  apiKey?: string;
}

export function createModel({ baseUrl, name, apiKey }: ModelOptions): Model {
  // `generateText` sends a model given as a string to a hosted gateway, so pass a model object.
  const model = createOpenAICompatible({ name: 'advice', baseURL: baseUrl, apiKey }).chatModel(
    name,
  );
  return async ({ task, facts }, abortSignal) => {
    const { text } = await generateText({
      model,
      system: `${COMMON_INSTRUCTIONS}\n${TASK_INSTRUCTIONS[task]}`,
      prompt: JSON.stringify(facts),
      maxOutputTokens: 1000,
      maxRetries: 1,
      abortSignal,
    });
    if (text.trim() === '') throw new Error('The model returned empty text.');
    return text.trim();
  };
}
