import type { Context } from '../../context.js';
import { requireConversation } from '../messages/readers.js';

export function listSuggestions(context: Context, userId: string, conversationId: string): string[] {
  requireConversation(context, userId, conversationId);
  return ['Whose birthday is next?', 'What’s the next event?', 'Give me a story question to ask', 'What can you do?'];
}
