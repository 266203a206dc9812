import type { ReactNode } from 'react';
import { Text as NestedText } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useTheme, type ColorName } from '../../theme';
import { Text } from '../ui';

// With one capturing group, `split` puts the matches at the odd indexes.
const MENTION_OR_LINK = /(^@wren\b|https?:\/\/[^\s<>]*[^\s<>.,;:!?)'"])/i;

export function listLinks(text: string): string[] {
  return text.split(MENTION_OR_LINK).filter((part, index) => index % 2 === 1 && !part.startsWith('@'));
}

/** A message's text, with the assistant's name in bold and web links that open. */
export function MessageText({ text, color }: { text: string; color: ColorName }): ReactNode {
  const openUrl = useOpenUrl();
  const { fontFamily } = useTheme().typography.rowTitle;

  function renderPart(part: string, index: number): ReactNode {
    if (index % 2 === 0) return part;
    const isMention = part.startsWith('@');
    return (
      <NestedText
        key={index}
        style={isMention ? { fontFamily } : { textDecorationLine: 'underline' }}
        onPress={isMention ? undefined : () => openUrl(part)}
      >
        {part}
      </NestedText>
    );
  }

  return <Text color={color}>{text.split(MENTION_OR_LINK).map(renderPart)}</Text>;
}
