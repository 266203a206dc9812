import type { ReactNode } from 'react';
import { Text as NestedText } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { splitAssistantMention } from '../../shared/assistantMention.generated';
import { useTheme, type ColorName } from '../../theme';
import { Text } from '../ui';

// With one capturing group, `split` puts the matches at the odd indexes.
const LINK_PATTERN = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?)'"])/i;

export function listLinks(text: string): string[] {
  return text.split(LINK_PATTERN).filter((_part, index) => index % 2 === 1);
}

/** A message's text, with the assistant's name in bold and web links that open. */
export function MessageText({ text, color }: { text: string; color: ColorName }): ReactNode {
  const openUrl = useOpenUrl();
  const { fontFamily } = useTheme().typography.rowTitle;
  const { before, mention, after } = splitAssistantMention(text) ?? { after: text };

  function renderPart(part: string, index: number): ReactNode {
    if (index % 2 === 0) return part;
    return (
      <NestedText key={index} style={{ textDecorationLine: 'underline' }} onPress={() => openUrl(part)}>
        {part}
      </NestedText>
    );
  }

  return (
    <Text color={color}>
      {before}
      {mention && <NestedText style={{ fontFamily }}>{mention}</NestedText>}
      {after.split(LINK_PATTERN).map(renderPart)}
    </Text>
  );
}
