import { ElementType, parseDocument } from 'htmlparser2';
import { useMemo, type ReactNode } from 'react';
import { Text as InlineText } from 'react-native';
import type { Schemas } from '../../api/types';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { createThemedStyles, spacing } from '../../theme';
import { readPhotoId } from '../../utils/journalHtml';
import { MediaView } from '../media/MediaView';
import { Row, Stack, Text } from '../ui';

type HtmlNode = ReturnType<typeof parseDocument>['children'][number];
type HtmlElement = Extract<HtmlNode, { attribs: unknown }>;
type Photos = Schemas['Media'][];

const INLINE_TAGS = ['strong', 'em', 'a', 'br'];

const isElement = (node: HtmlNode): node is HtmlElement => node.type === ElementType.Tag;
const isInline = (node: HtmlNode): boolean =>
  !isElement(node) || (INLINE_TAGS.includes(node.name) && node.children.every(isInline));

/** Splits `nodes` into block elements and runs of consecutive inline nodes. */
function splitIntoBlocks(nodes: HtmlNode[]): (HtmlElement | HtmlNode[])[] {
  const blocks: (HtmlElement | HtmlNode[])[] = [];
  for (const node of nodes) {
    const last = blocks.at(-1);
    if (isElement(node) && !isInline(node)) blocks.push(node);
    else if (Array.isArray(last)) last.push(node);
    else if (node.type !== ElementType.Text || node.data.trim() !== '') blocks.push([node]);
  }
  return blocks;
}

/** Each combination is a font file of its own, so an inner style would replace the outer one. */
function getFontStyleName(tags: string[]): 'strong' | 'em' | 'strongEm' {
  if (!tags.includes('em')) return 'strong';
  return tags.includes('strong') ? 'strongEm' : 'em';
}

function InlineNodes({ nodes, outerTags = [] }: { nodes: HtmlNode[]; outerTags?: string[] }): ReactNode {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  return nodes.map((node, index) => {
    if (!isElement(node)) return node.type === ElementType.Text ? node.data.replace(/[ \n]+/g, ' ') : null;
    if (node.name === 'br') return '\n';
    const { href } = node.attribs;
    const tags = [...outerTags, node.name];
    const linkProps = href && { role: 'link' as const, onPress: () => openUrl(href) };
    return (
      <InlineText key={index} {...linkProps} style={node.name === 'a' ? styles.a : styles[getFontStyleName(tags)]}>
        <InlineNodes nodes={node.children} outerTags={tags} />
      </InlineText>
    );
  });
}

function Block({ element, photos }: { element: HtmlElement; photos: Photos }): ReactNode {
  const styles = useStyles();
  const { name, children, attribs } = element;
  if (name === 'img') {
    const photo = photos.find(({ id }) => id === readPhotoId(attribs.src ?? ''));
    return photo && <MediaView media={photo} />;
  }
  if (name === 'ul' || name === 'ol') {
    return (
      <Stack gap="xs">
        {children.filter(isElement).map((item, index) => (
          <Row key={index} align="flex-start">
            <Text variant="bookBody" color="textMuted" style={styles.marker}>
              {name === 'ol' ? `${index + 1}.` : '•'}
            </Text>
            <Stack gap="xs" grow>
              <Blocks nodes={[item]} photos={photos} />
            </Stack>
          </Row>
        ))}
      </Stack>
    );
  }
  const content = <Blocks nodes={children} photos={photos} isHeading={/^h\d$/.test(name)} />;
  return name === 'blockquote' ? <Stack style={styles.quote}>{content}</Stack> : content;
}

function Blocks({ nodes, photos, isHeading }: { nodes: HtmlNode[]; photos: Photos; isHeading?: boolean }): ReactNode {
  return splitIntoBlocks(nodes).map((block, index) =>
    Array.isArray(block) ? (
      <Text
        key={index}
        selectable
        role={isHeading ? 'heading' : undefined}
        variant={isHeading ? 'bookHeading' : 'bookBody'}
        style={isHeading && { marginTop: spacing.sm }}
      >
        <InlineNodes nodes={block} outerTags={isHeading ? ['strong'] : []} />
      </Text>
    ) : (
      <Block key={index} element={block} photos={photos} />
    ),
  );
}

/** Renders the sanitized HTML of `journal` as native text, which follows the theme and `fontScale`. */
export function JournalBody({ journal }: { journal: Schemas['Journal'] }): ReactNode {
  const nodes = useMemo(() => parseDocument(journal.bodyHtml).children, [journal.bodyHtml]);
  return <Blocks nodes={nodes} photos={journal.photos} />;
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  strong: { fontFamily: typography.bookHeading.fontFamily },
  em: { fontFamily: typography.bookItalic.fontFamily },
  strongEm: { fontFamily: typography.bookBoldItalic.fontFamily },
  a: { color: colors.primary, textDecorationLine: 'underline' },
  marker: { minWidth: spacing.lg, flexShrink: 0 },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.celebration },
}));
