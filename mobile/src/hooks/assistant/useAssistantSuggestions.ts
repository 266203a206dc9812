import { useApiQuery, type ApiQuery } from '../useApiQuery';

export function useAssistantSuggestions(conversationId: string): ApiQuery<'listAssistantSuggestions'> {
  return useApiQuery('listAssistantSuggestions', { path: { conversationId } });
}
